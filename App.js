import { QueryClientProvider } from '@tanstack/react-query';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import SessionProvider from './auth/components/SessionProvider';
import ErrorBoundary from './common/components/ErrorBoundary';
import ToastProvider from './common/components/ToastProvider';
import { createQueryClient } from './common/connectivity/createQueryClient';
import { watchConnectivity } from './common/connectivity/watchConnectivity';
import { DependenciesContext } from './common/dependencies';
import { useAppFonts } from './common/theme/useAppFonts';
import { i18n } from './common/translations/i18n';
import OfflineAreasProvider from './explore/components/OfflineAreasProvider';
import AppNavigation from './navigation/AppNavigation';
import PlacesProvider from './places/components/PlacesProvider';
import DraftsProvider from './submissions/components/DraftsProvider';

SplashScreen.preventAutoHideAsync();

/** `dependencies` holds the configuration, the Firebase client and the device adapters. */
export default function App({ dependencies }) {
  const areFontsReady = useAppFonts();

  return (
    <GestureHandlerRootView>
      <StatusBar style="auto" />
      <SafeAreaProvider>
        <KeyboardProvider>
          <I18nextProvider i18n={i18n}>
            <ErrorBoundary onError={SplashScreen.hide}>
              <DataProviders dependencies={dependencies}>
                <ToastProvider>
                  {areFontsReady && <AppNavigation onReady={SplashScreen.hide} />}
                </ToastProvider>
              </DataProviders>
            </ErrorBoundary>
          </I18nextProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

function DataProviders({ dependencies, children }) {
  const [queryClient] = useState(createQueryClient);

  useEffect(() => watchConnectivity(dependencies.network), [dependencies]);

  return (
    <DependenciesContext value={dependencies}>
      <QueryClientProvider client={queryClient}>
        <SessionProvider>
          <PlacesProvider>
            <OfflineAreasProvider>
              <DraftsProvider>{children}</DraftsProvider>
            </OfflineAreasProvider>
          </PlacesProvider>
        </SessionProvider>
      </QueryClientProvider>
    </DependenciesContext>
  );
}
