const { availableParallelism } = require('node:os');

const moduleNameMapper = { '^@/(.*)$': '<rootDir>/$1' };
const modulePathIgnorePatterns = ['<rootDir>/dist/'];
// Looking Math up in Jest's sandbox is most of the time of a loop over pixels.
const sandboxInjectedGlobals = ['Math'];
const ES_MODULES = ['fractional-indexing', 'image-meta', 'p-limit', 'yocto-queue'];
const BARRELS = ['es-toolkit/dist/index.js', 'zod/index.cjs', 'kysely/dist/cjs/index.js'];
const bundled = {
  [`/node_modules/(${BARRELS.join('|')})$`]: '<rootDir>/testing/bundleTransform.js',
};
const untransformed = (packages) => [
  `/node_modules/(?!(${[...packages, ...ES_MODULES, ...BARRELS].join('|')}))`,
  '/node_modules/react-native-reanimated/plugin/',
  '/node_modules/@react-native/babel-preset/',
];

const strictConsole = '<rootDir>/testing/strictConsole.js';

/** These meet no difference between the phones, so they run on the named one only. */
const ONLY_ON = {
  ios: `components/useTypedValue desktop/inbox desktop/notAdded desktop/uploads backend/httpBackend
    editor/designs grid/colour grid/recycling placeholders/placeholders privacy/usageEvents
    privacy/withoutBackend render/adjusting render/marks render/text components/readNumber
    navigation/navigation startup/format2 startup/launch`,
  android: `editor/posts editor/words grid/dragGeometry grid/grid grid/realProfile plan/edits
    post/relink profiles/profiles render/layers screenshots/screenshots storage/history
    render/frame render/painting grid/savePreview startup/pausedPhone post/postDetail
    render/slicing`,
};
const leftToTheOther = (platform) =>
  ONLY_ON[platform === 'ios' ? 'android' : 'ios']
    .split(/\s+/)
    .map((suite) => `/${suite.replace('/', '/__tests__/')}\\.test\\.`);

/** The app's tests run once as an iPhone and once as an Android phone, with real Skia pixels. */
function phone(platform) {
  const { watchPlugins: _, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  const compiled = ['<rootDir>/testing/sharedTransform.js', { platform }];
  return {
    ...preset,
    displayName: platform,
    transform: {
      ...bundled,
      '\\.(otf|ttf)$': '<rootDir>/testing/phoneFonts.js',
      ...preset.transform,
      '\\.[jt]sx?$': compiled,
      '\\.mjs$': compiled,
    },
    testMatch: [`<rootDir>/{components,features,lib}/**/__tests__/*.test?(.${platform}).ts?(x)`],
    testPathIgnorePatterns: ['\\.node\\.test\\.', ...leftToTheOther(platform)],
    testEnvironment: '<rootDir>/testing/phoneEnvironment.js',
    setupFiles: [...preset.setupFiles, '<rootDir>/testing/phoneSetup.js'],
    setupFilesAfterEnv: ['<rootDir>/testing/phoneWaits.js', strictConsole],
    moduleNameMapper: { ...preset.moduleNameMapper, ...moduleNameMapper },
    modulePathIgnorePatterns,
    sandboxInjectedGlobals,
    transformIgnorePatterns: untransformed([
      'react-native',
      '@react-native',
      'expo',
      '@expo',
      '@shopify',
      '@gorhom',
      'standard-navigation',
      'pretendard',
    ]),
  };
}

/** The server, the build's checks, and whatever else needs real sockets. */
const node = {
  displayName: 'node',
  testMatch: [
    '<rootDir>/{server,protocol,checks}/**/__tests__/*.test.ts',
    '<rootDir>/{features,lib}/**/__tests__/*.node.test.ts',
  ],
  transform: {
    ...bundled,
    '\\.m?[jt]sx?$': ['<rootDir>/testing/sharedTransform.js', { platform: 'web' }],
  },
  setupFilesAfterEnv: [strictConsole],
  transformIgnorePatterns: untransformed(['expo/virtual']),
  moduleNameMapper,
  modulePathIgnorePatterns,
  sandboxInjectedGlobals,
};

module.exports = {
  projects: [phone('ios'), phone('android'), node],
  // Jest would leave one of two cores idle.
  maxWorkers: Math.min(availableParallelism(), 8),
  testSequencer: '<rootDir>/testing/sequencer.js',
  // The first test of a run compiles React Native.
  testTimeout: 180_000,
};
