import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { willPick } from 'expo-image-picker';
import { router } from 'expo-router';

import { useDialogs } from '@/components/dialogs';
import { reportUsage } from '@/lib/backend/usageEvents';
import { photoPart } from '@/lib/canvas/composition';
import { gridOf } from '@/lib/plan/queries';
import { currentPlan } from '@/lib/storage/planStore';
import { launchApp } from '@/testing/app';
import { asFile, flatPicture } from '@/testing/pictures';
import { mediaOf, postRecord, profileRecord, storedPlan } from '@/testing/plans';

jest.mock('@/lib/backend/usageEvents');
// The painter has tests of its own. Here a slide only has to be a file.
jest.mock('@/lib/render/render', () => ({
  ...jest.requireActual('@/lib/render/render'),
  async renderPart(composition) {
    const { saveMedia } = require('@/lib/media/mediaFiles');
    const bytes = new TextEncoder().encode(JSON.stringify(composition));
    const slide = await saveMedia(bytes, { format: 'png', width: 1080, height: 1350 });
    return { composition, slides: [slide] };
  },
}));

export const parts = (count) =>
  Array.from({ length: count }, (_, at) => photoPart(mediaOf(`photo${at}`)));
export const planOf = (count) =>
  storedPlan(
    [profileRecord('demo'), profileRecord('other', { sortIndex: 1 })],
    [
      postRecord('first', 'demo'),
      postRecord('mine', 'demo', { parts: parts(count), caption: 'Porto', status: 'posted' }),
      postRecord('last', 'demo', { status: 'posted' }),
    ],
  );

export const posts = () => gridOf(currentPlan(), 'demo');
export const events = () => reportUsage.mock.calls.flat().filter((name) => name !== 'app_open');
export const drafts = async () => JSON.parse((await AsyncStorage.getItem('draft:editors')) ?? '[]');
export const press = async (id) => fireEvent.press(await screen.findByTestId(id));
export const choose = async (words) => fireEvent.press(await screen.findByText(words));
export const type = (id, text) => fireEvent.changeText(screen.getByTestId(id), text);
export const left = () => waitFor(() => expect(screen).toHavePathname('/'));

export async function open(href) {
  act(() => router.push(href));
  await screen.findByTestId('editor-save');
}

export async function pick(id, ...colors) {
  willPick(await Promise.all(colors.map((color) => asFile('a.jpg', flatPicture(color, 60, 80)))));
  await press(id);
  await waitFor(async () => expect(await drafts()).not.toEqual([]), { timeout: 20_000 });
}

export async function restart() {
  const stored = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  screen.unmount();
  await launchApp(stored);
}

beforeEach(() => {
  reportUsage.mockClear();
  useDialogs.setState({ waiting: [] });
});
