// Phones and a cloud in memory, so that several can sync in one test.
import { createHash } from 'node:crypto';

import { changesToUndo, stepOf } from '@/lib/plan/history';
import { emptyPlan, withEntries } from '@/lib/plan/plan';
import { addPosts } from '@/lib/plan/postEdits';
import { addProfile } from '@/lib/plan/profileEdits';
import { gridOf, profilesOf } from '@/lib/plan/queries';
import { stamp } from '@/lib/plan/stamp';
import { createSyncEngine } from '@/lib/sync/engine';

import { mediaOf, postRecord } from './plans';

export const HOUR = 60 * 60 * 1000;
export const DAY = 24 * HOUR;

let launches = 0;

const nameOf = ({ sha256, format }) => `${sha256}.${format}`;

/** A post's picture is its id, as bytes. */
export const pictureNameOf = (id) => nameOf(mediaOf(id));

export function memoryCloud() {
  const files = { plans: new Map(), media: new Map() };
  return {
    files,
    list: async (area) => [...files[area].keys()],
    read: async (area, name) => files[area].get(name) ?? null,
    write: async (area, name, bytes) => void files[area].set(name, bytes),
    remove: async (area, name) => void files[area].delete(name),
  };
}

/** `clock.now` is the true time, which the phone's own is `skew` ahead of. */
export function memoryPhone(name, folder, { clock = { now: 1e12 }, skew = 0, backupOf } = {}) {
  const notes = new Map(backupOf?.notes);
  const pictures = new Map(backupOf?.pictures);
  const now = () => clock.now + skew;
  const start = () =>
    createSyncEngine({
      plan: () => phone.plan,
      merge: async (decide) => void (phone.plan = withEntries(phone.plan, decide(phone.plan))),
      notes: {
        names: () => [...notes.keys()],
        read: (key, parse) => (notes.has(key) ? parse(JSON.parse(notes.get(key))) : undefined),
        write: (key, value) =>
          value === null ? notes.delete(key) : notes.set(key, JSON.stringify(value)),
      },
      media: {
        nameOf,
        names: async () => [...pictures.keys()],
        has: async (media) => pictures.has(nameOf(media)),
        read: async (media) => pictures.get(nameOf(media)) ?? null,
        save: async (bytes, media) => pictures.set(nameOf(media), bytes),
      },
      now,
      newId: () => name,
      sha256Of: async (bytes) => createHash('sha256').update(bytes).digest('hex'),
    });

  const phone = {
    notes,
    pictures,
    folder,
    plan: backupOf?.plan ?? emptyPlan,
    engine: start(),
    writer: `launch${launches++}`,
    relaunch: () => Object.assign(phone, { engine: start(), writer: `launch${launches++}` }),
    steps: [],
    edit(edit) {
      const { plan, writer } = phone;
      const changes = edit(plan);
      phone.plan = withEntries(plan, stamp(plan, changes, { now: now(), writer }));
      if (changes.length > 0) phone.steps.push(stepOf('edit', changes, plan, phone.plan));
    },
    undo() {
      const [step, earlier] = [phone.steps.at(-1), phone.steps.slice(0, -1)];
      if (step) phone.edit((plan) => changesToUndo(plan, step));
      phone.steps = earlier;
    },
    addProfile: (id, handle = id) => phone.edit((plan) => addProfile(plan, id, { handle }, now())),
    addPosts(profileId, ids) {
      for (const id of ids) pictures.set(pictureNameOf(id), new TextEncoder().encode(id));
      const posts = ids.map((id) => postRecord(id, profileId, { createdAt: now() }));
      phone.edit((plan) => addPosts(plan, posts));
    },
    async sync() {
      const outcome = await phone.engine.sync(phone.folder);
      return outcome.hasMore ? phone.sync() : outcome;
    },
    /** `[handle, post ids]` for each profile, as a person sees them. */
    grids: () =>
      profilesOf(phone.plan).map(({ id, handle }) => [
        handle,
        gridOf(phone.plan, id).map((post) => post.id),
      ]),
  };
  return phone;
}

export async function syncInTurn(...phones) {
  for (const phone of phones) await phone.sync();
}
