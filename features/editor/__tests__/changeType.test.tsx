import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { gridFrom } from '@/features/collage/gridEdits';
import { photosOf } from '@/lib/canvas/composition';
import { updatePost } from '@/lib/plan/postEdits';
import { typeOf } from '@/lib/plan/queries';
import { commit } from '@/lib/storage/planStore';
import { launchApp } from '@/testing/app';
import { mediaOf } from '@/testing/plans';

import { withNewLayer } from '../text/textLayers';
import { choose, events, left, open, parts, planOf, posts, press } from './editorSteps';

test('changing type asks before dropping photos, and keeps caption, status and place', async () => {
  await launchApp(planOf(11));
  const before = posts();
  await open('/grid-post?post=mine');
  await press('editor-save');
  await screen.findByText('Drop 2 photos?');
  await choose('Cancel');
  expect(posts()).toEqual(before);

  await press('editor-save');
  await choose('Drop and save');
  await left();
  expect(posts().map(({ id }) => id)).toEqual(['first', 'mine', 'last']);
  expect(posts()[1]).toMatchObject({ caption: 'Porto', status: 'posted' });
  expect(typeOf(posts()[1])).toBe('gridPost');
  expect(photosOf(posts()[1].parts[0].composition)).toHaveLength(9);
  expect(events()).toEqual([]);
});

test('changing type asks before dropping text, but not about text that was deleted by hand', async () => {
  await launchApp(planOf(1));
  const grid = withNewLayer(gridFrom(parts(2)), 'title');
  grid.textLayers[0].text = 'Porto';
  const titled = [{ composition: grid, slides: [mediaOf('drawn')] }];
  await act(() => commit('edit', (plan) => updatePost(plan, 'mine', { parts: titled })));
  for (const [route, question] of [
    ['/crop', 'Drop 1 photo and 1 text?'],
    ['/carousel', 'Drop 1 text?'],
  ]) {
    await open(`${route}?post=mine`);
    await press('editor-save');
    await screen.findByText(question);
    await choose('Cancel');
    act(() => router.back());
    await left();
  }

  await open('/frame?post=mine');
  await choose('Separate posts');
  fireEvent.press(screen.getByRole('tab', { name: 'Text' }));
  fireEvent.press(screen.getByLabelText('Delete text'));
  await press('editor-save');
  await left();
  expect(posts().map((post) => `${post.status} ${typeOf(post)}`)).toEqual([
    'planned single',
    'posted framed',
    'posted framed',
    'posted single',
  ]);
});
