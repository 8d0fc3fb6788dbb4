// Lays groups from left to right, by the cheapest way that ends at the edge of a slide.
// What follows a group depends only on how far along its slide it ended, so for each number of
// photos placed, the search keeps one way for each stretch of a slide.
import { range } from 'es-toolkit';

import { MAX_SLIDES, SLIDE_WIDTH } from '@/constants/instagram';

import { coverCost, FAULT, type Measured, measured, seamCost, widthOf } from './costs';
import type { Brief, Design, Group, Next } from './design';
import { reshaped, stretched } from './groups';

const ENDINGS_KEPT = 18;
const STRETCHES = [1, 0.92, 1.08, 0.84, 1.18, 0.74, 1.32];
const ODD_STRETCHES = 24;
const LAST_STRETCH = { least: 0.6, most: 1.7 };
/** A loose design may leave this much more than its margin at the end. */
const LOOSE_END = 170;
const IDLE = { leads: [240, 330, 420], end: 560 };
const REPEAT_COST = 0.9;
const WHIM = 0.7;

interface Way {
  cost: number;
  end: number;
  last?: { group: Group; x: number; before: Way };
}

/** How much of the strip each photo should take. The more there are, the closer they sit. */
function paceOf({ pace = 1 }: Design, count: number) {
  return (SLIDE_WIDTH * Math.min(MAX_SLIDES - 3, pace * 1.7 * count ** 0.62)) / count;
}

function groupsOn({ last }: Way): Group[] {
  if (!last) return [];
  return [...groupsOn(last.before), reshaped(last.group, (x) => ({ x: x + last.x }))];
}

/** `mayCrop` lets a loose design stretch its boxes, and `mayIdle` lets any leave wider margins. */
export function flow(design: Design, brief: Brief, mayCrop: boolean, mayIdle: boolean) {
  const { subjects, random, height } = brief;
  const { gutter } = design;
  const margin = design.tail ?? design.leads[0] ?? 0;
  const isFitted = gutter !== undefined;
  const isIdle = mayIdle && gutter !== 0;
  const leads = isIdle && design.leads[0] ? [...design.leads, ...IDLE.leads] : design.leads;
  const looseEnd = isIdle ? IDLE.end : isFitted ? 0 : LOOSE_END;
  const pace = paceOf(design, subjects.length);
  const goodSide = 380 + pace / 5;
  const ways = range(subjects.length + 1).map(() => new Map<number, Way>());
  ways[0]?.set(0, { cost: 0, end: 0 });

  function tryAt(x: number, option: Measured, before: Way, placed: number, extra: number) {
    const { group, width } = option;
    const end = x + width;
    const isLast = placed === subjects.length;
    const ending = isLast ? 0 : Math.floor(((end % SLIDE_WIDTH) * ENDINGS_KEPT) / SLIDE_WIDTH);
    const toBeat = ways[placed]?.get(ending)?.cost ?? Infinity;
    const drift = Math.max(0, Math.abs(end - pace * placed) / SLIDE_WIDTH - 0.5);
    let cost = before.cost + option.cost + extra + drift ** 2 * 0.6;
    if (group.kind === before.last?.group.kind) cost += REPEAT_COST;
    if (cost >= toBeat) return;
    cost += seamCost(option, x, before.end, isLast);
    if (!before.last) cost += coverCost(option, x, height);
    if (end > MAX_SLIDES * SLIDE_WIDTH) cost += FAULT * FAULT;
    if (cost < toBeat) ways[placed]?.set(ending, { cost, end, last: { group, x, before } });
  }

  /** The last group has to end a slide, by its margin or by being stretched to it. */
  function tryToEnd(x: number, option: Measured, before: Way, extra: number) {
    const exact = (x + option.width + margin) / SLIDE_WIDTH;
    for (const slides of [Math.floor(exact), Math.ceil(exact)]) {
      const room = Math.max(2, slides) * SLIDE_WIDTH - margin - x;
      const spare = room - option.width;
      if (spare >= 0 && spare <= looseEnd) {
        tryAt(x, option, before, subjects.length, extra + spare / LOOSE_END);
      }
      const isHopeless = before.cost + extra >= (ways.at(-1)?.get(0)?.cost ?? Infinity);
      if (room > 0 && !isHopeless && (isFitted || mayCrop || !ways.at(-1)?.size)) {
        const by = (room + (gutter ?? 0)) / (option.width + (gutter ?? 0));
        const isFar = by < LAST_STRETCH.least || by > LAST_STRETCH.most;
        if (isFar && ways.at(-1)?.size) continue;
        const fitted = measured(stretched(option.group, by, gutter), !before.last, goodSide);
        tryAt(x, fitted, before, subjects.length, extra);
      }
    }
  }

  subjects.forEach((subject, placed) => {
    const befores = [...(ways[placed]?.values() ?? [])];
    if (befores.length === 0) return;
    const next: Next = [subject, ...subjects.slice(placed + 1)];
    const groups =
      (placed === 0 && design.covers?.(next, brief)) || design.groups(next, brief, placed);
    for (const group of groups) {
      const whim = random.between(0, WHIM);
      const then = placed + group.prints.length;
      const isSized = (then === subjects.length && !isIdle) || (placed === 0 && design.covers);
      const usual = (isFitted || mayCrop) && !isSized ? STRETCHES : [1];
      // Two tall photos fill two slides only at a few widths, which fixed steps can miss.
      const odd = range(mayIdle ? ODD_STRETCHES : 0).map(() => random.between(0.5, 1.9));
      for (const by of [...usual, ...odd]) {
        const option = measured(stretched(group, by, gutter), placed === 0, goodSide);
        (placed === 0 ? leads : design.gaps).forEach((gap, rank) => {
          for (const before of befores) {
            const [x, extra] = [before.end + gap, whim + rank * 0.15];
            if (then < subjects.length) tryAt(x, option, before, then, extra);
            else tryToEnd(x, option, before, extra);
          }
        });
      }
    }
  });

  const best = ways.at(-1)?.get(0) ?? { cost: Infinity, end: 0 };
  const groups = groupsOn(best);
  const columns = Math.ceil((Math.max(...groups.map(widthOf)) - 1) / SLIDE_WIDTH);
  return { groups, columns, cost: best.cost };
}
