import { useMemo, useState } from 'react';

import { Chip } from '@/components/Chip';
import { IconButton } from '@/components/IconButton';
import { Row } from '@/components/Row';
import { Sheet } from '@/components/Sheet';
import { SideScroller } from '@/components/SideScroller';
import { SLIDE_WIDTH } from '@/constants/instagram';
import { DESIGN_PHOTOS } from '@/constants/limits';
import { photosToArrange } from '@/lib/canvas/designs/arrange';
import { usePlan } from '@/lib/storage/planStore';

import { useEditing } from '../editing';
import { arrangeBy, arrangeNewPhotos, startBlank } from './arranging';
import { type Choice, choicesFor } from './choices';
import { DesignRow } from './DesignRow';
import { FirstPhotos } from './FirstPhotos';
import { deleteTemplate, keepTemplate, templatesOf } from './templateActions';
import { stagedPartsOf } from '../stage/stagedParts';

/** The designs and the profile's templates, each a tap away. */
export function DesignPanel() {
  const { editor, post, part, composition, middle } = useEditing();
  const table = usePlan((plan) => plan.template);
  const templates = useMemo(() => templatesOf(table, editor.profileId), [table, editor]);
  const choices = useMemo(() => choicesFor(templates), [templates]);
  const [isListing, setIsListing] = useState(false);
  const { length } = photosToArrange(composition);
  const chosen = choices.find(({ name }) => name === composition.design?.name);

  /** A new arrangement is shown from its cover. */
  async function arrange(choice: Choice) {
    await arrangeBy(editor, part, choice);
    middle.set(
      (stagedPartsOf(post.value).find(({ key }) => key === part.key)?.x ?? 0) + SLIDE_WIDTH / 2,
    );
  }

  if (length < DESIGN_PHOTOS.min) return <FirstPhotos hasOne={length > 0} />;
  return (
    <>
      <DesignRow choices={choices} onChoose={arrange} />
      <SideScroller label="Arrangement">
        <Chip
          repeatable
          label="Shuffle"
          icon="shuffle-outline"
          testID="design-shuffle"
          disabled={!chosen}
          onPress={() => chosen && arrange(chosen)}
        />
        <Chip label="Blank" testID="template-blank" onPress={() => startBlank(editor, part)} />
        <Chip
          label="Other photos"
          testID="design-photos"
          onPress={() => arrangeNewPhotos(editor, part, chosen)}
        />
        <Chip
          label="Keep as my template"
          icon="bookmark-outline"
          testID="template-keep"
          onPress={() => keepTemplate(editor.profileId, composition)}
        />
        {templates.length > 0 && <Chip label="My templates" onPress={() => setIsListing(true)} />}
      </SideScroller>
      <Sheet title="My templates" isOpen={isListing} onClose={() => setIsListing(false)}>
        {templates.map((template) => (
          <Row key={template.id} label={template.name} icon="bookmark-outline">
            <IconButton
              icon="trash-outline"
              label={`Delete ${template.name}`}
              onPress={async () => {
                if ((await deleteTemplate(template)) && templates.length === 1) setIsListing(false);
              }}
            />
          </Row>
        ))}
      </Sheet>
    </>
  );
}
