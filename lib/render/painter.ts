import { paintSpread } from './paintSpread';
import { measureBlock } from './text';

/** On a phone Skia is native, and paints here in short steps. */
export const painter = { paintSpread, measureBlock, warmUp() {} };
