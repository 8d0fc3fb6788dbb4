import { StyleSheet } from 'react-native';

import { Chip } from '@/components/Chip';
import { PictureChoice } from '@/features/editor/PictureChoice';
import { Shelf } from '@/features/editor/Shelf';
import { MediaImage } from '@/features/media/MediaImage';
import type { FrameComposition } from '@/lib/canvas/composition';

interface Props {
  frames: FrameComposition[];
  index: number;
  onSelect: (index: number) => void;
  onAdd: () => unknown;
}

/** The photos being framed together. */
export function PhotoStrip({ frames, index, onSelect, onAdd }: Props) {
  return (
    <Shelf label="Photos">
      {frames.length > 1 &&
        frames.map(({ photo }, at) => (
          <PictureChoice
            key={at}
            aria-label={`Photo ${at + 1}`}
            isChosen={at === index}
            style={styles.choice}
            onPress={() => onSelect(at)}
          >
            <MediaImage media={photo.media} size="thumbnail" style={styles.photo} />
          </PictureChoice>
        ))}
      <Chip label="Frame more photos" icon="add" testID="frame-more" onPress={onAdd} />
    </Shelf>
  );
}

const styles = StyleSheet.create({
  choice: { paddingVertical: 2, paddingHorizontal: 2 },
  photo: { width: 40, height: 40, borderRadius: 9 },
});
