// The preview as one picture.
import { countOf } from '@/components/wording';
import { GRID_COLUMNS, SLIDE_WIDTH, TILE_ASPECT } from '@/constants/instagram';
import type { ProfileColors } from '@/constants/profileColors';
import type { Rect } from '@/lib/picture/geometry';
import { type Item, photoItem, type Scene, type TextItem } from '@/lib/picture/scene';
import { centred, WHITE } from '@/lib/plan/composition';
import { coverOf, typeOf } from '@/lib/plan/queries';
import type { Post, Profile } from '@/lib/plan/records';

import { plannedCountOf } from '../mode';

const GAP = 3;
const TILE_WIDTH = (SLIDE_WIDTH - (GRID_COLUMNS - 1) * GAP) / GRID_COLUMNS;
const TILE_HEIGHT = Math.round(TILE_WIDTH / TILE_ASPECT);
const HEADER_HEIGHT = 336;
const AVATAR = { x: 48, y: 56, width: 224, height: 224 };
const WORDS_X = 328;
const BADGE_EDGE = '#555555';
const POSTED_ROWS = 3;
/** More would pass the 8,192 px that some phones can draw. */
const MAX_ROWS = 15;

export const initialOf = ({ handle }: Profile) =>
  (/[a-z0-9]/i.exec(handle)?.[0] ?? '@').toUpperCase();

/** The planned posts and a few posted rows beneath them, as far as one picture holds. */
export function picturedPosts(posts: readonly Post[]) {
  const rows = Math.ceil(plannedCountOf(posts) / GRID_COLUMNS) + POSTED_ROWS;
  return posts.slice(0, Math.min(rows, MAX_ROWS) * GRID_COLUMNS);
}

function carouselBadge({ x, y, width }: Rect): Item[] {
  const card = (inset: number, grow: number, color: string): Item => ({
    kind: 'fill',
    rect: {
      x: x + width - 52 - inset - grow,
      y: y + 20 + inset - grow,
      width: 32 + 2 * grow,
      height: 32 + 2 * grow,
    },
    radius: 8 + grow,
    color,
  });
  return [card(0, 2, BADGE_EDGE), card(0, 0, WHITE), card(10, 2, BADGE_EDGE), card(10, 0, WHITE)];
}

function headerItems(profile: Profile, postCount: number, colors: ProfileColors): Item[] {
  const text = (words: string, y: number, style: Partial<TextItem>): TextItem => ({
    kind: 'text',
    text: words,
    font: 'sans',
    bold: false,
    sizePt: 40,
    color: colors.ink,
    align: 'left',
    maxWidth: SLIDE_WIDTH - WORDS_X - AVATAR.x,
    at: { x: WORDS_X, y },
    anchor: { x: 0, y: 0 },
    ...style,
  });
  const { handle, displayName } = profile;
  const middle = AVATAR.y + AVATAR.height / 2;
  const top = displayName ? middle - 26 : middle;
  return [
    { kind: 'fill', rect: AVATAR, radius: AVATAR.width / 2, color: colors.fill },
    text(initialOf(profile), middle, {
      bold: true,
      sizePt: 92,
      at: { x: AVATAR.x + AVATAR.width / 2, y: middle },
      anchor: { x: 0.5, y: 0.5 },
    }),
    // The handle grows upwards and the rest downwards, so that long ones can wrap.
    text(handle, top, { bold: true, sizePt: 50, anchor: { x: 0, y: 1 } }),
    text([displayName, countOf(postCount, 'post')].filter(Boolean).join('\n'), top + 4, {}),
  ];
}

export function profileScene(
  profile: Profile,
  posts: readonly Post[],
  colors: ProfileColors,
): Scene {
  const pictured = picturedPosts(posts);
  const tiles = pictured.flatMap((post, index) => {
    const box = {
      x: (index % GRID_COLUMNS) * (TILE_WIDTH + GAP),
      y: HEADER_HEIGHT + Math.floor(index / GRID_COLUMNS) * (TILE_HEIGHT + GAP),
      width: TILE_WIDTH,
      height: TILE_HEIGHT,
    };
    const photo = photoItem(centred(coverOf(post)), box);
    return typeOf(post) === 'carousel' ? [photo, ...carouselBadge(box)] : [photo];
  });
  return {
    width: SLIDE_WIDTH,
    height: HEADER_HEIGHT + Math.ceil(pictured.length / GRID_COLUMNS) * (TILE_HEIGHT + GAP) - GAP,
    background: colors.page,
    items: [...headerItems(profile, posts.length, colors), ...tiles],
  };
}
