import type { Child } from '@/services/api/types';
import { foldText } from '@/utils/text';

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
