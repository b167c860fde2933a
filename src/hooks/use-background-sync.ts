import { useEffect } from 'react';
import { AppState } from 'react-native';

import { requestSync, useSyncStore } from '@/services/sync/sync';
import { useIsOnline } from '@/store/connectivity-store';
import { useTokenStore } from '@/store/token-store';

const RETRY_DELAY_MS = 15_000;

/** Syncs at sign-in, on reconnecting, on returning to the foreground and after a failure. */
export function useBackgroundSync(): void {
  const token = useTokenStore((state) => state.token);
  const isOnline = useIsOnline();
  const syncError = useSyncStore((state) => state.error);

  useEffect(() => {
    void requestSync();
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') void requestSync();
    });
    return () => subscription.remove();
  }, [token, isOnline]);

  useEffect(() => {
    if (!syncError) return;
    const timer = setTimeout(() => void requestSync(), RETRY_DELAY_MS);
    return () => clearTimeout(timer);
  }, [syncError]);
}
