// Skia's WebAssembly build converts every picture to sRGB, which would hide a phone's dull colours.
// This makes its surfaces a phone's: those in main memory have no colour space, and those on the GPU
// stay blank without a word, as on an iPhone whose app is in the background.
import { Skia } from '@shopify/react-native-skia';
import { JsiSkSurface } from '@shopify/react-native-skia/lib/module/skia/web/JsiSkSurface';

function untaggedSurface(width, height) {
  const { ColorType, AlphaType } = CanvasKit;
  const layout = { colorSpace: null, colorType: ColorType.RGBA_8888, alphaType: AlphaType.Premul };
  const pixels = CanvasKit.Malloc(Uint8Array, width * height * 4);
  pixels.toTypedArray().fill(0);
  const ref = CanvasKit.MakeRasterDirectSurface({ width, height, ...layout }, pixels, width * 4);
  return Object.assign(new JsiSkSurface(CanvasKit, ref), {
    dispose() {
      ref.delete();
      CanvasKit.Free(pixels);
    },
  });
}

function refusedSurface(width, height) {
  const nowhere = untaggedSurface(1, 1);
  return Object.assign(untaggedSurface(width, height), { getCanvas: () => nowhere.getCanvas() });
}

export function manageColorLikeAPhone() {
  jest.spyOn(Skia.Surface, 'Make').mockImplementation(untaggedSurface);
  jest.spyOn(Skia.Surface, 'MakeOffscreen').mockImplementation(refusedSurface);
}
