import { Canvas, Picture, type SkPicture } from '@shopify/react-native-skia';
import { useEffect } from 'react';
import { PixelRatio, StyleSheet } from 'react-native';
import { type DerivedValue, useDerivedValue, useSharedValue } from 'react-native-reanimated';

import { type Frame, type Motion, playFrame, recordPicture } from '@/lib/render/frame';
import { createPreview, type Preview } from '@/lib/render/preview';

export type OpenPreview = Pick<Preview, 'show' | 'retry'>;

export interface PreviewViewProps {
  onReady: (preview: OpenPreview) => void;
  motion?: DerivedValue<Motion>;
}

/** A frame is only recorded here. The UI thread puts it where the finger is, and the GPU draws it. */
export function PreviewView({ onReady, motion }: PreviewViewProps) {
  const recorded = useSharedValue<Frame<SkPicture> | null>(null);
  const points = 1 / PixelRatio.get();

  useEffect(() => {
    // The UI thread may still be playing an old picture, so the collector frees those.
    const preview = createPreview((frame) => {
      const passes = frame.passes.map((pass) => ({
        ...pass,
        drawing: recordPicture(pass.drawing),
      }));
      recorded.set({ ...frame, passes });
    });
    onReady(preview);
    return preview.close;
  }, [onReady, recorded]);

  const picture = useDerivedValue(() => {
    const [frame, now] = [recorded.get(), motion?.get()];
    return recordPicture((canvas) => {
      canvas.scale(points, points);
      if (frame) playFrame(canvas, frame, now, (drawing) => canvas.drawPicture(drawing));
    });
  });

  return (
    <Canvas style={StyleSheet.absoluteFill}>
      <Picture picture={picture} />
    </Canvas>
  );
}
