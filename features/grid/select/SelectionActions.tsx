import { StyleSheet } from 'react-native';

import { Button } from '@/components/Button';
import { openInEditor } from '@/features/editor/ways';
import { deleteWithUndo } from '@/features/post/postActions';
import { bannerOf, blocksWith, idsOf } from '@/lib/plan/blocks';
import { type Feed, withWholeBanners } from '@/lib/plan/feed';
import { requireRoom } from '@/lib/plan/postEdits';
import { isPlaceholder, slidesOf } from '@/lib/plan/queries';
import type { Post } from '@/lib/plan/records';

import { Bar } from '../bars/Bar';
import { Tool } from '../bars/Tool';
import { markPosts, movePosts, MOVES, swap } from '../gridActions';
import { idsIn } from '../mode';

/** Offers whole sections, until something is selected. */
export function SelectAll({ feed, onSelect }: { feed: Feed; onSelect: (ids: string[]) => void }) {
  return (
    <Bar place="foot" style={styles.sections}>
      {(['planned', 'posted'] as const).map((status) => (
        <Button
          key={status}
          compact
          kind="quiet"
          label={`All ${status}`}
          disabled={idsIn(feed.tiles, status).length === 0}
          onPress={() => onSelect(idsOf(withWholeBanners(feed, idsIn(feed.tiles, status))))}
        />
      ))}
    </Bar>
  );
}

interface Props {
  feed: Feed;
  /** In grid order. */
  posts: Post[];
  onDone: () => void;
}

/** What is done to a selection most. The rest is in `SelectionMenu`. */
export function SelectionActions({ feed, posts, onDone }: Props) {
  const ids = idsOf(posts);
  const [planned, posted] = [idsIn(posts, 'planned'), idsIn(posts, 'posted')];
  const isMixed = planned.length > 0 && posted.length > 0;
  const canSwap = [feed.pinned, feed.planned, feed.posted].some((section) => {
    const blocks = blocksWith(section, ids);
    return blocks.length === 2 && blocks.flat().length === ids.length;
  });

  const thenDone = (act: () => unknown) => () => {
    const result = act();
    onDone();
    return result;
  };

  function combine() {
    requireRoom(posts.flatMap(slidesOf).length);
    openInEditor('carousel', ids);
  }

  return (
    <Bar place="foot" style={styles.bar}>
      {[MOVES.up, MOVES.down].map(({ label, spoken, icon, steps }) => (
        <Tool
          key={label}
          icon={icon}
          label={label}
          aria-label={spoken}
          repeatable
          onPress={() => movePosts(ids, steps)}
        />
      ))}
      {!isMixed && (
        <Tool
          icon="swap-horizontal"
          label="Swap"
          disabled={!canSwap}
          onPress={thenDone(() => swap(ids))}
        />
      )}
      <Tool
        icon="copy-outline"
        label="Combine"
        aria-label="Combine into a carousel"
        disabled={ids.length < 2 || posts.some(bannerOf) || posts.some(isPlaceholder)}
        onPress={thenDone(combine)}
      />
      {planned.length > 0 && (
        <Tool
          icon="checkmark-done"
          label="Posted"
          aria-label="Mark posted"
          onPress={thenDone(() => markPosts(planned, 'posted'))}
        />
      )}
      {posted.length > 0 && (
        <Tool
          icon="calendar-outline"
          label="Planned"
          aria-label="Move back to planned"
          onPress={thenDone(() => markPosts(posted, 'planned'))}
        />
      )}
      <Tool
        color="danger"
        icon="trash-outline"
        label="Delete"
        onPress={thenDone(() => deleteWithUndo(ids))}
      />
    </Bar>
  );
}

const styles = StyleSheet.create({
  sections: { justifyContent: 'space-evenly' },
  bar: { flexWrap: 'wrap', paddingHorizontal: 4 },
});
