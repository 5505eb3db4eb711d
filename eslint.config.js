const { readdirSync } = require('node:fs');
const { join } = require('node:path');
const expoConfig = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');

/** Layers of src/, outermost first. A layer imports only from itself and from later entries. */
const LAYERS = [
  ['navigation'],
  ['features'],
  ['components', 'hooks'],
  ['services', 'theme', 'types'],
  ['store', 'storage'],
  ['platform'],
  ['domain'],
];

const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: layer.map((name) => `./src/${name}`),
  from: LAYERS.slice(0, index + 1).flatMap((names) => names.map((name) => `./src/${name}`)),
  message: 'This import runs against the layer order in docs/architecture.md.',
}));

const featureZones = readdirSync(join(__dirname, 'src/features')).map((name) => ({
  target: `./src/features/${name}`,
  from: './src/features',
  except: [`./${name}`],
  message: 'Features do not import each other; move shared code to components/, hooks/ or services/.',
}));

const isolationZones = [
  {
    target: './src/store',
    from: './src/store',
    message: 'Stores do not import each other; join them in a service.',
  },
  {
    target: ['./src/*.tsx', './src/!(platform)/**/*', './src/platform/*.{ts,tsx}'],
    from: ['./src/platform/native/**/*', './modules/**/*'],
    message: 'Only index.ts and dev/ import the native adapters.',
  },
];

const shippedCodeZone = {
  target: ['./src', './index.ts', './modules', './functions/src'],
  from: ['./dev', './test', './scripts'],
  message: 'Shipped code does not import dev/, test/ or scripts/.',
};

const deviceLibraryRestrictions = {
  patterns: [
    {
      regex: '^(expo$|expo-(?!image$|font$|status-bar$)|firebase|@rnmapbox/|@react-native-async-storage/)',
      message: 'Device libraries belong in src/platform/native/.',
    },
    {
      regex: '^(date-fns|@expo/vector-icons)$',
      message: 'Import by path: the root module inflates the bundle.',
    },
  ],
  paths: [
    {
      name: 'react-native',
      importNames: ['Alert', 'AppState', 'Appearance', 'Linking', 'Share', 'Vibration'],
      message: 'Use the matching interface in src/platform/, or ConfirmSheet in place of Alert.',
    },
  ],
};

const TEST_FILES = ['**/*.test.{ts,tsx}'];

module.exports = defineConfig([
  { ignores: ['**/dist/', '**/.expo/', 'ios/', 'android/', 'coverage/', 'test-results/'] },
  expoConfig,
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    languageOptions: { parserOptions: { projectService: true, tsconfigRootDir: __dirname } },
    rules: {
      '@typescript-eslint/await-thenable': 'error',
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-import-type-side-effects': 'error',
      '@typescript-eslint/ban-ts-comment': 'error',
      // The compiler checks these four, and each parses every imported package.
      'import/default': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/order': [
        'error',
        { alphabetize: { order: 'asc', caseInsensitive: true }, 'newlines-between': 'never' },
      ],
      'max-lines': ['error', { max: 300, skipBlankLines: true }],
      'no-nested-ternary': 'error',
    },
  },
  {
    files: ['{src,modules,functions/src}/**/*.{ts,tsx}', 'index.ts'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/no-unsafe-argument': 'error',
      '@typescript-eslint/no-unsafe-assignment': 'error',
      '@typescript-eslint/no-unsafe-member-access': 'error',
      '@typescript-eslint/no-unsafe-return': 'error',
      'import/no-restricted-paths': [
        'error',
        { basePath: __dirname, zones: [...layerZones, ...featureZones, ...isolationZones, shippedCodeZone] },
      ],
    },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: ['src/platform/native/**', ...TEST_FILES],
    rules: { 'no-restricted-imports': ['error', deviceLibraryRestrictions] },
  },
  {
    files: ['src/domain/**/*.ts'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            ...deviceLibraryRestrictions.patterns,
            { regex: '^(@?react|@?expo|zustand)', message: 'src/domain/ is pure TypeScript.' },
          ],
        },
      ],
    },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: ['src/theme/**', ...TEST_FILES],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Literal[value=/^(#[0-9a-f]{3,8}$|rgba?\\(|hsla?\\()/i]',
          message: 'Color literals belong in src/theme/.',
        },
      ],
    },
  },
]);
