import { create } from 'zustand';

export const useConnectivityStore = create(() => ({ isOnline: true }));

export function useIsOnline(): boolean {
  return useConnectivityStore((state) => state.isOnline);
}
