import type { Child } from '@/services/api/types';
import { foldText } from '@/utils/text';

/** A shorter list is quicker to scan than to search. */
export const MIN_SEARCHABLE_CHILD_COUNT = 9;

/** Keeps the records whose name or student label contains `query`, ignoring case and accents. */
export function searchProfiles<Profile extends Pick<Child, 'name' | 'studentRef'>>(
  profiles: Profile[],
  query: string,
): Profile[] {
  const foldedQuery = foldText(query);
  if (foldedQuery === '') return profiles;
  return profiles.filter(({ name, studentRef = '' }) =>
    foldText(`${name} ${studentRef}`).includes(foldedQuery),
  );
}
