import { capitalize } from 'es-toolkit';
import { StyleSheet } from 'react-native';

import { PictureChoice } from '@/components/PictureChoice';
import { SideScroller } from '@/components/SideScroller';
import { SliderField } from '@/components/SliderField';
import { themed } from '@/components/theme';
import { Typography } from '@/components/Typography';
import { adjustedBy, type Preset } from '@/lib/canvas/adjust';
import { type Photo, plainComposition, PRESET_NAMES, UNCROPPED } from '@/lib/canvas/composition';

import { PaintedTile } from './PaintedTile';

const SWATCH = { width: 54, height: 44 };
const SWATCH_PIXELS = { width: 162, height: 216 };
const FULL = 100;

interface Props {
  /** Each preset is shown on it. */
  photo: Photo | undefined;
  /** Null is None, and undefined is no choice yet. */
  value: Preset | null | undefined;
  onSlide: (preset: Preset) => void;
  onChange: (preset: Preset | null, run?: string) => void;
}

/** The presets, and the strength of the one that is chosen. */
export function ColourPresets({ photo, value, onSlide, onChange }: Props) {
  const styles = useStyles();
  const { quarterTurns = 0, flipped = false } = photo?.crop ?? {};
  const whole = photo && { ...photo, crop: { ...UNCROPPED, quarterTurns, flipped } };
  return (
    <>
      <SideScroller label="Colour presets" role="radiogroup">
        {[undefined, ...PRESET_NAMES].map((name) => {
          const preset = name && { name, strength: FULL };
          const isChosen = name ? value?.name === name : value === null;
          return (
            <PictureChoice
              key={name ?? 'none'}
              testID={`preset-${name ?? 'none'}`}
              isChosen={isChosen}
              style={styles.choice}
              onPress={() => isChosen || onChange(preset ?? null)}
            >
              {whole && (
                <PaintedTile
                  composition={plainComposition(adjustedBy({ preset })(whole))}
                  size={SWATCH_PIXELS}
                  style={styles.swatch}
                />
              )}
              <Typography variant="small" maxFontSizeMultiplier={1.3}>
                {capitalize(name ?? 'none')}
              </Typography>
            </PictureChoice>
          );
        })}
      </SideScroller>
      {value && (
        <SliderField
          label="Strength"
          testID="preset-strength"
          unit="%"
          range={{ min: 0, max: FULL }}
          value={value.strength}
          onSlide={(strength) => onSlide({ ...value, strength })}
          onChange={(strength, run) => onChange({ ...value, strength }, run)}
        />
      )}
    </>
  );
}

const useStyles = themed((colors) =>
  StyleSheet.create({
    choice: { gap: 1, paddingHorizontal: 3, paddingTop: 3, paddingBottom: 1, marginHorizontal: -2 },
    swatch: { ...SWATCH, borderRadius: 8, overflow: 'hidden', backgroundColor: colors.stone },
  }),
);
