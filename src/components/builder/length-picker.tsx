import { Section } from '@/components/ui/section';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { lengthOptions } from '@/constants/story-options';
import type { StoryLength } from '@/services/api/types';

interface LengthPickerProps {
  value: StoryLength;
  onChange: (length: StoryLength) => void;
}

export function LengthPicker(props: LengthPickerProps) {
  return (
    <Section title="Length">
      <SegmentedControl label="Length" options={lengthOptions} {...props} />
    </Section>
  );
}
