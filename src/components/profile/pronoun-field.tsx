import { useState } from 'react';
import { useController, type Control } from 'react-hook-form';

import type { ChildValues } from '@/components/profile/child-form';
import { Chip, ChipRow } from '@/components/ui/chip';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import { TextField } from '@/components/ui/text-field';

const PRESETS = ['', 'she/her', 'he/him', 'they/them'];

export function PronounField({ control }: { control: Control<ChildValues> }) {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name: 'pronouns' });
  const [isCustom, setIsCustom] = useState(!PRESETS.includes(value));

  return (
    <Section title="Pronouns">
      <ChipRow role="radiogroup" aria-label="Pronouns">
        {PRESETS.map((preset) => (
          <Chip
            key={preset}
            label={preset || 'Not set'}
            isSelected={!isCustom && value === preset}
            onPress={() => {
              setIsCustom(false);
              onChange(preset);
            }}
          />
        ))}
        <Chip label="Other" isSelected={isCustom} onPress={() => setIsCustom(true)} />
      </ChipRow>
      {isCustom && (
        <TextField
          ref={ref}
          label="Their pronouns"
          isLabelHidden
          placeholder="ze/zir/zirs"
          hint="Give three forms, so that stories can use them."
          autoCapitalize="none"
          autoCorrect={false}
          value={value}
          onChangeText={onChange}
          error={fieldState.error?.message}
        />
      )}
      {!isCustom && value === '' && (
        <Text variant="caption" color="mutedText">
          We never guess. Stories will use the name and “they”.
        </Text>
      )}
    </Section>
  );
}
