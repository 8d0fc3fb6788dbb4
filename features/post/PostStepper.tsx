import { router } from 'expo-router';

import type { IconName } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { feedOf } from '@/lib/plan/feed';
import type { Post } from '@/lib/plan/records';
import { usePlan } from '@/lib/storage/planStore';

// Up and down, as in a feed: sideways belongs to the slides.
const STEPS: { by: number; label: string; icon: IconName; testID: string }[] = [
  { by: -1, label: 'Previous post', icon: 'chevron-up', testID: 'previous-post' },
  { by: 1, label: 'Next post', icon: 'chevron-down', testID: 'next-post' },
];

/** Goes through the posts in the grid's order. Back still leads straight to the Grid. */
export function PostStepper({ post }: { post: Post }) {
  const feed = usePlan((plan) => feedOf(plan, post.profileId));
  const grid = feed.tiles.includes(post) ? feed.tiles : feed.aside.flat();
  const index = grid.findIndex(({ id }) => id === post.id);
  return STEPS.map(({ by, ...button }) => {
    const id = grid[index + by]?.id;
    return (
      <IconButton
        key={by}
        {...button}
        repeatable
        disabled={!id}
        onPress={() => router.setParams({ id })}
      />
    );
  });
}
