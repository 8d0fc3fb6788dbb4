// The colour maths. Adjustments become a grade: a curve for each channel, and then a saturation.
// Whatever shows or saves an adjusted photo only looks its pixels up in that.
import { clamp } from 'es-toolkit';

import { type Adjustments, type SliderName } from '@/lib/canvas/composition';

import { PRESETS, type Recipe, type Rgb } from './presets';

export interface Grade {
  /** 256 RGBA pixels: what each level of each channel becomes. */
  curves: Uint8Array<ArrayBuffer>;
  /** Scales each channel's distance from the pixel's grey. */
  saturation: number;
}

/** How much of a pixel's grey each channel makes. */
export const GREY: Rgb = [0.299, 0.587, 0.114];
export const CHANNELS = [0, 1, 2] as const;
export type Channel = (typeof CHANNELS)[number];

/** Stops of light for each channel, at the end of a slider. Warmth and tint keep the brightness. */
export const STOPS = {
  exposure: [2, 2, 2],
  warmth: [0.7, -0.11, -0.95],
  tint: [0.4, -0.25, 0.4],
} satisfies Partial<Record<SliderName, Rgb>>;

/** Above this much light a gain eases off, so that highlights keep their detail. */
const KNEE = 0.9;
/** How far white itself dims, so that a burnt-out sky can be brought back without turning grey. */
const WHITE_FOLLOWS = { exposure: 0.25, cast: 0.4, highlights: 0.7 };
/** At the end of its slider Whites moves white by this many stops, and as many as it was dimmed. */
const WHITES = 0.35;
/**
 * A dimmed channel rejoins white along a power. A steep one would turn a warm sky pink, so it takes
 * Whites to steepen it: that sets burnt-out pixels apart from those that only need dimming.
 */
const RETURN_TO_WHITE = { gentle: 9, steeperBy: 31, perWhitesAndStop: 16 };
/** A steep return ends this much early, or it would turn a JPEG's noise near white into speckles. */
const WHITE_NOISE = 0.03;
const FADED = { black: 0.2, white: 0.05 };

export const lightOf = (level: number) =>
  level <= 0.04045 ? level / 12.92 : ((level + 0.055) / 1.055) ** 2.4;
export const levelOf = (light: number) =>
  light <= 0.0031308 ? light * 12.92 : 1.055 * light ** (1 / 2.4) - 0.055;

/** Multiplies light, but leaves 1 at 1. */
function amplified(light: number, gain: number, steepness: number) {
  if (gain <= 1) {
    const power = RETURN_TO_WHITE.gentle + RETURN_TO_WHITE.steeperBy * steepness;
    return gain * light + (1 - gain) * Math.min(1, light * (1 + WHITE_NOISE * steepness)) ** power;
  }
  const over = Math.max(0, light * gain - KNEE);
  const bend = 1 / (1 - KNEE) - 1 / (gain - KNEE);
  return light * gain - over + over / (1 + over * bend);
}

// Each of these rises from black to white for any amount from -1 to 1, so tones keep their order.
const withShadows = (level: number, amount: number) =>
  level + amount * (amount > 0 ? 1.5 : 0.9) * level * (1 - level) ** 3;
const withHighlights = (level: number, amount: number) => 1 - withShadows(1 - level, -amount);
const withContrast = (level: number, amount: number) =>
  level + amount * 0.95 * level * (1 - level) * (2 * level - 1);
const withFade = (level: number, amount: number) =>
  level + amount * (FADED.black * (1 - level) ** 3 - FADED.white * level ** 3);

function recipeOf({ preset }: Adjustments) {
  const recipe: Recipe = preset ? PRESETS[preset.name] : {};
  return { recipe, strength: (preset?.strength ?? 0) / 100 };
}

/** What becomes of each level of a channel, from 0 to 255. */
export function curveOf(adjust: Adjustments, channel: Channel) {
  const { recipe, strength } = recipeOf(adjust);
  const amountOf = (name: SliderName, toning = 0) =>
    ((adjust[name] ?? 0) + ((recipe[name] ?? 0) + toning) * strength) / 100;
  const bounded = (name: SliderName, toning?: number) => clamp(amountOf(name, toning), -1, 1);
  const stopsOf = (name: keyof typeof STOPS) => amountOf(name) * STOPS[name][channel];

  const [exposure, cast] = [stopsOf('exposure'), stopsOf('warmth') + stopsOf('tint')];
  const [whites, stopsDown] = [bounded('whites'), Math.max(0, -exposure - cast)];
  const dimming =
    Math.min(0, exposure) * WHITE_FOLLOWS.exposure +
    Math.min(0, cast) * WHITE_FOLLOWS.cast +
    Math.min(0, bounded('highlights')) * WHITE_FOLLOWS.highlights +
    whites * (WHITES + stopsDown);
  const steepness = Math.min(1, RETURN_TO_WHITE.perWhitesAndStop * Math.abs(whites) * stopsDown);
  const [white, gain] = [2 ** dimming, 2 ** (exposure + cast - dimming)];
  const shadows = bounded('shadows', recipe.toning?.shadows[channel]);
  const highlights = bounded('highlights', recipe.toning?.highlights[channel]);
  const [contrast, fade] = [bounded('contrast'), bounded('fade')];
  return (level: number) => {
    const exposed = levelOf(amplified(lightOf(level / 255), gain, steepness));
    const toned = levelOf(
      Math.min(1, white * lightOf(withHighlights(withShadows(exposed, shadows), highlights))),
    );
    return 255 * clamp(withFade(withContrast(toned, contrast), fade), 0, 1);
  };
}

export function gradeOf(adjust: Adjustments): Grade {
  const curves = new Uint8Array(256 * 4).fill(255);
  for (const channel of CHANNELS) {
    const curve = curveOf(adjust, channel);
    for (let level = 0; level < 256; level++)
      curves[level * 4 + channel] = Math.round(curve(level));
  }
  const { recipe, strength } = recipeOf(adjust);
  // Multiplied, so that no slider brings colour back to a black and white preset.
  const saturation =
    (1 + (adjust.saturation ?? 0) / 100) * (1 + ((recipe.saturation ?? 0) * strength) / 100);
  return { curves, saturation };
}

/** Grades RGBA pixels in place. */
export function gradePixels(rgba: Uint8Array, { curves, saturation }: Grade) {
  const pixels = new Uint8ClampedArray(rgba.buffer, rgba.byteOffset, rgba.length);
  const [fromRed, fromGreen, fromBlue] = GREY;
  for (let at = 0, end = pixels.length; at < end; at += 4) {
    const red = curves[(pixels[at] ?? 0) * 4] ?? 0;
    const green = curves[(pixels[at + 1] ?? 0) * 4 + 1] ?? 0;
    const blue = curves[(pixels[at + 2] ?? 0) * 4 + 2] ?? 0;
    const grey = (fromRed * red + fromGreen * green + fromBlue * blue) * (1 - saturation);
    pixels[at] = grey + red * saturation;
    pixels[at + 1] = grey + green * saturation;
    pixels[at + 2] = grey + blue * saturation;
  }
}
