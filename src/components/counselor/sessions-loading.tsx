import { StyleSheet } from 'react-native';

import { ErrorState } from '@/components/ui/empty-state';
import { Skeleton, SkeletonBlock } from '@/components/ui/skeleton';
import { radii, spacing } from '@/constants/theme';
import { requestSync, useSyncStore } from '@/services/sync/sync';

const SKELETON_ROW_COUNT = 4;

/** Shown until the library's first sync succeeds. */
export function SessionsLoading() {
  const error = useSyncStore((state) => state.error);
  if (error) return <ErrorState title="Sessions didn’t load" error={error} onRetry={requestSync} />;
  return (
    <Skeleton label="Loading sessions" style={styles.list}>
      {Array.from({ length: SKELETON_ROW_COUNT }, (_, index) => (
        <SkeletonBlock key={index} style={styles.row} />
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm },
  row: { height: 82, borderRadius: radii.md },
});
