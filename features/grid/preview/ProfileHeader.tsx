import Ionicons from '@expo/vector-icons/Ionicons';
import { StyleSheet, View } from 'react-native';

import { Typography } from '@/components/Typography';
import { countOf } from '@/components/wording';
import type { ProfileColors } from '@/constants/profileColors';
import type { Profile } from '@/lib/plan/records';

import { initialOf } from './profileScene';

const TABS = ['grid', 'play-circle-outline', 'person-circle-outline'] as const;

interface Props {
  profile: Profile;
  postCount: number;
  colors: ProfileColors;
}

/** The top of the profile, as a visitor would see it. */
export function ProfileHeader({ profile, postCount, colors }: Props) {
  const ink = { color: colors.ink };
  return (
    <View testID="preview-header">
      <View style={styles.identity}>
        <View aria-hidden style={[styles.ring, { borderColor: colors.fill }]}>
          <View style={[styles.avatar, { backgroundColor: colors.fill }]}>
            <Typography variant="display" allowFontScaling={false} style={[styles.initial, ink]}>
              {initialOf(profile)}
            </Typography>
          </View>
        </View>
        <View style={styles.words}>
          <Typography variant="title" style={ink}>
            {profile.handle}
          </Typography>
          {!!profile.displayName && <Typography style={ink}>{profile.displayName}</Typography>}
          <Typography style={{ color: colors.secondary }}>{countOf(postCount, 'post')}</Typography>
        </View>
      </View>
      <View aria-hidden style={styles.tabs}>
        {TABS.map((name, index) => (
          <View
            key={name}
            style={[styles.tab, { borderColor: index === 0 ? colors.ink : colors.page }]}
          >
            <Ionicons
              name={name}
              size={index ? 26 : 22}
              color={index ? colors.secondary : colors.ink}
            />
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  identity: { flexDirection: 'row', alignItems: 'center', gap: 20, padding: 16, paddingBottom: 8 },
  ring: { padding: 3, borderWidth: 2, borderRadius: 45 },
  avatar: {
    width: 78,
    height: 78,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 39,
  },
  initial: { fontSize: 32, lineHeight: 40 },
  words: { flex: 1, gap: 1 },
  tabs: { flexDirection: 'row', justifyContent: 'space-around', marginBottom: 1 },
  tab: {
    width: 64,
    height: 44,
    alignItems: 'center',
    justifyContent: 'center',
    borderBottomWidth: 2,
  },
});
