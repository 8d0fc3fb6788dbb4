// Originals never sync, so a picture that is drawn again may have to ask for its photos.
import { ask } from '@/components/dialogs';
import { notify } from '@/components/Toast';
import { countOf } from '@/components/wording';
import { IMPORT_LONG_EDGE } from '@/constants/limits';
import type { Composition } from '@/lib/canvas/composition';
import { replacedBy } from '@/lib/canvas/edits';
import { withEveryPhoto } from '@/lib/canvas/layers';
import { inEveryPart } from '@/lib/plan/draft';
import { absentOriginals } from '@/lib/render/render';

import type { Editor } from '../openEditor';

/** Resolves to the hashes of the originals to do without, or to undefined if nothing should be drawn. */
export async function settleOriginals(editor: Editor, compositions: Composition[]) {
  const absent = await absentOriginals(compositions);
  if (absent.length === 0) return absent;
  const isOne = absent.length === 1;
  const answer = await ask({
    title: isOne ? 'Choose the photo again' : `Choose ${absent.length} photos again`,
    message: `Slides are cut from the full-size ${isOne ? 'photo, which isn’t' : 'photos, which aren’t'} on this phone. Your crop stays.`,
    choices: [
      { label: isOne ? 'Choose photo' : 'Choose photos', value: 'choose' },
      { label: `Use the ${IMPORT_LONG_EDGE} px copy`, value: 'copy', kind: 'secondary' },
      { label: 'Cancel', value: undefined, kind: 'quiet' },
    ],
  });
  if (answer !== 'choose') return answer && absent;

  const [picked] = await editor.pick(absent.length, true);
  const left = await absentOriginals(compositions);
  if (left.length === 0) return left;
  if (picked && isOne) {
    const replaced = (composition: Composition) =>
      withEveryPhoto(composition, (photo) =>
        photo.original?.sha256 === absent[0] ? replacedBy(photo, picked) : photo,
      );
    editor.history.change(inEveryPart(replaced));
    notify('This is a different file. Check the crop before you save.');
  } else if (picked) notify(`Still missing: ${countOf(left.length, 'full-size photo')}.`);
  return undefined;
}
