import { StyleSheet, View } from 'react-native';

import { Grid } from '@/components/ui/grid';
import { Icon } from '@/components/ui/icon';
import { Section } from '@/components/ui/section';
import { Selectable } from '@/components/ui/selectable';
import { Text } from '@/components/ui/text';
import { readingLevelOptions } from '@/constants/story-options';
import { radii, spacing } from '@/constants/theme';
import type { ReadingLevel } from '@/services/api/types';

interface ReadingLevelPickerProps {
  value: ReadingLevel;
  onChange: (readingLevel: ReadingLevel) => void;
}

export function ReadingLevelPicker({ value, onChange }: ReadingLevelPickerProps) {
  return (
    <Section title="Reading level">
      <Grid role="radiogroup" aria-label="Reading level" columnCount={2}>
        {readingLevelOptions.map((option) => (
          <Selectable
            key={option.value}
            aria-label={`${option.label}, ${option.description}`}
            isSelected={option.value === value}
            onPress={() => onChange(option.value)}
            style={styles.option}
          >
            <View style={styles.labelRow}>
              <Text variant="label">{option.label}</Text>
              {option.value === value && <Icon name="checkmark-circle" size={18} />}
            </View>
            <Text variant="caption" color="mutedText">
              {option.description}
            </Text>
          </Selectable>
        ))}
      </Grid>
    </Section>
  );
}

const styles = StyleSheet.create({
  option: {
    flexGrow: 1,
    paddingHorizontal: 14,
    paddingVertical: spacing.sm,
    borderRadius: radii.md,
  },
  labelRow: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
