import { useCallback, useEffect, useState, useSyncExternalStore } from 'react';
import { PixelRatio, View } from 'react-native';

import { rectOf, sizeOf, type Rect } from '@/lib/canvas/geometry';
import { type Scene } from '@/lib/canvas/scene';
import { sceneOf } from '@/lib/canvas/sceneOf';
import type { Composition } from '@/lib/canvas/composition';
import { useMediaArrivals } from '@/lib/media/mediaFiles';

import { PreviewView, type OpenPreview } from './PreviewView';

interface Props<Picture> {
  source: { get(): Picture; subscribe(listener: () => void): () => void };
  width: number;
  /** The part of the picture to show, in pixels of the export. The whole of it by default. */
  window?: Rect;
  /** Draws something else in the place of the composition's own scene. */
  toScene?: (picture: Picture) => Scene;
}

/** A composition as the painter draws it. It follows `source` without rendering again. */
export function PictureCanvas<Picture extends Composition>(props: Props<Picture>) {
  const { source, width, window, toScene = sceneOf } = props;
  const { x, y, width: across, height: down } = window ?? {};
  const [preview, setPreview] = useState<OpenPreview>();
  const windowOnto = useCallback(
    (composition: Composition) => {
      const whole = rectOf(sizeOf(composition));
      return { x: x ?? 0, y: y ?? 0, width: across ?? whole.width, height: down ?? whole.height };
    },
    [x, y, across, down],
  );
  const aspect = useSyncExternalStore(source.subscribe, () => {
    const shown = windowOnto(source.get());
    return shown.width / shown.height;
  });
  const height = width / aspect;

  useEffect(() => {
    if (!preview) return;
    const toPixels = (points: number) => Math.max(1, PixelRatio.getPixelSizeForLayoutSize(points));
    const pixels = { width: toPixels(width), height: toPixels(height) };
    function show() {
      const composition = source.get();
      preview?.show({ scene: toScene(composition), window: windowOnto(composition), pixels });
    }
    show();
    return source.subscribe(show);
  }, [preview, source, width, height, windowOnto, toScene]);

  useEffect(() => useMediaArrivals.subscribe(() => preview?.retry()), [preview]);

  return (
    <View style={{ width, height, pointerEvents: 'none' }}>
      <PreviewView onReady={setPreview} />
    </View>
  );
}
