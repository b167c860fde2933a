import { useWindowDimensions } from 'react-native';

import { sizes } from '@/constants/theme';
import { useSettingsStore } from '@/store/settings-store';

const LARGE_TEXT_SCALE = 1.3;

export function useLayout() {
  const { width, height, fontScale } = useWindowDimensions();
  const textScale = fontScale * useSettingsStore((settings) => settings.textScale);
  return {
    width,
    height,
    /** The system's text size times the app's own. */
    textScale,
    /** Rows of controls stack when this is true. */
    hasLargeText: textScale > LARGE_TEXT_SCALE,
    isTablet: Math.min(width, height) >= sizes.tabletShortEdge,
    isLandscape: width > height,
  };
}
