import js from '@eslint/js';
import react from 'eslint-plugin-react';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';

const APP_FILES = ['index.js', 'App.js', 'src/**'];

const NO_DEV_CODE = {
  regex: '(^|/)(dev|test|bench)/|^@tich/dev-',
  message: 'Production code must not import from dev/, test/ or bench/.',
};
const NO_BACKEND = {
  regex: '(^|/)backend/|^@tich/backend|^firebase-(admin|functions)|^node:',
  message: 'The app shares code with the server only through @tich/domain.',
};
const NO_FIREBASE = {
  regex: '^@?firebase(/|$)',
  message: 'Only src/services/ may import Firebase.',
};
const NO_SERVICES = {
  regex: '(^|/)services/',
  message: 'Screens and components reach src/services/ through a hook.',
};
const NO_ADAPTERS = {
  regex: '(^|/)adapters/',
  message: 'An entry point passes the adapters to App; read them with useAdapters().',
};
const NO_APP = { regex: '(^|/)src/', message: 'backend/ is deployed without the app.' };
const NO_PLATFORM = {
  regex: '^(node:|firebase|react|expo)|/(services|store|middleware|gateways|utils)/',
  message: 'backend/domain/ runs on the server and on the phone, so it must be pure JavaScript.',
};

const NO_DEV_CHECK = {
  selector: 'Identifier[name=/^(__DEV__|NODE_ENV|FUNCTIONS_EMULATOR)$/]',
  message: 'Production code must not ask whether it runs in development.',
};
const COLOR_PATTERN = String.raw`/^#([0-9a-f]{3,4}|[0-9a-f]{6}|[0-9a-f]{8})$|(rgb|hsl)a?\(/i`;
const NO_COLOR_LITERAL = {
  selector: [
    `Literal[value=${COLOR_PATTERN}]`,
    `TemplateElement[value.raw=${COLOR_PATTERN}]`,
    'Property[key.name=/color$/i] > Literal[value=/^(white|black|red|green|blue|gr[ae]y)$/]',
  ].join(', '),
  message: 'Take colours from src/constants/theme.js.',
};

// The browser and Jest have more built-ins than a phone, so no test would notice a missing one.
// These globals are those of Hermes, React Native and Expo's runtime that Node also has.
const PHONE_GLOBAL_NAMES = [
  'AbortController',
  'AbortSignal',
  'atob',
  'btoa',
  'clearInterval',
  'clearTimeout',
  'console',
  'fetch',
  'performance',
  'queueMicrotask',
  'setInterval',
  'setTimeout',
  'structuredClone',
  'TextDecoder',
  'TextEncoder',
  'URL',
  'URLSearchParams',
];
const NOT_ON_PHONE = { message: 'Hermes lacks this built-in on iOS, Android or both.' };
const MISSING_GLOBALS = ['Atomics', 'FinalizationRegistry', 'Iterator', 'SharedArrayBuffer'];
const MISSING_PROPERTIES = [
  { object: 'Array', property: 'fromAsync' },
  { object: 'Intl', allowProperties: ['Collator', 'DateTimeFormat', 'NumberFormat'] },
  { object: 'Map', property: 'groupBy' },
  { object: 'Object', property: 'groupBy' },
  { property: 'formatToParts' },
  { property: 'throwIfAborted' },
  { property: 'toBase64' },
  { property: 'toSorted' },
];

const NO_ITERATOR_HELPER = {
  selector:
    'MemberExpression[property.name!="next"] > CallExpression.object' +
    '[callee.property.name=/^(entries|keys|matchAll|values)$/][callee.object.name!="Object"]',
  message: 'Hermes has no iterator helpers; spread the iterator into an array.',
};
const NO_UNICODE_SETS = { selector: 'Literal[regex.flags=/v/]', message: 'Hermes has no v flag.' };
const PRODUCTION_SYNTAX_RESTRICTIONS = [NO_DEV_CHECK, NO_ITERATOR_HELPER, NO_UNICODE_SETS];

function restrictImports(files, patterns) {
  return { files, rules: { 'no-restricted-imports': ['error', { patterns }] } };
}

export default [
  { ignores: ['**/build/', '**/dist/', '**/.expo/', 'android/', 'ios/', 'test-results/'] },
  js.configs.recommended,
  {
    languageOptions: { parserOptions: { ecmaFeatures: { jsx: true } } },
    plugins: { react },
    settings: { react: { version: 'detect' } },
    rules: {
      ...react.configs.recommended.rules,
      ...react.configs['jsx-runtime'].rules,
      'react/prop-types': 'off',
      eqeqeq: 'error',
      'no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
      'no-var': 'error',
      'object-shorthand': 'error',
      'prefer-const': 'error',
    },
  },
  {
    files: [...APP_FILES, 'dev/app/**'],
    plugins: { 'react-hooks': reactHooks },
    rules: { 'react-hooks/rules-of-hooks': 'error', 'react-hooks/exhaustive-deps': 'error' },
  },

  {
    ignores: [...APP_FILES, 'backend/domain/**', 'dev/app/**'],
    languageOptions: { globals: globals.nodeBuiltin },
  },
  {
    files: [...APP_FILES, 'backend/domain/**'],
    languageOptions: {
      globals: Object.fromEntries(PHONE_GLOBAL_NAMES.map((name) => [name, 'readonly'])),
    },
    rules: {
      'no-restricted-globals': [
        'error',
        ...MISSING_GLOBALS.map((name) => ({ name, ...NOT_ON_PHONE })),
      ],
      'no-restricted-properties': [
        'error',
        ...MISSING_PROPERTIES.map((entry) => ({ ...entry, ...NOT_ON_PHONE })),
      ],
    },
  },
  {
    files: [...APP_FILES, 'dev/app/**'],
    languageOptions: {
      globals: { process: 'readonly', require: 'readonly', requestAnimationFrame: 'readonly' },
    },
  },
  {
    // Playwright runs some functions of these tests in the page.
    files: [
      'dev/app/**',
      'test/{acceptance,screenshots}/**',
      'test/support/browser/**',
      'bench/**',
    ],
    languageOptions: { globals: globals.browser },
  },
  { files: ['test/native/**'], languageOptions: { globals: { ...globals.jest, ...globals.node } } },

  restrictImports(['backend/**'], [NO_DEV_CODE, NO_APP]),
  restrictImports(['backend/domain/**'], [NO_DEV_CODE, NO_APP, NO_PLATFORM]),
  restrictImports(APP_FILES, [NO_DEV_CODE, NO_BACKEND, NO_FIREBASE]),
  restrictImports(['src/services/**'], [NO_DEV_CODE, NO_BACKEND]),
  restrictImports(
    ['src/{screens,components}/**'],
    [NO_DEV_CODE, NO_BACKEND, NO_FIREBASE, NO_SERVICES, NO_ADAPTERS],
  ),
  {
    files: [...APP_FILES, 'backend/**'],
    rules: { 'no-restricted-syntax': ['error', ...PRODUCTION_SYNTAX_RESTRICTIONS] },
  },
  {
    files: APP_FILES,
    ignores: ['src/constants/**'],
    rules: {
      'no-console': ['error', { allow: ['error'] }],
      'no-restricted-syntax': ['error', ...PRODUCTION_SYNTAX_RESTRICTIONS, NO_COLOR_LITERAL],
    },
  },
];
