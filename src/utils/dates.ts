import { differenceInCalendarDays, format } from 'date-fns';

const MAX_DAY_COUNT_WITHOUT_YEAR = 180;

/** "Today", "Yesterday", "Friday", "Jan 2" or "Jan 2, 2026". */
export function formatRelativeDay(date: Date | string, now = new Date()): string {
  const dayCount = differenceInCalendarDays(now, date);
  if (dayCount === 0) return 'Today';
  if (dayCount === 1) return 'Yesterday';
  if (dayCount > 1 && dayCount < 7) return format(date, 'EEEE');
  return format(date, Math.abs(dayCount) <= MAX_DAY_COUNT_WITHOUT_YEAR ? 'MMM d' : 'MMM d, yyyy');
}

export type DayPeriod = 'morning' | 'afternoon' | 'evening';

export function getDayPeriod(now = new Date()): DayPeriod {
  const hour = now.getHours();
  if (hour >= 4 && hour < 12) return 'morning';
  return hour >= 12 && hour < 17 ? 'afternoon' : 'evening';
}
