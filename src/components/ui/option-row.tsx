import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/icon';
import { Pictogram } from '@/components/ui/pictogram';
import { Selectable, type SelectableProps } from '@/components/ui/selectable';
import { Text } from '@/components/ui/text';
import type { PictogramName } from '@/constants/pictogram-images';
import { radii, spacing } from '@/constants/theme';

interface OptionRowProps extends Omit<SelectableProps, 'children'> {
  label: string;
  description?: string;
  pictogram?: PictogramName;
  leading?: ReactNode;
  /** Replaces the selection mark, or the chevron of a row that holds no selection. */
  trailingIcon?: IconName;
}

function getDefaultIcon(isSelected: boolean | undefined): IconName {
  if (isSelected === undefined) return 'chevron-forward';
  return isSelected ? 'checkmark-circle' : 'ellipse-outline';
}

export function OptionRow({
  label,
  description,
  pictogram,
  leading,
  trailingIcon,
  style,
  ...props
}: OptionRowProps) {
  return (
    <Selectable
      aria-label={description ? `${label}, ${description}` : label}
      {...props}
      style={[styles.row, style]}
    >
      {leading}
      {pictogram && <Pictogram name={pictogram} />}
      <View style={styles.text}>
        <Text variant="label">{label}</Text>
        {description ? (
          <Text variant="caption" color="mutedText">
            {description}
          </Text>
        ) : null}
      </View>
      <Icon name={trailingIcon ?? getDefaultIcon(props.isSelected)} size={24} />
    </Selectable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 58,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.md,
  },
  text: { flex: 1 },
});
