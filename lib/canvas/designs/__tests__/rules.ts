// Any mix of photos, and the rules of a design, read from the scene that the painter would get.
import { range, sumBy } from 'es-toolkit';
import fc from 'fast-check';

import { compositionSchema, photoOf } from '../../composition';
import {
  areaOf,
  boundsWhenTurned,
  centreOf,
  contains,
  overlapOf,
  rectAround,
  tileWindow,
  turnedAbout,
} from '../../geometry';
import { windowsOf } from '../../placement';
import { sceneOf } from '../../sceneOf';

const CAMERA_SHAPES = [9 / 16, 2 / 3, 3 / 4, 4 / 5, 1, 4 / 3, 3 / 2, 16 / 9];
const whole = (min, max) => fc.noBias(fc.integer({ min, max }));
const usual = fc.constantFrom(...CAMERA_SHAPES);
const odd = whole(30, 1100).map((hundredths) => hundredths / 100);
const share = whole(20, 80).map((percent) => percent / 100);

export const photoShaped = (shape, index) =>
  photoOf({
    media: {
      sha256: `${index}`.padStart(64, '0'),
      format: 'jpg',
      width: Math.round(shape * 1500),
      height: 1500,
    },
  });

export const anyMix = fc
  .tuple(
    fc.oneof(whole(2, 5), whole(2, 30), fc.constant(30)),
    fc.oneof(
      fc.constant(usual),
      fc.constant(fc.oneof({ arbitrary: usual, weight: 4 }, odd)),
      fc.oneof(usual, usual, odd).map((shape) => fc.constant(shape)),
    ),
  )
  .chain(([length, shape]) =>
    fc.record({
      ratio: fc.constantFrom('4:5', '1:1', '3:4'),
      seed: whole(0, 5),
      photos: fc.array(fc.record({ shape, focus: fc.record({ x: share, y: share }) }), {
        minLength: length,
        maxLength: length,
      }),
    }),
  );

const pair = (ratio, seed, ...photos) => [
  { ratio, seed, photos: photos.map(([shape, x, y]) => ({ shape, focus: { x, y } })) },
];

/** Two photos that fill two slides only at a few widths. */
export const HARD_PAIRS = [
  pair('1:1', 4, [9 / 16, 0.62, 0.63], [9 / 16, 0.59, 0.65]),
  pair('1:1', 4, [9 / 16, 0.51, 0.48], [9 / 16, 0.56, 0.74]),
  pair('4:5', 2, [16 / 9, 0.71, 0.63], [2 / 3, 0.52, 0.71]),
];

function printsOf(composition, mix) {
  const marks = sceneOf(composition).marks.filter((mark) => mark.kind === 'photo' && mark.layerId);
  return marks.map(({ file, rect, clip, turn }) => {
    const { shape, focus } = mix.photos[Number(file.sha256)];
    const turned = (point) => turnedAbout(turn?.about ?? point, point, turn?.degrees);
    return {
      shape,
      clip,
      bounds: rectAround(turned(centreOf(clip)), boundsWhenTurned(clip, turn?.degrees)),
      focus: turned({ x: rect.x + rect.width * focus.x, y: rect.y + rect.height * focus.y }),
      reach: 0.125 * Math.min(rect.width, rect.height),
      cropped: 1 - areaOf(clip) / areaOf(rect),
      isCameraShaped: CAMERA_SHAPES.includes(shape),
    };
  });
}

export function brokenRules(composition, mix) {
  const prints = printsOf(composition, mix);
  const slides = windowsOf(composition);
  const seams = slides.slice(1).map(({ x }) => x);
  const tile = tileWindow(slides[0]);
  const covered = (area) =>
    sumBy(prints, ({ bounds }) => areaOf(overlapOf(bounds, area))) / areaOf(area);
  const depthAt = (seam, { bounds }) => Math.min(seam - bounds.x, bounds.x + bounds.width - seam);
  const cut = seams.flatMap((seam) =>
    prints.filter((print) => depthAt(seam, print) > 0).map((print) => ({ seam, ...print })),
  );
  const usualOnes = prints.filter(({ isCameraShaped }) => isCameraShaped);
  const [cover] = prints;
  const strip = { ...slides[0], width: slides.length * 1080 };
  const rules = {
    'is valid': compositionSchema.safeParse(composition).success,
    'has 2 to 20 slides': slides.length >= 2 && slides.length <= 20,
    'has 100 layers at most, each with its own id':
      new Set(composition.layers.map(({ id }) => id).slice(0, 100)).size ===
      composition.layers.length,
    'shows each photo once': range(mix.photos.length).every(
      (index) =>
        composition.layers.filter(({ photo }) => Number(photo?.media.sha256) === index).length ===
        1,
    ),
    'keeps photos on the slides': prints.every(
      ({ clip }) => areaOf(overlapOf(clip, strip)) === areaOf(clip),
    ),
    'crosses every seam': seams.every((seam) => cut.some((print) => print.seam === seam)),
    'leaves no sliver': cut.every((print) => depthAt(print.seam, print) >= 95),
    'cuts no busiest part': cut.every(
      ({ seam, focus, reach }) => Math.abs(seam - focus.x) >= reach,
    ),
    'leaves no slide empty': slides.every((slide) => covered(slide) >= 0.08),
    'fills the tile': covered(tile) >= 0.2,
    'has the cover’s subject in the tile': cover.shape > 2 || contains(tile, cover.focus),
    'crops no photo by over half': usualOnes.every(({ cropped }) => cropped <= 0.5),
  };
  return {
    broken: Object.keys(rules).filter((rule) => !rules[rule]),
    cropped: usualOnes.map(({ cropped }) => cropped),
  };
}
