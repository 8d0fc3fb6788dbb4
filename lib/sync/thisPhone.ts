import { newId, sha256Of } from '@/lib/device/crypto';
import { files } from '@/lib/device/files';
import { fileNameOf, hasMedia, readMedia, saveMedia } from '@/lib/media/mediaFiles';
import type { Entry } from '@/lib/plan/kinds';
import { profileNamed } from '@/lib/plan/queries';
import { activeProfile, switchProfile } from '@/lib/storage/activeProfile';
import { afterDrag, currentPlan, storeEntries } from '@/lib/storage/planStore';
import { readRecord, recordTexts, saveRecords, useStorageHealth } from '@/lib/storage/recordStore';

import type { Phone } from './phone';

const NOTE = 'local:sync:';

function store(entries: Entry[]) {
  const shown = currentPlan().profile.size > 0 ? activeProfile() : undefined;
  const saved = storeEntries(entries);
  if (shown && !currentPlan().profile.has(shown.id)) {
    const heir = profileNamed(currentPlan(), shown.handle);
    if (heir) void switchProfile(heir.id);
  }
  return saved;
}

export const thisPhone: Phone = {
  plan: currentPlan,
  async merge(decide) {
    await afterDrag();
    const entries = decide(currentPlan());
    if (entries.length > 0 && !(await store(entries))) throw useStorageHealth.getState().saveError;
  },
  notes: {
    names: () =>
      [...recordTexts().keys()]
        .filter((key) => key.startsWith(NOTE))
        .map((key) => key.slice(NOTE.length)),
    read: (name, parse) => readRecord(NOTE + name, parse),
    write: (name, value) =>
      void saveRecords([[NOTE + name, value === null ? null : JSON.stringify(value)]]),
  },
  media: {
    nameOf: fileNameOf,
    names: () => files.list('media'),
    has: hasMedia,
    read: readMedia,
    save: saveMedia,
  },
  now: () => Date.now(),
  newId,
  sha256Of,
};
