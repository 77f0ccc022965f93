import { useSyncExternalStore } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { RenderErrorFallback } from './components/RenderErrorFallback';
import { SnackbarProvider } from './components/Snackbar';
import { ServicesContext } from './hooks/useServices';
import { RootRoute } from './routes/RootRoute';
import type { Services } from './services/services';
import { ThemeProvider } from './theme/ThemeProvider';

export function App({ services }: { services: Services }) {
  const { appearance } = services.device;
  // `createServices` applies the user's theme as the override of `appearance`.
  const colorScheme = useSyncExternalStore(appearance.subscribe, appearance.getColorScheme);

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <ServicesContext value={services}>
          <ThemeProvider colorScheme={colorScheme}>
            <ErrorBoundary FallbackComponent={RenderErrorFallback}>
              <SnackbarProvider>
                <RootRoute />
              </SnackbarProvider>
            </ErrorBoundary>
          </ThemeProvider>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
