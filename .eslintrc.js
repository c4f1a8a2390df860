// Each directory of src/ may import only the directories listed for it.
const SHARED = ['utils', 'theme', 'localization', 'assets'];
const ALLOWED_IMPORTS = {
  components: [
    ...['navigation', 'hooks', 'common', 'store', 'services', 'http'],
    ...SHARED,
  ],
  navigation: ['components', 'hooks', 'common', 'store', 'services', ...SHARED],
  common: ['hooks', 'store', 'services', ...SHARED],
  hooks: ['navigation', 'store', 'services', 'http', ...SHARED],
  store: ['services', 'http', ...SHARED],
  services: SHARED,
  http: ['utils'],
  platform: ['utils'],
  utils: SHARED,
  theme: [],
  localization: [],
};
const SOURCE_DIRECTORIES = [...Object.keys(ALLOWED_IMPORTS), 'assets'];

const LEGACY_STORAGE = {
  name: '@react-native-async-storage/async-storage',
  importNames: ['default'],
  message:
    'The default export is the legacy store (6 MB cap, not atomic on iOS). Use platform.openStorage.',
};
const RESTRICTED_PACKAGES = [
  LEGACY_STORAGE,
  {name: 'lodash', message: 'Import one function: lodash/groupBy.'},
  {
    name: 'lucide-react-native',
    message: 'Import one icon: lucide-react-native/icons/check.',
  },
];
const DEVELOPMENT_CODE = {
  group: ['**/dev/**', '**/testing/**', '~testing/**'],
  message: 'Release code must not import dev/ or testing/.',
};

// The preview's browser has these; Hermes on a device may not.
const BROWSER_ONLY_PROPERTIES = [
  {property: 'toSorted'},
  {object: 'Map', property: 'groupBy'},
  {object: 'Object', property: 'groupBy'},
  {object: 'crypto', property: 'randomUUID'},
  ...['DisplayNames', 'ListFormat', 'RelativeTimeFormat', 'Segmenter'].map(
    property => ({object: 'Intl', property}),
  ),
].map(entry => ({...entry, message: 'Hermes may not implement it.'}));

const restrictImports = (importerName, directoryNames) => ({
  'no-restricted-imports': [
    'error',
    {
      paths: RESTRICTED_PACKAGES,
      patterns: [
        DEVELOPMENT_CODE,
        ...directoryNames.map(name => ({
          group: [`~/${name}`],
          message: `${importerName} must not import src/${name}.`,
        })),
      ],
    },
  ],
});

const importDirectionOverrides = Object.entries(ALLOWED_IMPORTS).map(
  ([directory, allowedNames]) => ({
    files: [`src/${directory}/**/*.js`],
    excludedFiles: ['*.test.js'],
    rules: restrictImports(
      `src/${directory}`,
      SOURCE_DIRECTORIES.filter(
        name => name !== directory && !allowedNames.includes(name),
      ),
    ),
  }),
);

module.exports = {
  root: true,
  extends: ['eslint:recommended', '@react-native', 'plugin:react/jsx-runtime'],
  env: {es2022: true},
  ignorePatterns: [
    '/android/',
    '/build/',
    '/coverage/',
    '/ios/',
    '/playwright-report/',
    '/server/',
    '/test-results/',
    '/vendor/',
    '*.d.ts',
  ],
  globals: {crypto: 'readonly', TextEncoder: 'readonly'},
  rules: {
    'no-restricted-imports': ['error', {paths: [LEGACY_STORAGE]}],
    'react-hooks/exhaustive-deps': 'error',
    'react-hooks/rules-of-hooks': 'error',
    'react/no-unstable-nested-components': ['error', {allowAsProps: true}],
  },
  overrides: [
    {
      files: ['src/**/*.js'],
      rules: {
        'no-console': 'error',
        'no-restricted-properties': ['error', ...BROWSER_ONLY_PROPERTIES],
      },
    },
    {files: ['index.js'], rules: restrictImports('index.js', [])},
    {
      files: ['src/*.js'],
      excludedFiles: ['*.test.js'],
      rules: restrictImports('The app', ['platform']),
    },
    ...importDirectionOverrides,
    {files: ['testing/**/*.js'], env: {jest: true, node: true}},
    {
      files: ['*.config.js', '*.test.js', '{bench,dev,e2e,scripts}/**/*.js'],
      env: {node: true},
    },
    {files: ['{bench,dev,e2e,scripts}/**/*.js'], env: {browser: true}},
  ],
};
