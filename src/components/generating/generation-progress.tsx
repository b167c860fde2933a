import { StyleSheet, View } from 'react-native';
import { AnimatedCircularProgress } from 'react-native-circular-progress';

import { Card } from '@/components/ui/card';
import { Icon, type IconName } from '@/components/ui/icon';
import { SpotImage } from '@/components/ui/spot-image';
import { Text } from '@/components/ui/text';
import { spacing } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useLayout } from '@/hooks/use-layout';
import { useReducedMotion } from '@/hooks/use-reduced-motion';
import { useTheme } from '@/hooks/use-theme';
import type { Story, StoryStep } from '@/services/api/types';
import { fitsHeadline } from '@/utils/text';

const STEPS: { id: StoryStep; label: string; icon: IconName; percentage: number }[] = [
  { id: 'writing', label: 'Writing', icon: 'pencil', percentage: 30 },
  { id: 'illustrating', label: 'Illustrating text', icon: 'color-palette', percentage: 65 },
  { id: 'finishing', label: 'Finishing', icon: 'sparkles', percentage: 95 },
];

function getHeadline(story: Story | null): string {
  const heroName = story?.heroes.length === 1 && story.heroes[0]?.name;
  return `${heroName && fitsHeadline(heroName) ? `${heroName}’s` : 'Your'} story\nis on its way`;
}

export function GenerationProgress({ story }: { story: Story | null }) {
  const { colors } = useTheme();
  const isMotionReduced = useReducedMotion();
  const ringSize = Math.min(236, useLayout().height * 0.28);
  const stepId = story?.status === 'ready' ? 'finishing' : (story?.step ?? 'writing');
  const currentIndex = STEPS.findIndex(({ id }) => id === stepId);
  const currentStep = STEPS[currentIndex];
  useAnnouncement(currentStep?.label);

  return (
    <View style={styles.progress}>
      <View
        accessible
        role="progressbar"
        aria-label="Making the story"
        aria-valuetext={currentStep?.label}
        style={styles.ring}
      >
        <AnimatedCircularProgress
          size={ringSize}
          width={10}
          rotation={0}
          lineCap="round"
          fill={currentStep?.percentage ?? 0}
          duration={isMotionReduced ? 0 : 600}
          tintColor={colors.accent}
          backgroundColor={colors.cardBorder}
        >
          {() => <SpotImage name="mascot" size={ringSize * 0.9} />}
        </AnimatedCircularProgress>
      </View>
      <Text role="heading" aria-level={1} variant="display" isCentered>
        {getHeadline(story)}
      </Text>
      <Card style={styles.steps}>
        {STEPS.map(({ id, label, icon }, index) => {
          const isStarted = index <= currentIndex;
          const isDone = index < currentIndex;
          const startedIcon = isDone ? 'checkmark-circle' : icon;
          return (
            <View key={id} style={styles.step}>
              <Icon
                name={isStarted ? startedIcon : 'ellipse-outline'}
                color={isStarted ? 'accent' : 'mutedText'}
              />
              <Text
                variant="label"
                color={isStarted ? 'text' : 'mutedText'}
                style={styles.stepLabel}
              >
                {label}
              </Text>
              {isStarted && (
                <Text variant="captionBold" color="mutedText">
                  {isDone ? 'Done' : 'Now'}
                </Text>
              )}
            </View>
          );
        })}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  progress: { flexGrow: 1, justifyContent: 'center', gap: spacing.xl },
  ring: { alignSelf: 'center' },
  steps: { gap: spacing.lg, padding: spacing.screenMargin },
  step: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  stepLabel: { flex: 1 },
});
