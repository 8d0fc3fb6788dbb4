import { idsOf } from '@/lib/plan/blocks';
import { type Feed, feedOf, layOutFeed, withWholeBanners } from '@/lib/plan/feed';
import { inOrderOf } from '@/lib/plan/orderEdits';
import type { Post, PostStatus } from '@/lib/plan/records';
import { activeProfile } from '@/lib/storage/activeProfile';
import { currentPlan } from '@/lib/storage/planStore';

import type { ColourTool } from './colour/trial';
import type { LayoutName } from './layouts/tryLayout';

/** An order of the planned posts that is shown, but not yet kept. */
export interface Trial {
  layout: LayoutName;
  ids: string[];
}

/** What the Grid is being used for. None of it is stored. */
export type Mode =
  | { name: 'plan' }
  /** How many of the planned posts are shown as published. All of them, if it is left out. */
  | { name: 'preview'; published?: number }
  | { name: 'select'; ids: ReadonlySet<string> }
  | { name: 'colour'; ids: ReadonlySet<string>; tool: ColourTool }
  | { name: 'layout'; trial?: Trial };

export const PLAN: Mode = { name: 'plan' };

export const idsIn = (posts: readonly Post[], section: PostStatus) =>
  posts.filter(({ status }) => status === section).map(({ id }) => id);

export function feedShownIn(mode: Mode, feed: Feed): Feed {
  if (mode.name === 'preview' && mode.published !== undefined) {
    const later = new Set(feed.queue.slice(mode.published));
    return layOutFeed(feed.tiles.filter((post) => !later.has(post)));
  }
  if (mode.name !== 'layout' || !mode.trial) return feed;
  const { pinned, planned, underway, posted } = feed;
  return layOutFeed([pinned, inOrderOf(mode.trial.ids, planned), underway, posted].flat(2));
}

/** Selects a tile or lets it go, with the rest of its banner. */
export function toggled(mode: Mode, id: string): Mode {
  if (mode.name !== 'select') return mode;
  const block = idsOf(withWholeBanners(feedOf(currentPlan(), activeProfile().id), [id]));
  const others = [...mode.ids].filter((other) => !block.includes(other));
  return { ...mode, ids: new Set(mode.ids.has(id) ? others : [...others, ...block]) };
}
