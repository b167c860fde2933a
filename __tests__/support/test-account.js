import { queryClient } from '@/services/query-client';
import { setServices } from '@/services/services';
import { cacheStories } from '@/services/sync/story-cache';
import { requestSync, useSyncStore } from '@/services/sync/sync';
import { useAccountStore } from '@/store/account-store';
import { useConnectivityStore } from '@/store/connectivity-store';
import { useDialogStore } from '@/store/dialog-store';
import { useLibraryStore } from '@/store/library-store';
import { resetStores } from '@/store/persisted-store';
import { useProfileStore } from '@/store/profile-store';
import { removeToken, saveToken } from '@/store/token-store';

import { installFakeApi } from './fake-api';
import { createFakeServices } from './fake-services';
import { buildEntitlement, buildUser } from './fixtures';

// A garbage collection timer would keep Jest from exiting.
const { queries, mutations } = queryClient.getDefaultOptions();
queryClient.setDefaultOptions({
  queries: { ...queries, gcTime: Infinity },
  mutations: { ...mutations, gcTime: Infinity },
});

/** Resets every store to a fresh install, and returns the fake services and the fake API. */
export async function setUpSignedOut(routes) {
  const services = createFakeServices();
  setServices(services);
  await removeToken();
  await requestSync();
  await resetStores('cache', 'account', 'device');
  queryClient.clear();
  for (const store of [useConnectivityStore, useDialogStore, useSyncStore])
    store.setState(store.getInitialState());
  return { services, api: installFakeApi(routes) };
}

/** Like `setUpSignedOut`, for a synced account with the given data. */
export async function setUpSignedIn({
  user,
  entitlement,
  children = [],
  groups = [],
  stories = [],
  routes,
} = {}) {
  const context = await setUpSignedOut(routes);
  await saveToken('token-1');
  useAccountStore.setState({ user: buildUser(user), entitlement: buildEntitlement(entitlement) });
  useProfileStore.setState({ children, groups, hasSynced: true });
  await cacheStories(stories);
  useLibraryStore.setState({ hasSynced: true });
  return context;
}
