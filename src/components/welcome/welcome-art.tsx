import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SceneView } from '@/components/scene/scene-view';
import { SpotImage } from '@/components/ui/spot-image';
import { Text } from '@/components/ui/text';
import { coverHero, dayScene, nightScene } from '@/constants/sample-scenes';
import { fixedColors, radii, spacing } from '@/constants/theme';
import { useLayout } from '@/hooks/use-layout';
import { useReducedMotion } from '@/hooks/use-reduced-motion';
import { useTheme } from '@/hooks/use-theme';

const HEROES = [coverHero];
const MIN_ART_HEIGHT = 184;
const WORDMARK_HEIGHT = 44;

export function WelcomeArt() {
  const { colors, isDark } = useTheme();
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  const { isLandscape } = useLayout();
  const wordmarkTop = Math.max(insets.top, spacing.lg);
  const groundColor = colors.background[2];

  return (
    <View style={[styles.art, { minHeight: wordmarkTop + MIN_ART_HEIGHT }]}>
      <SceneView
        scene={isDark ? nightScene : dayScene}
        heroes={HEROES}
        isAnimated={!isMotionReduced}
        topInset={wordmarkTop + WORDMARK_HEIGHT}
        style={StyleSheet.absoluteFill}
      />
      {!isLandscape && (
        <LinearGradient colors={[`${groundColor}00`, groundColor]} style={styles.fade} />
      )}
      <View style={[styles.wordmark, { top: wordmarkTop }]}>
        <SpotImage name="mascot" size={WORDMARK_HEIGHT} />
        <Text variant="storyTitle" style={{ color: fixedColors.onScrim }}>
          Fablelamp
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  art: { flexGrow: 1 },
  fade: { position: 'absolute', left: 0, right: 0, bottom: -1, height: '14%' },
  wordmark: {
    position: 'absolute',
    left: spacing.lg,
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: spacing.lg,
    borderRadius: radii.pill,
    backgroundColor: fixedColors.scrim,
  },
});
