import type { ColorCodes } from '@/protocol/photoFile/anatomy';

/** From a stored level, 0 to 1, to linear light. */
export type Curve = (level: number) => number;
export type Triple<Value = number> = [Value, Value, Value];

export interface ColorSpace {
  curves: Triple<Curve>;
  /** Its red, green and blue, each in linear sRGB. */
  primaries: Triple<Triple>;
  /** Light is then 1 at paper white, and goes on to HDR_PEAK. */
  hdr?: 'pq' | 'hlg';
}

const [WHITE_NITS, PEAK_NITS] = [203, 1000];
export const HDR_PEAK = PEAK_NITS / WHITE_NITS;
export const [PQ, HLG] = [16, 18];

// prettier-ignore
export const SRGB_PRIMARIES: Triple<Triple> = [[1, 0, 0], [0, 1, 0], [0, 0, 1]];
// prettier-ignore
const P3: Triple<Triple> = [[1.22494, -0.04206, -0.01964], [-0.22494, 1.04206, -0.07864], [0, 0, 1.09828]];
// prettier-ignore
const BT_2020: Triple<Triple> = [[1.66049, -0.12455, -0.01815], [-0.58764, 1.1329, -0.10058], [-0.07285, -0.00835, 1.11873]];
const PRIMARIES: Record<number, Triple<Triple>> = { 9: BT_2020, 11: P3, 12: P3 };

const srgb: Curve = (level) =>
  level <= 0.04045 ? level / 12.92 : ((level + 0.055) / 1.055) ** 2.4;

const CURVES: Record<number, Curve> = {
  4: (level) => level ** 2.2,
  5: (level) => level ** 2.8,
  8: (level) => level,
  // Both are defined in ITU-R BT.2100.
  [PQ](level) {
    const root = level ** (1 / 78.84375);
    const share = Math.max(root - 0.8359375, 0) / (18.8515625 - 18.6875 * root);
    return (share ** (1 / 0.1593017578125) * 10_000) / WHITE_NITS;
  },
  [HLG]: (level) =>
    HDR_PEAK *
    (level <= 0.5
      ? level ** 2 / 3
      : (Math.exp((level - 0.55991073) / 0.17883277) + 0.28466892) / 12),
};

/** Any other code is taken as sRGB, which is what cameras mean by the codes of ordinary video. */
export function codedSpace({ primaries, transfer }: ColorCodes): ColorSpace {
  const curve = CURVES[transfer] ?? srgb;
  return {
    curves: [curve, curve, curve],
    primaries: PRIMARIES[primaries] ?? SRGB_PRIMARIES,
    hdr: ({ [PQ]: 'pq', [HLG]: 'hlg' } as const)[transfer],
  };
}
