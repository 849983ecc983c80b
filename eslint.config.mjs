import js from '@eslint/js';
import react from 'eslint-plugin-react';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';

const folders = (...names) => ({
  regex: `^(\\.\\.?/)+(${names.join('|')})/`,
  message: 'This folder is behind a wall: see docs/architecture.md.',
});

const NODE = { regex: '^node:', message: 'This code also runs on phones.' };

const PHONE_LIBRARIES = {
  regex:
    '^(@notifee/|@react-native-(firebase|community|async-storage|documents)/|@bam\\.tech/|@dr\\.pogodin/|react-native-(keychain|image-picker|permissions|share|keyboard-controller|background-fetch))',
  message:
    'Phone-only libraries stay in phone/, and are handed in as services.',
};

const SCREEN_LIBRARIES = {
  regex: '^(react|@react-|@rneui/)',
  message: 'This code also runs in Node, without screens.',
};

// people/roles.js imports nothing, and read permissions are stated in its terms.
const SUBJECTS = {
  regex: '^\\.\\./(?!time/|text/|people/roles\\.js)',
  message: 'Subjects import domain/records, so it cannot import them.',
};

const TRANSLATION_HOOK = {
  regex: '^react-i18next$',
  message: 'Import useTranslation from src/Context/Language.js.',
};

const wall = (files, ...patterns) => ({
  files,
  rules: { 'no-restricted-imports': ['error', { patterns }] },
});

const TOOLING = ['dev', 'test', 'bench'];
const DOMAIN_WALLS = [
  folders('src', 'server', 'phone', 'web', ...TOOLING),
  NODE,
  SCREEN_LIBRARIES,
  PHONE_LIBRARIES,
];
const APP_WALLS = [
  folders('server', 'phone', 'web', ...TOOLING),
  NODE,
  PHONE_LIBRARIES,
];

const onEveryDevice = Object.fromEntries(
  [
    'AbortController',
    'FormData',
    'TextEncoder',
    'console',
    'setTimeout',
    'clearTimeout',
    'setInterval',
    'clearInterval',
  ].map(name => [name, 'readonly']),
);

const ON_PHONES = ['{domain,src,phone}/**', 'index.js'];

const lacking = (object, properties) =>
  properties.map(property => ({
    object,
    property,
    message: 'Phones lack this: Hermes and React Native do not provide it.',
  }));

// Globals such as structuredClone, TextDecoder and crypto are left to no-undef.
const PHONES_LACK = [
  ...lacking(undefined, ['toSorted', 'toSpliced', 'formatToParts']),
  ...lacking(undefined, ['isWellFormed', 'toWellFormed', 'throwIfAborted']),
  ...lacking(undefined, ['difference', 'symmetricDifference']),
  ...lacking(undefined, ['isSubsetOf', 'isSupersetOf', 'isDisjointFrom']),
  ...lacking('Object', ['groupBy']),
  ...lacking('Map', ['groupBy']),
  ...lacking('Array', ['fromAsync']),
  ...lacking('Promise', ['try', 'withResolvers']),
  ...lacking('RegExp', ['escape']),
  ...lacking('Intl', ['RelativeTimeFormat', 'ListFormat', 'DisplayNames']),
  ...lacking('Intl', ['DurationFormat', 'Segmenter', 'Locale']),
  ...lacking('Intl', ['supportedValuesOf']),
];

const ITERATOR_HELPERS = {
  selector:
    'MemberExpression[property.name!="next"] > CallExpression.object[arguments.length=0][callee.property.name=/^(keys|values|entries)$/]',
  message: 'Hermes has no iterator helpers: spread it into an array first.',
};

const SET_METHODS = {
  selector:
    'CallExpression[callee.property.name=/^(union|intersection)$/][callee.object.name!="z"]',
  message: 'Hermes has no set operations.',
};

export default [
  { ignores: ['android/', 'ios/', 'dist/', 'data/', 'test-results/'] },
  js.configs.recommended,
  react.configs.flat.recommended,
  react.configs.flat['jsx-runtime'],
  reactHooks.configs['recommended-latest'],
  {
    settings: { react: { version: 'detect' } },
    linterOptions: { reportUnusedDisableDirectives: 'error' },
    rules: {
      eqeqeq: 'error',
      'no-shadow': 'error',
      'no-nested-ternary': 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'prefer-const': 'error',
      'react/prop-types': 'off',
      'react-hooks/exhaustive-deps': 'error',
    },
  },

  {
    files: [
      '{server,dev,test,bench,scripts}/**',
      '*.config.{js,mjs}',
      '.prettierrc.js',
    ],
    languageOptions: { globals: globals.node },
  },
  {
    files: ['{web,bench,dev/screens,test/browser}/**'],
    languageOptions: { globals: globals.browser },
  },
  {
    files: ['{src,phone}/**', 'index.js'],
    languageOptions: { globals: onEveryDevice },
  },
  { files: ['test/phone/**'], languageOptions: { globals: globals.jest } },
  // Fixtures name what they need by destructuring, even when that is nothing.
  { files: ['test/**'], rules: { 'no-empty-pattern': 'off' } },

  wall(['domain/**'], ...DOMAIN_WALLS, folders('commands', 'imports')),
  wall(['domain/{commands,imports}/**'], ...DOMAIN_WALLS),
  wall(['domain/records/**'], ...DOMAIN_WALLS, SUBJECTS),
  wall(['server/**'], folders('src', 'phone', 'web', ...TOOLING)),
  wall(['src/**'], ...APP_WALLS, TRANSLATION_HOOK),
  wall(['src/Context/Language.js'], ...APP_WALLS),
  wall(['src/{API,Controllers,Redux}/**'], ...APP_WALLS, SCREEN_LIBRARIES),
  wall(['phone/**', 'index.js'], folders('server', 'web', ...TOOLING), NODE),
  wall(['web/**'], folders('server', 'phone', ...TOOLING), NODE),
  {
    files: ON_PHONES,
    rules: {
      'no-restricted-globals': ['error', 'Iterator', 'FinalizationRegistry'],
      'no-restricted-properties': ['error', ...PHONES_LACK],
      'no-restricted-syntax': ['error', ITERATOR_HELPERS, SET_METHODS],
    },
  },
  {
    files: ['domain/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        ITERATOR_HELPERS,
        SET_METHODS,
        {
          selector:
            "NewExpression[callee.name='Date'][arguments.length=0], CallExpression[callee.name='moment'][arguments.length=0], MemberExpression[object.name='Date'][property.name='now'], MemberExpression[object.name='Math'][property.name='random']",
          message: 'Rules are pure: the time and new ids are handed to them.',
        },
      ],
    },
  },
];
