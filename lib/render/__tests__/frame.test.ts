import { Skia } from '@shopify/react-native-skia';

import { pixelsOf } from '@/testing/pictures';

import { playFrame, recordPicture } from '../frame';

test('a recorded photo still shows when it is dragged in from far to the left', async () => {
  const drawing = recordPicture((canvas) => {
    for (const x of [-300, -150]) canvas.drawRect(Skia.XYWHRect(x, 0, 400, 100), Skia.Paint());
  });
  const frame = {
    ground: Skia.Color('white'),
    window: { x: 0, y: 0, width: 100, height: 100 },
    zoom: { x: 1, y: 1 },
    passes: [{ drawing, at: { x: 0, y: 0 }, follows: true }],
  };
  const shift = { from: { x: 0, y: 0 }, to: { x: 250, y: 0 }, scale: 1, degrees: 0 };
  const surface = Skia.Surface.Make(100, 100);
  const canvas = surface.getCanvas();
  playFrame(canvas, frame, { middle: 50, shift }, (picture) => canvas.drawPicture(picture));
  expect((await pixelsOf(surface.makeImageSnapshot().encodeToBytes())).at(50, 50)).toEqual([
    0, 0, 0,
  ]);
});
