import type { Layout } from './layout';

/** Text alone, on the background. */
export const words: Layout = { label: 'Text', family: 'words', cells: () => [] };
