// A profile's looks and templates are listed, named and deleted alike.
import { sortBy } from 'es-toolkit';
import { useMemo } from 'react';

import { askToConfirm } from '@/components/dialogs';
import { IconButton } from '@/components/IconButton';
import { Row } from '@/components/Row';
import type { RecordOf } from '@/lib/plan/kinds';
import { remove } from '@/lib/plan/plan';
import { commitWithoutUndo, usePlan } from '@/lib/storage/planStore';

type StyleKind = 'look' | 'template';
type Named = { id: string; name: string };

/** The oldest first. */
export function useSavedStyles<Kind extends StyleKind>(kind: Kind, profileId: string) {
  const table = usePlan((plan) => plan[kind]) as ReadonlyMap<string, RecordOf<Kind>>;
  return useMemo(() => {
    const own = [...table.values()].filter((style) => style.profileId === profileId);
    return sortBy(own, ['createdAt']);
  }, [table, profileId]);
}

export function freeName(stem: string, taken: Named[]) {
  let number = taken.length + 1;
  while (taken.some(({ name }) => name === `${stem} ${number}`)) number++;
  return `${stem} ${number}`;
}

export function SavedStyleRows({ kind, styles }: { kind: StyleKind; styles: Named[] }) {
  async function confirmAndDelete({ id, name }: Named) {
    const isSure = await askToConfirm({
      title: `Delete “${name}”?`,
      message: `Posts made with this ${kind} stay as they are.`,
      action: 'Delete',
      danger: true,
    });
    if (isSure) await commitWithoutUndo(() => [remove(kind, id)]);
  }
  return styles.map((style) => (
    <Row key={style.id} label={style.name} icon="bookmark-outline">
      <IconButton
        icon="trash-outline"
        label={`Delete ${style.name}`}
        onPress={() => confirmAndDelete(style)}
      />
    </Row>
  ));
}
