import {
  childSchema,
  convertToChildValues,
  needsPronunciation,
} from '@/components/profile/child-form';
import { collectEntries, createEntryList } from '@/components/profile/entry-list';

import { buildChild } from '../../support/fixtures';

const isValid = (changes) =>
  childSchema.safeParse({ ...convertToChildValues(buildChild()), ...changes }).success;
const createList = (count) =>
  createEntryList(Array.from({ length: count }, (_, index) => `entry ${index}`));

it.each([
  ['name', 40],
  ['pronouns', 20],
  ['pronunciation', 40],
  ['studentRef', 20],
])('limits %s to %i user-perceived characters', (field, limit) => {
  expect([limit, limit + 1].map((count) => isValid({ [field]: 'प्रि'.repeat(count) }))).toEqual([
    true,
    false,
  ]);
});

it.each([
  ['interests', 10],
  ['friends', 6],
  ['favorites', 10],
  ['excludedTopics', 10],
])('limits %s to %i entries', (field, limit) => {
  expect([limit, limit + 1].map((count) => isValid({ [field]: createList(count) }))).toEqual([
    true,
    false,
  ]);
});

it('counts pending text toward a list’s limit', () => {
  expect(isValid({ friends: { ...createList(6), pendingText: 'Theo' } })).toBe(false);
});

it('splits pasted text and skips repeats', () => {
  expect(
    collectEntries({ entries: ['Zoë'], pendingText: 'zoe, Theo;; mac and cheese,\n' }),
  ).toEqual(['Zoë', 'Theo', 'mac and cheese']);
});

it.each([
  ['Zoë O’Neil', false],
  ['Kaʻiulani', false],
  ['Мила', false],
  ['美咲', true],
  ['محمد', true],
])('needsPronunciation(%s) is %s', (name, expected) => {
  expect(needsPronunciation(name)).toBe(expected);
});
