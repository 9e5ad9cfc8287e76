const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const typescriptEslint = require('typescript-eslint');

const MOBILE = 'apps/mobile';
const TEST_FILES = ['**/*.test.{ts,tsx}'];

/** From the highest layer to the lowest. A layer imports only those after it. */
const LAYERS = ['app', 'src/application', 'src/features', 'src/infrastructure', 'src/shared'];

const layerZones = LAYERS.map((layer, index) => ({
  target: `${MOBILE}/${layer}`,
  from: [...LAYERS.slice(0, index), 'dev', 'test', 'e2e'].map((path) => `${MOBILE}/${path}`),
}));

const MISSING_IN_HERMES = [
  ...[
    'Segmenter',
    'RelativeTimeFormat',
    'DisplayNames',
    'PluralRules',
    'ListFormat',
    'Locale',
    'supportedValuesOf',
  ].map((property) => ({ object: 'Intl', property })),
  { property: 'formatToParts' },
  { property: 'toSorted' },
].map((entry) => ({ ...entry, message: 'Hermes does not implement it on every platform.' }));

const typeCheckedRules = Object.assign(
  {},
  ...typescriptEslint.configs.recommendedTypeChecked.map((config) => config.rules),
);

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', 'apps/server', 'packages/types/src/api.ts']),
  expoConfig,
  {
    rules: {
      curly: ['error', 'multi-line'],
      'import/order': [
        'error',
        {
          groups: [
            ['builtin', 'external'],
            ['parent', 'sibling'],
          ],
          pathGroups: [{ pattern: '@dayleaf/**', group: 'external' }],
          'newlines-between': 'always',
        },
      ],
      // tsc reports these, and the rules would parse every imported package to do so.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  { files: ['**/*.config.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['**/*.{ts,tsx,mts}'],
    ignores: TEST_FILES,
    plugins: { '@typescript-eslint': typescriptEslint.plugin },
    languageOptions: {
      parser: typescriptEslint.parser,
      parserOptions: { project: `${MOBILE}/tsconfig.json`, tsconfigRootDir: __dirname },
    },
    rules: {
      ...typeCheckedRules,
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
      // An adapter over a synchronous API is `async` so that a throw becomes a rejection.
      '@typescript-eslint/require-await': 'off',
    },
  },
  {
    files: [`${MOBILE}/{app,src}/**/*.{ts,tsx}`, `${MOBILE}/index.ts`],
    ignores: TEST_FILES,
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones: layerZones }],
      'no-console': 'error',
      'no-restricted-globals': [
        'error',
        'window',
        'document',
        'localStorage',
        'navigator',
        '__DEV__',
      ],
      'no-restricted-properties': ['error', ...MISSING_IN_HERMES],
      'no-restricted-syntax': [
        'error',
        {
          selector: "BinaryExpression > Literal[value='web']",
          message: 'Browser code belongs in dev/.',
        },
        { selector: "ImportSpecifier[imported.name='Alert']", message: 'Use showDialog.' },
        {
          selector: "ImportDeclaration[source.value='date-fns']",
          message: 'Import date-fns/<function>: Metro bundles every module of the index.',
        },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              regex: '^zod($|/(?!v3$))',
              message: 'Import zod/v3: the other entry points bundle every locale.',
            },
          ],
        },
      ],
    },
  },
  {
    files: [`${MOBILE}/src/features/**/*.{ts,tsx}`],
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [{ regex: '^\\.\\./.*-screen$', message: 'Navigate to the route instead.' }] },
      ],
    },
  },
]);
