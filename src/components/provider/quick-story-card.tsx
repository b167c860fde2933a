import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type PropsWithChildren } from 'react';
import { useController, useForm, useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { MomentSheet } from '@/components/builder/moment-sheet';
import { getVisibleMoments } from '@/components/builder/visible-moments';
import { HomeCard } from '@/components/home/home-card';
import { CardLinkRow } from '@/components/provider/card-link-row';
import {
  ageBandOptions,
  parseQuickNames,
  quickStorySchema,
  type QuickStoryValues,
} from '@/components/provider/quick-story-form';
import { getRoomMoments } from '@/components/provider/room-moments';
import { roomScene, sampleRoomHeroes } from '@/components/provider/room-scene';
import { Button } from '@/components/ui/button';
import { FieldError } from '@/components/ui/field-error';
import { FormTextField } from '@/components/ui/form-text-field';
import { Grid } from '@/components/ui/grid';
import { Notice } from '@/components/ui/notice';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { Text } from '@/components/ui/text';
import { Tile } from '@/components/ui/tile';
import { useCreateStory } from '@/hooks/use-create-story';
import { useIsOnline } from '@/store/connectivity-store';
import { suggestReadingLevel } from '@/utils/children';
import { getFirstWord, joinNames } from '@/utils/text';

function describeNames(namesText: string): string {
  const { names = [] } = parseQuickNames(namesText);
  return names.length > 0
    ? `Stories will say: ${joinNames(names.map(getFirstWord))}`
    : 'Type or paste them. You can save them as a group afterwards.';
}

/** A story for a room without profiles: age band, moment, Create. `children` are further actions. */
export function QuickStoryCard({ now, children }: PropsWithChildren<{ now: Date }>) {
  const isOnline = useIsOnline();
  const { createStory, isCreating, error } = useCreateStory();
  const [hasNames, setHasNames] = useState(false);
  const [isMomentSheetOpen, setIsMomentSheetOpen] = useState(false);
  const { control, handleSubmit, setError } = useForm<QuickStoryValues>({
    resolver: zodResolver(quickStorySchema),
    defaultValues: { setting: '', namesText: '' },
  });
  const age = useController({ control, name: 'age' });
  const setting = useController({ control, name: 'setting' });
  const namesText = useWatch({ control, name: 'namesText' });

  const tiles = getVisibleMoments(getRoomMoments(now), setting.field.value);

  const startStory = handleSubmit(async (values) => {
    const { names, error: message } = parseQuickNames(values.namesText);
    if (!names) return setError('namesText', { message }, { shouldFocus: true });
    const readingLevel = suggestReadingLevel(values.age);
    await createStory({
      quickGroup: { age: values.age, readingLevel, names },
      setting: values.setting,
    });
  });

  return (
    <HomeCard scene={roomScene} heroes={sampleRoomHeroes}>
      <View>
        <Text role="heading" aria-level={2} variant="storyTitle">
          A story for the whole room
        </Text>
        <Text variant="caption" color="mutedText">
          Pick their ages and the moment.
        </Text>
      </View>
      <SegmentedControl
        label="Ages"
        options={ageBandOptions}
        value={age.field.value}
        onChange={age.field.onChange}
      />
      <FieldError message={age.fieldState.error?.message} />
      <Grid role="radiogroup" aria-label="Moment" columnCount={3}>
        {tiles.map((moment) => (
          <Tile
            key={moment.label}
            {...moment}
            isSelected={moment.label === setting.field.value}
            onPress={() => setting.field.onChange(moment.label)}
          />
        ))}
      </Grid>
      <FieldError message={setting.fieldState.error?.message} />
      <CardLinkRow>
        <Button variant="link" label="More moments" onPress={() => setIsMomentSheetOpen(true)} />
        {!hasNames && <Button variant="link" label="Add names" onPress={() => setHasNames(true)} />}
      </CardLinkRow>
      {hasNames && (
        <FormTextField
          control={control}
          name="namesText"
          label="First names (optional)"
          placeholder="Mila, Theo and Amir"
          hint={describeNames(namesText)}
          multiline
          autoFocus
          autoCapitalize="words"
          autoCorrect={false}
        />
      )}
      <Notice kind="error" message={error?.specificMessage} />
      <Button
        icon="sparkles"
        label="Create"
        isDisabled={!isOnline}
        isLoading={isCreating}
        onPress={startStory}
      />
      {children}
      {isMomentSheetOpen && (
        <MomentSheet
          selectedLabel={setting.field.value}
          onSelect={setting.field.onChange}
          onClose={() => setIsMomentSheetOpen(false)}
        />
      )}
    </HomeCard>
  );
}
