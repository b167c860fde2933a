import type { Child } from '@/services/api/types';
import { showDialog } from '@/store/dialog-store';
import { useLibraryStore } from '@/store/library-store';
import { formatCount } from '@/utils/text';

function describeStories(name: string, storyCount: number, sharedCount: number): string {
  const total = `${name} is in ${formatCount(storyCount, 'story', 'stories')}`;
  return sharedCount === 0
    ? `${total}.`
    : `${total}, including ${formatCount(sharedCount, 'group story', 'group stories')} shared with other children.`;
}

/** Resolves to what happens to the child's stories, or to null when the user cancels. */
export function confirmChildDeletion({ id, name }: Child): Promise<'keep' | 'delete' | null> {
  const { summaries, hasSynced } = useLibraryStore.getState();
  const stories = summaries.filter(({ childIds }) => childIds.includes(id));
  const sharedCount = stories.filter(({ childIds }) => childIds.length > 1).length;
  const title = `Delete ${name}’s profile?`;

  if (hasSynced && stories.length === 0) {
    return showDialog({
      title,
      message: `${name} has no stories yet. This can’t be undone.`,
      actions: [{ id: 'keep', label: 'Delete', variant: 'danger' }],
    });
  }
  const storyDescription = hasSynced
    ? describeStories(name, stories.length, sharedCount)
    : 'Your library is still loading, so we can’t count the stories yet.';
  return showDialog({
    title,
    message: `${storyDescription} Stories you keep stay in your Library. Deleting can’t be undone.`,
    actions: [
      { id: 'keep', label: 'Delete, keep stories', variant: 'secondary' },
      { id: 'delete', label: 'Delete stories too', variant: 'danger' },
    ],
  });
}
