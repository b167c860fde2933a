import { useController, useWatch, type Control } from 'react-hook-form';

import { AgeStepper } from '@/components/profile/age-stepper';
import type { RosterValues } from '@/components/roster/roster-form';
import { Card } from '@/components/ui/card';
import { Chip, ChipRow } from '@/components/ui/chip';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import { readingLevelOptions } from '@/constants/story-options';

const LEVEL_OPTIONS = [{ value: null, label: 'By age' }, ...readingLevelOptions];

/** One age and one reading level for the new children whose lines gave none. */
export function SharedFields({ control }: { control: Control<RosterValues> }) {
  const { field: age } = useController({ control, name: 'sharedAge' });
  const { field: level } = useController({ control, name: 'sharedLevel' });
  const newRows = useWatch({ control, name: 'rows' }).filter((row) => !row.existingChildId);
  const needsAge = newRows.some((row) => row.age === null);
  const needsLevel = newRows.some((row) => row.readingLevel === null);
  if (!needsAge && !needsLevel) return null;

  return (
    <Card>
      <Text variant="caption" color="mutedText">
        For everyone whose line didn’t say. You can change each profile later.
      </Text>
      {needsAge && <AgeStepper value={age.value} onChange={age.onChange} />}
      {needsLevel && (
        <Section title="Reading level">
          <ChipRow role="radiogroup" aria-label="Reading level">
            {LEVEL_OPTIONS.map(({ value, label }) => (
              <Chip
                key={label}
                label={label}
                isSelected={value === level.value}
                onPress={() => level.onChange(value)}
              />
            ))}
          </ChipRow>
        </Section>
      )}
    </Card>
  );
}
