import { Appearance } from 'react-native';
import { create } from 'zustand';

import { darkPalette, lightPalette, type Palette } from '@/constants/theme';
import { useSettingsStore } from '@/store/settings-store';

const useSystemSchemeStore = create(() => ({ colorScheme: Appearance.getColorScheme() }));

/** One listener serves every component, so that a screen changes its theme in one render. */
export function watchSystemColorScheme(): () => void {
  useSystemSchemeStore.setState({ colorScheme: Appearance.getColorScheme() });
  const subscription = Appearance.addChangeListener(({ colorScheme }) =>
    useSystemSchemeStore.setState({ colorScheme }),
  );
  return () => subscription.remove();
}

export function useTheme(): { colors: Palette; isDark: boolean } {
  const appearance = useSettingsStore((settings) => settings.appearance);
  const systemScheme = useSystemSchemeStore((state) => state.colorScheme);
  const isDark = (appearance === 'system' ? systemScheme : appearance) === 'dark';
  return { colors: isDark ? darkPalette : lightPalette, isDark };
}
