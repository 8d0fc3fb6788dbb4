import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { willPick } from 'expo-image-picker';

import { addSlidesToPhotos } from '@/features/post/postActions';
import { reportUsage } from '@/lib/backend/usageEvents';
import { bytesOf } from '@/lib/photo/photoSource';
import { feedOf } from '@/lib/plan/feed';
import { coverOf, isPlaceholder } from '@/lib/plan/queries';
import { currentPlan } from '@/lib/storage/planStore';
import { launchApp } from '@/testing/app';
import { numberedPhotos } from '@/testing/importing';
import { pixelsOf } from '@/testing/pictures';
import { postRecord, profileRecord, storedPlan } from '@/testing/plans';

jest.mock('@/lib/backend/usageEvents');

const tap = (testID) => fireEvent.press(screen.getByTestId(testID));
const top = () => feedOf(currentPlan(), 'demo').tiles[0];
const corner = async () => (await pixelsOf(await bytesOf(coverOf(top())))).at(5, 5).slice(0, 3);

async function save(words, swatch) {
  fireEvent.changeText(await screen.findByTestId('placeholder-words'), words);
  fireEvent.press(screen.getByRole('radio', { name: swatch }));
  tap('placeholder-save');
  const isOpen = () => !!screen.queryByTestId('placeholder-save', { includeHiddenElements: true });
  await waitFor(() => expect(isOpen()).toBe(false));
}

test('a placeholder is added, edited and filled in place, and is never saved or reported', async () => {
  await launchApp(storedPlan([profileRecord('demo')], [postRecord('old', 'demo')]));
  tap('grid-menu');
  tap('add-placeholder');
  fireEvent.changeText(screen.getByTestId('placeholder-words'), 'x'.repeat(41));
  expect(screen.getByTestId('placeholder-save')).toBeDisabled();
  await save(' Pier at  dawn ', 'Navy');
  const { id, place } = top();
  expect(screen.getByTestId(`tile-${id}`)).toHaveAccessibleName(/placeholder Pier at dawn$/);
  expect(await act(corner)).toEqual([0x27, 0x40, 0x5c]);
  await expect(addSlidesToPhotos(top())).rejects.toThrow('Add its photo first');

  tap(`tile-${id}`);
  fireEvent.changeText(await screen.findByTestId('caption-input'), 'Worth the alarm');
  expect(screen.queryByTestId('save-slides')).toBeNull();
  tap('edit-post');
  await save('', 'Black');
  expect(await act(corner)).toEqual([0, 0, 0]);

  willPick(await act(() => numberedPhotos(7)));
  tap('fill-placeholder');
  await screen.findByTestId('save-slides');
  expect(top()).toMatchObject({ id, place, caption: 'Worth the alarm' });
  expect([isPlaceholder(top()), coverOf(top()).width]).toEqual([false, 7]);
  expect(reportUsage.mock.calls).toEqual([['app_open']]);
});
