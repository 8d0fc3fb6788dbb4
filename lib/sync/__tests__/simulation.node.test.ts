import fc from 'fast-check';

import { deletePosts, moveToProfile, setOrder, setStatus, updatePost } from '@/lib/plan/postEdits';
import { deleteProfile } from '@/lib/plan/profileEdits';
import { gridOf, profilesOf } from '@/lib/plan/queries';
import {
  DAY,
  HOUR,
  memoryCloud,
  memoryPhone,
  pictureNameOf,
  syncInTurn,
} from '@/testing/syncPhones';

const SKEWS = [0, -400 * DAY, 3 * HOUR];
const FAULTS = ['offline', 'late', 'unlisted', 'partial', 'twice', 'empty', 'unanswered'];

/** The cloud as one phone sees it on a bad day: `fault` strikes every `every`th chance. */
function troubled(cloud, fault, every) {
  let chances = 0;
  const strikes = (kind) => kind === fault && ++chances % every === 0;
  const call = (work) => (strikes('offline') ? Promise.reject(new Error('Offline')) : work());
  return {
    list: (area) =>
      call(async () => {
        const names = strikes('empty') ? [] : await cloud.list(area);
        return names.flatMap((name) =>
          strikes('unlisted') ? [] : strikes('twice') ? [name, name, `${name} 2`] : name,
        );
      }),
    read: (area, name) =>
      call(async () => {
        const bytes = strikes('late') ? null : await cloud.read(area, name);
        return strikes('partial') ? bytes?.slice(0, -1) : bytes;
      }),
    write: (...file) =>
      call(async () => {
        await cloud.write(...file);
        if (strikes('unanswered')) throw new Error('Offline');
      }),
    remove: (...file) => call(() => cloud.remove(...file)),
  };
}

const steps = fc.array(
  fc.record({
    who: fc.nat(2),
    action: fc.constantFrom(
      ...['add', 'caption', 'drag', 'sync', 'sync'].flatMap((often) => [often, often]),
      ...[
        'mark',
        'move',
        'note',
        'delete',
        'addProfile',
        'deleteProfile',
        'relaunch',
        'sleep',
        'syncTogether',
      ],
    ),
    pick: fc.nat(999),
    fault: fc.constantFrom(null, null, null, ...FAULTS),
  }),
  { maxLength: 150, size: 'max' },
);

async function simulate(run) {
  const clock = { now: 1e12 };
  const cloud = memoryCloud();
  const phones = SKEWS.map((skew, index) => memoryPhone(`phone${index}`, cloud, { clock, skew }));
  /** What each post that nobody has deleted must end with. */
  const written = new Map();

  const trySync = (phone, fault, every) =>
    phone.engine.sync(troubled(cloud, fault, every)).catch((error) => {
      if (error.message !== 'Offline') throw error;
    });

  for (const [index, { who, action, pick, fault }] of run.entries()) {
    clock.now += pick % 3 === 0 ? 0 : 1000;
    const phone = phones[who];
    const profiles = profilesOf(phone.plan);
    const profileId = profiles[pick % profiles.length]?.id;
    const ids = gridOf(phone.plan, profileId).map((post) => post.id);
    const id = ids[pick % ids.length];
    const handle = ['demo', 'DEMO', 'film', 'travel'][pick % 4];
    // Each field of a post has one writer, so nothing that the other phones do may lose it.
    function write(turn, fieldsOf, edit = updatePost) {
      const own = ids.find((each) => (Number(each) + turn) % 3 === who);
      if (!own) return;
      const fields = fieldsOf(phone.plan.post.get(own));
      phone.edit((plan) => edit(plan, own, fields));
      if (written.has(own)) written.set(own, { ...written.get(own), ...fields });
    }
    const actions = {
      sync: () => trySync(phone, fault, 1 + (pick % 3)),
      syncTogether: () => Promise.all(phones.map((each) => trySync(each, fault, 2))),
      relaunch: phone.relaunch,
      sleep: () => (clock.now += (pick % 20) * DAY + 2 * HOUR),
      addProfile() {
        const isTaken = profiles.some((one) => one.handle.toLowerCase() === handle.toLowerCase());
        if (!isTaken) phone.addProfile(`profile${index}`, handle);
      },
      deleteProfile() {
        ids.forEach((each) => written.delete(each));
        phone.edit((plan) => deleteProfile(plan, profileId));
      },
      add() {
        phone.addPosts(profileId, [`${index}`]);
        written.set(`${index}`, { caption: '' });
      },
      caption: () => write(0, () => ({ caption: `typed at ${index}` })),
      note: () => write(1, () => ({ scheduledNote: `noted at ${index}` })),
      mark: () =>
        write(
          2,
          ({ status }) => ({ status: status === 'posted' ? 'planned' : 'posted' }),
          (plan, own, { status }) => setStatus(plan, profileId, [own], status),
        ),
      move: () => id && phone.edit((plan) => moveToProfile(plan, [id], profiles.at(-1).id)),
      drag: () => id && phone.edit(() => setOrder(profileId, [id, ...ids.filter((x) => x !== id)])),
      delete() {
        written.delete(id);
        if (id) phone.edit(() => deletePosts([id]));
      },
    };
    await actions[profileId || /^sync/.test(action) ? action : 'addProfile']();
  }

  for (let day = 0; day < 3; day++) {
    clock.now += DAY + HOUR;
    await syncInTurn(...phones, ...phones);
  }
  return { cloud, clock, phones, written };
}

const recordsOf = ({ plan: { highestStamp: _, ...tables } }) => tables;

test('three phones converge, whatever the clocks and the cloud do, and lose nothing', async () => {
  await fc.assert(
    fc.asyncProperty(steps, async (run) => {
      const { cloud, clock, phones, written } = await simulate(run);
      const newPhone = memoryPhone('new', cloud, { clock });
      await newPhone.sync();

      for (const phone of [...phones, newPhone]) {
        expect(recordsOf(phone)).toEqual(recordsOf(newPhone));
        const lacking = [...phone.plan.post.keys()].filter(
          (id) => !phone.pictures.has(pictureNameOf(id)),
        );
        expect(lacking).toEqual([]);
      }
      const grids = newPhone.grids();
      expect(new Set(grids.map(([handle]) => handle.toLowerCase())).size).toBe(grids.length);
      const shown = grids.flatMap(([, ids]) => ids);
      expect(shown).toHaveLength(newPhone.plan.post.size);
      for (const [id, fields] of written) {
        expect(newPhone.plan.post.get(id)).toMatchObject({ id, ...fields });
      }
    }),
    { seed: Number(process.env.SYNC_SEED ?? 6), numRuns: Number(process.env.SYNC_RUNS ?? 200) },
  );
});
