// Moving a post's photos onto one canvas, or each onto its own. No photo, crop or text is dropped.
import { clamp } from 'es-toolkit';

import { SLIDE_WIDTH } from '@/constants/instagram';

import { type Composition, type Layer, type Part } from './composition';
import { panBy, placePhoto, withCrop } from './crop';
import { inCell } from './edits';
import { joinLayers, photoLayersOf, photosOf } from './layers';
import { familyOf, requireComposition } from './layouts';
import { cellsOf, sizeOf, slideCountOf } from './placement';
import { textMark } from './sceneOf';
import { withDesignShelved } from './shelf';

const leftOf = (layer: Layer) => (layer.kind === 'text' ? layer.x : (layer.box?.x ?? 0));

export function shifted(layer: Layer, slides: number): Layer {
  const x = leftOf(layer) + slides * SLIDE_WIDTH;
  if (layer.kind === 'text') return { ...layer, x };
  return layer.box ? { ...layer, box: { ...layer.box, x } } : layer;
}

/** The slide that a layer's middle lies on. */
export const slideUnder = (layer: Layer) =>
  Math.floor(
    (leftOf(layer) + (layer.kind === 'text' ? 0 : (layer.box?.width ?? 0) / 2)) / SLIDE_WIDTH,
  );

/** An empty slide at `index`. What lay on later slides moves along with them. */
export const withSlideInserted = (composition: Composition, index: number): Composition => ({
  ...composition,
  columns: slideCountOf(composition) + 1,
  layers: composition.layers.map((layer) => shifted(layer, slideUnder(layer) >= index ? 1 : 0)),
});

/** Later slides close up. What lay on the slide waits past the last one. */
export function withSlideRemoved(composition: Composition, index: number): Composition {
  const columns = slideCountOf(composition) - 1;
  const layers = composition.layers.map((layer) => {
    const slide = slideUnder(layer);
    if (slide !== index) return shifted(layer, slide > index ? -1 : 0);
    return shifted(layer, columns - Math.min(index, Math.floor(leftOf(layer) / SLIDE_WIDTH)));
  });
  return { ...composition, columns, layers };
}

const isFilled = (layer: Layer) => layer.kind !== 'photo' || !!layer.photo;

/** The first takes in the others' layers. Their texts lie a slide further on for each photo before. */
export const gathered = (first: Composition, others: Composition[]) =>
  others.reduce((all, { layers, background: { photo } }): Composition => {
    const own: Layer[] = [...layers, { id: 'background', kind: 'photo', photo }];
    const added = own.filter(isFilled).map((layer) => shifted(layer, photosOf(all).length));
    return { ...all, layers: joinLayers(all.layers.filter(isFilled), added) };
  }, first);

/** A slide for each photo, up to `room`. Each text goes to the slide that it lay on. */
export function scattered(whole: Composition, room: number): Composition[] {
  const { shelf, ...composition } = withDesignShelved(whole);
  const photos = photoLayersOf(composition).filter(isFilled);
  if (photos.length === 0) return [whole];
  const count = Math.min(photos.length, room);
  const slideOf = (layer: Layer) =>
    layer.kind === 'photo' ? photos.indexOf(layer) : Math.floor(leftOf(layer) / SLIDE_WIDTH);
  const { photo: _, ...bare } = composition.background;
  return Array.from({ length: count }, (_, index) => ({
    ...composition,
    ...(shelf && index === 0 && { shelf }),
    layout: 'single',
    background: index === 0 ? composition.background : bare,
    layers: composition.layers
      .filter((layer) => isFilled(layer) && clamp(slideOf(layer), 0, count - 1) === index)
      .map((layer) => shifted(layer, -index)),
  }));
}

/** Some slides in a row of a wider canvas, as a canvas of their own with everything where it was. */
function narrowed(wide: Composition, first: number, columns: number): Composition {
  // A text keeps the lines that it had.
  const layers = wide.layers
    .map((layer) =>
      layer.kind === 'text' ? { ...layer, wrap: textMark(layer, sizeOf(wide)).maxWidth } : layer,
    )
    .map((layer) => shifted(layer, -first));
  const narrow = { ...wide, columns, layers };
  const before = cellsOf(wide);
  return cellsOf(narrow).reduce<Composition>((all, cell, index) => {
    const { photo, opening } = before[index] ?? cell;
    if (!photo || opening.width === cell.opening.width) return all;
    const wanted = placePhoto(photo, opening);
    const unzoomed = placePhoto(withCrop(photo, { zoom: 1 }), cell.opening);
    const zoomed = withCrop(photo, { zoom: Math.max(1, wanted.width / unzoomed.width) });
    const { x, y } = placePhoto(zoomed, cell.opening);
    const dx = wanted.x - first * SLIDE_WIDTH - x;
    return inCell(cell, () => panBy(zoomed, cell.opening, dx, wanted.y - y))(all);
  }, narrow);
}

const continues = ({ cutFrom: last }: Part, { cutFrom: next }: Part) =>
  !!last && last.id === next?.id && last.index + 1 === next.index;

/**
 * The compositions of some parts, each with the parts that it stands for. Slices that were split
 * and lie side by side again are one canvas again, so they still join in another ratio.
 */
export function rejoined<Each extends Part>(parts: readonly Each[]) {
  const runs: [Each, ...Each[]][] = [];
  for (const part of parts) {
    const run = runs.at(-1);
    if (run && continues(run.at(-1) ?? run[0], part)) run.push(part);
    else runs.push([part]);
  }
  return runs.flatMap((run) => {
    const [{ cutFrom }] = run;
    const wide = cutFrom && run.length > 1 && requireComposition(cutFrom.composition);
    if (!wide || familyOf(wide) === 'banner') {
      return run.map((part) => ({
        composition: requireComposition(part.composition),
        run: [part],
      }));
    }
    const isWhole = run.length === slideCountOf(wide);
    return { composition: isWhole ? wide : narrowed(wide, cutFrom.index, run.length), run };
  });
}
