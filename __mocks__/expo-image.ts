// The real image view, with a loader that works without a phone.
const actual = jest.requireActual('expo-image');

actual.Image.clearDiskCache = jest.fn(async () => true);
actual.Image.loadAsync = (source, { maxWidth, maxHeight } = {}) =>
  require('@/testing/nativeImage').NativeImage.from(source, [
    (picture) => picture.resize(maxWidth, maxHeight, { fit: 'inside', withoutEnlargement: true }),
  ]);

module.exports = actual;
