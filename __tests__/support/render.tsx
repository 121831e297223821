import '../../src/i18n';
import {NavigationContainer} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {QueryClientProvider} from '@tanstack/react-query';
import {cleanup, configure, render} from '@testing-library/react-native';
import type {ComponentType} from 'react';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {PortalHost} from '../../src/components/PortalHost';
import {ThemeProvider} from '../../src/components/theme/ThemeProvider';
import {ToastHost} from '../../src/components/ToastHost';
import {QUERY_ROOTS} from '../../src/hooks/queryKeys';
import {configureApi} from '../../src/services/api/config';
import type {Me} from '../../src/services/api/types';
import {
  ServicesContext,
  type AppServices,
} from '../../src/services/appServices';
import {queryClient} from '../../src/store/queryClient';
import {
  endSession,
  getSessionToken,
  useSessionStore,
} from '../../src/store/session';
import {createMe} from './createMe';
import {createServices} from './createServices';
import {API_URL} from './mockApi';

interface ScreenOptions {
  params?: object;
  /** Null renders the screen signed out. */
  me?: Me | null;
  services?: Partial<AppServices>;
}

const Stack = createNativeStackNavigator();

// The first render of a screen also transforms its modules.
configure({asyncUtilTimeout: 20_000});

// A garbage-collection timer would keep the Jest process alive.
const {queries, mutations} = queryClient.getDefaultOptions();
queryClient.setDefaultOptions({
  queries: {...queries, gcTime: Infinity, retry: false},
  mutations: {...mutations, gcTime: Infinity},
});

afterEach(async () => {
  cleanup();
  await endSession(createServices().tokenStorage);
});

/** Renders one screen inside the app's providers. Use `mockApi` for its requests. */
export function renderScreen(
  Screen: ComponentType<never>,
  {params, me = createMe(), services}: ScreenOptions = {},
) {
  configureApi({
    baseUrl: API_URL,
    getToken: getSessionToken,
    onError: () => {},
  });
  if (me !== null) {
    useSessionStore.setState({session: {token: 'token-1', userId: me.user_id}});
    queryClient.setQueryData(QUERY_ROOTS.me, me);
  }
  return render(
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <QueryClientProvider client={queryClient}>
          <ServicesContext.Provider value={createServices(services)}>
            <ThemeProvider preference="light">
              <NavigationContainer>
                <PortalHost>
                  <Stack.Navigator screenOptions={{headerShown: false}}>
                    <Stack.Screen
                      name="Screen"
                      component={Screen}
                      initialParams={params}
                    />
                  </Stack.Navigator>
                </PortalHost>
              </NavigationContainer>
              <ToastHost />
            </ThemeProvider>
          </ServicesContext.Provider>
        </QueryClientProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>,
  );
}
