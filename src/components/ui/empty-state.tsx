import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { SpotImage } from '@/components/ui/spot-image';
import { Text } from '@/components/ui/text';
import type { SpotName } from '@/constants/spot-images';
import { spacing } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useLayout } from '@/hooks/use-layout';
import { convertToApiError } from '@/services/api/api-error';

interface EmptyStateProps {
  image: SpotName;
  title: string;
  message?: string;
  imageSize?: number;
}

/** Its children are the actions. */
export function EmptyState({
  image,
  title,
  message,
  imageSize = 180,
  children,
}: PropsWithChildren<EmptyStateProps>) {
  const { isTablet, hasLargeText } = useLayout();
  const phoneImageScale = hasLargeText ? 0.6 : 1;
  return (
    <View style={styles.state}>
      <SpotImage name={image} size={imageSize * (isTablet ? 1.4 : phoneImageScale)} />
      <Text role="heading" aria-level={2} variant="storyTitle" isCentered>
        {title}
      </Text>
      {message ? (
        <Text color="mutedText" isCentered style={styles.message}>
          {message}
        </Text>
      ) : null}
      {children ? <View style={styles.actions}>{children}</View> : null}
    </View>
  );
}

export function ErrorState({
  title,
  error,
  onRetry,
}: {
  title: string;
  error: unknown;
  onRetry: () => void;
}) {
  const { code, message } = convertToApiError(error);
  useAnnouncement(`${title}. ${message}`);
  return (
    <EmptyState
      image={code === 'unreachable' ? 'offline' : 'error'}
      title={title}
      message={message}
    >
      <Button variant="secondary" icon="refresh" label="Retry" onPress={onRetry} />
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  state: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.sm },
  message: { maxWidth: 340 },
  actions: { width: '100%', maxWidth: 320, gap: spacing.sm, marginTop: spacing.sm },
});
