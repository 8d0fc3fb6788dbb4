import type { Layout } from './layout';
import { words } from './words';

/** Holds a tile for a photo that is not yet taken. It is never published. */
export const placeholder: Layout = { ...words, label: 'Placeholder' };
