import { profileApi } from '@/services/api/profile-api';
import { storyApi } from '@/services/api/story-api';
import type { ChildInput, GroupInput, RosterInput, StoryPatch } from '@/services/api/types';

/** A change that works offline. Sending one twice has the same result as sending it once. */
export type Edit = (
  | { type: 'saveChild'; id: string; child: ChildInput }
  | { type: 'deleteChild'; id: string; stories: 'keep' | 'delete' }
  | { type: 'saveGroup'; id: string; group: GroupInput }
  | { type: 'deleteGroup'; id: string }
  | { type: 'saveRoster'; roster: RosterInput }
  | { type: 'updateStory'; id: string; patch: StoryPatch }
  | { type: 'deleteStory'; id: string }
) & { editedAt?: string };

export function sendEdit(edit: Edit): Promise<unknown> {
  const { editedAt } = edit;
  switch (edit.type) {
    case 'saveChild':
      return profileApi.saveChild(edit.id, { ...edit.child, editedAt });
    case 'deleteChild':
      return profileApi.deleteChild(edit.id, edit.stories);
    case 'saveGroup':
      return profileApi.saveGroup(edit.id, { ...edit.group, editedAt });
    case 'deleteGroup':
      return profileApi.deleteGroup(edit.id);
    case 'saveRoster': {
      const { children, group } = edit.roster;
      return profileApi.saveRoster({
        children: children.map(({ id, child }) => ({ id, child: { ...child, editedAt } })),
        group: group && { id: group.id, group: { ...group.group, editedAt } },
      });
    }
    case 'updateStory':
      return storyApi.updateStory(edit.id, { ...edit.patch, editedAt });
    case 'deleteStory':
      return storyApi.deleteStory(edit.id);
  }
}
