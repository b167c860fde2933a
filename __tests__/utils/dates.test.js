import { formatRelativeDay } from '@/utils/dates';

const NOW = new Date(2027, 0, 13, 8);

it.each([
  [new Date(2027, 0, 13), 'Today'],
  [new Date(2027, 0, 12, 23), 'Yesterday'],
  [new Date(2027, 0, 8), 'Friday'],
  [new Date(2026, 11, 27), 'Dec 27'],
  [new Date(2026, 1, 2), 'Feb 2, 2026'],
])('formats %s as %s', (date, expected) => {
  expect(formatRelativeDay(date, NOW)).toBe(expected);
});
