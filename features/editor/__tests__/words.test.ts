import { readColor } from '@/features/media/colors';
import { textProblem } from '@/lib/canvas/text';
import { draftOf } from '@/lib/plan/draft';
import { canvasOf, cropped, sized } from '@/testing/compositions';

import { narrowWarning, softWarning } from '../notes';
import { slideFaultOf } from '../saving/checks';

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

const sliced = (media, columns, crop = {}) =>
  canvasOf('slice', [cropped(media, crop)], { columns });

test.each([
  ['Try 3 slides.', sliced(sized(1700, 1000), 5)],
  ['Try 3 tiles.', canvasOf('banner', [cropped(sized(2000, 800))], { ratio: '3:4', rows: 3 })],
  ['Zoom out.', sliced(sized(2000, 800), 3, { zoom: 2 })],
  // Each slide takes the same few pixels of a low photo, however many there are.
  ['Use a larger photo.', sliced(sized(2000, 300), 4)],
  ['replace it with the full-size photo.', sliced(sized(2160, 500), 5)],
])('the narrow warning says “%s” where that helps', (advice, slice) => {
  expect(narrowWarning(slice).endsWith(advice)).toBe(true);
});

test('a soft crop names the 2160 px copy when that is the cause', () => {
  const soft = (media) => softWarning(canvasOf('single', [cropped(media, { zoom: 3 })]));
  expect(soft(sized(2160, 1620))).toMatch(/2160 px copy/);
  expect(soft(sized(1600, 1200))).toMatch(/its own pixels/);
});

test('Fit can’t save blank slides', () => {
  const faultOf = (columns) =>
    slideFaultOf(draftOf([{ composition: sliced(sized(2000, 1000), columns, { fit: 'fit' }) }]));
  expect(faultOf(3)).toBeUndefined();
  expect(faultOf(9).words).toMatch(/^6 slides would be blank/);
});
