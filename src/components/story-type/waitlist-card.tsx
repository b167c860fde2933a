import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { FieldError } from '@/components/ui/field-error';
import { Text } from '@/components/ui/text';
import { spotImages, type SpotName } from '@/constants/spot-images';
import { radii, spacing } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useLayout } from '@/hooks/use-layout';
import { useWaitlist } from '@/hooks/use-waitlists';
import type { WaitlistMode } from '@/services/api/types';

export interface WaitlistCardProps {
  mode: WaitlistMode;
  title: string;
  description: string;
  image: SpotName;
}

export function WaitlistCard({ mode, title, description, image }: WaitlistCardProps) {
  const { isTablet, hasLargeText } = useLayout();
  const isStacked = isTablet || hasLargeText;
  const { isOnList, error, joinWaitlist } = useWaitlist(mode);
  useAnnouncement(isOnList ? `On the list for ${title}` : null);

  return (
    <Card role="group" aria-label={title} style={[styles.card, !isStacked && styles.row]}>
      <Image
        aria-hidden
        alt=""
        source={spotImages[image]}
        style={[styles.image, isStacked ? styles.wideImage : styles.narrowImage]}
      />
      <View style={styles.content}>
        <Text variant="captionBold" color="accent">
          Coming soon
        </Text>
        <Text variant="label">{title}</Text>
        <Text variant="caption" color="mutedText">
          {description}
        </Text>
        <View style={styles.action}>
          {isOnList ? (
            <Text variant="label" color="success">
              On the list ✓
            </Text>
          ) : (
            <Button
              variant="secondary"
              label="Join waitlist"
              accessibilityLabel={`Join waitlist for ${title}`}
              onPress={joinWaitlist}
            />
          )}
        </View>
        <FieldError message={error?.message} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, padding: spacing.md },
  row: { flexDirection: 'row' },
  image: { borderRadius: radii.sm },
  narrowImage: { width: '40%' },
  wideImage: { aspectRatio: 1.6 },
  content: { flexGrow: 1, flexShrink: 1, gap: 2 },
  action: { minHeight: 52, marginTop: 'auto', paddingTop: spacing.xs, justifyContent: 'center' },
});
