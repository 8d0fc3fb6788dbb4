import { useState } from 'react';

import { Button } from '@/components/Button';
import { Chip } from '@/components/Chip';
import { Field } from '@/components/Field';
import { IconButton } from '@/components/IconButton';
import { Row } from '@/components/Row';
import { Sheet } from '@/components/Sheet';
import { notify } from '@/components/Toast';
import type { Look, Styled } from '@/lib/plan/look';
import { usePlan } from '@/lib/storage/planStore';

import { Shelf } from '../Shelf';
import { deleteLook, freeName, looksOf, MAX_LOOK_NAME_LENGTH, saveLook } from './lookActions';

interface Props {
  profileId: string;
  picture: Styled;
  onApply: (look: Look) => void;
}

/** The profile's saved looks, each a tap away, and the way to save another. */
export function Looks({ profileId, picture, onApply }: Props) {
  const table = usePlan((plan) => plan.look);
  const looks = looksOf(table, profileId);
  const [isOpen, setIsOpen] = useState(false);

  async function save(name: string) {
    if (!(await saveLook(profileId, name, picture))) return;
    setIsOpen(false);
    notify('Look saved for this profile.');
  }

  return (
    <>
      <Shelf label="Looks">
        {looks.map((look) => (
          <Chip
            key={look.id}
            label={look.name}
            aria-label={`Apply ${look.name}`}
            icon="color-wand-outline"
            onPress={() => onApply(look)}
          />
        ))}
        <Chip label="Keep this look" icon="bookmark-outline" onPress={() => setIsOpen(true)} />
      </Shelf>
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
        hint="A look keeps the frame, border, colours and text style."
        placeholder={placeholder}
        maxLength={MAX_LOOK_NAME_LENGTH}
        value={name}
        onChangeText={setName}
      />
      <Button label="Save look" onPress={() => onSave(name)} />
    </>
  );
}
