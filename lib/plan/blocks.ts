// A block is what moves as one: a post by itself, or the tiles of a banner in reading order.
import { sortBy, uniqBy } from 'es-toolkit';

import type { Post } from './records';

/** Its first post speaks for it, so a merge that leaves the others at odds can't pull it apart. */
export type Block = readonly [Post, ...Post[]];

/** Which banner a post is a tile of, and which tile. */
export function bannerOf({ parts }: Pick<Post, 'parts'>) {
  const { cutFrom } = parts[0];
  return cutFrom?.composition.layout === 'banner' ? cutFrom : undefined;
}

/** A banner tile's parts, for the same tile of another banner. Any other post's stay as they are. */
export function inBanner(parts: Post['parts'], id: string): Post['parts'] {
  const [first, ...rest] = parts;
  const cut = bannerOf({ parts });
  return cut ? [{ ...first, cutFrom: { ...cut, id } }, ...rest] : parts;
}

const indexOf = (tile: Post) => bannerOf(tile)?.index;

/** Two phones can each add the same tile to a banner. The spare one is then a post by itself. */
const inReadingOrder = (tiles: Post[]) => uniqBy(sortBy(tiles, [indexOf, 'id']), indexOf);

/** Each block stands where its first post does. */
export function blocksOf(posts: readonly Post[]): Block[] {
  const banners = new Map<string | undefined, Post[]>();
  for (const post of posts) {
    const id = bannerOf(post)?.id;
    if (id) banners.set(id, inReadingOrder([...(banners.get(id) ?? []), post]));
  }
  const blocks: Block[] = [];
  for (const post of posts) {
    const tiles = banners.get(bannerOf(post)?.id);
    if (!tiles?.includes(post)) blocks.push([post]);
    else if (tiles[0] === post) blocks.push([post, ...tiles.slice(1)]);
  }
  return blocks;
}

export const idsOf = (posts: readonly Post[]) => posts.map(({ id }) => id);

/** The blocks that hold any of the posts. */
export function blocksWith(blocks: readonly Block[], ids: Iterable<string>) {
  const wanted = new Set(ids);
  return blocks.filter((block) => block.some(({ id }) => wanted.has(id)));
}
