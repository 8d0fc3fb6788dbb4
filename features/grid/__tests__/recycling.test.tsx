import { act, fireEvent, renderHook, screen } from '@testing-library/react-native';

import { locateThumbnails, useMediaUri } from '@/features/media/useMediaUri';
import { files } from '@/lib/device/files';
import { moveBy } from '@/lib/plan/orderEdits';
import { commit } from '@/lib/storage/planStore';
import { launchApp } from '@/testing/app';
import { mediaOf, postRecord, profileRecord, storedPlan } from '@/testing/plans';

test('no post is mounted twice, however the grid is scrolled and reordered', async () => {
  const posts = Array.from({ length: 60 }, (_, index) => postRecord(`p${index}`, 'demo'));
  await launchApp(storedPlan([profileRecord('demo')], posts));
  // FlashList on its own doubles a tile at the last step of this seed.
  let state = 9;
  const below = (limit) => (state = (state * 16807) % 2147483647) % limit;
  const size = (height) => ({ width: 390, height });

  for (let step = 0; step < 16; step++) {
    const nativeEvent = {
      contentOffset: { x: 0, y: below(3) * 450 },
      contentSize: size(3460),
      layoutMeasurement: size(700),
    };
    await act(async () => fireEvent.scroll(screen.getByTestId('grid'), { nativeEvent }));
    const ids = [below(60), below(60), below(60)].map((index) => `p${index}`);
    await act(() => commit('Move', (plan) => moveBy(plan, 'demo', ids, below(40) - 20)));
    const mounted = screen.getAllByTestId(/^tile-/).map((tile) => tile.props.testID);
    expect(mounted).toEqual([...new Set(mounted)]);
  }
});

test('a thumbnail that was looked up ahead shows at once, unless its photo is missing', async () => {
  const [whole, lost] = [mediaOf('whole'), mediaOf('lost')];
  await files.write('media', `${whole.sha256}.jpg`, Uint8Array.of(1));
  for (const { sha256 } of [whole, lost]) {
    await files.write('thumbnails', `${sha256}.jpg`, Uint8Array.of(1));
  }
  await locateThumbnails([whole, lost], new AbortController().signal);

  const { result } = renderHook(() =>
    [whole, lost].map((each) => useMediaUri(each, 'thumbnail').uri),
  );
  expect(result.current).toEqual([expect.stringContaining('thumbnails'), undefined]);
  await act(async () => undefined);
  expect(result.current[1]).toBeNull();
});
