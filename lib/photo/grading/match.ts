// Match: the sliders that put one photo in another's light. Unless they show one scene, it goes only
// by what is nearly grey in each, and with restraint, so a subject's own colours are left alone.
import { clamp, mapValues, meanBy, sumBy } from 'es-toolkit';

import type { Adjustments } from '@/lib/canvas/composition';

import { gradeOf, gradePixels, GREY, STOPS } from './grade';
import {
  DARKEST,
  dot,
  isTelling,
  type Light,
  lightFor,
  perChannel,
  perLight,
  coloursIn,
  RANK_COUNT,
  ranksAlong,
  stopsOf,
} from './light';
import { asOneScene, type Fit } from './oneScene';
import type { Rgb } from './presets';

/** Between scenes, this share of a difference is put down to the light, up to a slider's `most`. */
const RESTRAINT = {
  exposure: { share: 0.5, most: 28 },
  warmth: { share: 0.9, most: 36 },
  tint: { share: 0.6, most: 14 },
};
/** A photo is dimmed by only this share of that, since its whites turn grey. */
const DIMMING = 0.5;
/** How far from grey a grey thing strays under common lights, in steps of the sliders. */
const GREY_REACH = { warmth: 42, tint: 26 };
/** With this share of grey, a photo's cast is half believed. */
const ENOUGH_GREY = 0.04;

/** The cast of a photo's greys, and how bright its lit parts are. */
function readLight(pixels: Rgb[]) {
  const greys = pixels
    .filter((pixel) => pixel.every(isTelling))
    .map((pixel) => {
      const { warmth, tint } = lightFor(perChannel((channel) => stopsOf(pixel[channel])));
      const away = (warmth / GREY_REACH.warmth) ** 2 + (tint / GREY_REACH.tint) ** 2;
      return { warmth, tint, weight: (Math.exp(-away / 2) * dot(pixel, GREY)) / 255 };
    });
  const weight = sumBy(greys, (grey) => grey.weight) + ENOUGH_GREY * pixels.length;
  // A night sky or a black backdrop is not underexposed.
  const lit = pixels.filter((pixel) => Math.max(...pixel) > 2 * DARKEST);
  const brighterHalf = ranksAlong(lit, GREY).slice(RANK_COUNT / 2);
  return {
    exposure: (100 * meanBy(brighterHalf, stopsOf)) / STOPS.exposure[0],
    warmth: sumBy(greys, (grey) => grey.warmth * grey.weight) / weight,
    tint: sumBy(greys, (grey) => grey.tint * grey.weight) / weight,
    litShare: lit.length / pixels.length,
  };
}

type Reading = ReturnType<typeof readLight>;

const restrained = (own: Reading, wanted: Reading): Light =>
  perLight((name) => {
    const { share, most } = RESTRAINT[name];
    const belief = name === 'exposure' ? own.litShare * wanted.litShare : 1;
    const amount = most * Math.tanh(((wanted[name] - own[name]) * belief * share) / most);
    return name === 'exposure' && amount < 0 ? amount * DIMMING : amount;
  });

/**
 * Samples are a few hundred RGBA pixels of photos as they were taken. Each photo gets the model's
 * own adjustments, with the light that it needs to resemble the model.
 */
export function matcherFor(modelSample: Uint8Array, adjust: Adjustments = {}) {
  const { exposure, warmth, tint, whites, ...style } = adjust;
  const lit = Uint8Array.from(modelSample);
  gradePixels(lit, gradeOf({ exposure, warmth, tint, whites }));
  const model = coloursIn(lit);
  const wanted = readLight(model);

  return (sample: Uint8Array): Adjustments => {
    const pixels = coloursIn(sample);
    const { likeness, fit } = asOneScene(pixels, model);
    const careful: Partial<Fit> = restrained(readLight(pixels), wanted);
    const given: Adjustments = style;
    const sliders = mapValues(fit, (exact, name) => {
      const value = likeness * exact + (1 - likeness) * (careful[name] ?? 0);
      return clamp(Math.round(value + (given[name] ?? 0)), -100, 100);
    });
    return { ...style, ...sliders };
  };
}
