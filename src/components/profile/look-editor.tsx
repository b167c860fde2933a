import { useState } from 'react';
import { StyleSheet } from 'react-native';

import {
  clothingColors,
  defaultAppearance,
  hairColors,
  hairStyles,
  skinTones,
} from '@/components/hero/appearance-options';
import { HeroAvatar } from '@/components/hero/hero-avatar';
import { LookOptionRow } from '@/components/profile/look-option-row';
import { Button } from '@/components/ui/button';
import { Chip, ChipRow } from '@/components/ui/chip';
import { Section } from '@/components/ui/section';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { Text } from '@/components/ui/text';
import type { Appearance } from '@/services/api/types';

const HAIR_STYLE_AVATAR_SIZE = 56;
const PART_OPTIONS = ['Skin', 'Hair', 'Clothes', 'Extras'].map((label) => ({
  value: label,
  label,
}));
const EXTRAS = [
  { key: 'glasses', label: 'Glasses' },
  { key: 'hearingAid', label: 'Hearing aid' },
  { key: 'wheelchair', label: 'Wheelchair' },
] as const;

interface LookEditorProps {
  /** Null for the animal hero. */
  appearance: Appearance | null;
  age: number;
  onChange: (appearance: Appearance | null) => void;
}

export function LookEditor({ appearance, age, onChange }: LookEditorProps) {
  const [part, setPart] = useState('Skin');
  const mergeAppearance = (changes: Partial<Appearance>) => ({
    ...(appearance ?? defaultAppearance),
    ...changes,
  });
  const getRowProps = (key: 'skinTone' | 'hairStyle' | 'hairColor' | 'clothingColor') => ({
    selectedId: appearance?.[key],
    onSelect: (id: string) => onChange(mergeAppearance({ [key]: id })),
  });

  return (
    <Section
      title="Look"
      accessory={
        appearance ? (
          <Button
            variant="link"
            label="Use the animal hero"
            onPress={() => onChange(null)}
            style={styles.link}
          />
        ) : (
          <Text variant="caption" color="mutedText">
            An animal hero until you choose
          </Text>
        )
      }
    >
      <SegmentedControl
        label="Part of the look"
        options={PART_OPTIONS}
        value={part}
        onChange={setPart}
      />
      {part === 'Skin' && (
        <LookOptionRow
          isWrapped
          label="Skin tone"
          options={skinTones}
          {...getRowProps('skinTone')}
        />
      )}
      {part === 'Hair' && (
        <>
          <LookOptionRow
            label="Hairstyle"
            options={hairStyles}
            {...getRowProps('hairStyle')}
            renderOption={(hairStyle) => (
              <HeroAvatar
                hero={{ age, appearance: mergeAppearance({ hairStyle }) }}
                size={HAIR_STYLE_AVATAR_SIZE}
              />
            )}
          />
          <LookOptionRow label="Hair color" options={hairColors} {...getRowProps('hairColor')} />
        </>
      )}
      {part === 'Clothes' && (
        <LookOptionRow
          isWrapped
          label="Clothing color"
          options={clothingColors}
          {...getRowProps('clothingColor')}
        />
      )}
      {part === 'Extras' && (
        <ChipRow>
          {EXTRAS.map(({ key, label }) => (
            <Chip
              key={key}
              role="checkbox"
              label={label}
              isSelected={appearance?.[key] ?? false}
              onPress={() => onChange(mergeAppearance({ [key]: !appearance?.[key] }))}
            />
          ))}
        </ChipRow>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  link: { flexShrink: 1, marginVertical: -11 },
});
