// Orders for the planned posts. Each is a cost over pairs of slots, lowered by swapping tiles.
import { GRID_COLUMNS } from '@/constants/instagram';

/** A tile's main colour in CIELAB, and the lightness of the whole picture, also from 0 to 100. */
export interface Shade {
  l: number;
  a: number;
  b: number;
  lightness: number;
}

interface Rule {
  /** The slots that a slot is compared with. They may lie outside the grid. */
  neighbours: (slot: number) => number[];
  cost: (one: Shade, other: Shade) => number;
  /** Rough orders to start from: an index of the shades for each of the slots. */
  starts: (shades: Shade[], slots: number[]) => number[][];
}

// These bound the work, so that a thousand planned posts still answer at once.
const SWAPS_A_ROUND = 5000;
const SWAP_ROUNDS = 8;
const HUE_STARTS = 6;
const POLISHED_TILES = 200;

function swap<Item>(items: Item[], one: number, other: number) {
  const held = items[one] as Item;
  items[one] = items[other] as Item;
  items[other] = held;
}

const rowOf = (slot: number) => Math.floor(slot / GRID_COLUMNS);
const inRow = (slot: number, steps: number[]) =>
  steps.map((step) => slot + step).filter((other) => rowOf(other) === rowOf(slot));
const inColumn = (slot: number) => [slot - GRID_COLUMNS, slot + GRID_COLUMNS];

// A brown and a blue of equal lightness clash more than two blues do, so lightness counts half.
const colourDistance = (one: Shade, other: Shade) =>
  Math.sqrt((one.l - other.l) ** 2 / 4 + (one.a - other.a) ** 2 + (one.b - other.b) ** 2);

const sortedBy = (shades: Shade[], key: (shade: Shade) => number) =>
  shades
    .map((shade, index) => ({ index, key: key(shade) }))
    .sort((one, other) => one.key - other.key)
    .map(({ index }) => index);

const bothWays = (order: number[]) => [order, [...order].reverse()];

/** With an odd number of columns, alternating along the rows alternates down the columns too. */
function alternating(shades: Shade[], slots: number[]) {
  const evenFirst = slots.map((_, at) => at).sort((a, b) => (slots[a]! % 2) - (slots[b]! % 2));
  return bothWays(sortedBy(shades, (shade) => shade.lightness)).map((sorted) => {
    const order: number[] = [];
    evenFirst.forEach((at, rank) => (order[at] = sorted[rank] as number));
    return order;
  });
}

/** The colour wheel cut open at several hues, and the run from dark to light. */
const gradients = (shades: Shade[]) =>
  [
    ...Array.from({ length: HUE_STARTS }, (_, cut) =>
      sortedBy(shades, ({ a, b }) => (Math.atan2(b, a) / (2 * Math.PI) + 1 + cut / HUE_STARTS) % 1),
    ),
    sortedBy(shades, (shade) => shade.l),
  ].flatMap(bothWays);

const RULES = {
  checkerboard: {
    neighbours: (slot) => [...inRow(slot, [-1, 1]), ...inColumn(slot)],
    // The root favours contrast everywhere over great contrast in a few places.
    cost: (one, other) => -Math.sqrt(Math.abs(one.lightness - other.lightness)),
    starts: alternating,
  },
  rows: {
    neighbours: (slot) => inRow(slot, [-2, -1, 1, 2]),
    cost: colourDistance,
    starts: gradients,
  },
  flow: {
    neighbours: (slot) => [slot - 1, slot + 1, ...inColumn(slot)],
    cost: colourDistance,
    starts: gradients,
  },
} satisfies Record<string, Rule>;

export type Arrangement = keyof typeof RULES;

/** For each slot of the grid, the index of the shade that comes there. Only the `free` ones change. */
export function arrange(arrangement: Arrangement, shades: Shade[], free: number[]): number[] {
  const rule: Rule = RULES[arrangement];
  const count = free.length;
  const isFree = new Set(free);
  const neighbours = shades.map((_, slot) => rule.neighbours(slot).filter((at) => shades[at]));

  function costAt(order: number[], slot: number, freeShare = 1) {
    const shadeAt = (at: number) => shades[order[at] as number] as Shade;
    let sum = 0;
    for (const at of neighbours[slot] as number[]) {
      sum += rule.cost(shadeAt(slot), shadeAt(at)) * (isFree.has(at) ? freeShare : 1);
    }
    return sum;
  }

  /** Keeps a swap only if it lowers the cost, and says whether it did. */
  function trySwap(order: number[], one: number, other: number) {
    const before = costAt(order, one) + costAt(order, other);
    swap(order, one, other);
    if (costAt(order, one) + costAt(order, other) < before - 1e-9) return true;
    swap(order, one, other);
    return false;
  }

  function polish(order: number[]) {
    const reach = Math.ceil(SWAPS_A_ROUND / count);
    for (let round = 0, improved = true; improved && round < SWAP_ROUNDS; round++) {
      improved = false;
      for (let one = 0; one < count; one++) {
        for (let other = one + 1; other < Math.min(count, one + 1 + reach); other++) {
          improved = trySwap(order, free[one]!, free[other]!) || improved;
        }
      }
    }
    return order;
  }

  // Each pair of free tiles is met from both ends, so each end pays half.
  const bestFirst = (orders: number[][]) =>
    orders
      .map((order) => ({
        order,
        cost: free.reduce((sum, at) => sum + costAt(order, at, 0.5), 0),
      }))
      .sort((one, other) => one.cost - other.cost)
      .map(({ order }) => order);

  const rough = rule
    .starts(
      free.map((slot) => shades[slot] as Shade),
      free,
    )
    .map((start) => {
      const order = shades.map((_, slot) => slot);
      start.forEach((index, rank) => (order[free[rank]!] = free[index]!));
      return order;
    });
  const starts = bestFirst(rough).slice(0, Math.ceil(POLISHED_TILES / count));
  return bestFirst(starts.map(polish))[0] ?? [];
}
