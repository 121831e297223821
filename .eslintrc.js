/** Each layer may import only from the layers after it. */
const LAYERS = ['navigation', 'screens', 'hooks', 'store', 'services'];

const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: `./src/${layer}`,
  from: LAYERS.slice(0, index + 1).map(name => `./src/${name}`),
  message: `Dependencies point one way: ${LAYERS.join(' -> ')}.`,
}));

const componentZone = {
  target: './src/components',
  from: LAYERS.map(name => `./src/${name}`),
  message: 'Components must not depend on the API, stores or screens.',
};

const sharedCodeZone = {
  target: ['constants', 'i18n', 'utils', 'validation'].map(
    name => `./src/${name}`,
  ),
  from: LAYERS.map(name => `./src/${name}`),
  except: ['./api/types.ts'],
  message: "Shared code may import only the API's types from the layers.",
};

const releaseCodeZone = {
  target: ['./src', './App.tsx', './index.js'],
  from: ['./dev', './e2e', './__tests__'],
  message: 'Release code must not import development or test code.',
};

module.exports = {
  root: true,
  extends: ['@react-native', 'plugin:import/typescript'],
  plugins: ['import'],
  ignorePatterns: [
    'android/',
    'build/',
    'dev/dist/',
    'ios/',
    'server/',
    'src/services/api/schema.d.ts',
  ],
  settings: {
    'import/resolver': {typescript: true},
    'import/ignore': ['node_modules'],
  },
  rules: {
    'import/no-cycle': ['error', {ignoreExternal: true}],
    'import/no-restricted-paths': [
      'error',
      {zones: [...layerZones, componentZone, sharedCodeZone, releaseCodeZone]},
    ],
    'no-restricted-imports': [
      'error',
      {
        name: 'iconsax-react-native',
        message:
          'Import each icon by path; the index adds 4.4 MB to the bundle.',
      },
    ],
    'no-void': ['error', {allowAsStatement: true}],
    'react/no-unstable-nested-components': ['error', {allowAsProps: true}],
  },
  overrides: [
    {
      files: ['*.ts', '*.tsx'],
      rules: {
        '@typescript-eslint/ban-ts-comment': 'error',
        '@typescript-eslint/no-explicit-any': 'error',
      },
    },
    {
      files: ['App.tsx', '{src,dev}/**/*.{ts,tsx}'],
      rules: {
        '@typescript-eslint/explicit-function-return-type': 'error',
      },
    },
    {
      files: ['App.tsx', 'src/**'],
      rules: {
        'no-restricted-globals': [
          'error',
          'document',
          'localStorage',
          'location',
          'window',
        ],
      },
    },
    {
      files: ['*.mjs'],
      parserOptions: {ecmaVersion: 2022, sourceType: 'module'},
    },
    {
      files: ['scripts/**', 'e2e/**', '*.config.js', '*.mjs'],
      env: {node: true, es2022: true},
    },
    {files: ['__tests__/**', 'jest.setup.js'], env: {jest: true, node: true}},
  ],
};
