import type { Composition, Fit } from '../composition';
import type { Rect } from '../geometry';
import type { Mark } from '../scene';

/** A gutter that can be dragged. It parts `span` along `axis`, and `share` of that comes first. */
export interface Divider {
  axis: 'x' | 'y';
  span: Rect;
  share: number;
}

/** A layout is pure functions of a composition. Nothing else knows one layout from another. */
export interface Layout {
  label: string;
  /** Layouts of one family share their tools and their way into the editor. */
  family: 'photo' | 'grid' | 'slice' | 'free' | 'banner' | 'words';
  /** In slides. One, if it is left out. */
  extent?: (composition: Composition) => { columns: number; rows: number };
  /** The boxes that the photo layers take in turn, within `area`. Without it, each has its own. */
  cells?: (composition: Composition, area: Rect) => Rect[];
  dividers?: (composition: Composition, area: Rect) => Divider[];
  /** How a photo that has not been cropped sits in its cell. It fills it, if this is left out. */
  fit?: (composition: Composition) => Fit;
  /** The ratio `original` gives the canvas its photo's shape. */
  followsPhoto?: boolean;
  /** Draws the cells, given each one's photo. Without it, only the photos are drawn. */
  marks?: (composition: Composition, area: Rect, cells: { box: Rect; photo: Mark[] }[]) => Mark[];
}
