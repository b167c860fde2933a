import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { DateFilter, FilterChip, FilterRow } from '@/components/library/filter-chips';
import { Shelf, ShelfSkeleton } from '@/components/library/shelf';
import { filterSummaries, type StoryFilters } from '@/components/library/story-filters';
import { useStorySearch } from '@/components/library/use-story-search';
import { Button } from '@/components/ui/button';
import { Chip } from '@/components/ui/chip';
import { EmptyState, ErrorState } from '@/components/ui/empty-state';
import { Screen } from '@/components/ui/screen';
import { SearchField } from '@/components/ui/search-field';
import { spacing } from '@/constants/theme';
import { requestSync, useSyncStore } from '@/services/sync/sync';
import { selectPlan, useAccountStore } from '@/store/account-store';
import { useLibraryStore } from '@/store/library-store';
import { useProfileStore } from '@/store/profile-store';

const NO_FILTERS: StoryFilters = { dateRange: 'any' };

function EmptyLibrary() {
  const navigation = useNavigation();
  const hasSynced = useLibraryStore((state) => state.hasSynced);
  const syncError = useSyncStore((state) => state.error);

  if (!hasSynced)
    return syncError ? (
      <ErrorState title="Your stories didn’t load" error={syncError} onRetry={requestSync} />
    ) : (
      <ShelfSkeleton />
    );
  return (
    <EmptyState image="empty-library" title="No stories yet – create one">
      <Button icon="sparkles" label="New story" onPress={() => navigation.navigate('Builder')} />
    </EmptyState>
  );
}

export function LibraryScreen() {
  const children = useProfileStore((state) => state.children);
  const allSummaries = useLibraryStore((state) => state.summaries);
  // Without the mode switch, this shelf is the only way to earlier counselor stories.
  const hasModeSwitch = useAccountStore(selectPlan) === 'counselor_pro';
  const [query, setQuery] = useState('');
  const [chosenFilters, setFilters] = useState(NO_FILTERS);

  const summaries = useMemo(
    () => allSummaries.filter(({ mode }) => mode === 'parent' || !hasModeSwitch),
    [allSummaries, hasModeSwitch],
  );
  const childId = children.find(({ id }) => id === chosenFilters.childId)?.id;
  const filters = useMemo(() => ({ ...chosenFilters, childId }), [chosenFilters, childId]);
  const filteredSummaries = useMemo(
    () => filterSummaries(summaries, filters),
    [summaries, filters],
  );
  const search = useStorySearch(filteredSummaries, query, filters);
  const childOptions = [
    { value: undefined, label: 'All children' },
    ...children.map(({ id, name }) => ({ value: id, label: name })),
  ];

  function renderEmptyState() {
    if (summaries.length === 0) return <EmptyLibrary />;
    if (search.isLoading) return <ShelfSkeleton />;
    if (search.error)
      return (
        <ErrorState title="The search didn’t finish" error={search.error} onRetry={search.retry} />
      );
    const clearFilters = () => {
      setQuery('');
      setFilters(NO_FILTERS);
    };
    return (
      <EmptyState image="empty-search" title="No stories match">
        <Button variant="secondary" label="Clear search and filters" onPress={clearFilters} />
      </EmptyState>
    );
  }

  return (
    <Screen title="Library" hasOwnScroll>
      {summaries.length > 0 && (
        <View style={styles.controls}>
          <SearchField label="Search titles and pages" value={query} onChangeText={setQuery} />
          <FilterRow>
            <FilterChip
              title="Child"
              options={childOptions}
              value={childId}
              onChange={(value) => setFilters({ ...filters, childId: value })}
            />
            <Chip
              role="checkbox"
              label="Favorites"
              icon={filters.isFavoriteOnly ? 'heart' : 'heart-outline'}
              isSelected={Boolean(filters.isFavoriteOnly)}
              onPress={() => setFilters({ ...filters, isFavoriteOnly: !filters.isFavoriteOnly })}
            />
            <DateFilter
              value={filters.dateRange}
              onChange={(dateRange) => setFilters({ ...filters, dateRange })}
            />
          </FilterRow>
        </View>
      )}
      <Shelf
        summaries={search.results}
        emptyState={renderEmptyState()}
        onEndReached={search.loadMore}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: { gap: spacing.md, paddingHorizontal: spacing.screenMargin, paddingBottom: spacing.md },
});
