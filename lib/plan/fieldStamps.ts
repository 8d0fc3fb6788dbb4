// A post remembers when each of its fields last changed, so that edits of different fields, made on
// two phones, are both kept.
import { type Post, postFieldSchema } from './records';

const FIELDS = postFieldSchema.options;

const stampOfField = (post: Post, field: (typeof FIELDS)[number]) =>
  post.keptSince?.[field] ?? post.updatedAt;

/** The stamps of the fields that an edit leaves as they were. */
export function keptStamps(before: Post, after: Omit<Post, 'updatedAt'>): Post['keptSince'] {
  const kept = FIELDS.filter((field) => before[field] === after[field]);
  return Object.fromEntries(kept.map((field) => [field, stampOfField(before, field)]));
}

/** The winning version, with the fields that the other changed later. Itself if there are none. */
export const withLaterFields = (winner: Post, other: Post) =>
  FIELDS.filter((field) => stampOfField(other, field) > stampOfField(winner, field)).reduce<Post>(
    (post, field) => ({
      ...post,
      [field]: other[field],
      keptSince: { ...post.keptSince, [field]: stampOfField(other, field) },
    }),
    winner,
  );
