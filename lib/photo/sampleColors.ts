// Colours read from a few hundred RGBA pixels.
import { colord, extend } from 'colord';
import labPlugin from 'colord/plugins/lab';

extend([labPlugin]);

type Rgb = [red: number, green: number, blue: number];

export interface Tone {
  /** The main colour, as `#rrggbb`. */
  color: string;
  /** As the eye judges the whole tile, from 0 for black to 1 for white. */
  lightness: number;
}

// Distances between RGB triples.
const SAME_COLOR = 56;
const PALETTE_SIZE = 5;

const distance = (a: Rgb, b: Rgb) => Math.hypot(a[0] - b[0], a[1] - b[1], a[2] - b[2]);
const colorOf = ([r, g, b]: Rgb) => colord({ r, g, b });

interface Group {
  mean: Rgb;
  count: number;
}

function addTo(group: Group, { mean, count }: Group) {
  group.count += count;
  for (const channel of [0, 1, 2] as const) {
    group.mean[channel] += ((mean[channel] - group.mean[channel]) * count) / group.count;
  }
}

/** Pixels pooled into eight steps a channel, the fullest pool first. */
function poolsOf(sample: Uint8Array) {
  const pools = new Map<number, Group>();
  for (let at = 0; at < sample.length; at += 4) {
    const mean: Rgb = [sample[at] ?? 0, sample[at + 1] ?? 0, sample[at + 2] ?? 0];
    const key = ((mean[0] >> 5) << 6) | ((mean[1] >> 5) << 3) | (mean[2] >> 5);
    const pool = pools.get(key);
    if (pool) addTo(pool, { mean, count: 1 });
    else pools.set(key, { mean, count: 1 });
  }
  return [...pools.values()].sort((a, b) => b.count - a.count);
}

/** A colourful area catches the eye more than a grey one of the same size. */
const prominence = ({ mean, count }: Group) =>
  count * (1 + (Math.max(...mean) - Math.min(...mean)) / 48);

function mainColorsOf(pools: Group[]) {
  const groups: Group[] = [];
  for (const pool of pools) {
    const near = groups.find(({ mean }) => distance(mean, pool.mean) < SAME_COLOR);
    if (near) addTo(near, pool);
    else groups.push({ mean: [...pool.mean], count: pool.count });
  }
  return groups
    .sort((a, b) => prominence(b) - prominence(a))
    .slice(0, PALETTE_SIZE)
    .map(({ mean }) => colorOf(mean).toHex());
}

export const paletteOfSample = (sample: Uint8Array) => mainColorsOf(poolsOf(sample));

export function toneOfSample(sample: Uint8Array): Tone | null {
  const pools = poolsOf(sample);
  const [color] = mainColorsOf(pools);
  const total = pools.reduce((sum, { mean, count }) => sum + colorOf(mean).toLab().l * count, 0);
  return color ? { color, lightness: total / (sample.length / 4) / 100 } : null;
}
