// A banner is posts that were cut from one picture, and that join on the profile.
import { type Part, photoPart } from '@/lib/canvas/composition';

import { bannerOf } from './blocks';
import { feedOf, withWholeBanners } from './feed';
import type { Change, Plan } from './plan';
import { addPosts, deletePosts, type NewPost, updatePost } from './postEdits';
import type { Post } from './records';

/** The tiles of the banner that a post belongs to, in reading order. */
export function bannerTilesOf(plan: Plan, postId: string): Post[] {
  const post = plan.post.get(postId);
  return post && bannerOf(post) ? withWholeBanners(feedOf(plan, post.profileId), [postId]) : [];
}

export const cutIntoTiles = ({ composition, slides }: Part, id: string): Part[] =>
  slides.map((slide, index) => ({ ...photoPart(slide), cutFrom: { id, composition, index } }));

/** Each old tile keeps its words and its place, and takes the picture of the new one at its index. */
export function replaceBanner(plan: Plan, old: Post[], tiles: NewPost[]): Change[] {
  const holders = tiles.map((_, index) => old.find((tile) => bannerOf(tile)?.index === index));
  const added = tiles.filter((_, index) => !holders[index]);
  return [
    ...tiles.flatMap(({ parts }, index) => {
      const holder = holders[index];
      return holder ? updatePost(plan, holder.id, { parts }) : [];
    }),
    ...addPosts(plan, added, old.at(-1)?.id),
    ...deletePosts(old.filter((tile) => !holders.includes(tile)).map(({ id }) => id)),
  ];
}
