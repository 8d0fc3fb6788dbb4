module.exports = {
  presets: ['babel-preset-expo'],
  overrides: [
    {
      // A function, since Metro also loads this file without naming a source.
      test: (file) => !!file?.includes('@zip.js'),
      plugins: ['./scripts/no-computed-imports.cjs'],
    },
  ],
};
