import { setAudioModeAsync, type AudioMetadata, type AudioPlayer } from 'expo-audio';

import type { Story } from '@/services/api/types';

/** `doNotMix` is what makes the system pause for a call and show lock-screen controls. */
export function configureAudioSession(): Promise<void> {
  return setAudioModeAsync({
    playsInSilentMode: true,
    shouldPlayInBackground: true,
    interruptionMode: 'doNotMix',
  });
}

/** Returns false when the system refuses, as iOS does during a call. */
export function tryToPlay(player: AudioPlayer): boolean {
  try {
    player.play();
    return true;
  } catch {
    return false;
  }
}

/** A counselor story's title names the student, and anyone can read a lock screen. */
export function getLockScreenMetadata(story: Story): AudioMetadata {
  return { title: story.mode === 'counselor' ? 'Story time' : story.title, artist: 'Fablelamp' };
}
