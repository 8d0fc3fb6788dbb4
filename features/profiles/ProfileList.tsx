import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { Tappable } from '@/components/Tappable';
import { themed } from '@/components/theme';
import { Typography } from '@/components/Typography';
import { countOf } from '@/components/wording';
import { MAX_PROFILES } from '@/constants/limits';
import { postCountOf, profilesOf } from '@/lib/plan/queries';
import type { Profile } from '@/lib/plan/records';
import { useActiveProfile } from '@/lib/storage/activeProfile';
import { usePlan } from '@/lib/storage/planStore';

interface Actions {
  onChoose: (profile: Profile) => unknown;
  onRename: (profile: Profile) => unknown;
  onDelete: (profile: Profile) => unknown;
}

export function ProfileList({ onAdd, ...actions }: Actions & { onAdd: () => void }) {
  const profiles = usePlan(profilesOf);
  return (
    <>
      <View>
        {profiles.map((profile) => (
          <ProfileRow key={profile.id} profile={profile} {...actions} />
        ))}
      </View>
      {profiles.length < MAX_PROFILES ? (
        <Button
          label="Add profile"
          icon="add"
          kind="secondary"
          testID="profile-add"
          onPress={onAdd}
        />
      ) : (
        <Typography variant="note" color="secondary" centered>
          You can plan up to {MAX_PROFILES} profiles. Delete one to add another.
        </Typography>
      )}
    </>
  );
}

function ProfileRow({ profile, onChoose, onRename, onDelete }: Actions & { profile: Profile }) {
  const styles = useStyles();
  const { id, handle, displayName } = profile;
  const isActive = useActiveProfile()?.id === id;
  const posts = countOf(
    usePlan((plan) => postCountOf(plan, id)),
    'post',
  );
  return (
    <View style={styles.row}>
      <Tappable
        testID="profile-row"
        aria-label={`${handle}, ${posts}${isActive ? ', current profile' : ''}`}
        style={styles.choice}
        onPress={() => onChoose(profile)}
      >
        <View style={[styles.avatar, isActive && styles.activeAvatar]}>
          {isActive ? (
            <Icon name="checkmark" size={20} color="onCharcoal" />
          ) : (
            <Typography variant="heading" color="ink" maxFontSizeMultiplier={1.2}>
              {/[a-z0-9]/i.exec(handle)?.[0].toUpperCase()}
            </Typography>
          )}
        </View>
        <View style={styles.words}>
          <Typography variant="heading" color="ink" numberOfLines={1} ellipsizeMode="middle">
            {handle}
          </Typography>
          <Typography variant="note" color="secondary">
            {displayName ? `${posts} · ${displayName}` : posts}
          </Typography>
        </View>
      </Tappable>
      <IconButton
        icon="create-outline"
        color="secondary"
        label={`Rename ${handle}`}
        onPress={() => onRename(profile)}
      />
      <IconButton
        icon="trash-outline"
        color="secondary"
        label={`Delete ${handle}`}
        onPress={() => onDelete(profile)}
      />
    </View>
  );
}

const useStyles = themed((colors) =>
  StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', marginRight: -10 },
    choice: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: 8 },
    avatar: {
      width: 44,
      height: 44,
      borderRadius: 22,
      alignItems: 'center',
      justifyContent: 'center',
      backgroundColor: colors.stone,
    },
    activeAvatar: { backgroundColor: colors.charcoal },
    words: { flex: 1 },
  }),
);
