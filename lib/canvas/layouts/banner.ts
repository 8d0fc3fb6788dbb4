import { GRID_COLUMNS } from '@/constants/instagram';

import type { Layout } from './layout';

/** One picture across rows of the profile. Each of its slides is a post. */
export const banner: Layout = {
  label: 'Banner',
  family: 'banner',
  extent: ({ rows = 1 }) => ({ columns: GRID_COLUMNS, rows }),
  cells: (_, area) => [area],
};
