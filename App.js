// The providers and the navigator. The entry point passes in the services.
import Ionicons from '@expo/vector-icons/Ionicons';
import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { ConfirmDialogHost } from './src/components/feedback/ConfirmDialog.js';
import { RenderErrorBoundary } from './src/components/feedback/RenderErrorBoundary.js';
import { ToastHost } from './src/components/feedback/Toast.js';
import { useAppQueryClient } from './src/hooks/useAppQueryClient.js';
import { ServicesContext, useServices } from './src/hooks/useServices.js';
import { useSetting } from './src/hooks/useSettings.js';
import { AppNavigator } from './src/navigation/AppNavigator.js';
import { ThemeProvider, useTheme } from './src/theme/ThemeProvider.js';
import { FONT_ASSETS } from './src/theme/typography.js';

SplashScreen.preventAutoHideAsync();

function AppStatusBar() {
  const { StatusBar } = useServices().statusBar;
  return <StatusBar style={useTheme().colorScheme === 'dark' ? 'light' : 'dark'} />;
}

function AppContent() {
  return (
    <ThemeProvider appearance={useSetting('appearance')}>
      <AppStatusBar />
      <ToastHost>
        <ConfirmDialogHost>
          <RenderErrorBoundary>
            <BottomSheetModalProvider>
              <AppNavigator />
            </BottomSheetModalProvider>
          </RenderErrorBoundary>
        </ConfirmDialogHost>
      </ToastHost>
    </ThemeProvider>
  );
}

export function App({ services }) {
  const queryClient = useAppQueryClient(services);
  const [areFontsLoaded, fontError] = useFonts({ ...FONT_ASSETS, ...Ionicons.font });
  const [areServicesLoaded, setAreServicesLoaded] = useState(false);
  const isReady = areServicesLoaded && (areFontsLoaded || Boolean(fontError));

  useEffect(() => {
    services.load().then(() => setAreServicesLoaded(true));
  }, [services]);

  useEffect(() => {
    if (!isReady) return undefined;
    SplashScreen.hide();
    return services.start();
  }, [isReady, services]);

  if (!isReady) return null;
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <ServicesContext value={services}>
            <QueryClientProvider client={queryClient}>
              <AppContent />
            </QueryClientProvider>
          </ServicesContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
