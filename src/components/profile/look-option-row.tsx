import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { ChoiceCircle } from '@/components/profile/choice-circle';
import { Touchable } from '@/components/ui/touchable';
import { radii, sizes, spacing } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

interface LookOptionRowProps {
  label: string;
  options: readonly { id: string; label: string; color?: string }[];
  selectedId: string | undefined;
  onSelect: (id: string) => void;
  /** Replaces the color swatch. */
  renderOption?: (id: string) => ReactNode;
}

export function LookOptionRow({
  label,
  options,
  selectedId,
  onSelect,
  renderOption,
}: LookOptionRowProps) {
  const { colors } = useTheme();
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label={label}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.content}
    >
      {options.map((option) => (
        <Touchable
          key={option.id}
          role="radio"
          aria-label={option.label}
          aria-checked={option.id === selectedId}
          onPress={() => onSelect(option.id)}
        >
          <ChoiceCircle isSelected={option.id === selectedId}>
            {renderOption?.(option.id) ?? (
              <View
                style={[
                  styles.swatch,
                  { backgroundColor: option.color, borderColor: colors.cardBorder },
                ]}
              />
            )}
          </ChoiceCircle>
        </Touchable>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 0, marginHorizontal: -spacing.screenMargin },
  content: { paddingHorizontal: spacing.lg, gap: 2 },
  swatch: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderWidth: 1,
    borderRadius: radii.pill,
  },
});
