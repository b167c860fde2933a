import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';

import { accountApi } from '@/services/api/account-api';
import type { WaitlistMode } from '@/services/api/types';
import { useAccountStore } from '@/store/account-store';

function addJoinedWaitlists(modes: WaitlistMode[]): void {
  useAccountStore.setState(({ joinedWaitlists }) => ({
    joinedWaitlists: [...new Set([...joinedWaitlists, ...modes])],
  }));
}

/** Fetches the waitlists joined on other devices. Offline, the stored ones stand. */
export function useWaitlistRefresh(): void {
  useEffect(() => {
    accountApi.listWaitlistEntries().then(
      ({ items }) => addJoinedWaitlists(items.map(({ mode }) => mode)),
      () => undefined,
    );
  }, []);
}

export function useWaitlist(mode: WaitlistMode) {
  const hasJoined = useAccountStore((state) => state.joinedWaitlists.includes(mode));
  const { mutate, isPending, error } = useMutation({
    mutationFn: () => accountApi.joinWaitlist(mode),
    onSuccess: () => addJoinedWaitlists([mode]),
  });
  return { isOnList: hasJoined || isPending, error, joinWaitlist: () => mutate() };
}
