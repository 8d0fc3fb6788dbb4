// What a phone, the server and a paired desktop tell each other. Times are milliseconds since 1970.
import { z } from 'zod';

/** Without 0, O, 1, I and L, nor the letters that pass for 2, 5, 8 and V. */
export const CODE_ALPHABET = '23456789ACDEFGHJKMNPQRTVWXY';
export const CODE_LENGTH = 6;
export const CODE_LIFETIME_SECONDS = 600;

export const MAX_PAIRINGS = 10;
/** A pairing ends when its desktop or its phone stays away this long. */
export const PAIRING_IDLE_DAYS = 30;
/** What a phone shared is deleted when it stays away this long. */
export const PHONE_AWAY_DAYS = 7;
export const MAX_LABEL_LENGTH = 40;
export const MAX_UPLOAD_MEGABYTES = 30;
export const MEGABYTE = 1024 * 1024;

const sha256 = z.string().regex(/^[0-9a-f]{64}$/);
const recordId = z.string().regex(/^\P{Cc}{1,100}$/u);

/** One line of a person's own text, without control characters. */
const line = (maxLength: number) =>
  z
    .string()
    .transform((text) => text.replace(/\p{Cc}/gu, ' ').trim())
    .pipe(z.string().min(1).max(maxLength));

/** A lifetime and not a deadline, so that a phone with a wrong clock still counts down rightly. */
export const pairingCodeSchema = z.object({ code: z.string(), expiresInSeconds: z.int() });
export type PairingCode = z.infer<typeof pairingCodeSchema>;

/** A name that the phone makes up for one sending. */
export const tagSchema = z.string().regex(/^[\w-]{1,40}$/);

const pairingSchema = z.object({
  id: z.uuid(),
  deviceLabel: z.string(),
  pairedAt: z.int(),
  /** Of the manifest that the server holds, so the phone can tell when that is not its latest. */
  manifestTag: z.string().optional(),
});
export type Pairing = z.infer<typeof pairingSchema>;
export const pairingListSchema = z.object({ pairings: z.array(pairingSchema) });

/** Numbers a name that another of the phone's desktops has: "Desktop", then "Desktop 2". */
export function distinctLabel(label: string, others: Pairing[]) {
  const taken = new Set(others.map(({ deviceLabel }) => deviceLabel));
  let distinct = label;
  for (let number = 2; taken.has(distinct); number++) distinct = `${label} ${number}`;
  return distinct;
}

/** A slide is named by the hash of its Media, whatever the bytes of the JPEG that is uploaded. */
const sharedPostSchema = z.strictObject({
  id: recordId,
  status: z.enum(['planned', 'posted']),
  slides: z.array(sha256).min(1),
});
export type SharedPost = z.infer<typeof sharedPostSchema>;

const sharedProfileSchema = z.strictObject({
  id: recordId,
  handle: z.string().min(1).max(100),
  /** In the grid's order. */
  posts: z.array(sharedPostSchema),
});
export type SharedProfile = z.infer<typeof sharedProfileSchema>;

/** All that one pairing may see. It has no place for a caption. */
export const manifestSchema = z.strictObject({ profiles: z.array(sharedProfileSchema) });
export type Manifest = z.infer<typeof manifestSchema>;

export const NOTHING_SHARED: Manifest = { profiles: [] };

/** Each slide once, in the manifest's order. */
export const slidesIn = ({ profiles }: Manifest) => [
  ...new Set(profiles.flatMap(({ posts }) => posts.flatMap(({ slides }) => slides))),
];

/** Enough of a hash to tell slides apart, and short enough to send or store thousands. */
export const shortHash = (hash: string) => hash.slice(0, 12);

export const missingSlidesSchema = z.object({ missing: z.array(z.string()) });

export const MIN_PIECE_SIZE = 32 * 1024;

/** The query of a call that carries only part of its body: the bytes from `start`, of `total`. */
export const pieceSchema = z.object({
  upload: tagSchema,
  start: z.coerce.number().int().min(0),
  total: z.coerce.number().int().min(1),
});
export type Piece = z.infer<typeof pieceSchema>;

export interface SlideAddress {
  pairingId: string;
  sha256: string;
}

export const remoteKeyOf = (slide: SlideAddress) => `${slide.pairingId}_${slide.sha256}`;

export const remoteKeySchema = z
  .string()
  .transform((key) => key.split('_'))
  .pipe(z.tuple([z.uuid(), sha256]))
  .transform(([pairingId, hash]): SlideAddress => ({ pairingId, sha256: hash }));

/** A photo from a desktop, in the format that it was picked in. */
const inboxItemSchema = z.object({
  id: z.uuid(),
  pairingId: z.uuid(),
  profileId: z.string(),
  name: z.string(),
  size: z.int(),
  /** The item that it was dropped behind, whose post its own follows. */
  after: z.string().optional(),
});
export type InboxItem = z.infer<typeof inboxItemSchema>;
export const inboxSchema = z.object({ items: z.array(inboxItemSchema) });

/** What the phone did with an item. */
export const outcomeSchema = z.enum(['added', 'discarded']);
export type Outcome = z.infer<typeof outcomeSchema>;

/** A code counts in any letter case and with spaces or dashes anywhere. */
export const tidyCode = (typed: string) =>
  typed
    .normalize('NFKC')
    .replace(/[\s\p{Pd}\p{Cf}]/gu, '')
    .toUpperCase();

export const redemptionSchema = z.strictObject({
  code: z.string().transform(tidyCode),
  deviceLabel: line(MAX_LABEL_LENGTH),
});

/** The desktop picks `key` at random, so that sending a photo again never adds it twice. */
export const desktopUploadSchema = z.object({
  key: z.string().regex(/^[0-9a-f]{32}$/),
  profileId: recordId,
  name: line(255),
  after: z.uuid().optional(),
});
export type DesktopUpload = z.infer<typeof desktopUploadSchema>;

/** What the desktop page shows. */
export interface DesktopView extends Manifest {
  deviceLabel: string;
  /** Slides that the phone has yet to upload. */
  missing: string[];
  /** Photos from this desktop that the phone has yet to collect. */
  waiting: InboxItem[];
  /** By item, for the latest that the phone has collected. */
  outcomes?: Record<string, Outcome>;
  /** What the phone shared was deleted, because it stayed away. */
  isPhoneAway?: true;
}
