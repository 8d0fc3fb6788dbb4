// Skia's slow calls, on threads of their own. What to draw is only recorded here, which is quick,
// so the painter is ordinary code and not a worklet.
import type { ImageFormat, SkCanvas, SkImage, SkPicture } from '@shopify/react-native-skia';
import { once } from 'es-toolkit';
import { createWorkletRuntime, runOnRuntimeAsync } from 'react-native-worklets';

import type { Bytes } from './fileStore';
import { Skia } from './skia';
import { present, withDisposal } from './skiaObjects';

// With one for each, a slide is drawn while the last is encoded.
const drawing = once(() => createWorkletRuntime({ name: 'drawing' }));
const encoding = once(() => createWorkletRuntime({ name: 'encoding' }));

/** Runs a worklet on the drawing thread, after whatever was sent there before. */
export const offThread = <Args extends unknown[], Result>(
  worklet: (...args: Args) => Result,
  ...args: Args
) => runOnRuntimeAsync(drawing(), worklet, ...args);

function play(canvas: SkCanvas, picture: SkPicture) {
  'worklet';
  canvas.drawPicture(picture);
}

function encode(image: SkImage, format: ImageFormat, quality: number) {
  'worklet';
  return image.encodeToBytes(format, quality);
}

/** Calls `draw` at once. The canvas must be in main memory, and be left alone until this settles. */
export async function drawOn(canvas: SkCanvas, draw: (canvas: SkCanvas) => void) {
  const picture = withDisposal((keep) => {
    const recorder = keep(Skia.PictureRecorder());
    draw(recorder.beginRecording());
    return recorder.finishRecordingAsPicture();
  });
  await offThread(play, canvas, picture).finally(() => picture.dispose());
}

/** The image must be in main memory, and outlive the call. */
export const encodeOffThread = async (image: SkImage, format: ImageFormat, quality: number) =>
  present(await runOnRuntimeAsync(encoding(), encode, image, format, quality)) as Bytes;
