import { useMutation } from '@tanstack/react-query';
import { createAudioPlayer } from 'expo-audio';
import { useEffect, useState } from 'react';

import { narrationApi } from '@/services/api/narration-api';
import { configureAudioSession, tryToPlay } from '@/services/narration/audio-session';
import { pauseNarration } from '@/services/narration/player';
import { getServices } from '@/services/services';
import { usePlayerStore } from '@/store/player-store';

async function downloadPreview(voice: string): Promise<string | null> {
  const { files } = getServices();
  const path = `voice-previews/${voice}.mp3`;
  await files.downloadFile(narrationApi.getPreviewFile(voice), path);
  await configureAudioSession();
  return files.getUri(path);
}

/** Plays one voice's sample at a time, until it ends or the component unmounts. */
export function useVoicePreview() {
  const [previewedVoice, setPreviewedVoice] = useState<string | null>(null);
  const download = useMutation({ mutationFn: downloadPreview });
  const uri = previewedVoice && download.data;

  useEffect(() => {
    if (!uri) return;
    const player = createAudioPlayer({ uri });
    const endPreview = () => setPreviewedVoice(null);
    const subscription = player.addListener('playbackStatusUpdate', ({ didJustFinish, error }) => {
      if (didJustFinish || error) endPreview();
    });
    if (!tryToPlay(player)) endPreview();
    return () => {
      subscription.remove();
      player.pause();
      player.remove();
      player.release();
    };
  }, [uri]);

  function togglePreview(voice: string) {
    if (voice === previewedVoice) return setPreviewedVoice(null);
    if (usePlayerStore.getState().status === 'playing') pauseNarration();
    setPreviewedVoice(voice);
    download.mutate(voice, { onError: () => setPreviewedVoice(null) });
  }

  return { previewedVoice, togglePreview, hasFailed: download.isError };
}
