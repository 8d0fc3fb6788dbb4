import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { Sheet } from '@/components/Sheet';
import { Tappable } from '@/components/Tappable';
import { Typography } from '@/components/Typography';
import type { ProfileFields } from '@/lib/plan/profileEdits';
import type { Profile } from '@/lib/plan/records';
import { switchProfile, useActiveProfile } from '@/lib/storage/activeProfile';

import {
  confirmDeletion,
  createProfile,
  deleteProfileForGood,
  saveProfile,
} from './profileActions';
import { ProfileForm } from './ProfileForm';
import { ProfileList } from './ProfileList';

const TITLES = { list: 'Profiles', add: 'Add a profile', rename: 'Edit profile' };

type Page = { name: 'list' | 'add'; profile?: undefined } | { name: 'rename'; profile: Profile };

/** The Grid header's handle, and the sheet of profiles that it opens. */
export function ProfileSwitcher() {
  const handle = useActiveProfile()?.handle;
  const [page, setPage] = useState<Page | null>(null);
  const close = () => setPage(null);
  const showList = () => setPage({ name: 'list' });

  function choose({ id }: Profile) {
    close();
    return switchProfile(id);
  }

  function save(fields: ProfileFields) {
    if (page?.profile) {
      showList();
      return saveProfile(page.profile.id, fields);
    }
    const created = createProfile(fields);
    close();
    return created;
  }

  async function remove(profile: Profile) {
    if (await confirmDeletion(profile)) await deleteProfileForGood(profile.id);
  }

  return (
    <>
      <Tappable
        testID="profile-switcher"
        aria-label={`${handle}, switch profile`}
        style={styles.button}
        onPress={showList}
      >
        <Typography variant="title" color="ink" numberOfLines={1} style={styles.handle}>
          {handle}
        </Typography>
        <Icon name="chevron-down" size={16} />
      </Tappable>
      <Sheet title={TITLES[page?.name ?? 'list']} isOpen={page !== null} onClose={close}>
        {page?.name === 'list' ? (
          <ProfileList
            onChoose={choose}
            onAdd={() => setPage({ name: 'add' })}
            onRename={(profile) => setPage({ name: 'rename', profile })}
            onDelete={remove}
          />
        ) : (
          <>
            <ProfileForm profile={page?.profile} action="Save" onSave={save} />
            <Button label="Cancel" kind="quiet" compact onPress={showList} />
          </>
        )}
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  button: { flexDirection: 'row', alignItems: 'center', gap: 4, flexShrink: 1 },
  handle: { flexShrink: 1 },
});
