import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { getRangeStart, type StoryFilters } from '@/components/library/story-filters';
import { useDebouncedValue } from '@/hooks/use-debounced-value';
import { searchCachedStories, searchServerStories } from '@/services/story-search';
import { useIsOnline } from '@/store/connectivity-store';
import type { StorySummary } from '@/store/library-store';
import { normalizeText } from '@/utils/text';

/** Narrows the filtered `summaries` to those that match `query`: by the server's index, or offline by their files. */
export function useStorySearch(summaries: StorySummary[], query: string, filters: StoryFilters) {
  const text = useDebouncedValue(normalizeText(query));
  const isOnline = useIsOnline();
  const isSearching = text !== '';

  const search = useInfiniteQuery({
    queryKey: ['story-search', text, filters, isOnline, summaries.length],
    enabled: isSearching,
    initialPageParam: undefined as string | undefined,
    queryFn: ({ pageParam: cursor, signal }) =>
      isOnline
        ? searchServerStories({
            q: text,
            cursor,
            childId: filters.childId,
            favorite: filters.isFavoriteOnly || undefined,
            from: getRangeStart(filters.dateRange)?.toISOString(),
          })
        : searchCachedStories(summaries, text, cursor, signal),
    getNextPageParam: ({ nextCursor }) => nextCursor,
    placeholderData: keepPreviousData,
  });

  const results = useMemo(() => {
    if (!isSearching) return summaries;
    const matchingIds = new Set(search.data?.pages.flatMap(({ storyIds }) => storyIds));
    return summaries.filter(({ id }) => matchingIds.has(id));
  }, [isSearching, search.data, summaries]);

  return {
    results,
    isLoading: isSearching && search.isFetching,
    error: isSearching ? search.error : null,
    retry: () => void search.refetch(),
    loadMore: () =>
      void (isSearching && search.hasNextPage && !search.isFetching && search.fetchNextPage()),
  };
}
