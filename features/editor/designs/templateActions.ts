import { sortBy } from 'es-toolkit';

import { askToConfirm } from '@/components/dialogs';
import { notify } from '@/components/Toast';
import type { Composition } from '@/lib/canvas/composition';
import { slotCountOf, templateOf } from '@/lib/canvas/designs/template';
import { newId } from '@/lib/device/crypto';
import { isSame } from '@/lib/plan/isSame';
import { type Plan, put, remove } from '@/lib/plan/plan';
import type { Template } from '@/lib/plan/records';
import { commitWithoutUndo, currentPlan } from '@/lib/storage/planStore';

/** The newest first. */
export const templatesOf = (table: Plan['template'], profileId: string) =>
  sortBy(
    [...table.values()].filter((template) => template.profileId === profileId),
    [({ createdAt }) => -createdAt],
  );

export async function keepTemplate(profileId: string, picture: Composition) {
  const composition = templateOf(picture);
  if (slotCountOf(composition) === 0) throw new Error('Put a photo on the slides first.');
  const templates = templatesOf(currentPlan().template, profileId);
  const twin = templates.find((template) => isSame(template.composition, composition));
  if (twin) return notify(`This is already kept, as ${twin.name}.`);
  let number = templates.length + 1;
  while (templates.some(({ name }) => name === `My template ${number}`)) number++;
  const template = { id: newId(), profileId, name: `My template ${number}`, composition };
  const isKept = await commitWithoutUndo(() => [
    put('template', { ...template, createdAt: Date.now() }),
  ]);
  if (isKept) notify(`Kept as ${template.name}, ahead of the designs.`);
}

/** Resolves to whether it was deleted. */
export async function deleteTemplate({ id, name }: Template) {
  const isSure = await askToConfirm({
    title: `Delete “${name}”?`,
    message: 'Carousels made with it stay as they are.',
    action: 'Delete',
    danger: true,
  });
  return isSure && commitWithoutUndo(() => [remove('template', id)]);
}
