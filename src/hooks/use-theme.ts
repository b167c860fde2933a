import { useColorScheme } from 'react-native';

import { darkPalette, lightPalette, type Palette } from '@/constants/theme';
import { useSettingsStore } from '@/store/settings-store';

export function useTheme(): { colors: Palette; isDark: boolean } {
  const appearance = useSettingsStore((settings) => settings.appearance);
  const systemScheme = useColorScheme();
  const isDark = (appearance === 'system' ? systemScheme : appearance) === 'dark';
  return { colors: isDark ? darkPalette : lightPalette, isDark };
}
