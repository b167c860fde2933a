import type { Child } from '@/services/api/types';
import { useLibraryStore } from '@/store/library-store';
import { useProfileStore } from '@/store/profile-store';

/** The child of the newest single-hero story, or else the first profile. */
export function useLatestHero(): Child | undefined {
  const childId = useLibraryStore(
    (state) => state.summaries.find(({ childIds }) => childIds.length === 1)?.childIds[0],
  );
  return useProfileStore(
    ({ children }) => children.find((child) => child.id === childId) ?? children[0],
  );
}
