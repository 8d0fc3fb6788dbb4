import { cropped, frameOf, textAt } from '../testing/compositions';
import { differenceOf } from '../testing/painting';
import { asFile, flatPicture, pixelsOf } from '../testing/pictures';
import { mediaOf, postRecord, profileRecord, storedPlan } from '../testing/plans';
import { addFirstProfile, pickWith } from './support/actions';
import { exportFirstPost, openEditor, openTool, saveEditor } from './support/editors';
import { previewIsDrawn } from './support/slicer';
import { seedStorage } from './support/storage';
import { expect, test } from './support/test';
import { centreOf } from './support/touch';

const LINE = 180;

/** A white frame with one line of text in each band of 180 px. */
function framedPost(id, media, lines) {
  const texts = lines.map((text, row) =>
    textAt(text, { y: (row + 0.5) * LINE, font: 'serif', sizePt: 100 }),
  );
  const composition = frameOf(cropped(media), { paddingPx: 1 }, { texts });
  return postRecord(id, 'demo.feed', { parts: [{ composition, slides: [media] }] });
}

/** A picture that has not changed is not drawn again. */
async function reframe(page, id) {
  await page.goto(`/frame?post=${id}`);
  await page.getByTestId('padding').fill('0');
}

test('emoji, symbols and other scripts are drawn, from fonts fetched when needed, and boxes never are', async ({
  page,
}) => {
  const white = await flatPicture('white', 1080, 1080).jpeg().toBuffer();
  const media = mediaOf(white, { width: 1080, height: 1080 });
  const posts = [
    framedPost('world', media, [
      '❤',
      'ש',
      'ש ll',
      'سلام',
      'س\u200cل\u200cا\u200cم',
      '👩‍💻\té 한 Ж 1️⃣',
    ]),
    framedPost('latin', media, ['Lisboa']),
    framedPost('scripts', media, [
      '你好，北京 臺灣',
      '東京の夜 ✧･ﾟ',
      'สวัสดี नमस्ते',
      '𝓼𝓾𝓷 𝐒𝐀𝐋𝐄 ✦ ✿ ⓐ',
      '✈ ✔ ☺ 🏖 1\u20e3',
    ]),
    framedPost('cuneiform', media, ['Ur 𒀭']),
  ];
  await seedStorage(page, storedPlan([profileRecord('demo.feed')], posts), [
    [`media/${media.sha256}.jpg`, white],
  ]);
  const fetched = new Set();
  page.on('request', (request) =>
    fetched.add(/Emoji|Arabic|Hebrew|Serif|fontsource/.exec(request.url())?.[0]),
  );

  await page.goto('/frame?post=latin');
  await previewIsDrawn(page);
  expect([...fetched].filter(Boolean)).toEqual(['Serif']);

  // Saving is refused if any character has no glyph.
  await reframe(page, 'scripts');
  await saveEditor(page);
  await reframe(page, 'cuneiform');
  await page.getByTestId('editor-save').tap();
  await expect(page.getByText('no font for “𒀭”')).toBeVisible();

  await reframe(page, 'world');
  await saveEditor(page);
  const { at } = await pixelsOf((await exportFirstPost(page)).slides[0]);
  const inkByColumn = (row) =>
    Array.from({ length: 1080 }, (_, x) =>
      Array.from({ length: LINE }, (_, y) => at(x, row * LINE + y)[1] < 128).filter(Boolean),
    )
      .map((column) => column.length)
      .filter(Boolean);

  const [red, green] = at(540, LINE / 2);
  expect(red - green).toBeGreaterThan(100);
  // The first letter typed is the last one from the left.
  const letter = inkByColumn(1);
  expect(differenceOf(inkByColumn(2).slice(-letter.length), letter).mean).toBeLessThan(5);
  // Arabic letters join, which missing glyphs would not.
  expect(inkByColumn(3).length).toBeLessThan(inkByColumn(4).length * 0.9);
});

test('a long line stays on a panorama and in view as it is typed, and the caret keeps to its letters', async ({
  page,
}) => {
  await addFirstProfile(page);
  await openEditor(page, 'slicer');
  await pickWith(
    page.getByTestId('choose-photo'),
    await asFile('wide.png', flatPicture('#fff', 2400, 1000)),
  );
  await openTool(page, 'text');
  await page.getByTestId('add-text').tap();
  const field = page.getByTestId('text-input');
  await field.pressSequentially('Morning over the tea hills, in the first week of June');
  const words = page.getByRole('button', { name: /^Text on the picture/ });
  await expect(words).toBeInViewport({ ratio: 1 });
  await expect(page.getByText(/runs off/)).toBeHidden();

  await field.fill('\n\nJune\n');
  await expect
    .poll(() => field.evaluate((node) => node.scrollHeight - node.clientHeight))
    .toBeLessThan(2);
  await expect
    .poll(async () => (await centreOf(words)).y - (await centreOf(field)).y)
    .toBeCloseTo(11.6, -0.5);

  // The caret ends where the painted letters do, in whichever faces drew them.
  await field.fill('مرحبا بالعالم 東京の夜 สวัสดี');
  const typedWidth = (node) => {
    const pen = new OffscreenCanvas(1, 1).getContext('2d');
    pen.font = getComputedStyle(node).font;
    const scale = node.getBoundingClientRect().width / node.offsetWidth;
    return pen.measureText(node.value).width * scale;
  };
  await expect
    .poll(async () => (await field.evaluate(typedWidth)) - (await words.boundingBox()).width)
    .toBeCloseTo(0, 0);
});
