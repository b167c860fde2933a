import { ApiError, convertToApiError } from '@/services/api/api-error';
import { applyEditToProfiles, applyEditToSummaries } from '@/services/sync/apply-edit';
import { sendEdit, type Edit } from '@/services/sync/edits';
import { replaceSummaries } from '@/services/sync/story-cache';
import { requestSync } from '@/services/sync/sync';
import { useAccountStore } from '@/store/account-store';
import { getServerTime } from '@/store/clock-store';
import { useConnectivityStore } from '@/store/connectivity-store';
import { addQueuedEdit, removeQueuedEdit, useEditQueueStore } from '@/store/edit-queue-store';
import { useLibraryStore } from '@/store/library-store';
import { useProfileStore } from '@/store/profile-store';

const STORAGE_FAILURE_MESSAGE =
  'This couldn’t be saved on your phone. Free up some space or go online, then try again.';

const getOwnerId = () => useAccountStore.getState().user?.id ?? '';

const stampEdit = (edit: Edit): Edit => ({ ...edit, editedAt: getServerTime().toISOString() });

async function applyEditAndSync(edit: Edit): Promise<void> {
  useProfileStore.setState((profiles) => applyEditToProfiles(profiles, edit, getOwnerId()));
  await replaceSummaries(applyEditToSummaries(useLibraryStore.getState().summaries, edit));
  void requestSync();
}

/** Shows `edit` at once and sends it in the background. A rejection appears in `rejectedEdits`. */
export async function queueEdit(edit: Edit): Promise<void> {
  const stampedEdit = stampEdit(edit);
  // On a full disk the edit is still sent from memory, so that deleting stories can free space.
  await Promise.allSettled([addQueuedEdit(stampedEdit), applyEditAndSync(stampedEdit)]);
}

/** Rejects unless `edit` is stored, because the form discards its text once this resolves. */
async function queueFormEdit(edit: Edit): Promise<void> {
  const stampedEdit = stampEdit(edit);
  try {
    await addQueuedEdit(stampedEdit);
  } catch {
    removeQueuedEdit(stampedEdit);
    throw new ApiError('unavailable', STORAGE_FAILURE_MESSAGE);
  }
  await applyEditAndSync(stampedEdit);
}

/**
 * For forms: rejects with the server's ApiError, so that the form can show it beside its field.
 * When the server cannot answer, or earlier edits still wait, it queues `edit` instead.
 */
export async function submitEdit(edit: Edit): Promise<void> {
  const canSendNow =
    useConnectivityStore.getState().isOnline &&
    useEditQueueStore.getState().queuedEdits.length === 0;
  if (!canSendNow) return queueFormEdit(edit);

  const ownerId = getOwnerId();
  const error = await sendEdit(edit).then(() => null, convertToApiError);
  if (!error) return applyEditAndSync(edit);
  // After a sign-out, the queue belongs to the next account.
  if (error.isTemporary && getOwnerId() === ownerId) return queueFormEdit(edit);
  throw error;
}
