import { paintSheet } from '@/lib/picture/paintSheet';
import { measureBlock } from '@/lib/picture/text';

/** On a phone Skia is native, and paints here in short steps. */
export const painter = { paintSheet, measureBlock, warmUp() {} };
