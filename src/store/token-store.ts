import { create } from 'zustand';

import { getServices } from '@/services/services';

const TOKEN_KEY = 'session-token';

export const useTokenStore = create<{ token: string | null; hasExpired: boolean }>(() => ({
  token: null,
  hasExpired: false,
}));

export async function loadToken(): Promise<void> {
  useTokenStore.setState({ token: await getServices().secureStorage.getItem(TOKEN_KEY) });
}

export async function saveToken(token: string): Promise<void> {
  await getServices().secureStorage.setItem(TOKEN_KEY, token);
  useTokenStore.setState({ token, hasExpired: false });
}

export async function removeToken(): Promise<void> {
  useTokenStore.setState({ token: null, hasExpired: false });
  await getServices().secureStorage.removeItem(TOKEN_KEY);
}

/** Ends the session that the server refused, unless a newer one has replaced it. */
export async function expireToken(refusedToken: string): Promise<void> {
  if (useTokenStore.getState().token !== refusedToken) return;
  await removeToken();
  useTokenStore.setState({ hasExpired: true });
}
