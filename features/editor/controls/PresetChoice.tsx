import { StyleSheet, View } from 'react-native';

import { PictureChoice } from '@/components/PictureChoice';
import { SideScroller } from '@/components/SideScroller';
import { themed } from '@/components/theme';
import { Typography } from '@/components/Typography';
import { MediaImage } from '@/features/media/MediaImage';
import { photoMark } from '@/lib/canvas/crop';
import { FRAME_PRESETS, withFramePreset } from '@/lib/canvas/framePresets';
import { cellsOf, sizeOf } from '@/lib/canvas/placement';
import { isSame } from '@/lib/plan/isSame';

import { useEditing } from '../editing';
import { over } from '../stage/viewport';

const HEIGHT = 46;

export function PresetChoice() {
  const styles = useStyles();
  const { composition, pictures } = useEditing();
  return (
    <SideScroller label="Presets" role="radiogroup">
      {FRAME_PRESETS.map((preset) => {
        const framed = withFramePreset(composition, preset);
        const sample = { ...framed, layout: 'single', ratio: '4:5' as const };
        const [cell] = cellsOf(sample);
        const { width, height } = sizeOf(sample);
        const scale = HEIGHT / height;
        const { color, isBlurred } = sample.background;
        return (
          <PictureChoice
            key={preset.name}
            isChosen={isSame(framed, composition)}
            style={styles.choice}
            onPress={() => pictures.change((each) => withFramePreset(each, preset))}
          >
            <View
              aria-hidden
              style={[styles.card, { width: width * scale, backgroundColor: color }]}
            >
              {cell?.photo && isBlurred && (
                <MediaImage media={cell.photo.media} size="thumbnail" style={styles.backdrop} />
              )}
              {cell?.photo && (
                <MediaImage
                  media={cell.photo.media}
                  size="thumbnail"
                  style={over(photoMark(cell.photo, cell.box).clip, scale)}
                />
              )}
            </View>
            <Typography variant="small">{preset.name}</Typography>
          </PictureChoice>
        );
      })}
    </SideScroller>
  );
}

const useStyles = themed((colors) =>
  StyleSheet.create({
    choice: { minWidth: 60, paddingHorizontal: 4 },
    card: { height: HEIGHT, overflow: 'hidden', boxShadow: `0 0 0 1px ${colors.rule}` },
    backdrop: { position: 'absolute', inset: '-50%', opacity: 0.45 },
  }),
);
