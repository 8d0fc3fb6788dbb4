// The real image view, with a loader that works without a phone.
const actual = jest.requireActual('expo-image');

actual.Image.clearDiskCache = jest.fn(async () => true);
actual.Image.loadAsync = (source, { maxWidth, maxHeight } = {}) =>
  require('@/testing/nativeImage').NativeImage.from(source, [
    async (picture) => {
      const { format, width, height, pages = 1 } = await picture.metadata();
      const isAndroid = require('react-native').Platform.OS === 'android';
      // On Android an animation loads as a drawable that the manipulator refuses.
      if (isAndroid && pages > 1) throw new Error('The drawable cannot be converted to a bitmap');
      const { hasRoomFor, OUT_OF_MEMORY } = require('@/testing/nativeImage');
      // Android decodes at a power of two, and scales that into a second bitmap.
      const scale = Math.min(1, maxWidth / Math.max(width, height) || 1);
      const scales = new Set([scale, isAndroid ? 2 ** Math.ceil(Math.log2(scale)) : scale]);
      if (!hasRoomFor(width * height * Math.hypot(...scales) ** 2)) {
        throw new Error(
          isAndroid ? `Failed to load the image: ${OUT_OF_MEMORY}` : 'Failed to load an image',
        );
      }
      const skipsPixels = isAndroid && !['jpeg', 'webp'].includes(format);
      return picture.resize(maxWidth, maxHeight, {
        fit: 'inside',
        withoutEnlargement: true,
        kernel: skipsPixels ? 'nearest' : 'lanczos3',
      });
    },
  ]);

module.exports = actual;
