// What a phone, the server and a paired desktop tell each other. Times are milliseconds since 1970.
import { z } from 'zod';

/** Without 0, O, 1, I and L, nor the letters that pass for 2, 5, 8 and V. */
export const CODE_ALPHABET = '23456789ACDEFGHJKMNPQRTVWXY';
export const CODE_LENGTH = 6;
export const CODE_LIFETIME_SECONDS = 600;

export const MAX_PAIRINGS = 10;
export const PAIRING_IDLE_DAYS = 30;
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

const pairingSchema = z.object({ id: z.uuid(), deviceLabel: z.string(), pairedAt: z.int() });
export type Pairing = z.infer<typeof pairingSchema>;
export const pairingListSchema = z.object({ pairings: z.array(pairingSchema) });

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

/** Each slide once, in the manifest's order. */
export const slidesIn = ({ profiles }: Manifest) => [
  ...new Set(profiles.flatMap(({ posts }) => posts.flatMap(({ slides }) => slides))),
];

export const missingSlidesSchema = z.object({ missing: z.array(sha256) });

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

/** A photo from a desktop, byte for byte as it was picked there. */
const inboxItemSchema = z.object({
  id: z.uuid(),
  pairingId: z.uuid(),
  profileId: z.string(),
  name: z.string(),
  size: z.int(),
});
export type InboxItem = z.infer<typeof inboxItemSchema>;
export const inboxSchema = z.object({ items: z.array(inboxItemSchema) });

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
});
export type DesktopUpload = z.infer<typeof desktopUploadSchema>;

/** What the desktop page shows. */
export interface DesktopView extends Manifest {
  deviceLabel: string;
  /** Slides that the phone has yet to upload. */
  missing: string[];
  /** Photos from this desktop that the phone has yet to collect. */
  waiting: InboxItem[];
}
