const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

const TEST_FILES = ['**/__tests__/**', 'test/**'];

const DEVICE_LIBRARIES = {
  regex:
    '^(react-native-ble-plx|@rnmapbox/|@react-native-async-storage/|expo-(?!font|linear-gradient|status-bar))',
  message: 'Import device libraries in src/adapters/native/ only.',
};
const NATIVE_ADAPTERS = {
  regex: '^\\..*/native/',
  message: 'Import native adapters in entry points only.',
};
const DEVELOPMENT_CODE = {
  regex: '^\\..*/(dev|test|bench)/',
  message: 'Production code must not import from dev/, test/ or bench/.',
};
const USER_INTERFACE = {
  regex:
    '^(react$|react-|@rneui/|@react-navigation/|zustand$)|/(hooks|components|screens|navigation)/',
  message: 'Services and repositories must not depend on React or the user interface.',
};
const SCREENS = { regex: '/screens/', message: 'Import screens in src/navigation/ only.' };
const NODE_AND_JEST = {
  regex: '^(node:|@jest/|@testing-library/)',
  message: 'Fakes also run in the simulator, which has neither Node nor Jest.',
};

function restrictImports(files, patterns) {
  return {
    files,
    ignores: ['**/__tests__/**'],
    rules: { 'no-restricted-imports': ['error', { patterns }] },
  };
}

const PRODUCTION_PATTERNS = [DEVICE_LIBRARIES, NATIVE_ADAPTERS, DEVELOPMENT_CODE];

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', 'android', 'ios', 'src/db/migrations', 'test-results']),
  expoConfig,
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      'no-empty': 'error',
      'import/order': [
        'error',
        {
          groups: [
            ['builtin', 'external'],
            ['parent', 'sibling'],
          ],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
      '@typescript-eslint/no-empty-object-type': [
        'error',
        { allowInterfaces: 'with-single-extends' },
      ],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
      'no-restricted-syntax': [
        'error',
        {
          selector:
            'CallExpression[callee.property.name=/[tT]ransaction$/] > :function[async=true]',
          message: 'A transaction callback must be synchronous: an async one commits on failure.',
        },
        {
          selector: 'Property[key.name="fontWeight"]',
          message: 'Set fontFamily instead: Android needs one font file per weight.',
        },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    files: ['src/**', 'App.tsx', 'index.ts'],
    rules: {
      'no-restricted-globals': ['error', '__DEV__', 'window', 'document'],
      'no-restricted-properties': [
        'error',
        { object: 'Intl', property: 'RelativeTimeFormat', message: 'Hermes lacks it.' },
        { object: 'Intl', property: 'Segmenter', message: 'Hermes lacks it.' },
      ],
    },
  },
  restrictImports(['src/**', 'App.tsx'], PRODUCTION_PATTERNS),
  restrictImports(['src/{hooks,components}/**'], [...PRODUCTION_PATTERNS, SCREENS]),
  restrictImports(['src/{services,db,store,utils}/**'], [...PRODUCTION_PATTERNS, USER_INTERFACE]),
  restrictImports(['src/adapters/native/**', 'index.ts'], [DEVELOPMENT_CODE, SCREENS]),
  restrictImports(['test/fakes/**'], [NODE_AND_JEST]),
]);
