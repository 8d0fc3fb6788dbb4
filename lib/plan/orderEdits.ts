// Edits that only reorder. A banner moves as one, no tile leaves its section, and if none would move
// nothing is written.
import { clamp, partition } from 'es-toolkit';

import { type Block, blocksWith, idsOf } from './blocks';
import { feedOf } from './feed';
import { byPlace, placeInOrder } from './places';
import { type Change, type Plan, put } from './plan';

/** Whether a merge has left a banner's places out of order, or another post's among them. */
function isScattered(block: Block, index: number, section: readonly Block[]) {
  const run = [...block, ...(section[index + 1]?.slice(0, 1) ?? [])];
  return block.length > 1 && [...run].sort(byPlace).some((post, at) => post !== run[at]);
}

function placeBlocks(section: readonly Block[], wanted: readonly Block[], moving: Block[]) {
  const ids = new Set(idsOf([...moving, ...section.filter(isScattered)].flat()));
  return placeInOrder(wanted.flat(), ({ id }) => ids.has(id));
}

/** Pins blocks in their order, above every pin that they replace. */
export function pinInOrder(blocks: readonly Block[], now = 0) {
  const latest = Math.max(now, ...blocks.map(([first]) => first.pinnedAt ?? 0));
  return blocks.flatMap((block, index) =>
    block.map((post) => put('post', { ...post, pinnedAt: latest + blocks.length - index })),
  );
}

/** Without `movingIds`, every block that ends in another turn counts as moved. */
function reorder(
  plan: Plan,
  profileId: string,
  arrange: (section: readonly Block[]) => readonly Block[],
  movingIds?: readonly string[],
): Change[] {
  const feed = feedOf(plan, profileId);
  return [feed.pinned, feed.planned, feed.posted].flatMap((section) => {
    const wanted = arrange(section);
    const shifted = wanted.filter((block, index) => block !== section[index]);
    if (shifted.length === 0) return [];
    if (section === feed.pinned) return pinInOrder(wanted);
    return placeBlocks(section, wanted, movingIds ? blocksWith(section, movingIds) : shifted);
  });
}

function splitOff(section: readonly Block[], ids: readonly string[]) {
  const moving = new Set(blocksWith(section, ids));
  return partition(section, (block) => moving.has(block));
}

function insertBefore(rest: readonly Block[], moving: Block[], beforeId: string | undefined) {
  const found = rest.findIndex((block) => block.some(({ id }) => id === beforeId));
  const at = found < 0 ? rest.length : found;
  return [...rest.slice(0, at), ...moving, ...rest.slice(at)];
}

/** Puts posts together before another, or at the end of their section if it isn't there. */
export function moveBefore(
  plan: Plan,
  profileId: string,
  ids: readonly string[],
  beforeId: string | undefined,
) {
  function arrange(section: readonly Block[]) {
    const [moving, rest] = splitOff(section, ids);
    return insertBefore(rest, moving, beforeId);
  }
  return reorder(plan, profileId, arrange, ids);
}

/** As `moveBefore`, for posts that come out of the tray. */
export function putBackBefore(
  plan: Plan,
  profileId: string,
  ids: readonly string[],
  beforeId: string | undefined,
) {
  const { aside, planned } = feedOf(plan, profileId);
  const back = blocksWith(aside, ids).map(([first, ...rest]): Block => [
    { ...first, isAside: undefined },
    ...rest.map((post) => ({ ...post, isAside: undefined })),
  ]);
  return placeBlocks(planned, insertBefore(planned, back, beforeId), back);
}

/** Moves each post past so many neighbours, or as far as it can. Negative steps lead to the top. */
export function moveBy(plan: Plan, profileId: string, ids: readonly string[], steps: number) {
  function arrange(section: readonly Block[]) {
    const [moving, wanted] = splitOff(section, ids);
    const room = wanted.length;
    moving.forEach((block, rank) => {
      wanted.splice(clamp(section.indexOf(block) + steps, rank, room + rank), 0, block);
    });
    return wanted;
  }
  return reorder(plan, profileId, arrange, ids);
}

/** Exchanges the two blocks of a section that hold the posts. */
export const swapPosts = (plan: Plan, profileId: string, ids: readonly string[]) =>
  reorder(plan, profileId, (section) => {
    const [one, other] = blocksWith(section, ids);
    if (!one || !other) return section;
    return section.map((block) => (block === one ? other : block === other ? one : block));
  });

/** Blocks in the order of `ids`. Those that it doesn't list stay on top, as they were. */
export function inOrderOf(ids: readonly string[], blocks: readonly Block[]) {
  const ranks = new Map(ids.map((id, index) => [id, index]));
  const rankOf = ([first]: Block) => ranks.get(first.id) ?? -1;
  return [...blocks].sort((a, b) => rankOf(a) - rankOf(b));
}

export const arrangePosts = (plan: Plan, profileId: string, ids: readonly string[]) =>
  reorder(plan, profileId, (section) => inOrderOf(ids, section));
