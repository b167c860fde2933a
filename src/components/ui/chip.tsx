import type { PropsWithChildren } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { Icon, type IconName } from '@/components/ui/icon';
import { Pictogram } from '@/components/ui/pictogram';
import { Selectable, type SelectableProps } from '@/components/ui/selectable';
import { Text } from '@/components/ui/text';
import type { PictogramName } from '@/constants/pictogram-images';
import { radii, sizes, spacing } from '@/constants/theme';

interface ChipProps extends Omit<SelectableProps, 'children'> {
  label: string;
  pictogram?: PictogramName;
  icon?: IconName;
  trailingIcon?: IconName;
}

export function Chip({ label, pictogram, icon, trailingIcon, style, ...props }: ChipProps) {
  const endIcon = trailingIcon ?? (props.isSelected ? 'checkmark-circle' : undefined);
  return (
    <Selectable aria-label={label} {...props} style={[styles.chip, style]}>
      {pictogram && <Pictogram name={pictogram} size={22} />}
      {icon && <Icon name={icon} size={18} />}
      <Text variant="captionBold" style={styles.label}>
        {label}
      </Text>
      {endIcon && <Icon name={endIcon} size={18} />}
    </Selectable>
  );
}

export function ChipRow({ style, ...props }: PropsWithChildren<ViewProps>) {
  return <View {...props} style={[styles.row, style]} />;
}

const styles = StyleSheet.create({
  chip: {
    minHeight: sizes.touchTarget,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 14,
    paddingVertical: spacing.xs,
    borderRadius: radii.md,
  },
  label: { flexShrink: 1 },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
