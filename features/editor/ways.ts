// The ways into the editor, by their routes. Each opens on its own layout and tool.
import { router } from 'expo-router';

import type { IconName } from '@/components/Icon';
import { MAX_SLIDES } from '@/constants/instagram';
import { bestGrid } from '@/lib/canvas/bestGrid';
import {
  blankComposition,
  type Composition,
  type Edit,
  type Ratio,
} from '@/lib/canvas/composition';
import { withLayout } from '@/lib/canvas/edits';
import { PLAIN_FRAME } from '@/lib/canvas/framePresets';
import { centreOf, rectOf } from '@/lib/canvas/geometry';
import { photosOf } from '@/lib/canvas/layers';
import { familyOf } from '@/lib/canvas/layouts';
import { sizeOf } from '@/lib/canvas/placement';
import { newText } from '@/lib/canvas/text';
import { bannerOf } from '@/lib/plan/blocks';
import {
  type Draft,
  inEveryPart,
  isWholePhotoSlide,
  onOneCanvas,
  onOwnSlides,
} from '@/lib/plan/draft';
import { typeOf } from '@/lib/plan/queries';
import type { Post } from '@/lib/plan/records';

import type { ToolName } from './tools';

export interface Way {
  title: string;
  /** The type of post that it makes, and what editing one is called. */
  type: string;
  verb?: string;
  icon: IconName;
  tool: ToolName;
  blank: Composition;
  /** Set if it begins with the picker. Each photo then gets a `blank` of its own. */
  asks?: { label: string; hint?: string; most: number };
  /** Turns a post of another type into this one. */
  adopt?: Edit<Draft>;
}

const reshaped = (ratio: Ratio): Ratio => (ratio === '9:16' ? '3:4' : ratio);

const together =
  (layoutFor: (composition: Composition) => string, extra?: Partial<Composition>): Edit<Draft> =>
  (draft) =>
    inEveryPart((each) => ({
      ...withLayout(each, layoutFor(each)),
      ratio: reshaped(each.ratio),
      ...extra,
    }))(onOneCanvas(draft));

const apart =
  (edit: Edit<Composition>): Edit<Draft> =>
  (draft) =>
    inEveryPart((each) => edit({ ...each, ratio: reshaped(each.ratio) }))(onOwnSlides(draft));

/** A post without a photo gets a place for one. */
const framed: Edit<Draft> = (draft) =>
  draft.parts.length === 1 &&
  draft.parts.every(({ composition }) => photosOf(composition).length === 0)
    ? together(() => 'single', { frame: PLAIN_FRAME })(draft)
    : apart((each) => ({ ...each, frame: each.frame ?? PLAIN_FRAME }))(draft);

function withFirstText(blank: Composition): Composition {
  const slide = rectOf(sizeOf(blank));
  return {
    ...blank,
    layers: [{ ...newText(blank, slide, { font: 'serif', sizePt: 88 }), ...centreOf(slide) }],
  };
}

const ways = {
  crop: {
    title: 'Crop',
    type: 'Single photo',
    verb: 'Crop',
    icon: 'image-outline',
    tool: 'photo',
    blank: blankComposition('single', 'original'),
    asks: { label: 'Choose a photo', most: 1 },
    adopt: together(() => 'single', { frame: undefined }),
  },
  carousel: {
    title: 'Carousel',
    type: 'Multi-photo carousel',
    icon: 'albums-outline',
    tool: 'slides',
    blank: blankComposition('single', 'original'),
    asks: {
      label: 'Choose photos',
      hint: `Up to ${MAX_SLIDES}, in the order you pick them.`,
      most: MAX_SLIDES,
    },
    adopt: apart((each) => each),
  },
  slicer: {
    title: 'Slicer',
    type: 'Sliced panorama',
    verb: 'Re-slice',
    icon: 'cut-outline',
    tool: 'slides',
    blank: blankComposition('slice'),
    asks: {
      label: 'Choose a wide photo',
      hint: 'It becomes a carousel whose slides join without a seam.',
      most: 1,
    },
    adopt: together(() => 'slice'),
  },
  'grid-post': {
    title: 'Grid post',
    type: 'Grid post',
    icon: 'grid-outline',
    tool: 'layout',
    blank: withLayout(blankComposition('4'), '4'),
    adopt: together(bestGrid),
  },
  frame: {
    title: 'Frame',
    type: 'Frame and text',
    icon: 'tablet-portrait-outline',
    tool: 'frame',
    blank: { ...blankComposition('single'), frame: PLAIN_FRAME },
    asks: {
      label: 'Choose a photo',
      hint: 'Pick several to give them all the same frame.',
      most: MAX_SLIDES,
    },
    adopt: framed,
  },
  seamless: {
    title: 'Seamless',
    type: 'Seamless carousel',
    icon: 'layers-outline',
    tool: 'design',
    blank: blankComposition('free'),
    adopt: together(() => 'free'),
  },
  'reel-cover': {
    title: 'Reel cover',
    type: 'Reel cover',
    icon: 'film-outline',
    tool: 'photo',
    blank: blankComposition('single', '9:16'),
    asks: { label: 'Choose a photo', hint: 'It stands for a reel on your grid.', most: 1 },
    adopt: together(() => 'single', { ratio: '9:16' }),
  },
  banner: {
    title: 'Banner',
    type: 'Banner',
    icon: 'apps-outline',
    tool: 'rows',
    blank: blankComposition('banner', '3:4'),
    asks: { label: 'Choose a photo', hint: 'It becomes posts that join on your profile.', most: 1 },
  },
  'text-post': {
    title: 'Text',
    type: 'Text',
    icon: 'text-outline',
    tool: 'text',
    blank: withFirstText({ ...blankComposition('words'), background: { color: '#f4efe6' } }),
  },
} satisfies Record<string, Way>;

export type WayName = keyof typeof ways;
export const WAYS: Record<WayName, Way> = ways;
export const WAY_NAMES = Object.keys(WAYS) as WayName[];

const WAYS_BY_FAMILY = {
  grid: 'grid-post',
  slice: 'slicer',
  free: 'seamless',
  banner: 'banner',
  words: 'text-post',
} as const;

/** The way that a post is edited by, as it is. */
export function wayOf(post: Post): WayName {
  const [part = post.parts[0], ...others] = post.parts.filter((each) => !isWholePhotoSlide(each));
  if (others.length > 0) return 'carousel';
  if (part.composition.ratio === '9:16') return 'reel-cover';
  if (bannerOf(post)) return 'banner';
  const family = familyOf(part.composition) ?? 'photo';
  if (family !== 'photo') return WAYS_BY_FAMILY[family];
  return typeOf(post) === 'framed' ? 'frame' : 'crop';
}

/** Several posts are combined into one, unless they are a banner's. */
export function openInEditor(way: WayName, postIds: readonly string[] = []) {
  const ids = postIds.length > 1 ? { combine: postIds.join() } : { post: postIds[0] };
  router.navigate({ pathname: `/${way}`, params: postIds.length > 0 ? ids : {} });
}
