import { Notice } from '@/components/ui/notice';
import { useLayout } from '@/hooks/use-layout';
import { useIsOnline } from '@/store/connectivity-store';

export function OfflineBanner() {
  const isOnline = useIsOnline();
  // The banner is pinned, so it stays on one line.
  const message = useLayout().hasLargeText
    ? 'You’re offline.'
    : 'You’re offline. Saved stories still open.';
  return isOnline ? null : <Notice icon="cloud-offline" message={message} />;
}
