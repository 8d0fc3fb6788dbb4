// The manipulator, over sharp. Like the real one it refuses a crop that leaves the picture.
const nativeImage = () => require('@/testing/nativeImage').NativeImage;

export const SaveFormat = { JPEG: 'jpeg', PNG: 'png', WEBP: 'webp' };

/** A file is decoded at full size, and a failure doesn't tell a lack of memory from damage. */
async function loadWhole(picture) {
  const { width, height } = await picture.metadata();
  if (require('@/testing/nativeImage').hasRoomFor(width * height)) return picture;
  throw new Error('Could not load the image: Loading bitmap failed');
}

export const ImageManipulator = {
  manipulate(source) {
    const steps = typeof source === 'string' ? [loadWhole] : [];
    const then = (step) => {
      steps.push(step);
      return context;
    };
    const context = {
      resize: (size) =>
        then(async (picture) => {
          // Bilinear scaling, as on Android, misses pixels in a step of more than a half.
          const { autoOrient: upright } = await picture.metadata();
          const kernel = upright.width > 2 * size.width ? 'nearest' : 'linear';
          return picture.resize({ ...size, fit: 'fill', kernel });
        }),
      crop: ({ originX: left, originY: top, width, height }) =>
        then((picture) => picture.extract({ left, top, width, height })),
      rotate: (degrees) => then((picture) => picture.rotate(degrees)),
      flip: (way) => then((picture) => (way === 'horizontal' ? picture.flop() : picture.flip())),
      renderAsync: () => nativeImage().from(source, steps),
      release() {},
    };
    return context;
  },
};
