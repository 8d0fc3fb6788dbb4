// Draws screenshots of a profile. Lengths are in points, as on the screen.
import sharp from 'sharp';

/** Numbers from 0 to 1 that repeat for a seed. */
export function seeded(seed) {
  let state = (seed * 7919 + 13) % 2147483647;
  const next = () => (state = (state * 48271) % 2147483647) / 2147483647;
  next();
  return next;
}

const svg = (width, height, body, scale = 1) =>
  Buffer.from(
    `<svg xmlns="http://www.w3.org/2000/svg" width="${Math.round(width * scale)}" height="${Math.round(height * scale)}"><g transform="scale(${scale})">${body}</g></svg>`,
  );
const box = (x, y, width, height, fill, more = '') =>
  `<rect x="${x}" y="${y}" width="${width}" height="${height}" fill="${fill}" ${more}/>`;
const disc = (x, y, radius, fill, more = '') =>
  `<circle cx="${x}" cy="${y}" r="${radius}" fill="${fill}" ${more}/>`;

/** A 3:4 PNG of coloured discs, with levels from `darkest` to `lightest`, in a white frame if asked. */
export function drawnPhoto(seed, { darkest = 30, lightest = 230, frame = 0 } = {}) {
  const random = seeded(seed);
  const color = () =>
    `rgb(${[0, 1, 2].map(() => (darkest + random() * (lightest - darkest)) | 0)})`;
  const discs = Array.from({ length: 24 }, () =>
    disc(random() * 300, random() * 400, 15 + random() * 70, color()),
  );
  const border = box(0, 0, 300, 400, 'none', `stroke="#fff" stroke-width="${frame * 2}"`);
  return sharp(svg(300, 400, box(0, 0, 300, 400, color()) + discs.join('') + border))
    .png()
    .toBuffer();
}

const APP = { left: 0, right: 0, columns: 3, aspect: 3 / 4, line: 40, isDark: false, tab: 0 };
export const SCREENS = {
  iphone: { ...APP, width: 393, height: 852, scale: 3, gutter: 1, badge: 16.5, head: 104 },
  android: { ...APP, width: 412, height: 915, scale: 2.625, gutter: 2, badge: 15.5, head: 100, line: 60, foot: 'gestures' },
  website: { ...APP, width: 550, height: 900, scale: 1, gutter: 1, badge: 15, head: 0, left: 20, right: 20 },
  desktop: { ...APP, width: 1440, height: 1000, scale: 1, gutter: 1, badge: 18, head: 0, left: 375, right: 130 },
}; // prettier-ignore

const BADGES = {
  carousel:
    '<rect width="81" height="81" rx="20"/><path d="M96 32V62Q96 96 62 96H32" fill="none" stroke="#fff" stroke-width="8" stroke-linecap="round"/>',
  reel: '<path fill-rule="evenodd" d="M32 0H68Q100 0 100 32V68Q100 100 68 100H32Q0 100 0 68V32Q0 0 32 0ZM32 25V75L75 50Z"/>',
  olderReel:
    '<path fill-rule="evenodd" d="M1 23Q4 4 21 1L34 23ZM29 0H53L66 23H42ZM61 0H70Q96 0 99 23H74ZM0 30H100V68Q100 100 68 100H32Q0 100 0 68ZM38 44V82L70 63Z"/>',
  pin: '<path d="M65 0L100 34L82 48L67 67L60 92L37 69L4 100L0 96L31 63L8 41L33 34L52 18Z"/>',
};

/** How far the page scrolls before its tabs stick. */
export const BIO_HEIGHT = 330;
const TABS_HEIGHT = 44;
const FOOT_HEIGHTS = { tabs: 83, gestures: 24, buttons: 48 };

const colorsOf = ({ isDark }) =>
  isDark
    ? { page: '#0c1014', ink: '#f8f9f9', grey: '#2b3036' }
    : { page: '#ffffff', ink: '#0c1014', grey: '#e4e6ea' };

const words = (x, y, letters, ink) =>
  Array.from({ length: letters }, (_, at) => (at % 6 === 5 ? '' : box(x + at * 7, y, 3, 10, ink)));

const icons = (count, left, width, y, ink) =>
  Array.from({ length: count }, (_, at) =>
    box(
      left + ((at + 0.5) * width) / count - 10,
      y,
      20,
      20,
      'none',
      `rx="4" stroke="${ink}" stroke-width="2"`,
    ),
  );

function bioOf(screen, y) {
  const { page, ink, grey } = colorsOf(screen);
  const { left, foot } = screen;
  const button = (screen.width - left - screen.right - 40) / 2;
  return [
    disc(left + 59, y + 53, 43, '#c8643c'),
    foot === 'tabs' ? disc(left + 90, y + 84, 12, ink, `stroke="${page}" stroke-width="3"`) : '',
    [25, 50, 70].map((down) => words(left + 125, y + down, 28, ink)),
    [112, 130, 148].map((down) => words(left + 16, y + down, down / 4, ink)),
    [16, 24 + button].map((x) => box(left + x, y + 180, button, 32, grey, 'rx="8"')),
    [48, 130].map((x) => [
      disc(left + x, y + 264, 31, 'none', `stroke="${grey}" stroke-width="3"`),
      disc(left + x, y + 264, 26, '#58a'),
      words(left + x - 16, y + 304, 5, ink),
    ]),
  ];
}

