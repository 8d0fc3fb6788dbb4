import type { SkSurface } from '@shopify/react-native-skia';
import { JsiSkSurface } from '@shopify/react-native-skia/lib/module/skia/web/JsiSkSurface';

/** The browser's usual surfaces aren't premultiplied, and blend twenty times more slowly. */
export function layeringSurface(width: number, height: number): SkSurface | null {
  const { AlphaType, ColorSpace, ColorType } = CanvasKit;
  const layout = {
    width,
    height,
    colorType: ColorType.RGBA_8888,
    alphaType: AlphaType.Premul,
    colorSpace: ColorSpace.SRGB,
  };
  const pixels = CanvasKit.Malloc(Uint8Array, width * height * 4);
  if (pixels.byteOffset === 0) return null;
  pixels.toTypedArray().fill(0);
  const surface = CanvasKit.MakeRasterDirectSurface(layout, pixels, width * 4);
  function dispose() {
    surface?.delete();
    CanvasKit.Free(pixels);
  }
  if (!surface) dispose();
  return surface && Object.assign(new JsiSkSurface(CanvasKit, surface), { dispose });
}
