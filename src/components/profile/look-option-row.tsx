import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { ChoiceCircle } from '@/components/profile/choice-circle';
import { Grid } from '@/components/ui/grid';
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
  /** Shows every option at once, in two rows. Otherwise one row scrolls. */
  isWrapped?: boolean;
}

export function LookOptionRow({
  label,
  options,
  selectedId,
  onSelect,
  renderOption,
  isWrapped,
}: LookOptionRowProps) {
  const { colors } = useTheme();
  const buttons = options.map((option) => (
    <Touchable
      key={option.id}
      role="radio"
      aria-label={option.label}
      aria-checked={option.id === selectedId}
      onPress={() => onSelect(option.id)}
      style={styles.option}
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
  ));

  return isWrapped ? (
    <Grid role="radiogroup" aria-label={label} columnCount={Math.ceil(options.length / 2)} gap={0}>
      {buttons}
    </Grid>
  ) : (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label={label}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.content}
    >
      {buttons}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 0, marginHorizontal: -spacing.screenMargin },
  content: { paddingHorizontal: spacing.lg, gap: spacing.xs },
  // The padding keeps the check mark inside the scroll view's bounds.
  option: { alignItems: 'center', paddingBottom: 2 },
  swatch: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderWidth: 1,
    borderRadius: radii.pill,
  },
});