function headOf(screen, gridTop) {
  const { page, ink } = colorsOf(screen);
  const { left, head, line, tab } = screen;
  const width = screen.width - left - screen.right;
  return [
    box(0, gridTop - TABS_HEIGHT, screen.width, TABS_HEIGHT, page),
    icons(4, left, width, gridTop - 33, ink),
    box(left + ((tab + 0.5) * width) / 4 - line / 2, gridTop - 2, line, 2, ink),
    head ? [box(0, 0, width, head + 1, page), words(40, 22, 5, ink), words(56, 72, 16, ink)] : '',
  ];
}

function footOf(screen) {
  const { page, ink, grey } = colorsOf(screen);
  const { width, height, foot } = screen;
  const top = height - (FOOT_HEIGHTS[foot] ?? 0);
  const homeBar = box(width / 2 - 67, height - 13, 134, 5, ink, 'rx="2.5"');
  return {
    tabs: [box(0, top, width, 83, page), box(0, top, width, 0.5, grey), icons(5, 0, width, top + 14, ink), homeBar],
    floating: [box(20, height - 83, width - 40, 60, grey, 'rx="30" opacity=".9"'), icons(5, 20, width - 40, height - 63, ink)],
    gestures: [box(0, top, width, 24, page), homeBar],
    buttons: [box(0, top, width, 49, '#000'), icons(3, 0, width, top + 14, '#ccc')],
    home: homeBar,
  }[foot]; // prettier-ignore
}

/**
 * Posts are `{ photo, badge }`. Returns the picture, where each post's tile lies in its pixels, and
 * the indexes of the posts that show whole.
 */
export async function drawShot(posts, screen, scroll = 0) {
  const { width, height, scale, left, right, columns, gutter, head, badge } = screen;
  const pixels = (points) => Math.round(points * scale);
  const tileWidth = (width - left - right - gutter * (columns - 1)) / columns;
  const tileHeight = tileWidth / screen.aspect;
  const firstRow = head + BIO_HEIGHT + TABS_HEIGHT - scroll;
  const gridTop = head ? Math.max(firstRow, head + TABS_HEIGHT) : firstRow;
  const [top, bottom] = [Math.max(0, gridTop), height - (FOOT_HEIGHTS[screen.foot] ?? 0)];

  const tiles = posts.map((post, index) => {
    const x = left + (index % columns) * (tileWidth + gutter);
    const y = firstRow + Math.floor(index / columns) * (tileHeight + gutter);
    const hidden = Math.max(0, top - y) + Math.max(0, y + tileHeight - bottom);
    const isUnderBar = screen.foot === 'floating' && y + tileHeight > height - 83;
    return { ...post, index, x, y, hidden, isWhole: hidden < 0.5 && !isUnderBar };
  });
  const inView = tiles.filter(({ hidden }) => hidden < tileHeight - 1);
  const photos = inView.map(async ({ photo, x, y }) => {
    const across = pixels(x + tileWidth) - pixels(x);
    const [from, to] = [pixels(Math.max(y, top)), pixels(Math.min(y + tileHeight, bottom))];
    const raw = { width: across, height: to - from, channels: 3 };
    const input = await sharp(photo)
      .resize(across, pixels(y + tileHeight) - pixels(y))
      .extract({ left: 0, top: from - pixels(y), width: across, height: raw.height })
      .removeAlpha()
      .raw()
      .toBuffer();
    return { input, raw, left: pixels(x), top: from };
  });
  const badges = inView
    .filter((tile) => tile.badge)
    .map(
      (tile) =>
        `<g transform="translate(${tile.x + tileWidth - badge * 1.5} ${tile.y + badge / 2}) scale(${badge / 100})"><g filter="url(#soft)" opacity=".2">${BADGES[tile.badge]}</g><g fill="#fff">${BADGES[tile.badge]}</g></g>`,
    );
  const chrome = [
    '<filter id="soft" x="-1" y="-1" width="3" height="3"><feGaussianBlur stdDeviation="14"/></filter>',
    badges,
    bioOf(screen, head - scroll),
    headOf(screen, gridTop),
    footOf(screen),
    screen.button ? disc(screen.button.x, screen.button.y, 26, '#4a5df9') : '',
  ];

  const size = { width: pixels(width), height: pixels(height), channels: 4 };
  const drawn = await sharp({ create: { ...size, background: colorsOf(screen).page } })
    .composite([
      ...(await Promise.all(photos)),
      { input: svg(width, height, chrome.flat(5).join(''), scale) },
    ])
    .raw()
    .toBuffer();
  return {
    picture: sharp(drawn, { raw: size }),
    tiles,
    whole: tiles.filter(({ isWhole }) => isWhole).map(({ index }) => index),
  };
}
