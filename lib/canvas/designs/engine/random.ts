import { sortBy } from 'es-toolkit';

export type Random = ReturnType<typeof randomFrom>;

/** The same seed gives the same numbers on every phone (Park and Miller's generator). */
export function randomFrom(seed: number) {
  const MODULUS = 2 ** 31 - 1;
  let state = (((seed + 1) ** 2 * 7919) % (MODULUS - 1)) + 1;
  function between(least = 0, most = 1) {
    state = (state * 48_271) % MODULUS;
    return least + ((most - least) * state) / MODULUS;
  }
  between();
  return {
    between,
    oneOf: <Item>(items: readonly [Item, ...Item[]]) =>
      items[Math.floor(between(0, items.length))] ?? items[0],
    shuffled: <Item>(items: readonly Item[]) =>
      sortBy(
        items.map((item) => ({ item, place: between() })),
        ['place'],
      ).map(({ item }) => item),
  };
}
