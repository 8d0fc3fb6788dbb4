import { askToConfirm } from '@/components/dialogs';
import type { Composition } from '@/lib/canvas/composition';
import { styleOf } from '@/lib/canvas/look';
import { newId } from '@/lib/device/crypto';
import { type Plan, put, remove } from '@/lib/plan/plan';
import type { Look } from '@/lib/plan/records';
import { commitWithoutUndo, currentPlan } from '@/lib/storage/planStore';

export const MAX_LOOK_NAME_LENGTH = 40;

export const looksOf = (table: Plan['look'], profileId: string) =>
  [...table.values()]
    .filter((look) => look.profileId === profileId)
    .sort((a, b) => a.createdAt - b.createdAt);

export function freeName(looks: Look[]) {
  let number = looks.length + 1;
  while (looks.some(({ name }) => name === `Look ${number}`)) number++;
  return `Look ${number}`;
}

/** Resolves to whether it was saved: replacing a look of the same name is asked about first. */
export async function saveLook(profileId: string, typedName: string, picture: Composition) {
  const looks = looksOf(currentPlan().look, profileId);
  const name = typedName.normalize().trim() || freeName(looks);
  const namesake = looks.find((look) => look.name.toLowerCase() === name.toLowerCase());
  if (namesake && !(await askToConfirm({ title: `Replace “${name}”?`, action: 'Replace' }))) {
    return false;
  }
  const { id, createdAt } = namesake ?? { id: newId(), createdAt: Date.now() };
  return commitWithoutUndo(() => [
    put('look', { id, profileId, name, createdAt, style: styleOf(picture) }),
  ]);
}

export async function deleteLook({ id, name }: Look) {
  const isSure = await askToConfirm({
    title: `Delete “${name}”?`,
    message: 'Posts made with this look stay as they are.',
    action: 'Delete',
    danger: true,
  });
  if (isSure) await commitWithoutUndo(() => [remove('look', id)]);
}
