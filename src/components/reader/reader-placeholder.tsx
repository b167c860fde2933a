import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { ErrorState } from '@/components/ui/empty-state';
import { Screen } from '@/components/ui/screen';
import { Skeleton, SkeletonBlock } from '@/components/ui/skeleton';
import { spacing } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

interface ReaderPlaceholderProps {
  /** Null while the story loads. */
  error: unknown;
  onRetry: () => void;
}

/** The loading and error states. Its children are drawn on top. */
export function ReaderPlaceholder({
  error,
  onRetry,
  children,
}: PropsWithChildren<ReaderPlaceholderProps>) {
  const { colors } = useTheme();
  return (
    <View style={[styles.fill, { backgroundColor: colors.page }]}>
      {children}
      {error ? (
        <Screen>
          <ErrorState title="This story didn’t open" error={error} onRetry={onRetry} />
        </Screen>
      ) : (
        <Skeleton label="Opening the story" style={[styles.fill, styles.skeleton]}>
          <SkeletonBlock style={styles.picture} />
          <SkeletonBlock style={styles.title} />
          <SkeletonBlock style={styles.caption} />
        </Skeleton>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  skeleton: { alignItems: 'center', gap: spacing.lg },
  picture: { width: '100%', height: '62%', borderRadius: 0 },
  title: { width: '70%', height: 34 },
  caption: { width: '45%', height: 18 },
});
