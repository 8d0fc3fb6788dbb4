// Edits that only reorder. No tile leaves its section, and if none would move nothing is written.
import { placeInOrder } from './places';
import type { Change, Plan } from './plan';
import { sectionOf } from './queries';
import type { Post } from './records';

/** Without `movingIds`, every post that ends in another slot counts as moved. */
const reorder = (
  plan: Plan,
  profileId: string,
  arrange: (section: readonly Post[]) => readonly Post[],
  movingIds?: readonly string[],
): Change[] =>
  (['planned', 'posted'] as const).flatMap((status) => {
    const section = sectionOf(plan, profileId, status);
    const wanted = arrange(section);
    const shifted = wanted.filter((post, index) => post !== section[index]);
    const moving = new Set(movingIds ?? shifted.map(({ id }) => id));
    return shifted.length > 0 ? placeInOrder(wanted, ({ id }) => moving.has(id)) : [];
  });

function gather(section: readonly Post[], ids: readonly string[], at: (rest: Post[]) => number) {
  const moving = new Set(ids);
  const rest = section.filter(({ id }) => !moving.has(id));
  rest.splice(at(rest), 0, ...section.filter(({ id }) => moving.has(id)));
  return rest;
}

/** Puts posts together before another, or at the end of their section if it isn't there. */
export function moveBefore(
  plan: Plan,
  profileId: string,
  ids: readonly string[],
  beforeId: string | undefined,
) {
  function slotIn(rest: Post[]) {
    const slot = rest.findIndex(({ id }) => id === beforeId);
    return slot < 0 ? rest.length : slot;
  }
  return reorder(plan, profileId, (section) => gather(section, ids, slotIn), ids);
}

/** Puts posts together, `steps` places from the first of them. Negative steps lead to the top. */
export function moveBy(plan: Plan, profileId: string, ids: readonly string[], steps: number) {
  const moving = new Set(ids);
  const arrange = (section: readonly Post[]) =>
    gather(section, ids, () => Math.max(0, section.findIndex(({ id }) => moving.has(id)) + steps));
  return reorder(plan, profileId, arrange, ids);
}

export const swapPosts = (plan: Plan, profileId: string, oneId: string, otherId: string) =>
  reorder(plan, profileId, (section) => {
    const [one, other] = section.filter(({ id }) => id === oneId || id === otherId);
    if (!one || !other) return section;
    return section.map((post) => (post === one ? other : post === other ? one : post));
  });

/** Values in the order of `ids`. Those that it doesn't list stay on top, as they were. */
export function inOrderOf<Value>(
  ids: readonly string[],
  values: readonly Value[],
  idOf: (value: Value) => string,
) {
  const ranks = new Map(ids.map((id, index) => [id, index]));
  const rankOf = (value: Value) => ranks.get(idOf(value)) ?? -1;
  return [...values].sort((a, b) => rankOf(a) - rankOf(b));
}

export const arrangePosts = (plan: Plan, profileId: string, ids: readonly string[]) =>
  reorder(plan, profileId, (section) => inOrderOf(ids, section, ({ id }) => id));
