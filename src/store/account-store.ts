import { z } from 'zod';

import type { Entitlement, Plan, StoryMode, User, WaitlistMode } from '@/services/api/types';
import { createPersistedStore } from '@/store/persisted-store';

interface AccountState {
  user: User | null;
  entitlement: Entitlement | null;
  /** The mode that a Counselor Pro user switched to. */
  selectedMode: StoryMode | null;
  joinedWaitlists: WaitlistMode[];
}

export const useAccountStore = createPersistedStore<AccountState>({
  name: 'account',
  scope: 'account',
  initialState: { user: null, entitlement: null, selectedMode: null, joinedWaitlists: [] },
  schema: z.object({
    user: z.custom<User>((user) => z.object({ id: z.string() }).safeParse(user).success).nullable(),
    entitlement: z.custom<Entitlement>().nullable(),
    selectedMode: z.enum(['parent', 'counselor']).nullable(),
    joinedWaitlists: z.array(z.custom<WaitlistMode>()),
  }),
});

export function selectPlan({ entitlement, user }: AccountState): Plan {
  return entitlement?.plan ?? user?.plan ?? 'free';
}

export function selectMode(state: AccountState): StoryMode {
  const roleMode = state.user?.role === 'counselor' ? 'counselor' : 'parent';
  return selectPlan(state) === 'counselor_pro' ? (state.selectedMode ?? roleMode) : roleMode;
}

export function setEntitlement(entitlement: Entitlement): void {
  useAccountStore.setState({ entitlement });
}
