import { createHash } from 'node:crypto';

import { photoPart } from '@/lib/canvas/composition';

export const mediaOf = (bytes, { format = 'jpg', width = 900, height = 1200 } = {}) => ({
  sha256: createHash('sha256').update(bytes).digest('hex'),
  format,
  width,
  height,
});

export const profileRecord = (id, fields = {}) => ({
  id,
  handle: id,
  sortIndex: 0,
  createdAt: 1,
  updatedAt: 1,
  ...fields,
});

export const postRecord = (id, profileId, { media = mediaOf(id), ...fields } = {}) => ({
  id,
  profileId,
  status: 'planned',
  caption: '',
  parts: [photoPart(media)],
  createdAt: 1,
  updatedAt: 1,
  ...fields,
});

/** Profiles and posts as the app stores them, each profile's posts in the order given. */
export const storedPlan = (profiles, posts) =>
  [
    ['format', 1],
    ...profiles.flatMap((profile) => {
      const postIds = posts.filter((post) => post.profileId === profile.id).map(({ id }) => id);
      return [
        [`profile:${profile.id}`, profile],
        [`order:${profile.id}`, { id: profile.id, postIds, updatedAt: 1 }],
      ];
    }),
    ...posts.map((post) => [`post:${post.id}`, post]),
  ].map(([key, value]) => [key, JSON.stringify(value)]);
