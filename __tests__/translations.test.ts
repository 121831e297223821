import openApi from '../server/openapi.json';
import en from '../translations/en.json';
import ja from '../translations/ja.json';

function flattenEntries(value: unknown, prefix = ''): [string, string][] {
  return typeof value === 'string'
    ? [[prefix, value]]
    : Object.entries(value as object).flatMap(([key, child]) =>
        flattenEntries(child, `${prefix}.${key}`),
      );
}

/** Japanese has no singular form, so plural suffixes are ignored. */
function listKeys(resources: object): string[] {
  const keys = flattenEntries(resources).map(([key]) =>
    key.replace(/_(zero|one|other)$/, ''),
  );
  return [...new Set(keys)].sort();
}

it('has the same keys in Japanese and English', () => {
  expect(listKeys(en)).toEqual(listKeys(ja));
});

describe.each([
  ['ja', ja],
  ['en', en],
])('%s', (_language, resources) => {
  const {ErrorCode, FieldErrorCode} = openApi.components.schemas;

  it('translates every API error code', () => {
    expect(Object.keys(resources.errors.code)).toEqual(
      expect.arrayContaining(ErrorCode.enum),
    );
  });

  it('translates every field error code', () => {
    expect(Object.keys(resources.errors.field)).toEqual(
      expect.arrayContaining(FieldErrorCode.enum),
    );
  });

  it('has no empty text', () => {
    expect(flattenEntries(resources).filter(([, text]) => text === '')).toEqual(
      [],
    );
  });
});
