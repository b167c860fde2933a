import { z } from 'zod';

import type { Edit } from '@/services/sync/edits';
import { createPersistedStore } from '@/store/persisted-store';

export interface RejectedEdit {
  edit: Edit;
  /** The server's reason, as text for the user. */
  message: string;
}

interface EditQueueState {
  /** Oldest first. */
  queuedEdits: Edit[];
  rejectedEdits: RejectedEdit[];
}

export const useEditQueueStore = createPersistedStore<EditQueueState>({
  name: 'edit-queue',
  scope: 'account',
  initialState: { queuedEdits: [], rejectedEdits: [] },
  schema: z.object({
    queuedEdits: z.array(z.custom<Edit>()),
    rejectedEdits: z.array(z.object({ edit: z.custom<Edit>(), message: z.string() })),
  }),
});

/** Rejects when the queue cannot be stored. `edit` is then queued in memory only. */
export async function addQueuedEdit(edit: Edit): Promise<void> {
  await useEditQueueStore.setState(({ queuedEdits }) => ({ queuedEdits: [...queuedEdits, edit] }));
}

export function removeQueuedEdit(edit: Edit): void {
  useEditQueueStore.setState(({ queuedEdits }) => ({
    queuedEdits: queuedEdits.filter((queuedEdit) => queuedEdit !== edit),
  }));
}

export function dismissRejectedEdit(dismissed: RejectedEdit): void {
  useEditQueueStore.setState(({ rejectedEdits }) => ({
    rejectedEdits: rejectedEdits.filter((rejected) => rejected !== dismissed),
  }));
}

/** For a profile or group that has since been saved. */
export function dismissRejectedEditsOf(recordId: string): void {
  useEditQueueStore.setState(({ rejectedEdits }) => ({
    rejectedEdits: rejectedEdits.filter(({ edit }) => !('id' in edit) || edit.id !== recordId),
  }));
}
