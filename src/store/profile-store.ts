import { z } from 'zod';

import type { Child, Group } from '@/services/api/types';
import { createPersistedStore } from '@/store/persisted-store';

export interface Profiles {
  /** Both lists are sorted by name and include queued edits. */
  children: Child[];
  groups: Group[];
}

const namedRecordSchema = z.object({ id: z.string(), name: z.string() });
const isNamedRecord = (value: unknown) => namedRecordSchema.safeParse(value).success;

export const useProfileStore = createPersistedStore<Profiles & { hasSynced: boolean }>({
  name: 'profiles',
  scope: 'cache',
  initialState: { children: [], groups: [], hasSynced: false },
  schema: z.object({
    children: z.array(z.custom<Child>(isNamedRecord)),
    groups: z.array(z.custom<Group>(isNamedRecord)),
    hasSynced: z.boolean(),
  }),
});

export function useChild(childId: string | undefined): Child | undefined {
  return useProfileStore((state) => state.children.find((child) => child.id === childId));
}

export function useGroup(groupId: string | undefined): Group | undefined {
  return useProfileStore((state) => state.groups.find((group) => group.id === groupId));
}
