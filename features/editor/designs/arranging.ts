// Choosing photos, a design or another take. Each is one undo step.
import { attempt } from 'es-toolkit';

import { describeError } from '@/components/dialogs';
import { runJob } from '@/components/JobDialog';
import { notify } from '@/components/Toast';
import { DESIGN_PHOTOS } from '@/constants/limits';
import { blankComposition, type Composition, type Edit, photoOf } from '@/lib/canvas/composition';
import { FIRST_DESIGN } from '@/lib/canvas/designs';
import { photosToArrange, withOnlyPhotos } from '@/lib/canvas/designs/arrange';
import { withRatio } from '@/lib/canvas/edits';
import { freePhoto } from '@/lib/canvas/freeLayers';
import { rectOf } from '@/lib/canvas/geometry';
import { withLayersAdded } from '@/lib/canvas/layers';
import { slideSizeOf } from '@/lib/canvas/placement';
import { type DraftPart, inEveryPart, inPart } from '@/lib/plan/draft';
import { lookAt } from '@/lib/render/sights';

import type { Editor } from '../openEditor';
import { type Choice, designChoice } from './choices';

/** The selected layer may be another photo afterwards, so none stays selected. */
function rearrange(editor: Editor, key: string, { ratio }: Choice, edit: Edit<Composition>) {
  const reshape = inEveryPart((each) => withRatio(each, ratio ?? each.ratio));
  editor.history.change((draft) => inPart(key, edit)(reshape(draft)));
  editor.select({ key, layerId: undefined });
}

/** Choosing the one that is in use gives another take of it. */
export async function arrangeBy(editor: Editor, { key, composition }: DraftPart, choice: Choice) {
  await lookAt(photosToArrange(composition));
  rearrange(editor, key, choice, (now) => {
    if (photosToArrange(now).length < DESIGN_PHOTOS.min) return now;
    return choice.arrange(now, now.design?.name === choice.name ? now.design.seed + 1 : 0);
  });
}

/** The picked photos take the place of those that were there, but a lone one is joined by them. */
export async function arrangeNewPhotos(
  editor: Editor,
  { key, composition }: DraftPart,
  choice = designChoice(FIRST_DESIGN),
) {
  const present = photosToArrange(composition);
  const kept = present.length < DESIGN_PHOTOS.min ? present : [];
  const picked = (await editor.pick(DESIGN_PHOTOS.max - kept.length, true)).map(photoOf);
  const photos = [...kept, ...picked];
  if (!picked[0]) return;
  if (photos.length < DESIGN_PHOTOS.min) {
    const lone = freePhoto(picked[0], rectOf(slideSizeOf(composition)));
    rearrange(editor, key, choice, (now) => withLayersAdded(now, [lone]));
    return notify('Add at least one more photo to see the designs.');
  }
  const isSeen = await runJob('Arranging photos', ({ onProgress }) =>
    lookAt(photos, onProgress).then(() => true),
  );
  if (!isSeen) return;
  const refill = (by: Choice) =>
    rearrange(editor, key, by, (now) => by.arrange(withOnlyPhotos(now, photos), 0));
  const [refusal] = attempt(() => refill(choice));
  if (!refusal) return;
  // The photos are worth more than the template that has no room for them.
  refill(designChoice(FIRST_DESIGN));
  notify(describeError(refusal));
}

export function startBlank(editor: Editor, { key }: DraftPart) {
  editor.history.change(inPart(key, ({ ratio }) => blankComposition('free', ratio)));
  editor.select({ key, layerId: undefined, tool: 'layers' });
}
