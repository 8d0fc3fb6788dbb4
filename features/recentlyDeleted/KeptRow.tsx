import { compact } from 'es-toolkit';
import { StyleSheet, View } from 'react-native';

import { Tappable } from '@/components/Tappable';
import { Typography } from '@/components/Typography';
import { countOf } from '@/components/wording';
import { MediaImage } from '@/features/media/MediaImage';
import { coverOf, slidesOf } from '@/lib/plan/queries';
import { daysLeft } from '@/lib/plan/recentlyDeleted';
import type { Kept } from '@/lib/plan/records';
import { usePlan } from '@/lib/storage/planStore';

import { deleteKept, nounOf } from './keptActions';

interface Props {
  kept: Kept;
  now: number;
  onRestore: (kept: Kept) => unknown;
}

function titleOf(kept: Kept) {
  if (kept.field) return `Overwritten ${nounOf(kept)}`;
  const slides = slidesOf(kept.post).length;
  return slides > 1 ? `Carousel of ${slides}` : 'Post';
}

export function KeptRow({ kept, now, onRestore }: Props) {
  const { post, field } = kept;
  const profile = usePlan((plan) => plan.profile.get((plan.post.get(post.id) ?? post).profileId));
  const handle = (profile ?? kept.profile)?.handle;
  const left = `${countOf(Math.max(1, daysLeft(kept, now)), 'day')} left`;
  const detail = compact([left, handle && `@${handle}`]).join(' · ');
  const words = post[field && field !== 'parts' ? field : 'caption'];
  const spoken = compact([titleOf(kept), words?.slice(0, 60), detail]).join(', ');

  const action = (label: string, color: 'accent' | 'danger', act: Props['onRestore']) => (
    <Tappable aria-label={`${label}: ${spoken}`} style={styles.action} onPress={() => act(kept)}>
      <Typography variant="label" color={color}>
        {label}
      </Typography>
    </Tappable>
  );
  return (
    <View testID={`kept-${kept.id}`} style={styles.row}>
      <MediaImage media={coverOf(post)} size="thumbnail" style={styles.thumbnail} />
      <View style={styles.words}>
        <Typography variant="heading" color="ink">
          {titleOf(kept)}
        </Typography>
        <Typography variant="note" color="secondary">
          {detail}
        </Typography>
        {!!words && (
          <Typography variant="note" numberOfLines={2}>
            {words}
          </Typography>
        )}
        <View style={styles.actions}>
          {action('Restore', 'accent', onRestore)}
          {action('Delete now', 'danger', deleteKept)}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 14, paddingVertical: 8 },
  thumbnail: { width: 93, height: 124, borderRadius: 8 },
  words: { flex: 1 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 24, marginTop: 'auto' },
  action: { justifyContent: 'center' },
});
