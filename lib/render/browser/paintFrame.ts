import type { SkCanvas } from '@shopify/react-native-skia';
import { JsiSkCanvas } from '@shopify/react-native-skia/lib/module/skia/web/JsiSkCanvas';
import type { GrDirectContext } from 'canvaskit-wasm';

import type { Size } from '@/lib/canvas/geometry';

type Gpu = { canvas: OffscreenCanvas; webgl: WebGL2RenderingContext; context: GrDirectContext };

/** One context serves every preview, since a worker may hold only a few. Null if there is none. */
let gpu: Gpu | null | undefined;

function openGpu(): Gpu | null {
  const canvas = new OffscreenCanvas(1, 1);
  const webgl = canvas.getContext('webgl2', {
    antialias: false,
    stencil: true,
    failIfMajorPerformanceCaveat: true,
  });
  const context = webgl && CanvasKit.MakeWebGLContext(CanvasKit.GetWebGLContext(canvas as never));
  return webgl && context && { canvas, webgl, context };
}

function surfaceFor({ width, height }: Size) {
  if (gpu === undefined) gpu = openGpu();
  if (!gpu || gpu.webgl.isContextLost()) {
    const canvas = new OffscreenCanvas(width, height);
    return { canvas, surface: CanvasKit.MakeSWCanvasSurface(canvas as never) };
  }
  const { canvas, context } = gpu;
  if (canvas.width !== width || canvas.height !== height) Object.assign(canvas, { width, height });
  const { SRGB } = CanvasKit.ColorSpace;
  // Stating the samples and stencil bits saves waiting for the GPU to answer, every frame.
  return { canvas, surface: CanvasKit.MakeOnScreenGLSurface(context, width, height, SRGB, 0, 8) };
}

/** One frame of a preview. Skia's own web view can't do this: it shows sRGB numbers as Display P3. */
export function paintFrame(pixels: Size, draw: (canvas: SkCanvas) => void) {
  const { canvas, surface } = surfaceFor(pixels);
  if (!surface) throw new Error('There isn’t enough memory to show this picture.');
  draw(new JsiSkCanvas(CanvasKit, surface.getCanvas()));
  surface.flush();
  surface.dispose();
  return canvas.transferToImageBitmap();
}
