import { useState } from 'react';

import { Button } from '@/components/Button';
import { Chip } from '@/components/Chip';
import { askToConfirm } from '@/components/dialogs';
import { Field } from '@/components/Field';
import { Sheet } from '@/components/Sheet';
import { SideScroller } from '@/components/SideScroller';
import { notify } from '@/components/Toast';
import { Typography } from '@/components/Typography';
import type { Composition } from '@/lib/canvas/composition';
import { styleOf, withRatioOf, withStyle } from '@/lib/canvas/look';
import { newId } from '@/lib/device/crypto';
import { inEveryPart, inPart } from '@/lib/plan/draft';
import { put } from '@/lib/plan/plan';
import type { Look } from '@/lib/plan/records';
import { commitWithoutUndo } from '@/lib/storage/planStore';

import { AllSlidesSwitch } from '../controls/AllSlidesSwitch';
import { useEditing } from '../editing';
import { freeName, SavedStyleRows, useSavedStyles } from '../savedStyles';

const MAX_NAME_LENGTH = 40;

/** The profile's saved looks, each a tap away, and the way to save another. */
export function LooksPanel() {
  const { editor, post, part, composition, selection } = useEditing();
  const { profileId } = editor;
  const looks = useSavedStyles('look', profileId);
  const [isOpen, setIsOpen] = useState(false);

  async function save(name: string) {
    const namesake = looks.find((look) => look.name.toLowerCase() === name.toLowerCase());
    if (namesake && !(await askToConfirm({ title: `Replace “${name}”?`, action: 'Replace' })))
      return;
    const { id, createdAt } = namesake ?? { id: newId(), createdAt: Date.now() };
    const look = { id, profileId, name, createdAt, style: styleOf(composition) };
    if (!(await commitWithoutUndo(() => [put('look', look)]))) return;
    setIsOpen(false);
    notify('Look saved for this profile.');
  }

  function apply({ style }: Look) {
    const reshape = inEveryPart((each) => withRatioOf(each, style));
    const restyle = (each: Composition) => withStyle(each, style);
    post.change((draft) =>
      (selection.isForAll ? inEveryPart(restyle) : inPart(part.key, restyle))(reshape(draft)),
    );
    editor.select({ textStyles: style.texts });
  }

  return (
    <>
      <SideScroller label="Looks">
        {looks.map((look) => (
          <Chip
            key={look.id}
            label={look.name}
            aria-label={`Apply ${look.name}`}
            icon="color-wand-outline"
            onPress={() => apply(look)}
          />
        ))}
        <Chip label="Keep this look" icon="bookmark-outline" onPress={() => setIsOpen(true)} />
      </SideScroller>
      <AllSlidesSwitch />
      <Typography variant="note" color="secondary">
        A look gives other posts this frame, colour and text style.
      </Typography>
      <Sheet title="Looks" isOpen={isOpen} onClose={() => setIsOpen(false)}>
        <NameForm placeholder={freeName('Look', looks)} onSave={save} />
        <SavedStyleRows kind="look" styles={looks} />
      </Sheet>
    </>
  );
}

function NameForm(props: { placeholder: string; onSave: (name: string) => unknown }) {
  const { placeholder, onSave } = props;
  const [name, setName] = useState('');
  return (
    <>
      <Field
        label="Name of the look"
        placeholder={placeholder}
        maxLength={MAX_NAME_LENGTH}
        value={name}
        onChangeText={setName}
      />
      <Button label="Save look" onPress={() => onSave(name.normalize().trim() || placeholder)} />
    </>
  );
}
