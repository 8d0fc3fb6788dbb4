import { StyleSheet } from 'react-native';

import { Icon } from '@/components/Icon';
import { Tappable } from '@/components/Tappable';
import { nameOfText } from '@/lib/canvas/text';

import { nameOfLayer } from '../layerNames';
import type { Target } from './targets';
import { over } from './viewport';

function labelOf({ part, layer, cellIndex }: Target, isEmpty: boolean) {
  if (layer.kind === 'text') return `Text on the picture: ${nameOfText(layer)}`;
  if (cellIndex === undefined) return `${nameOfLayer(part.composition, layer)} on the picture`;
  return `Cell ${cellIndex + 1}${isEmpty ? ', empty' : ''}`;
}

interface Props {
  target: Target;
  scale: number;
  onPress: () => unknown;
}

/** Unseen over a layer, for taps, keys and screen readers. */
export function TargetButton({ target, scale, onPress }: Props) {
  const { layer, area, cellIndex, isSelected } = target;
  const isEmpty = layer.kind === 'photo' && !layer.photo;
  return (
    <Tappable
      // The second of two taps on a photo resets its crop.
      repeatable={cellIndex !== undefined && !isEmpty}
      aria-label={labelOf(target, isEmpty)}
      aria-pressed={isSelected}
      testID={cellIndex === undefined ? `target-${layer.id}` : `cell-${cellIndex}`}
      style={[
        over(area.box, scale),
        isEmpty && styles.empty,
        { transform: [{ rotate: `${area.angle ?? 0}deg` }] },
      ]}
      onPress={onPress}
    >
      {isEmpty && <Icon name="add" size={28} color="blue" />}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  empty: {
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: 'rgba(128, 128, 128, 0.16)',
  },
});
