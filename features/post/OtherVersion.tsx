// Work that a merge overwrote: a notice on its post, and a sheet that sets it beside today's.
import { isEqual } from 'es-toolkit';
import { useMemo, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { Row } from '@/components/Row';
import { Sheet } from '@/components/Sheet';
import { themed } from '@/components/theme';
import { Typography } from '@/components/Typography';
import { RADIUS } from '@/constants/theme';
import { MediaImage } from '@/features/media/MediaImage';
import { commitWithUndo } from '@/features/undo/commitWithUndo';
import { put } from '@/lib/plan/plan';
import { slidesOf } from '@/lib/plan/queries';
import { forgetKept, otherVersionsOf, restoreKept } from '@/lib/plan/recentlyDeleted';
import type { Kept, Post, WorkField } from '@/lib/plan/records';
import { switchProfile } from '@/lib/storage/activeProfile';
import { usePlan } from '@/lib/storage/planStore';

export const WORK_NAMES: Record<WorkField, string> = {
  caption: 'caption',
  parts: 'picture',
  firstComment: 'first comment',
  scheduledNote: 'note',
};

export function OtherVersionNotices({ post }: { post: Post }) {
  const styles = useStyles();
  const table = usePlan((plan) => plan.kept);
  const versions = useMemo(() => otherVersionsOf(table, post.id), [table, post.id]);
  const [opened, setOpened] = useState<Kept>();
  return (
    <>
      {versions.map(
        (kept) =>
          kept.field &&
          !isEqual(kept.post[kept.field], post[kept.field]) && (
            <Row
              key={kept.id}
              testID="other-version"
              icon="git-compare-outline"
              label={`This ${WORK_NAMES[kept.field]} has another version`}
              style={styles.notice}
              onPress={() => setOpened(kept)}
            >
              <Icon name="chevron-forward" size={18} color="secondary" />
            </Row>
          ),
      )}
      {opened && <OtherVersionSheet kept={opened} onClose={() => setOpened(undefined)} />}
    </>
  );
}

interface SheetProps {
  kept: Kept;
  onClose: () => void;
  onUsed?: () => void;
}

export function OtherVersionSheet({ kept, onClose, onUsed }: SheetProps) {
  const post = usePlan((plan) => plan.post.get(kept.post.id));
  const { field } = kept;
  if (!post || !field) return null;
  const name = WORK_NAMES[field];

  const settle: typeof commitWithUndo = (...edit) => {
    onClose();
    // Undo acts on the profile in view.
    void switchProfile(post.profileId);
    return commitWithUndo(...edit);
  };
  const adopt = () => {
    void settle(`use other ${name}`, `The post now has the other ${name}.`, (plan) =>
      restoreKept(plan, kept.id, post.profileId),
    );
    onUsed?.();
  };
  // Naming the post, unchanged, makes this an undo step of its profile.
  const dismiss = () =>
    settle(`dismiss other ${name}`, `The other ${name} was deleted.`, (plan) => [
      put('post', post),
      ...forgetKept(plan, ({ id }) => id === kept.id),
    ]);

  return (
    <Sheet isOpen title={`Two versions of the ${name}`} onClose={onClose}>
      <Typography variant="note" color="secondary">
        It was changed in two places, and the post kept the later change.
      </Typography>
      <Work title="The other version" post={kept.post} field={field} />
      <Work title="In the post now" post={post} field={field} />
      <Button label="Use the other version" testID="version-use" onPress={adopt} />
      <Button kind="quiet" label="Dismiss it" testID="version-dismiss" onPress={dismiss} />
    </Sheet>
  );
}

function Work({ title, post, field }: { title: string; post: Post; field: WorkField }) {
  const styles = useStyles();
  return (
    <View style={styles.work}>
      <Typography variant="label" color="secondary">
        {title}
      </Typography>
      {field === 'parts' ? (
        <ScrollView horizontal tabIndex={0} contentContainerStyle={styles.slides}>
          {slidesOf(post).map((media, index) => (
            <MediaImage key={index} media={media} size="thumbnail" style={styles.slide} />
          ))}
        </ScrollView>
      ) : (
        <Typography selectable color={post[field] ? 'text' : 'secondary'}>
          {post[field] || `No ${WORK_NAMES[field]}`}
        </Typography>
      )}
    </View>
  );
}

const useStyles = themed((colors) =>
  StyleSheet.create({
    notice: { paddingHorizontal: 12, borderRadius: RADIUS, backgroundColor: colors.field },
    work: { gap: 6, padding: 12, borderRadius: RADIUS, backgroundColor: colors.field },
    slides: { gap: 4 },
    slide: { width: 105, height: 140, borderRadius: 4 },
  }),
);
