import {countGraphemes as countClusters} from 'unicode-segmenter/grapheme';

// Unicode White_Space, as Rust's `str::trim` uses. `String.prototype.trim`
// differs from it in U+0085 and U+FEFF.
const WHITESPACE = /\p{White_Space}/u;
const VISIBLE_CHARACTER =
  /[^\p{White_Space}\p{Cc}\p{Default_Ignorable_Code_Point}\u2800]/u;

/** Trims `text` and applies NFC, as the server does before it stores text. */
export function normalizeText(text: string): string {
  let startIndex = 0;
  let endIndex = text.length;
  while (startIndex < endIndex && WHITESPACE.test(text[startIndex])) {
    startIndex += 1;
  }
  while (endIndex > startIndex && WHITESPACE.test(text[endIndex - 1])) {
    endIndex -= 1;
  }
  return text.slice(startIndex, endIndex).normalize('NFC');
}

/** Counts the grapheme clusters that a length limit applies to. */
export function countGraphemes(text: string): number {
  return countClusters(normalizeText(text));
}

export function countUtf8Bytes(text: string): number {
  return new TextEncoder().encode(text).length;
}

export function hasVisibleCharacter(text: string): boolean {
  return VISIBLE_CHARACTER.test(text);
}

/** Applies NFKC, lower case and whitespace removal, for addresses and codes. */
export function toLookupKey(text: string): string {
  return text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/\p{White_Space}/gu, '');
}
