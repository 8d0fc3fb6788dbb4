import type { Bytes } from './fileStore';

export interface PictureFile {
  /** With its extension. */
  name: string;
  bytes: Bytes;
}

export interface PhotoLibrary {
  /** Asks for add-only access, where the system wants any. */
  requestAdding(): Promise<boolean>;
  /** Each picture is dated later than the one before. */
  add(file: PictureFile, signal?: AbortSignal): Promise<void>;
}
