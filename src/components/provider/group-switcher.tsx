import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { GroupRow } from '@/components/groups/group-row';
import { Icon } from '@/components/ui/icon';
import { OptionRow } from '@/components/ui/option-row';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { sizes, spacing } from '@/constants/theme';
import type { Group } from '@/services/api/types';
import { setLastGroup } from '@/store/attendance-store';
import { useProfileStore } from '@/store/profile-store';

interface GroupSwitcherProps {
  group: Group;
  description: string;
  onQuickStory: () => void;
}

/** The card's title, which opens the list of groups. */
export function GroupSwitcher({ group, description, onQuickStory }: GroupSwitcherProps) {
  const groups = useProfileStore((state) => state.groups);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function selectGroup(groupId: string) {
    setLastGroup(groupId);
    setIsSheetOpen(false);
  }

  return (
    <>
      <Touchable
        aria-label={`${group.name}, ${description}. Switch group`}
        onPress={() => setIsSheetOpen(true)}
        style={styles.row}
      >
        <View style={styles.text}>
          <Text variant="storyTitle">{group.name}</Text>
          <Text variant="caption" color="mutedText">
            {description}
          </Text>
        </View>
        <Icon name="chevron-down" />
      </Touchable>
      {isSheetOpen && (
        <Sheet title="Switch group" onClose={() => setIsSheetOpen(false)}>
          {groups.map((option) => (
            <GroupRow
              key={option.id}
              group={option}
              isSelected={option.id === group.id}
              onPress={() => selectGroup(option.id)}
            />
          ))}
          <OptionRow
            label="Another room"
            description="A quick story, no profiles needed"
            pictogram="sparkles"
            onPress={onQuickStory}
          />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  text: { flex: 1 },
});
