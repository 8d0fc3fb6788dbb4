import { createHash } from 'node:crypto';

import { generateNKeysBetween } from 'fractional-indexing';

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
  place: 'a0',
  caption: '',
  parts: [photoPart(media)],
  createdAt: 1,
  updatedAt: 1,
  ...fields,
});

/** The tiles `<id>0`, `<id>1`, … of a banner, in reading order. */
export const bannerRecords = (id, profileId, rows = 1, fields = {}) =>
  Array.from({ length: 3 * rows }, (_, index) => {
    const post = postRecord(`${id}${index}`, profileId, fields);
    const cutFrom = { id, index, composition: { layout: 'banner', ratio: '3:4', rows } };
    return { ...post, parts: [{ ...post.parts[0], cutFrom }] };
  });

/** Profiles and posts as the app stores them, each profile's posts in the order given. */
export function storedPlan(profiles, posts) {
  const places = generateNKeysBetween(null, null, posts.length);
  return [
    ['format', 2],
    ...profiles.map((profile) => [`profile:${profile.id}`, profile]),
    ...posts.map((post, index) => [`post:${post.id}`, { ...post, place: places[index] }]),
  ].map(([key, value]) => [key, JSON.stringify(value)]);
}
