// Edits that only reorder. Each writes the one order record, or nothing if no tile would move.
import type { Change, Plan } from './plan';
import { setOrder } from './postEdits';
import { gridOf } from './queries';

/** Rearranges the planned and the posted section apart, so that no tile can leave its own. */
function reorder(plan: Plan, profileId: string, arrange: (ids: string[]) => string[]): Change[] {
  const grid = gridOf(plan, profileId);
  const order = (['planned', 'posted'] as const).flatMap((status) =>
    arrange(grid.filter((post) => post.status === status).map((post) => post.id)),
  );
  return order.every((id, index) => id === grid[index]?.id) ? [] : setOrder(profileId, order);
}

function gather(section: string[], ids: readonly string[], place: (rest: string[]) => number) {
  const moving = new Set(ids);
  const rest = section.filter((id) => !moving.has(id));
  const at = place(rest);
  return [...rest.slice(0, at), ...section.filter((id) => moving.has(id)), ...rest.slice(at)];
}

/** Puts posts together before another, or at the end of their section if it isn't there. */
export const moveBefore = (
  plan: Plan,
  profileId: string,
  ids: readonly string[],
  beforeId: string | undefined,
) =>
  reorder(plan, profileId, (section) =>
    gather(section, ids, (rest) =>
      beforeId && rest.includes(beforeId) ? rest.indexOf(beforeId) : rest.length,
    ),
  );

/** Puts posts together, `steps` places from the first of them. Negative steps lead to the top. */
export const moveBy = (plan: Plan, profileId: string, ids: readonly string[], steps: number) => {
  const moving = new Set(ids);
  return reorder(plan, profileId, (section) =>
    gather(section, ids, () => Math.max(0, section.findIndex((id) => moving.has(id)) + steps)),
  );
};

export const swapPosts = (plan: Plan, profileId: string, one: string, other: string) =>
  reorder(plan, profileId, (section) =>
    section.includes(one) && section.includes(other)
      ? section.map((id) => (id === one ? other : id === other ? one : id))
      : section,
  );

/** Items in the order of `ids`. Those that it doesn't list stay on top, as they were. */
export function inOrderOf<Item>(
  ids: readonly string[],
  items: readonly Item[],
  idOf: (item: Item) => string,
) {
  const ranks = new Map(ids.map((id, index) => [id, index]));
  const rankOf = (item: Item) => ranks.get(idOf(item)) ?? -1;
  return [...items].sort((a, b) => rankOf(a) - rankOf(b));
}

export const arrangePosts = (plan: Plan, profileId: string, ids: readonly string[]) =>
  reorder(plan, profileId, (section) => inOrderOf(ids, section, (id) => id));
