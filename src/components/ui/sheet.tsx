import type { PropsWithChildren, ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { EdgeFade } from '@/components/ui/edge-fade';
import { FormScrollView } from '@/components/ui/form-scroll-view';
import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { durations, fixedColors, radii, sizes, spacing } from '@/constants/theme';
import { useReducedMotion } from '@/hooks/use-reduced-motion';
import { useTheme } from '@/hooks/use-theme';

const SHEET_DISMISSAL_MS = 120;
const RISE_ANIMATION = {
  animationName: { from: { opacity: 0, transform: [{ translateY: 48 }] } },
  animationDuration: durations.tab,
  animationTimingFunction: 'ease-out',
} as const;

/** iOS cannot present a sheet, a dialog or the share sheet while another is being dismissed. */
export function waitForSheetDismissal(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, SHEET_DISMISSAL_MS));
}

interface SheetProps {
  title: string;
  onClose: () => void;
  footer?: ReactNode;
  /** For a sheet whose child is a list. Give that list `sheetContentStyle`. */
  hasOwnScroll?: boolean;
}

/** A bottom sheet that is open while it is mounted. */
export function Sheet({
  title,
  onClose,
  footer,
  hasOwnScroll,
  children,
}: PropsWithChildren<SheetProps>) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.scrim, { paddingTop: insets.top + spacing.xl }]}
      >
        <Pressable
          aria-hidden
          accessible={false}
          tabIndex={-1}
          onPress={onClose}
          style={StyleSheet.absoluteFill}
        />
        <Animated.View
          style={[
            styles.sheet,
            hasOwnScroll && styles.fullHeight,
            { backgroundColor: colors.raisedSurface, paddingBottom: insets.bottom },
            !isMotionReduced && RISE_ANIMATION,
          ]}
        >
          <View style={styles.header}>
            <Text role="heading" aria-level={2} variant="section" style={styles.title}>
              {title}
            </Text>
            <IconButton icon="close" label="Close" onPress={onClose} />
          </View>
          {hasOwnScroll ? (
            children
          ) : (
            <FormScrollView contentContainerStyle={styles.content}>{children}</FormScrollView>
          )}
          {footer ? (
            <View style={styles.content}>
              <EdgeFade color={colors.raisedSurface} />
              {footer}
            </View>
          ) : null}
        </Animated.View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: {
    flex: 1,
    justifyContent: 'flex-end',
    alignItems: 'center',
    backgroundColor: fixedColors.scrim,
  },
  sheet: {
    width: '100%',
    maxWidth: sizes.formMaxWidth,
    flexShrink: 1,
    borderTopLeftRadius: radii.xl,
    borderTopRightRadius: radii.xl,
  },
  fullHeight: { flex: 1, maxHeight: 760 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.screenMargin,
    paddingTop: spacing.lg,
    paddingBottom: spacing.sm,
  },
  title: { flex: 1 },
  content: {
    gap: spacing.sm,
    paddingHorizontal: spacing.screenMargin,
    paddingTop: spacing.xs,
    paddingBottom: spacing.lg,
  },
});

export const sheetContentStyle = styles.content;
