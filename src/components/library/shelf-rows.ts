import { format, isSameYear, startOfMonth, startOfWeek } from 'date-fns';

import type { StorySummary } from '@/store/library-store';

export interface ShelfRow {
  /** Set on the first row of each period. */
  heading?: string;
  summaries: StorySummary[];
}

function getPeriod(createdAt: string, now: Date): { heading: string; startsAt: string } {
  const weekStart = startOfWeek(now).toISOString();
  if (createdAt >= weekStart) return { heading: 'This week', startsAt: weekStart };
  return {
    heading: format(createdAt, isSameYear(createdAt, now) ? 'MMMM' : 'MMMM yyyy'),
    startsAt: startOfMonth(createdAt).toISOString(),
  };
}

/** Splits `summaries`, newest first, into this week and months, and each of those into rows. */
export function buildShelfRows(
  summaries: StorySummary[],
  columnCount: number,
  now = new Date(),
): ShelfRow[] {
  const rows: ShelfRow[] = [];
  let periodStartsAt: string | undefined;
  for (const summary of summaries) {
    const lastRow = rows.at(-1);
    if (!periodStartsAt || summary.createdAt < periodStartsAt) {
      const { heading, startsAt } = getPeriod(summary.createdAt, now);
      periodStartsAt = startsAt;
      rows.push({ heading, summaries: [summary] });
    } else if (lastRow && lastRow.summaries.length < columnCount) {
      lastRow.summaries.push(summary);
    } else {
      rows.push({ summaries: [summary] });
    }
  }
  return rows;
}
