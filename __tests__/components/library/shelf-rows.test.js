import { buildShelfRows } from '@/components/library/shelf-rows';

const NOW = new Date(2027, 0, 13, 12);

function describeRows(dates, columnCount) {
  const summaries = dates.map((date) => ({ createdAt: date.toISOString() }));
  return buildShelfRows(summaries, columnCount, NOW).map((row) => [
    row.heading,
    row.summaries.length,
  ]);
}

it('starts a row under a heading for this week and for each month', () => {
  expect(
    describeRows([new Date(2027, 0, 11), new Date(2027, 0, 2), new Date(2026, 11, 31)], 2),
  ).toEqual([
    ['This week', 1],
    ['January', 1],
    ['December 2026', 1],
  ]);
});

it('wraps a period at the column count', () => {
  expect(describeRows([NOW, NOW, NOW], 2)).toEqual([
    ['This week', 2],
    [undefined, 1],
  ]);
});
