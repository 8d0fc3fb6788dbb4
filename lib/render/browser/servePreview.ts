import { createPreview, type Shot } from '../preview';

import { paintFrame } from './paintFrame';

export type PreviewOrder = Shot | 'retry' | 'close';

/** Draws on the page's canvas whatever `port` asks for, and says when the picture is complete. */
export function servePreview(screen: OffscreenCanvas, port: MessagePort) {
  const context = screen.getContext('bitmaprenderer');
  let wasComplete = false;
  const preview = createPreview((pixels, draw, isComplete) => {
    if (screen.width !== pixels.width || screen.height !== pixels.height) {
      Object.assign(screen, pixels);
    }
    context?.transferFromImageBitmap(paintFrame(pixels, draw));
    // By the next frame, this one is on screen.
    if (isComplete !== wasComplete) requestAnimationFrame(() => port.postMessage(isComplete));
    wasComplete = isComplete;
  });
  port.onmessage = ({ data: order }: MessageEvent<PreviewOrder>) => {
    if (order === 'retry') return preview.retry();
    if (order !== 'close') return preview.show(order);
    preview.close();
    port.close();
    context?.transferFromImageBitmap(null);
  };
}
