import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { launchImageLibraryAsync, willPick } from 'expo-image-picker';

import { Dialog } from '@/components/Dialog';
import { OverlayHost } from '@/components/Overlay';
import { files } from '@/lib/device/files';
import { importPhoto, importWithOriginal, pickedFromBytes } from '@/lib/photo/importPhoto';
import { renderPart } from '@/lib/render/render';
import { canvasOf, cropped } from '@/testing/compositions';
import { photoPart } from '@/lib/canvas/composition';
import { slidesOf } from '@/lib/plan/queries';
import { fileNameOf, mediaUri, readMedia, saveMedia } from '@/lib/media/mediaFiles';
import { currentPlan } from '@/lib/storage/planStore';
import { undo } from '@/lib/storage/undo';
import { asFile, flatPicture, pixelsOf } from '@/testing/pictures';
import { postRecord, profileRecord, storedPlan } from '@/testing/plans';
import { loadStored } from '@/testing/storedPlan';

import { MediaImage } from '@/features/media/MediaImage';
import { relinkPhoto } from '../relink';

const photo = (color) => asFile(`${color}.png`, flatPicture(color, 80, 40));
const picked = async (color) => pickedFromBytes(color, new Uint8Array((await photo(color)).buffer));
const lose = (...media) => files.remove('media', media.map(fileNameOf));
const post = () => currentPlan().post.get('a');

async function storePost(...parts) {
  launchImageLibraryAsync.mockClear();
  const record = postRecord('a', 'demo', { parts, caption: 'Kept', status: 'posted' });
  await loadStored(storedPlan([profileRecord('demo')], [record]));
}

async function collageOf(...colors) {
  const photos = await Promise.all(colors.map(async (color) => importPhoto(await picked(color))));
  const part = await renderPart(
    canvasOf(
      '3',
      photos.map((media) => cropped(media)),
      { ratio: '1:1' },
    ),
  );
  await storePost(part);
  return { photos, slide: part.slides[0] };
}

test('a placeholder stands in until the file arrives', async () => {
  const media = await importPhoto(await picked('gold'));
  const bytes = await readMedia(media);
  await lose(media);
  const onRelink = jest.fn();
  render(<MediaImage media={media} size="thumbnail" onRelink={onRelink} />);
  fireEvent.press(await screen.findByRole('button', { name: 'Re-link photo' }));
  expect(onRelink).toHaveBeenCalled();

  await act(() => saveMedia(bytes, media));
  expect(screen.queryByText('Re-link photo')).toBeNull();
  expect(JSON.stringify(screen.toJSON())).toContain(`thumbnails/${media.sha256}.jpg`);
});

test('a picked photo takes the place of just the missing one, and can be undone', async () => {
  const [lost, kept] = [
    await importPhoto(await picked('red')),
    await importPhoto(await picked('tan')),
  ];
  await storePost(photoPart(kept), photoPart(lost));
  await lose(lost);
  await relinkPhoto('a', lost);
  expect(slidesOf(post())).toEqual([kept, lost]);

  willPick([await photo('blue')]);
  await relinkPhoto('a', lost);
  expect(post()).toMatchObject({ caption: 'Kept', status: 'posted' });
  expect(slidesOf(post())).toEqual([kept, await importPhoto(await picked('blue'))]);
  undo();
  expect(slidesOf(post())).toEqual([kept, lost]);
});

test('a missing collage is drawn again from its photos, without asking or changing the post', async () => {
  const { slide } = await collageOf('red', 'lime', 'blue');
  const before = post();
  await lose(slide);
  await relinkPhoto('a', slide);
  expect(await mediaUri(slide)).not.toBeNull();
  expect(post()).toBe(before);
  expect(launchImageLibraryAsync).not.toHaveBeenCalled();
});

test('a collage asks for just the photos that are gone, and needs them all', async () => {
  const { photos, slide } = await collageOf('red', 'lime', 'blue');
  await lose(slide, photos[0], photos[2]);
  render(<Dialog />, { wrapper: OverlayHost });
  async function relinkWith(colors, lastTap?) {
    willPick(await act(() => Promise.all(colors.map(photo))));
    const relinked = relinkPhoto('a', slide);
    await screen.findByText(/order of their cells: 1, 3/);
    fireEvent.press(screen.getByText('Choose photos'));
    if (lastTap) fireEvent.press(await screen.findByText(lastTap));
    await act(() => relinked);
  }

  await relinkWith(['black'], 'OK');
  expect(slidesOf(post())).toEqual([slide]);

  await relinkWith(['black', 'white']);
  const { at } = await act(async () => pixelsOf(await readMedia(slidesOf(post())[0])));
  const greenOf = (x) => at(x, 500)[1];
  expect([180, 540, 900].map(greenOf)).toEqual([0, 255, 255]);
  expect(at(540, 500)[0]).toBeLessThan(5);
});

test('a panorama is cut again from its original, and asks for it only once that is gone', async () => {
  const { media, original } = await importWithOriginal(await picked('teal'));
  const slice = { layout: 'slice', ratio: '1:1', columns: 2 };
  const part = await renderPart(canvasOf('slice', [cropped(media, {}, original)], slice));
  await storePost(part);
  await lose(media, ...part.slides);
  await relinkPhoto('a', part.slides[1]);
  expect(await Promise.all([media, ...part.slides].map(mediaUri))).not.toContain(null);
  expect(launchImageLibraryAsync).not.toHaveBeenCalled();

  await lose(...part.slides);
  await files.remove('originals', [original.sha256]);
  willPick([await photo('black')]);
  await relinkPhoto('a', part.slides[1]);
  expect(post().parts[0].composition).toMatchObject(slice);
  expect((await pixelsOf(await readMedia(slidesOf(post())[1]))).at(9, 9)).toEqual([0, 0, 0]);
});

test('a panorama that was cut from a post’s own photo is cut from it again, without asking', async () => {
  const media = await importPhoto(await picked('navy'));
  const part = await renderPart(canvasOf('slice', [cropped(media)], { ratio: '1:1' }));
  await storePost(part);
  await lose(...part.slides);
  await relinkPhoto('a', part.slides[0]);
  expect(launchImageLibraryAsync).not.toHaveBeenCalled();
  expect(await mediaUri(part.slides[0])).not.toBeNull();
});
