import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';

import { useSettingsStore } from '@/store/settings-store';

const useSystemMotionStore = create(() => ({ isReduced: false }));

/** Follows the system's setting, and returns the function that stops following it. */
export function watchSystemReducedMotion(): () => void {
  const setIsReduced = (isReduced: boolean) => useSystemMotionStore.setState({ isReduced });
  void AccessibilityInfo.isReduceMotionEnabled().then(setIsReduced);
  const subscription = AccessibilityInfo.addEventListener('reduceMotionChanged', setIsReduced);
  return () => subscription.remove();
}

export function useReducedMotion(): boolean {
  const setting = useSettingsStore((settings) => settings.reducedMotion);
  const isReducedBySystem = useSystemMotionStore((state) => state.isReduced);
  return setting === 'system' ? isReducedBySystem : setting === 'on';
}
