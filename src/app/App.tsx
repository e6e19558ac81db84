import { QueryClientProvider, QueryErrorResetBoundary } from '@tanstack/react-query';
import { useState } from 'react';
import { StatusBar } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { ErrorBoundary } from './ErrorBoundary';
import { StartUp } from './StartUp';
import { SnackbarProvider } from '../components/Snackbar';
import { ServicesContext } from '../context/ServicesContext';
import { createQueryClient } from '../features/library/queryClient';
import { usePreferences } from '../features/preferences/usePreferences';
import type { Services } from '../services/services';
import { useAppearance } from '../theme/appearance';
import { AppearanceProvider } from '../theme/AppearanceProvider';

function ThemedStatusBar() {
  return <StatusBar barStyle={useAppearance().isDark ? 'light-content' : 'dark-content'} />;
}

function ThemedApp() {
  const { themeMode, textSize, isLoading } = usePreferences();
  return (
    <AppearanceProvider themeMode={themeMode} textSize={textSize}>
      <ThemedStatusBar />
      <QueryErrorResetBoundary>
        {({ reset }) => (
          <ErrorBoundary onReset={reset}>
            <SnackbarProvider>
              <StartUp isAppearanceReady={!isLoading} />
            </SnackbarProvider>
          </ErrorBoundary>
        )}
      </QueryErrorResetBoundary>
    </AppearanceProvider>
  );
}

/** The entry point supplies the safe-area context. */
export function App({ services }: { services: Services }) {
  const [queryClient] = useState(createQueryClient);
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <ServicesContext value={services}>
          <QueryClientProvider client={queryClient}>
            <ThemedApp />
          </QueryClientProvider>
        </ServicesContext>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
