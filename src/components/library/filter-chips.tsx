import { useState, type PropsWithChildren } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { dateRangeOptions, type DateRange } from '@/components/library/story-filters';
import { Chip } from '@/components/ui/chip';
import { OptionSheet } from '@/components/ui/option-sheet';
import { getOptionLabel, type Option } from '@/constants/story-options';
import { spacing } from '@/constants/theme';

export function FilterRow({ children }: PropsWithChildren) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.rowContent}
    >
      {children}
    </ScrollView>
  );
}

interface FilterChipProps<Value> {
  title: string;
  /** The first option stands for no filter. */
  options: Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export function FilterChip<Value>(props: FilterChipProps<Value>) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const label = getOptionLabel(props.options, props.value);
  const isActive = props.value !== props.options[0]?.value;
  return (
    <>
      <Chip
        label={label}
        aria-label={`${props.title}: ${label}`}
        icon={isActive ? 'funnel' : undefined}
        trailingIcon="chevron-down"
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && <OptionSheet {...props} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}

export function DateFilter(props: { value: DateRange; onChange: (dateRange: DateRange) => void }) {
  return <FilterChip title="Date" options={dateRangeOptions} {...props} />;
}

const styles = StyleSheet.create({
  row: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.screenMargin },
  rowContent: { gap: spacing.sm, paddingHorizontal: spacing.screenMargin },
});
