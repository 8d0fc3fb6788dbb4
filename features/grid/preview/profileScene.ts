// The preview as one picture.
import { countOf } from '@/components/wording';
import { GRID_COLUMNS, SLIDE_WIDTH, TILE_ASPECT } from '@/constants/instagram';
import type { ProfileColors } from '@/constants/profileColors';
import type { Rect } from '@/lib/canvas/geometry';
import { type Mark, type Scene, type TextMark } from '@/lib/canvas/scene';
import { photoMark } from '@/lib/canvas/crop';
import { photoOf, WHITE } from '@/lib/canvas/composition';
import { coverOf, typeOf } from '@/lib/plan/queries';
import type { Post, Profile } from '@/lib/plan/records';

const GAP = 3;
const TOP_BAR_HEIGHT = 336;
const WORDS_X = 328;
const BADGE_EDGE = '#555555';
const POSTED_ROWS = 3;
/** Some phones can draw nothing taller. A longer plan is pictured at half the size. */
const MAX_HEIGHT = 8192;
const MAX_ROWS = 32;

export const initialOf = ({ handle }: Profile) =>
  (/[a-z0-9]/i.exec(handle)?.[0] ?? '@').toUpperCase();

/** How many slots it takes to show every planned post. */
export const planDepthOf = (posts: readonly Post[]) =>
  posts.findLastIndex(({ status }) => status === 'planned') + 1;

/** The planned posts and a few posted rows beneath them, as far as one picture holds. */
export function picturedPosts(posts: readonly Post[]) {
  const rows = Math.ceil(planDepthOf(posts) / GRID_COLUMNS) + POSTED_ROWS;
  return posts.slice(0, Math.min(rows, MAX_ROWS) * GRID_COLUMNS);
}

function carouselBadge({ x, y, width }: Rect, scale: number): Mark[] {
  const card = (inset: number, grow: number, color: string): Mark => ({
    kind: 'fill',
    rect: {
      x: x + width - (52 + inset + grow) * scale,
      y: y + (20 + inset - grow) * scale,
      width: (32 + 2 * grow) * scale,
      height: (32 + 2 * grow) * scale,
    },
    radius: (8 + grow) * scale,
    color,
  });
  return [card(0, 2, BADGE_EDGE), card(0, 0, WHITE), card(10, 2, BADGE_EDGE), card(10, 0, WHITE)];
}

function headerMarks(profile: Profile, count: number, colors: ProfileColors, scale: number) {
  const avatar = { x: 48 * scale, y: 56 * scale, width: 224 * scale, height: 224 * scale };
  const text = (words: string, y: number, style: Partial<TextMark>): TextMark => ({
    kind: 'text',
    text: words,
    font: 'sans',
    bold: false,
    sizePt: 40 * scale,
    color: colors.ink,
    align: 'left',
    maxWidth: (SLIDE_WIDTH - WORDS_X) * scale - avatar.x,
    at: { x: WORDS_X * scale, y },
    anchor: { x: 0, y: 0 },
    ...style,
  });
  const { handle, displayName } = profile;
  const middle = avatar.y + avatar.height / 2;
  const top = displayName ? middle - 26 * scale : middle;
  return [
    { kind: 'fill', rect: avatar, radius: avatar.width / 2, color: colors.fill },
    text(initialOf(profile), middle, {
      bold: true,
      sizePt: 92 * scale,
      at: { x: avatar.x + avatar.width / 2, y: middle },
      anchor: { x: 0.5, y: 0.5 },
    }),
    // The handle grows upwards and the rest downwards, so that long ones can wrap.
    text(handle, top, { bold: true, sizePt: 50 * scale, anchor: { x: 0, y: 1 } }),
    text([displayName, countOf(count, 'post')].filter(Boolean).join('\n'), top + 4 * scale, {}),
  ] satisfies Mark[];
}

/** Whole pixels, so that every gap is sharp and as wide as the others. */
function layoutOf(scale: number, rows: number) {
  const gap = Math.floor(GAP * scale);
  const width = Math.floor((SLIDE_WIDTH * scale + gap) / GRID_COLUMNS) - gap;
  const height = Math.round(width / TILE_ASPECT);
  const top = TOP_BAR_HEIGHT * scale;
  return {
    scale,
    size: { width: GRID_COLUMNS * (width + gap) - gap, height: top + rows * (height + gap) - gap },
    boxOf: (index: number) => ({
      x: (index % GRID_COLUMNS) * (width + gap),
      y: top + Math.floor(index / GRID_COLUMNS) * (height + gap),
      width,
      height,
    }),
  };
}

export function profileScene(
  profile: Profile,
  posts: readonly Post[],
  colors: ProfileColors,
): Scene {
  const pictured = picturedPosts(posts);
  const rows = Math.ceil(pictured.length / GRID_COLUMNS);
  const full = layoutOf(1, rows);
  const { scale, size, boxOf } = full.size.height <= MAX_HEIGHT ? full : layoutOf(0.5, rows);
  const tiles = pictured.flatMap((post, index) => {
    const photo = photoMark(photoOf({ media: coverOf(post) }), boxOf(index));
    return typeOf(post) === 'carousel' ? [photo, ...carouselBadge(boxOf(index), scale)] : [photo];
  });
  return {
    ...size,
    background: colors.page,
    marks: [...headerMarks(profile, posts.length, colors, scale), ...tiles],
  };
}
