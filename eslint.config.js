const expo = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const typescript = require('typescript-eslint');

const TESTS = ['**/*.test.{ts,tsx}', 'app/test/**'];

const ban = (regex, message, more) => ({ regex, message, ...more });
const workspaces = (...names) =>
  ban(
    `^(@porchlight/(${names.join('|')})(/|$)|(\\.\\./)+(${names.join('|')})/src)`,
    'The app and the server import only the domain, and only tests import dev/.',
  );
const noNode = ban('^node:', 'This runs on phones.');
const noReact = ban('^(react|expo|@expo|@react-|nativewind)', 'This also runs under plain Node.');
const importRule = (files, patterns) => ({
  files,
  ignores: TESTS,
  rules: { '@typescript-eslint/no-restricted-imports': ['error', { patterns }] },
});

// Top to bottom. A layer imports only from those below it, though any may name another's types.
const LAYERS = [
  'app',
  'screens',
  'layouts|components',
  'hooks',
  'client',
  'stores',
  'sync',
  'services',
  'api',
  'platform',
  'theme',
];
const PLAIN_LAYERS = ['client', 'stores', 'sync', 'services', 'api'];

const layerRules = LAYERS.map((layer, index) =>
  importRule(
    layer.split('|').map((folder) => `app/src/${folder}/**`),
    [
      workspaces('server', 'dev'),
      noNode,
      ...(PLAIN_LAYERS.includes(layer) ? [noReact] : []),
      ...LAYERS.slice(0, index).map((above) =>
        ban(`^(\\.\\./)+(${above})(/|$)`, 'A layer imports only from those below it.', {
          allowTypeImports: true,
        }),
      ),
    ],
  ),
);

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', '**/.data', '**/test-results', 'app/android', 'app/ios']),
  expo,
  { files: ['**/*.{ts,tsx}'], rules: typescript.configs.strict.at(-1).rules },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
      '@typescript-eslint/no-namespace': ['error', { allowDeclarations: true }],
      '@typescript-eslint/no-empty-object-type': [
        'error',
        { allowInterfaces: 'with-single-extends' },
      ],
    },
  },
  {
    // The compiler and the test runners already refuse a wrong import, and far faster.
    rules: Object.fromEntries(
      [
        'no-unresolved',
        'namespace',
        'named',
        'default',
        'export',
        'no-named-as-default',
        'no-named-as-default-member',
      ].map((rule) => [`import/${rule}`, 'off']),
    ),
  },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly', jest: 'readonly' } } },
  importRule(['domain/src/**'], [workspaces('app', 'server', 'dev'), noNode, noReact]),
  importRule(['server/src/**', 'app/index.ts', 'app/src/*'], [workspaces('app', 'server', 'dev')]),
  layerRules,
  {
    // Its inner loops index flat arrays, where a check on every read would double the time.
    files: ['domain/src/ordering/**'],
    rules: { '@typescript-eslint/no-non-null-assertion': 'off' },
  },
  // Playwright reads a fixture's needs from its first parameter, even when there are none.
  { files: ['e2e/**'], rules: { 'no-empty-pattern': 'off' } },
  {
    files: ['{app,domain}/src/**'],
    ignores: [...TESTS, '**/*.web.{ts,tsx}'],
    rules: {
      'no-console': 'error',
      'no-restricted-syntax': [
        'error',
        ...['JSXText[value=/\\S|^ +$/]', 'JSXExpressionContainer > Literal'].map((text) => ({
          selector: `JSXElement[openingElement.name.name!="Text"] > ${text}`,
          message: 'A phone draws text only inside a Text.',
        })),
      ],
      'no-restricted-globals': ['error', { name: 'crypto', message: 'Hermes has none.' }],
      'no-restricted-properties': [
        'error',
        ...[
          { property: 'toSorted' },
          { object: 'Object', property: 'groupBy' },
          { object: 'Map', property: 'groupBy' },
        ].map((missing) => ({ ...missing, message: 'Hermes has none.' })),
      ],
    },
  },
]);
