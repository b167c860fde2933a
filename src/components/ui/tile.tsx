import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Pictogram } from '@/components/ui/pictogram';
import { Selectable, type SelectableProps } from '@/components/ui/selectable';
import { Text } from '@/components/ui/text';
import type { PictogramName } from '@/constants/pictogram-images';
import { radii, spacing } from '@/constants/theme';

interface TileProps extends Omit<SelectableProps, 'children' | 'style'> {
  label: string;
  pictogram: PictogramName;
}

/** A pictogram over a label, for a `Grid`. */
export function Tile({ label, pictogram, ...props }: TileProps) {
  return (
    <Selectable aria-label={label} {...props} style={styles.tile}>
      <Pictogram name={pictogram} />
      <Text variant="tile" isCentered>
        {label}
      </Text>
      {props.isSelected && (
        <View style={styles.check}>
          <Icon name="checkmark-circle" size={18} />
        </View>
      )}
    </Selectable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    minHeight: 80,
    alignItems: 'center',
    gap: spacing.xs,
    paddingTop: spacing.md,
    paddingBottom: 10,
    paddingHorizontal: 6,
    borderRadius: radii.md,
  },
  check: { position: 'absolute', top: spacing.sm, right: spacing.sm },
});
