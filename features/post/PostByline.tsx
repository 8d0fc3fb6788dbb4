import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { themed } from '@/components/theme';
import { Typography } from '@/components/Typography';
import type { Post } from '@/lib/plan/records';
import { usePlan } from '@/lib/storage/planStore';

/** Whose post it is, as a feed says above the picture. `children` go under the handle. */
export function PostByline({ post, children }: { post: Post; children?: ReactNode }) {
  const styles = useStyles();
  const handle = usePlan((plan) => plan.profile.get(post.profileId)?.handle ?? '');
  return (
    <View style={styles.byline}>
      <View aria-hidden style={styles.avatar}>
        <Typography variant="label" color="ink" allowFontScaling={false}>
          {/[a-z0-9]/i.exec(handle)?.[0].toUpperCase()}
        </Typography>
      </View>
      <View style={styles.handle}>
        <Typography variant="label" color="ink" numberOfLines={1}>
          {handle}
        </Typography>
        {children}
      </View>
    </View>
  );
}

const useStyles = themed((colors) =>
  StyleSheet.create({
    byline: { flexDirection: 'row', alignItems: 'center', gap: 10 },
    avatar: {
      width: 32,
      height: 32,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: 16,
      backgroundColor: colors.stone,
    },
    handle: { flex: 1 },
  }),
);
