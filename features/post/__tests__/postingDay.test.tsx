import { dialog } from '@react-native-community/datetimepicker';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { library } from 'expo-media-library';
import { router } from 'expo-router';
import { Linking, Platform } from 'react-native';

import { saveMedia } from '@/lib/media/mediaFiles';
import { addDays, dayAt, instantOf } from '@/lib/plan/days';
import { feedOf } from '@/lib/plan/feed';
import { currentPlan } from '@/lib/storage/planStore';
import { recordTexts } from '@/lib/storage/recordStore';
import { undo } from '@/lib/storage/undo';
import { launchApp } from '@/testing/app';
import { flatPicture } from '@/testing/pictures';
import { mediaOf, postRecord, profileRecord, storedPlan } from '@/testing/plans';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));

const press = async (name) => {
  const buttons = await screen.findAllByRole('button', { name });
  await act(async () => fireEvent.press(buttons.at(-1)));
};
const post = (id) => currentPlan().post.get(id);
const queue = () => feedOf(currentPlan(), 'demo').queue.map(({ id }) => id);

/** Opens post `a`, which is due today. */
async function openPost(fields = {}, records = []) {
  const jpeg = await flatPicture('red', 300, 160).jpeg().toBuffer();
  const media = mediaOf(jpeg, { width: 300, height: 160 });
  await saveMedia(new Uint8Array(jpeg), media);
  const rhythm = { weekdays: [1, 2, 3, 4, 5, 6, 7], time: '18:00' };
  const posts = [postRecord('top', 'demo'), postRecord('a', 'demo', { media, ...fields })];
  const plan = storedPlan([profileRecord('demo', { rhythm })], posts);
  await launchApp([...plan, ...records], '/post?id=a');
}

beforeEach(() => {
  library.reset();
  Linking.openURL.mockReset().mockResolvedValue(true);
});

test('Get ready saves and copies, opens Instagram, and then offers the comment and Mark posted', async () => {
  await openPost({ caption: 'Low tide', firstComment: '#sea' });
  library.mayAdd = false;
  await press('Get ready');
  await screen.findByText('Allow adding to Photos');
  await press('Cancel');
  expect(screen.queryByText('Open Instagram')).toBeNull();

  library.mayAdd = true;
  await press('Get ready');
  await screen.findByText(/The caption is copied/);
  expect(setStringAsync).toHaveBeenLastCalledWith('Low tide');
  expect(library.added).toHaveLength(1);

  Linking.openURL.mockRejectedValueOnce(new Error('No app opens this address'));
  await press('Open Instagram');
  expect(Linking.openURL.mock.calls).toEqual([['instagram://app'], ['https://www.instagram.com/']]);
  await screen.findByText('Is it posted on @demo?');
  expect(recordTexts().get('local:posting')).toBe('"a"');
  await press('Copy first comment');
  expect(setStringAsync).toHaveBeenLastCalledWith('#sea');
  expect(post('a').status).toBe('planned');
  await press('Mark posted');
  await waitFor(() => expect(queue()).toEqual(['top']));
  expect(recordTexts().has('local:posting')).toBe(false);
});

test('the question is still asked if the app was closed behind Instagram', async () => {
  await openPost({}, [['local:posting', '"a"']]);
  await screen.findByText('Is it posted on @demo?');
  await press('Not yet');
  expect(queue()).toEqual(['a', 'top']);
});

test('a placeholder is listed as lacking its photo, and can’t be got ready', async () => {
  const [part] = postRecord('a', 'demo').parts;
  await openPost({ parts: [{ ...part, composition: { layout: 'placeholder', ratio: '4:5' } }] });
  expect(screen.getByTestId('post-date')).toHaveTextContent(/Today/);
  expect(screen.queryByTestId('get-ready')).toBeNull();
  await act(async () => router.navigate('/coming-up'));
  expect(screen.getByTestId('coming-a')).toHaveTextContent(/Needs a photo and a caption/);
});

test('a date from the system’s picker is fixed, and the post offers to move to it', async () => {
  await openPost();
  const day = addDays(dayAt(Date.now()), 5);
  const picked = new Date(instantOf(day, '12:00'));
  fireEvent.press(screen.getByTestId('post-date'));
  if (Platform.OS === 'ios') {
    fireEvent(screen.getByTestId('date-input'), 'change', { nativeEvent: { timestamp: +picked } });
  } else {
    dialog.picked = picked;
    await act(async () => fireEvent.press(screen.getByTestId('date-input')));
  }
  await press('Fix this date');
  expect(post('a').fixedDate).toBe(day);
  await press('Move it');
  expect(queue()).toEqual(['top', 'a']);
  expect(screen.queryByText(/doesn’t match/)).toBeNull();
  await act(async () => void [undo(), undo()]);
  expect([queue(), post('a').fixedDate]).toEqual([['a', 'top'], undefined]);
});

test('a snippet is kept as typed, goes into either field, and its deletion undoes', async () => {
  await openPost({ caption: 'Low tide' });
  await press('Snippets for the caption');
  fireEvent.changeText(screen.getByTestId('snippet-input'), ' #sea\n#海 ');
  await press('Close');
  await press('Snippets for the caption');
  await press('Save snippet');
  await press(/#sea/);
  await press('Add a first comment');
  await press('Snippets for the first comment');
  await press(/#sea/);
  expect(post('a')).toMatchObject({ caption: 'Low tide\n#sea\n#海', firstComment: '#sea\n#海' });

  await press('Snippets for the caption');
  await press('Edit snippet 1');
  await press('Delete snippet');
  expect(currentPlan().snippet.size).toBe(0);
  await act(async () => void undo());
  expect(screen.getByTestId('snippet-0')).toHaveTextContent(/#海/);
});
