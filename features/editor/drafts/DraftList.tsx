import dayjs from 'dayjs';
import { useIsFocused } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/Icon';
import { Row } from '@/components/Row';
import { Section } from '@/components/Section';
import { themed } from '@/components/theme';
import { PaintedTile } from '@/features/media/PaintedTile';
import { readComposition } from '@/lib/canvas/layouts';
import type { StoredDraft } from '@/lib/plan/draft';
import { useActiveProfile } from '@/lib/storage/activeProfile';
import { usePlan } from '@/lib/storage/planStore';

import { openInEditor, WAY_NAMES, WAYS } from '../ways';
import { profileOfDraft, useStoredDrafts } from './storedDrafts';

const THUMBNAIL = { width: 48, height: 64 };
const PIXELS = { width: 144, height: 192 };

/** The profile's unsaved work, newest first. It is empty while there is none. */
export function DraftList() {
  const profileId = useActiveProfile()?.id;
  const drafts = useStoredDrafts().filter((draft) => profileOfDraft(draft) === profileId);
  // The Create tab stays mounted behind the editor, where each change would redraw a thumbnail.
  if (!useIsFocused() || drafts.length === 0) return null;
  return (
    <Section title="Drafts">
      {drafts.map((draft, index) => (
        <DraftRow key={index} {...draft} />
      ))}
    </Section>
  );
}

function DraftRow({ way: name, postIds, draft, savedAt }: StoredDraft) {
  const styles = useStyles();
  const living = usePlan(({ post }) => postIds.filter((id) => post.has(id)).length);
  const way = WAY_NAMES.find((each) => each === name) ?? 'carousel';
  const cover = draft.parts[0] && readComposition(draft.parts[0].composition);
  const subject = ['New post', 'Changes to a post'][living] ?? `Combines ${living} posts`;
  return (
    <Row
      label={`${WAYS[way].type} draft`}
      detail={`${subject}, ${dayjs(savedAt).format('D MMM, HH:mm')}`}
      picture={
        <View testID="draft-thumbnail" style={styles.thumbnail}>
          {cover && <PaintedTile composition={cover} size={PIXELS} style={THUMBNAIL} />}
        </View>
      }
      onPress={() => openInEditor(way, postIds)}
    >
      <Icon name="chevron-forward" size={18} color="secondary" />
    </Row>
  );
}

const useStyles = themed((colors) =>
  StyleSheet.create({
    thumbnail: {
      ...THUMBNAIL,
      borderRadius: 8,
      overflow: 'hidden',
      backgroundColor: colors.stone,
      boxShadow: `0 0 0 1px ${colors.rule}`,
    },
  }),
);
