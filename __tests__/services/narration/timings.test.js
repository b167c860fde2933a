import {
  convertPosition,
  findSentenceRange,
  formatPlaybackTime,
  getPageNumberAt,
  getPageStartMs,
  isBetweenSentences,
} from '@/services/narration/timings';

import { buildNarration, buildPageNarration } from '../../support/narration-fixtures';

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

it.each([
  [0, false],
  [1499, false],
  [1500, true],
  [1999, true],
  [2000, false],
  [9900, true],
])('says that %i ms is between sentences: %s', (positionMs, expected) => {
  expect(isBetweenSentences(narration.timings, positionMs)).toBe(expected);
});

it.each([
  [0, 6000],
  [1900, 7900],
  [2500, 8500],
])('converts %i ms of the second page to %i ms of the story', (positionMs, expectedMs) => {
  expect(convertPosition(positionMs, buildPageNarration(1), narration)).toBe(expectedMs);
});

it('converts a position in a title that the target lacks to the first sentence', () => {
  const untitled = buildNarration({ timings: narration.timings.slice(1) });
  expect(convertPosition(500, narration, untitled)).toBe(2000);
});
