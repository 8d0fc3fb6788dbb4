// The records of a plan, as they are stored and synced. Times are milliseconds since 1970.
// A record is used as it was written, so a schema only checks: it can't supply or drop a field.
import { z } from 'zod';

import { mediaSchema, partSchema, storedCompositionSchema } from '@/lib/canvas/composition';
import { styleSchema } from '@/lib/canvas/look';

import { liveSchema } from './versions';

const timeOfDay = z.iso.time({ precision: -1 });

export const profileSchema = liveSchema.extend({
  handle: z.string().min(1),
  displayName: z.string().optional(),
  avatar: mediaSchema.optional(),
  bio: z.string().optional(),
  /** When the person posts, on the clock of wherever they are. Monday is 1. */
  rhythm: z.object({ weekdays: z.array(z.int().min(1).max(7)), time: timeOfDay }).optional(),
  sortIndex: z.int(),
  createdAt: z.int(),
});
export type Profile = z.infer<typeof profileSchema>;
export type Rhythm = NonNullable<Profile['rhythm']>;

const inProfile = liveSchema.extend({ profileId: z.string(), createdAt: z.int() });

export const postSchema = inProfile.extend({
  status: z.enum(['planned', 'posted']),
  /** Sorts the post within its section. */
  place: z.string().min(1),
  caption: z.string(),
  firstComment: z.string().optional(),
  scheduledNote: z.string().optional(),
  /** A day that the profile's rhythm flows around. */
  fixedDate: z.iso.date().optional(),
  /** When it was marked posted, which uses up that day of the rhythm. */
  postedAt: z.int().optional(),
  /** The latest pin shows first. */
  pinnedAt: z.int().optional(),
  /** Keeps its slot when a layout is tried. */
  isLocked: z.boolean().optional(),
  /** In the tray, off the grid. */
  isAside: z.boolean().optional(),
  parts: z.tuple([partSchema], partSchema),
});
export type Post = z.infer<typeof postSchema>;
export type PostStatus = Post['status'];

export const lookSchema = inProfile.extend({ name: z.string().min(1), style: styleSchema });
export type Look = z.infer<typeof lookSchema>;

/** A seamless carousel without its photos. */
export const templateSchema = inProfile.extend({
  name: z.string().min(1),
  composition: storedCompositionSchema,
});
export type Template = z.infer<typeof templateSchema>;

/** Words that end many captions, such as a set of hashtags. */
export const snippetSchema = inProfile.extend({ text: z.string().min(1) });
export type Snippet = z.infer<typeof snippetSchema>;

/** The fields of a post that hold a person's work. A merge never drops one unseen. */
export const WORK_FIELDS = ['caption', 'parts', 'firstComment', 'scheduledNote'] as const;
export type WorkField = (typeof WORK_FIELDS)[number];

/** One thing in Recently deleted. */
export const keptSchema = liveSchema.extend({
  post: postSchema,
  /** Set if the post lives on, and only this field of it was overwritten. */
  field: z.enum(WORK_FIELDS).optional(),
  /** Brings the post's profile back with it, if that has gone too. */
  profile: profileSchema.optional(),
  keptAt: z.int(),
});
export type Kept = z.infer<typeof keptSchema>;
