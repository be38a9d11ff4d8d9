const js = require('@eslint/js');
const reactNative = require('@react-native/eslint-config/flat');
const globals = require('globals');

const APP = ['App.js', 'index.js', 'src/**'];

const NATIVE_ONLY = {
  group: [
    '@react-native-async-storage/*',
    '@react-native-community/*',
    '@react-native-documents/*',
    '@rnmapbox/*',
    'react-native-config',
    'react-native-geolocation-service',
    'react-native-image-picker',
    'react-native-keychain',
    'react-native-linear-gradient',
    'react-native-notify-kit',
    '**/device/native',
  ],
  message: 'Native services are handed in: take them from useDevice().',
};

const createDirectoryPattern = (...names) => ({
  regex: `^(\\.{1,2}/)+(${names.join('|')})(/|$)`,
  message: 'Imports run one way: src → domain ← server.',
});

const SCREEN_IMPORTS = {
  regex: '/screens/',
  message:
    'Shared code cannot import from screens/: move the module out of its feature.',
};

const restrictImports = (files, ...patterns) => ({
  files,
  rules: { 'no-restricted-imports': ['error', { patterns }] },
});

const HERMES_GAPS = [
  { property: 'toSorted' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'AbortSignal', property: 'timeout' },
  { object: 'AbortSignal', property: 'any' },
  { object: 'StyleSheet', property: 'absoluteFillObject' },
  ...[
    'PluralRules',
    'RelativeTimeFormat',
    'ListFormat',
    'Locale',
    'Segmenter',
  ].map(property => ({ object: 'Intl', property })),
].map(gap => ({ ...gap, message: 'A phone does not have it.' }));

module.exports = [
  { ignores: ['android/', 'ios/', 'build/'] },
  js.configs.recommended,
  ...reactNative,
  { rules: { 'no-unused-vars': ['error', { ignoreRestSiblings: true }] } },
  {
    files: ['*.config.js', '{server,dev,test,bench,scripts}/**'],
    languageOptions: { globals: globals.node },
  },
  {
    files: ['{dev,test,bench}/**'],
    languageOptions: { globals: globals.browser },
    rules: { 'no-script-url': 'off' },
  },
  restrictImports(
    APP,
    createDirectoryPattern('server', 'dev', 'test', 'bench'),
    NATIVE_ONLY,
  ),
  restrictImports(
    ['src/{api,components,hooks,notifications,redux,styles,utils}/**'],
    createDirectoryPattern('server', 'dev', 'test', 'bench'),
    NATIVE_ONLY,
    SCREEN_IMPORTS,
  ),
  restrictImports(
    ['index.js', 'src/device/native/**'],
    createDirectoryPattern('server', 'dev', 'test', 'bench'),
  ),
  restrictImports(
    ['server/**'],
    createDirectoryPattern('src', 'dev', 'test', 'bench'),
  ),
  restrictImports(
    ['domain/**'],
    createDirectoryPattern('src', 'server', 'dev', 'test', 'bench'),
    {
      regex: '^(node:|react)',
      message: 'The domain has no I/O and no interface.',
    },
  ),
  {
    files: [...APP, 'domain/**'],
    rules: {
      'no-console': 'error',
      'no-restricted-properties': [
        'error',
        ...HERMES_GAPS,
        { property: 'localeCompare', message: 'Slow on Hermes: compareNames.' },
      ],
      'no-restricted-globals': [
        'error',
        ...['URL', 'URLSearchParams', 'structuredClone'].map(name => ({
          name,
          message: 'A phone lacks it or only imitates it.',
        })),
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Property[key.name="textTransform"]',
          message: 'It ignores Turkish rules: use the overline text variant.',
        },
      ],
    },
  },
  {
    files: ['domain/**', 'server/features/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector:
            'NewExpression[callee.name="Date"][arguments.length=0], MemberExpression[object.name="Date"][property.name="now"]',
          message: 'The time is handed in.',
        },
      ],
    },
  },
];
