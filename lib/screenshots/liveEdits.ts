// Makes the posted section agree with what screenshots showed of the live profile.
import { isEqual } from 'es-toolkit';

import type { Badge } from '@/constants/badges';
import { MAX_PINS } from '@/constants/instagram';
import { idsOf } from '@/lib/plan/blocks';
import { feedOf } from '@/lib/plan/feed';
import { type NewPost, placeInOrder } from '@/lib/plan/places';
import { type Change, type Plan, put } from '@/lib/plan/plan';
import { gridOf, sectionOf } from '@/lib/plan/queries';
import type { Post } from '@/lib/plan/records';

/** Posts that follow each other on the profile: new ones, and planned or posted ones of the plan. */
export interface LiveStretch {
  tiles: { post: NewPost; badge?: Badge }[];
  isTop: boolean;
  /** Whether a post that has no pin here has none at all. */
  showsEveryPin: boolean;
}

/** Each pinned post's `pinnedAt`. Pins that the screenshots say nothing about stay if there is room. */
function pinsAfter(pinned: Post[], stretches: LiveStretch[], now: number) {
  const tiles = stretches.flatMap((stretch) => stretch.tiles);
  const seen = tiles.filter(({ badge }) => badge === 'pin').map(({ post }) => post.id);
  const showsEveryPin = stretches.some((stretch) => stretch.showsEveryPin);
  const isDenied = ({ id, status }: Post) =>
    !seen.includes(id) &&
    ((showsEveryPin && status === 'posted') || tiles.some(({ post }) => post.id === id));
  const kept = pinned.filter((post) => !isDenied(post));
  const wereSeen = idsOf(kept).filter((id) => seen.includes(id));
  const pins = new Map(kept.map(({ id, pinnedAt }) => [id, pinnedAt]));
  if (isEqual(wereSeen, seen)) return pins;

  const latest = Math.max(now, (pinned[0]?.pinnedAt ?? 0) + MAX_PINS);
  const fresh = seen.map((id, index) => [id, latest - index] as const);
  return new Map([...fresh, ...[...pins].filter(([id]) => !seen.includes(id))].slice(0, MAX_PINS));
}

/** A pin hides a post's own badge, so that one stays as it was. */
function asSeen({ post, badge }: LiveStretch['tiles'][number]): NewPost {
  const [first, ...rest] = post.parts;
  const part = first.screenshot && badge !== 'pin' ? { ...first, screenshot: { badge } } : first;
  const isChanged = part.screenshot?.badge !== first.screenshot?.badge;
  const parts: Post['parts'] = isChanged ? [part, ...rest] : post.parts;
  return { ...post, parts, status: 'posted', isAside: undefined };
}

/** The ids of the posted section, with each arrival beside the posts that it was seen beside. */
function orderOf(
  section: string[],
  stretches: LiveStretch[],
  arriving: Set<string>,
  pins: string[],
) {
  const order = section.filter((id) => !arriving.has(id));
  /** After a stretch that was all new. The next one that is all new follows it. */
  let afterNew: number | undefined;
  for (const { tiles, isTop } of stretches) {
    // A pin shows out of its turn, and says nothing about its neighbours.
    const ids = tiles
      .map(({ post }) => post.id)
      .filter((id) => arriving.has(id) || !pins.includes(id));
    const anchor = ids.find((id) => !arriving.has(id));
    let at = isTop ? 0 : anchor ? order.indexOf(anchor) : (afterNew ?? order.length);
    for (const id of ids) {
      if (arriving.has(id)) order.splice(at++, 0, id);
      else at = order.indexOf(id) + 1;
    }
    afterNew = anchor ? undefined : at;
  }
  return order;
}

export function addLivePosts(
  plan: Plan,
  profileId: string,
  stretches: LiveStretch[],
  now: number,
): Change[] {
  if (!plan.profile.has(profileId)) throw new Error('This profile has been deleted.');
  const tiles = stretches.flatMap((stretch) => stretch.tiles);
  const pins = pinsAfter(feedOf(plan, profileId).pinned.flat(), stretches, now);
  const posts = new Map<string, NewPost>(gridOf(plan, profileId).map((post) => [post.id, post]));
  for (const tile of tiles) posts.set(tile.post.id, asSeen(tile));
  const updated = (id: string) => ({ ...posts.get(id)!, pinnedAt: pins.get(id) });

  // A post that has lost its pin is back in its turn.
  const arrives = (id: string, before = plan.post.get(id)) =>
    before?.status !== 'posted' || (before.pinnedAt !== undefined && !pins.has(id));
  const arriving = new Set(tiles.map(({ post }) => post.id).filter((id) => arrives(id)));
  const section = idsOf(sectionOf(plan, profileId, 'posted'));
  const wanted = orderOf(section, stretches, arriving, [...pins.keys()]).map(updated);
  const placed = placeInOrder(wanted, ({ id }) => arriving.has(id));

  const moved = new Set(placed.map(({ id }) => id));
  const edited = gridOf(plan, profileId).flatMap((before) => {
    const after = { ...before, ...updated(before.id) };
    const isSame = (['pinnedAt', 'parts', 'isAside'] as const).every(
      (key) => after[key] === before[key],
    );
    return isSame || moved.has(before.id) ? [] : put('post', after);
  });
  return [...placed, ...edited];
}
