import { create } from 'zustand';

import { accountApi } from '@/services/api/account-api';
import { convertToApiError, type ApiError } from '@/services/api/api-error';
import { profileApi } from '@/services/api/profile-api';
import { storyApi } from '@/services/api/story-api';
import { applyEditToProfiles, sortByName } from '@/services/sync/apply-edit';
import { sendEdit, type Edit } from '@/services/sync/edits';
import { cacheStories } from '@/services/sync/story-cache';
import { useAccountStore } from '@/store/account-store';
import { useConnectivityStore } from '@/store/connectivity-store';
import { removeQueuedEdit, useEditQueueStore } from '@/store/edit-queue-store';
import { useLibraryStore } from '@/store/library-store';
import { useProfileStore } from '@/store/profile-store';
import { useTokenStore } from '@/store/token-store';

/** The error of the last sync, or null after a success. */
export const useSyncStore = create<{ error: ApiError | null }>(() => ({ error: null }));

const MAX_SERVER_ERROR_COUNT = 3;
const serverErrorCounts = new WeakMap<Edit, number>();

let activeSync: Promise<void> | null = null;
let requestCount = 0;

function isAlreadyDeleted(edit: Edit, error: ApiError): boolean {
  return edit.type.startsWith('delete') && (error.code === 'not_found' || error.code === 'deleted');
}

function changesLibrary({ type }: Edit): boolean {
  return type === 'updateStory' || type === 'deleteStory' || type === 'deleteChild';
}

function rejectEdit(edit: Edit, error: ApiError): void {
  // The server's stories did not change, so only a feed read from its start undoes the local edit.
  if (changesLibrary(edit)) useLibraryStore.setState({ cursor: undefined });
  useEditQueueStore.setState(({ rejectedEdits }) => ({
    rejectedEdits: [...rejectedEdits, { edit, message: error.specificMessage }],
  }));
}

/** An edit that alone keeps getting an `internal` error counts as rejected, or it would block every later sync. */
async function shouldRetryEdit(edit: Edit, error: ApiError): Promise<boolean> {
  if (error.code !== 'internal') return error.isTemporary;
  // A write that changes nothing. It throws during an outage, which therefore counts against no edit.
  const { timeZone } = await accountApi.getUser();
  await accountApi.updateUser({ timeZone });
  const serverErrorCount = (serverErrorCounts.get(edit) ?? 0) + 1;
  serverErrorCounts.set(edit, serverErrorCount);
  return serverErrorCount < MAX_SERVER_ERROR_COUNT;
}

async function pushEdits(): Promise<void> {
  const getNextEdit = () => useEditQueueStore.getState().queuedEdits[0];
  for (let edit = getNextEdit(); edit; edit = getNextEdit()) {
    const error = await sendEdit(edit).then(() => null, convertToApiError);
    if (error && (await shouldRetryEdit(edit, error))) throw error;
    if (error && !isAlreadyDeleted(edit, error)) rejectEdit(edit, error);
    removeQueuedEdit(edit);
  }
}

async function pullAccount(): Promise<void> {
  const requestCountAtStart = requestCount;
  const [user, entitlement, children, groups] = await Promise.all([
    accountApi.getUser(),
    accountApi.getEntitlement(),
    profileApi.listChildren(),
    profileApi.listGroups(),
  ]);
  // The replies may predate whatever requested another sync, and that sync follows at once.
  if (requestCount !== requestCountAtStart) return;

  const profiles = useEditQueueStore
    .getState()
    .queuedEdits.reduce((current, edit) => applyEditToProfiles(current, edit, user.id), {
      children: sortByName(children.items),
      groups: sortByName(groups.items),
    });
  useAccountStore.setState({ user, entitlement });
  useProfileStore.setState({ ...profiles, hasSynced: true });
}

async function pullStories(): Promise<void> {
  let hasMore = true;
  while (hasMore) {
    const { cursor, hasSynced } = useLibraryStore.getState();
    const changes = await storyApi.listStoryChanges(cursor);
    // The feed starts with the oldest stories, so a large first sync would show the newest last.
    const newestStories = !cursor && changes.hasMore ? (await storyApi.listStories({})).items : [];
    if (newestStories.length > 0) await cacheStories(newestStories);
    const hasChanges = changes.items.length + changes.deletedIds.length > 0;
    if (hasChanges) await cacheStories(changes.items, changes.deletedIds);
    if (hasChanges || !hasSynced)
      useLibraryStore.setState({
        cursor: changes.nextCursor,
        hasSynced: !changes.hasMore || hasSynced,
      });
    hasMore = changes.hasMore;
  }
}

async function syncOnce(): Promise<void> {
  const { token } = useTokenStore.getState();
  if (!token || !useConnectivityStore.getState().isOnline) return;

  try {
    await pushEdits();
    await pullAccount();
    await pullStories();
    useSyncStore.setState({ error: null });
  } catch (error) {
    const isSameSession = useTokenStore.getState().token === token;
    useSyncStore.setState({ error: isSameSession ? convertToApiError(error) : null });
  }
}

async function syncUntilCurrent(): Promise<void> {
  let syncedRequestCount;
  do {
    syncedRequestCount = requestCount;
    await syncOnce();
  } while (syncedRequestCount !== requestCount);
  activeSync = null;
}

/**
 * Sends the queued edits in order, then fetches the account, the profiles and the changed stories.
 * Calls share one run at a time. It never rejects: a failure goes to `useSyncStore`.
 */
export function requestSync(): Promise<void> {
  requestCount += 1;
  activeSync ??= syncUntilCurrent();
  return activeSync;
}
