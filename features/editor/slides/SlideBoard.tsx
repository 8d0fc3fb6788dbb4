import { useEffect, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';

import { IconButton } from '@/components/IconButton';
import { Tappable } from '@/components/Tappable';
import { themed } from '@/components/theme';
import { Typography } from '@/components/Typography';
import { MediaImage } from '@/features/media/MediaImage';
import { photosOf } from '@/lib/canvas/layers';
import { layoutOf } from '@/lib/canvas/layouts';
import { slideCountOf } from '@/lib/canvas/placement';
import { type DraftPart, slidesIn } from '@/lib/plan/draft';

import { boardOf, cornerOf } from './board';
import { SortableCell } from './SortableCell';

interface Props {
  parts: readonly DraftPart[];
  selectedKey: string;
  onSelect: (key: string) => void;
  onMove: (key: string, index: number) => void;
  onAdd: () => unknown;
}

/** The carousel's slides in order: tap one to go to it, hold one to move it. */
export function SlideBoard({ parts, selectedKey, onSelect, onMove, onAdd }: Props) {
  const styles = useStyles();
  const [width, setWidth] = useState(350);
  const board = useMemo(() => boardOf(width, parts.length + 1), [width, parts.length]);
  const order = useSharedValue(parts.map(({ key }) => key));
  useEffect(() => order.set(parts.map(({ key }) => key)), [parts, order]);
  const end = cornerOf(board, parts.length);

  return (
    <View
      style={{ height: end.y + board.cell.height }}
      onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setWidth(layout.width)}
    >
      {parts.map(({ key, composition }, index) => {
        const [first, count] = [slidesIn(parts.slice(0, index)) + 1, slideCountOf(composition)];
        const numbers = count > 1 ? `${first}–${first + count - 1}` : `${first}`;
        const [photo] = photosOf(composition);
        const isSelected = key === selectedKey;
        return (
          <SortableCell
            key={key}
            id={key}
            index={index}
            board={board}
            order={order}
            onDrop={onMove}
          >
            <Tappable
              role="radio"
              aria-checked={isSelected}
              aria-label={`Slide ${numbers}, ${layoutOf(composition).label}`}
              testID={`carousel-slide-${index}`}
              style={board.cell}
              onPress={() => onSelect(key)}
            >
              <View style={[styles.picture, { backgroundColor: composition.background.color }]}>
                {photo && <MediaImage media={photo.media} size="thumbnail" style={board.cell} />}
              </View>
              {isSelected && <View style={styles.ring} />}
              <View style={styles.badge}>
                <Typography variant="small" color="onCharcoal" maxFontSizeMultiplier={1.2}>
                  {numbers}
                </Typography>
              </View>
            </Tappable>
          </SortableCell>
        );
      })}
      <IconButton
        icon="add"
        label="Add slides"
        testID="carousel-add"
        style={[styles.add, board.cell, { left: end.x, top: end.y }]}
        onPress={onAdd}
      />
    </View>
  );
}

const useStyles = themed((colors) =>
  StyleSheet.create({
    ring: {
      position: 'absolute',
      inset: -3,
      borderRadius: 11,
      borderWidth: 2,
      borderColor: colors.accent,
    },
    picture: { flex: 1, borderRadius: 8, overflow: 'hidden', pointerEvents: 'none' },
    badge: {
      position: 'absolute',
      left: 3,
      bottom: 3,
      paddingHorizontal: 5,
      borderRadius: 8,
      backgroundColor: colors.charcoal,
    },
    add: { position: 'absolute', borderRadius: 8, backgroundColor: colors.stone },
  }),
);
