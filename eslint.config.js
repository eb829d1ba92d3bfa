const reactNativeConfig = require('@react-native/eslint-config/flat');
const importPlugin = require('eslint-plugin-import');

const TEST_FILES = ['**/*.test.{ts,tsx}'];
const RELEASE_FILES = ['App.tsx', 'index.js', '{src,modules}/**/*.{ts,tsx}'];

const HERMES_MESSAGE = 'Hermes does not implement this, so it fails on phones.';

const HERMES_MISSING_PROPERTIES = [
  ...[
    'DisplayNames',
    'DurationFormat',
    'ListFormat',
    'Locale',
    'PluralRules',
    'RelativeTimeFormat',
    'Segmenter',
  ].map(property => ({ object: 'Intl', property })),
  { object: 'Array', property: 'fromAsync' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Object', property: 'groupBy' },
  { property: 'toSorted' },
].map(restriction => ({ ...restriction, message: HERMES_MESSAGE }));

const HERMES_MISSING_GLOBALS = ['Buffer', 'Iterator', 'Temporal', 'crypto'].map(
  name => ({ name, message: HERMES_MESSAGE }),
);

const BROWSER_GLOBALS = ['document', 'localStorage', 'window'].map(name => ({
  name,
  message: 'Browser globals do not exist on phones.',
}));

const RELEASE_SYNTAX = [
  {
    selector:
      'CallExpression[callee.property.name=/^(drop|every|filter|find|flatMap|forEach|map|reduce|some|take|toArray)$/]' +
      '[callee.object.callee.property.name=/^(entries|keys|matchAll|values)$/]' +
      ":not([callee.object.callee.object.name='Object'])",
    message:
      'Hermes has no iterator helpers. Spread the iterator into an array.',
  },
  {
    selector: "BinaryExpression[left.property.name='OS'][right.value='web']",
    message: 'Pass a stand-in from the dev entry instead of testing for web.',
  },
];

const COLOR_LITERAL_SYNTAX = [
  'Literal[value=/^(#([0-9a-f]{3,4}|[0-9a-f]{6}|[0-9a-f]{8})$|(rgb|hsl)a?\\(\\s*\\d)/i]',
  'Property[key.name=/^color$|Color$/] > Literal[value=/^(black|white)$/]',
].map(selector => ({
  selector,
  message: 'Use a colour token from src/constants.',
}));

const RELEASE_IMPORTS = [
  {
    regex: '^\\.{1,2}/(.*/)?(dev|test|e2e)/',
    message: 'Release code must not import development or test code.',
  },
  {
    regex: '^lucide-react-native(/icons)?$',
    allowTypeImports: true,
    message:
      'The barrel adds 2.7 MB of bytecode. Import lucide-react-native/icons/<name>.',
  },
];

/** The directories of `src/` in import order. Each may import only from later entries and its own. */
const LAYERS = [
  ['routes'],
  ['screens'],
  ['components'],
  ['hooks'],
  ['api'],
  ['store'],
  ['database'],
  ['services'],
  ['domain'],
  ['config', 'constants', 'types', 'utils', 'assets'],
];

const QUERY_IMPORTS = {
  regex: '^@tanstack/react-query$',
  importNamePattern:
    '^(use(Infinite)?Quer(y|ies)|useMutation|(infiniteQ|q)ueryOptions)$',
  message: 'Define queries and mutations in src/api.',
};

const DOMAIN_IMPORTS = {
  regex: '^(@?react|@?expo|@tanstack/|zustand|node:)',
  message: 'src/domain must not import React or I/O libraries.',
};

/** Route types and the generated API schema hold only types, so any layer may import them. */
const LAYER_ZONES = LAYERS.slice(1).map((directories, index) => ({
  target: directories.map(directory => `src/${directory}`),
  from: LAYERS.slice(0, index + 1)
    .flat()
    .map(directory => `src/${directory}`),
  except: ['types.ts', 'http/schema.ts'],
  message: 'A directory of src/ may import only those below it in LAYERS.',
}));

module.exports = [
  { ignores: ['android', 'build', 'ios', 'server', '**/.expo'] },
  // The project has no Flow code, and the Flow plugin does not run on ESLint 9.
  ...reactNativeConfig.filter(config => !config.plugins?.['ft-flow']),
  {
    linterOptions: { noInlineConfig: true },
    rules: {
      // `void promise` marks a promise as deliberately not awaited.
      'no-void': ['error', { allowAsStatement: true }],
      'no-warning-comments': 'error',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/ban-ts-comment': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  {
    files: ['test/**/*.js'],
    languageOptions: { globals: { jest: 'readonly' } },
  },
  {
    files: RELEASE_FILES,
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': ['error', { patterns: RELEASE_IMPORTS }],
      'no-restricted-globals': [
        'error',
        ...HERMES_MISSING_GLOBALS,
        ...BROWSER_GLOBALS,
      ],
      'no-restricted-properties': ['error', ...HERMES_MISSING_PROPERTIES],
      'no-restricted-syntax': [
        'error',
        ...RELEASE_SYNTAX,
        ...COLOR_LITERAL_SYNTAX,
      ],
    },
  },
  {
    files: ['src/constants/**/*.ts'],
    ignores: TEST_FILES,
    rules: { 'no-restricted-syntax': ['error', ...RELEASE_SYNTAX] },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    plugins: { import: importPlugin },
    settings: { 'import/resolver': { node: { extensions: ['.ts', '.tsx'] } } },
    rules: {
      'import/no-restricted-paths': [
        'error',
        { basePath: __dirname, zones: LAYER_ZONES },
      ],
    },
  },
  {
    files: ['src/{components,hooks,routes,screens,store}/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [...RELEASE_IMPORTS, QUERY_IMPORTS] },
      ],
    },
  },
  {
    files: ['src/domain/**/*.ts'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [...RELEASE_IMPORTS, DOMAIN_IMPORTS] },
      ],
    },
  },
];
