// Babel for the phone tests. Jest caches for each preset apart, and would compile everything twice.
const { mkdirSync, readFileSync, renameSync, writeFileSync } = require('node:fs');
const path = require('node:path');

const { createTransformer } = require('babel-jest');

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
    return {
      ...own,
      process(source, file, options) {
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
