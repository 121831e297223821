import {loadDefaultJapaneseParser} from 'budoux';

const WORD_JOINER = '\u2060';
/** Kana and kanji. The middle dot U+30FB is excluded, so a line can break after it. */
const JAPANESE_LETTER =
  '[\\u3005\\u3041-\\u3096\\u30A1-\\u30FA\\u30FC\\u4E00-\\u9FFF]';
const JAPANESE_LETTER_PATTERN = new RegExp(JAPANESE_LETTER);
/** Matches a character that has a default break opportunity after it, inside a word. */
const BREAKABLE_CHARACTER_PATTERN = new RegExp(
  `${JAPANESE_LETTER}(?=${JAPANESE_LETTER}|\\w)|\\w(?=${JAPANESE_LETTER})`,
  'g',
);

const parser = loadDefaultJapaneseParser();

export function containsJapanese(text: string): boolean {
  return JAPANESE_LETTER_PATTERN.test(text);
}

/** Splits Japanese text at its phrase (bunsetsu) boundaries. */
export function splitPhrases(text: string): string[] {
  return parser.parse(text);
}

/** Concatenates `phrases`, with a U+2060 WORD JOINER at each break opportunity inside a phrase. */
export function joinWithWordJoiners(phrases: string[]): string {
  return phrases
    .map(phrase =>
      phrase.replace(BREAKABLE_CHARACTER_PATTERN, `$&${WORD_JOINER}`),
    )
    .join('');
}
