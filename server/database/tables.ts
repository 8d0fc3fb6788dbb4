import type { Generated, Kysely } from 'kysely';

import type { Outcome } from '@/protocol/desktop';

/** Days are UTC dates such as `2027-01-31`. Times are milliseconds since 1970. */
export interface Tables {
  installs: {
    id: string;
    token_hash: string;
    /** Counts the changes to its pairings. */
    revision: Generated<number>;
    /** What its pairings take up. */
    stored_bytes: Generated<number>;
  };
  locks: { name: string };

  events: { install_id: string; name: string; sent_at: string; day: string };
  /** These two go with the events that they come from. They spare the report a read of them all. */
  active_days: { install_id: string; day: string };
  milestones: { install_id: string; step: number; day: string };
  daily_totals: { day: string; name: string; total: number };

  pairing_codes: { install_id: string; code_hash: string; expires_at: number };
  pairings: {
    id: string;
    install_id: string;
    token_hash: string;
    device_label: string;
    paired_at: number;
    used_at: number;
    phone_seen_at: number;
    manifest: string;
    manifest_tag: string | null;
    /** When the phone's absence emptied the manifest, until it sends another. */
    emptied_at: number | null;
  };
  /** A row for each slide in the manifest. Its size is 0 until the phone uploads it. */
  slides: { pairing_id: string; sha256: string; size: number; bytes: Buffer | null };
  /** The start of a body that is being sent in pieces. Its target is a slide's hash, or `manifest`. */
  pieces: {
    pairing_id: string;
    target: string;
    upload: string;
    start: number;
    size: number;
    bytes: Buffer;
  };
  /** A collected photo leaves an empty row, so that its key can't add it again. */
  inbox: {
    sequence: Generated<number>;
    id: string;
    pairing_id: string;
    upload_key: string;
    profile_id: string;
    name: string;
    size: number;
    bytes: Buffer | null;
    after_id: string | null;
    outcome: Outcome | null;
  };
}

export type Database = Kysely<Tables>;
