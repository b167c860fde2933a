import { Notice } from '@/components/ui/notice';
import type { Edit } from '@/services/sync/edits';
import { dismissRejectedEdit, useEditQueueStore } from '@/store/edit-queue-store';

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

/** Tells the user about offline edits that the server refused. */
export function RejectedEdits() {
  const rejectedEdits = useEditQueueStore((state) => state.rejectedEdits);
  return rejectedEdits.map((rejected, index) => (
    <Notice
      key={index}
      kind="error"
      message={`${describeEdit(rejected.edit)} ${rejected.message}`}
      action={{ label: 'Dismiss', onPress: () => dismissRejectedEdit(rejected) }}
    />
  ));
}
