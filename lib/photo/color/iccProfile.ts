// ICC profiles made of three curves and a matrix, which is what cameras and editors embed.
import { numberAt, textAt } from '@/protocol/photoFile/anatomy';

import { type ColorSpace, type Curve, SRGB_PRIMARIES, type Triple } from './colorSpace';

const TAG_TABLE = 132;

const fixedAt = (tag: Uint8Array, at: number) => (numberAt(tag, at, 4) | 0) / 65536;

function sampledCurve(tag: Uint8Array): Curve {
  const count = numberAt(tag, 8, 4);
  const sample = (index: number) => numberAt(tag, 12 + 2 * index, 2);
  if (count < 2) return (level) => level ** (count ? sample(0) / 256 : 1);
  return (level) => {
    const place = level * (count - 1);
    const [below, above] = [sample(Math.floor(place)), sample(Math.ceil(place))];
    return (below + (above - below) * (place % 1)) / 65535;
  };
}

/** The five formulas of ICC.1, table 68, with its letters. */
function parametricCurve(tag: Uint8Array): Curve {
  const formula = numberAt(tag, 8, 2);
  const [g = 1, a = 1, b = 0, c = 0, d = 0, e = 0, f = 0] = Array.from(
    { length: [1, 3, 4, 5, 7][formula] ?? 0 },
    (_, index) => fixedAt(tag, 12 + 4 * index),
  );
  const power = (level: number) => Math.max(a * level + b, 0) ** g;
  if (formula < 3) return (level) => power(level) + c;
  return (level) => (level >= d ? power(level) + e : c * level + f);
}

const curveIn = (tag: Uint8Array) =>
  (textAt(tag, 0) === 'para' ? parametricCurve : sampledCurve)(tag);

/** From the profile's XYZ, whose white is D50, to linear sRGB. */
function primaryIn(tag: Uint8Array): Triple {
  const [x, y, z] = [fixedAt(tag, 8), fixedAt(tag, 12), fixedAt(tag, 16)];
  return [
    3.13411 * x - 1.61739 * y - 0.49063 * z,
    -0.97879 * x + 1.91628 * y + 0.03345 * z,
    0.07198 * x - 0.22899 * y + 1.40539 * z,
  ];
}

export function readProfile(icc: Uint8Array) {
  const tags = new Map<string, Uint8Array>();
  for (let index = numberAt(icc, TAG_TABLE - 4, 4) - 1; index >= 0; index--) {
    const at = TAG_TABLE + 12 * index;
    tags.set(textAt(icc, at), icc.subarray(numberAt(icc, at + 4, 4)));
  }
  function perChannel<Value>(suffix: string, read: (tag: Uint8Array) => Value) {
    const [red, green, blue] = ['r', 'g', 'b'].map(
      (name) => tags.get(name + suffix) ?? tags.get(`k${suffix}`),
    );
    return red && green && blue && ([read(red), read(green), read(blue)] satisfies Triple<Value>);
  }
  const curves = perChannel('TRC', curveIn);
  // A grey profile has one curve and no primaries.
  const primaries = perChannel('XYZ', primaryIn) ?? SRGB_PRIMARIES;
  const cicp = tags.get('cicp');
  const space: ColorSpace | undefined = curves && { curves, primaries };
  return {
    space,
    codes: cicp && { primaries: numberAt(cicp, 8, 1), transfer: numberAt(cicp, 9, 1) },
    hasLookUpTable: tags.has('A2B0'),
  };
}
