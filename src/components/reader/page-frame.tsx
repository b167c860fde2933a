import { LinearGradient } from 'expo-linear-gradient';
import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { PageScrollView } from '@/components/reader/page-scroll-view';
import { getPageScene } from '@/components/reader/reader-layout';
import { SceneView } from '@/components/scene/scene-view';
import { radii, spacing } from '@/constants/theme';
import { useLayout } from '@/hooks/use-layout';
import { useReducedMotion } from '@/hooks/use-reduced-motion';
import { useTheme } from '@/hooks/use-theme';
import type { Story } from '@/services/api/types';

/** Fractions of the window's height. The picture shrinks to the minimum before the text scrolls. */
const MIN_PICTURE_HEIGHT = 0.3;
const MIN_LARGE_PICTURE_HEIGHT = 0.38;
const MAX_PICTURE_HEIGHT = 0.53;
const MAX_LARGE_PICTURE_HEIGHT = 0.66;
const PANEL_OVERLAP = 20;
const TOP_BAR_HEIGHT = 76;
/** Less than the top bar's height: its buttons may cover hair, but not a face. */
const CAST_TOP_INSET = 48;

export interface PageProps {
  story: Story;
  pageNumber: number;
  isCurrent: boolean;
}

interface PageFrameProps extends PageProps {
  hasLargePicture?: boolean;
  /** The point of the content to keep in view, from 0 at its top to 1 at its bottom. */
  scrollFraction?: number;
}

/** A picture above its text, or beside it as a two-page spread in landscape. */
export function PageFrame({
  story,
  pageNumber,
  isCurrent,
  hasLargePicture,
  scrollFraction,
  children,
}: PropsWithChildren<PageFrameProps>) {
  const { colors } = useTheme();
  const { height, isLandscape, isTablet, hasLargeText } = useLayout();
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  const scene = getPageScene(story, pageNumber);

  const minFraction =
    hasLargePicture && !hasLargeText ? MIN_LARGE_PICTURE_HEIGHT : MIN_PICTURE_HEIGHT;
  const maxFraction = hasLargePicture || isTablet ? MAX_LARGE_PICTURE_HEIGHT : MAX_PICTURE_HEIGHT;
  const pictureStyle = isLandscape
    ? { flex: hasLargePicture ? 1.3 : 1 }
    : {
        flexGrow: 1,
        flexBasis: height * minFraction + insets.top,
        maxHeight: height * maxFraction,
      };
  const panelStyle = isLandscape
    ? [styles.spreadPanel, { paddingTop: insets.top + TOP_BAR_HEIGHT, paddingRight: insets.right }]
    : styles.panel;

  return (
    <View style={[styles.page, isLandscape && styles.spread]}>
      {scene && (
        <SceneView
          scene={scene}
          heroes={story.heroes}
          isAnimated={isCurrent && !isMotionReduced}
          topInset={insets.top + CAST_TOP_INSET}
          bottomInset={isLandscape ? 0 : PANEL_OVERLAP}
          style={pictureStyle}
        />
      )}
      <View style={[panelStyle, { backgroundColor: colors.page }]}>
        <PageScrollView isCurrent={isCurrent} scrollFraction={scrollFraction}>
          {children}
        </PageScrollView>
        {isLandscape && (
          <LinearGradient
            colors={[colors.shadow, `${colors.page}00`]}
            start={{ x: 0, y: 0 }}
            end={{ x: 1, y: 0 }}
            style={styles.gutter}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  spread: { flexDirection: 'row' },
  panel: {
    flexShrink: 1,
    marginTop: -PANEL_OVERLAP,
    paddingTop: spacing.md,
    borderTopLeftRadius: radii.lg,
    borderTopRightRadius: radii.lg,
  },
  spreadPanel: { flex: 1, justifyContent: 'center' },
  gutter: { position: 'absolute', top: 0, bottom: 0, width: spacing.xl, pointerEvents: 'none' },
});
