import { convertToApiError, type ApiError } from '@/services/api/api-error';
import { applyEditToProfiles, applyEditToSummaries } from '@/services/sync/apply-edit';
import { sendEdit, type Edit } from '@/services/sync/edits';
import { replaceSummaries } from '@/services/sync/story-cache';
import { requestSync } from '@/services/sync/sync';
import { useAccountStore } from '@/store/account-store';
import { useConnectivityStore } from '@/store/connectivity-store';
import { useEditQueueStore } from '@/store/edit-queue-store';
import { useLibraryStore } from '@/store/library-store';
import { useProfileStore } from '@/store/profile-store';

async function applyEditLocally(edit: Edit): Promise<void> {
  const ownerId = useAccountStore.getState().user?.id ?? '';
  useProfileStore.setState((profiles) => applyEditToProfiles(profiles, edit, ownerId));
  await replaceSummaries(applyEditToSummaries(useLibraryStore.getState().summaries, edit));
}

/** Shows `edit` at once and sends it in the background. A rejection appears in `rejectedEdits`. */
export async function queueEdit(edit: Edit): Promise<void> {
  const stampedEdit = { ...edit, editedAt: new Date().toISOString() };
  useEditQueueStore.setState(({ queuedEdits }) => ({ queuedEdits: [...queuedEdits, stampedEdit] }));
  await applyEditLocally(stampedEdit);
  void requestSync();
}

/**
 * For forms: rejects with the server's ApiError, so that the form can show it beside its field.
 * When the server cannot answer, or earlier edits still wait, it queues `edit` instead.
 */
export async function submitEdit(edit: Edit): Promise<void> {
  const canSendNow =
    useConnectivityStore.getState().isOnline &&
    useEditQueueStore.getState().queuedEdits.length === 0;
  if (!canSendNow) return queueEdit(edit);

  const error: ApiError | null = await sendEdit(edit).then(() => null, convertToApiError);
  if (error?.isTemporary) return queueEdit(edit);
  if (error) throw error;
  await applyEditLocally(edit);
  void requestSync();
}
