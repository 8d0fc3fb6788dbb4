// The preview as one picture.
import { BADGE, type Badge, BADGE_HALO, BADGE_SHAPES } from '@/constants/badges';
import { GRID_COLUMNS, SLIDE_WIDTH, TILE_ASPECT } from '@/constants/instagram';
import type { ProfileColors } from '@/constants/profileColors';
import { INITIAL_SHARE, initialOf } from '@/features/profiles/Avatar';
import { photoOf } from '@/lib/canvas/composition';
import { photoMark } from '@/lib/canvas/crop';
import { centreOf, type Point, type Rect } from '@/lib/canvas/geometry';
import type { Mark, Scene, TextMark } from '@/lib/canvas/scene';
import { badgeOf } from '@/lib/plan/badges';
import type { Feed } from '@/lib/plan/feed';
import { coverOf } from '@/lib/plan/queries';
import type { Post, Profile } from '@/lib/plan/records';

import { detailsOf, HEADER, type HeaderMeasures } from './headerLayout';

const GAP = 3;
const POSTED_ROWS = 3;
/** Some phones can draw nothing taller. A longer plan is pictured at half the size. */
const MAX_HEIGHT = 8192;
const MAX_ROWS = 32;

/** How many slots it takes to show every planned post. */
export const planDepthOf = (posts: readonly Post[]) =>
  posts.findLastIndex(({ status }) => status === 'planned') + 1;

/** The planned posts and a few posted rows beneath them, as far as one picture holds. */
export function picturedPosts(posts: readonly Post[]) {
  const rows = Math.ceil(planDepthOf(posts) / GRID_COLUMNS) + POSTED_ROWS;
  return posts.slice(0, Math.min(rows, MAX_ROWS) * GRID_COLUMNS);
}

/** `unit` is the picture's pixels to a point of the screen. */
function badgeMarks(badge: Badge, tile: Rect, unit: number): Mark[] {
  const { size, margin } = BADGE;
  const placed = ({ x, y, width, height }: Rect) => ({
    x: tile.x + tile.width + (x - size - margin) * unit,
    y: tile.y + (y + margin) * unit,
    width: width * unit,
    height: height * unit,
  });
  const halo = placed({ x: 0, y: 0, width: size, height: size });
  const { opacity, blur } = BADGE_HALO;
  return [
    { kind: 'fill', rect: halo, mask: 'ellipse', color: '#000000', opacity, blur: blur * unit },
    ...BADGE_SHAPES[badge].map(({ rect, radius, degrees, color }): Mark => {
      const turn = { degrees, about: centreOf(placed(rect)) };
      return { kind: 'fill', rect: placed(rect), radius: radius * unit, color, turn };
    }),
  ];
}

/** The screen's header, and the page that it stands on. */
interface Page {
  profile: Profile;
  colors: ProfileColors;
  measures: HeaderMeasures;
}

function headerOf({ profile, colors, measures }: Page, postCount: number, unit: number) {
  const { margin, gap, lineGap, bioGap, handleSize, textSize } = HEADER;
  const { width, fontScale, handleHeight, detailsHeight, bioHeight } = measures;
  const wordsHeight = handleHeight + lineGap + detailsHeight;
  const identityHeight = Math.max(HEADER.avatar, wordsHeight);
  const middle = margin + identityHeight / 2;
  const words = { x: margin + HEADER.avatar + gap, y: middle - wordsHeight / 2 };
  const bio = { x: margin, y: margin + identityHeight + bioGap };

  const text = (content: string, { x, y }: Point, size: number, bold = false): TextMark => ({
    ...{ kind: 'text', text: content, font: 'sans', bold, color: colors.ink, align: 'left' },
    sizePt: size * fontScale * unit,
    maxWidth: (width - margin - x) * unit,
    at: { x: x * unit, y: y * unit },
    anchor: { x: 0, y: 0 },
  });
  const side = Math.round(HEADER.avatar * unit);
  const disc = {
    x: Math.round(margin * unit),
    y: Math.round(middle * unit - side / 2),
    width: side,
    height: side,
  };
  const initial = { at: centreOf(disc), anchor: { x: 0.5, y: 0.5 }, sizePt: side * INITIAL_SHARE };
  const avatar: Mark[] = profile.avatar
    ? [{ ...photoMark(photoOf({ media: profile.avatar }), disc), mask: 'ellipse' }]
    : [
        { kind: 'fill', rect: disc, mask: 'ellipse', color: colors.fill },
        { ...text(initialOf(profile), words, 0, true), ...initial },
      ];
  return {
    height: Math.round(
      (margin + (profile.bio ? bio.y + bioHeight : margin + identityHeight)) * unit,
    ),
    marks: [
      ...avatar,
      text(profile.handle, words, handleSize, true),
      text(
        detailsOf(profile, postCount),
        { ...words, y: words.y + handleHeight + lineGap },
        textSize,
      ),
      ...(profile.bio ? [text(profile.bio, bio, textSize)] : []),
    ],
  };
}

/** In whole pixels, so that every gap is sharp and as wide as the others. */
function sceneAt(scale: number, page: Page, feed: Feed): Scene {
  const gap = Math.floor(GAP * scale);
  const width = Math.floor((SLIDE_WIDTH * scale + gap) / GRID_COLUMNS) - gap;
  const height = Math.round(width / TILE_ASPECT);
  const unit = (SLIDE_WIDTH * scale) / page.measures.width;
  const header = headerOf(page, feed.tiles.length, unit);
  const pictured = picturedPosts(feed.tiles);
  const tiles = pictured.flatMap((post, index) => {
    const x = (index % GRID_COLUMNS) * (width + gap);
    const y = header.height + Math.floor(index / GRID_COLUMNS) * (height + gap);
    const box = { x, y, width, height };
    const badge = badgeOf(post, index < feed.pinned.flat().length);
    const photo = photoMark(photoOf({ media: coverOf(post) }), box);
    return [photo, ...(badge ? badgeMarks(badge, box, unit) : [])];
  });
  return {
    width: GRID_COLUMNS * (width + gap) - gap,
    height: header.height + Math.ceil(pictured.length / GRID_COLUMNS) * (height + gap) - gap,
    background: page.colors.page,
    marks: [...header.marks, ...tiles],
  };
}

export function profileScene(page: Page, feed: Feed) {
  const full = sceneAt(1, page, feed);
  return full.height <= MAX_HEIGHT ? full : sceneAt(0.5, page, feed);
}
