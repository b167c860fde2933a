import {
  getStoryTextStyle,
  getTurnDirection,
  getTypedNames,
} from '@/components/reader/reader-layout';

import { buildStory } from '../../support/fixtures';

it.each([
  ['pre_reader', 1, { fontSize: 24, lineHeight: 36 }],
  ['fluent', 1, { fontSize: 19, lineHeight: 30 }],
  ['fluent', 2, { fontSize: 38, lineHeight: 60 }],
])('sizes %s text at scale %d', (readingLevel, textScale, expected) => {
  expect(getStoryTextStyle({ readingLevel, textScale })).toEqual(expected);
});

it('enlarges the text for circle time', () => {
  const style = getStoryTextStyle({ readingLevel: 'pre_reader', textScale: 1, isCircleTime: true });
  expect(style.fontSize).toBe(30);
});

it.each([
  ['a long drag to the left', -200, 0, 1],
  ['a long drag to the right', 200, 0, -1],
  ['a short drag', -60, 0, 0],
  ['a short, fast flick', -40, -900, 1],
  ['a drag that is flicked back', -150, 2000, 0],
])('resolves %s', (_, translationX, velocityX, expectedDirection) => {
  expect(getTurnDirection(translationX, velocityX, 390)).toBe(expectedDirection);
});

it.each([
  ['typed names', { heroes: [{ name: 'Ivy' }, { name: 'Theo' }] }, ['Ivy', 'Theo']],
  ['unnamed figures', { heroes: [{ name: '' }, { name: '' }] }, []],
  ['profiles', { heroes: [{ name: 'Ivy', childId: 'child-1' }, { name: 'Theo' }] }, []],
  ['a saved group', { groupId: 'group-1', heroes: [{ name: 'Ivy' }, { name: 'Theo' }] }, []],
])('lists the typed names of a story with %s', (_, overrides, expected) => {
  expect(getTypedNames(buildStory(overrides))).toEqual(expected);
});
