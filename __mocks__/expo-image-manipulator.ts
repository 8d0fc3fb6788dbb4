// The manipulator, over sharp. Like the real one it refuses a crop that leaves the picture.
const nativeImage = () => require('@/testing/nativeImage').NativeImage;

export const SaveFormat = { JPEG: 'jpeg', PNG: 'png', WEBP: 'webp' };

export const ImageManipulator = {
  manipulate(source) {
    let steps = [];
    const then = (step) => {
      steps.push(step);
      return context;
    };
    const context = {
      resize: ({ width, height }) =>
        then((picture) => picture.resize(width, height, width && height ? { fit: 'fill' } : {})),
      crop: ({ originX: left, originY: top, width, height }) =>
        then((picture) => picture.extract({ left, top, width, height })),
      reset() {
        steps = [];
        return context;
      },
      renderAsync: () => nativeImage().from(source, steps),
      release() {},
    };
    return context;
  },
};
