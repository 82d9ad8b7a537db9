const { defineConfig, globalIgnores } = require('eslint/config');
const expo = require('eslint-config-expo/flat');
const jest = require('eslint-plugin-jest');
const typescript = require('typescript-eslint');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**', 'e2e/**'];
const message = 'Hermes does not provide this API on both phones.';

const MISSING_GLOBALS = ['Buffer', 'crypto', 'Iterator', 'WebAssembly'];
const MISSING_METHODS = ['toSorted', 'toBase64', 'fromBase64', 'toHex', 'fromHex', 'formatToParts'];
const MISSING_INTL_CONSTRUCTORS = [
  'DisplayNames',
  'DurationFormat',
  'ListFormat',
  'Locale',
  'PluralRules',
  'RelativeTimeFormat',
  'Segmenter',
];

const UNSETTLED_COMMANDS = {
  regex: '(core|[.][.])/(orders|fulfilment)$',
  importNamePattern: '^((complete|cancel|revise)Order|closeOrderShort|record(Delivery|Return))$',
  message: 'Use its AndSettle command from core/workflows, which also updates the balance.',
};

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', '.cache', 'dev/public', 'test-results', 'android', 'ios']),
  expo,
  {
    rules: {
      // TypeScript and dependency-cruiser check imports, without parsing every dependency again.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly', __filename: 'readonly' } } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    extends: [typescript.configs.recommendedTypeChecked],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-import-type-side-effects': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
      '@typescript-eslint/switch-exhaustiveness-check': 'error',
    },
  },
  {
    files: ['index.tsx', 'src/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-globals': ['error', ...MISSING_GLOBALS.map((name) => ({ name, message }))],
      'no-restricted-imports': ['error', { patterns: [{ group: ['node:*'], message }] }],
      'no-restricted-properties': [
        'error',
        { object: 'Array', property: 'fromAsync', message },
        ...MISSING_METHODS.map((property) => ({ property, message })),
        ...MISSING_INTL_CONSTRUCTORS.map((property) => ({ object: 'Intl', property, message })),
      ],
      'no-restricted-syntax': [
        'error',
        { selector: 'Property[key.name=/^(signDisplay|notation)$/]', message },
      ],
    },
  },
  {
    files: ['{src/ui,src/core/workflows,bench,scripts}/**/*.{ts,tsx}'],
    ignores: [...TEST_FILES, 'src/core/workflows/settlement.ts'],
    rules: { '@typescript-eslint/no-restricted-imports': ['error', { patterns: [UNSETTLED_COMMANDS] }] },
  },
  { files: ['**/*.test.{ts,tsx}'], extends: [jest.configs['flat/recommended']] },
]);
