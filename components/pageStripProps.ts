import type { ReactElement } from 'react';

/** What the phone's pager and the browser's have in common. */
export interface PageStripProps {
  label: string;
  page: number;
  onPageChange: (page: number) => void;
  children: ReactElement[];
}
