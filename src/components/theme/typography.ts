import type {TextStyle} from 'react-native';

export const FONT_FAMILY = 'Poppins';

export const FONT_WEIGHTS = {
  regular: '400',
  semibold: '600',
  bold: '700',
} as const;

export const TEXT_VARIANTS = {
  hero: {fontSize: 56, lineHeight: 68, fontWeight: '700'},
  display: {fontSize: 28, lineHeight: 38, fontWeight: '700'},
  title: {fontSize: 20, lineHeight: 28, fontWeight: '700'},
  heading: {fontSize: 16, lineHeight: 24, fontWeight: '700'},
  body: {fontSize: 15, lineHeight: 22, fontWeight: '400'},
  label: {fontSize: 13, lineHeight: 18, fontWeight: '600'},
  caption: {fontSize: 12, lineHeight: 16, fontWeight: '400'},
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TEXT_VARIANTS;

/** Large variants scale less, so that a word of a heading still fits on one line. */
export const MAX_FONT_SCALES: Record<TextVariant, number> = {
  hero: 1.2,
  display: 1.4,
  title: 1.7,
  heading: 2,
  body: 2,
  label: 2,
  caption: 2,
};

/** The font scale limit of text in a container that cannot grow, such as the tab bar. */
export const COMPACT_FONT_SCALE = 1.2;

/** Text style of an input whose container draws the focus indicator. */
export const INPUT_TEXT_STYLE: TextStyle = {
  fontFamily: FONT_FAMILY,
  fontSize: 16,
  includeFontPadding: false,
  outlineStyle: 'solid',
  outlineWidth: 0,
};
