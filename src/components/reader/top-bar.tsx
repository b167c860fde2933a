import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon, type IconName } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { fixedColors, radii, spacing } from '@/constants/theme';
import { useLayout } from '@/hooks/use-layout';

const MIN_WIDTH_FOR_LABELS = 360;

/** A row of buttons over the picture: `leading` on the left and its children on the right. */
export function TopBar({ leading, children }: PropsWithChildren<{ leading?: ReactNode }>) {
  const insets = useSafeAreaInsets();
  const position = {
    top: Math.max(insets.top, spacing.sm) + spacing.sm,
    left: insets.left + spacing.lg,
    right: insets.right + spacing.lg,
  };
  return (
    <View style={[styles.bar, position]}>
      {leading}
      <View style={styles.trailing}>{children}</View>
    </View>
  );
}

interface TopBarButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  disabled?: boolean;
}

/** Shows its label where there is room for it. */
export function TopBarButton({ icon, label, ...props }: TopBarButtonProps) {
  const { width, hasLargeText } = useLayout();
  if (hasLargeText || width < MIN_WIDTH_FOR_LABELS)
    return <IconButton {...props} variant="overlay" icon={icon} label={label} />;
  return (
    <Touchable {...props} aria-label={label} style={styles.pill}>
      <Icon name={icon} size={19} fixedColor={fixedColors.onScrim} />
      <Text variant="control" style={styles.pillLabel}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  bar: { position: 'absolute', zIndex: 1, flexDirection: 'row', pointerEvents: 'box-none' },
  trailing: { flexDirection: 'row', gap: spacing.sm, marginLeft: 'auto' },
  pill: {
    height: 46,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 14,
    borderRadius: radii.pill,
    backgroundColor: fixedColors.scrim,
  },
  pillLabel: { color: fixedColors.onScrim },
});
