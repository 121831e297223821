/** @jest-environment node */
import {findBundleViolations} from '../../scripts/bundle-rules';

const VALID_BUNDLE = {
  sourcePaths: [
    'index.js',
    'src/utils/text.ts',
    'node_modules/library/dev/index.js',
  ],
  code: 'fetch("https://api.example.com")',
  bytecodeBytes: 8_000_000,
  apiUrl: 'https://api.example.com',
};

it('accepts a release bundle at the size limit', () => {
  expect(findBundleViolations(VALID_BUNDLE)).toEqual([]);
});

it.each([
  'dev/phone.tsx',
  'server/dev/assets/scenes/scene-0.jpg',
  'node_modules/react-native-web/dist/index.js',
])('rejects the module %s', sourcePath => {
  const sourcePaths = [...VALID_BUNDLE.sourcePaths, sourcePath];

  expect(findBundleViolations({...VALID_BUNDLE, sourcePaths})).toEqual([
    expect.stringContaining(sourcePath),
  ]);
});

it.each(['demo@tonaseki.example', 'tonaseki-demo'])(
  'rejects the test credential %s',
  credential => {
    const code = `${VALID_BUNDLE.code};"${credential}"`;

    expect(findBundleViolations({...VALID_BUNDLE, code})).toEqual([
      expect.stringContaining(credential),
    ]);
  },
);

it('rejects a source map whose paths are not relative to the project root', () => {
  expect(
    findBundleViolations({...VALID_BUNDLE, sourcePaths: ['/app/index.js']}),
  ).toEqual(['source map does not list index.js']);
});

it('rejects a bundle without the configured API URL', () => {
  expect(findBundleViolations({...VALID_BUNDLE, code: ''})).toEqual([
    expect.stringContaining('EXPO_PUBLIC_API_URL'),
  ]);
});

it('rejects bytecode above 8 MB', () => {
  expect(
    findBundleViolations({...VALID_BUNDLE, bytecodeBytes: 8_000_001}),
  ).toEqual([expect.stringContaining('got 8000001')]);
});
