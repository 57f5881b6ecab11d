import { defineConfig, globalIgnores } from 'eslint/config';
import expoConfig from 'eslint-config-expo/flat.js';
import jest from 'eslint-plugin-jest';
import globals from 'globals';

const TEST_FILES = ['**/*.test.{ts,tsx}', 'tests/**'];

/** Each layer of mobile/src imports only the layers after it. */
const MOBILE_LAYERS = ['navigation', 'screens', 'components', 'hooks', 'context', 'lib', 'services'];

const mobileLayerZones = MOBILE_LAYERS.slice(1).map((layer, index) => ({
  target: `./mobile/src/${layer}`,
  from: MOBILE_LAYERS.slice(0, index + 1).map((upperLayer) => `./mobile/src/${upperLayer}`),
}));

const workspaceZones = [
  { target: './domain', from: ['./mobile', './functions', './dev', './tests'] },
  { target: './functions', from: ['./mobile', './dev', './tests'] },
  { target: './mobile', from: ['./functions', './dev', './tests'] },
  { target: './dev', from: ['./tests'] },
];

const HERMES_MESSAGE = 'Not available in Hermes on every platform.';

export default defineConfig([
  globalIgnores(['**/dist/', '**/.expo/', 'screenshots/', 'test-results/']),
  expoConfig,
  {
    languageOptions: { globals: globals.node },
    settings: { 'import/ignore': ['node_modules'], 'import/internal-regex': '^@lotmark/' },
    rules: {
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/order': [
        'error',
        {
          groups: ['builtin', ['external', 'internal'], ['parent', 'sibling', 'index']],
          'newlines-between': 'always',
          alphabetize: { order: 'asc' },
        },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/consistent-type-assertions': ['error', { assertionStyle: 'never' }],
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      'import/no-restricted-paths': ['error', { zones: [...workspaceZones, ...mobileLayerZones] }],
    },
  },
  {
    files: ['{domain,mobile}/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      'no-console': 'error',
      'no-restricted-globals': ['error', { name: 'crypto', message: 'Use expo-crypto.' }],
      'no-restricted-imports': [
        'error',
        { name: 'date-fns', message: 'Import date-fns/<function>: Metro bundles the whole index.' },
        {
          name: '@expo/vector-icons',
          message: 'Import @expo/vector-icons/Ionicons: the index bundles every font.',
        },
      ],
      'no-restricted-properties': [
        'error',
        ...['toSorted', 'formatToParts'].map((property) => ({ property, message: HERMES_MESSAGE })),
        ...['PluralRules', 'RelativeTimeFormat', 'ListFormat'].map((property) => ({
          object: 'Intl',
          property,
          message: HERMES_MESSAGE,
        })),
      ],
      'no-restricted-syntax': [
        'error',
        { selector: 'Property[key.name=/^(notation|signDisplay)$/]', message: HERMES_MESSAGE },
      ],
    },
  },
  {
    files: ['**/*.test.{ts,tsx}'],
    extends: [jest.configs['flat/recommended']],
    rules: {
      'jest/expect-expect': ['error', { assertFunctionNames: ['expect', 'expect*', 'assert*', 'fc.assert'] }],
    },
  },
]);
