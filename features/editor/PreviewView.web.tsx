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
      const view = canvas.current;
      if (!view) return frame.close();
      // Writing an attribute, even unchanged, makes the page work out its styles again.
      if (view.width !== frame.width) view.width = frame.width;
      if (view.height !== frame.height) view.height = frame.height;
      if (view.ariaBusy !== String(!isComplete)) view.ariaBusy = String(!isComplete);
      view.getContext('bitmaprenderer')?.transferFromImageBitmap(frame);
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
