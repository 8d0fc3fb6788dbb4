import type { Bytes } from './fileStore';

/** A file that the person chose. Nothing is read until it is opened, so a long list costs nothing. */
export interface PickedPhoto {
  name: string;
  open(): Promise<{ size: number; bytes(): Promise<Bytes> }>;
  /** Deletes the picker's own copy, which still holds the photo's location. */
  discard?(): void;
}

export type PhotoAccess = 'all' | 'limited' | 'denied';

export interface AllowedPhoto extends PickedPhoto {
  /** An address that an image view can show. */
  uri: string;
}

export interface Picker {
  /** Asks the person only where the system has a library permission and hasn't asked yet. */
  requestAccess(): Promise<PhotoAccess>;
  /** Never asks. */
  currentAccess(): Promise<PhotoAccess>;
  /** In the order picked, and empty if the person backs out. */
  pick(limit?: number): Promise<PickedPhoto[]>;
  /** What was picked while Android had closed the app behind the picker. */
  recover(): Promise<PickedPhoto[]>;
}
