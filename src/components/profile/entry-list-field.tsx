import { useState } from 'react';
import { useController, type Control } from 'react-hook-form';
import type { TextInputProps } from 'react-native';

import type { ChildValues } from '@/components/profile/child-form';
import {
  collectEntries,
  createEntryList,
  findEntryListError,
  type EntryList,
} from '@/components/profile/entry-list';
import { Chip, ChipRow } from '@/components/ui/chip';
import { IconButton } from '@/components/ui/icon-button';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import { TextField } from '@/components/ui/text-field';
import type { Option } from '@/constants/story-options';
import { toggleMember } from '@/utils/lists';
import { foldText } from '@/utils/text';

interface EntryListFieldProps extends Pick<TextInputProps, 'placeholder' | 'autoCapitalize'> {
  control: Control<ChildValues>;
  name: 'interests' | 'friends' | 'favorites' | 'excludedTopics';
  title: string;
  inputLabel: string;
  maxCount: number;
  hint?: string;
  suggestions?: Option<string>[];
}

export function EntryListField({
  control,
  name,
  title,
  inputLabel,
  maxCount,
  suggestions = [],
  ...inputProps
}: EntryListFieldProps) {
  const {
    field: { ref, value: list, onChange },
    fieldState,
  } = useController({ control, name });
  const [additionError, setAdditionError] = useState<string>();
  const findEntry = (value: string) => list.entries.find((entry) => foldText(entry) === value);
  const ownEntries = list.entries.filter(
    (entry) => !suggestions.some(({ value }) => value === foldText(entry)),
  );

  function changeList(changes: Partial<EntryList>) {
    setAdditionError(undefined);
    onChange({ ...list, ...changes });
  }

  function toggleEntry(entry: string) {
    const entries = toggleMember(list.entries, entry);
    if (entries.length > maxCount)
      setAdditionError(`There’s room for ${maxCount}. Remove one first.`);
    else changeList({ entries });
  }

  function addPendingText() {
    const error = findEntryListError(list, maxCount);
    if (error) setAdditionError(error);
    else changeList(createEntryList(collectEntries(list)));
  }

  return (
    <Section
      title={title}
      accessory={
        <Text variant="caption" color="mutedText">
          {list.entries.length} of {maxCount}
        </Text>
      }
    >
      {suggestions.length + ownEntries.length > 0 && (
        <ChipRow>
          {suggestions.map(({ value, label, pictogram }) => (
            <Chip
              key={value}
              role="checkbox"
              label={label}
              pictogram={pictogram}
              isSelected={findEntry(value) !== undefined}
              onPress={() => toggleEntry(findEntry(value) ?? value)}
            />
          ))}
          {ownEntries.map((entry) => (
            <Chip
              key={entry}
              label={entry}
              aria-label={`Remove ${entry}`}
              trailingIcon="close"
              onPress={() => toggleEntry(entry)}
            />
          ))}
        </ChipRow>
      )}
      <TextField
        autoCapitalize="none"
        {...inputProps}
        ref={ref}
        label={inputLabel}
        isLabelHidden
        value={list.pendingText}
        onChangeText={(pendingText) => changeList({ pendingText })}
        onSubmitEditing={addPendingText}
        submitBehavior="submit"
        enterKeyHint="done"
        error={additionError ?? fieldState.error?.message}
        trailing={
          <IconButton
            variant="plain"
            icon="add-circle"
            label={`Add to ${title}`}
            disabled={list.pendingText.trim() === ''}
            onPress={addPendingText}
          />
        }
      />
    </Section>
  );
}
