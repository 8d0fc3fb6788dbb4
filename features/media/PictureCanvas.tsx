import { useEffect, useMemo, useState } from 'react';
import { PixelRatio, View } from 'react-native';

import { type Rect, rectAround, rectOf, type Size } from '@/lib/canvas/geometry';
import { passOf, type Scene } from '@/lib/canvas/scene';
import { useMediaArrivals } from '@/lib/media/mediaFiles';
import type { Shot } from '@/lib/render/preview';

import { type OpenPreview, PreviewView, type PreviewViewProps } from './PreviewView';

interface Props extends Size, Pick<PreviewViewProps, 'motion'> {
  compose: () => Omit<Shot, 'pixels'>;
  /** Says when to compose again, which then renders nothing. */
  subscribe?: (listener: () => void) => () => void;
}

/** What the painter draws of a picture that has no file yet. */
export function PictureCanvas({ width, height, compose, subscribe, motion }: Props) {
  const [preview, setPreview] = useState<OpenPreview>();

  useEffect(() => {
    if (!preview) return;
    const toPixels = (points: number) => Math.max(1, PixelRatio.getPixelSizeForLayoutSize(points));
    const pixels = { width: toPixels(width), height: toPixels(height) };
    const show = () => preview.show({ ...compose(), pixels });
    show();
    return subscribe?.(show);
  }, [preview, compose, subscribe, width, height]);

  useEffect(() => useMediaArrivals.subscribe(() => preview?.retry()), [preview]);

  return (
    <View style={{ width, height, pointerEvents: 'none' }}>
      <PreviewView onReady={setPreview} motion={motion} />
    </View>
  );
}

/** Fills its size with the middle of `area`, which is all of the scene by default. */
export function SceneThumbnail({
  scene,
  area,
  width,
  height,
}: Size & { scene: Scene; area?: Rect }) {
  const { x, y, width: across, height: down } = area ?? rectOf(scene);
  const compose = useMemo(() => {
    const scale = Math.min(across / width, down / height);
    const size = { width: width * scale, height: height * scale };
    const window = rectAround({ x: x + across / 2, y: y + down / 2 }, size);
    return () => ({ passes: [passOf(scene)], ground: scene.background, window });
  }, [scene, x, y, across, down, width, height]);
  return <PictureCanvas {...{ width, height, compose }} />;
}
