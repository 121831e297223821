import {z} from 'zod';
import {
  countGraphemes,
  countUtf8Bytes,
  hasVisibleCharacter,
  normalizeText,
} from '../utils/text';

export interface TextLimits {
  /** In grapheme clusters. 0 accepts empty text. The default is 1. */
  minLength?: number;
  maxLength: number;
}

export type TextErrorCode = 'required' | 'invalid' | 'too_short' | 'too_long';

const MAX_BYTES_PER_GRAPHEME = 32;

/** Mirrors the server's `parse_text`. Returns null when `input` is valid. */
export function findTextError(
  input: string,
  {minLength = 1, maxLength}: TextLimits,
): TextErrorCode | null {
  const text = normalizeText(input);
  if (text.includes('\0')) {
    return 'invalid';
  }
  if (text === '' && minLength === 0) {
    return null;
  }
  if (!hasVisibleCharacter(text)) {
    return minLength === 0 ? 'invalid' : 'required';
  }
  const graphemeCount = countGraphemes(text);
  if (graphemeCount < minLength) {
    return 'too_short';
  }
  const isTooLong =
    graphemeCount > maxLength ||
    countUtf8Bytes(text) > maxLength * MAX_BYTES_PER_GRAPHEME;
  return isTooLong ? 'too_long' : null;
}

/** Outputs the normalized text. An issue's message is a translation key. */
export function createTextSchema(limits: TextLimits): z.ZodString {
  return z
    .string()
    .overwrite(normalizeText)
    .superRefine((text, context) => {
      const code = findTextError(text, limits);
      if (code !== null) {
        context.addIssue({code: 'custom', message: `errors.field.${code}`});
      }
    });
}
