import { compact, uniq, zip } from 'es-toolkit';
import { useEffect, useRef } from 'react';
import { Platform, StyleSheet, useWindowDimensions, View } from 'react-native';

import { FieldError, InputBox } from '@/components/Field';
import { SideScroller } from '@/components/SideScroller';
import { Tappable } from '@/components/Tappable';
import { themed } from '@/components/theme';
import { Typography } from '@/components/Typography';
import { useResolved } from '@/components/useResolved';
import { useTypedValue } from '@/components/useTypedValue';
import { TOUCH_TARGET } from '@/constants/theme';
import type { Media } from '@/lib/canvas/composition';
import { paletteOf } from '@/lib/photo/tone';

import { readColor, rememberColor, SWATCHES, useRecentColors } from './colors';

const PHOTO_COLOR_COUNT = 9;
/** Latin letters and digits, whichever script the phone's keyboard is in. */
const HEX_KEYBOARD = Platform.select({
  ios: 'ascii-capable',
  android: 'visible-password',
} as const);

/** Each photo's strongest colour first, then each one's second, and so on. */
async function colorsOf(photos: Media[]) {
  const palettes = await Promise.all(photos.map((photo) => paletteOf(photo).catch(() => [])));
  return uniq(compact(zip(...palettes).flat())).slice(0, PHOTO_COLOR_COUNT);
}

interface Props {
  label: string;
  value: string;
  onChange: (color: string, run?: string) => void;
  /** Offers colours taken from these. */
  photos: Media[];
  /** Of the hex input. */
  testID?: string;
}

/** A colour by hex, or from swatches, recent colours and the photos' own. */
export function ColorField({ label, value, onChange, photos, testID }: Props) {
  const styles = useStyles();
  const scale = Math.min(useWindowDimensions().fontScale, 2);
  const chosen = useRef<string>(undefined);
  function choose(color: string, run?: string) {
    chosen.current = color;
    onChange(color, run);
  }
  const { input, error, forget } = useTypedValue({
    label,
    value,
    read: readColor,
    onChange: choose,
  });

  // Remembered on leaving, so that the swatches never move under a finger.
  useEffect(() => () => void (chosen.current && rememberColor(chosen.current)), []);

  const hashes = uniq(photos.map(({ sha256 }) => sha256)).sort();
  const photoColors = useResolved(hashes.join(), () => colorsOf(photos), []);
  const groups = [
    { title: 'Classic', swatches: Object.entries(SWATCHES).slice(0, 5) },
    { title: 'Recent', swatches: useRecentColors().map((color) => [color, `Recent ${color}`]) },
    { title: 'From photos', swatches: photoColors.map((color) => [color, `From photos ${color}`]) },
    { title: 'More', swatches: Object.entries(SWATCHES).slice(5) },
  ].filter(({ swatches }) => swatches.length > 0);

  return (
    <View style={styles.field}>
      <View style={styles.row}>
        <Typography variant="label" color="title" style={styles.label}>
          {label}
        </Typography>
        <View style={styles.value}>
          <View style={[styles.dot, { backgroundColor: value }]} />
          <InputBox
            {...input}
            testID={testID}
            keyboardType={HEX_KEYBOARD}
            autoCapitalize="none"
            autoCorrect={false}
            returnKeyType="done"
            selectTextOnFocus
            style={[styles.hex, { width: 100 * scale }]}
          />
        </View>
      </View>
      <FieldError message={error} />
      <SideScroller label={`${label} swatches`}>
        {groups.map(({ title, swatches }) => (
          <View key={title} style={styles.group}>
            {swatches.map(([color = '', name]) => (
              <Tappable
                key={color}
                role="radio"
                aria-label={name}
                aria-checked={color === value}
                style={styles.swatch}
                onPress={() => {
                  forget();
                  choose(color);
                }}
              >
                <View style={[styles.ring, color === value && styles.chosen]}>
                  <View style={[styles.dot, { backgroundColor: color }]} />
                </View>
              </Tappable>
            ))}
          </View>
        ))}
      </SideScroller>
    </View>
  );
}

const useStyles = themed((colors) =>
  StyleSheet.create({
    field: { gap: 2 },
    row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 8, rowGap: 4 },
    label: { flexGrow: 1, flexShrink: 1 },
    value: { flexDirection: 'row', alignItems: 'center', gap: 8 },
    hex: { minHeight: TOUCH_TARGET, paddingHorizontal: 0, textAlign: 'center' },
    group: { flexDirection: 'row', marginLeft: -8, marginRight: 12 },
    swatch: { alignItems: 'center', justifyContent: 'center' },
    ring: { padding: 2, borderRadius: 20, borderWidth: 2, borderColor: 'transparent' },
    chosen: { borderColor: colors.accent },
    dot: { width: 28, height: 28, borderRadius: 14, borderWidth: 1, borderColor: colors.rule },
  }),
);
