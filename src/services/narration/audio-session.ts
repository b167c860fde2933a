import { setAudioModeAsync, type AudioMetadata } from 'expo-audio';

import type { Story } from '@/services/api/types';

/** `doNotMix` is what makes the system pause for a call and show lock-screen controls. */
export function configureAudioSession(): Promise<void> {
  return setAudioModeAsync({
    playsInSilentMode: true,
    shouldPlayInBackground: true,
    interruptionMode: 'doNotMix',
  });
}

/** A counselor story's title names the student, and anyone can read a lock screen. */
export function getLockScreenMetadata(story: Story): AudioMetadata {
  return { title: story.mode === 'counselor' ? 'Story time' : story.title, artist: 'Fablelamp' };
}
