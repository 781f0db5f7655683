const expo = require('eslint-config-expo/flat');
const prettier = require('eslint-config-prettier');
const { defineConfig } = require('eslint/config');

/** Top to bottom. A folder imports only from its own row and the rows below it. */
const LAYERS = [
  ['test', 'bench'],
  ['dev'],
  ['index.ts'],
  ['platform'],
  ['start.tsx', 'routes.ts'],
  ['app'],
  ['feature'],
  ['components'],
  ['hooks'],
  ['store'],
  ['services'],
  ['db'],
  ['formula', 'helpers'],
  ['schemas'],
  ['constants', 'locales', 'assets'],
];
const SHARED_WITH_SERVER = ['schemas', 'helpers', 'constants', 'locales'];
const TESTS = ['**/*.test.{ts,tsx}', 'test/**', 'bench/**', 'server/test/**'];

const zones = [
  ...LAYERS.slice(1).map((row, above) => ({ target: row, from: LAYERS.slice(0, above + 1).flat() })),
  { target: LAYERS.slice(2).flat(), from: 'server' },
  { target: 'server', from: LAYERS.flat().filter((folder) => !SHARED_WITH_SERVER.includes(folder)) },
];

const message = 'Hermes, the engine on phones, lacks this.';
const missingOnHermes = [
  { property: 'toSorted', message },
  { property: 'groupBy', object: 'Object', message },
  { property: 'groupBy', object: 'Map', message },
  ...['DisplayNames', 'ListFormat', 'Locale', 'RelativeTimeFormat', 'Segmenter', 'supportedValuesOf'].map(
    (property) => ({ object: 'Intl', property, message })
  ),
];

/** Words that are written into a screen: as its content, as a property that is shown or read out, or as a message. */
const WORDS = String.raw`:matches(Literal[raw=/^['"]/][value=/\p{L}/u], TemplateLiteral:has(> TemplateElement[value.cooked=/\p{L}/u]))`;
const SHOWN = '/(label|title|(?<!enterKey)hint|text|placeholder|question|description|message|^aside|^alt)$/i';
const literalText = [
  String.raw`JSXText[value=/\p{L}/u]`,
  ...[
    ':matches(JSXElement, JSXFragment) > JSXExpressionContainer',
    `JSXAttribute[name.name=${SHOWN}]`,
    `JSXAttribute[name.name=${SHOWN}] > JSXExpressionContainer`,
    `Property[key.name=${SHOWN}]`,
    'CallExpression[callee.name=/^(toast|askToDelete)$/]',
  ].flatMap((place) => [
    `${place} > ${WORDS}`,
    `${place} > :matches(ConditionalExpression, LogicalExpression) > ${WORDS}`,
  ]),
].map((selector) => ({ selector, message: 'Put this text in locales/en.json, and show it with t().' }));

module.exports = defineConfig([
  { ignores: ['**/dist', '**/.expo', 'android', 'ios', 'db/migrations', 'test-results'] },
  expo,
  prettier,
  {
    settings: { 'import/resolver': { typescript: { project: './tsconfig.json' } } },
    rules: { 'import/no-cycle': ['error', { ignoreExternal: true }] },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      'import/no-restricted-paths': ['error', { zones }],
      'no-restricted-properties': ['error', ...missingOnHermes],
    },
  },
  {
    files: ['{app,feature,components,hooks}/**/*.{ts,tsx}', 'platform/**/*.tsx'],
    ignores: TESTS,
    rules: { 'no-restricted-syntax': ['error', ...literalText] },
  },
  {
    files: ['{app,feature,components,hooks}/**/*.{ts,tsx}'],
    ignores: ['feature/shell/LanguageProvider.tsx'],
    rules: {
      'no-restricted-imports': [
        'error',
        { name: 'react-i18next', message: 'Use useWords, which is much quicker to mount.' },
        {
          name: 'react-native-paper',
          importNames: ['MD3LightTheme', 'MD3DarkTheme'],
          message: 'This would bundle all of Paper.',
        },
      ],
    },
  },
  {
    files: ['{services,db,formula,helpers,schemas,constants,locales}/**/*.ts'],
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [{ regex: '^@?(react|expo)', message: 'This layer runs without React and Expo.' }] },
      ],
    },
  },
  {
    files: ['dev/entry.tsx', 'locales/index.ts', 'tailwind.config.ts', 'test/phone/**'],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly', __filename: 'readonly' } } },
]);
