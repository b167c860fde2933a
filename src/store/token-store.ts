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

export async function expireToken(): Promise<void> {
  await removeToken();
  useTokenStore.setState({ hasExpired: true });
}
