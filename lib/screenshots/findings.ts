// What a set of screenshots adds to a profile, laid out for the person to review.
import { maxBy } from 'es-toolkit';

import type { Badge } from '@/constants/badges';
import type { Media } from '@/lib/canvas/composition';
import { readSample } from '@/lib/photo/thumbnails';
import { feedOf } from '@/lib/plan/feed';
import type { Plan } from '@/lib/plan/plan';
import { coverOf, gridOf, isPlaceholder } from '@/lib/plan/queries';
import type { Post } from '@/lib/plan/records';

import { joinShots } from './joinShots';
import { compare, WHOLE } from './likeness';
import type { LiveStretch } from './liveEdits';
import { matchPosts } from './matchPosts';
import type { OpenedShot } from './openShot';
import type { Sighting } from './readShot';
import { sampleOfAvatar, sampleOfTile, saveCutting } from './storedTiles';

/** It has a picture of its own, a post that it matches, or both if that post is only planned. */
export interface FoundTile {
  /** Counts through all stretches. */
  index: number;
  media?: Media;
  match?: Post;
  badge?: Badge;
  isPaintedOut: boolean;
}

export interface Findings {
  stretches: (Omit<LiveStretch, 'tiles'> & { tiles: FoundTile[] })[];
  /** Tiles between the others that no screenshot shows whole. */
  missed: number;
  /** Left out if the profile has this one already. */
  avatar?: Media;
}

/** Only a post that looks like some tile from afar is opened, for a closer look. */
async function knownOf(post: Post, tiles: Sighting[]) {
  const [cover, isCut] = [coverOf(post), !!post.parts[0].screenshot];
  const dots = isPlaceholder(post) ? null : await readSample(cover).catch(() => null);
  const isLikely =
    dots && tiles.some(({ sample }) => compare(sample, { dots, clear: WHOLE })?.kind === 'same');
  return { post, isCut, sample: isLikely ? await sampleOfTile(cover, isCut) : undefined };
}

async function newAvatar(shots: OpenedShot[], current?: Media) {
  const avatars = shots.flatMap(({ avatar }) => avatar ?? []);
  const avatar = maxBy(avatars, ({ cutting }) => cutting.width);
  if (!avatar) return undefined;
  const before = current && (await sampleOfAvatar(current));
  const isNew = !before || compare(avatar.sample, before)?.kind === 'unrelated';
  return isNew ? saveCutting(avatar.cutting) : undefined;
}

/** What the person corrected before outranks a new reading. A pin holds until it is seen to be gone. */
function badgeOf(read: Badge | undefined, match: Post | undefined, mayBePinned: boolean) {
  if (!match || read === 'pin') return read;
  if (mayBePinned && !read) return 'pin';
  const { screenshot } = match.parts[0];
  return screenshot && match.pinnedAt === undefined ? screenshot.badge : read;
}

/** Stores the new tiles' pictures. Release them if they are not added. */
export async function findingsOf(shots: OpenedShot[], plan: Plan, profileId: string) {
  const joined = joinShots(shots);
  const seen = joined.flatMap(({ tiles }) => tiles);
  const known = await Promise.all(gridOf(plan, profileId).map((post) => knownOf(post, seen)));
  const matches = matchPosts(joined, known);
  const pinned = feedOf(plan, profileId).pinned.flat();
  const livePins = pinned.filter(({ status }) => status === 'posted');
  const findings: Findings = { stretches: [], missed: 0 };
  let index = 0;

  for (const [at, { tiles, isTop }] of joined.entries()) {
    const found: FoundTile[] = [];
    let skipped = 0;
    for (const [place, { cutting, corner, badge: read }] of tiles.entries()) {
      const match = matches[at]![place]?.post;
      const isPosted = match?.status === 'posted';
      if (!cutting && !isPosted) {
        if (found.length > 0 || isTop) skipped++;
        continue;
      }
      const media = cutting && !isPosted ? await saveCutting(cutting) : undefined;
      const mayBePinned = isPosted && livePins[place] === match;
      const badge = badgeOf(read, match, mayBePinned);
      found.push({ index: index++, media, match, badge, isPaintedOut: !!corner });
      [findings.missed, skipped] = [findings.missed + skipped, 0];
    }
    const showsEveryPin = isTop && !!tiles[0]?.cutting;
    if (found.length > 0) findings.stretches.push({ tiles: found, isTop, showsEveryPin });
  }
  findings.avatar = await newAvatar(shots, plan.profile.get(profileId)?.avatar);
  return findings;
}
