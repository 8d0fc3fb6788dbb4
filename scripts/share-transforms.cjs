// Metro's transformer. It would compile each file twice when both phones' bundles are exported.
const { unstable_transformerPath } = require('expo/metro-config');

const upstream = require(unstable_transformerPath);

/** All that Expo's Babel preset writes the platform into. */
const NAMES_PLATFORM = /\bPlatform\b|EXPO_OS|use dom/;

/** Metro sends a file to the same worker each time, so the second phone finds it here. */
const made = new Map();

function transform(config, projectRoot, file, data, options) {
  const compile = () => upstream.transform(config, projectRoot, file, data, options);
  const source = /\.[cm]?[jt]sx?$/.test(file) && String(data);
  const isForPhone = ['ios', 'android'].includes(options.platform);
  if (options.dev || !isForPhone || !source || NAMES_PLATFORM.test(source)) return compile();

  const key = JSON.stringify([file, source, { ...options, platform: undefined }]);
  const result = made.get(key) ?? compile();
  if (!made.delete(key)) made.set(key, result);
  return result;
}

module.exports = { ...upstream, transform };
