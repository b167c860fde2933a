import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { StyleSheet, View } from 'react-native';

import { ErrorState } from '@/components/ui/empty-state';
import { IconButton } from '@/components/ui/icon-button';
import { Notice } from '@/components/ui/notice';
import { OptionRow } from '@/components/ui/option-row';
import { Sheet } from '@/components/ui/sheet';
import { Skeleton, SkeletonBlock } from '@/components/ui/skeleton';
import { spacing } from '@/constants/theme';
import { useVoicePreview } from '@/hooks/use-voice-preview';
import { narrationApi } from '@/services/api/narration-api';
import type { Voice } from '@/services/api/types';
import { STANDARD_VOICE } from '@/services/narration/load-narration';
import { selectPlan, useAccountStore } from '@/store/account-store';
import { useSettingsStore } from '@/store/settings-store';

function VoiceList({ voices, onClose }: { voices: Voice[]; onClose: () => void }) {
  const navigation = useNavigation();
  const isFree = useAccountStore(selectPlan) === 'free';
  const chosenVoice = useSettingsStore((settings) => settings.narrationVoice);
  const { previewedVoice, togglePreview, hasFailed } = useVoicePreview();

  function chooseVoice({ id, requiresPro }: Voice) {
    onClose();
    if (requiresPro && isFree) navigation.navigate('Paywall', { reason: 'voices' });
    else useSettingsStore.setState({ narrationVoice: id });
  }

  return (
    <>
      {voices.map((voice) => {
        const isLocked = voice.requiresPro && isFree;
        const isPreviewed = voice.id === previewedVoice;
        const isSelected = voice.id === (isFree ? STANDARD_VOICE : chosenVoice);
        return (
          <View key={voice.id} style={styles.row}>
            <IconButton
              icon={isPreviewed ? 'stop' : 'play'}
              label={`${isPreviewed ? 'Stop' : 'Preview'} ${voice.name}`}
              onPress={() => togglePreview(voice.id)}
            />
            <OptionRow
              label={isLocked ? `${voice.name} · Pro` : voice.name}
              description={voice.description}
              isSelected={isLocked ? undefined : isSelected}
              trailingIcon={isLocked ? 'lock-closed' : undefined}
              onPress={() => chooseVoice(voice)}
              style={styles.option}
            />
          </View>
        );
      })}
      {hasFailed && (
        <Notice kind="error" message="That preview didn’t load. Check your connection." />
      )}
    </>
  );
}

/** Edits `settings.narrationVoice`. */
export function VoiceSheet({ onClose }: { onClose: () => void }) {
  const { data, error, refetch } = useQuery({
    queryKey: ['voices'],
    queryFn: narrationApi.listVoices,
  });

  return (
    <Sheet title="Narration voice" onClose={onClose}>
      {data && <VoiceList voices={data.items} onClose={onClose} />}
      {!data && error && (
        <ErrorState title="The voices didn’t load" error={error} onRetry={refetch} />
      )}
      {!data && !error && (
        <Skeleton label="Loading voices" style={styles.skeleton}>
          <SkeletonBlock style={styles.skeletonRow} />
          <SkeletonBlock style={styles.skeletonRow} />
          <SkeletonBlock style={styles.skeletonRow} />
        </Skeleton>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  option: { flex: 1 },
  skeleton: { gap: spacing.sm },
  skeletonRow: { height: 58 },
});
