import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { range } from 'es-toolkit';
import { willPick } from 'expo-image-picker';
import sharp from 'sharp';

import { useDialogs } from '@/components/dialogs';
import { reportUsage } from '@/lib/backend/usageEvents';
import { files } from '@/lib/device/files';
import { readMedia } from '@/lib/media/mediaFiles';
import { feedOf } from '@/lib/plan/feed';
import { coverOf } from '@/lib/plan/queries';
import { currentPlan } from '@/lib/storage/planStore';
import { undo } from '@/lib/storage/undo';
import { launchApp } from '@/testing/app';
import { asFile } from '@/testing/pictures';
import { profileRecord, storedPlan } from '@/testing/plans';
import { drawnPhoto, drawShot, SCREENS } from '@/testing/profileShots';

jest.mock('@/lib/backend/usageEvents');

const PHONE = { ...SCREENS.iphone, scale: 1.5 };
const BADGES = ['pin', undefined, 'carousel', 'reel'];
const tiles = () => feedOf(currentPlan(), 'demo').tiles;
const press = (name) => fireEvent.press(screen.getByText(name));
const photoOf = (seed) => drawnPhoto(seed, { lightest: 170 });

const photoFile = (name, seed) => act(async () => asFile(name, sharp(await photoOf(seed))));

const shotOf = (seeds, scroll = 0, device = PHONE) =>
  act(async () => {
    const posts = seeds.map(async (seed) => ({ photo: await photoOf(seed), badge: BADGES[seed] }));
    const { picture } = await drawShot(await Promise.all(posts), device, scroll);
    return asFile(`shot-${scroll}.png`, picture);
  });

function pick(shots) {
  willPick(shots);
  if (tiles().length > 0) fireEvent.press(screen.getByTestId('grid-menu'));
  fireEvent.press(screen.getByTestId('import-screenshots'));
}

async function confirm(label) {
  fireEvent.press(await screen.findByText(label));
  await screen.findByTestId('grid-menu');
}

beforeEach(() => launchApp(storedPlan([profileRecord('demo')], [])));
afterEach(() => act(() => useDialogs.setState({ waiting: [] })));

test('reviewed shots arrive as posted in one undo step, with pins, badges and the avatar', async () => {
  pick([await shotOf(range(9), 340), await shotOf(range(9))]);
  fireEvent.press(await screen.findByLabelText('Post 9'));
  press('Remove');
  fireEvent.press(screen.getByLabelText('Post 2'));
  press('Reel');
  await confirm('Add 8 posts');

  expect(tiles().map(({ status }) => status)).toEqual(Array(8).fill('posted'));
  expect(tiles().filter(({ pinnedAt }) => pinnedAt)).toEqual([tiles()[0]]);
  const badges = tiles().map(({ parts }) => parts[0].screenshot.badge);
  expect(badges.slice(0, 5)).toEqual([undefined, 'reel', 'carousel', 'reel', undefined]);
  const carousel = await act(async () =>
    sharp(await readMedia(coverOf(tiles()[2])))
      .greyscale()
      .raw()
      .toBuffer(),
  );
  expect(carousel.filter((level) => level > 225)).toHaveLength(0);
  expect(currentPlan().profile.get('demo').avatar).toBeDefined();
  expect(reportUsage).not.toHaveBeenCalledWith(expect.stringContaining('post_created'));

  await act(() => undo());
  expect(tiles()).toEqual([]);
  expect(currentPlan().profile.get('demo').avatar).toBeUndefined();
});

test('later shots add only what is new, and offer to mark a planned post posted', async () => {
  const photo = await photoFile('planned.jpg', 20);
  const later = await shotOf([21, 20, ...range(10, 16)], 0, { ...SCREENS.android, scale: 1.5 });
  pick([await shotOf(range(10, 16))]);
  await confirm('Add 6 posts');
  const before = tiles().map(({ id }) => id);
  willPick([photo]);
  fireEvent.press(screen.getByTestId('add-photos'));
  await waitFor(() => expect(tiles()).toHaveLength(7));
  const [planned] = tiles();

  pick([later]);
  expect(await screen.findByRole('switch', { name: /Mark as posted/ })).toBeChecked();
  expect(screen.queryByText('Use as profile picture')).toBeNull();
  await confirm('Add 1 post');
  expect(tiles().map(({ id }) => id)).toEqual([expect.any(String), planned.id, ...before]);
  expect(tiles()[1]).toMatchObject({ status: 'posted', parts: planned.parts });

  pick([later]);
  expect(await screen.findByText('Nothing new')).toBeOnTheScreen();
});

test('a Reels tab and other files are refused with what to capture', async () => {
  const reels = await shotOf(range(9), 340, { ...PHONE, aspect: 9 / 16, tab: 1 });
  const photo = await photoFile('photo.jpg', 1);
  pick([reels, photo, { name: 'notes.png', buffer: Buffer.from('notes') }]);
  const message = await screen.findByText(/on its first tab/);
  expect(message).toHaveTextContent(/shows Reels.*shows no profile grid.*isn’t a photo/s);
});

test('going back adds nothing and leaves no file', async () => {
  const before = await files.list('media');
  pick([await shotOf(range(30, 33))]);
  await screen.findByText('Add 3 posts');
  fireEvent.press(screen.getByLabelText('Back'));
  await waitFor(async () =>
    expect(before).toEqual(expect.arrayContaining(await files.list('media'))),
  );
  expect(tiles()).toEqual([]);
});
