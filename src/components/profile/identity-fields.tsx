import { useMemo } from 'react';
import { useController, useWatch, type Control } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { AgeStepper } from '@/components/profile/age-stepper';
import type { ChildValues } from '@/components/profile/child-form';
import { HeroNameNotice } from '@/components/profile/hero-name-notice';
import { SceneView } from '@/components/scene/scene-view';
import { FormTextField } from '@/components/ui/form-text-field';
import { dayScene } from '@/constants/sample-scenes';
import { radii, spacing } from '@/constants/theme';
import type { Scene } from '@/services/api/types';

const PREVIEW_SCENE: Scene = {
  ...dayScene,
  framing: 'close',
  companion: undefined,
  description: 'The hero, as stories will draw them.',
};

interface IdentityFieldsProps {
  control: Control<ChildValues>;
  childId: string;
  onAgeChange: (age: number) => void;
}

/** The hero's live picture, the name and the age. */
export function IdentityFields({ control, childId, onAgeChange }: IdentityFieldsProps) {
  const name = useWatch({ control, name: 'name' });
  const age = useWatch({ control, name: 'age' });
  const appearance = useWatch({ control, name: 'appearance' });
  const { field: keepsWholeName } = useController({ control, name: 'keepsWholeName' });
  const heroes = useMemo(
    () => [{ childId, age, appearance: appearance ?? undefined }],
    [childId, age, appearance],
  );

  return (
    <>
      <View style={styles.row}>
        <SceneView scene={PREVIEW_SCENE} heroes={heroes} style={styles.preview} />
        <View style={styles.fields}>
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
  preview: { flex: 4, minHeight: 168, borderRadius: radii.lg },
  fields: { flex: 5.5, gap: spacing.sm },
});
