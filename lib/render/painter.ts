import { paintSpread } from './paintSpread';
import { paintTile } from './paintTile';
import { measureBlock } from './text';
import { forgetTiles } from './tilePatch';

/** On a phone Skia is native, and paints here in short steps. */
export const painter = { paintSpread, paintTile, forgetTiles, measureBlock, warmUp() {} };
