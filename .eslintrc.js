/** Directories of src/, top layer first. A layer may import only from itself and the layers below. */
const LAYERS = [
  ['platform'],
  ['app'],
  ['navigation'],
  ['screens'],
  ['features'],
  ['components'],
  ['context', 'theme'],
  ['save'],
  ['entitlement'],
  ['mediaFiles'],
  ['api'],
  ['database'],
  ['services'],
  ['domain', 'utils'],
];
const DIRECTORIES_WITHOUT_REACT = LAYERS.flat().slice(LAYERS.flat().indexOf('save'));

const layerZones = LAYERS.flatMap((layer, layerIndex) =>
  LAYERS.slice(0, layerIndex)
    .flat()
    .map(higherDirectory => ({
      target: layer.map(directory => `./src/${directory}`),
      from: `./src/${higherDirectory}`,
      except: higherDirectory === 'navigation' ? ['./routes.ts'] : [],
      message: 'Imports must point down the layers in docs/architecture.md.',
    })),
);

const ICON_BARREL = {
  name: 'lucide-react-native',
  allowTypeImports: true,
  message: 'The barrel adds 1.6 MB of bytecode. Import lucide-react-native/icons/<name>.',
};
const REACT_PACKAGES = {
  group: ['react', 'react-native*', '@react-*/*', '@tanstack/*'],
  message: 'This layer must not depend on React or React Native.',
};

const MISSING_IN_HERMES = 'Hermes or React Native does not implement it to the standard.';
const MISSING_GLOBALS = ['crypto', 'structuredClone', 'Iterator', 'TextDecoder', 'URL'];
const MISSING_PROPERTIES = [
  { property: 'toSorted' },
  { property: 'throwIfAborted' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Array', property: 'fromAsync' },
  { object: 'AbortSignal', property: 'any' },
  { object: 'AbortSignal', property: 'timeout' },
  { object: 'Intl', property: 'ListFormat' },
  { object: 'Intl', property: 'PluralRules' },
  { object: 'Intl', property: 'RelativeTimeFormat' },
  { object: 'Intl', property: 'Segmenter' },
];

const UNIT_TESTS = ['*.test.ts', '*.test.tsx'];

module.exports = {
  root: true,
  extends: '@react-native',
  plugins: ['import'],
  ignorePatterns: ['/android/', '/ios/', '/screenshots/', '/test-results/'],
  settings: {
    'import/resolver': { node: { extensions: ['.js', '.ts', '.tsx'] } },
  },
  rules: {
    'import/order': [
      'error',
      {
        groups: [
          ['builtin', 'external'],
          ['parent', 'sibling', 'index'],
        ],
        'newlines-between': 'always',
        alphabetize: { order: 'asc', caseInsensitive: true },
      },
    ],
  },
  overrides: [
    { files: ['*.mts'], parser: '@typescript-eslint/parser' },
    {
      files: ['src/**'],
      excludedFiles: UNIT_TESTS,
      rules: {
        'import/no-restricted-paths': [
          'error',
          { zones: [...layerZones, { target: './src', from: ['./dev', './test'] }] },
        ],
        '@typescript-eslint/no-explicit-any': 'error',
        '@typescript-eslint/no-restricted-imports': ['error', { paths: [ICON_BARREL] }],
        'no-restricted-globals': [
          'error',
          ...MISSING_GLOBALS.map(name => ({ name, message: MISSING_IN_HERMES })),
        ],
        'no-restricted-properties': [
          'error',
          ...MISSING_PROPERTIES.map(entry => ({ ...entry, message: MISSING_IN_HERMES })),
        ],
      },
    },
    {
      files: DIRECTORIES_WITHOUT_REACT.map(directory => `src/${directory}/**`),
      excludedFiles: UNIT_TESTS,
      rules: { 'no-restricted-imports': ['error', { patterns: [REACT_PACKAGES] }] },
    },
  ],
};
