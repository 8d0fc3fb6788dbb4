import fc from 'fast-check';

import { photoPart } from '@/lib/canvas/composition';
import { combinePosts, splitPost } from '@/lib/plan/carouselEdits';
import { arrangePosts, moveBefore } from '@/lib/plan/orderEdits';
import { deletePosts, moveToProfile, setStatus, updatePost } from '@/lib/plan/postEdits';
import { deleteProfile } from '@/lib/plan/profileEdits';
import { gridOf, hashesIn, profileNamed, profilesOf } from '@/lib/plan/queries';
import { restoreKept } from '@/lib/plan/recentlyDeleted';
import { formatOnePhone, writePlanFile } from '@/testing/otherReleases';
import { mediaOf, postRecord } from '@/testing/plans';
import {
  DAY,
  HOUR,
  memoryCloud,
  memoryPhone,
  pictureNameOf,
  syncInTurn,
} from '@/testing/syncPhones';
import { FAULTS, troubled } from '@/testing/troubledCloud';

const SKEWS = [0, -400 * DAY, 365 * DAY];
const OFTEN = 'add caption sync sync'.split(' ');
const SELDOM =
  `crop drag layout mark move delete combine split undo undo restore addProfile deleteProfile
  relaunch sleep syncTogether newerField newerKind olderEdit olderSync upgrade`.split(/\s+/);

const steps = fc.array(
  fc.record({
    who: fc.nat(3),
    action: fc.constantFrom(...OFTEN, ...OFTEN, ...OFTEN, ...SELDOM),
    pick: fc.nat(999),
    fault: fc.constantFrom(null, null, null, null, ...FAULTS),
  }),
  { maxLength: 150, size: 'max' },
);

/** The captions and the pictures in some records. */
const workIn = (records) => JSON.stringify(records).match(/typed \d+\.|[0-9a-f]{64}/g) ?? [];

const heldBy = ({ plan }) => [
  ...plan.post.values(),
  ...[...plan.kept.values()].map(({ post, field }) => (field ? post[field] : post)),
];

