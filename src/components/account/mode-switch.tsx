import { SegmentedControl } from '@/components/ui/segmented-control';
import type { Option } from '@/constants/story-options';
import type { StoryMode } from '@/services/api/types';
import { selectMode, selectPlan, useAccountStore } from '@/store/account-store';

const MODE_OPTIONS: Option<StoryMode>[] = [
  { value: 'parent', label: 'Parent' },
  { value: 'counselor', label: 'Counselor' },
];

/** Draws nothing without Counselor Pro. */
export function ModeSwitch() {
  const plan = useAccountStore(selectPlan);
  const mode = useAccountStore(selectMode);
  if (plan !== 'counselor_pro') return null;
  return (
    <SegmentedControl
      label="Mode"
      options={MODE_OPTIONS}
      value={mode}
      onChange={(selectedMode) => useAccountStore.setState({ selectedMode })}
    />
  );
}
