// Metro's minifier. Its default, Terser, doubles the time of a first build.
const { transform } = require('esbuild');

module.exports = async ({ code, map }) => {
  const inlineMap = Buffer.from(JSON.stringify(map)).toString('base64');
  const result = await transform(
    `${code}\n//# sourceMappingURL=data:application/json;base64,${inlineMap}`,
    { minify: true, sourcemap: true, sourcesContent: false, legalComments: 'inline' },
  );
  return { code: result.code.trimEnd(), map: JSON.parse(result.map) };
};
