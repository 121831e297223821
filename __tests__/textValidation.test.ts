import {createTextSchema, findTextError} from '../src/validation/text';

const FAMILY_EMOJI = '👨‍👩‍👧‍👦';
const LIMITS = {minLength: 2, maxLength: 20};

it.each([
  ['20 family emoji', FAMILY_EMOJI.repeat(20), null],
  ['21 family emoji', FAMILY_EMOJI.repeat(21), 'too_long'],
  ['20 decomposed kana', 'カ\u3099'.repeat(20), null],
  ['one character between spaces', '\u3000あ ', 'too_short'],
  ['only whitespace', ' \u3000\n', 'required'],
  ['only invisible characters', '\u200B\u3164\u2800', 'required'],
  ['NUL', 'ab\0c', 'invalid'],
  ['clusters over the byte cap', `ax${'\u0301'.repeat(400)}`, 'too_long'],
])('validates %s', (_description, input, expectedCode) => {
  expect(findTextError(input, LIMITS)).toBe(expectedCode);
});

it('accepts blank text when minLength is 0', () => {
  expect(createTextSchema({minLength: 0, maxLength: 5}).parse(' ')).toBe('');
});

it('outputs trimmed NFC text', () => {
  expect(createTextSchema(LIMITS).parse('\u3000カ\u3099チ \n')).toBe('ガチ');
});
