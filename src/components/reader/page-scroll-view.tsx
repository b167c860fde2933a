import { useEffect, useRef, useState, type PropsWithChildren } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { EdgeFade } from '@/components/ui/edge-fade';
import { Icon } from '@/components/ui/icon';
import { spacing } from '@/constants/theme';
import { useLayout } from '@/hooks/use-layout';
import { useReducedMotion } from '@/hooks/use-reduced-motion';
import { useTheme } from '@/hooks/use-theme';

const BOTTOM_PADDING = spacing.lg;

interface PageScrollViewProps {
  isCurrent: boolean;
  /** The point of the content to keep in view, from 0 at its top to 1 at its bottom. */
  scrollFraction?: number;
}

/** A page's text. An arrow marks hidden lines, so that nobody turns the page too early. */
export function PageScrollView({
  isCurrent,
  scrollFraction,
  children,
}: PropsWithChildren<PageScrollViewProps>) {
  const { colors } = useTheme();
  const { isTablet } = useLayout();
  const isMotionReduced = useReducedMotion();
  const scrollView = useRef<ScrollView>(null);
  const metrics = useRef({ contentHeight: 0, viewportHeight: 0, offset: 0 });
  const [hasHiddenContent, setHasHiddenContent] = useState(false);

  function updateMetrics(changes: Partial<typeof metrics.current>) {
    metrics.current = { ...metrics.current, ...changes };
    const { contentHeight, viewportHeight, offset } = metrics.current;
    const hiddenHeight = contentHeight - viewportHeight - offset;
    setHasHiddenContent(viewportHeight > 0 && hiddenHeight > BOTTOM_PADDING);
  }

  useEffect(() => {
    if (scrollFraction === undefined) return;
    const { contentHeight, viewportHeight } = metrics.current;
    const y = Math.min(
      scrollFraction * contentHeight - viewportHeight / 4,
      contentHeight - viewportHeight,
    );
    scrollView.current?.scrollTo({ y: Math.max(y, 0), animated: !isMotionReduced });
  }, [scrollFraction, isMotionReduced]);

  return (
    <>
      <ScrollView
        ref={scrollView}
        tabIndex={isCurrent ? 0 : -1}
        persistentScrollbar
        scrollEventThrottle={32}
        onScroll={({ nativeEvent }) => updateMetrics({ offset: nativeEvent.contentOffset.y })}
        onLayout={({ nativeEvent }) => updateMetrics({ viewportHeight: nativeEvent.layout.height })}
        onContentSizeChange={(_, contentHeight) => updateMetrics({ contentHeight })}
        style={styles.scrollView}
        contentContainerStyle={[styles.content, isTablet && styles.tabletContent]}
      >
        {children}
      </ScrollView>
      {hasHiddenContent && (
        <View style={[styles.scrollHint, { backgroundColor: colors.page }]}>
          <EdgeFade color={colors.page} />
          <Icon name="chevron-down" size={BOTTOM_PADDING} color="accent" />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0 },
  content: {
    gap: spacing.md,
    paddingHorizontal: spacing.xl,
    paddingTop: spacing.sm,
    paddingBottom: BOTTOM_PADDING,
  },
  tabletContent: { paddingHorizontal: 56, paddingTop: spacing.xl },
  scrollHint: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    alignItems: 'center',
    pointerEvents: 'none',
  },
});
