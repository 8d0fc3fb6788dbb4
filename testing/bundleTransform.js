// Gives Jest a package of hundreds of small files as one, since every suite loads them all anew.
const { buildSync } = require('esbuild');

module.exports = {
  process: (_source, file) => ({
    code: buildSync({
      entryPoints: [file],
      bundle: true,
      platform: 'node',
      packages: 'external',
      write: false,
    }).outputFiles[0].text,
  }),
};
