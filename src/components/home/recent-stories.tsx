import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { BookCover, COVER_ASPECT_RATIO } from '@/components/library/book-cover';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Grid } from '@/components/ui/grid';
import { Notice } from '@/components/ui/notice';
import { Section } from '@/components/ui/section';
import { Skeleton, SkeletonBlock } from '@/components/ui/skeleton';
import { SpotImage } from '@/components/ui/spot-image';
import { Text } from '@/components/ui/text';
import { spacing } from '@/constants/theme';
import { useLayout } from '@/hooks/use-layout';
import { requestSync, useSyncStore } from '@/services/sync/sync';
import { selectMode, useAccountStore } from '@/store/account-store';
import { useLibraryStore } from '@/store/library-store';

function EmptyShelf({ coverCount }: { coverCount: number }) {
  const hasSynced = useLibraryStore((state) => state.hasSynced);
  const syncError = useSyncStore((state) => state.error);

  if (hasSynced) {
    return (
      <Card style={styles.emptyCard}>
        <SpotImage name="empty-library" size={72} />
        <View style={styles.fill}>
          <Text variant="label">No stories yet</Text>
          <Text variant="caption" color="mutedText">
            Your first one will wait for you here.
          </Text>
        </View>
      </Card>
    );
  }
  if (syncError)
    return (
      <Notice
        kind="error"
        message={syncError.message}
        action={{ label: 'Retry', onPress: requestSync }}
      />
    );
  return (
    <Skeleton label="Loading stories" style={styles.skeleton}>
      {Array.from({ length: coverCount }, (_, index) => (
        <SkeletonBlock key={index} style={styles.skeletonCover} />
      ))}
    </Skeleton>
  );
}

export function RecentStories() {
  const navigation = useNavigation();
  const mode = useAccountStore(selectMode);
  const summaries = useLibraryStore((state) => state.summaries);
  const { isTablet, isLandscape } = useLayout();
  const coverCount = isTablet || isLandscape ? 4 : 3;
  const recentSummaries = summaries.filter((summary) => summary.mode === mode).slice(0, coverCount);
  const hasStories = recentSummaries.length > 0;

  return (
    <Section
      title="Recent stories"
      variant="section"
      accessory={
        hasStories && (
          <Button
            variant="link"
            label="See all"
            onPress={() => navigation.navigate('Tabs', { screen: 'Library' })}
          />
        )
      }
    >
      {hasStories ? (
        <Grid columnCount={coverCount} gap={isTablet ? spacing.lg : spacing.md}>
          {recentSummaries.map((summary) => (
            <BookCover key={summary.id} summary={summary} />
          ))}
        </Grid>
      ) : (
        <EmptyShelf coverCount={coverCount} />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  emptyCard: { flexDirection: 'row', alignItems: 'center' },
  skeleton: { flexDirection: 'row', gap: spacing.md },
  skeletonCover: { flex: 1, aspectRatio: COVER_ASPECT_RATIO },
});
