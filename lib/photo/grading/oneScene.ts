// Two photos of one scene differ only in their light, so they can be compared tone for tone.
import { clamp, mapValues, mean, meanBy, range, sumBy, zip } from 'es-toolkit';

import { CHANNELS, curveOf, GREY, levelOf, lightOf } from './grade';
import {
  BRIGHTEST,
  isTelling,
  type Light,
  lightFor,
  perChannel,
  ranksAlong,
  stopsOf,
} from './light';
import type { Rgb } from './presets';

/** What may remain unexplained by the light, as a share of the photo's own range of colours. */
const REMAINDER = { surely: 0.12, surelyNot: 0.21 };
/** Brightness, and three opposed pairs of hues. */
const DIRECTIONS: Rgb[] = [GREY, [1, -1, 0], [0, 1, -1], [-1, 0, 1]];
/** No light is further than this from another, in steps of warmth or tint. */
const WIDEST_CAST = 100;

const TONES = ['highlights', 'shadows', 'whites'] as const;
export type Fit = Light & Record<(typeof TONES)[number], number>;
/** What a step of a tone's slider must gain to be worth taking, as a share of the whole difference. */
const TONE_COST = 0.0003;

/** One step each. Channels clip apart, so each can move alone, by a step of exposure. */
const MOVES: Partial<Fit>[] = [
  ...CHANNELS.map((channel) => lightFor(perChannel((each) => (each === channel ? 0.02 : 0)))),
  ...(['exposure', ...TONES] as const).map((name) => ({ [name]: 1 })),
  // These leave white where it is.
  { exposure: -1, whites: 1 },
  { highlights: -1, whites: 1.4 },
];
const STEPS = [16, 16, 8, 8, 8, 4, 4, 4, 2, 2, 2, 1, 1];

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

/** Nudges the sliders while that helps, which makes up for eased and clipped highlights. */
function polished(first: Fit, pairs: readonly TonePair[][]) {
  const stepCost = TONE_COST * meanBy(pairs.flat(), ([own, to]) => Math.abs(own - to));
  function tried(fit: Fit) {
    const apart = meanBy(CHANNELS, (channel) => {
      const curve = curveOf(fit, channel);
      // A JPEG scatters burnt-out pixels over the last few levels.
      const errorOf = ([own, to]: TonePair) => Math.abs(curve(own > BRIGHTEST ? 255 : own) - to);
      return meanBy(pairs[channel] ?? [], errorOf);
    });
    return { fit, error: apart + stepCost * sumBy(TONES, (name) => Math.abs(fit[name])) };
  }
  let best = tried(first);
  for (const step of STEPS) {
    for (const move of MOVES) {
      for (const by of [step, -step]) {
        const next = tried(
          mapValues(best.fit, (value, name) => clamp(value + by * (move[name] ?? 0), -100, 100)),
        );
        if (next.error >= best.error) continue;
        best = next;
        break;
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
  const first = {
    ...mapValues(light, (value) => clamp(value, -100, 100)),
    highlights: 0,
    shadows: 0,
    whites: 0,
  };
  return { likeness, fit: likeness > 0 ? polished(first, pairs) : first };
}
