// The real image view, with a loader that works without a phone.
const actual = jest.requireActual('expo-image');

actual.Image.clearDiskCache = jest.fn(async () => true);
actual.Image.loadAsync = (source, { maxWidth, maxHeight } = {}) =>
  require('@/testing/nativeImage').NativeImage.from(source, [
    async (picture) => {
      const { format, pages = 1 } = await picture.metadata();
      const isAndroid = require('react-native').Platform.OS === 'android';
      // On Android an animation loads as a drawable that the manipulator refuses.
      if (isAndroid && pages > 1) throw new Error('The drawable cannot be converted to a bitmap');
      const skipsPixels = isAndroid && !['jpeg', 'webp'].includes(format);
      return picture.resize(maxWidth, maxHeight, {
        fit: 'inside',
        withoutEnlargement: true,
        kernel: skipsPixels ? 'nearest' : 'lanczos3',
      });
    },
  ]);

module.exports = actual;
