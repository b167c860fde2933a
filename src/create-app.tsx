import Ionicons from '@expo/vector-icons/Ionicons';
import { QueryClientProvider } from '@tanstack/react-query';
import { loadAsync } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, useState, type ComponentType } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { ErrorBoundary } from '@/components/error-boundary';
import { FailureScreen } from '@/components/failure-screen';
import { DialogHost } from '@/components/ui/dialog-host';
import { fontAssets } from '@/constants/font-assets';
import { useBackgroundSync } from '@/hooks/use-background-sync';
import { useMagicLink } from '@/hooks/use-magic-link';
import { watchSystemReducedMotion } from '@/hooks/use-reduced-motion';
import { useTheme, watchSystemColorScheme } from '@/hooks/use-theme';
import { RootNavigator } from '@/navigation/root-navigator';
import { queryClient } from '@/services/query-client';
import { getServices, setServices, type Services } from '@/services/services';
import { restoreSession } from '@/services/session';
import { useConnectivityStore } from '@/store/connectivity-store';
import { useSettingsStore } from '@/store/settings-store';

function LoadedApp() {
  const appearance = useSettingsStore((settings) => settings.appearance);
  const { colors, isDark } = useTheme();
  useBackgroundSync();
  useMagicLink();
  useEffect(() => watchSystemReducedMotion(), []);
  useEffect(() => watchSystemColorScheme(), []);
  useEffect(
    () =>
      getServices().watchConnectivity((isOnline) => useConnectivityStore.setState({ isOnline })),
    [],
  );
  useEffect(() => getServices().setSystemColorScheme(appearance), [appearance]);
  useEffect(() => void setBackgroundColorAsync(colors.background[2]), [colors]);

  return (
    <ErrorBoundary>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      <RootNavigator />
      <DialogHost />
    </ErrorBoundary>
  );
}

async function loadApp(): Promise<'loaded' | 'failed'> {
  // A font that fails to load falls back to the system's.
  const [, restoration] = await Promise.allSettled([
    loadAsync({ ...fontAssets, ...Ionicons.font }),
    restoreSession(),
  ]);
  return restoration.status === 'fulfilled' ? 'loaded' : 'failed';
}

function AppLoader() {
  const [status, setStatus] = useState<'loading' | 'loaded' | 'failed'>('loading');
  useEffect(() => {
    if (status === 'loading') void loadApp().then(setStatus);
    else SplashScreen.hide();
  }, [status]);

  if (status === 'loading') return null;
  if (status === 'loaded') return <LoadedApp />;
  return (
    <FailureScreen
      title="Fablelamp didn’t open"
      message="We couldn’t read what’s saved on this phone. Free up some space, then try again."
      action={{ label: 'Retry', onPress: () => setStatus('loading') }}
    />
  );
}

export function createApp(services: Services): ComponentType {
  setServices(services);
  void SplashScreen.preventAutoHideAsync();

  return function App() {
    return (
      <GestureHandlerRootView>
        <SafeAreaProvider>
          <QueryClientProvider client={queryClient}>
            <AppLoader />
          </QueryClientProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    );
  };
}
