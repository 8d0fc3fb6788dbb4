import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Typography } from '@/components/Typography';
import { Avatar } from '@/features/profiles/Avatar';
import type { Post } from '@/lib/plan/records';
import { usePlan } from '@/lib/storage/planStore';

/** Whose post it is, as a feed says above the picture. `children` go under the handle. */
export function PostByline({ post, children }: { post: Post; children?: ReactNode }) {
  const profile = usePlan((plan) => plan.profile.get(post.profileId));
  return (
    <View style={styles.byline}>
      {profile && <Avatar profile={profile} size={32} />}
      <View style={styles.handle}>
        <Typography variant="label" color="ink" numberOfLines={1}>
          {profile?.handle}
        </Typography>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  byline: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  handle: { flex: 1 },
});
