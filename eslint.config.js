const { readdirSync } = require('node:fs');
const path = require('node:path');

const expo = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const globals = require('globals');

const TESTS = ['**/__tests__/**', '__mocks__/**', 'testing/**', 'e2e/**', 'bench/**'];

/** What each top-level folder may import besides itself. */
const LAYERS = {
  app: ['features'],
  features: ['components', 'lib', 'constants', 'protocol'],
  components: ['constants'],
  lib: ['constants', 'protocol'],
  constants: [],
  protocol: [],
  server: ['protocol'],
};

/** Inside these, a folder may import only the folders that come after it. */
const ORDERS = {
  lib: 'backup sync desktop screenshots backend render photo storage media plan canvas device',
  features: `startup welcome settings storage recentlyDeleted backup desktop create grid screenshots
    post captions placeholders schedule reminders profiles editor import photos media deviceCheck
    privacy pro sync undo navigation`,
};

const INNER_ZONES = Object.entries(ORDERS).flatMap(([top, names]) => {
  const order = names.split(/\s+/);
  const unlisted = readdirSync(path.join(__dirname, top)).filter(
    (name) => /^\w+$/.test(name) && !order.includes(name),
  );
  if (unlisted.length > 0) throw new Error(`Give ${top}/${unlisted[0]} its place in ORDERS.`);
  const folders = order.map((name) => `${top}/${name}`);
  return folders.slice(1).map((target, index) => ({ target, from: folders.slice(0, index + 1) }));
});

/** Reached only through lib/device, where each has a browser twin or needs none. */
const DEVICE_MODULES = [
  '@react-native-async-storage/async-storage',
  '@react-native-community/netinfo',
  '@react-native-google-signin/google-signin',
  'expo-clipboard',
  'expo-crypto',
  'expo-file-system',
  'expo-haptics',
  'expo-iap',
  'expo-image-manipulator',
  'expo-image-picker',
  'expo-localization',
  'expo-media-library',
  'expo-secure-store',
  'expo-sharing',
  'idb-keyval',
  'react-native-cloud-storage',
  'react-native-notify-kit',
];

const REACT_RULES = expo
  .flatMap(({ rules = {} }) => Object.keys(rules))
  .filter((name) => /^react(-hooks)?\//.test(name) && !name.includes('jsx-uses'));

module.exports = defineConfig([
  globalIgnores(['dist', '.expo', 'test-results', 'expo-env.d.ts', 'ios', 'android']),
  expo,
  {
    settings: { 'import/resolver': { typescript: true } },
    // The compiler checks these, far faster.
    rules: {
      'import/namespace': 'off',
      'import/default': 'off',
      'import/named': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    ignores: TESTS,
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      'no-empty': 'error',
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
          pathGroups: [{ pattern: '@/**', group: 'internal' }],
          pathGroupsExcludedImportTypes: [],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
      '@typescript-eslint/no-require-imports': [
        'error',
        { allow: ['\\.(png|otf|ttf|woff2|wasm)$'] },
      ],
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            ...INNER_ZONES,
            ...Object.entries(LAYERS).map(([layer, allowed]) => ({
              target: layer,
              from: [...Object.keys(LAYERS), 'testing'].filter(
                (other) => other !== layer && !allowed.includes(other),
              ),
            })),
          ],
        },
      ],
    },
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    ignores: ['lib/device/**', ...TESTS],
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [{ group: DEVICE_MODULES, message: 'Use its interface in lib/device.' }] },
      ],
    },
  },
  {
    files: ['*.js', '**/*.{c,m}js', ...TESTS],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  // React's rules are half of ESLint's time, and these hold none of the app's components.
  {
    files: ['{server,protocol,checks,scripts}/**', ...TESTS],
    rules: Object.fromEntries(REACT_RULES.map((name) => [name, 'off'])),
  },
  // Playwright's fixtures take `({}, use)`.
  { files: ['e2e/**', 'bench/**'], rules: { 'no-empty-pattern': 'off' } },
]);
