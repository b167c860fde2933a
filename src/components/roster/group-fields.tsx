import { useController, useWatch, type Control } from 'react-hook-form';
import { View } from 'react-native';

import { findGroupByName, type RosterValues } from '@/components/roster/roster-form';
import { FormTextField } from '@/components/ui/form-text-field';
import { OptionRow } from '@/components/ui/option-row';
import { spacing } from '@/constants/theme';
import { useProfileStore } from '@/store/profile-store';

export function GroupFields({ control }: { control: Control<RosterValues> }) {
  const { field: savesGroup } = useController({ control, name: 'savesGroup' });
  const groupName = useWatch({ control, name: 'groupName' });
  const existingGroup = useProfileStore(({ groups }) => findGroupByName(groups, groupName));

  return (
    <View style={{ gap: spacing.lg }}>
      <OptionRow
        role="checkbox"
        label="Save as a group"
        description="For stories with everyone in them"
        isSelected={savesGroup.value}
        onPress={() => savesGroup.onChange(!savesGroup.value)}
      />
      {savesGroup.value && (
        <FormTextField
          control={control}
          name="groupName"
          label="Group name"
          placeholder="Your room or class"
          autoCapitalize="words"
          hint={existingGroup && `These children will join your group “${existingGroup.name}”.`}
        />
      )}
    </View>
  );
}
