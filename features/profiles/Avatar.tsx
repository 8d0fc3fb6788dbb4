import { StyleSheet, View } from 'react-native';

import { usePalette } from '@/components/theme';
import { Typography } from '@/components/Typography';
import { MediaImage } from '@/features/media/MediaImage';
import type { Profile } from '@/lib/plan/records';

/** The size of the initial, as a share of the avatar's. */
export const INITIAL_SHARE = 0.4;

export const initialOf = ({ handle }: Profile) =>
  (/[a-z0-9]/i.exec(handle)?.[0] ?? '@').toUpperCase();

interface Props {
  profile: Profile;
  size: number;
  colors?: { fill: string; ink: string };
}

/** A profile's photo, or else its initial. */
export function Avatar({ profile, size, colors }: Props) {
  const palette = usePalette();
  const { fill, ink } = colors ?? { fill: palette.stone, ink: palette.ink };
  const disc = { width: size, height: size, borderRadius: size / 2, backgroundColor: fill };
  const initial = { fontSize: size * INITIAL_SHARE, lineHeight: size / 2, color: ink };
  return (
    <View aria-hidden style={[styles.avatar, disc]}>
      {profile.avatar ? (
        <MediaImage media={profile.avatar} size="full" style={disc} />
      ) : (
        <Typography variant="heading" allowFontScaling={false} style={initial}>
          {initialOf(profile)}
        </Typography>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
