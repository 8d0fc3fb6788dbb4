import { useState } from 'react';

import { Row } from '@/components/Row';
import { Sheet } from '@/components/Sheet';
import { countOf } from '@/components/wording';
import { MarkRows } from '@/features/post/MarkRows';
import { idsOf } from '@/lib/plan/blocks';
import { profilesOf } from '@/lib/plan/queries';
import type { Post } from '@/lib/plan/records';
import { usePlan } from '@/lib/storage/planStore';

import { RedoRow } from '../bars/History';
import { Menu, MenuRow } from '../bars/Menu';
import { movePosts, MOVES, sendToProfile } from '../gridActions';
import { type Mode, PLAN } from '../mode';

interface Props {
  /** In grid order. */
  posts: readonly Post[];
  onMode: (mode: Mode) => void;
}

/** What is done to a selection now and then, a row each. */
export function SelectionMenu({ posts, onMode }: Props) {
  const others = usePlan(profilesOf).filter(({ id }) => id !== posts[0]?.profileId);
  const [isChoosingProfile, setChoosingProfile] = useState(false);
  const ids = idsOf(posts);
  const [first] = posts;
  if (!first) return null;

  const thenDone = (act: () => unknown) => () => {
    const result = act();
    onMode(PLAN);
    return result;
  };

  return (
    <>
      <Menu title={`${countOf(ids.length, 'post')} selected`}>
        <RedoRow />
        <MenuRow
          icon="options-outline"
          label="Adjust colour"
          testID="adjust-colour"
          onPress={() => onMode({ name: 'colour', ids: new Set(ids), tool: 'presets' })}
        />
        <MenuRow
          icon="color-wand-outline"
          label="Match another post’s colour"
          testID="match-colour"
          onPress={() => onMode({ name: 'colour', ids: new Set(ids), tool: 'match' })}
        />
        <MenuRow
          icon="arrow-up"
          label={MOVES.top.spoken}
          onPress={() => movePosts(ids, MOVES.top.steps)}
        />
        <MarkRows profileId={first.profileId} ids={ids} as={MenuRow} onDone={() => onMode(PLAN)} />
        {others.length > 0 && (
          <MenuRow
            icon="people-outline"
            label="Move to another profile"
            onPress={() => setChoosingProfile(true)}
          />
        )}
      </Menu>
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
    </>
  );
}
