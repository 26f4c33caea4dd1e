const HERMES_MESSAGE = 'Hermes does not implement it on both platforms.';

const DOM_GLOBALS = [
  'alert',
  'document',
  'indexedDB',
  'localStorage',
  'location',
  'navigator',
  'window',
];
const GLOBALS_MISSING_IN_HERMES = ['crypto', 'structuredClone', 'TextDecoder'];
const PROPERTIES_MISSING_IN_HERMES = [
  { property: 'toSorted' },
  { property: 'formatToParts' },
  { object: 'Array', property: 'fromAsync' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Object', property: 'groupBy' },
];
const SYNTAX_MISSING_IN_HERMES = [
  'MemberExpression[object.name="Intl"][property.name!=/^(Collator|DateTimeFormat|NumberFormat)$/]',
  'Property[key.name="signDisplay"]',
  'Property[key.name="notation"][value.value="compact"]',
];

/** Rejects imports of development code and of the given src/ directories. */
const restrictImports = (...directories) => ({
  'no-restricted-imports': [
    'error',
    {
      paths: ['react-dom', 'react-native-web'],
      patterns: [
        {
          group: ['**/dev/**', '**/e2e/**'],
          message: 'The release must build without dev/ and e2e/.',
        },
        ...directories.map(directory => ({
          group: [`**/${directory}`, `**/${directory}/**`],
          message: `Imports run screens → features → services. This layer cannot import ${directory}/.`,
        })),
      ],
    },
  ],
});

module.exports = {
  root: true,
  extends: ['eslint:recommended', '@react-native'],
  env: { es2022: true },
  parserOptions: { ecmaVersion: 'latest' },
  ignorePatterns: ['*.d.ts', '/android/', '/coverage/', '/ios/', '/vendor/'],
  reportUnusedDisableDirectives: true,
  rules: {
    'no-unused-vars': [
      'error',
      { argsIgnorePattern: '^_', ignoreRestSiblings: true },
    ],
    'no-var': 'error',
    'prefer-const': 'error',
  },
  overrides: [
    {
      files: ['index.js', 'src/**'],
      excludedFiles: ['src/__tests__/**', 'dev/**', 'e2e/**', 'benchmarks/**'],
      rules: {
        ...restrictImports(),
        'no-console': ['error', { allow: ['error', 'warn'] }],
        'no-restricted-globals': [
          'error',
          ...DOM_GLOBALS.map(name => ({
            name,
            message: 'React Native has no DOM.',
          })),
          ...GLOBALS_MISSING_IN_HERMES.map(name => ({
            name,
            message: HERMES_MESSAGE,
          })),
        ],
        'no-restricted-properties': [
          'error',
          ...PROPERTIES_MISSING_IN_HERMES.map(property => ({
            ...property,
            message: HERMES_MESSAGE,
          })),
        ],
        'no-restricted-syntax': [
          'error',
          ...SYNTAX_MISSING_IN_HERMES.map(selector => ({
            selector,
            message: HERMES_MESSAGE,
          })),
          {
            selector:
              'BinaryExpression[left.object.name="Platform"][right.value="web"]',
            message: 'Inject browser behavior from dev/preview.',
          },
        ],
      },
    },
    {
      files: ['src/components/**', 'src/features/**'],
      rules: restrictImports('screens'),
    },
    {
      files: ['src/components/common/**', 'src/services/**'],
      rules: restrictImports('screens', 'features'),
    },
    {
      files: ['jest.setup.js', 'src/__tests__/**'],
      env: { jest: true, node: true },
    },
    {
      files: ['benchmarks/**', 'dev/**', 'e2e/**', '*.config.*'],
      env: { browser: true, node: true },
    },
    {
      files: ['e2e/**'],
      rules: {
        // Playwright requires `{}` as the parameter of a fixture without dependencies.
        'no-empty-pattern': [
          'error',
          { allowObjectPatternsAsParameters: true },
        ],
        // Playwright's `use` is not React's hook.
        'react-hooks/rules-of-hooks': 'off',
        'jest/valid-expect': ['error', { maxArgs: 2 }],
      },
    },
  ],
};
