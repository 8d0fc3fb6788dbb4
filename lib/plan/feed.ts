// How a profile's posts lie on its grid, and in which order they are published.
import { sortBy } from 'es-toolkit';

import { GRID_COLUMNS, MAX_PINS } from '@/constants/instagram';

import { type Block, blocksOf, blocksWith } from './blocks';
import type { Plan } from './plan';
import { cachedBy, gridOf } from './queries';
import type { Post } from './records';

/** From the top. A banner that is partly posted is `underway`, and waits where the two others meet. */
export const SECTIONS = ['pinned', 'planned', 'underway', 'posted'] as const;
export type Section = (typeof SECTIONS)[number];

export interface Feed extends Record<Section | 'aside', readonly Block[]> {
  /** A post for each slot of the grid. */
  tiles: readonly Post[];
  /** The planned tiles in posting order, the next one first. A pin doesn't change a post's turn. */
  queue: readonly Post[];
}

const progressOf = (block: Block) =>
  block.every(({ status }) => status === block[0].status) ? block[0].status : 'underway';

const isAside = (block: Block) => block[0].isAside && progressOf(block) === 'planned';

/** Two phones can pin more than a profile holds, and then the latest pins count. */
function pinsAmong(blocks: Block[]) {
  const pins: Block[] = [];
  const marked = blocks.filter(([first]) => first.pinnedAt !== undefined);
  for (const block of sortBy(marked, [([first]) => -(first.pinnedAt ?? 0)])) {
    if (pins.flat().length + block.length <= MAX_PINS) pins.push(block);
  }
  return pins;
}

/** Takes one profile's posts in the order of their places. */
export function layOutFeed(posts: readonly Post[]): Feed {
  const blocks = blocksOf(posts);
  const shown = blocks.filter((block) => !isAside(block));
  const pinned = pinsAmong(shown);
  const at = (progress: Section) => shown.filter((block) => progressOf(block) === progress);
  const unpinned = (section: Section) => at(section).filter((block) => !pinned.includes(block));
  const sections = {
    pinned,
    planned: unpinned('planned'),
    underway: unpinned('underway'),
    posted: unpinned('posted'),
  };
  return {
    ...sections,
    aside: blocks.filter(isAside),
    tiles: SECTIONS.flatMap((section) => sections[section].flat()),
    queue: [...at('planned'), ...at('underway')]
      .flat()
      .filter(({ status }) => status === 'planned')
      .reverse(),
  };
}

const cachedFeed = cachedBy(layOutFeed);

export const feedOf = (plan: Plan, profileId: string) => cachedFeed(gridOf(plan, profileId));

export const blocksIn = (feed: Feed) => [...SECTIONS, 'aside' as const].flatMap((at) => feed[at]);

/** The posts and the other tiles of their banners, in grid order. */
export const withWholeBanners = (feed: Feed, ids: Iterable<string>) =>
  blocksWith(blocksIn(feed), ids).flat();

export const sectionHolding = (feed: Feed, id: string) =>
  SECTIONS.find((section) => blocksWith(feed[section], [id]).length > 0);

/** The highest banner that doesn't start a row, and how many more posts above it would mend that. */
export function shearIn(feed: Feed) {
  let slot = 0;
  for (const block of SECTIONS.flatMap((section) => feed[section])) {
    const column = slot % GRID_COLUMNS;
    if (block.length > 1 && column > 0) return { banner: block, missing: GRID_COLUMNS - column };
    slot += block.length;
  }
  return undefined;
}
