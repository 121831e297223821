export type ColorScheme = 'light' | 'dark';

const lightColors = {
  background: '#F3F4F6',
  surface: '#FFFFFF',
  'surface-muted': '#E9EAEE',
  border: '#E2E3E8',
  text: '#15171B',
  'text-muted': '#5C606A',
  inverse: '#15171B',
  'on-inverse': '#FFFFFF',
  accent: '#C3E35F',
  'on-accent': '#15171B',
  'accent-text': '#4A6A00',
  'accent-soft': '#EDF7CE',
  secondary: '#5257D6',
  'secondary-soft': '#EBECFE',
  like: '#C41C48',
  'like-soft': '#FFE4EA',
  premium: '#835A00',
  'premium-soft': '#FFF0CC',
  danger: '#BC2929',
  'danger-soft': '#FDE7E7',
  online: '#22A866',
  scrim: '#0B0C0E',
  'on-scrim': '#FFFFFF',
};

export type ColorToken = keyof typeof lightColors;
export type ThemeColors = Record<ColorToken, string>;

const darkColors: ThemeColors = {
  background: '#141619',
  surface: '#212429',
  'surface-muted': '#2C3036',
  border: '#33373E',
  text: '#F7F8FA',
  'text-muted': '#A6AAB3',
  inverse: '#F7F8FA',
  'on-inverse': '#15171B',
  accent: '#C3E35F',
  'on-accent': '#15171B',
  'accent-text': '#CDEA75',
  'accent-soft': '#2F3A17',
  secondary: '#A3A6FA',
  'secondary-soft': '#2B2D57',
  like: '#FF7C9B',
  'like-soft': '#47202B',
  premium: '#FBD27A',
  'premium-soft': '#42351A',
  danger: '#FF8583',
  'danger-soft': '#452124',
  online: '#3DCB82',
  scrim: '#0B0C0E',
  'on-scrim': '#FFFFFF',
};

/** The source of both the Tailwind colour classes and `useThemeColors()`. */
export const THEME_COLORS: Record<ColorScheme, ThemeColors> = {
  light: lightColors,
  dark: darkColors,
};

/** Scheme-independent colours of the logo and the illustrations. */
export const ARTWORK_COLORS = {
  night: '#141633',
  navy: '#1D1F45',
  indigo: '#5257D6',
  periwinkle: '#A3A6FA',
  sunset: '#FF9DB2',
  pink: '#FF7C9B',
  gold: '#FBD27A',
  lime: '#C3E35F',
  grass: '#7FBF45',
  grassLight: '#96D052',
  clay: '#E2A86F',
  white: '#FFFFFF',
  ink: '#15171B',
} as const;
