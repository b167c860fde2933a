import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/button';
import { EmptyState, ErrorState } from '@/components/ui/empty-state';
import { Skeleton, SkeletonBlock } from '@/components/ui/skeleton';
import { radii, spacing } from '@/constants/theme';
import { convertToApiError } from '@/services/api/api-error';
import { useIsOnline } from '@/store/connectivity-store';

interface ReportUnavailableProps {
  error: Error | null;
  onRetry: () => void;
}

/** The offline, loading, locked and failed states. */
export function ReportUnavailable({ error, onRetry }: ReportUnavailableProps) {
  const navigation = useNavigation();
  const isOnline = useIsOnline();

  if (!isOnline) {
    return (
      <EmptyState
        image="offline"
        title="Reports need a connection"
        message="This one will load as soon as you’re back online."
      />
    );
  }
  if (!error) {
    return (
      <Skeleton label="Writing the report" style={styles.skeleton}>
        <SkeletonBlock style={styles.cover} />
        <SkeletonBlock style={styles.card} />
        <SkeletonBlock style={styles.card} />
      </Skeleton>
    );
  }
  if (convertToApiError(error).code !== 'plan_required')
    return <ErrorState title="The report didn’t load" error={error} onRetry={onRetry} />;
  return (
    <EmptyState
      image="locked"
      title="Parent Reports come with Counselor Pro"
      message="Send home an illustrated PDF with the story, the skill’s steps, three questions to talk about and a tip to practice."
    >
      <Button
        label="See Counselor Pro"
        onPress={() => navigation.navigate('Paywall', { reason: 'reports' })}
      />
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: spacing.lg },
  cover: { aspectRatio: 1.4, borderRadius: radii.lg },
  card: { height: 160, borderRadius: radii.lg },
});
