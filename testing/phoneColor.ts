// Skia's WebAssembly build converts every picture to sRGB, which would hide a phone's dull colours.
// This makes it behave as on a phone: profiles count only on a surface asked for as Display P3, and
// pixels are read back unconverted.
import { Skia } from '@shopify/react-native-skia';
import { JsiSkImage } from '@shopify/react-native-skia/lib/module/skia/web/JsiSkImage';
import { JsiSkSurface } from '@shopify/react-native-skia/lib/module/skia/web/JsiSkSurface';

const p3Layout = ({ width, height }) => ({
  width,
  height,
  colorSpace: CanvasKit.ColorSpace.DISPLAY_P3,
  colorType: CanvasKit.ColorType.RGBA_8888,
  alphaType: CanvasKit.AlphaType.Premul,
});

function decodeIgnoringProfile(data) {
  const tagged = Buffer.from(new Uint8Array(data.ref));
  const untagged = Buffer.from(tagged);
  for (const marker of ['ICC_PROFILE', 'iCCP']) {
    if (untagged.includes(marker)) untagged.write('x', untagged.indexOf(marker));
  }
  const image = CanvasKit.MakeImageFromEncoded(untagged);
  return image && Object.assign(new JsiSkImage(CanvasKit, image), { tagged });
}

function p3Surface(width, height) {
  const layout = p3Layout({ width, height });
  const pixels = CanvasKit.Malloc(Uint8Array, width * height * 4);
  const ref = CanvasKit.MakeRasterDirectSurface(layout, pixels, width * 4);
  const surface = new JsiSkSurface(CanvasKit, ref);
  const canvas = surface.getCanvas();
  canvas.drawImage = ({ tagged }, x, y) =>
    ref.getCanvas().drawImage(CanvasKit.MakeImageFromEncoded(tagged), x, y);
  surface.getCanvas = () => canvas;
  surface.makeImageSnapshot = () =>
    Object.assign(new JsiSkImage(CanvasKit, ref.makeImageSnapshot()), {
      readPixels: () => pixels.toTypedArray().slice(),
    });
  return surface;
}

export function manageColorLikeAPhone() {
  jest.spyOn(Skia.Image, 'MakeImageFromEncoded').mockImplementation(decodeIgnoringProfile);
  jest
    .spyOn(Skia.Surface, 'MakeOffscreen')
    .mockImplementation((width, height, { colorSpace = 'srgb' } = {}) =>
      colorSpace === 'display-p3' ? p3Surface(width, height) : Skia.Surface.Make(width, height),
    );
}
