import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';
import { use, type PropsWithChildren, type ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { EdgeFade } from '@/components/ui/edge-fade';
import { FormScrollView } from '@/components/ui/form-scroll-view';
import { IconButton } from '@/components/ui/icon-button';
import { OfflineBanner } from '@/components/ui/offline-banner';
import { Sky } from '@/components/ui/sky';
import { Text } from '@/components/ui/text';
import { sizes, spacing } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

interface ScreenProps {
  /** A tab's title is large; any other screen's has a back button. */
  title?: string;
  overline?: string;
  headerAction?: ReactNode;
  /** Pinned above the keyboard: the place of the primary button. */
  footer?: ReactNode;
  /** For a screen whose child is a list. Give that list `listContentStyle`. */
  hasOwnScroll?: boolean;
  /** Uses a tablet's width, as every tab does. */
  isWide?: boolean;
}

export function Screen({
  title,
  overline,
  headerAction,
  footer,
  hasOwnScroll,
  isWide,
  children,
}: PropsWithChildren<ScreenProps>) {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const groundColor = useTheme().colors.background[2];
  const isTab = use(BottomTabBarHeightContext) !== undefined;
  const columnStyle = [
    styles.column,
    { maxWidth: isWide || isTab ? sizes.wideMaxWidth : sizes.formMaxWidth },
  ];

  return (
    <View style={styles.fill}>
      <Sky />
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <View
          style={[
            columnStyle,
            styles.header,
            { paddingTop: Math.max(insets.top, spacing.lg) + spacing.sm },
          ]}
        >
          {title !== undefined && (
            <View style={styles.titleRow}>
              {!isTab && (
                <IconButton icon="chevron-back" label="Back" onPress={navigation.goBack} />
              )}
              <View style={styles.fill}>
                {overline && (
                  <Text color="mutedText" numberOfLines={1}>
                    {overline}
                  </Text>
                )}
                <Text
                  role="heading"
                  aria-level={1}
                  variant={isTab ? 'title' : 'heading'}
                  numberOfLines={2}
                >
                  {title}
                </Text>
              </View>
              {headerAction}
            </View>
          )}
          <OfflineBanner />
        </View>

        {hasOwnScroll ? (
          <View style={[columnStyle, styles.fill]}>{children}</View>
        ) : (
          <FormScrollView contentContainerStyle={[columnStyle, styles.content]}>
            {children}
          </FormScrollView>
        )}

        {footer ? (
          <View style={{ backgroundColor: groundColor }}>
            <EdgeFade color={groundColor} />
            <View style={[styles.column, styles.footer]}>{footer}</View>
          </View>
        ) : null}
        {!isTab && <View style={{ height: insets.bottom, backgroundColor: groundColor }} />}
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: { width: '100%', maxWidth: sizes.formMaxWidth, alignSelf: 'center' },
  header: { paddingHorizontal: spacing.screenMargin, paddingBottom: spacing.sm, gap: spacing.sm },
  titleRow: { minHeight: 46, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  content: {
    flexGrow: 1,
    gap: spacing.lg,
    paddingHorizontal: spacing.screenMargin,
    paddingTop: spacing.xs,
    paddingBottom: spacing.xl,
  },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.screenMargin,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
  },
});

export const listContentStyle = styles.content;
