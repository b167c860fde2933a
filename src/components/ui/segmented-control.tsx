import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Selectable } from '@/components/ui/selectable';
import { Text } from '@/components/ui/text';
import type { Option } from '@/constants/story-options';
import { radii, sizes, spacing } from '@/constants/theme';
import { useLayout } from '@/hooks/use-layout';
import { useTheme } from '@/hooks/use-theme';

interface SegmentedControlProps<Value> {
  label: string;
  options: Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>) {
  const { colors } = useTheme();
  const { hasLargeText } = useLayout();

  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[
        styles.track,
        !hasLargeText && styles.row,
        { backgroundColor: colors.surface, borderColor: colors.cardBorder },
      ]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Selectable
            key={option.label}
            aria-label={
              option.description ? `${option.label}, ${option.description}` : option.label
            }
            isSelected={isSelected}
            onPress={() => onChange(option.value)}
            style={[
              styles.segment,
              !hasLargeText && styles.equalWidth,
              !isSelected && styles.unselected,
            ]}
          >
            <View style={styles.labelRow}>
              {isSelected && <Icon name="checkmark-circle" size={15} />}
              <Text variant={options.length > 3 ? 'captionBold' : 'label'}>{option.label}</Text>
            </View>
            {option.description && (
              <Text variant="caption" color="mutedText">
                {option.description}
              </Text>
            )}
          </Selectable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { padding: spacing.xs, borderWidth: 1, borderRadius: radii.md },
  row: { flexDirection: 'row' },
  segment: {
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: 6,
    borderRadius: radii.md - spacing.xs,
  },
  equalWidth: { flex: 1 },
  unselected: { backgroundColor: 'transparent', borderColor: 'transparent' },
  labelRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
