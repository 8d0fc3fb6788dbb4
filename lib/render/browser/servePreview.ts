import { type Motion, playFrame } from '../frame';
import { createPreview, type Shot } from '../preview';
import { paintFrame } from './paintFrame';

export type PreviewOrder = Shot | Motion | 'retry' | 'close';

/** Draws on the page's canvas whatever `port` asks for, and says when the picture is complete. */
export function servePreview(screen: OffscreenCanvas, port: MessagePort) {
  const context = screen.getContext('bitmaprenderer');
  let wasComplete = false;
  let motion: Motion | undefined;
  const preview = createPreview((frame, pixels, isComplete) => {
    if (screen.width !== pixels.width || screen.height !== pixels.height) {
      Object.assign(screen, pixels);
    }
    context?.transferFromImageBitmap(
      paintFrame(pixels, (canvas) => playFrame(canvas, frame, motion, (draw) => draw(canvas))),
    );
    // By the next frame, this one is on screen.
    if (isComplete !== wasComplete) requestAnimationFrame(() => port.postMessage(isComplete));
    wasComplete = isComplete;
  });
  port.onmessage = ({ data: order }: MessageEvent<PreviewOrder>) => {
    if (order === 'retry') return preview.retry();
    if (order === 'close') {
      preview.close();
      port.close();
      return context?.transferFromImageBitmap(null);
    }
    if ('passes' in order) return preview.show(order);
    motion = order;
    preview.redraw();
  };
}
