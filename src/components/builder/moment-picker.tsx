import { useState } from 'react';
import { useController, useWatch, type Control } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { OWN_IDEA, type BuilderValues } from '@/components/builder/builder-form';
import { MomentSheet } from '@/components/builder/moment-sheet';
import { SettingMatch } from '@/components/builder/setting-match';
import { getVisibleMoments } from '@/components/builder/visible-moments';
import { Button } from '@/components/ui/button';
import { FormTextField } from '@/components/ui/form-text-field';
import { Grid } from '@/components/ui/grid';
import { Section } from '@/components/ui/section';
import { Tile } from '@/components/ui/tile';
import { limits } from '@/constants/limits';
import type { Moment } from '@/constants/moment-options';
import { spacing } from '@/constants/theme';
import { countCharacters } from '@/utils/text';

const OWN_IDEA_TILE: Moment = { label: OWN_IDEA, pictogram: 'pencil' };

export function MomentPicker({
  control,
  presets,
}: {
  control: Control<BuilderValues>;
  presets: Moment[];
}) {
  const { field } = useController({ control, name: 'moment' });
  const setting = useWatch({ control, name: 'setting' });
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  const tiles = [...getVisibleMoments(presets, field.value), OWN_IDEA_TILE];

  return (
    <Section
      title="What is the moment?"
      accessory={
        <Button
          variant="link"
          label="More"
          accessibilityLabel="More moments"
          onPress={() => setIsSheetOpen(true)}
          style={styles.link}
        />
      }
    >
      <Grid role="radiogroup" aria-label="Moment" columnCount={3}>
        {tiles.map((moment) => (
          <Tile
            key={moment.label}
            {...moment}
            isSelected={moment.label === field.value}
            onPress={() => field.onChange(moment.label)}
          />
        ))}
      </Grid>
      {field.value === OWN_IDEA && (
        <View style={styles.ownIdea}>
          <FormTextField
            control={control}
            name="setting"
            label="Your idea"
            multiline
            autoFocus
            placeholder="Nervous about the dentist tomorrow, loves whales"
            hint={`The story won’t quote you. ${countCharacters(setting)} of ${limits.settingLength}`}
          />
          <SettingMatch text={setting} />
        </View>
      )}
      {isSheetOpen && (
        <MomentSheet
          selectedLabel={field.value}
          onSelect={field.onChange}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  link: { marginVertical: -spacing.sm },
  ownIdea: { gap: spacing.sm, marginTop: spacing.sm },
});
