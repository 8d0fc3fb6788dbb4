import { useState } from 'react';

import { Button } from '@/components/Button';
import { Chip } from '@/components/Chip';
import { Field } from '@/components/Field';
import { IconButton } from '@/components/IconButton';
import { Row } from '@/components/Row';
import { Sheet } from '@/components/Sheet';
import { SideScroller } from '@/components/SideScroller';
import { notify } from '@/components/Toast';
import { Typography } from '@/components/Typography';
import type { Composition } from '@/lib/canvas/composition';
import { withRatioOf, withStyle } from '@/lib/canvas/look';
import { inEveryPart, inPart } from '@/lib/plan/draft';
import type { Look } from '@/lib/plan/records';
import { usePlan } from '@/lib/storage/planStore';

import { AllSlidesSwitch } from '../controls/AllSlidesSwitch';
import { useEditing } from '../editing';
import { deleteLook, freeName, looksOf, MAX_LOOK_NAME_LENGTH, saveLook } from './lookActions';

/** The profile's saved looks, each a tap away, and the way to save another. */
export function LooksPanel() {
  const { editor, post, part, composition, selection } = useEditing();
  const { profileId } = editor;
  const table = usePlan((plan) => plan.look);
  const looks = looksOf(table, profileId);
  const [isOpen, setIsOpen] = useState(false);

  async function save(name: string) {
    if (!(await saveLook(profileId, name, composition))) return;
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
        <NameForm placeholder={freeName(looks)} onSave={save} />
        {looks.map((look) => (
          <Row key={look.id} label={look.name} icon="color-wand-outline">
            <IconButton
              icon="trash-outline"
              label={`Delete ${look.name}`}
              onPress={() => deleteLook(look)}
            />
          </Row>
        ))}
      </Sheet>
    </>
  );
}

function NameForm({
  placeholder,
  onSave,
}: {
  placeholder: string;
  onSave: (name: string) => unknown;
}) {
  const [name, setName] = useState('');
  return (
    <>
      <Field
        label="Name of the look"
        placeholder={placeholder}
        maxLength={MAX_LOOK_NAME_LENGTH}
        value={name}
        onChangeText={setName}
      />
      <Button label="Save look" onPress={() => onSave(name)} />
    </>
  );
}
