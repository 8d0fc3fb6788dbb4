import Ionicons from '@expo/vector-icons/Ionicons';
import { useState } from 'react';
import { type LayoutChangeEvent, PixelRatio, StyleSheet, View } from 'react-native';

import { Sheet } from '@/components/Sheet';
import { Tappable } from '@/components/Tappable';
import { MAX_FONT_SCALE, Typography } from '@/components/Typography';
import type { ProfileColors } from '@/constants/profileColors';
import { Avatar } from '@/features/profiles/Avatar';
import { changeAvatar, saveProfile } from '@/features/profiles/profileActions';
import { ProfileForm } from '@/features/profiles/ProfileForm';
import type { Profile } from '@/lib/plan/records';

import {
  detailsOf,
  HEADER,
  type HeaderMeasures,
  LINE_HEIGHT,
  useHeaderMeasures,
} from './headerLayout';

const measuring =
  (name: keyof HeaderMeasures) =>
  ({ nativeEvent: { layout } }: LayoutChangeEvent) => {
    if (layout.width === 0) return;
    const fontScale = Math.min(PixelRatio.getFontScale(), MAX_FONT_SCALE);
    useHeaderMeasures.setState({
      fontScale,
      [name]: name === 'width' ? layout.width : layout.height,
    });
  };

interface Props {
  profile: Profile;
  postCount: number;
  colors: ProfileColors;
}

/** The top of the profile, as a visitor would see it. A tap on the photo or the words changes them. */
export function ProfileHeader({ profile, postCount, colors }: Props) {
  const [isEditing, setEditing] = useState(false);
  const ink = { color: colors.ink };
  return (
    <View testID="preview-header" style={styles.header} onLayout={measuring('width')}>
      <View style={styles.identity}>
        <Tappable
          aria-label={profile.avatar ? 'Change the profile photo' : 'Add a profile photo'}
          testID="profile-photo"
          onPress={() => changeAvatar(profile)}
        >
          <Avatar profile={profile} size={HEADER.avatar} colors={colors} />
        </Tappable>
        <Tappable
          accessibilityHint="Edits the name and bio"
          testID="edit-profile"
          style={styles.words}
          onPress={() => setEditing(true)}
        >
          <Typography
            variant="title"
            style={[styles.handle, ink]}
            onLayout={measuring('handleHeight')}
          >
            {profile.handle}
          </Typography>
          <Typography style={[styles.text, ink]} onLayout={measuring('detailsHeight')}>
            {detailsOf(profile, postCount)}
          </Typography>
          {!profile.bio && (
            <Ionicons
              aria-hidden
              name="create-outline"
              size={20}
              color={colors.secondary}
              style={styles.pencil}
            />
          )}
        </Tappable>
      </View>
      {!!profile.bio && (
        <Typography style={[styles.text, ink]} onLayout={measuring('bioHeight')}>
          {profile.bio}
        </Typography>
      )}
      <Sheet title="Edit profile" isOpen={isEditing} onClose={() => setEditing(false)}>
        <ProfileForm
          profile={profile}
          action="Save"
          onSave={(fields) => {
            setEditing(false);
            return saveProfile(profile.id, fields);
          }}
        />
      </Sheet>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { padding: HEADER.margin, gap: HEADER.bioGap },
  identity: { flexDirection: 'row', alignItems: 'center', gap: HEADER.gap },
  words: { flex: 1, justifyContent: 'center' },
  pencil: { position: 'absolute', right: 0, bottom: 0 },
  handle: {
    fontSize: HEADER.handleSize,
    lineHeight: HEADER.handleSize * LINE_HEIGHT,
    marginBottom: HEADER.lineGap,
  },
  text: { fontSize: HEADER.textSize, lineHeight: HEADER.textSize * LINE_HEIGHT },
});
