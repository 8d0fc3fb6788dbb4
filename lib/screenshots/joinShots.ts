// Lays overlapping screenshots over each other, whatever order they come in.
import { maxBy, range } from 'es-toolkit';

import type { Badge } from '@/constants/badges';
import { MAX_PINS } from '@/constants/instagram';

import { isWhole } from './find/cells';
import { lengthOf } from './find/pixels';
import { compare } from './likeness';
import type { Shot, Sighting } from './readShot';

/** Posts that follow each other on the profile, each by its best sighting. */
export type Stretch<Tile = Sighting> = Shot<Tile & { badge?: Badge }>;

/** A shot, and the place of its first tile in a stretch. */
type Placed<Tile> = { shot: Shot<Tile>; at: number };

const LEAST_AGREEMENT = 0.3;

/** How strongly the tiles say that `b` starts `offset` tiles after `a`. Under 0, they deny it. */
function agreement(a: Shot, b: Shot, offset: number) {
  let [total, same, covered] = [0, 0, 0];
  const end = Math.min(a.tiles.length, b.tiles.length + offset);
  for (let index = Math.max(0, offset); index < end; index++) {
    const likeness = compare(a.tiles[index]!.sample, b.tiles[index - offset]!.sample);
    if (!likeness) continue;
    if (likeness.kind === 'unrelated') return -1;
    if (likeness.kind === 'alike') covered++;
    else [total, same] = [total + likeness.weight, same + 1];
  }
  // A floating button may spoil a tile, but a row of look-alikes is other posts.
  if (covered * 2 > same) return -1;
  // One tile alone may be a picture that was posted twice.
  return same > 1 || Math.min(a.tiles.length, b.tiles.length) === 1 ? total : 0;
}

function linksBetween<Tile extends Sighting>(shots: Shot<Tile>[]) {
  const links = shots.flatMap((a, index) =>
    shots.slice(index + 1).flatMap((b) =>
      range(1 - b.tiles.length, a.tiles.length).map((offset) => {
        const areBothTop = a.isTop && b.isTop && offset === 0;
        return { a, b, offset, strength: agreement(a, b, offset) * (areBothTop ? 4 : 1) };
      }),
    ),
  );
  return links
    .filter(({ strength }) => strength >= LEAST_AGREEMENT)
    .sort((one, other) => other.strength - one.strength);
}

/** Whole, then clear of the bars that float at the foot of the screen, then large. */
const qualityOf = (tile: Sighting) =>
  Number(isWhole(tile)) * 1e6 + lengthOf(tile.sample.clear) * 1e4 + Math.round(tile.rect.width / 8);

function stretchOf<Tile extends Sighting>(group: Placed<Tile>[]): Stretch<Tile> {
  const first = Math.min(...group.map(({ at }) => at));
  const end = Math.max(...group.map(({ shot, at }) => at + shot.tiles.length));
  const tiles = range(first, end).map((place) => {
    const sightings = group.flatMap(({ shot, at }) => shot.tiles[place - at] ?? []);
    const best = maxBy(sightings, (tile) => qualityOf(tile) + (tile.corner ? 100 : 0))!;
    return { ...best, badge: best.corner?.badge };
  });
  // Pins come first, so a tile before a pin is pinned too, even if white hides its badge.
  const lastPin = tiles.slice(0, MAX_PINS).findLastIndex(({ badge }) => badge === 'pin');
  tiles.forEach((tile, index) => {
    if (index <= lastPin) tile.badge = 'pin';
    else if (tile.badge === 'pin') tile.badge = undefined;
  });
  return { tiles, isTop: group.some(({ shot, at }) => shot.isTop && at === first) };
}

/** Shots that overlap nothing stay apart: the profile's top first, and the rest as they were given. */
export function joinShots<Tile extends Sighting>(shots: Shot<Tile>[]): Stretch<Tile>[] {
  const places = new Map(shots.map((shot, group) => [shot, { shot, group, at: 0 }]));
  const members = (group: number) => [...places.values()].filter((each) => each.group === group);

  for (const link of linksBetween(shots)) {
    const [a, b] = [places.get(link.a)!, places.get(link.b)!];
    if (a.group === b.group) continue;
    const [staying, moving] = [members(a.group), members(b.group)];
    const shift = a.at + link.offset - b.at;
    const isDenied = staying.some((one) =>
      moving.some((other) => agreement(one.shot, other.shot, other.at + shift - one.at) < 0),
    );
    if (isDenied) continue;
    const group = Math.min(a.group, b.group);
    for (const each of moving) each.at += shift;
    for (const each of [...staying, ...moving]) each.group = group;
  }

  const groups = range(shots.length).map(members);
  const stretches = groups.filter((group) => group.length > 0).map(stretchOf);
  // A profile has one top, even if shots from different days each show it.
  const top = stretches.find(({ isTop }) => isTop);
  const rest = stretches.filter((each) => each !== top).map((each) => ({ ...each, isTop: false }));
  return top ? [top, ...rest] : rest;
}
