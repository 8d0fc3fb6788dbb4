import type { Bytes } from './fileStore';

/** Listed apart, so that syncing an edit doesn't list every picture. */
export type Area = 'plans' | 'media';

/** The app's private folder in a cloud. A name always stands for the same bytes. */
export interface CloudFolder {
  list(area: Area): Promise<string[]>;
  /** Null if the file is gone, or has not reached this phone yet. */
  read(area: Area, name: string): Promise<Bytes | null>;
  write(area: Area, name: string, bytes: Bytes): Promise<void>;
  remove(area: Area, name: string): Promise<void>;
  /** Where the system uploads in its own time: how many files it has yet to. Rejects if it can't. */
  countUnsent?(): Promise<number>;
}

export interface Cloud {
  name: string;
  /** Null while the person is signed out. It never prompts. */
  open(): Promise<CloudFolder | null>;
  /** Where the cloud tells of new files, this phone's own included. Returns how to stop listening. */
  onArrival?(listener: () => void): () => void;
  /** Present where signing in is done in the app rather than in the phone's settings. */
  account?: { connect(): Promise<void>; disconnect(): Promise<void> };
}
