const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');
const startCanvasKit = require('canvaskit-wasm/bin/full/canvaskit');

let canvasKit;

/** It checks a gradient's colours with `instanceof Array`, which fails for a test's own arrays. */
function withArraysOfAnyRealm(kit) {
  const { MakeLinearGradient } = kit.Shader;
  kit.Shader.MakeLinearGradient = (from, to, colors, ...rest) =>
    MakeLinearGradient(from, to, [...colors], ...rest);
  return kit;
}

/** React Native's test environment, plus the WebAssembly build of Skia. */
module.exports = class PhoneEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    canvasKit ??= startCanvasKit().then(withArraysOfAnyRealm);
    this.global.CanvasKit = await canvasKit;
  }
};
