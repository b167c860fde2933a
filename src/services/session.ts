import { accountApi } from '@/services/api/account-api';
import type { UserPatch, VerifyInput } from '@/services/api/types';
import { resetChildLock } from '@/services/child-lock';
import { queryClient } from '@/services/query-client';
import { getServices } from '@/services/services';
import { useAccountStore } from '@/store/account-store';
import { hydrateStores, resetStores } from '@/store/persisted-store';
import { useSettingsStore } from '@/store/settings-store';
import { loadToken, removeToken, saveToken } from '@/store/token-store';

export async function restoreSession(): Promise<void> {
  await hydrateStores();
  // The iOS Keychain outlives a reinstall, and the stored account does not.
  await (useAccountStore.getState().user ? loadToken() : removeToken());
}

async function clearAccountData(): Promise<void> {
  queryClient.clear();
  await resetStores('account');
  await getServices().files.removeDirectory('');
}

export async function signIn(
  credentials: Pick<VerifyInput, 'email' | 'code' | 'token'>,
): Promise<void> {
  const { token, user } = await accountApi.verifySignIn({
    ...credentials,
    role: useSettingsStore.getState().signInRole,
    timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
  });
  // After an expired session, the same account keeps its cache and its queued edits.
  if (useAccountStore.getState().user?.id !== user.id) await clearAccountData();
  await resetChildLock();
  useAccountStore.setState({ user });
  await saveToken(token);
}

async function endSessionLocally(): Promise<void> {
  await removeToken();
  await clearAccountData();
}

export async function signOut(): Promise<void> {
  // Signing out works offline too; the server's session then ends at its expiry.
  const revocation = accountApi.deleteSession().catch(() => undefined);
  await endSessionLocally();
  await revocation;
}

export async function deleteAccount(): Promise<void> {
  await accountApi.deleteUser();
  await endSessionLocally();
}

export async function updateUser(patch: UserPatch): Promise<void> {
  useAccountStore.setState({ user: await accountApi.updateUser(patch) });
}
