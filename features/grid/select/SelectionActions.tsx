import { router } from 'expo-router';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { Row } from '@/components/Row';
import { Sheet } from '@/components/Sheet';
import { countOf } from '@/components/wording';
import { deleteWithUndo } from '@/features/post/postActions';
import { requireRoom } from '@/lib/plan/postEdits';
import { profilesOf, slidesOf } from '@/lib/plan/queries';
import type { Post } from '@/lib/plan/records';
import { usePlan } from '@/lib/storage/planStore';

import { Bar } from '../bars/Bar';
import { Tool } from '../bars/Tool';
import { markPosts, sendToProfile, swap } from '../gridActions';
import { idsIn } from '../mode';

interface Props {
  profileId: string;
  /** In grid order. */
  posts: Post[];
  onDone: () => void;
}

export function SelectionActions({ profileId, posts, onDone }: Props) {
  const others = usePlan(profilesOf).filter(({ id }) => id !== profileId);
  const [isChoosingProfile, setChoosingProfile] = useState(false);
  const ids = posts.map(({ id }) => id);
  const [planned, posted] = [idsIn(posts, 'planned'), idsIn(posts, 'posted')];
  const isMixed = planned.length > 0 && posted.length > 0;
  const [one = '', other = ''] = ids;

  const thenDone = (act: () => unknown) => () => {
    const result = act();
    onDone();
    return result;
  };

  function combine() {
    requireRoom(posts.flatMap(slidesOf).length);
    router.navigate({ pathname: '/carousel', params: { combine: ids.join(',') } });
  }

  return (
    <Bar place="foot" style={styles.bar}>
      {!isMixed && (
        <Tool
          icon="swap-horizontal"
          label="Swap"
          disabled={ids.length !== 2}
          onPress={thenDone(() => swap(one, other))}
        />
      )}
      <Tool
        icon="copy-outline"
        label="Combine"
        aria-label="Combine into a carousel"
        disabled={ids.length < 2}
        onPress={thenDone(combine)}
      />
      {(isMixed || posted.length === 0) && (
        <Tool
          icon="checkmark-done"
          label="Posted"
          aria-label="Mark posted"
          disabled={planned.length === 0}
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
      {others.length > 0 && (
        <Tool
          icon="people-outline"
          label="Profile"
          aria-label="Move to another profile"
          disabled={ids.length === 0}
          onPress={() => setChoosingProfile(true)}
        />
      )}
      <Tool
        color="danger"
        icon="trash-outline"
        label="Delete"
        disabled={ids.length === 0}
        onPress={thenDone(() => deleteWithUndo(ids))}
      />
      <Sheet
        title={`Move ${countOf(ids.length, 'post')} to`}
        isOpen={isChoosingProfile}
        onClose={() => setChoosingProfile(false)}
      >
        {others.map((profile) => (
          <Row
            key={profile.id}
            label={`@${profile.handle}`}
            detail={profile.displayName}
            onPress={thenDone(() => sendToProfile(ids, profile))}
          />
        ))}
      </Sheet>
    </Bar>
  );
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: 4 },
});
