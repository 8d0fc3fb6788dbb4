import { askToConfirm } from '@/components/dialogs';
import { runJob } from '@/components/JobDialog';
import { profileColors } from '@/constants/profileColors';
import { saveToPhotos } from '@/features/photos/saveToPhotos';
import { saveMedia } from '@/lib/media/mediaFiles';
import { layOutFeed } from '@/lib/plan/feed';
import { flatPicture, pixelsOf } from '@/testing/pictures';
import { postRecord, profileRecord } from '@/testing/plans';

import { useHeaderMeasures } from '../preview/headerLayout';
import { profileScene } from '../preview/profileScene';
import { savePreview } from '../preview/savePreview';

jest.mock('@/components/dialogs');
jest.mock('@/components/JobDialog');
jest.mock('@/features/photos/saveToPhotos');
beforeEach(() => [askToConfirm, runJob, saveToPhotos].forEach((mock) => mock.mockReset()));

const profile = profileRecord('demo');
const gridWith = (planned, posted, media) =>
  layOutFeed(
    Array.from({ length: planned + posted }, (_, index) =>
      postRecord(`p${index}`, 'demo', { media, status: index < planned ? 'planned' : 'posted' }),
    ),
  );

test.each([
  [0, 0, 0, 1080],
  [30, 600, 39, 1080],
  [39, 600, 48, 1080],
  [40, 600, 51, 539],
  [96, 600, 96, 539],
  [1000, 0, 96, 539],
])('%i planned over %i posted are pictured as %i, %i px wide', (planned, posted, count, width) => {
  const scene = profileScene(
    { profile, colors: profileColors.light, measures: useHeaderMeasures.getState() },
    gridWith(planned, posted),
  );
  const photos = scene.marks.filter(({ kind }) => kind === 'photo');
  expect([photos.length, scene.width]).toEqual([count, width]);
  expect(scene.height).toBeLessThanOrEqual(8192);
  for (const { clip } of photos.slice(-1)) {
    expect([clip.x + clip.width, clip.y + clip.height]).toEqual([scene.width, scene.height]);
  }
});

test('a plan too long for one picture is not cut without asking', async () => {
  await savePreview(profile, gridWith(97, 0), profileColors.light);
  expect(askToConfirm.mock.lastCall[0].action).toBe('Save the top 96');
  expect(runJob).not.toHaveBeenCalled();
});

test('drawing reports its progress, and stops when it is cancelled', async () => {
  const bytes = await flatPicture('red', 30, 40).png().toBuffer();
  const media = await saveMedia(bytes, { format: 'png', width: 30, height: 40 });
  const save = (job) => {
    runJob.mockImplementation((_, work) => work(job));
    return savePreview(profile, gridWith(2, 1, media), profileColors.light);
  };

  const cancelling = new AbortController();
  const onProgress = () => cancelling.abort();
  await expect(save({ signal: cancelling.signal, onProgress })).rejects.toThrow();
  expect(saveToPhotos).not.toHaveBeenCalled();

  const fractions = [];
  await save({ onProgress: (fraction) => fractions.push(fraction) });
  expect(fractions.some((fraction) => fraction > 0 && fraction < 1)).toBe(true);
  const { at, height } = await pixelsOf(saveToPhotos.mock.lastCall[0][0].bytes);
  expect(at(900, height - 9)[1]).toBeLessThan(5);
});
