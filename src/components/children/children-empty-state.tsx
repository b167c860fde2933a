import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/button';
import { EmptyState, ErrorState } from '@/components/ui/empty-state';
import { Skeleton, SkeletonBlock } from '@/components/ui/skeleton';
import { radii, spacing } from '@/constants/theme';
import { requestSync, useSyncStore } from '@/services/sync/sync';
import { useIsOnline } from '@/store/connectivity-store';
import { useProfileStore } from '@/store/profile-store';

const SKELETON_ROW_COUNT = 5;

/** What the tab shows without profiles: they are loading, failed to load, or do not exist. */
export function ChildrenEmptyState({ addLabel }: { addLabel: string }) {
  const navigation = useNavigation();
  const hasSynced = useProfileStore((state) => state.hasSynced);
  const syncError = useSyncStore((state) => state.error);
  const isOnline = useIsOnline();

  if (!hasSynced && isOnline) {
    return syncError ? (
      <ErrorState title="We couldn’t load your profiles" error={syncError} onRetry={requestSync} />
    ) : (
      <Skeleton label="Loading profiles" style={styles.skeleton}>
        {Array.from({ length: SKELETON_ROW_COUNT }, (_, index) => (
          <SkeletonBlock key={index} style={styles.skeletonRow} />
        ))}
      </Skeleton>
    );
  }
  return (
    <EmptyState
      image="empty-children"
      title="Add your first child to start"
      message="A first name and an age are enough."
    >
      <Button icon="add" label={addLabel} onPress={() => navigation.navigate('ChildEditor')} />
      <Button
        variant="secondary"
        icon="clipboard-outline"
        label="Paste a roster"
        onPress={() => navigation.navigate('Roster')}
      />
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: spacing.sm },
  skeletonRow: { height: 66, borderRadius: radii.md },
});
