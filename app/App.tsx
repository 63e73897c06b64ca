import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { ToastHost } from '../src/components/common/ToastHost';
import { ThemeProvider } from '../src/components/layout/ThemeProvider';
import { AdaptersContext } from '../src/hooks/useAdapters';
import { ServicesContext, type Services } from '../src/hooks/useServices';
import type { Adapters } from '../src/models/adapters';
import { CrashScreen } from './CrashScreen';
import { RootNavigator } from './RootNavigator';

const FONTS = {
  Inter_400Regular,
  Inter_500Medium,
  Inter_600SemiBold,
  Inter_700Bold,
  ...Ionicons.font,
};

interface AppProps {
  adapters: Adapters;
  services: Services;
}

export function App({ adapters, services }: AppProps) {
  const [areFontsLoaded, fontError] = useFonts(FONTS);
  if (!areFontsLoaded && !fontError) return null;

  return (
    <AdaptersContext value={adapters}>
      <ServicesContext value={services}>
        <QueryClientProvider client={services.queryClient}>
          <GestureHandlerRootView>
            <SafeAreaProvider>
              <ThemeProvider>
                <StatusBar style="auto" />
                <ErrorBoundary FallbackComponent={CrashScreen}>
                  <RootNavigator />
                </ErrorBoundary>
                <ToastHost />
              </ThemeProvider>
            </SafeAreaProvider>
          </GestureHandlerRootView>
        </QueryClientProvider>
      </ServicesContext>
    </AdaptersContext>
  );
}
