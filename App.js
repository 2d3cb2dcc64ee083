import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { ErrorBoundary } from './src/components/ErrorBoundary';
import { ToastHost } from './src/components/ToastHost';
import { useAccount } from './src/hooks/useAccount';
import { usePreferences } from './src/hooks/usePreferences';
import { ServicesContext } from './src/hooks/useServices';
import { useVisitReminders } from './src/hooks/useVisitReminders';
import { RootNavigator } from './src/navigation/RootNavigator';
import { createClient } from './src/stores/createClient';
import { createPreferencesStore } from './src/stores/preferencesStore';
import { ThemeProvider } from './src/theme';
import { fontFiles } from './src/theme/fontFiles';

SplashScreen.preventAutoHideAsync();

/**
 * @param {{adapters: import('./src/adapters/createDeviceAdapters').Adapters,
 *   navigationRef?: import('@react-navigation/native').NavigationContainerRef}} props
 */
export function App({ adapters, navigationRef }) {
  const [services] = useState(() => ({
    adapters,
    client: createClient(adapters),
    preferencesStore: createPreferencesStore(adapters.keyValueStorage),
  }));

  useEffect(() => {
    services.preferencesStore.persist.rehydrate();
    services.client.start();
    return () => {
      services.client.stop();
    };
  }, [services]);

  return (
    <ServicesContext value={services}>
      <GestureHandlerRootView>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <AppContent navigationRef={navigationRef} />
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </ServicesContext>
  );
}

/** Keeps the splash screen up until the fonts and the stored account have loaded. */
function AppContent({ navigationRef }) {
  const [areFontsLoaded, fontError] = useFonts(fontFiles);
  const { status } = useAccount();
  const isReady = (areFontsLoaded || fontError !== null) && status !== 'loading';

  const { theme } = usePreferences();
  const systemScheme = useColorScheme() === 'light' ? 'light' : 'dark';
  const scheme = theme === 'system' ? systemScheme : theme;

  useVisitReminders();
  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <ThemeProvider scheme={scheme}>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      <ErrorBoundary>
        <RootNavigator navigationRef={navigationRef} />
        <ToastHost />
      </ErrorBoundary>
    </ThemeProvider>
  );
}
