import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';

import { HeroFigure } from '@/components/hero/hero-figure';
import type { HeroIdentity } from '@/components/hero/hero-look';
import { getBackdropImage } from '@/components/scene/scene-images';
import { dayScene } from '@/constants/sample-scenes';
import { radii, spacing } from '@/constants/theme';
import { useLayout } from '@/hooks/use-layout';

const MAX_FIGURE_HEIGHT = 156;
const FIGURE_HEIGHT_PER_SCREEN_WIDTH = 0.4;

/** Larger than a scene would draw the hero, so that each change of the look is easy to see. */
export function HeroPreview({ hero }: { hero: HeroIdentity }) {
  const { width } = useLayout();
  const height = Math.min(MAX_FIGURE_HEIGHT, width * FIGURE_HEIGHT_PER_SCREEN_WIDTH);
  return (
    <View
      accessible
      role="img"
      aria-label="The hero, as stories will draw them"
      style={styles.frame}
    >
      <Image
        aria-hidden
        alt=""
        source={getBackdropImage(dayScene)}
        style={StyleSheet.absoluteFill}
      />
      <HeroFigure hero={hero} pose="wave" mood="happy" height={height} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    flexGrow: 1,
    minHeight: 168,
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingBottom: spacing.xs,
    borderRadius: radii.lg,
    overflow: 'hidden',
  },
});
