// The painter reads its font files. Here each required font is its own address on disk.
const { pathToFileURL } = require('node:url');

module.exports = {
  process: (_source, file) => ({
    code: `module.exports = ${JSON.stringify(pathToFileURL(file).href)};`,
  }),
};
