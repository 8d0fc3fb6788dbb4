import type { Bytes } from './fileStore';

export interface PictureFile {
  /** With its extension. */
  name: string;
  bytes: Bytes;
}

export interface PhotoLibrary {
  /** Asks for add-only access, where the system wants any. */
  requestAdding(): Promise<boolean>;
  add(file: PictureFile): Promise<void>;
}
