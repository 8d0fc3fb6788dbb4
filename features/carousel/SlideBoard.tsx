import { useEffect, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';

import { IconButton } from '@/components/IconButton';
import { Tappable } from '@/components/Tappable';
import { themed } from '@/components/theme';
import { Typography } from '@/components/Typography';
import { editorOfPart, EDITORS } from '@/features/post/editors';
import type { Ratio } from '@/lib/canvas/composition';

import { boardOf, cornerOf } from './board';
import { type Item, slideNumbersOf } from './carouselDraft';
import { SlideThumbnail } from './SlideThumbnail';
import { SortableCell } from './SortableCell';

interface Props {
  items: readonly Item[];
  ratio: Ratio;
  selectedKey: string;
  onSelect: (key: string) => void;
  onMove: (key: string, index: number) => void;
  onAdd: () => unknown;
}

/** The carousel's slides in order: tap one to crop it, hold one to move it. */
export function SlideBoard({ items, ratio, selectedKey, onSelect, onMove, onAdd }: Props) {
  const styles = useStyles();
  const [width, setWidth] = useState(350);
  const board = useMemo(() => boardOf(width, items.length + 1), [width, items.length]);
  const order = useSharedValue(items.map(({ key }) => key));
  useEffect(() => order.set(items.map(({ key }) => key)), [items, order]);
  const end = cornerOf(board, items.length);

  return (
    <View
      style={{ height: end.y + board.cell.height }}
      onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setWidth(layout.width)}
    >
      {items.map((item, index) => {
        const { key, part } = item;
        const numbers = slideNumbersOf(items, index);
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
              aria-label={`Slide ${numbers}, ${EDITORS[editorOfPart(part.composition)].type}`}
              testID={`carousel-slide-${index}`}
              style={board.cell}
              onPress={() => onSelect(key)}
            >
              <View style={styles.picture}>
                <SlideThumbnail item={item} ratio={ratio} side={board.cell.width} />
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
