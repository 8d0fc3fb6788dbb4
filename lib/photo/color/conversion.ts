import { attempt } from 'es-toolkit';
import { unzlibSync } from 'fflate';

import { dissect } from '@/protocol/photoFile';

import { codedSpace, type Curve, HLG, PQ } from './colorSpace';
import type { Conversion } from './convertToSrgb';
import { readProfile } from './iccProfile';

/** Enough that a step is under half a level, even beside black. */
const LIGHT_STEPS = 8192;
/** Bounds what a small compressed profile can swell to. */
const MAX_PROFILE_BYTES = 2 ** 20;

const toSrgbLevel = (light: number) =>
  255 * (light <= 0.0031308 ? 12.92 * light : 1.055 * light ** (1 / 2.4) - 0.055);

function colorSpaceOf(file: Uint8Array) {
  const { icc, deflatedIcc, colorCodes } = dissect(file);
  const bytes = deflatedIcc
    ? unzlibSync(deflatedIcc, { out: new Uint8Array(MAX_PROFILE_BYTES) })
    : icc;
  const profile = bytes && readProfile(bytes);
  const codes = profile?.codes ?? colorCodes;
  // An HLG file's own curves are its maker's rendering for ordinary screens. Curves can't hold PQ.
  const needsCodes = codes?.transfer === PQ || (codes?.transfer === HLG && profile?.hasLookUpTable);
  return (needsCodes ? undefined : profile?.space) ?? (codes && codedSpace(codes));
}

/** Profiles of sRGB differ in their last digits. */
const changesNothing = ({ lights, primaries }: Conversion) =>
  primaries.every((primary, own) =>
    primary.every((share, channel) => Math.abs(share - Number(channel === own)) < 0.004),
  ) &&
  lights.every((table) =>
    table.every(
      (light, level) => Math.abs(toSrgbLevel(light) - (255 * level) / (table.length - 1)) < 1,
    ),
  );

function tablesFor(file: Uint8Array, bitDepth: number): Conversion | null {
  const space = colorSpaceOf(file);
  if (!space) return null;
  const {
    curves: [red, green, blue],
    ...rest
  } = space;
  const tableOf = (curve: Curve) =>
    Float32Array.from({ length: 2 ** bitDepth }, (_, level) => curve(level / (2 ** bitDepth - 1)));
  return {
    ...rest,
    lights: [tableOf(red), tableOf(green), tableOf(blue)],
    levels: Uint8Array.from({ length: LIGHT_STEPS + 1 }, (_, step) =>
      Math.round(toSrgbLevel(step / LIGHT_STEPS)),
    ),
  };
}

/**
 * How to bring an encoded picture's numbers to sRGB, or null if they are sRGB already. As in
 * browsers, a picture with no profile or a broken one is taken as sRGB.
 */
export function conversionFor(file: Uint8Array, bitDepth = 8) {
  const [, conversion] = attempt(() => tablesFor(file, bitDepth));
  return conversion && !changesNothing(conversion) ? conversion : null;
}
