import { Chip } from '@/components/Chip';
import { SideScroller } from '@/components/SideScroller';
import type { Composition, Layer } from '@/lib/canvas/composition';
import { broughtTo, nudged } from '@/lib/canvas/freeLayers';
import { centreOf, contains, rectOf } from '@/lib/canvas/geometry';
import { withLayerAt, withoutLayer } from '@/lib/canvas/layers';
import { placesFreely, sizeOf, waitingLayersOf } from '@/lib/canvas/placement';

import { addLayers } from '../adding';
import { type Editing, useEditing } from '../editing';

/** The placed layers, back to front. A layout's cells lie under them all, wherever they are listed. */
export const stackOf = (composition: Composition) =>
  composition.layers.filter(
    (layer) => layer.kind !== 'photo' || (placesFreely(composition) && layer.photo),
  );

/** The props of a button that takes a layer a step up or down the stack. */
export function restacking({ composition, picture }: Editing, layer: Layer, step: 1 | -1) {
  const stack = stackOf(composition);
  const neighbour = stack[stack.indexOf(layer) + step];
  const index = composition.layers.findIndex((each) => each === neighbour);
  return {
    icon: step > 0 ? 'arrow-up-outline' : 'arrow-down-outline',
    disabled: !neighbour,
    onPress: () => picture.change((all) => withLayerAt(all, layer.id, index)),
  } as const;
}

/** What can be done to a placed layer as a whole. */
export function LayerActions({ layer }: { layer: Layer }) {
  const editing = useEditing();
  const { editor, composition, picture, selection } = editing;
  const own = editing.editableLayer(layer);

  function duplicate() {
    const copy = { ...layer, isLocked: undefined };
    const below = nudged(copy);
    const middle = below.kind === 'text' ? below : below.box && centreOf(below.box);
    const isAtEdge = middle && !contains(rectOf(sizeOf(composition)), middle);
    addLayers(editing, [nudged(copy, isAtEdge ? -1 : 1)], selection.tool);
  }

  function remove() {
    picture.change((all) => withoutLayer(all, layer.id));
    editor.select({ layerId: undefined });
  }

  return (
    <SideScroller label="Layer">
      {waitingLayersOf(composition).includes(layer) && (
        <Chip
          label="Bring here"
          icon="locate-outline"
          onPress={() => own.change((each) => broughtTo(each, editing.areaInView()))}
        />
      )}
      <Chip
        label="Delete"
        icon="trash-outline"
        testID="layer-delete"
        disabled={layer.isLocked}
        onPress={remove}
      />
      <Chip label="Duplicate" icon="copy-outline" onPress={duplicate} />
      <Chip
        label="Lock"
        icon="lock-closed-outline"
        chosen={!!layer.isLocked}
        onPress={() => own.change((each) => ({ ...each, isLocked: !each.isLocked || undefined }))}
      />
      <Chip
        repeatable
        label="Forward"
        aria-label="Bring forward"
        {...restacking(editing, layer, 1)}
      />
      <Chip
        repeatable
        label="Backward"
        aria-label="Send backward"
        {...restacking(editing, layer, -1)}
      />
    </SideScroller>
  );
}
