import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { spacing } from '@/constants/theme';
import type { RosterInput } from '@/services/api/types';
import type { Edit } from '@/services/sync/edits';
import { dismissRejectedEdit, useEditQueueStore } from '@/store/edit-queue-store';
import { useProfileStore } from '@/store/profile-store';

function describeEdit(edit: Edit): string {
  switch (edit.type) {
    case 'saveChild':
      return `${edit.child.name}’s profile wasn’t saved.`;
    case 'saveGroup':
      return `The group “${edit.group.name}” wasn’t saved.`;
    case 'saveRoster':
      return 'Your roster wasn’t saved.';
    case 'updateStory':
      return 'A change to a story wasn’t saved.';
    default:
      return 'Something you deleted is still there.';
  }
}

/** Lists a roster in the form that the roster screen reads. */
function formatRoster({ children, group }: RosterInput): string {
  const { children: savedChildren } = useProfileStore.getState();
  const newIds = children.map(({ id }) => id);
  const earlierMembers = savedChildren.filter(
    ({ id }) => group?.group.childIds.includes(id) && !newIds.includes(id),
  );
  const lines = [...children.map(({ child }) => child), ...earlierMembers].map(
    ({ name, age }) => `${name}, ${age}`,
  );
  return [...(group ? [`${group.group.name}:`] : []), ...lines].join('\n');
}

/** Tells the user about offline edits that the server refused, and reopens those that hold typed text. */
export function RejectedEdits() {
  const navigation = useNavigation();
  const rejectedEdits = useEditQueueStore((state) => state.rejectedEdits);

  function getReopenAction(edit: Edit): (() => void) | undefined {
    switch (edit.type) {
      case 'saveChild':
        return () => navigation.navigate('ChildEditor', { childId: edit.id, draft: edit.child });
      case 'saveGroup':
        return () => navigation.navigate('GroupEditor', { groupId: edit.id, draft: edit.group });
      case 'saveRoster':
        return () => navigation.navigate('Roster', { text: formatRoster(edit.roster) });
      default:
        return undefined;
    }
  }

  return rejectedEdits.map((rejected, index) => {
    const reopenEdit = getReopenAction(rejected.edit);
    return (
      <View key={index}>
        <Notice kind="error" message={`${describeEdit(rejected.edit)} ${rejected.message}`} />
        <View style={styles.actions}>
          {reopenEdit && <Button variant="link" label="Reopen" onPress={reopenEdit} />}
          <Button variant="link" label="Dismiss" onPress={() => dismissRejectedEdit(rejected)} />
        </View>
      </View>
    );
  });
}

const styles = StyleSheet.create({
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    columnGap: spacing.xl,
  },
});
