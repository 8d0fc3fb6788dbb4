import type { Original } from '@/lib/canvas/composition';

import { paintSpread } from './paintSpread';
import { paintTile } from './paintTile';
import { measureBlock } from './text';
import { forgetTiles, pickPixels } from './tilePatch';

/** On a phone Skia is native, and paints here in short steps. */
export const painter = {
  paintSpread,
  paintTile,
  pickPixels,
  forgetTiles,
  /** For the address of a tile that no view shows any longer. A phone's holds its own pixels. */
  letGoOf(_address: string) {},
  measureBlock,
  warmUp() {},
  /** Names the original that the next Save will read first, if any. A phone has no room to keep it. */
  keepDecoded(_original?: Original) {},
};
