import { useMemo, useState } from 'react';

import { Chip } from '@/components/Chip';
import { Sheet } from '@/components/Sheet';
import { SideScroller } from '@/components/SideScroller';
import { SLIDE_WIDTH } from '@/constants/instagram';
import { DESIGN_PHOTOS } from '@/constants/limits';
import { photosToArrange } from '@/lib/canvas/designs/arrange';

import { useEditing } from '../editing';
import { SavedStyleRows, useSavedStyles } from '../savedStyles';
import { arrangeBy, arrangeNewPhotos, startBlank } from './arranging';
import { type Choice, choicesFor } from './choices';
import { DesignRow } from './DesignRow';
import { FirstPhotos } from './FirstPhotos';
import { keepTemplate } from './keepTemplate';
import { stagedPartsOf } from '../stage/stagedParts';

/** The designs and the profile's templates, each a tap away. */
export function DesignPanel() {
  const { editor, post, part, composition, middle } = useEditing();
  const templates = useSavedStyles('template', editor.profileId);
  const choices = useMemo(() => choicesFor(templates), [templates]);
  const [isListing, setIsListing] = useState(false);
  if (isListing && templates.length === 0) setIsListing(false);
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
          onPress={() => keepTemplate(editor.profileId, composition, templates)}
        />
        {templates.length > 0 && <Chip label="My templates" onPress={() => setIsListing(true)} />}
      </SideScroller>
      <Sheet title="My templates" isOpen={isListing} onClose={() => setIsListing(false)}>
        <SavedStyleRows kind="template" styles={templates} />
      </Sheet>
    </>
  );
}
