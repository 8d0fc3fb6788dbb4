import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { NumberField } from '@/components/NumberField';
import type { Layer } from '@/lib/canvas/composition';
import { centreOf, type Rect, rectAround } from '@/lib/canvas/geometry';
import { sizeOf } from '@/lib/canvas/placement';
import { LAYER_PX, type Move, moved, poseOfText } from '@/lib/canvas/pose';
import { isSame } from '@/lib/plan/isSame';

import { LayerActions } from '../controls/LayerActions';
import { useEditing } from '../editing';

const ANGLES = { min: -360, max: 360 };
const SIZES = { min: 1, max: LAYER_PX.max };

/** What a gesture does, by numbers. They are pixels of the export, from the first slide's corner. */
export function PlacePanel() {
  const { layer } = useEditing();
  if (!layer) return null;
  return (
    <>
      {!layer.isLocked && <PoseFields key={layer.id} layer={layer} />}
      <LayerActions layer={layer} />
    </>
  );
}

function PoseFields({ layer }: { layer: Layer }) {
  const { part, composition, editableLayer, blockOf } = useEditing();
  const [typedOn, setTypedOn] = useState<{ run: string; layer: Layer; box: Rect; made: Layer }>();
  const box =
    layer.kind === 'text' ? poseOfText(layer, blockOf(part.key, layer.id)).box : layer.box;
  if (!box) return null;
  const canvas = sizeOf(composition);
  const centre = centreOf(box);
  const angle = layer.angle ?? 0;

  /** A keystroke starts from the layer as it was before the typing, so "5" on the way to "500" costs nothing. */
  const typing =
    (edit: (from: Layer, box: Rect, value: number) => Layer) => (value: number, run: string) => {
      const from =
        typedOn?.run === run && isSame(typedOn.made, layer) ? typedOn : { run, layer, box };
      const made = edit(from.layer, from.box, value);
      setTypedOn({ ...from, made });
      editableLayer(layer).change(() => made, run);
    };
  const moving = (move: (value: number, from: Rect) => Partial<Move>) =>
    typing((from, own, value) =>
      moved(from, { box: own }, { centre: centreOf(own), scale: 1, angle, ...move(value, own) }),
    );

  return (
    <View style={styles.fields}>
      <NumberField
        label="X"
        testID="layer-x"
        range={{ min: -canvas.width, max: 2 * canvas.width }}
        value={Math.round(centre.x)}
        onChange={moving((x) => ({ centre: { ...centre, x } }))}
      />
      <NumberField
        label="Y"
        testID="layer-y"
        range={{ min: -canvas.height, max: 2 * canvas.height }}
        value={Math.round(centre.y)}
        onChange={moving((y) => ({ centre: { ...centre, y } }))}
      />
      <NumberField
        label="Width"
        testID="layer-width"
        range={SIZES}
        value={Math.round(box.width)}
        isInexact={layer.kind === 'text'}
        onChange={moving((width, from) => ({ scale: width / (from.width || width) }))}
      />
      {layer.kind !== 'text' && (
        <NumberField
          label="Height"
          testID="layer-height"
          range={SIZES}
          value={Math.round(box.height)}
          onChange={typing((from, own, height) => ({
            ...from,
            box: rectAround(centre, { ...own, height }),
          }))}
        />
      )}
      <NumberField
        label="Angle"
        testID="layer-angle"
        range={ANGLES}
        value={Math.round(angle)}
        onChange={moving((degrees) => ({ angle: degrees }))}
      />
    </View>
  );
}

const styles = StyleSheet.create({ fields: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 } });
