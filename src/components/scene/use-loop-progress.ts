import { useEffect } from 'react';
import {
  cancelAnimation,
  Easing,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

/** Runs from 0 to 1 every `durationMs` on the UI thread, and pauses while `isRunning` is false. */
export function useLoopProgress(durationMs: number, isRunning = true) {
  const progress = useSharedValue(0);
  useEffect(() => {
    if (!isRunning) {
      return undefined;
    }
    progress.set(0);
    progress.set(withRepeat(withTiming(1, { duration: durationMs, easing: Easing.linear }), -1));
    return () => cancelAnimation(progress);
  }, [progress, durationMs, isRunning]);
  return progress;
}
