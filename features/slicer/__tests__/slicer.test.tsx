import { act, configure, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { willPick } from 'expo-image-picker';
import { router } from 'expo-router';

import { centred, photoPart } from '@/lib/canvas/composition';
import { launchApp } from '@/testing/app';
import { badFiles } from '@/testing/photoFiles';
import { asFile, flatPicture } from '@/testing/pictures';
import { mediaOf, postRecord, profileRecord, storedPlan } from '@/testing/plans';

import { slicerKind } from '../slicerKind';

configure({ asyncUtilTimeout: 20_000 });

const press = async (name) => fireEvent.press(await screen.findByLabelText(name));
const choose = async (words) => fireEvent.press(await screen.findByText(words));
const countIs = (count) =>
  waitFor(() => expect(screen.getByTestId('slide-count')).toHaveDisplayValue(String(count)));

async function pick(file) {
  willPick([await file]);
  fireEvent.press(await screen.findByTestId('choose-photo'));
}

async function open(href, posts = []) {
  await launchApp(storedPlan([profileRecord('demo')], posts));
  act(() => router.push(href));
}

test('it opens on the count that crops least, and says what is lost and how sharp it is', async () => {
  await open('/slicer');
  await pick((await badFiles()).find(({ name }) => name === 'huge.png'));
  await screen.findByText('“huge.png” has 260 megapixels. The limit is 250 megapixels.');
  await choose('OK');

  await pick(asFile('tall.jpg', flatPicture('teal', 700, 2800)));
  await screen.findByText('84% cropped · Blurry, enlarged 3.1×');
  await countIs(2);
  await press('Rotate');
  await countIs(5);
  await screen.findByText('Nothing cropped · A little soft, enlarged 1.9×');
  await choose('Nudge seams');
  await screen.findByText(/no room to move sideways/);

  await choose('1:1');
  await screen.findByText(/^20% cropped/);
  expect(screen.queryByTestId('background-color')).toBeNull();
  await choose('Fit');
  await screen.findByText(/^Nothing cropped/);
  expect(screen.getByTestId('background-color')).toBeOnTheScreen();

  fireEvent.changeText(screen.getByTestId('slide-count'), '20');
  await choose('Last');
  await screen.findByText('There is room for 20 slides, so there are now 19 slices.');
});

test('a whole-photo slide that leads takes the tile guide, and a share of the width', async () => {
  await open('/slicer');
  await pick(asFile('wide.jpg', flatPicture('teal', 160, 100)));
  await choose('First');
  fireEvent(screen.getByTestId('slicer-stage'), 'layout', {
    nativeEvent: { layout: { width: 392, height: 300 } },
  });
  const whole = await screen.findByTestId('whole-photo-slide');
  expect(within(whole).getByTestId('guide')).toBe(screen.getByTestId('guide'));
  expect(screen.getByTestId('strip')).toHaveStyle({ width: 240, height: 150 });
});

test('a panorama in a carousel keeps to the room that is left', async () => {
  const parts = Array.from({ length: 17 }, (_, at) => photoPart(mediaOf(`photo${at}`)));
  await open('/carousel?post=long', [postRecord('long', 'demo', { parts })]);
  await press('Add slides');
  await choose('Sliced panorama');
  await pick(asFile('wide.jpg', flatPicture('teal', 800, 100)));
  await countIs(3);
  await choose('First');
  await countIs(2);
});

test('a photo from another type of post stays turned as it was', () => {
  const media = mediaOf('tall', { width: 540, height: 2160 });
  const photo = { ...centred(media, 'fit'), quarterTurns: 1, flipped: true, cropScale: 2 };
  const parts = [{ composition: { layout: 'photo', photo } }];
  expect(slicerKind.open({ parts })).toMatchObject({
    sliceCount: 5,
    photo: { quarterTurns: 1, flipped: true, fit: 'fill', cropScale: 1 },
  });
});
