import { TrueSheetProvider } from '@lodev09/react-native-true-sheet';
import { loadAsync } from 'expo-font';
import { useEffect, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { ThemeProvider } from './components/shared/ThemeProvider';
import { ToastHost } from './components/ui';
import { ServicesContext } from './hooks/useServices';
import { AppNavigation } from './navigation/AppNavigation';
import { ErrorBoundary } from './navigation/ErrorBoundary';
import { AppErrorFallback } from './navigation/ErrorFallbacks';
import type { Services } from './services/createServices';
import { loadStoredState, runStartupTasks } from './services/startup';
import { FONT_ASSETS } from './theme/fontAssets';

export function App({ services }: { services: Services }) {
  const [isLoaded, setIsLoaded] = useState(false);

  useEffect(() => {
    // A font that fails to load falls back to the system's, and must not block the launch.
    void Promise.allSettled([loadAsync(FONT_ASSETS), loadStoredState(services)]).then(() =>
      setIsLoaded(true),
    );
  }, [services]);

  useEffect(() => {
    if (!isLoaded) return;
    services.platform.systemUi.hideSplashScreen();
    void runStartupTasks(services);
  }, [isLoaded, services]);

  // The splash screen shows until the theme and the lock state are known.
  if (!isLoaded) return null;
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ServicesContext value={services}>
          <ThemeProvider>
            <TrueSheetProvider>
              <ErrorBoundary Fallback={AppErrorFallback}>
                <AppNavigation />
              </ErrorBoundary>
            </TrueSheetProvider>
            <ToastHost />
          </ThemeProvider>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
