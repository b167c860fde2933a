import { clearAccountData } from '@/services/account-data';
import { removeAccountExport } from '@/services/account-export';
import { accountApi } from '@/services/api/account-api';
import type { UserPatch, VerifyInput } from '@/services/api/types';
import { resetChildLock } from '@/services/child-lock';
import { useAccountStore } from '@/store/account-store';
import { hydrateStores } from '@/store/persisted-store';
import { useSettingsStore } from '@/store/settings-store';
import { loadToken, removeToken, saveToken } from '@/store/token-store';

async function endSessionLocally(): Promise<void> {
  await Promise.all([removeToken(), clearAccountData()]);
}

/** Rejects when the stored data cannot be read. An unreadable token only asks for a new sign-in. */
export async function restoreSession(): Promise<void> {
  await hydrateStores();
  // Without an account, a token or a file is left from an earlier install or an interrupted sign-out.
  const hasAccount = useAccountStore.getState().user !== null;
  await Promise.allSettled(
    hasAccount ? [loadToken(), removeAccountExport()] : [endSessionLocally()],
  );
}

export async function signIn(
  credentials: Pick<VerifyInput, 'email' | 'code' | 'token'>,
): Promise<void> {
  const { token, user } = await accountApi.verifySignIn({
    ...credentials,
    role: useSettingsStore.getState().signInRole,
    timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
  });
  // After an expired session, the same account keeps its queued edits.
  if (useAccountStore.getState().user?.id !== user.id) await clearAccountData();
  await resetChildLock();
  useAccountStore.setState({ user });
  await saveToken(token);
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
