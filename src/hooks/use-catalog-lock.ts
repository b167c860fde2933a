import { useNavigation } from '@react-navigation/native';

import { waitForSheetDismissal } from '@/components/ui/sheet';
import { useHasCounselorPro } from '@/hooks/use-counselor-pro';

/** Tells which themes and skills the plan lacks, and opens the Paywall for them. */
export function useCatalogLock() {
  const navigation = useNavigation();
  const hasCounselorPro = useHasCounselorPro();
  return {
    hasCounselorPro,
    isLocked: ({ freeTier }: { freeTier: boolean }) => !freeTier && !hasCounselorPro,
    async openPaywall() {
      await waitForSheetDismissal();
      navigation.navigate('Paywall', { reason: 'catalog' });
    },
  };
}
