import { StyleSheet, View } from 'react-native';

import { themed } from '@/components/theme';
import { Typography } from '@/components/Typography';
import type { Post } from '@/lib/plan/records';
import { usePlan } from '@/lib/storage/planStore';

/** Whose post it is, as a feed says above the picture. */
export function PostByline({ post }: { post: Post }) {
  const styles = useStyles();
  const handle = usePlan((plan) => plan.profile.get(post.profileId)?.handle ?? '');
  return (
    <View style={styles.byline}>
      <View aria-hidden style={styles.avatar}>
        <Typography variant="label" color="ink" allowFontScaling={false}>
          {/[a-z0-9]/i.exec(handle)?.[0].toUpperCase()}
        </Typography>
      </View>
      <Typography variant="label" color="ink" numberOfLines={1} style={styles.handle}>
        {handle}
      </Typography>
    </View>
  );
}

const useStyles = themed((colors) =>
  StyleSheet.create({
    byline: { flexDirection: 'row', alignItems: 'center', gap: 10, marginTop: -8 },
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
