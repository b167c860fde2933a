import { useState } from 'react';
import { useController, type Control } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import type { BuilderValues } from '@/components/builder/builder-form';
import { HeroAvatar } from '@/components/hero/hero-avatar';
import { AgeStepper } from '@/components/profile/age-stepper';
import { HeroPreview } from '@/components/profile/hero-preview';
import { LookEditor } from '@/components/profile/look-editor';
import { Button } from '@/components/ui/button';
import { Chip, ChipRow } from '@/components/ui/chip';
import { FieldError } from '@/components/ui/field-error';
import { FormTextField } from '@/components/ui/form-text-field';
import { OptionRow } from '@/components/ui/option-row';
import { Section } from '@/components/ui/section';
import { Sheet } from '@/components/ui/sheet';
import { interestOptions } from '@/constants/interest-options';
import { spacing } from '@/constants/theme';
import { useLayout } from '@/hooks/use-layout';
import { toggleMember } from '@/utils/lists';

const SUGGESTED_INTEREST_COUNT = 6;

/** The least that a first story needs. The rest of the profile can wait. */
export function FirstChildFields({ control }: { control: Control<BuilderValues> }) {
  const { field: age } = useController({ control, name: 'age' });
  const { field: interests, fieldState } = useController({ control, name: 'interests' });
  const { field: appearance } = useController({ control, name: 'appearance' });
  const [isLookSheetOpen, setIsLookSheetOpen] = useState(false);
  const { hasLargeText } = useLayout();
  const hero = { age: age.value, appearance: appearance.value ?? undefined };
  const closeLookSheet = () => setIsLookSheetOpen(false);

  return (
    <>
      <View style={styles.row}>
        <View style={hasLargeText ? styles.fullWidth : styles.name}>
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
      <OptionRow
        label={appearance.value ? 'Change their look' : 'Choose their look'}
        description={appearance.value ? 'The same on every page' : 'Or keep an animal hero'}
        leading={<HeroAvatar hero={hero} size={44} />}
        onPress={() => setIsLookSheetOpen(true)}
      />
      {isLookSheetOpen && (
        <Sheet
          title="Your hero"
          onClose={closeLookSheet}
          footer={<Button label="Done" onPress={closeLookSheet} />}
        >
          <View style={styles.row}>
            <HeroPreview hero={hero} />
          </View>
          <LookEditor
            appearance={appearance.value}
            age={age.value}
            onChange={appearance.onChange}
          />
        </Sheet>
      )}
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
  fullWidth: { width: '100%' },
  name: { flexGrow: 3, flexBasis: 130 },
  age: { flexGrow: 1, flexBasis: 132 },
});
