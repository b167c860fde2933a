import { z } from 'zod';

import { createPersistedStore } from '@/store/persisted-store';

const childLockSchema = z.object({
  /** The only story that the app shows, or null while it is unlocked. */
  lockedStoryId: z.string().nullable(),
  failedAttemptCount: z.int().nonnegative(),
  /** The time, in Unix milliseconds, before which no PIN is checked. */
  retryAt: z.number(),
});

export const useChildLockStore = createPersistedStore<z.infer<typeof childLockSchema>>({
  name: 'child-lock',
  scope: 'account',
  schema: childLockSchema,
  initialState: { lockedStoryId: null, failedAttemptCount: 0, retryAt: 0 },
});
