import type { Badge } from '@/constants/badges';

import { slidesOf } from './queries';
import type { Post } from './records';

/** The one mark that a profile shows in a tile's corner. */
export function badgeOf(post: Post, isPinned: boolean): Badge | undefined {
  const [{ composition, screenshot }] = post.parts;
  if (isPinned) return 'pin';
  if (slidesOf(post).length > 1) return 'carousel';
  return composition.ratio === '9:16' ? 'reel' : screenshot?.badge;
}
