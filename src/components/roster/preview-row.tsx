import { memo, useState } from 'react';
import { useController, useWatch, type Control } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { HeroAvatar } from '@/components/hero/hero-avatar';
import { HeroNameNotice } from '@/components/profile/hero-name-notice';
import type { RosterValues } from '@/components/roster/roster-form';
import { Button } from '@/components/ui/button';
import { Chip } from '@/components/ui/chip';
import { FormTextField } from '@/components/ui/form-text-field';
import { IconButton } from '@/components/ui/icon-button';
import { OptionSheet } from '@/components/ui/option-sheet';
import { Text } from '@/components/ui/text';
import { limits } from '@/constants/limits';
import { getOptionLabel, readingLevelOptions } from '@/constants/story-options';
import { spacing } from '@/constants/theme';
import { useLayout } from '@/hooks/use-layout';
import { useChild } from '@/store/profile-store';

const AVATAR_SIZE = 44;
const MIN_AVATAR_SCREEN_WIDTH = 360;
const AGE_OPTIONS = Array.from({ length: limits.maxAge - limits.minAge + 1 }, (_, index) => ({
  value: limits.minAge + index,
  label: `Age ${limits.minAge + index}`,
}));

interface PreviewRowProps {
  control: Control<RosterValues>;
  index: number;
  onRemove: (index: number) => void;
}

export const PreviewRow = memo(function PreviewRow({ control, index, onRemove }: PreviewRowProps) {
  const { width, hasLargeText } = useLayout();
  const row = useWatch({ control, name: `rows.${index}` });
  const sharedAge = useWatch({ control, name: 'sharedAge' });
  const { field: ownAge } = useController({ control, name: `rows.${index}.age` });
  const { field: keepsWholeName } = useController({
    control,
    name: `rows.${index}.keepsWholeName`,
  });
  const { field: existingId } = useController({ control, name: `rows.${index}.existingChildId` });
  const existingChild = useChild(existingId.value ?? undefined);
  const [isAgeSheetOpen, setIsAgeSheetOpen] = useState(false);
  const age = ownAge.value ?? sharedAge;
  const details = [getOptionLabel(readingLevelOptions, row.readingLevel), row.studentRef]
    .filter(Boolean)
    .join(' · ');
  const hero = existingChild
    ? { ...existingChild, childId: existingChild.id }
    : { childId: row.newChildId, age };

  return (
    <View style={styles.entry}>
      <View style={styles.row}>
        {width >= MIN_AVATAR_SCREEN_WIDTH && !hasLargeText && (
          <HeroAvatar hero={hero} size={AVATAR_SIZE} />
        )}
        <View style={hasLargeText ? styles.fullWidthName : styles.name}>
          {existingChild ? (
            <>
              <Text variant="label">{existingChild.name}</Text>
              <Text variant="caption" color="success">
                Already saved
              </Text>
            </>
          ) : (
            <FormTextField
              control={control}
              name={`rows.${index}.name`}
              label={`Name ${index + 1}`}
              isLabelHidden
              autoCapitalize="words"
              autoCorrect={false}
            />
          )}
        </View>
        {existingChild ? (
          <Button
            variant="link"
            label="Add as new"
            accessibilityLabel={`Add as new: ${row.name}`}
            onPress={() => existingId.onChange(null)}
          />
        ) : (
          <Chip
            label={`Age ${age}`}
            aria-label={`Age ${age}, change for ${row.name}`}
            onPress={() => setIsAgeSheetOpen(true)}
          />
        )}
        <IconButton
          variant="plain"
          icon="close"
          label={`Remove ${row.name}`}
          onPress={() => onRemove(index)}
          style={styles.removeButton}
        />
      </View>
      {!existingChild && details !== '' && (
        <Text variant="caption" color="mutedText">
          {details}
        </Text>
      )}
      {!existingChild && (
        <HeroNameNotice
          name={row.name}
          keepsWholeName={keepsWholeName.value}
          onChange={keepsWholeName.onChange}
        />
      )}
      {isAgeSheetOpen && (
        <OptionSheet
          title={`How old is ${row.name}?`}
          options={AGE_OPTIONS}
          value={age}
          onChange={ownAge.onChange}
          onClose={() => setIsAgeSheetOpen(false)}
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  entry: { gap: spacing.xs },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  name: { flex: 1 },
  fullWidthName: { width: '100%' },
  removeButton: { marginHorizontal: -spacing.sm },
});
