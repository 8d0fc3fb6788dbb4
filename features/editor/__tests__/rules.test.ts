import fc from 'fast-check';

import { UNDO_STEPS } from '@/constants/limits';
import { placePhoto } from '@/lib/canvas/geometry';
import { centred } from '@/lib/canvas/composition';
import { mediaOf } from '@/testing/plans';

import { readColor } from '../colors';
import { createDraft, focusOn } from '../draft';
import { flipped, turned } from '../photoEdits';
import { snap } from '../text/snap';
import { textProblem } from '../text/textLayers';

describe('a draft', () => {
  test('makes one undo step of a whole gesture, and settles nothing before its end', () => {
    const draft = createDraft(0);
    const settled = jest.fn();
    draft.onSettled(settled);
    for (let frame = 0; frame < 30; frame++) draft.preview((value) => value + 1);
    expect([draft.get(), draft.getSettled(), settled.mock.calls.length]).toEqual([30, 0, 0]);
    draft.settle();
    draft.undo();
    expect(draft.get()).toBe(0);
    draft.redo();
    expect(draft.getSettled()).toBe(30);
  });

  test('merges a run, skips a change to the same value, and forgets redo on a new change', () => {
    const draft = createDraft({ text: '' });
    for (const text of ['a', 'ab', 'abc']) draft.change(() => ({ text }), 'typing');
    draft.change((value) => ({ ...value }));
    expect(draft.history.getState().past).toEqual([{ text: '' }]);
    draft.undo();
    draft.change(() => ({ text: 'z' }), 'typing');
    expect(draft.history.getState()).toMatchObject({ past: [{ text: '' }], future: [] });
  });

  test('undoes back to an empty value, and keeps a bounded history', () => {
    const draft = createDraft(null);
    draft.change(() => 0);
    draft.undo();
    expect(draft.get()).toBeNull();
    for (let step = 0; step < 2 * UNDO_STEPS; step++) draft.change(() => step);
    expect(draft.history.getState().past).toHaveLength(UNDO_STEPS);
  });

  test('shares its history with a piece of it', () => {
    const draft = createDraft({ a: 1, b: 1 });
    const b = focusOn(
      draft,
      (all) => ({ b: all.b }),
      (all, piece) => ({ ...all, ...piece }),
    );
    b.change(() => ({ b: 2 }));
    expect(b.getSettled()).toBe(b.getSettled());
    expect(draft.get()).toEqual({ a: 1, b: 2 });
    draft.undo();
    expect(b.get()).toEqual({ b: 1 });
  });
});

test.each(['fff', '#FFF', '#ffffff', ' # ff ff ff ', '＃ＦＦＦ', '0xFFFFFF', '#fff;'])(
  '%j is white',
  (typed) => expect(readColor(typed)).toEqual({ value: '#ffffff' }),
);

test.each([
  ['white', /only the digits/],
  ['#ffO', /only the digits/],
  ['', /3 or 6/],
  ['#ffff', /3 or 6/],
  ['#ffffff80', /3 or 6/],
])('%j is refused as a colour, with why', (typed, reason) =>
  expect(readColor(typed).problem).toMatch(reason),
);

test('blank text is refused, however it is blank', () => {
  for (const text of ['', ' \n\t', '\u00a0\u3000', '\u200b\ufe0f', '\u3164', '\u2800']) {
    expect(textProblem(text)).toMatch(/can’t be empty/);
  }
  for (const text of ['.', '❤️', '안녕', 'שלום']) expect(textProblem(text)).toBeUndefined();
});

test('text snaps to the centre and the margins, and never leaves the picture', () => {
  const axis = { length: 1080, extent: 200, margin: 54 };
  expect([550, 160, 915, 400, -90].map((centre) => snap(centre, axis))).toEqual([
    { centre: 540, line: 540 },
    { centre: 154, line: 54 },
    { centre: 926, line: 1026 },
    { centre: 400 },
    { centre: 100 },
  ]);
});

test('turning and flipping act on what is seen, and keep the same part of the photo in view', () => {
  const box = { x: 0, y: 0, width: 500, height: 500 };
  /** The point of the file, in fractions, that shows at a point of the box. */
  function shownAt(photo, [x, y]) {
    const rect = placePhoto(photo, box);
    let [u, v] = [(x - rect.x) / rect.width, (y - rect.y) / rect.height];
    if (photo.flipped) u = 1 - u;
    for (let turn = 0; turn < photo.quarterTurns; turn++) [u, v] = [v, 1 - u];
    return [u, v];
  }
  const share = fc.integer({ min: 0, max: 100 }).map((percent) => percent / 100);
  const crops = fc.record({
    cropX: share,
    cropY: share,
    quarterTurns: fc.nat(3),
    flipped: fc.boolean(),
  });
  fc.assert(
    fc.property(crops, (crop) => {
      const photo = { ...centred(mediaOf('a')), cropScale: 2, ...crop };
      const topLeft = shownAt(photo, [0, 0]).map((share) => expect.closeTo(share, 6));
      expect(shownAt(turned(photo), [500, 0])).toEqual(topLeft);
      expect(shownAt(flipped(photo), [500, 0])).toEqual(topLeft);
    }),
    { seed: 4 },
  );
});
