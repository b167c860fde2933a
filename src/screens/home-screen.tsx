import { format } from 'date-fns';

import { ModeSwitch } from '@/components/account/mode-switch';
import { CounselorCard } from '@/components/home/counselor-card';
import { ParentCard } from '@/components/home/parent-card';
import { RecentStories } from '@/components/home/recent-stories';
import { ProviderCard } from '@/components/provider/provider-card';
import { RejectedEdits } from '@/components/sync/rejected-edits';
import { Screen } from '@/components/ui/screen';
import { SpotImage } from '@/components/ui/spot-image';
import { useForegroundTime } from '@/hooks/use-foreground-time';
import { useLayout } from '@/hooks/use-layout';
import { selectMode, useAccountStore } from '@/store/account-store';
import { getDayPeriod } from '@/utils/dates';

function AudienceCard({ now }: { now: Date }) {
  const mode = useAccountStore(selectMode);
  const role = useAccountStore((state) => state.user?.role);
  if (mode === 'counselor') return <CounselorCard />;
  return role === 'provider' ? <ProviderCard now={now} /> : <ParentCard now={now} />;
}

export function HomeScreen() {
  const now = useForegroundTime();
  const { hasLargeText } = useLayout();
  return (
    <Screen
      overline={hasLargeText ? undefined : format(now, 'EEEE, MMMM d')}
      title={`Good ${getDayPeriod(now)}`}
      headerAction={!hasLargeText && <SpotImage name="mascot" size={60} />}
    >
      <RejectedEdits />
      <ModeSwitch />
      <AudienceCard now={now} />
      <RecentStories />
    </Screen>
  );
}
