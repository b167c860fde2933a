import { queryClient } from '@/services/query-client';
import { getServices } from '@/services/services';
import { resetStores } from '@/store/persisted-store';

/** Removes the profiles, stories and files, which the server sends again after a sign-in. */
export async function clearCachedData(): Promise<void> {
  queryClient.clear();
  await Promise.all([resetStores('cache'), getServices().files.removeDirectory('')]);
}

/** Also removes what only this device has, such as the queued edits. */
export async function clearAccountData(): Promise<void> {
  await Promise.all([resetStores('account'), clearCachedData()]);
}
