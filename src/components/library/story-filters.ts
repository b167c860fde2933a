import { parseISO, startOfDay, startOfYear, subDays } from 'date-fns';

import type { Option } from '@/constants/story-options';
import type { StorySummary } from '@/store/library-store';

export type DateRange = 'any' | 'today' | 'last_7_days' | 'last_30_days' | 'this_year';

export const dateRangeOptions: Option<DateRange>[] = [
  { value: 'any', label: 'Any date' },
  { value: 'today', label: 'Today' },
  { value: 'last_7_days', label: 'Last 7 days' },
  { value: 'last_30_days', label: 'Last 30 days' },
  { value: 'this_year', label: 'This year' },
];

export interface StoryFilters {
  childId?: string;
  themeId?: string;
  isFavoriteOnly?: boolean;
  dateRange: DateRange;
}

export function getRangeStart(dateRange: DateRange, now = new Date()): Date | undefined {
  const today = startOfDay(now);
  return {
    any: undefined,
    today,
    last_7_days: subDays(today, 6),
    last_30_days: subDays(today, 29),
    this_year: startOfYear(now),
  }[dateRange];
}

/** A counselor story's session date, or any other story's creation time. */
export function getStoryDate({ sessionDate, createdAt }: StorySummary): Date {
  return sessionDate ? parseISO(sessionDate) : new Date(createdAt);
}

export function filterSummaries(
  summaries: StorySummary[],
  { childId, themeId, isFavoriteOnly, dateRange }: StoryFilters,
  now = new Date(),
): StorySummary[] {
  const rangeStart = getRangeStart(dateRange, now);
  return summaries.filter(
    (summary) =>
      (!childId || summary.childIds.includes(childId)) &&
      (!themeId || summary.themeId === themeId) &&
      (!isFavoriteOnly || summary.favorite) &&
      (!rangeStart || getStoryDate(summary) >= rangeStart),
  );
}
