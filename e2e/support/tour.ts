// Every screen and sheet, in one visit from a fresh install. Each stop starts where the one before
// it ended, and leaves its screen showing.
import { expect } from '@playwright/test';

import { asFile, flatPicture } from '../../testing/pictures';
import { drawnPhoto, drawShot, SCREENS } from '../../testing/profileShots';
import { pickWith, tileOrder, tiles } from './actions';
import { openDesktop, pairDesktop } from './desktop';
import { button, openEditor, openTool, saveEditor } from './editors';
import { chooseFromMenu } from './grid';

/** What the tour types and picks. None of it may reach a request. */
export const MARKERS = {
  handle: 'markedhandle',
  name: 'markedname',
  caption: 'markedcaption',
  keyword: 'markedkeyword',
  comment: 'markedcomment',
  snippet: 'markedsnippet',
  date: '2099-12-24',
  text: 'markedtext',
  file: 'markedfile',
};

const photos = (colors, width = 600, height = 800) =>
  Promise.all(
    colors.map((color, index) =>
      asFile(`${MARKERS.file}${index}.jpg`, flatPicture(color, width, height)),
    ),
  );

const tap = (page, testId) => page.getByTestId(testId).tap();
const tapRow = (page, name) => page.getByRole('button', { name }).tap();
const back = (page) => button(page, 'Back').tap();
const drawn = (page) =>
  expect(page.getByTestId('picture-canvas').first()).toHaveAttribute('aria-busy', 'false');

async function closeSheet(page) {
  await button(page, 'Close').tap();
  await expect(button(page, 'Close')).toBeHidden();
}

/** `shows` is the testID, or a pattern of the text, that proves that the stop was reached. */
const stop = (name, route, shows, go) => ({
  name,
  route,
  async visit(page) {
    await go(page);
    const proof = typeof shows === 'string' ? page.getByTestId(shows) : page.getByText(shows);
    await expect(proof.first()).toBeVisible();
    // A sheet that led to another may still be sliding away.
    await expect(button(page, 'Close').nth(1)).toBeHidden();
  },
});

