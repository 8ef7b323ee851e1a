import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useMemo } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { PaperProvider } from 'react-native-paper';

import { Toast } from '@/components/Toast';
import { useAppLifecycle } from '@/hooks/useAppLifecycle';
import type { Services } from '@/services/createServices';
import type { ScreenPlatform } from '@/types/platform';

import { fontAssets } from './config/fonts';
import { darkTheme, lightTheme } from './config/theme';
import { RootNavigator } from './navigation/RootNavigator';
import { StorageErrorScreen } from './storageError';
import { AppContext } from './store/appContext';
import { createClockStore } from './store/clockStore';
import { useSettings, useSnapshot } from './store/selectors';

interface AppProps {
  services: Services;
  screenPlatform: ScreenPlatform;
}

/** The entry point supplies the adapters and the safe-area insets. */
export function App({ services, screenPlatform }: AppProps) {
  const contextValue = useMemo(
    () => ({ services, screenPlatform, clockStore: createClockStore(services.clock) }),
    [services, screenPlatform],
  );
  return (
    <AppContext value={contextValue}>
      <ThemedApp />
    </AppContext>
  );
}

function ThemedApp() {
  useAppLifecycle();
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  const storeStatus = useSnapshot(({ status }) => status);
  const isReady = storeStatus !== 'loading' && (areFontsLoaded || fontError !== null);
  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  const systemScheme = useColorScheme();
  const { themePreference } = useSettings();
  const isDark = (themePreference === 'system' ? systemScheme : themePreference) === 'dark';
  const theme = isDark ? darkTheme : lightTheme;

  return (
    <GestureHandlerRootView style={[styles.root, { backgroundColor: theme.colors.background }]}>
      <KeyboardProvider>
        <PaperProvider theme={theme}>
          <StatusBar style={isDark ? 'light' : 'dark'} />
          {isReady && (storeStatus === 'ready' ? <RootNavigator /> : <StorageErrorScreen />)}
          <Toast />
        </PaperProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
