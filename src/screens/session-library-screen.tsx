import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { SessionList } from '@/components/counselor/session-list';
import { SessionsLoading } from '@/components/counselor/sessions-loading';
import { useSessionLibrary } from '@/components/counselor/use-session-library';
import { DateFilter, FilterChip, FilterRow } from '@/components/library/filter-chips';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { Screen } from '@/components/ui/screen';
import { SearchField } from '@/components/ui/search-field';
import { spacing } from '@/constants/theme';
import { useLibraryStore } from '@/store/library-store';

export function SessionLibraryScreen() {
  const navigation = useNavigation();
  const hasSynced = useLibraryStore((state) => state.hasSynced);
  const library = useSessionLibrary();
  const { filters, updateFilters } = library;

  function renderEmptyState() {
    if (library.hasSessions) {
      return (
        <EmptyState image="empty-search" title="No sessions match">
          <Button
            variant="secondary"
            label="Clear search and filters"
            onPress={library.clearFilters}
          />
        </EmptyState>
      );
    }
    if (!hasSynced) return <SessionsLoading />;
    return (
      <EmptyState
        image="empty-library"
        title="No stories yet – create one"
        message="Each session story is filed here by student, theme and date."
      >
        <Button
          icon="sparkles"
          label="New story"
          onPress={() => navigation.navigate('CounselorBuilder')}
        />
      </EmptyState>
    );
  }

  return (
    <Screen title="Session Library" hasOwnScroll>
      {library.hasSessions && (
        <View style={styles.controls}>
          <SearchField
            label="Search students and stories"
            value={library.query}
            onChangeText={library.setQuery}
          />
          <FilterRow>
            <FilterChip
              title="Student"
              options={library.studentOptions}
              value={filters.studentId}
              onChange={(studentId) => updateFilters({ studentId })}
            />
            <FilterChip
              title="Theme"
              options={library.themeOptions}
              value={filters.themeId}
              onChange={(themeId) => updateFilters({ themeId })}
            />
            <DateFilter
              value={filters.dateRange}
              onChange={(dateRange) => updateFilters({ dateRange })}
            />
          </FilterRow>
        </View>
      )}
      <SessionList rows={library.rows} emptyState={renderEmptyState()} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: { gap: spacing.md, paddingHorizontal: spacing.screenMargin, paddingBottom: spacing.sm },
});
