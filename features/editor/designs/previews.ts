// The first slides of every choice, made of the person's photos. They are worked out one by one.
import { attempt, delay } from 'es-toolkit';
import { createStore } from 'zustand';

import { SLIDE_WIDTH } from '@/constants/instagram';
import { blankComposition, type Composition } from '@/lib/canvas/composition';
import { photosToArrange, withOnlyPhotos } from '@/lib/canvas/designs/arrange';
import type { Scene } from '@/lib/canvas/scene';
import { sceneOf } from '@/lib/canvas/sceneOf';
import { lookAt, sightKeyOf } from '@/lib/render/sights';

import type { Choice } from './choices';

export const PREVIEW_WIDTH = 2 * SLIDE_WIDTH;
/** A mark that starts this far past the preview can't be turned or blurred into it. */
const OUT_OF_SIGHT = PREVIEW_WIDTH + 100;

/** By the choice's name. `null` is for a template that has no room for the photos. */
export const previews = createStore(() => ({
  key: '',
  scenes: {} as Record<string, Scene | null>,
}));

/** Leaves out what lies further on, so that those photos are never decoded. */
function openingOf(composition: Composition): Scene {
  const { marks, ...scene } = sceneOf(composition);
  const shown = marks.filter(
    (mark) =>
      (mark.kind === 'text' ? mark.at : mark.kind === 'photo' ? mark.clip : mark.rect).x <
      OUT_OF_SIGHT,
  );
  return { ...scene, marks: shown };
}

/** Makes those that are lacking, until the signal says to stop. */
export async function makePreviews(of: Composition, choices: Choice[], signal: AbortSignal) {
  const photos = photosToArrange(of);
  const key = JSON.stringify([of.ratio, photos.map((photo) => [sightKeyOf(photo), photo.adjust])]);
  if (key !== previews.getState().key) previews.setState({ key, scenes: {} });
  await lookAt(photos);
  const bare = withOnlyPhotos(blankComposition('free', of.ratio), photos);
  for (const { name, arrange } of choices) {
    if (name in previews.getState().scenes) continue;
    // Touches get their turn between designs.
    await delay(0);
    if (signal.aborted) return;
    const [, scene] = attempt(() => openingOf(arrange(bare, 0)));
    previews.setState(({ scenes }) => ({ scenes: { ...scenes, [name]: scene } }));
  }
}
