import { Notice } from '@/components/ui/notice';
import { useIsOnline } from '@/store/connectivity-store';

export function OfflineBanner() {
  const isOnline = useIsOnline();
  return isOnline ? null : (
    <Notice icon="cloud-offline" message="You’re offline. Saved stories still open." />
  );
}
