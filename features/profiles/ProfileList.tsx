import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { Tappable } from '@/components/Tappable';
import { Typography } from '@/components/Typography';
import { countOf } from '@/components/wording';
import { MAX_PROFILES } from '@/constants/limits';
import { postCountOf, profilesOf } from '@/lib/plan/queries';
import type { Profile } from '@/lib/plan/records';
import { useActiveProfile } from '@/lib/storage/activeProfile';
import { usePlan } from '@/lib/storage/planStore';

import { Avatar } from './Avatar';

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
        <Avatar profile={profile} size={44} />
        <View style={styles.words}>
          <Typography variant="heading" color="ink" numberOfLines={1} ellipsizeMode="middle">
            {handle}
          </Typography>
          <Typography variant="note" color="secondary">
            {displayName ? `${posts} · ${displayName}` : posts}
          </Typography>
        </View>
        {isActive && <Icon name="checkmark" size={20} color="accent" />}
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

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', marginRight: -10 },
  choice: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: 8 },
  words: { flex: 1 },
});
