import type {
  InboxItem,
  Manifest,
  Outcome,
  Pairing,
  PairingCode,
  SlideAddress,
} from '@/protocol/desktop';
import type { UsageEvent } from '@/protocol/events';

import type { Bytes } from '../device/fileStore';

/** Every call fails with a `BackendError`, and gives up after 15 s or when its signal aborts. */
export interface Backend {
  /** Gives the device token, once: a known id is refused as `already_registered`. */
  register(installId: string, signal?: AbortSignal): Promise<string>;

  sendEvent(token: string, event: UsageEvent, signal?: AbortSignal): Promise<void>;
  deleteEvents(token: string, signal?: AbortSignal): Promise<void>;

  /** Replaces this install's previous code. */
  createPairingCode(token: string, signal?: AbortSignal): Promise<PairingCode>;
  /** Oldest first. A revoked or expired pairing is absent. */
  listPairings(token: string, signal?: AbortSignal): Promise<Pairing[]>;
  /** Deletes the pairing with its slides and inbox. Safe to repeat. */
  revokePairing(token: string, pairingId: string, signal?: AbortSignal): Promise<void>;

  /**
   * Deletes the slides that it no longer lists, and gives the hashes still to be uploaded. The tag
   * comes back in the list of pairings for as long as the server holds this manifest.
   */
  putManifest(
    token: string,
    pairingId: string,
    manifest: Manifest & { tag?: string },
    signal?: AbortSignal,
  ): Promise<string[]>;
  /** The manifest must list the slide first. Safe to repeat. */
  uploadSlide(token: string, slide: SlideAddress, jpeg: Bytes, signal?: AbortSignal): Promise<void>;

  /** Oldest first, from all of this install's pairings. */
  listInbox(token: string, signal?: AbortSignal): Promise<InboxItem[]>;
  /** A photo can be large, so this gives up only after 15 s in which nothing arrives. */
  downloadInboxItem(token: string, item: InboxItem, signal?: AbortSignal): Promise<Bytes>;
  /** Deletes the item. Safe to repeat. */
  acknowledgeInboxItem(
    token: string,
    itemId: string,
    outcome: Outcome,
    signal?: AbortSignal,
  ): Promise<void>;
}

type Failure = 'offline' | 'timeout' | 'aborted' | 'refused';

export class BackendError extends Error {
  constructor(
    readonly kind: Failure,
    message: string,
    /** For a refusal: its HTTP status, and its `RefusalCode` if it came from our server. */
    readonly status?: number,
    readonly code?: string,
  ) {
    super(message);
    this.name = 'BackendError';
  }
}

export const unreachable = () => new BackendError('offline', 'The server can’t be reached.');
