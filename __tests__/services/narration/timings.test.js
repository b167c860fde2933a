import {
  findSentenceRange,
  formatPlaybackTime,
  getPageNumberAt,
  getPageStartMs,
} from '@/services/narration/timings';

import { buildNarration } from '../../support/narration-fixtures';

const narration = buildNarration();

it.each([
  [0, 0],
  [1799, 0],
  [1990, 1],
  [5700, 1],
  [6000, 2],
  [99_000, 2],
])('puts %i ms on page %i', (positionMs, expectedPageNumber) => {
  expect(getPageNumberAt(narration.timings, positionMs)).toBe(expectedPageNumber);
});

it.each([
  [0, 0],
  [1, 2000],
  [2, 6000],
  [3, 10_000],
])('starts page %i at %i ms', (pageNumber, expectedMs) => {
  expect(getPageStartMs(narration, pageNumber)).toBe(expectedMs);
});

it('locates the second occurrence of a repeated refrain', () => {
  const timings = ['Stomp!', 'Wait.', 'Stomp!'].map((text) => ({ pageIndex: 0, text }));
  expect(findSentenceRange('Stomp! Wait. Stomp!', timings, 2)).toEqual({ start: 13, end: 19 });
});

it('locates nothing for a sentence that is not on the page', () => {
  expect(findSentenceRange('Other text.', narration.timings, 1)).toBeNull();
});

it.each([
  [0, '0:00'],
  [64_900, '1:04'],
  [600_000, '10:00'],
])('formats %i ms as %s', (timeMs, expected) => {
  expect(formatPlaybackTime(timeMs)).toBe(expected);
});
