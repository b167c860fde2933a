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
import { useEditQueueStore } from '@/store/edit-queue-store';
import { useLibraryStore } from '@/store/library-store';
import { useProfileStore } from '@/store/profile-store';
import { useTokenStore } from '@/store/token-store';

/** The error of the last sync, or null after a success. */
export const useSyncStore = create<{ error: ApiError | null }>(() => ({ error: null }));

let activeSync: Promise<void> | null = null;
let requestCount = 0;

/** Throws once the session has changed, so that a late reply cannot refill a cleared cache. */
type SessionGuard = () => void;

function isAlreadyDeleted(edit: Edit, error: ApiError): boolean {
  return edit.type.startsWith('delete') && (error.code === 'not_found' || error.code === 'deleted');
}

async function pushEdits(assertSameSession: SessionGuard): Promise<void> {
  const getNextEdit = () => useEditQueueStore.getState().queuedEdits[0];
  for (let edit = getNextEdit(); edit; edit = getNextEdit()) {
    const error = await sendEdit(edit).then(() => null, convertToApiError);
    assertSameSession();
    if (error?.isTemporary) throw error;

    const rejections =
      error && !isAlreadyDeleted(edit, error)
        ? [{ edit, message: Object.values(error.fields)[0] ?? error.message }]
        : [];
    useEditQueueStore.setState(({ queuedEdits, rejectedEdits }) => ({
      queuedEdits: queuedEdits.slice(1),
      rejectedEdits: [...rejectedEdits, ...rejections],
    }));
    // The server's story did not change, so the changes feed would not undo the local edit.
    if (edit.type === 'updateStory' && error?.code === 'invalid_input') {
      await cacheStories([await storyApi.getStory(edit.id)]);
    }
  }
}

async function pullAccount(assertSameSession: SessionGuard): Promise<void> {
  const requestCountAtStart = requestCount;
  const [user, entitlement, children, groups] = await Promise.all([
    accountApi.getUser(),
    accountApi.getEntitlement(),
    profileApi.listChildren(),
    profileApi.listGroups(),
  ]);
  assertSameSession();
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

async function pullStories(assertSameSession: SessionGuard): Promise<void> {
  let hasMore = true;
  while (hasMore) {
    const { cursor, hasSynced } = useLibraryStore.getState();
    const changes = await storyApi.listStoryChanges(cursor);
    assertSameSession();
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
  const isSameSession = () => useTokenStore.getState().token === token;
  const assertSameSession = () => {
    if (!isSameSession()) throw new Error('The session changed during the sync');
  };

  try {
    await pushEdits(assertSameSession);
    await pullAccount(assertSameSession);
    await pullStories(assertSameSession);
    useSyncStore.setState({ error: null });
  } catch (error) {
    useSyncStore.setState({ error: isSameSession() ? convertToApiError(error) : null });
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
