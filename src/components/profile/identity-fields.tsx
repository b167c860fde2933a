import { useController, useWatch, type Control } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { AgeStepper } from '@/components/profile/age-stepper';
import type { ChildValues } from '@/components/profile/child-form';
import { HeroNameNotice } from '@/components/profile/hero-name-notice';
import { HeroPreview } from '@/components/profile/hero-preview';
import { FormTextField } from '@/components/ui/form-text-field';
import { spacing } from '@/constants/theme';
import { useLayout } from '@/hooks/use-layout';

interface IdentityFieldsProps {
  control: Control<ChildValues>;
  childId: string;
  onAgeChange: (age: number) => void;
}

/** The hero's live picture, the name and the age. */
export function IdentityFields({ control, childId, onAgeChange }: IdentityFieldsProps) {
  const { hasLargeText } = useLayout();
  const name = useWatch({ control, name: 'name' });
  const age = useWatch({ control, name: 'age' });
  const appearance = useWatch({ control, name: 'appearance' });
  const { field: keepsWholeName } = useController({ control, name: 'keepsWholeName' });

  return (
    <>
      <View style={hasLargeText ? styles.stack : styles.row}>
        <View style={!hasLargeText && styles.previewColumn}>
          <HeroPreview hero={{ childId, age, appearance: appearance ?? undefined }} />
        </View>
        <View style={[styles.fields, !hasLargeText && styles.fieldColumn]}>
          <FormTextField
            control={control}
            name="name"
            label="First name"
            autoCapitalize="words"
            autoComplete="off"
            autoCorrect={false}
          />
          <AgeStepper value={age} onChange={onAgeChange} />
        </View>
      </View>
      <HeroNameNotice
        name={name}
        keepsWholeName={keepsWholeName.value}
        onChange={keepsWholeName.onChange}
      />
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.lg },
  // Reversed, so that the picture stays next to the look editor below it.
  stack: { flexDirection: 'column-reverse', gap: spacing.lg },
  previewColumn: { flex: 4 },
  fieldColumn: { flex: 5.5 },
  fields: { gap: spacing.sm },
});
