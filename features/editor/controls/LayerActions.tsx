import { Chip } from '@/components/Chip';
import { SideScroller } from '@/components/SideScroller';
import type { Layer } from '@/lib/canvas/composition';
import { broughtTo, nudged } from '@/lib/canvas/freeLayers';
import { centreOf, contains, rectOf } from '@/lib/canvas/geometry';
import { withLayerAt, withoutLayer } from '@/lib/canvas/layers';
import { placesFreely, sizeOf, waitingLayersOf } from '@/lib/canvas/placement';

import { addLayers } from '../adding';
import { useEditing } from '../editing';

/** What can be done to a placed layer as a whole. */
export function LayerActions({ layer }: { layer: Layer }) {
  const editing = useEditing();
  const { editor, composition, picture, selection } = editing;
  const own = editing.editableLayer(layer);
  const isFree = placesFreely(composition);
  // A layout's cells lie under every placed layer, wherever they are in the list.
  const stack = composition.layers.filter((each) =>
    each.kind === 'photo' ? isFree && each.photo : true,
  );
  const moveOver = (step: number) => {
    const neighbour = stack[stack.indexOf(layer) + step];
    const index = neighbour ? composition.layers.indexOf(neighbour) : -1;
    return {
      repeatable: true,
      disabled: index < 0,
      onPress: () => picture.change((all) => withLayerAt(all, layer.id, index)),
    };
  };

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
      <Chip label="Forward" aria-label="Bring forward" icon="arrow-up-outline" {...moveOver(1)} />
      <Chip
        label="Backward"
        aria-label="Send backward"
        icon="arrow-down-outline"
        {...moveOver(-1)}
      />
    </SideScroller>
  );
}
