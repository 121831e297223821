import {vars} from 'nativewind';
import {
  createContext,
  useContext,
  type ReactElement,
  type ReactNode,
} from 'react';
import {useColorScheme, View} from 'react-native';

import {
  THEME_COLORS,
  type ColorScheme,
  type ThemeColors,
} from '../../constants/colors';

export type ThemePreference = 'system' | ColorScheme;

interface ThemeProviderProps {
  preference: ThemePreference;
  children: ReactNode;
}

function createColorVariables(colors: ThemeColors): ReturnType<typeof vars> {
  return vars(
    Object.fromEntries(
      Object.entries(colors).map(([token, hex]) => [`--color-${token}`, hex]),
    ),
  );
}

const COLOR_VARIABLES = {
  light: createColorVariables(THEME_COLORS.light),
  dark: createColorVariables(THEME_COLORS.dark),
};

const ColorSchemeContext = createContext<ColorScheme>('light');

/** Applies a colour scheme to its subtree and fills its parent. Providers can be nested. */
export function ThemeProvider({
  preference,
  children,
}: ThemeProviderProps): ReactElement {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = preference === 'system' ? systemScheme : preference;

  return (
    <ColorSchemeContext.Provider value={scheme}>
      <View className="flex-1" style={COLOR_VARIABLES[scheme]}>
        {children}
      </View>
    </ColorSchemeContext.Provider>
  );
}

export function useThemeScheme(): ColorScheme {
  return useContext(ColorSchemeContext);
}

/** Returns hex values for props that take no class, such as SVG fills. */
export function useThemeColors(): ThemeColors {
  return THEME_COLORS[useThemeScheme()];
}
