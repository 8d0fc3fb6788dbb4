// Compiles for the tests: with esbuild, which is many times faster, unless a file needs Babel. Jest
// caches for each preset apart and would compile everything thrice, so they share what they can.
const { createHash } = require('node:crypto');
const { mkdirSync, readFileSync, renameSync, writeFileSync } = require('node:fs');
const path = require('node:path');

const { createTransformer } = require('babel-jest');
const esbuild = require('esbuild');

const WITHOUT_FLOW =
  /node_modules.(expo|@expo\W|@shopify\W|react-native-(reanimated|worklets|cloud-storage)\W|react-native\W.*ReactFabric-dev)/;
const MOCKS_OR_WORKLETS = /jest\.(un)?mock|worklet|reanimated|gesture-handler/;

const isPackage = (file) => file.includes('node_modules');
const needsBabel = (source, file) =>
  isPackage(file) ? !WITHOUT_FLOW.test(file) : MOCKS_OR_WORKLETS.test(source);

const babelFor = (platform) =>
  createTransformer({ caller: { name: 'metro', bundler: 'jest', platform } });

const ownSource = readFileSync(__filename, 'utf8');
const esbuildFor = (platform) => ({
  getCacheKey: (source, file) =>
    createHash('sha1')
      .update([ownSource, esbuild.version, platform, file, source].join())
      .digest('hex'),
  process: (source, file) =>
    esbuild.transformSync(source, {
      loader: /\.(tsx?)$/.exec(file)?.[1] ?? 'jsx',
      format: 'cjs',
      sourcemap: !isPackage(file),
      sourcefile: file,
      jsx: 'automatic',
      target: 'node20',
      // Jest's sandbox has neither, and Babel gives fields without a value no initialiser.
      supported: { 'dynamic-import': false, 'import-meta': false },
      tsconfigRaw: { compilerOptions: { useDefineForClassFields: false } },
      define: { 'process.env.EXPO_OS': JSON.stringify(platform) },
    }),
});

function remembered(file, make) {
  try {
    return JSON.parse(readFileSync(file, 'utf8'));
  } catch {
    const made = make();
    const unfinished = `${file}.${process.pid}`;
    mkdirSync(path.dirname(file), { recursive: true });
    writeFileSync(unfinished, JSON.stringify(made));
    renameSync(unfinished, file);
    return made;
  }
}

module.exports = {
  createTransformer({ platform }) {
    const [babel, quick] = [babelFor, esbuildFor].map((make) => ({
      own: make(platform),
      shared: make('ios'),
    }));
    const compilersOf = (source, file) => (needsBabel(source, file) ? babel : quick);
    return {
      getCacheKey: (source, file, options) =>
        compilersOf(source, file).own.getCacheKey(source, file, options),
      process(source, file, options) {
        const { own, shared } = compilersOf(source, file);
        // Outside a release build, this is all that a compiler writes the platform into.
        if (source.includes('EXPO_OS')) return own.process(source, file, options);
        const key = shared.getCacheKey(source, file, { ...options, configString: '' });
        return remembered(path.join(options.config.cacheDirectory, 'shared', key), () =>
          shared.process(source, file, options),
        );
      },
    };
  },
};
