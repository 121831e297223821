import './global.css';
import './src/i18n';
import {QueryClientProvider} from '@tanstack/react-query';
import {useEffect, type ReactElement, type ReactNode} from 'react';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {KeyboardProvider} from 'react-native-keyboard-controller';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {PhotoBaseUrlContext} from './src/components/PhotoBaseUrlContext';
import {PhraseRendererContext} from './src/components/PhraseRendererContext';
import {ThemeProvider} from './src/components/theme/ThemeProvider';
import {ToastHost} from './src/components/ToastHost';
import {useAppStartup} from './src/hooks/session/useAppStartup';
import {AppNavigation} from './src/navigation/AppNavigation';
import {ErrorBoundary} from './src/screens/common/ErrorBoundary';
import {LaunchScreen} from './src/screens/common/LaunchScreen';
import {ServicesContext, type AppServices} from './src/services/appServices';
import {usePreferencesStore} from './src/store/preferences';
import {queryClient} from './src/store/queryClient';

interface AppProps {
  /** The server's address, without a trailing slash. */
  apiUrl: string;
  services: AppServices;
  /** Rendered above the screens. */
  children?: ReactNode;
}

export function App({apiUrl, services, children}: AppProps): ReactElement {
  const isReady = useAppStartup(apiUrl, services);
  const theme = usePreferencesStore(state => state.theme);

  useEffect(() => services.setSystemTheme(theme), [services, theme]);

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <QueryClientProvider client={queryClient}>
            <ServicesContext.Provider value={services}>
              <PhotoBaseUrlContext.Provider value={apiUrl}>
                <PhraseRendererContext.Provider value={services.renderPhrases}>
                  <ThemeProvider preference={theme}>
                    <ErrorBoundary>
                      {isReady ? (
                        <AppNavigation>{children}</AppNavigation>
                      ) : (
                        <LaunchScreen />
                      )}
                    </ErrorBoundary>
                    <ToastHost />
                  </ThemeProvider>
                </PhraseRendererContext.Provider>
              </PhotoBaseUrlContext.Provider>
            </ServicesContext.Provider>
          </QueryClientProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
