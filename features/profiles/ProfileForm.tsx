import { type ReactNode, useState } from 'react';
import { z } from 'zod';

import { Button } from '@/components/Button';
import { Field } from '@/components/Field';
import { type ProfileFields, profileFormSchema } from '@/lib/plan/profileEdits';
import type { Profile } from '@/lib/plan/records';
import { currentPlan } from '@/lib/storage/planStore';

interface Props {
  /** The profile being edited. Only then is a bio asked for. */
  profile?: Profile;
  action: string;
  onSave: (fields: ProfileFields) => unknown;
  /** Shown between the fields and the button. */
  children?: ReactNode;
}

export function ProfileForm({ profile, action, onSave, children }: Props) {
  const [handle, setHandle] = useState(profile?.handle ?? '');
  const [displayName, setDisplayName] = useState(profile?.displayName ?? '');
  const [bio, setBio] = useState(profile?.bio ?? '');
  const [wasRefused, setWasRefused] = useState(false);

  const check = () =>
    profileFormSchema(currentPlan(), profile?.id).safeParse({ handle, displayName, bio });
  const error = wasRefused ? check().error : undefined;
  const errors = error && z.flattenError(error).fieldErrors;

  function save() {
    const { success, data } = check();
    setWasRefused(!success);
    return success && onSave(data);
  }

  return (
    <>
      <Field
        label="Handle"
        testID="handle-input"
        placeholder="your.handle"
        autoCapitalize="none"
        autoCorrect={false}
        autoComplete="off"
        value={handle}
        onChangeText={setHandle}
        onSubmitEditing={save}
        error={errors?.handle?.[0]}
      />
      <Field
        label="Display name (optional)"
        testID="display-name-input"
        value={displayName}
        onChangeText={setDisplayName}
        onSubmitEditing={save}
        error={errors?.displayName?.[0]}
      />
      {profile && (
        <Field
          label="Bio (optional)"
          testID="bio-input"
          multiline
          value={bio}
          onChangeText={setBio}
          error={errors?.bio?.[0]}
        />
      )}
      {children}
      <Button label={action} testID="profile-save" onPress={save} />
    </>
  );
}
