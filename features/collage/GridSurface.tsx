import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';

import { Icon } from '@/components/Icon';
import { Tappable } from '@/components/Tappable';
import { themed } from '@/components/theme';
import { SLIDE_WIDTH } from '@/constants/instagram';
import { RADIUS } from '@/constants/theme';
import { type Draft, useSettled } from '@/features/editor/draft';
import { over } from '@/features/editor/Marks';
import { boxIndexAt, type Drag, isEndOfDrag } from '@/features/editor/surfaceGesture';
import { StyledSurface } from '@/features/editor/text/StyledSurface';
import type { TextEditing } from '@/features/editor/text/useTextEditing';
import { MediaImage } from '@/features/media/MediaImage';
import { feelLift, feelSnap } from '@/lib/device/haptics';
import { photoBoxes, type Point } from '@/lib/canvas/geometry';
import type { GridComposition, Media } from '@/lib/canvas/composition';

import { withSwap } from './gridEdits';

const LIFTED_SIZE = 84;

interface Props {
  picture: Draft<GridComposition>;
  text: TextEditing;
  width: number;
  selected?: number;
  onSelect: (cell: number) => void;
  onTap: (cell: number) => unknown;
}

/** The grid post, with cells to tap, and to swap by a long press and a drag. */
export function GridSurface({ picture, text, width, selected, onSelect, onTap }: Props) {
  const styles = useStyles();
  const grid = useSettled(picture);
  const boxes = photoBoxes(grid);
  const scale = width / SLIDE_WIDTH;
  const [lifted, setLifted] = useState<Media>();
  const carry = useSharedValue({ x: 0, y: 0, target: boxes[0] });

  const liftedStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: carry.get().x * scale }, { translateY: carry.get().y * scale }],
  }));
  const targetStyle = useAnimatedStyle(() => over(carry.get().target, scale));

  function swap(from: number, to: number) {
    picture.change((current) => withSwap(current, from, to));
    onSelect(to);
  }

  function hold(start: Point): Drag | undefined {
    const from = boxIndexAt(grid, start);
    const photo = grid.cells[from];
    if (!photo) return undefined;
    const finger = { ...start };
    let to = from;
    function move(dx: number, dy: number) {
      finger.x += dx;
      finger.y += dy;
      // In a gutter or off the picture, letting go changes nothing.
      const under = boxIndexAt(grid, finger);
      if (under >= 0 && under !== to) feelSnap();
      to = under < 0 ? from : under;
      carry.set({ ...finger, target: boxes[to] ?? boxes[0] });
    }
    move(0, 0);
    feelLift();
    setLifted(photo.media);
    return {
      move,
      end() {
        setLifted(undefined);
        swap(from, to);
      },
    };
  }

  return (
    <>
      <StyledSurface
        {...{ picture, text, width, hold }}
        onMoved={(cell) => grid.cells[cell] && onSelect(cell)}
      >
        {boxes.map((box, cell) => (
          <Tappable
            key={cell}
            testID={`cell-${cell}`}
            aria-label={`Cell ${cell + 1}${grid.cells[cell] ? '' : ', empty'}`}
            accessibilityActions={[{ name: 'swap', label: 'Swap with the next cell' }]}
            onAccessibilityAction={() => swap(cell, (cell + 1) % boxes.length)}
            style={[
              over(box, scale),
              { borderRadius: grid.radiusPx * scale },
              !grid.cells[cell] && styles.empty,
              cell === selected && !lifted && styles.selected,
            ]}
            onPress={() => isEndOfDrag() || onTap(cell)}
          >
            {!grid.cells[cell] && (
              <View style={styles.plus}>
                <Icon name="add" size={20} />
              </View>
            )}
          </Tappable>
        ))}
      </StyledSurface>
      {lifted && (
        <View style={styles.carried}>
          <Animated.View style={[styles.selected, targetStyle]} />
          <Animated.View testID="lifted-cell" style={[styles.lifted, liftedStyle]}>
            <MediaImage media={lifted} size="thumbnail" contentFit="cover" style={styles.photo} />
          </Animated.View>
        </View>
      )}
    </>
  );
}

const useStyles = themed((colors) =>
  StyleSheet.create({
    empty: {
      alignItems: 'center',
      justifyContent: 'center',
      borderWidth: 1,
      borderColor: colors.rule,
    },
    plus: { padding: 6, borderRadius: 16, backgroundColor: colors.stone },
    selected: { borderWidth: 2, borderColor: colors.blue },
    carried: { position: 'absolute', inset: 0, pointerEvents: 'none' },
    lifted: {
      position: 'absolute',
      left: -LIFTED_SIZE / 2,
      top: -LIFTED_SIZE / 2,
      borderRadius: RADIUS,
      boxShadow: `0 6px 16px ${colors.scrim}`,
    },
    photo: { width: LIFTED_SIZE, height: LIFTED_SIZE, borderRadius: RADIUS },
  }),
);
