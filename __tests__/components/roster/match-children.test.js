import { matchChildren } from '@/components/roster/match-children';

import { buildChild } from '../../support/fixtures';

it.each([
  ['ignores case and accents', ['ZOE'], ['Zoë'], ['Zoë']],
  ['matches a full name to its only first name', ['Mila Novak'], ['Mila'], ['Mila']],
  ['matches an initial', ['Emma K.'], ['Emma Klein'], ['Emma Klein']],
  ['keeps different initials apart', ['Emma R.'], ['Emma K.'], [undefined]],
  ['does not match a longer first name', ['Milan'], ['Mila'], [undefined]],
  ['does not choose between saved namesakes', ['Emma'], ['Emma K.', 'Emma R.'], [undefined]],
  [
    'does not choose between pasted namesakes',
    ['Emma K.', 'Emma R.'],
    ['Emma'],
    [undefined, undefined],
  ],
  ['matches a child once', ['Mila', 'Mila'], ['Mila'], ['Mila', undefined]],
])('%s', (_, pastedNames, savedNames, expectedNames) => {
  const matches = matchChildren(
    pastedNames.map((name) => ({ name })),
    savedNames.map((name) => buildChild({ id: name, name })),
  );
  expect(matches.map((child) => child?.name)).toEqual(expectedNames);
});

it('keeps namesakes with different student labels apart', () => {
  const children = [buildChild({ studentRef: '2B' })];
  expect(matchChildren([{ name: 'Mila', studentRef: '4A' }], children)).toEqual([undefined]);
});
