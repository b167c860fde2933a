import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { spacing } from '@/constants/theme';

export interface ListRowProps {
  label: string;
  onPress: () => void;
  description?: string;
  icon?: IconName;
  trailing?: ReactNode;
  isDestructive?: boolean;
  isDisabled?: boolean;
}

/** A borderless row for a flush `Card` or a menu. */
export function ListRow({
  label,
  onPress,
  description,
  icon,
  trailing,
  isDestructive,
  isDisabled,
}: ListRowProps) {
  return (
    <Touchable
      aria-label={description ? `${label}, ${description}` : label}
      disabled={isDisabled}
      onPress={onPress}
      style={styles.row}
    >
      {icon && <Icon name={icon} color={isDestructive ? 'danger' : 'accent'} />}
      <View style={styles.text}>
        <Text variant="label" color={isDestructive ? 'danger' : 'text'}>
          {label}
        </Text>
        {description ? (
          <Text variant="caption" color="mutedText">
            {description}
          </Text>
        ) : null}
      </View>
      {trailing}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 54,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  text: { flex: 1 },
});
