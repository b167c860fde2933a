import { getOptionLabel, readingLevelOptions } from '@/constants/story-options';
import type { Child } from '@/services/api/types';

/** "Age 7 · Early reader · 2B". It contains `studentRef`, so it is for the counselor's screens only. */
export function describeStudent({ age, readingLevel, studentRef }: Child): string {
  const levelLabel = getOptionLabel(readingLevelOptions, readingLevel);
  const readerLabel = readingLevel === 'pre_reader' ? levelLabel : `${levelLabel} reader`;
  return [`Age ${age}`, readerLabel, studentRef].filter(Boolean).join(' · ');
}
