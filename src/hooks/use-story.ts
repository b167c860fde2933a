import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { getStoryQueryKey, loadStory } from '@/services/sync/story-cache';
import { useLibraryStore } from '@/store/library-store';

/** A ready story from the device's cache, with its queued edits applied. */
export function useStory(storyId: string) {
  const summary = useLibraryStore((state) => state.summaries.find(({ id }) => id === storyId));
  const { data, error, refetch } = useQuery({
    queryKey: getStoryQueryKey(storyId),
    queryFn: () => loadStory(storyId),
    staleTime: Infinity,
  });
  const story = useMemo(
    () =>
      data && summary
        ? {
            ...data,
            title: summary.title,
            favorite: summary.favorite,
            sessionDate: summary.sessionDate,
          }
        : data,
    [data, summary],
  );
  return { story, error, retry: () => void refetch() };
}
