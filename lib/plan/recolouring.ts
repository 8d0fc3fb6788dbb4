// Giving stored posts other colours. A slice or a banner's tile is drawn again from the canvas that it
// was cut from, together with its fellows, so that they still join.
import type { Composition, Edit, Part } from '@/lib/canvas/composition';
import { readComposition } from '@/lib/canvas/layouts';
import { cellsOf } from '@/lib/canvas/placement';

import { cutIntoTiles } from './bannerEdits';
import { isSame } from './isSame';
import type { Change, Plan } from './plan';
import { updatePost } from './postEdits';
import { isPlaceholder } from './queries';
import type { Post } from './records';

export type Treatment = Edit<Composition>;

/** Posts that change together or not at all. Most are one post. */
export type Batch = readonly Post[];

export type SkipReason =
  'placeholder' | 'screenshot' | 'newer' | 'original' | 'missing' | 'changed';

/** What a part's slides were drawn from. Undefined if a newer release made it. */
export const canvasOf = ({ cutFrom, composition }: Part) =>
  readComposition(cutFrom?.composition ?? composition);

export const canvasesOf = (batch: Batch) =>
  batch.flatMap(({ parts }) => parts).flatMap((part) => canvasOf(part) ?? []);

/** The first photo of a post's first picture. */
export function leadPhotoOf({ parts: [part] }: Post) {
  const canvas = canvasOf(part);
  return canvas && (cellsOf(canvas).find(({ photo }) => photo)?.photo ?? canvas.background.photo);
}

const cutsOf = ({ parts }: Post) => parts.flatMap(({ cutFrom }) => cutFrom?.id ?? []);

/** The chosen ones among a profile's posts, each with those that share a canvas with it. */
export function batchesOf(posts: readonly Post[], ids: ReadonlySet<string>): Batch[] {
  const cut = posts.filter((post) => cutsOf(post).length > 0);
  const taken = new Set<Post>();
  return posts.flatMap((post) => {
    if (!ids.has(post.id) || taken.has(post)) return [];
    const batch = new Set([post]);
    for (const member of batch) {
      taken.add(member);
      for (const id of cutsOf(member)) {
        for (const fellow of cut) if (cutsOf(fellow).includes(id)) batch.add(fellow);
      }
    }
    return [[...batch]];
  });
}

/** Why a batch can't be drawn again, as far as its records say. */
export function obstacleIn(batch: Batch): SkipReason | undefined {
  const parts = batch.flatMap((post) => post.parts);
  if (batch.some(isPlaceholder)) return 'placeholder';
  if (parts.some(({ screenshot }) => screenshot)) return 'screenshot';
  return parts.every(canvasOf) ? undefined : 'newer';
}

/** A part, once its canvas has been drawn again. */
export function redrawnAs(part: Part, drawn: Part): Part {
  const { cutFrom } = part;
  const own = cutFrom ? cutIntoTiles(drawn, cutFrom.id)[cutFrom.index] : drawn;
  return { ...part, ...own };
}

/** Whether each post that is left still has the pictures that it had. */
export const isUnchanged = (plan: Plan, batch: Batch) =>
  batch.every(({ id, parts }) => isSame(plan.post.get(id)?.parts ?? parts, parts));

/** A deleted post stays deleted, and one that looks the same is not stamped anew. */
export const replaceParts = (plan: Plan, posts: Batch, replace: Edit<Part>): Change[] =>
  posts.flatMap(({ id, parts: before }) => {
    const parts = before.map(replace) as Post['parts'];
    return plan.post.has(id) && !isSame(parts, before) ? updatePost(plan, id, { parts }) : [];
  });
