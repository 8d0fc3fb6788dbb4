const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');
const startCanvasKit = require('canvaskit-wasm/bin/full/canvaskit');

let canvasKit;

/** React Native's test environment, plus the WebAssembly build of Skia. */
module.exports = class PhoneEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    canvasKit ??= startCanvasKit();
    this.global.CanvasKit = await canvasKit;
  }
};
