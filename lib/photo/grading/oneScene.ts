// Two photos of one scene differ only in their light, so they can be compared tone for tone.
import { clamp, mean, meanBy, range, sumBy, zip } from 'es-toolkit';

import { CHANNELS, curveOf, GREY, levelOf, lightOf } from './grade';
import { isTelling, lightFor, perChannel, ranksAlong, stopsOf } from './light';
import type { Rgb } from './presets';

/** What may remain unexplained by the light, as a share of the photo's own range of colours. */
const REMAINDER = { surely: 0.1, surelyNot: 0.22 };
/** Brightness, and three opposed pairs of hues. */
const DIRECTIONS: Rgb[] = [GREY, [1, -1, 0], [0, 1, -1], [-1, 0, 1]];
/** No light is further than this from another, in steps of warmth or tint. */
const WIDEST_CAST = 100;

const FITTED = ['exposure', 'warmth', 'tint', 'highlights', 'shadows'] as const;
export type Fit = Record<(typeof FITTED)[number], number>;
/** What a step of highlights or shadows must gain, in levels, to be worth taking. */
const TONE_COST = 0.01;

type TonePair = [own: number, wanted: number];

function tonePairsOf(pixels: Rgb[], model: Rgb[]) {
  return perChannel((channel): TonePair[] => {
    const only = perChannel((each) => Number(each === channel));
    return zip(ranksAlong(pixels, only), ranksAlong(model, only));
  });
}

function stopsLacking(pairs: TonePair[]) {
  const telling = pairs.filter((pair) => pair.every(isTelling));
  const weight = sumBy(telling, ([own]) => own);
  return weight && sumBy(telling, ([own, to]) => own * (stopsOf(to) - stopsOf(own))) / weight;
}

/** The model as a camera would have taken it with so many stops less, clipping and all. */
function relit(model: Rgb[], stops: Rgb) {
  const curves = perChannel((channel) =>
    range(256).map(
      (level) => 255 * levelOf(Math.min(1, lightOf(level / 255) / 2 ** stops[channel])),
    ),
  );
  return model.map((pixel) => perChannel((channel) => curves[channel][pixel[channel]] ?? 0));
}

function remainderBetween(pixels: Rgb[], others: Rgb[]) {
  const measures = DIRECTIONS.map((direction) => {
    const [own, other] = [ranksAlong(pixels, direction), ranksAlong(others, direction)];
    const middle = mean(own);
    return {
      apart: meanBy(zip(own, other), ([a, b]) => Math.abs(a - b)),
      reach: meanBy(own, (value) => Math.abs(value - middle)),
    };
  });
  const reach = sumBy(measures, (each) => each.reach);
  return reach > 0 ? sumBy(measures, ({ apart }) => apart) / reach : Infinity;
}

/** Nudges one slider at a time while that helps, which makes up for eased and clipped highlights. */
function polished(first: Fit, pairs: readonly TonePair[][]) {
  function errorOf(fit: Fit) {
    const apart = meanBy(CHANNELS, (channel) => {
      const curve = curveOf(fit, channel);
      return meanBy(pairs[channel] ?? [], ([own, to]) => Math.abs(curve(own) - to));
    });
    return apart + TONE_COST * (Math.abs(fit.highlights) + Math.abs(fit.shadows));
  }
  let best = { fit: first, error: errorOf(first) };
  for (const step of [12, 12, 12, 6, 6, 6, 3, 3, 1, 1]) {
    for (const name of FITTED) {
      for (const move of [step, -step]) {
        const fit = { ...best.fit, [name]: clamp(best.fit[name] + move, -100, 100) };
        const error = errorOf(fit);
        if (error < best.error) best = { fit, error };
      }
    }
  }
  return best.fit;
}

/** The sliders that would make them alike, and from 0 to 1 how surely they show one scene. */
export function asOneScene(pixels: Rgb[], model: Rgb[]) {
  const pairs = tonePairsOf(pixels, model);
  const stops = perChannel((channel) => stopsLacking(pairs[channel]));
  const light = lightFor(stops);
  const { surely, surelyNot } = REMAINDER;
  const remainder = remainderBetween(pixels, relit(model, stops));
  const isPossible = Math.hypot(light.warmth, light.tint) <= WIDEST_CAST;
  const likeness = isPossible ? clamp((surelyNot - remainder) / (surelyNot - surely), 0, 1) : 0;
  const first = { ...light, exposure: clamp(light.exposure, -100, 100), highlights: 0, shadows: 0 };
  return { likeness, fit: likeness > 0 ? polished(first, pairs) : first };
}
