import js from '@eslint/js';
import react from 'eslint-plugin-react';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';

const TESTS = ['**/tests/**'];
const COLOUR = '/^(#([0-9a-f]{3,4}|[0-9a-f]{6}|[0-9a-f]{8})$|(rgb|hsl)a?\\()/i';

const folders = (...names) => ({
  regex: `^(\\.\\./)+(${names.join('|')})/`,
  message: 'Imports run one way: see docs/architecture.md.',
});
const iconBarrel = { regex: '^@expo/vector-icons$', message: 'Import @expo/vector-icons/Ionicons: the index is huge.' };
const appLimits = [folders('backend'), iconBarrel, { regex: '^node:', message: 'The app does not run in Node.' }];
const serverLimits = [folders('mobile', 'demo', 'bench', 'scripts', 'tests')];

const mayNotImport = (files, patterns) => ({
  files: [files],
  ignores: TESTS,
  rules: { 'no-restricted-imports': ['error', { patterns }] },
});

export default [
  {
    ignores: ['dist', 'data', 'data-demo', 'test-results', 'playwright-report', 'mobile/{.expo,dist,ios,android}'],
  },
  js.configs.recommended,
  {
    linterOptions: { reportUnusedDisableDirectives: 'error' },
    languageOptions: { ecmaVersion: 'latest', globals: globals['shared-node-browser'] },
    rules: {
      eqeqeq: ['error', 'always', { null: 'ignore' }],
      'no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
      'no-var': 'error',
      'object-shorthand': 'error',
      'prefer-const': ['error', { destructuring: 'all' }],
    },
  },

  { ignores: ['domain/**', 'mobile/src/**'], languageOptions: { globals: globals.node } },
  // Callbacks given to page.evaluate run in the browser.
  { files: ['e2e/**', 'bench/**', 'scripts/**', '**/*.web.js'], languageOptions: { globals: globals.browser } },
  { files: ['mobile/tests/**'], languageOptions: { globals: globals.jest } },
  // Playwright reads a fixture's needs from its first parameter, which may be {}.
  { files: ['e2e/**'], rules: { 'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }] } },

  {
    files: ['mobile/**/*.js'],
    plugins: { react, 'react-hooks': reactHooks },
    settings: { react: { version: '19' } },
    languageOptions: {
      parserOptions: { ecmaFeatures: { jsx: true } },
      globals: {
        FileReader: 'readonly',
        __DEV__: 'readonly',
        cancelAnimationFrame: 'readonly',
        process: 'readonly',
        requestAnimationFrame: 'readonly',
        require: 'readonly',
      },
    },
    rules: {
      ...react.configs.flat.recommended.rules,
      ...react.configs.flat['jsx-runtime'].rules,
      'react/display-name': 'off',
      'react/no-unescaped-entities': 'off',
      'react/prop-types': 'off',
      'react-hooks/exhaustive-deps': 'error',
      'react-hooks/rules-of-hooks': 'error',
    },
  },
  {
    files: ['mobile/App.js', 'mobile/src/**'],
    ignores: ['mobile/src/constants/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: `Literal[value=${COLOUR}], TemplateElement[value.raw=${COLOUR}]`,
          message: 'Take colours from mobile/src/constants.',
        },
      ],
    },
  },
  {
    files: ['domain/**'],
    ignores: TESTS,
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector:
            'NewExpression[callee.name=Date][arguments.length=0], ' +
            'MemberExpression[object.name=/^Date(Time)?$/][property.name=now]',
          message: 'The domain has no clock: take the time as an argument.',
        },
      ],
    },
  },

  mayNotImport('domain/**', [folders('backend', 'mobile'), { regex: '^node:', message: 'The domain does no I/O.' }]),
  mayNotImport('backend/**', serverLimits),
  mayNotImport('backend/core/**', [...serverLimits, folders('api', 'schemas', 'crud', 'services')]),
  mayNotImport('backend/schemas/**', [...serverLimits, folders('api', 'crud', 'services')]),
  mayNotImport('backend/{crud,services,cli}/**', [...serverLimits, folders('api')]),
  mayNotImport('mobile/src/**', appLimits),
  mayNotImport('mobile/src/screens/**', [
    ...appLimits,
    { regex: '^react-native$', importNames: ['Platform'], message: 'Put what differs by platform in a .web.js twin.' },
  ]),
];
