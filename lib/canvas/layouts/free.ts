import type { Layout } from './layout';

const FIRST_COLUMNS = 3;

/** The person places every layer. */
export const free: Layout = {
  label: 'Seamless',
  family: 'free',
  extent: ({ columns = FIRST_COLUMNS }) => ({ columns, rows: 1 }),
};