export const TOUR = [
  stop('Welcome', 'welcome', 'handle-input', (page) => page.goto('/')),
  stop('Empty grid', '(tabs)/index', 'add-photos', async (page) => {
    await page.getByTestId('handle-input').fill(MARKERS.handle);
    await page.getByTestId('display-name-input').fill(MARKERS.name);
    await tap(page, 'profile-save');
  }),
  stop('Screenshots', 'screenshots', 'screenshots-confirm', async (page) => {
    const posts = await Promise.all(
      [1, 2, 3].map(async (seed) => ({ photo: await drawnPhoto(seed) })),
    );
    const { picture } = await drawShot(posts, SCREENS.website);
    await pickWith(
      page.getByTestId('import-screenshots'),
      await asFile(`${MARKERS.file}.png`, picture),
    );
  }),
  stop('Grid', '(tabs)/index', 'planned-dot', async (page) => {
    await back(page);
    await pickWith(page.getByTestId('add-photos'), await photos(['#c96', '#587', '#346']));
    await expect(tiles(page)).toHaveCount(3);
    await expect(page.getByTestId('import-progress')).toBeHidden();
  }),
  stop('Grid tools', '(tabs)/index', 'try-layout', (page) => tap(page, 'grid-menu')),
  stop('Placeholder', '(tabs)/index', 'placeholder-save', (page) => tap(page, 'add-placeholder')),
  stop('Try a layout', '(tabs)/index', /^Keep$/, async (page) => {
    await closeSheet(page);
    await chooseFromMenu(page, 'try-layout');
    await page.getByRole('radio', { name: 'Checkerboard' }).tap();
  }),
  stop('Selection', '(tabs)/index', /^Swap$/, async (page) => {
    await button(page, 'Cancel').tap();
    await chooseFromMenu(page, 'select-posts');
    for (const index of [0, 1]) await tiles(page).nth(index).tap();
  }),
  stop('Tray', '(tabs)/index', 'tray', async (page) => {
    await chooseFromMenu(page, 'set-aside');
    await tap(page, 'open-tray');
  }),
  stop('Preview', '(tabs)/index', 'preview-header', async (page) => {
    await tap(page, 'grid-undo');
    await tap(page, 'preview-toggle');
  }),
  stop('Edit profile', '(tabs)/index', 'bio-input', (page) => tap(page, 'edit-profile')),
  stop('Profiles', '(tabs)/index', 'profile-add', async (page) => {
    await closeSheet(page);
    await tap(page, 'preview-toggle');
    await tap(page, 'profile-switcher');
  }),
  stop('Delete a profile', '(tabs)/index', /can’t be undone/, (page) =>
    button(page, `Delete ${MARKERS.handle}`).tap(),
  ),
  stop('Add a profile', '(tabs)/index', 'handle-input', async (page) => {
    await button(page, 'Cancel').tap();
    await tap(page, 'profile-add');
  }),
  stop('Rhythm', 'rhythm', /3 posts planned, until/, async (page) => {
    await closeSheet(page);
    await chooseFromMenu(page, 'open-rhythm');
    await tap(page, 'weekday-3');
  }),
  stop('Coming up', 'coming-up', /Needs a caption/, async (page) => {
    await tap(page, 'rhythm-save');
    await chooseFromMenu(page, 'open-coming-up');
  }),
  stop('Post', 'post', 'caption-input', async (page) => {
    await back(page);
    await tap(page, `tile-${(await tileOrder(page))[0]}`);
    await page.getByTestId('caption-input').fill(MARKERS.caption);
    await page.getByTestId('caption-input').blur();
  }),
  stop('Fixed date', 'post', 'date-save', async (page) => {
    await tap(page, 'post-date');
    await page.getByTestId('date-input').fill(MARKERS.date);
  }),
  stop('Snippets', 'post', 'snippet-0', async (page) => {
    await tap(page, 'date-save');
    await tap(page, 'add-comment');
    await page.getByTestId('comment-input').fill(MARKERS.comment);
    await tap(page, 'comment-snippets');
    await page.getByTestId('snippet-input').fill(MARKERS.snippet);
    await tap(page, 'snippet-save');
  }),
  stop('Caption ideas', 'post', 'idea-4', async (page) => {
    await closeSheet(page);
    await tap(page, 'caption-ideas');
    await page.getByTestId('keywords-input').fill(MARKERS.keyword);
    await tap(page, 'generate-ideas');
  }),
  stop('Change type', 'post', /keeps its caption/, async (page) => {
    await closeSheet(page);
    await tap(page, 'change-type');
  }),
  stop('Crop', 'crop', 'editor-save', async (page) => {
    await closeSheet(page);
    await tap(page, 'edit-post');
    await drawn(page);
  }),
  stop('Create', '(tabs)/create', 'create-slicer', async (page) => {
    await saveEditor(page);
    await tap(page, 'tab-create');
  }),
  stop('Slicer', 'slicer', 'slide-count', async (page) => {
    await openEditor(page, 'slicer');
    await pickWith(page.getByTestId('choose-photo'), await photos(['#79b'], 1728, 1080));
    await page.getByTestId('slide-count').fill('2');
    await page.getByRole('radio', { name: 'Fit' }).tap();
    await drawn(page);
  }),
  stop('Grid post', 'grid-post', 'layout-4', async (page) => {
    await saveEditor(page);
    await openEditor(page, 'grid-post');
    await tap(page, 'layout-2h');
    await pickWith(page.getByTestId('fill-cells'), await photos(['#a55', '#5a8']));
    await expect(button(page, 'Replace all')).toBeVisible();
    await drawn(page);
  }),
  stop('Border', 'grid-post', 'border-width', (page) => openTool(page, 'border')),
  stop('Frame', 'frame', 'padding', async (page) => {
    await saveEditor(page);
    await openEditor(page, 'frame');
    await pickWith(page.getByTestId('choose-photo'), await photos(['#864']));
    await drawn(page);
  }),
  stop('Text', 'frame', 'text-bold', async (page) => {
    await openTool(page, 'text');
    await tap(page, 'add-text');
    await page.getByTestId('text-input').fill(`${MARKERS.text} 🌊`);
    await drawn(page);
  }),
  stop('Multi-photo carousel', 'carousel', 'editor-save', async (page) => {
    await saveEditor(page);
    await openEditor(page, 'carousel');
  }),
  ...['banner', 'reel-cover', 'text-post'].map((way) =>
    stop(way, way, 'editor-save', async (page) => {
      await back(page);
      await openEditor(page, way);
    }),
  ),
  stop('Seamless', 'seamless', 'template-blank', async (page) => {
    await back(page);
    await pickWith(page.getByTestId('create-seamless'), await photos(['#c96', '#587', '#346']));
    await expect(button(page, 'Photo 3 on the picture')).toBeAttached();
    await drawn(page);
  }),
  stop('Layers', 'seamless', 'add-layer-photos', (page) => openTool(page, 'layers')),
  stop('Place', 'seamless', 'layer-x', async (page) => {
    await button(page, 'Photo 1').tap();
    await openTool(page, 'place');
  }),
  stop('Settings', '(tabs)/settings', 'usage-toggle', async (page) => {
    await saveEditor(page);
    await tap(page, 'tab-settings');
  }),
  stop('Recently deleted', 'recently-deleted', /stay on this device/, (page) =>
    tap(page, 'recently-deleted'),
  ),
  stop('Storage', 'storage', /^[\d.]+ [KM]B$/, async (page) => {
    await back(page);
    await tap(page, 'storage');
  }),
  stop('Usage events', 'usage-events', 'sent-event', async (page) => {
    await back(page);
    await tapRow(page, /^Usage events/);
  }),
  stop('About and privacy', 'about', /No ads\. No tracking/, async (page) => {
    await back(page);
    await tapRow(page, /^About and privacy/);
  }),
  stop('Licences', 'licences', /^pretendard$/, (page) => tapRow(page, /^Licences/)),
  stop('Locked dashboard', 'desktop-dashboard', /Locked without Pro/, async (page) => {
    await back(page);
    await back(page);
    await tap(page, 'desktop-dashboard');
  }),
  stop('Pairing code', 'desktop-dashboard', 'pairing-code', (page) => tap(page, 'buy-pro')),
  stop('Paired desktop', 'desktop-dashboard', 'upload-status', async (page) => {
    const desktop = await openDesktop(page.context().browser(), new URL(page.url()).origin);
    await pairDesktop(desktop, await page.getByTestId('pairing-code').innerText());
    await desktop.context().close();
  }),
  stop('Photo access', 'photo-access', /^Photos$/, (page) => page.goto('/photo-access')),
];
