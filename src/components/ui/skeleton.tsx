import type { PropsWithChildren } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import Animated from 'react-native-reanimated';

import { radii } from '@/constants/theme';
import { useReducedMotion } from '@/hooks/use-reduced-motion';
import { useTheme } from '@/hooks/use-theme';

const PULSE_ANIMATION = {
  animationName: { to: { opacity: 0.45 } },
  animationDuration: 900,
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
} as const;

/** Wraps `SkeletonBlock`s and tells screen readers what is loading. */
export function Skeleton({
  label,
  style,
  children,
}: PropsWithChildren<{ label: string; style?: StyleProp<ViewStyle> }>) {
  const isMotionReduced = useReducedMotion();
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={label}
      style={[style, !isMotionReduced && PULSE_ANIMATION]}
    >
      {children}
    </Animated.View>
  );
}

export function SkeletonBlock({ style }: { style: StyleProp<ViewStyle> }) {
  const { colors } = useTheme();
  return <View style={[{ backgroundColor: colors.cardBorder, borderRadius: radii.sm }, style]} />;
}
