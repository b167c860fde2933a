import { useController, type Control } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import type { BuilderValues } from '@/components/builder/builder-form';
import { AgeStepper } from '@/components/profile/age-stepper';
import { Chip, ChipRow } from '@/components/ui/chip';
import { FieldError } from '@/components/ui/field-error';
import { FormTextField } from '@/components/ui/form-text-field';
import { Section } from '@/components/ui/section';
import { interestOptions } from '@/constants/interest-options';
import { spacing } from '@/constants/theme';
import { toggleMember } from '@/utils/lists';

const SUGGESTED_INTEREST_COUNT = 6;

/** The least that a first story needs. The rest of the profile can wait. */
export function FirstChildFields({ control }: { control: Control<BuilderValues> }) {
  const { field: age } = useController({ control, name: 'age' });
  const { field: interests, fieldState } = useController({ control, name: 'interests' });

  return (
    <>
      <View style={styles.row}>
        <View style={styles.name}>
          <FormTextField
            control={control}
            name="name"
            label="First name"
            placeholder="Your hero"
            autoCapitalize="words"
            autoCorrect={false}
          />
        </View>
        <View style={styles.age}>
          <AgeStepper value={age.value} onChange={age.onChange} />
        </View>
      </View>
      <Section title="What do they love?">
        <ChipRow>
          {interestOptions.slice(0, SUGGESTED_INTEREST_COUNT).map(({ value, ...option }) => (
            <Chip
              key={value}
              {...option}
              role="checkbox"
              isSelected={interests.value.includes(value)}
              onPress={() => interests.onChange(toggleMember(interests.value, value))}
            />
          ))}
        </ChipRow>
        <FieldError message={fieldState.error?.message} />
      </Section>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.lg },
  name: { flexGrow: 3, flexBasis: 130 },
  age: { flexGrow: 1, flexBasis: 132 },
});