async function simulate(run) {
  const clock = { now: 1e12 };
  const cloud = memoryCloud();
  const phones = SKEWS.map((skew, index) => memoryPhone(`phone${index}`, cloud, { clock, skew }));
  let older = formatOnePhone(cloud, clock);
  older.addPost('first');
  older.sync();
  /** What somebody made, and nobody who could see it has replaced. */
  const owed = new Set(workIn(mediaOf('first')));
  const newerKeys = [];

  const trySync = (phone, fault, every) =>
    phone.engine.sync(troubled(cloud, fault, every)).catch((error) => {
      if (error.message !== 'Offline') throw error;
    });
  function upgrade() {
    if (older) phones.push(older.upgraded());
    older = undefined;
  }
  function replace(before, after) {
    const left = new Set(workIn(after));
    for (const work of workIn(before)) if (!left.has(work)) owed.delete(work);
  }

  for (const [index, { who, action, pick, fault }] of run.entries()) {
    clock.now += pick % 3 === 0 ? 0 : 1000;
    const phone = phones[who % phones.length];
    const { plan: before, edit } = phone;
    const oneOf = (values) => values[pick % values.length];
    const profiles = profilesOf(before);
    const profileId = oneOf(profiles)?.id;
    const grid = gridOf(before, profileId);
    const ids = grid.map(({ id }) => id);
    const { id, status } = oneOf(grid) ?? {};
    const made = (work) => (owed.add(workIn(work)[0]), work);
    const onPost = (change) => () => id && edit(change);
    let parts = 0;

    const actions = {
      sync: () => trySync(phone, fault, 1 + (pick % 3)),
      syncTogether: () => Promise.all(phones.map((each) => trySync(each, fault, 2))),
      relaunch: phone.relaunch,
      sleep: () => (clock.now += (pick % 20) * DAY + 2 * HOUR),
      addProfile() {
        const handle = oneOf(['demo', 'DEMO', 'film', 'old']);
        if (!profileNamed(before, handle)) phone.addProfile(`profile${index}`, handle);
      },
      deleteProfile() {
        const held = heldBy(phone);
        edit((plan) => deleteProfile(plan, profileId));
        replace(
          held.filter((each) => !heldBy(phone).includes(each)),
          [],
        );
      },
      add() {
        made(mediaOf(`${index}`));
        phone.addPosts(profileId, [`${index}`]);
      },
      caption: onPost((plan) => updatePost(plan, id, { caption: made(`typed ${index}.`) })),
      crop: onPost((plan) => {
        phone.pictures.set(pictureNameOf(`${index}`), new TextEncoder().encode(`${index}`));
        return updatePost(plan, id, { parts: [photoPart(made(mediaOf(`${index}`)))] });
      }),
      mark: onPost((plan) =>
        setStatus(plan, profileId, [id], status === 'posted' ? 'planned' : 'posted'),
      ),
      move: onPost((plan) => moveToProfile(plan, [id], profiles.at(-1).id)),
      drag: onPost((plan) => moveBefore(plan, profileId, [id], ids[1])),
      layout: onPost((plan) => arrangePosts(plan, profileId, [...ids].reverse())),
      delete: onPost(() => deletePosts([id])),
      combine: onPost((plan) => {
        const fields = { parts: grid.slice(0, 2).flatMap((post) => post.parts), status };
        const carousel = postRecord(`${index}`, profileId, fields);
        return fields.parts.length > 20 ? [] : combinePosts(plan, ids.slice(0, 2), carousel);
      }),
      split: onPost((plan) => splitPost(plan, id, () => `${index}-${parts++}`, clock.now)),
      undo: phone.undo,
      restore: () => edit((plan) => restoreKept(plan, oneOf([...plan.kept.keys()]), profileId)),
      newerField: onPost((plan) => updatePost(plan, id, { altText: `${index}` })),
      newerKind() {
        newerKeys.push(`story:${index}`);
        writePlanFile(cloud, 2, { [`story:${index}`]: { id: `${index}`, updatedAt: clock.now } });
      },
      olderEdit() {
        const oldId = older && oneOf([...older.order(), 'a new one']);
        if (oldId === 'a new one') return made(mediaOf(`${index}`)) && older.addPost(`${index}`);
        if (oldId) replace(older.captionOf(oldId), []);
        older?.type(oldId, made(`typed ${index}.`));
      },
      olderSync: () => older?.sync(),
      upgrade,
    };
    await actions[profileId || /^sync/.test(action) ? action : 'addProfile']();

    for (const post of /^sync/.test(action) ? [] : phone.plan.post.values()) {
      replace(before.post.get(post.id) ?? before.kept.get(post.id)?.post ?? [], post);
    }
  }

  upgrade();
  for (let day = 0; day < 3; day++) {
    clock.now += DAY + HOUR;
    await syncInTurn(...phones, ...phones);
  }
  return { cloud, clock, phones, owed, newerKeys };
}

const sharedRecords = ({ plan: { highestStamp, kept, ...tables } }) => tables;

test('phones of three releases converge, whatever the clocks and the cloud do, and lose nothing', async () => {
  await fc.assert(
    fc.asyncProperty(steps, async (run) => {
      const { cloud, clock, phones, owed, newerKeys } = await simulate(run);
      const newPhone = memoryPhone('new', cloud, { clock });
      await newPhone.sync();

      for (const phone of [...phones, newPhone]) {
        expect(sharedRecords(phone)).toEqual(sharedRecords(newPhone));
        const isWhole = (work) => work.startsWith('typed') || phone.pictures.has(`${work}.jpg`);
        expect([...hashesIn(phone.plan.post.values())].filter((hash) => !isWhole(hash))).toEqual(
          [],
        );
        for (const work of workIn(heldBy(phone)).filter(isWhole)) owed.delete(work);
      }
      expect([...owed]).toEqual([]);
      expect(newerKeys.filter((key) => !newPhone.plan.unshown.has(key))).toEqual([]);

      const handles = newPhone.grids().map(([handle]) => handle.toLowerCase());
      expect(['demo', 'film', 'old'].filter((each) => handles.includes(each))).toEqual(
        handles.sort(),
      );
      expect(newPhone.grids().flatMap(([, ids]) => ids)).toHaveLength(newPhone.plan.post.size);
    }),
    { seed: Number(process.env.SYNC_SEED ?? 6), numRuns: Number(process.env.SYNC_RUNS ?? 100) },
  );
});
