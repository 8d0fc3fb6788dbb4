import { useEffect, useState } from 'react';
import { PixelRatio, View } from 'react-native';

import type { Size } from '@/lib/canvas/geometry';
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
