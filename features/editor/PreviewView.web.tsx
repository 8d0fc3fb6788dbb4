import { proxy } from 'comlink';
import { useEffect, useRef } from 'react';

import { showError } from '@/components/dialogs';
import { painterWorker } from '@/lib/device/painter.web';

import type { PreviewViewProps } from './PreviewView';

/** The painter's worker draws each frame, and the page only puts it on screen. */
export function PreviewView({ onReady }: PreviewViewProps) {
  const canvas = useRef<HTMLCanvasElement>(null);

  useEffect(() => {
    function onFrame(frame: ImageBitmap, isComplete: boolean) {
      if (!canvas.current) return frame.close();
      Object.assign(canvas.current, { width: frame.width, height: frame.height });
      canvas.current.ariaBusy = String(!isComplete);
      canvas.current.getContext('bitmaprenderer')?.transferFromImageBitmap(frame);
    }
    let isMounted = true;
    const opening = painterWorker().then(({ remote }) => remote.openPreview(proxy(onFrame)));
    opening.then((preview) => {
      if (!isMounted) return;
      // React would take the worker's proxy for a function, and call it.
      onReady({ show: (shot) => void preview.show(shot), retry: () => void preview.retry() });
    }, showError);
    return () => {
      isMounted = false;
      void Promise.allSettled([opening.then((preview) => preview.close())]);
    };
  }, [onReady]);

  return <canvas ref={canvas} aria-busy data-testid="picture-canvas" style={FILL} />;
}

const FILL = { width: '100%', height: '100%' };
