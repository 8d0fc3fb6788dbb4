// What a finger picks up, from the grid or from the tray, and where it may go.
import { type Block, blocksWith, idsOf } from '@/lib/plan/blocks';
import { type Feed, type Section, sectionHolding, SECTIONS } from '@/lib/plan/feed';
import type { Post } from '@/lib/plan/records';

import { type DragFrame, OVER_TRAY } from './dragGeometry';
import { cornerOf, type Point, slotAt, type Span } from '../tiles/slots';

export interface Load {
  block: Block;
  /** The lifted posts and the selected ones that travel with them. */
  ids: string[];
  /** The slot that the held tile was lifted from, with its companions still there, or the tray. */
  home: number;
  /** The grid until the drop, whatever arrives meanwhile. It holds the block, and no companions. */
  feed: Feed;
  posts: readonly Post[];
  frame: DragFrame;
}

/** The grid as it is on the screen. */
export interface GridView extends Pick<DragFrame, 'size' | 'top' | 'windowHeight' | 'tray'> {
  feed: Feed;
  selected: ReadonlySet<string> | undefined;
  scroll: number;
}

/** The slots around a block, once `blocks` stand for its section. */
function around(block: Block, feed: Feed, section: Section, blocks: readonly Block[]) {
  const shown = { ...feed, [section]: blocks };
  // The very same list, where it can be, so that a lift renders no tile again.
  const isSame = blocks.length === feed[section].length;
  const posts = isSame ? feed.tiles : SECTIONS.flatMap((each) => shown[each].flat());
  const first = posts.indexOf((blocks[0] ?? block)[0]);
  const banners: Span[] = [];
  let slot = first;
  for (const { length } of blocks.filter((other) => other !== block)) {
    if (length > 1) banners.push({ first: slot, last: slot + length - 1 });
    slot += length;
  }
  const span = { first, last: slot + block.length - 1 };
  return { feed: shown, posts, span, banners, from: posts.indexOf(block[0]), count: block.length };
}

export function loadFromGrid(view: GridView, finger: Point): Load | undefined {
  const { feed: whole, selected, scroll, tray, ...sizes } = view;
  const y = finger.y + scroll - view.top;
  const slot = slotAt({ x: finger.x, y }, view.size);
  const post = whole.tiles[slot];
  const section = post && sectionHolding(whole, post.id);
  const [block] = section ? blocksWith(whole[section], [post.id]) : [];
  if (!post || !section || !block) return undefined;

  const carried = new Set(selected?.has(post.id) ? blocksWith(whole[section], selected) : [block]);
  const rest = whole[section].filter((other) => other === block || !carried.has(other));
  const { feed, posts, ...slots } = around(block, whole, section, rest);
  const travellers = [...carried].flat();
  const corner = cornerOf(slot, view.size);
  return {
    block,
    ids: idsOf(travellers),
    home: slot,
    feed,
    posts,
    frame: {
      ...sizes,
      ...slots,
      ...(section === 'underway' && {
        span: { first: slots.from, last: slots.from + slots.count - 1 },
      }),
      held: block.indexOf(post),
      tray: travellers.every(({ status }) => status === 'planned') ? tray : undefined,
      grip: { x: finger.x - corner.x, y: y - corner.y },
      startY: finger.y,
    },
  };
}

/** It waits at the end of the plan until the finger reaches the grid. */
export function loadFromTray(view: GridView, finger: Point, block: Block): Load {
  const { size, top, windowHeight, tray } = view;
  const { feed, posts, ...slots } = around(block, view.feed, 'planned', [
    ...view.feed.planned,
    block,
  ]);
  const grip = { x: size.width / 2, y: size.height / 2 };
  const held = Math.min(1, block.length - 1);
  const frame = { size, top, windowHeight, tray, ...slots, held, grip, startY: finger.y };
  return { block, ids: idsOf(block), home: OVER_TRAY, feed, posts, frame };
}
