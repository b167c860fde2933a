import { useScrollToTop } from '@react-navigation/native';
import { useMemo, useRef, type ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { BookCover, COVER_ASPECT_RATIO } from '@/components/library/book-cover';
import { buildShelfRows, type ShelfRow } from '@/components/library/shelf-rows';
import { Grid } from '@/components/ui/grid';
import { listContentStyle } from '@/components/ui/screen';
import { Skeleton, SkeletonBlock } from '@/components/ui/skeleton';
import { Text } from '@/components/ui/text';
import { spacing } from '@/constants/theme';
import { useLayout } from '@/hooks/use-layout';
import { usePullToSync } from '@/hooks/use-pull-to-sync';
import type { StorySummary } from '@/store/library-store';

function useColumnCount(): number {
  const { isTablet, isLandscape, hasLargeText } = useLayout();
  return (isTablet || isLandscape ? 4 : 2) - Number(hasLargeText);
}

interface ShelfProps {
  summaries: StorySummary[];
  emptyState: ReactElement;
  onEndReached: () => void;
}

export function Shelf({ summaries, emptyState, onEndReached }: ShelfProps) {
  const columnCount = useColumnCount();
  const rows = useMemo(() => buildShelfRows(summaries, columnCount), [summaries, columnCount]);
  const refreshProps = usePullToSync();
  const listRef = useRef<FlatList<ShelfRow>>(null);
  useScrollToTop(listRef);

  return (
    <FlatList
      ref={listRef}
      data={rows}
      keyExtractor={(row) => row.summaries[0]?.id ?? ''}
      renderItem={({ item: row }) => (
        <View style={styles.row}>
          {row.heading && (
            <Text role="heading" aria-level={2} variant="section">
              {row.heading}
            </Text>
          )}
          <View style={styles.covers}>
            {Array.from({ length: columnCount }, (_, index) => row.summaries[index]).map(
              (summary, index) => (
                <View key={summary?.id ?? index} style={styles.cell}>
                  {summary && <BookCover summary={summary} />}
                </View>
              ),
            )}
          </View>
        </View>
      )}
      ListEmptyComponent={emptyState}
      initialNumToRender={3}
      maxToRenderPerBatch={3}
      windowSize={5}
      onEndReached={onEndReached}
      {...refreshProps}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={listContentStyle}
    />
  );
}

export function ShelfSkeleton() {
  const { isTablet, isLandscape } = useLayout();
  return (
    <Skeleton label="Loading stories">
      <Grid columnCount={isTablet || isLandscape ? 4 : 2} gap={spacing.lg}>
        {Array.from({ length: 4 }, (_, index) => (
          <SkeletonBlock key={index} style={styles.skeletonCover} />
        ))}
      </Grid>
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.md },
  covers: { flexDirection: 'row', gap: spacing.lg },
  cell: { flex: 1 },
  skeletonCover: { aspectRatio: COVER_ASPECT_RATIO },
});
