import { Skia } from './skia';

/** A surface that translucent pictures are laid on quickly. On a phone that is the usual kind. */
export const layeringSurface = (width: number, height: number) => Skia.Surface.Make(width, height);
