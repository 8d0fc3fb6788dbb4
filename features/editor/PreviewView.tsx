import { Canvas, Picture, Skia, type SkCanvas } from '@shopify/react-native-skia';
import { useEffect, useState } from 'react';
import { PixelRatio, StyleSheet } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';

import { createPreview, type Preview } from '@/lib/render/preview';

export type OpenPreview = Omit<Preview, 'close'>;

export interface PreviewViewProps {
  onReady: (preview: OpenPreview) => void;
}

function record(draw: (canvas: SkCanvas) => void) {
  const recorder = Skia.PictureRecorder();
  const canvas = recorder.beginRecording();
  canvas.scale(1 / PixelRatio.get(), 1 / PixelRatio.get());
  draw(canvas);
  const picture = recorder.finishRecordingAsPicture();
  recorder.dispose();
  return picture;
}

/** Each frame is only recorded here. The GPU plays it back, off this thread. */
export function PreviewView({ onReady }: PreviewViewProps) {
  const [blank] = useState(() => record(() => {}));
  const picture = useSharedValue(blank);

  useEffect(() => {
    // The UI thread may still be playing an old picture, so the collector frees those.
    const preview = createPreview((_pixels, draw) => picture.set(record(draw)));
    onReady(preview);
    return preview.close;
  }, [onReady, picture]);

  return (
    <Canvas style={StyleSheet.absoluteFill}>
      <Picture picture={picture} />
    </Canvas>
  );
}
