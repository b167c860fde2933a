import { selectPlan, useAccountStore } from '@/store/account-store';

export function useHasCounselorPro(): boolean {
  return useAccountStore((state) => selectPlan(state) === 'counselor_pro');
}
