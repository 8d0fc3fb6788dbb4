import type { ComponentType } from 'react';

import type { RowProps } from '@/components/Row';
import { MAX_PINS } from '@/constants/instagram';
import { commitWithUndo } from '@/features/undo/commitWithUndo';
import { blocksWith, idsOf } from '@/lib/plan/blocks';
import { feedOf, withWholeBanners } from '@/lib/plan/feed';
import {
  lockPosts,
  pinPosts,
  putBack,
  setAside,
  unlockPosts,
  unpinPosts,
} from '@/lib/plan/markEdits';
import { usePlan } from '@/lib/storage/planStore';

interface Props {
  profileId: string;
  ids: readonly string[];
  as: ComponentType<RowProps & { onPress: () => unknown }>;
  onDone?: () => void;
}

/** Pin, Lock and Set aside, or their opposites, for one post or a selection. */
export function MarkRows({ profileId, ids, as: Row, onDone }: Props) {
  const feed = usePlan((plan) => feedOf(plan, profileId));
  const posts = withWholeBanners(feed, ids);
  const pinned = idsOf(feed.pinned.flat());
  const isPlanned = posts.every(({ status }) => status === 'planned');

  const apply = (label: string, message: string, edit: typeof lockPosts) => () => {
    onDone?.();
    return commitWithUndo(label, message, (plan) => edit(plan, profileId, ids));
  };

  if (blocksWith(feed.aside, ids).length > 0) {
    const onPress = apply('put back', 'Back on the grid', putBack);
    return <Row icon="grid-outline" label="Put back on the grid" onPress={onPress} />;
  }
  const isCrowded = new Set([...pinned, ...idsOf(posts)]).size > MAX_PINS;
  return (
    <>
      {posts.every(({ id }) => pinned.includes(id)) ? (
        <Row icon="pin" label="Unpin" onPress={apply('unpin', 'Unpinned', unpinPosts)} />
      ) : (
        posts.length <= MAX_PINS && (
          <Row
            icon="pin-outline"
            label="Pin to the top"
            detail={isCrowded ? 'Takes the place of the oldest pin' : undefined}
            testID="pin-post"
            onPress={apply('pin', 'Pinned', (...target) => pinPosts(...target, Date.now()))}
          />
        )
      )}
      {isPlanned && (
        <>
          {posts.every(({ isLocked }) => isLocked) ? (
            <Row
              icon="lock-open-outline"
              label="Unlock"
              onPress={apply('unlock', 'Unlocked', unlockPosts)}
            />
          ) : (
            <Row
              icon="lock-closed-outline"
              label="Lock for layouts"
              testID="lock-post"
              onPress={apply('lock', 'Locked: layouts leave it in place', lockPosts)}
            />
          )}
          <Row
            icon="file-tray-outline"
            label="Set aside"
            testID="set-aside"
            onPress={apply('set aside', 'Set aside in the tray', setAside)}
          />
        </>
      )}
    </>
  );
}
