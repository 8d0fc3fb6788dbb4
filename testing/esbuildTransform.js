// Compiles for the tests with esbuild, many times faster than Babel does.
const { transformSync } = require('esbuild');

module.exports = {
  createTransformer: ({ platform, sourcemap }) => ({
    process: (source, file) =>
      transformSync(source, {
        loader: /\.(tsx?)$/.exec(file)?.[1] ?? 'jsx',
        format: 'cjs',
        sourcemap,
        sourcefile: file,
        jsx: 'automatic',
        target: 'node20',
        // Jest's sandbox has neither, and Babel gives fields without a value no initialiser.
        supported: { 'dynamic-import': false, 'import-meta': false },
        tsconfigRaw: { compilerOptions: { useDefineForClassFields: false } },
        define: { 'process.env.EXPO_OS': JSON.stringify(platform) },
      }),
  }),
};
