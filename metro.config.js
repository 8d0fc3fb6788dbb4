const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// The browser build serves its own WebAssembly and fonts.
config.resolver.assetExts.push('wasm', 'woff2');

module.exports = config;
