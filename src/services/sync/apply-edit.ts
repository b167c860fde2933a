import type { ChildInput, GroupInput } from '@/services/api/types';
import type { Edit } from '@/services/sync/edits';
import type { StorySummary } from '@/store/library-store';
import type { Profiles } from '@/store/profile-store';
import { getFirstWord } from '@/utils/text';

const nameCollator = new Intl.Collator();

export function sortByName<Item extends { name: string }>(records: Item[]): Item[] {
  return [...records].sort((first, second) => nameCollator.compare(first.name, second.name));
}

function removeById<Item extends { id: string }>(records: Item[], id: string): Item[] {
  return records.filter((record) => record.id !== id);
}

interface EditContext {
  ownerId: string;
  updatedAt: string;
}

function saveChild(
  profiles: Profiles,
  id: string,
  input: ChildInput,
  context: EditContext,
): Profiles {
  const createdAt =
    profiles.children.find((child) => child.id === id)?.createdAt ?? context.updatedAt;
  const { interests = [], friends = [], favorites = [], excludedTopics = [] } = input;
  const heroFirstName = input.heroFirstName || getFirstWord(input.name);
  const child = {
    ...input,
    ...context,
    id,
    createdAt,
    heroFirstName,
    interests,
    friends,
    favorites,
    excludedTopics,
  };
  return { ...profiles, children: sortByName([...removeById(profiles.children, id), child]) };
}

function saveGroup(
  profiles: Profiles,
  id: string,
  input: GroupInput,
  context: EditContext,
): Profiles {
  const createdAt =
    profiles.groups.find((group) => group.id === id)?.createdAt ?? context.updatedAt;
  const group = { ...input, ...context, id, createdAt };
  return { ...profiles, groups: sortByName([...removeById(profiles.groups, id), group]) };
}

/** Predicts the server's profiles after `edit`. */
export function applyEditToProfiles(profiles: Profiles, edit: Edit, ownerId: string): Profiles {
  const context = { ownerId, updatedAt: edit.editedAt ?? new Date().toISOString() };
  switch (edit.type) {
    case 'saveChild':
      return saveChild(profiles, edit.id, edit.child, context);
    case 'deleteChild':
      return {
        children: removeById(profiles.children, edit.id),
        groups: profiles.groups.map((group) => ({
          ...group,
          childIds: group.childIds.filter((childId) => childId !== edit.id),
        })),
      };
    case 'saveGroup':
      return saveGroup(profiles, edit.id, edit.group, context);
    case 'deleteGroup':
      return { ...profiles, groups: removeById(profiles.groups, edit.id) };
    case 'saveRoster': {
      const { children, group } = edit.roster;
      const withChildren = children.reduce(
        (current, { id, child }) => saveChild(current, id, child, context),
        profiles,
      );
      return group ? saveGroup(withChildren, group.id, group.group, context) : withChildren;
    }
    default:
      return profiles;
  }
}

/** Predicts the server's library after `edit`. */
export function applyEditToSummaries(summaries: StorySummary[], edit: Edit): StorySummary[] {
  switch (edit.type) {
    case 'updateStory':
      return summaries.map((summary) =>
        summary.id === edit.id ? { ...summary, ...edit.patch } : summary,
      );
    case 'deleteStory':
      return removeById(summaries, edit.id);
    case 'deleteChild':
      if (edit.stories === 'delete')
        return summaries.filter((summary) => !summary.childIds.includes(edit.id));
      return summaries.map((summary) =>
        summary.childIds.includes(edit.id)
          ? { ...summary, childIds: summary.childIds.filter((childId) => childId !== edit.id) }
          : summary,
      );
    default:
      return summaries;
  }
}
