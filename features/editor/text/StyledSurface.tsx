import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { Tappable } from '@/components/Tappable';
import { themed } from '@/components/theme';
import { sizeOf } from '@/lib/canvas/geometry';
import type { Styled } from '@/lib/plan/look';

import { type Draft, useSettled } from '../draft';
import { Marks, over } from '../Marks';
import { PhotoSurface } from '../PhotoSurface';
import type { Grips } from '../surfaceGesture';
import { TileGuide } from '../TileGuide';
import { nameOfLayer } from './textLayers';
import { type TextEditing, touchBox } from './useTextEditing';

interface Props<Picture> extends Omit<Grips, 'grab'> {
  picture: Draft<Picture>;
  text: TextEditing;
  width: number;
  /** Marks that lie under those of the text. */
  children?: ReactNode;
}

/** A picture whose text can be tapped, dragged and pinched. */
export function StyledSurface<Picture extends Styled>(props: Props<Picture>) {
  const { text, children, ...surface } = props;
  const styles = useStyles();
  const size = sizeOf(useSettled(surface.picture));
  const scale = surface.width / size.width;
  const { snapLines } = text;
  const upright = useAnimatedStyle(() => {
    const { x } = snapLines.get();
    return { opacity: x ? 1 : 0, transform: [{ translateX: (x ?? 0) * scale }] };
  });
  const level = useAnimatedStyle(() => {
    const { y } = snapLines.get();
    return { opacity: y ? 1 : 0, transform: [{ translateY: (y ?? 0) * scale }] };
  });

  return (
    <PhotoSurface {...surface} grab={(point, isPinch) => text.grab(point, scale, isPinch)}>
      <Marks draft={surface.picture}>
        {children}
        {text.texts.map(({ layer, box }) => (
          <Tappable
            key={layer.id}
            aria-label={`Text on the picture: ${nameOfLayer(layer)}`}
            style={[
              over(touchBox(box, scale), scale),
              text.isOpen && layer === text.selected && styles.selected,
            ]}
            onPress={() => text.select(layer.id)}
          />
        ))}
      </Marks>
      <TileGuide size={size} width={surface.width} />
      <Animated.View style={[styles.line, styles.upright, upright]} />
      <Animated.View style={[styles.line, styles.level, level]} />
    </PhotoSurface>
  );
}

const useStyles = themed((colors) =>
  StyleSheet.create({
    selected: {
      borderRadius: 4,
      outlineWidth: 1.5,
      outlineOffset: 3,
      outlineStyle: 'solid',
      outlineColor: colors.blue,
    },
    line: {
      position: 'absolute',
      left: 0,
      top: 0,
      backgroundColor: colors.coral,
      pointerEvents: 'none',
    },
    upright: { width: 1, bottom: 0 },
    level: { height: 1, right: 0 },
  }),
);
