import { requireOptionalNativeModule, type NativeModule } from 'expo';

declare class AudioOutputModule extends NativeModule<{ onHeadphonesDisconnect: () => void }> {}

/**
 * Calls `listener` when headphones are unplugged, and returns the function that unsubscribes.
 * modules/audio-output exists in Android builds only: on iOS, expo-audio pauses by itself.
 */
export function watchHeadphoneDisconnection(listener: () => void): () => void {
  const subscription = requireOptionalNativeModule<AudioOutputModule>('AudioOutput')?.addListener(
    'onHeadphonesDisconnect',
    listener,
  );
  return () => subscription?.remove();
}
