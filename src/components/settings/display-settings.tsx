import { OptionSetting } from '@/components/settings/option-setting';
import { Card } from '@/components/ui/card';
import { Section } from '@/components/ui/section';
import type { Option } from '@/constants/story-options';
import { useSettingsStore, type Settings } from '@/store/settings-store';

const APPEARANCE_OPTIONS: Option<Settings['appearance']>[] = [
  { value: 'system', label: 'Same as phone' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
];

const TEXT_SCALE_OPTIONS: Option<number>[] = [
  { value: 1, label: 'Same as phone' },
  { value: 1.25, label: 'Larger', description: '125%' },
  { value: 1.5, label: 'Much larger', description: '150%' },
  { value: 2, label: 'Largest', description: '200%' },
];

const MOTION_OPTIONS: Option<Settings['reducedMotion']>[] = [
  { value: 'system', label: 'Same as phone' },
  { value: 'on', label: 'On', description: 'Pages fade, and pictures keep still' },
  { value: 'off', label: 'Off' },
];

export function DisplaySettings() {
  const { appearance, textScale, reducedMotion } = useSettingsStore();
  const { setState } = useSettingsStore;
  return (
    <Section title="Display">
      <Card isFlush>
        <OptionSetting
          title="Appearance"
          icon="contrast"
          options={APPEARANCE_OPTIONS}
          value={appearance}
          onChange={(value) => setState({ appearance: value })}
        />
        <OptionSetting
          title="Text size"
          icon="text"
          options={TEXT_SCALE_OPTIONS}
          value={textScale}
          onChange={(value) => setState({ textScale: value })}
        />
        <OptionSetting
          title="Reduced motion"
          icon="leaf"
          options={MOTION_OPTIONS}
          value={reducedMotion}
          onChange={(value) => setState({ reducedMotion: value })}
        />
      </Card>
    </Section>
  );
}
