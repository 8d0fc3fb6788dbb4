import { StyleSheet, View } from 'react-native';

import { themed } from '@/components/theme';
import { Typography } from '@/components/Typography';
import { isSame } from '@/features/editor/draft';
import { over } from '@/features/editor/Marks';
import { PictureChoice } from '@/features/editor/PictureChoice';
import { Shelf } from '@/features/editor/Shelf';
import { MediaImage } from '@/features/media/MediaImage';
import { overlapOf, photoBoxes, placePhoto, sizeOf } from '@/lib/canvas/geometry';
import type { FrameComposition } from '@/lib/canvas/composition';

import { type Preset, PRESETS, withPreset } from './presets';

const SCALE = 1 / 27;

interface Props {
  frame: FrameComposition;
  onChange: (preset: Preset) => void;
}

export function PresetChoice({ frame, onChange }: Props) {
  const styles = useStyles();
  const { media } = frame.photo;
  const { width, height } = sizeOf(frame);
  return (
    <Shelf label="Presets">
      {PRESETS.map((preset) => {
        const sample = withPreset(frame, preset);
        const [box] = photoBoxes(sample);
        const shown = overlapOf(placePhoto(sample.photo, box), box);
        const card = {
          width: width * SCALE,
          height: height * SCALE,
          backgroundColor: sample.bgColor,
        };
        return (
          <PictureChoice
            key={preset.name}
            isChosen={isSame(sample, frame)}
            style={styles.choice}
            onPress={() => onChange(preset)}
          >
            <View aria-hidden style={[styles.card, card]}>
              {sample.bgBlur && (
                <MediaImage media={media} size="thumbnail" style={styles.backdrop} />
              )}
              <MediaImage media={media} size="thumbnail" style={over(shown, SCALE)} />
            </View>
            <Typography variant="small">{preset.name}</Typography>
          </PictureChoice>
        );
      })}
    </Shelf>
  );
}

const useStyles = themed((colors) =>
  StyleSheet.create({
    choice: { minWidth: 60, paddingHorizontal: 4 },
    card: { overflow: 'hidden', boxShadow: `0 0 0 1px ${colors.rule}` },
    backdrop: { position: 'absolute', inset: '-50%', opacity: 0.45 },
  }),
);
