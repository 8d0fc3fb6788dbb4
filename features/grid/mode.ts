import { inOrderOf } from '@/lib/plan/orderEdits';
import type { Post, PostStatus } from '@/lib/plan/records';

import type { LayoutName } from './layouts/tryLayout';

/** An order of the planned posts that is shown, but not yet kept. */
export interface Trial {
  layout: LayoutName;
  ids: string[];
}

/** What the Grid is being used for. None of it is stored. */
export type Mode =
  | { name: 'plan' }
  /** `hidden` planned posts, from the top, are not yet on the profile. */
  | { name: 'preview'; hidden: number }
  | { name: 'select'; ids: ReadonlySet<string> }
  | { name: 'layout'; trial?: Trial };

export const PLAN: Mode = { name: 'plan' };

export function plannedCountOf(grid: readonly Post[]) {
  const firstPosted = grid.findIndex((post) => post.status === 'posted');
  return firstPosted < 0 ? grid.length : firstPosted;
}

export const idsIn = (posts: readonly Post[], section: PostStatus) =>
  posts.filter(({ status }) => status === section).map(({ id }) => id);

export function postsShownIn(mode: Mode, grid: readonly Post[]): readonly Post[] {
  const planned = plannedCountOf(grid);
  if (mode.name === 'preview' && mode.hidden > 0) return grid.slice(Math.min(mode.hidden, planned));
  if (mode.name !== 'layout' || !mode.trial) return grid;
  return [
    ...inOrderOf(mode.trial.ids, grid.slice(0, planned), ({ id }) => id),
    ...grid.slice(planned),
  ];
}

export function toggled(mode: Mode, id: string): Mode {
  if (mode.name !== 'select') return mode;
  const ids = new Set(mode.ids);
  if (!ids.delete(id)) ids.add(id);
  return { ...mode, ids };
}
