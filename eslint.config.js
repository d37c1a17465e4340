const javascript = require('@eslint/js');
const reactNative = require('@react-native/eslint-config/flat');
const typescript = require('typescript-eslint');

const TEST_FILES = ['**/__tests__/**', 'app/jest.setup.js'];

const DEV_IMPORTS = {
  group: ['@moonwren/dev', '**/dev/**'],
  message: 'Only tests and benchmarks import dev/.',
};
const APP_IMPORTS = { regex: '^@moonwren/app|/app/src/', message: 'Only dev/ imports app/.' };
const SERVER_IMPORTS = {
  regex: '^@moonwren/server|/server/src/',
  message: 'Only dev/ imports server/.',
};
const REACT_IMPORTS = {
  regex: '^(react$|react-|@react-|node:)',
  message: 'core/ and sync/ depend on neither React nor Node.',
};
const DEVICE_LIBRARY_IMPORTS = {
  group: [
    '@dr.pogodin/react-native-fs',
    '@notifee/react-native',
    '@react-native-async-storage/async-storage',
    '@react-native-community/datetimepicker',
    '@react-native-community/netinfo',
    '@react-native-documents/picker',
    '@platform/native/*',
    'expo-keep-awake',
    'react-native-image-picker',
    'react-native-keychain',
    'react-native-share',
    'react-native-vision-camera',
  ],
  message: 'Only platform/native/ imports a device library; use the Platform interface.',
};
const ICON_BARREL_IMPORTS = {
  regex: '^lucide-react-native$',
  allowTypeImports: true,
  message: 'Import lucide-react-native/icons/<name>; the barrel adds 1.9 MB to a bundle.',
};

/** The types of dependencies declare these, but Hermes and React Native 0.86 do not provide them. */
const UNSUPPORTED_MESSAGE = 'It is unavailable on Hermes.';
const UNSUPPORTED_GLOBALS = [
  'Atomics',
  'BroadcastChannel',
  'Buffer',
  'crypto',
  'document',
  'DOMException',
  'FinalizationRegistry',
  'Iterator',
  'localStorage',
  'MessageChannel',
  'ReadableStream',
  'SharedArrayBuffer',
  'structuredClone',
  'TextDecoder',
].map((name) => ({ name, message: UNSUPPORTED_MESSAGE }));
const UNSUPPORTED_PROPERTIES = [
  {
    object: 'Intl',
    allowProperties: ['Collator', 'DateTimeFormat', 'NumberFormat', 'PluralRules'],
  },
  { object: 'AbortSignal' },
  { object: 'URL' },
  { object: 'signal', property: 'reason' },
  { property: 'throwIfAborted' },
  { property: 'toSorted' },
].map((restriction) => ({ ...restriction, message: UNSUPPORTED_MESSAGE }));

function restrictImports(files, patterns) {
  return {
    files,
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns }] },
  };
}

const APP_RESTRICTIONS = [DEV_IMPORTS, SERVER_IMPORTS, ICON_BARREL_IMPORTS];

module.exports = [
  { ignores: ['build/', 'coverage/', 'test-results/', 'app/android/', 'app/ios/'] },
  javascript.configs.recommended,
  ...reactNative,
  { rules: { 'react/react-in-jsx-scope': 'off', 'no-void': 'off' } },
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      ...Object.assign({}, ...typescript.configs.strict.map((config) => config.rules)),
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_' }],
    },
  },
  {
    files: ['{app,core,server}/src/**'],
    ignores: TEST_FILES,
    rules: { 'no-console': 'error', complexity: ['error', 20] },
  },
  {
    files: ['{app,core}/src/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-globals': ['error', ...UNSUPPORTED_GLOBALS],
      'no-restricted-properties': ['error', ...UNSUPPORTED_PROPERTIES],
    },
  },
  {
    files: TEST_FILES,
    languageOptions: { globals: { jest: 'readonly' } },
    rules: { 'jest/expect-expect': ['error', { assertFunctionNames: ['expect*', '**.expect'] }] },
  },
  restrictImports(['core/**'], [DEV_IMPORTS, APP_IMPORTS, SERVER_IMPORTS, REACT_IMPORTS]),
  restrictImports(['server/**'], [DEV_IMPORTS, APP_IMPORTS]),
  restrictImports(['app/**'], [...APP_RESTRICTIONS, DEVICE_LIBRARY_IMPORTS]),
  restrictImports(
    ['app/src/sync/**'],
    [...APP_RESTRICTIONS, DEVICE_LIBRARY_IMPORTS, REACT_IMPORTS],
  ),
  restrictImports(['app/index.js', 'app/src/platform/native/**'], APP_RESTRICTIONS),
];
