// Random runs of the edits that a person makes, for property tests.
import fc from 'fast-check';

import { addPosts, deletePosts, moveToProfile, setStatus, updatePost } from '@/lib/plan/postEdits';
import { arrangePosts } from '@/lib/plan/orderEdits';
import { updateProfile } from '@/lib/plan/profileEdits';
import { gridOf } from '@/lib/plan/queries';

import { postRecord } from './plans';

export const PROFILE_IDS = ['one', 'two', 'three'];

const EDITS = {
  add: ({ plan, profileId, tag }) =>
    addPosts(plan, [postRecord(`${tag}a`, profileId), postRecord(`${tag}b`, profileId)]),
  addPosted: ({ plan, profileId, tag }) =>
    addPosts(plan, [postRecord(tag, profileId, { status: 'posted' })]),
  drag({ plan, ids, id, to, profileId }) {
    const rest = ids.filter((other) => other !== id);
    rest.splice(to % ids.length, 0, id);
    return arrangePosts(plan, profileId, rest);
  },
  delete: ({ id }) => deletePosts([id]),
  caption: ({ plan, id, tag }) => updatePost(plan, id, { caption: tag }),
  markPosted: ({ plan, profileId, id }) => setStatus(plan, profileId, [id], 'posted'),
  markPlanned: ({ plan, profileId, id }) => setStatus(plan, profileId, [id], 'planned'),
  move: ({ plan, id, to }) => moveToProfile(plan, [id], PROFILE_IDS[to % PROFILE_IDS.length]),
  rename: ({ plan, profileId, tag }) => updateProfile(plan, profileId, { handle: tag }),
};

export const editRuns = (maxLength) =>
  fc
    .array(
      fc.record({
        name: fc.constantFrom(...Object.keys(EDITS)),
        profileId: fc.constantFrom(...PROFILE_IDS),
        from: fc.nat(99),
        to: fc.nat(99),
      }),
      { maxLength, size: 'max' },
    )
    .map((steps) =>
      steps.map((step, index) => ({
        ...step,
        edit(plan) {
          const ids = gridOf(plan, step.profileId).map((post) => post.id);
          const edit = ids.length === 0 ? EDITS.add : EDITS[step.name];
          return edit({ ...step, plan, ids, id: ids[step.from % ids.length], tag: `n${index}` });
        },
      })),
    );
