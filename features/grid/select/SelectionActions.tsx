import { router } from 'expo-router';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { Icon, type IconName } from '@/components/Icon';
import { Row } from '@/components/Row';
import { Sheet } from '@/components/Sheet';
import { Tappable } from '@/components/Tappable';
import { Typography } from '@/components/Typography';
import { countOf } from '@/components/wording';
import { deleteWithUndo } from '@/features/post/postActions';
import { profilesOf } from '@/lib/plan/queries';
import type { Post, PostStatus } from '@/lib/plan/records';
import { usePlan } from '@/lib/storage/planStore';

import { Bar } from '../bars/Bar';
import { markPosts, sendToProfile, swap } from '../gridActions';

interface ActionProps {
  icon: IconName;
  label: string;
  spoken?: string;
  danger?: boolean;
  isEnabled: boolean;
  onPress: () => unknown;
}

function Action({ icon, label, spoken, danger, isEnabled, onPress }: ActionProps) {
  const color = danger ? 'danger' : 'ink';
  return (
    <Tappable aria-label={spoken} disabled={!isEnabled} style={styles.action} onPress={onPress}>
      <Icon name={icon} size={22} color={color} />
      <Typography variant="small" color={color} centered maxFontSizeMultiplier={1.15}>
        {label}
      </Typography>
    </Tappable>
  );
}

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
  const idsIn = (status: PostStatus) =>
    posts.filter((post) => post.status === status).map(({ id }) => id);
  const [planned, posted] = [idsIn('planned'), idsIn('posted')];
  const isMixed = planned.length > 0 && posted.length > 0;
  const [one = '', other = ''] = ids;

  const thenDone = (act: () => unknown) => () => {
    const result = act();
    onDone();
    return result;
  };

  function combine() {
    router.navigate({ pathname: '/carousel', params: { combine: ids.join(',') } });
  }

  return (
    <Bar place="foot" style={styles.bar}>
      {!isMixed && (
        <Action
          icon="swap-horizontal"
          label="Swap"
          isEnabled={ids.length === 2}
          onPress={thenDone(() => swap(one, other))}
        />
      )}
      <Action
        icon="copy-outline"
        label="Combine"
        spoken="Combine into a carousel"
        isEnabled={ids.length > 1}
        onPress={thenDone(combine)}
      />
      {(isMixed || posted.length === 0) && (
        <Action
          icon="checkmark-done"
          label="Posted"
          spoken="Mark posted"
          isEnabled={planned.length > 0}
          onPress={thenDone(() => markPosts(planned, 'posted'))}
        />
      )}
      {posted.length > 0 && (
        <Action
          icon="calendar-outline"
          label="Planned"
          spoken="Move back to planned"
          isEnabled
          onPress={thenDone(() => markPosts(posted, 'planned'))}
        />
      )}
      {others.length > 0 && (
        <Action
          icon="people-outline"
          label="Profile"
          spoken="Move to another profile"
          isEnabled={ids.length > 0}
          onPress={() => setChoosingProfile(true)}
        />
      )}
      <Action
        danger
        icon="trash-outline"
        label="Delete"
        isEnabled={ids.length > 0}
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
  action: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 2 },
});
