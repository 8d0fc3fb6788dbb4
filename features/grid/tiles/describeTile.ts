// What a screen reader says of a tile.
import { placeholderOf } from '@/features/placeholders/placeholder';
import { badgeOf } from '@/lib/plan/badges';
import { bannerOf } from '@/lib/plan/blocks';
import { isPlaceholder, slidesOf } from '@/lib/plan/queries';
import type { Post } from '@/lib/plan/records';

const SPOKEN_CAPTION_LENGTH = 80;

export function describeContent(post: Post) {
  const slides = slidesOf(post).length;
  const banner = bannerOf(post);
  return [
    slides > 1 ? `carousel of ${slides}` : badgeOf(post, false),
    isPlaceholder(post) && `placeholder ${placeholderOf(post).words}`.trim(),
    banner && `banner tile ${banner.index + 1}`,
    post.caption.slice(0, SPOKEN_CAPTION_LENGTH),
  ].filter(Boolean);
}

export const describeTile = (
  post: Post,
  position: number,
  isNext: boolean,
  isPinned: boolean,
  date?: string,
) =>
  [
    `Post ${position}`,
    isNext ? 'next up' : post.status,
    date,
    isPinned && 'pinned',
    post.isLocked && post.status === 'planned' && 'locked',
    ...describeContent(post),
  ]
    .filter(Boolean)
    .join(', ');
