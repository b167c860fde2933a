import { OptionSheet } from '@/components/ui/option-sheet';
import type { Option } from '@/constants/story-options';
import { useSettingsStore } from '@/store/settings-store';

const TEXT_SIZE_OPTIONS: Option<number>[] = [
  { value: 0.85, label: 'Smaller' },
  { value: 1, label: 'Standard', description: 'Suits the story’s reading level' },
  { value: 1.25, label: 'Larger' },
  { value: 1.5, label: 'Largest' },
];

export function TextSizeSheet({ onClose }: { onClose: () => void }) {
  const value = useSettingsStore((settings) => settings.storyTextScale);
  return (
    <OptionSheet
      title="Story text size"
      options={TEXT_SIZE_OPTIONS}
      value={value}
      onChange={(storyTextScale) => useSettingsStore.setState({ storyTextScale })}
      onClose={onClose}
    />
  );
}
