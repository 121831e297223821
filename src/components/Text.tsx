import {useContext, useMemo, type ReactElement} from 'react';
import {
  Text as NativeText,
  StyleSheet,
  type TextProps as NativeTextProps,
} from 'react-native';

import type {ColorToken} from '../constants/colors';
import {containsJapanese, splitPhrases} from '../utils/phrases';
import {PhraseRendererContext} from './PhraseRendererContext';
import {useThemeColors} from './theme/ThemeProvider';
import {
  FONT_FAMILY,
  FONT_WEIGHTS,
  MAX_FONT_SCALES,
  TEXT_VARIANTS,
  type TextVariant,
} from './theme/typography';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorToken;
  /** Overrides the weight of `variant`. */
  weight?: keyof typeof FONT_WEIGHTS;
  /** Renders text that a user wrote without phrase wrapping. `selectable` and `numberOfLines` imply it. */
  isUserText?: boolean;
}

/** Shorter text fits on one line, and longer text reads better with an even right edge. */
const MIN_PHRASE_WRAP_LENGTH = 6;
const MAX_PHRASE_WRAP_LENGTH = 100;

function canWrapByPhrase(content: unknown): content is string {
  return (
    typeof content === 'string' &&
    content.length >= MIN_PHRASE_WRAP_LENGTH &&
    content.length <= MAX_PHRASE_WRAP_LENGTH &&
    containsJapanese(content)
  );
}

/**
 * Size, weight and colour come from props; `className` is for layout and alignment.
 * Japanese wraps between phrases, for which React Native has no option on either platform.
 */
export function Text({
  variant = 'body',
  color = 'text',
  weight,
  isUserText = false,
  style,
  children,
  ...props
}: TextProps): ReactElement {
  const colors = useThemeColors();
  const renderPhrases = useContext(PhraseRendererContext);
  const isVerbatim =
    isUserText || props.selectable || props.numberOfLines !== undefined;
  const phraseContent = useMemo(
    () =>
      renderPhrases && !isVerbatim && canWrapByPhrase(children)
        ? renderPhrases(splitPhrases(children))
        : null,
    [renderPhrases, isVerbatim, children],
  );

  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant]}
      lineBreakStrategyIOS="standard"
      // Screen readers get the text without its word joiners.
      accessibilityLabel={
        typeof phraseContent === 'string' ? String(children) : undefined
      }
      style={[
        styles.base,
        TEXT_VARIANTS[variant],
        {color: colors[color]},
        weight && {fontWeight: FONT_WEIGHTS[weight]},
        style,
      ]}
      {...props}>
      {phraseContent ?? children}
    </NativeText>
  );
}

const styles = StyleSheet.create({
  base: {fontFamily: FONT_FAMILY, includeFontPadding: false},
});
