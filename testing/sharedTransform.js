// Babel, for what needs it. Jest caches for each preset apart, and would compile everything twice.
const { mkdirSync, readFileSync, renameSync, writeFileSync } = require('node:fs');
const path = require('node:path');

const { createTransformer } = require('babel-jest');

const esbuild = require('./esbuildTransform');

/** Only Babel hoists mocks and compiles worklets. */
const NEEDS_BABEL = /jest\.(un)?mock|worklet|reanimated|gesture-handler/;

const babelFor = (platform) =>
  createTransformer({ caller: { name: 'metro', bundler: 'jest', platform } });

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
    const [own, shared] = [platform, 'ios'].map(babelFor);
    const quick = esbuild.createTransformer({ platform, sourcemap: true });
    return {
      ...own,
      process(source, file, options) {
        if (!file.includes('node_modules') && !NEEDS_BABEL.test(source))
          return quick.process(source, file);
        // Outside a release build, this is all that Babel writes the platform into.
        if (source.includes('EXPO_OS')) return own.process(source, file, options);
        const key = shared.getCacheKey(source, file, { ...options, configString: '' });
        return remembered(path.join(options.config.cacheDirectory, 'phones', key), () =>
          shared.process(source, file, options),
        );
      },
    };
  },
};
