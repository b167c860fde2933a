import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';

import { WaitlistCard, type WaitlistCardProps } from '@/components/story-type/waitlist-card';
import { Card } from '@/components/ui/card';
import { Grid } from '@/components/ui/grid';
import { Icon } from '@/components/ui/icon';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { spotImages } from '@/constants/spot-images';
import { fixedColors, radii, spacing } from '@/constants/theme';
import { useLayout } from '@/hooks/use-layout';
import { useWaitlistRefresh } from '@/hooks/use-waitlists';
import type { ScreenProps } from '@/navigation/routes';

const UPCOMING_TYPES: WaitlistCardProps[] = [
  {
    mode: 'starters',
    title: 'Story Starters',
    description: 'We begin the tale, and your child tells the rest.',
    image: 'card-starters',
  },
  {
    mode: 'worlds',
    title: 'Story Worlds',
    description: 'One world to return to, night after night.',
    image: 'card-worlds',
  },
  {
    mode: 'you_decide',
    title: 'You Decide',
    description: 'Your child picks what happens next.',
    image: 'card-you-decide',
  },
];

export function StoryTypeScreen({ navigation }: ScreenProps<'StoryType'>) {
  useWaitlistRefresh();
  const { isTablet, hasLargeText } = useLayout();
  return (
    <Screen title="Pick a story type" isWide>
      <Touchable aria-label="Personalized Story" onPress={() => navigation.navigate('Builder')}>
        <Card isFlush style={styles.activeCard}>
          <Image aria-hidden alt="" source={spotImages['card-personalized']} style={styles.image} />
          <View style={styles.row}>
            <View style={styles.text}>
              <Text variant="storyTitle">Personalized Story</Text>
              <Text variant="caption" color="mutedText">
                Your child, their friends and the things they love.
              </Text>
            </View>
            {!hasLargeText && (
              <View style={styles.arrow}>
                <Icon name="arrow-forward" fixedColor={fixedColors.onPrimaryButton} />
              </View>
            )}
          </View>
        </Card>
      </Touchable>
      <Grid columnCount={isTablet ? 3 : 1} gap={spacing.lg}>
        {UPCOMING_TYPES.map((type) => (
          <WaitlistCard key={type.mode} {...type} />
        ))}
      </Grid>
    </Screen>
  );
}

const styles = StyleSheet.create({
  activeCard: { borderWidth: 2, borderColor: fixedColors.primaryButton[1] },
  image: { width: '100%', aspectRatio: 1.9 },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.lg },
  text: { flex: 1 },
  arrow: {
    padding: spacing.md,
    borderRadius: radii.pill,
    backgroundColor: fixedColors.primaryButton[1],
  },
});
