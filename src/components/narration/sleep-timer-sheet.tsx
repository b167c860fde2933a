import { sleepTimerOptions } from '@/components/narration/narration-options';
import { OptionSheet } from '@/components/ui/option-sheet';
import { setSleepTimer } from '@/services/narration/sleep-timer';
import { usePlayerStore } from '@/store/player-store';

export function SleepTimerSheet({ onClose }: { onClose: () => void }) {
  const minuteCount = usePlayerStore(({ sleepTimer }) => sleepTimer?.minuteCount ?? 0);
  return (
    <OptionSheet
      title="Sleep timer"
      options={sleepTimerOptions}
      value={minuteCount}
      onChange={setSleepTimer}
      onClose={onClose}
    />
  );
}
