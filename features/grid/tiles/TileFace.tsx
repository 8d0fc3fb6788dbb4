import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/Icon';
import { themed } from '@/components/theme';
import { TileBadge } from '@/components/TileBadge';
import { Typography } from '@/components/Typography';
import { MediaImage } from '@/features/media/MediaImage';
import { PlannedDate } from '@/features/schedule/PlannedDate';
import { badgeOf } from '@/lib/plan/badges';
import { coverOf } from '@/lib/plan/queries';
import type { Post } from '@/lib/plan/records';

import { MainColours } from '../colour/MainColours';
import { TrialFace } from '../colour/TrialFace';

export interface TileLook {
  /** The planned dot, and the dimming of what is posted. */
  showsStatus: boolean;
  showsLocks: boolean;
  showsColours: boolean;
  /** The colours that are being tried. */
  showsTrial?: boolean;
}

interface Props {
  post: Post;
  look: TileLook;
  isNext?: boolean;
  isPinned?: boolean;
  date?: string;
}

/** What a tile shows: the middle of its first slide, and its marks. */
export function TileFace({ post, look, isNext, isPinned = false, date }: Props) {
  const styles = useStyles();
  const cover = coverOf(post);
  const badge = badgeOf(post, isPinned);
  const status = look.showsStatus ? post.status : undefined;
  return (
    <View style={styles.face}>
      <MediaImage media={cover} size="thumbnail" contentFit="cover" style={styles.picture} />
      {look.showsColours && <MainColours media={cover} />}
      {look.showsTrial && <TrialFace post={post} />}
      {status === 'posted' && !look.showsColours && (
        <View testID="posted-veil" style={styles.veil} />
      )}
      {status === 'planned' && isNext && (
        <View style={styles.next}>
          <Typography variant="small" color="onCharcoal" maxFontSizeMultiplier={1.3}>
            Next
          </Typography>
        </View>
      )}
      {status === 'planned' && <View testID="planned-dot" style={styles.dot} />}
      {!!status && !!date && <PlannedDate date={date} isFixed={!!post.fixedDate} />}
      {badge && <TileBadge badge={badge} />}
      {look.showsLocks && post.isLocked && post.status === 'planned' && (
        <View testID="lock-mark" style={styles.lock}>
          <Icon name="lock-closed" size={11} color="onCharcoal" />
        </View>
      )}
    </View>
  );
}

const useStyles = themed((colors) =>
  StyleSheet.create({
    face: { flex: 1, pointerEvents: 'none' },
    picture: { flex: 1 },
    veil: { position: 'absolute', inset: 0, opacity: 0.2, backgroundColor: colors.neutral },
    dot: {
      position: 'absolute',
      top: 10,
      left: 10,
      width: 8,
      height: 8,
      borderRadius: 4,
      borderWidth: 1,
      borderColor: colors.onCharcoal,
      backgroundColor: colors.coral,
    },
    next: {
      position: 'absolute',
      top: 4,
      left: 4,
      paddingVertical: 2,
      paddingLeft: 19,
      paddingRight: 8,
      borderRadius: 10,
      backgroundColor: colors.overPhoto,
    },
    lock: {
      position: 'absolute',
      top: 26,
      left: 4,
      width: 20,
      height: 20,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: 10,
      backgroundColor: colors.overPhoto,
    },
  }),
);
