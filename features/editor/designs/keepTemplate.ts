import { notify } from '@/components/Toast';
import type { Composition } from '@/lib/canvas/composition';
import { slotCountOf, templateOf } from '@/lib/canvas/designs/template';
import { newId } from '@/lib/device/crypto';
import { isSame } from '@/lib/plan/isSame';
import { put } from '@/lib/plan/plan';
import type { Template } from '@/lib/plan/records';
import { commitWithoutUndo } from '@/lib/storage/planStore';

import { freeName } from '../savedStyles';

/** `kept` are the profile's other templates. */
export async function keepTemplate(profileId: string, picture: Composition, kept: Template[]) {
  const composition = templateOf(picture);
  if (slotCountOf(composition) === 0) throw new Error('Put a photo on the slides first.');
  const twin = kept.find((template) => isSame(template.composition, composition));
  if (twin) return notify(`This is already kept, as ${twin.name}.`);
  const name = freeName('My template', kept);
  const template = { id: newId(), profileId, name, composition, createdAt: Date.now() };
  if (await commitWithoutUndo(() => [put('template', template)]))
    notify(`Kept as ${name}, ahead of the designs.`);
}
