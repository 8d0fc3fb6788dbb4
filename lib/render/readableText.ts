// A text's colour follows what lies under it, until the person picks one.
import { once } from 'es-toolkit';

import { MAX_LAYERS } from '@/constants/limits';
import type { Composition, TextLayer } from '@/lib/canvas/composition';
import { inWholePixels, overlapOf, rectAround, rectOf } from '@/lib/canvas/geometry';
import { inLayer, textLayersOf } from '@/lib/canvas/layers';
import type { Scene } from '@/lib/canvas/scene';
import { sceneOf } from '@/lib/canvas/sceneOf';
import { inkOver } from '@/lib/canvas/text';

import { boxOf, showsIn } from './reach';
import { pixelsIn } from './render';

/** The same patch is read however long the text grows, so typing asks for no new one. */
const PATCH = { width: 360, height: 80 };
/** Every text of a post is asked about after each change, so all of them must fit. */
const REMEMBERED = 2 * MAX_LAYERS;

const inks = new Map<string, Promise<string | undefined>>();

function inkFor({ id, x, y, anchor }: TextLayer, scene: Scene) {
  const under = scene.marks.slice(
    0,
    scene.marks.findIndex(({ layerId }) => layerId === id),
  );
  const patch = rectAround({ x: x + (0.5 - anchor) * PATCH.width, y }, PATCH);
  const window = inWholePixels(overlapOf(patch, rectOf(scene)));
  const marks = under.filter((mark) => mark.kind !== 'text' && showsIn(window, mark, boxOf(mark)));
  const bare = { ...scene, marks };
  const key = JSON.stringify([bare, window]);
  if (inks.size > REMEMBERED) inks.clear();
  // A photo that can't be read leaves the colour as it is. Whatever draws it says why.
  if (!inks.has(key))
    inks.set(
      key,
      pixelsIn(bare, window).then(inkOver, () => undefined),
    );
  return inks.get(key);
}

/** The very same composition, if every such text has its colour already. */
export async function withReadableText(composition: Composition) {
  let result = composition;
  const scene = once(() => sceneOf(composition));
  for (const layer of textLayersOf(composition).filter(({ isAutoColor }) => isAutoColor)) {
    const color = (await inkFor(layer, scene())) ?? layer.color;
    if (color !== layer.color) result = inLayer(layer, (text) => ({ ...text, color }))(result);
  }
  return result;
}
