import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  type Theme,
} from '@react-navigation/native';
import {useMemo, type ReactElement, type ReactNode} from 'react';
import {StatusBar} from 'react-native';
import {ClubsContext} from '../components/ClubsContext';
import {PortalHost} from '../components/PortalHost';
import {
  useThemeColors,
  useThemeScheme,
} from '../components/theme/ThemeProvider';
import {useClubRecords} from '../hooks/games/useReferenceData';
import {linking} from './linking';
import {navigationRef} from './navigationRef';
import {RootNavigator} from './RootNavigator';

function useNavigationTheme(): Theme {
  const scheme = useThemeScheme();
  const {background} = useThemeColors();
  return useMemo(() => {
    const baseTheme = scheme === 'dark' ? DarkTheme : DefaultTheme;
    return {...baseTheme, colors: {...baseTheme.colors, background}};
  }, [scheme, background]);
}

export function AppNavigation({
  children,
}: {
  children?: ReactNode;
}): ReactElement {
  const theme = useNavigationTheme();
  const clubRecords = useClubRecords();
  return (
    <NavigationContainer
      ref={navigationRef}
      theme={theme}
      linking={linking}
      documentTitle={{enabled: false}}>
      <StatusBar barStyle={theme.dark ? 'light-content' : 'dark-content'} />
      <ClubsContext.Provider value={clubRecords}>
        <PortalHost>
          <RootNavigator />
          {children}
        </PortalHost>
      </ClubsContext.Provider>
    </NavigationContainer>
  );
}
