import { act, screen, waitFor } from '@testing-library/react-native';
import { launchImageLibraryAsync, willPick } from 'expo-image-picker';

import { DESIGN_NAMES } from '@/lib/canvas/designs';
import { photosOf } from '@/lib/canvas/layers';
import { cellsOf } from '@/lib/canvas/placement';
import { currentPlan } from '@/lib/storage/planStore';
import { launchApp } from '@/testing/app';
import { asFile, flatPicture } from '@/testing/pictures';

import {
  choose,
  drafts,
  left,
  open,
  planOf,
  press,
  pressLabel,
  restart,
  saved,
} from './editorSteps';
// After the steps, which put a stand-in for the painter in place.
import { previews } from '../designs/previews';

const offer = async (...colors) =>
  willPick(
    await act(() =>
      Promise.all(colors.map((color) => asFile('a.jpg', flatPicture(color, 90, 60)))),
    ),
  );
const picture = async () => (await drafts())[0]?.draft.parts[0].composition;

async function shows(design) {
  await waitFor(async () => expect((await picture())?.design).toEqual(design));
  return picture();
}

async function save() {
  await press('editor-save');
  await left();
}

test('Seamless opens the picker, and each design, take and Blank is one step', async () => {
  await launchApp(planOf(1));
  await offer('red', 'green', 'blue');
  await open('/seamless');
  const first = await shows({ name: 'mosaic', seed: 0 });
  expect(photosOf(first).filter(({ original }) => original)).toHaveLength(3);
  await waitFor(() => expect(Object.keys(previews.getState().scenes)).toEqual(DESIGN_NAMES));

  await press('design-film');
  await shows({ name: 'film', seed: 0 });
  await press('design-shuffle');
  await shows({ name: 'film', seed: 1 });
  await press('template-blank');
  await screen.findByTestId('add-layer-photos');
  await waitFor(async () => expect(await drafts()).toEqual([]));
  for (let step = 0; step < 3; step++) await pressLabel('Undo');
  expect(await shows({ name: 'mosaic', seed: 0 })).toEqual(first);

  await restart();
  launchImageLibraryAsync.mockClear();
  await open('/seamless');
  expect(await screen.findByTestId('design-mosaic')).toBeChecked();
  expect(launchImageLibraryAsync).not.toHaveBeenCalled();
  await save();
  expect(saved(0)).toMatchObject([first]);
});

test('a cancelled picker leaves the way to photos, and a lone photo waits for a second', async () => {
  await launchApp(planOf(1));
  await open('/seamless');
  await screen.findByTestId('template-blank');
  await offer('red');
  await choose('Choose photos');
  await screen.findByText('Add photos');
  await offer('blue');
  await choose('Add photos');
  expect(cellsOf(await shows({ name: 'mosaic', seed: 0 }))).toHaveLength(2);
  await save();
});

test('a template is kept without its photos, refilled with others, and deleted', async () => {
  await launchApp(planOf(1));
  await offer('red', 'green');
  await open('/seamless');
  await shows({ name: 'mosaic', seed: 0 });
  await press('template-keep');
  await screen.findByText(/^Kept as My template 1/);
  await press('template-keep');
  await screen.findByText(/already kept/);
  const [template, ...others] = currentPlan().template.values();
  expect([photosOf(template.composition), others]).toEqual([[], []]);

  await press(`design-${template.id}`);
  await shows({ name: template.id, seed: 0 });
  await offer('white', 'black', 'grey', 'pink', 'gold');
  await press('design-photos');
  await waitFor(async () => expect(cellsOf(await picture())).toHaveLength(5));
  expect((await picture()).design.name).toBe(template.id);

  await choose('My templates');
  await pressLabel('Delete My template 1');
  await choose('Delete');
  await waitFor(() => expect(screen.queryByText('My template 1')).not.toBeOnTheScreen());
  expect(currentPlan().template.size).toBe(0);
  await save();
  expect(cellsOf(saved(0)[0])).toHaveLength(5);
});

test('a carousel that is changed to Seamless is arranged, and that alone makes no draft', async () => {
  await launchApp(planOf(4));
  await open('/seamless?post=mine');
  await screen.findByLabelText('Photo 4 on the picture');
  expect(await drafts()).toEqual([]);
  await save();
  expect(cellsOf(saved(1)[0])).toHaveLength(4);
});
