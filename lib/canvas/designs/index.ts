import { arches } from './arches';
import { beforeAfter } from './beforeAfter';
import { colorBlock } from './colorBlock';
import { contactSheet } from './contactSheet';
import { edgeToEdge } from './edgeToEdge';
import { exhibition } from './exhibition';
import { film } from './film';
import { gallery } from './gallery';
import { haze } from './haze';
import { hero } from './hero';
import { instant } from './instant';
import { layered } from './layered';
import { magazine } from './magazine';
import { mosaic } from './mosaic';
import { prints } from './prints';
import { staircase } from './staircase';

/** Every design by its stored name, in the order that the editor offers them. */
export const DESIGNS = {
  mosaic,
  gallery,
  prints,
  layered,
  magazine,
  edgeToEdge,
  instant,
  hero,
  film,
  arches,
  colorBlock,
  haze,
  staircase,
  exhibition,
  contactSheet,
  beforeAfter,
};

export type DesignName = keyof typeof DESIGNS;
export const DESIGN_NAMES = Object.keys(DESIGNS) as DesignName[];

/** It suits any photos, lays none over another, and writes nothing. */
export const FIRST_DESIGN: DesignName = 'mosaic';
