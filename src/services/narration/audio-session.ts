import {
  setAudioModeAsync,
  setIsAudioActiveAsync,
  type AudioMetadata,
  type AudioPlayer,
} from 'expo-audio';
import { Platform } from 'react-native';

import type { Story } from '@/services/api/types';

/** `doNotMix` is what makes the system pause for a call and show lock-screen controls. */
export function configureAudioSession(): Promise<void> {
  return setAudioModeAsync({
    playsInSilentMode: true,
    shouldPlayInBackground: true,
    interruptionMode: 'doNotMix',
  });
}

/** Lets an app that the narration interrupted resume. Android gives up the audio focus by itself. */
export function deactivateAudioSession(): void {
  // iOS can report a busy session just after a pause, and the user cannot act on that.
  if (Platform.OS === 'ios') setIsAudioActiveAsync(false).catch(() => undefined);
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
