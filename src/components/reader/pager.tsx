import { useEffect, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  Easing,
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { getTurnDirection } from '@/components/reader/reader-layout';
import { durations } from '@/constants/theme';
import { useLayout } from '@/hooks/use-layout';
import { useReducedMotion } from '@/hooks/use-reduced-motion';
import { useTheme } from '@/hooks/use-theme';

const ACTIVATION_DISTANCE = 12;
const PARALLAX_FACTOR = 0.25;
// Under reduced motion the same timing drives a fade, so Reanimated must not skip it.
const TURN_TIMING = {
  duration: durations.pageTurn,
  easing: Easing.out(Easing.cubic),
  reduceMotion: ReduceMotion.Never,
};

interface PageLayerProps {
  pageNumber: number;
  isCurrent: boolean;
  /** The fractional page number that is on screen. */
  position: SharedValue<number>;
}

/** Earlier pages lie on top, so that a turn uncovers the next one as in a book. */
function PageLayer({
  pageNumber,
  isCurrent,
  position,
  children,
}: PropsWithChildren<PageLayerProps>) {
  const { width } = useLayout();
  const { colors } = useTheme();
  const isMotionReduced = useReducedMotion();
  const turnStyle = useAnimatedStyle(() => {
    const offset = clamp(pageNumber - position.get(), -1, 1);
    const distance = offset * width * (offset > 0 ? PARALLAX_FACTOR : 1);
    const slidingOpacity = offset === -1 ? 0 : 1;
    return {
      opacity: isMotionReduced ? Math.min(1 + offset, 1) : slidingOpacity,
      transform: [{ translateX: isMotionReduced ? 0 : distance }],
    };
  });

  return (
    <Animated.View
      aria-hidden={!isCurrent}
      style={[
        StyleSheet.absoluteFill,
        {
          backgroundColor: colors.page,
          boxShadow: `8px 0 24px ${colors.shadow}`,
          pointerEvents: isCurrent ? 'auto' : 'none',
        },
        turnStyle,
      ]}
    >
      {children}
    </Animated.View>
  );
}

interface PagerProps {
  pageNumber: number;
  lastPageNumber: number;
  onTurn: (pageNumber: number) => void;
  renderPage: (pageNumber: number) => ReactNode;
}

/** Mounts the current page and its two neighbors. A drag runs on the UI thread and renders nothing. */
export function Pager({ pageNumber, lastPageNumber, onTurn, renderPage }: PagerProps) {
  const { width } = useLayout();
  const position = useSharedValue(pageNumber);
  const minPosition = Math.max(pageNumber - 1, 0);
  const maxPosition = Math.min(pageNumber + 1, lastPageNumber);

  useEffect(() => {
    // A seek can jump several pages, and only the neighbors are mounted.
    position.set(clamp(position.get(), minPosition, maxPosition));
    position.set(withTiming(pageNumber, TURN_TIMING));
  }, [position, pageNumber, minPosition, maxPosition]);

  const drag = Gesture.Pan()
    .withTestId('page-drag')
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onChange(({ changeX }) => {
      position.set(clamp(position.get() - changeX / width, minPosition, maxPosition));
    })
    .onEnd(({ translationX, velocityX }, isCompleted) => {
      const direction = isCompleted ? getTurnDirection(translationX, velocityX, width) : 0;
      const target = clamp(pageNumber + direction, minPosition, maxPosition);
      position.set(withTiming(target, TURN_TIMING));
      if (target !== pageNumber) scheduleOnRN(onTurn, target);
    });

  return (
    <GestureDetector gesture={drag} touchAction="pan-y">
      <View collapsable={false} style={styles.pager}>
        {[...new Set([maxPosition, pageNumber, minPosition])].map((layerNumber) => (
          <PageLayer
            key={layerNumber}
            pageNumber={layerNumber}
            isCurrent={layerNumber === pageNumber}
            position={position}
          >
            {renderPage(layerNumber)}
          </PageLayer>
        ))}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ pager: { flex: 1, overflow: 'hidden' } });
