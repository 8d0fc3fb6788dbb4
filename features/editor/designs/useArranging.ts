import { useEffect } from 'react';

import { showError } from '@/components/dialogs';
import { FIRST_DESIGN } from '@/lib/canvas/designs';
import { needsArranging, photosToArrange } from '@/lib/canvas/designs/arrange';
import { type Draft, inPart } from '@/lib/plan/draft';
import { lookAt } from '@/lib/render/sights';

import type { Editor } from '../openEditor';
import { arrangeNewPhotos } from './arranging';
import { designChoice } from './choices';

/** The arranging that nobody has to ask for. */
export function useArranging(editor: Editor, { parts }: Draft) {
  const { history } = editor;

  // A new seamless carousel begins with the picker.
  useEffect(() => {
    const [first] = editor.history.get().parts;
    const isNew = editor.way === 'seamless' && editor.postIds.length === 0 && !editor.hasChanges();
    if (isNew && first) arrangeNewPhotos(editor, first).catch(showError);
  }, [editor]);

  // Photos that come from another layout are arranged within the step that brought them.
  useEffect(() => {
    for (const { key, composition } of parts.filter((part) => needsArranging(part.composition))) {
      lookAt(photosToArrange(composition))
        .then(() => {
          if (!history.get().parts.some((part) => part.composition === composition)) return;
          history.amend(inPart(key, (now) => designChoice(FIRST_DESIGN).arrange(now, 0)));
        })
        .catch(showError);
    }
  }, [history, parts]);
}
