import { LinearGradient } from 'expo-linear-gradient';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';

import { fixedColors } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

const SPARKLE_PATH = 'M0-5Q1-1 5 0Q1 1 0 5Q-1 1-5 0Q-1-1 0-5Z';
const CLOUD_PATH = 'M10 30A10 10 0 0 1 12 11A15 15 0 0 1 40 7A13 13 0 0 1 62 13A9 9 0 0 1 76 30Z';

// On a 390 x 120 canvas, above the title and to its right, so that no text has a star behind it.
const SPARKLES = [
  [118, 12, 0.9],
  [214, 9, 0.6],
  [298, 24, 1],
  [364, 11, 0.7],
] as const;
const STARS = [
  [22, 9],
  [58, 16],
  [84, 6],
  [152, 15],
  [181, 5],
  [243, 17],
  [268, 7],
  [322, 8],
  [338, 30],
  [381, 36],
  [384, 72],
] as const;

export const Sky = memo(function Sky() {
  const { colors, isDark } = useTheme();
  return (
    <LinearGradient aria-hidden colors={colors.background} style={styles.sky}>
      <Svg width="100%" height={120} viewBox="0 0 390 120" preserveAspectRatio="xMaxYMin meet">
        {isDark ? (
          <G fill={fixedColors.star} opacity={0.6}>
            {SPARKLES.map(([x, y, scale]) => (
              <Path key={x} d={SPARKLE_PATH} transform={`translate(${x} ${y}) scale(${scale})`} />
            ))}
            {STARS.map(([x, y]) => (
              <Circle key={x} cx={x} cy={y} r={0.9} />
            ))}
          </G>
        ) : (
          <G fill={fixedColors.cloud} opacity={0.75}>
            <Path d={CLOUD_PATH} transform="translate(150 4) scale(0.6)" />
            <Path d={CLOUD_PATH} transform="translate(284 36) scale(1.5)" />
          </G>
        )}
      </Svg>
    </LinearGradient>
  );
});

const styles = StyleSheet.create({ sky: { ...StyleSheet.absoluteFill, pointerEvents: 'none' } });
