import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';

import { narrationRateOptions } from '@/components/narration/narration-options';
import { VoiceSheet } from '@/components/narration/voice-sheet';
import { Chevron, OptionSetting } from '@/components/settings/option-setting';
import { Card } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { Section } from '@/components/ui/section';
import { narrationApi } from '@/services/api/narration-api';
import { getEffectiveVoice } from '@/services/narration/load-narration';
import {
  getSavedAudioByteCount,
  removeSavedAudio,
  useSavedAudioStore,
} from '@/services/narration/saved-audio';
import { showDialog } from '@/store/dialog-store';
import { useSettingsStore } from '@/store/settings-store';

async function confirmAudioRemoval(): Promise<void> {
  const isConfirmed = await showDialog({
    title: 'Remove saved audio?',
    message: 'Your stories stay. Each one downloads its audio again the next time you press Play.',
    actions: [{ id: 'remove', label: 'Remove audio', variant: 'danger' }],
  });
  if (isConfirmed) await removeSavedAudio();
}

export function NarrationSettings() {
  const { narrationRate } = useSettingsStore();
  const savedVoices = useSavedAudioStore((state) => state.voices);
  const [isVoiceSheetOpen, setIsVoiceSheetOpen] = useState(false);
  const { data: voices } = useQuery({ queryKey: ['voices'], queryFn: narrationApi.listVoices });
  const { data: byteCount = 0 } = useQuery({
    queryKey: ['saved-audio-byte-count', savedVoices],
    queryFn: getSavedAudioByteCount,
  });

  return (
    <Section title="Narration">
      <Card isFlush>
        <ListRow
          icon="mic"
          label="Voice"
          description={voices?.items.find(({ id }) => id === getEffectiveVoice())?.name}
          trailing={<Chevron />}
          onPress={() => setIsVoiceSheetOpen(true)}
        />
        <OptionSetting
          title="Speed"
          icon="speedometer"
          options={narrationRateOptions}
          value={narrationRate}
          onChange={(value) => useSettingsStore.setState({ narrationRate: value })}
        />
        {byteCount > 0 && (
          <ListRow
            icon="musical-notes"
            label="Saved audio"
            description={`${(byteCount / 1_000_000).toFixed(1)} MB on this phone`}
            trailing={<Chevron />}
            onPress={confirmAudioRemoval}
          />
        )}
      </Card>
      {isVoiceSheetOpen && <VoiceSheet onClose={() => setIsVoiceSheetOpen(false)} />}
    </Section>
  );
}
