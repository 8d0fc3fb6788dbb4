// Edits of a composition as a whole. None of them drops a layer or resets a crop.
import {
  type Composition,
  type Edit,
  type Fit,
  type Layer,
  type Photo,
  type PhotoFiles,
  photoOf,
  type Ratio,
} from './composition';
import { refitted, turned, withCrop } from './crop';
import { centreOf, rectAround, type Size } from './geometry';
import { inLayer, joinLayers, photoLayer, photoLayersOf } from './layers';
import { layoutOf } from './layouts';
import {
  canFollowPhoto,
  captionLine,
  type Cell,
  cellsOf,
  extentOf,
  framedArea,
  sizeOf,
} from './placement';
import { withDesignRestored, withDesignShelved } from './shelf';

/** Edits the photo in a cell as the person sees it there, which makes its fit its own. */
export const inCell = ({ layer, photo: seen }: Cell, edit: Edit<Photo>) =>
  inLayer(layer, ({ photo, ...rest }) => ({
    ...rest,
    photo: photo && edit(withCrop(photo, { fit: photo.crop.fit ?? seen?.crop.fit })),
  }));

/** As `inCell`, for an edit that leaves the photo's fit open. */
export const inOwnPhoto = ({ layer }: Cell, edit: Edit<Photo>) =>
  inLayer(layer, (own) => ({ ...own, photo: own.photo && edit(own.photo) }));

/** A quarter turn. A box of the photo's own turns with it, so that the same part shows. */
export const turnedInCell = ({ layer }: Cell) =>
  inLayer(layer, ({ photo, box, ...rest }) => ({
    ...rest,
    photo: photo && turned(photo),
    box: box && rectAround(centreOf(box), { width: box.height, height: box.width }),
  }));

/** Only a photo that sits otherwise loses its crop. */
export const withFit =
  (fit: Fit, layerId?: string): Edit<Composition> =>
  (composition) =>
    cellsOf(composition)
      .filter(({ layer, photo }) => layer.id === (layerId ?? layer.id) && photo?.crop.fit !== fit)
      .reduce((all, cell) => inCell(cell, (photo) => refitted(photo, fit))(all), composition);

/** Every cell gets a layer, and a photo that is set free starts where it was. */
export function withLayout(composition: Composition, layout: string): Composition {
  if (layout === composition.layout && composition.layers.length > 0) return composition;
  const changed = { ...composition, layout };
  const boxes = layoutOf(changed).cells?.(changed, framedArea(changed));
  if (!boxes) {
    const freed = cellsOf(composition).reduce<Composition>(
      (all, { layer, box }) => inLayer(layer, (each) => ({ ...each, box: each.box ?? box }))(all),
      { columns: extentOf(composition).columns, ...changed },
    );
    return withDesignRestored(freed, (shelved) =>
      holdingArrangement(shelved, (each) => withRatio(each, freed.ratio)),
    );
  }
  const lacking = boxes.slice(photoLayersOf(composition).length);
  const empty = lacking.map(() => photoLayer());
  return withDesignShelved({ ...changed, layers: joinLayers(composition.layers, empty) });
}

/** Writes down the slide count that the layout had chosen, so that it no longer follows the photo. */
export const withCountFixed: Edit<Composition> = (composition) => ({
  ...composition,
  ...layoutOf(composition).extent?.(composition),
});

export const withRatio = (composition: Composition, ratio: Ratio): Composition =>
  ratio === composition.ratio ? composition : { ...withCountFixed(composition), ratio };

/** Giving a lone photo another shape is cropping it, so a frame that comes later keeps that. */
export function croppedTo(composition: Composition, ratio: Ratio) {
  const [cell] =
    ratio !== composition.ratio && canFollowPhoto(composition) ? cellsOf(composition) : [];
  return withRatio(cell ? inCell(cell, (photo) => photo)(composition) : composition, ratio);
}

/** Makes an edit. If it changes the canvas's height, layers keep their places and a caption its line. */
export function holdingArrangement(before: Composition, edit: Edit<Composition>): Composition {
  const after = edit(before);
  const stretch = sizeOf(after).height / sizeOf(before).height;
  const [oldLine, line] = [captionLine(before), captionLine(after)];
  if (stretch === 1 && oldLine === line) return after;
  const layers = after.layers.map((layer): Layer => {
    if (layer.kind === 'text') {
      const isCaption = oldLine !== undefined && Math.abs(layer.y - oldLine) < 1;
      return { ...layer, y: isCaption && line ? line : layer.y * stretch };
    }
    const { box } = layer;
    if (!box) return layer;
    // A circle stays round, and a line as thick as it was.
    const keepsSize = layer.kind === 'shape' && layer.shape !== 'rectangle';
    const height = keepsSize ? box.height : box.height * stretch;
    return { ...layer, box: { ...box, y: centreOf(box).y * stretch - height / 2, height } };
  });
  return { ...after, layers };
}

const SAME_SHAPE = 0.01;
const shapeOf = ({ width, height }: Size) => width / height;

const hasShapeOf = (photo: PhotoFiles, other: PhotoFiles) =>
  Math.abs(shapeOf(photo.media) / shapeOf(other.media) - 1) < SAME_SHAPE;

/** A photo of the same shape keeps the crop and the colour: it may be the same one, found again. */
export const replacedBy = (photo: Photo | undefined, files: PhotoFiles): Photo =>
  photo && hasShapeOf(photo, files)
    ? { ...photo, original: undefined, ...files }
    : withCrop(photoOf(files), { fit: photo?.crop.fit });
