const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier');
const { defineConfig, globalIgnores } = require('eslint/config');
const globals = require('globals');

/** Each layer may import only the layers after it. */
const LAYERS = ['app', 'src/components', 'src/hooks', 'src/stores', 'src/services', 'src/models'];
const LEAF_DIRECTORIES = ['src/constants', 'src/i18n', 'src/utils', 'src/native'];

const importZones = [
  ...LAYERS.slice(1).map((layer, index) => ({
    target: layer,
    from: LAYERS.slice(0, index + 1),
    message: `Imports point one way: ${LAYERS.join(' → ')}.`,
  })),
  { target: LEAF_DIRECTORIES, from: LAYERS.slice(0, 4) },
  {
    target: [...LAYERS, 'src/constants', 'src/i18n', 'src/utils', 'map'],
    from: 'src/native',
    message: 'Only index.ts, dev/ and test/ import the native adapters.',
  },
  {
    target: ['index.ts', 'app', 'src', 'map'],
    from: ['dev', 'test', 'scripts'],
    message: 'Production code imports nothing from dev/, test/ or scripts/.',
  },
];

module.exports = defineConfig([
  globalIgnores([
    'server',
    '**/dist',
    '**/.expo',
    'assets',
    'dev/public',
    'android',
    'ios',
    '.cache',
    '**/*.generated.ts',
  ]),
  expoConfig,
  prettierConfig,
  {
    rules: {
      'import/no-restricted-paths': ['error', { zones: importZones }],
      // `npm run build:assets` writes the first; `npm run benchmark:app` installs the second.
      'import/no-unresolved': ['error', { ignore: ['/assets/generated/', '^minotor'] }],
      // The type checker covers these, in a fraction of the time.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-empty-object-type': [
        'error',
        { allowInterfaces: 'with-single-extends' },
      ],
    },
  },
  {
    files: ['test/**', '**/*.config.js'],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
    rules: {
      '@typescript-eslint/no-require-imports': 'off',
      // Playwright reads a fixture's dependencies from its destructured first parameter.
      'no-empty-pattern': 'off',
    },
  },
]);
