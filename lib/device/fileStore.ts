export type Bytes = Uint8Array<ArrayBuffer>;

/** Every name in these folders starts with the hash of the picture that it belongs to. */
export const FOLDERS = ['media', 'originals', 'thumbnails'] as const;
export type Folder = (typeof FOLDERS)[number];

export interface FileStore {
  /** The file appears whole or not at all. */
  write(folder: Folder, name: string, bytes: Bytes): Promise<void>;
  read(folder: Folder, name: string): Promise<Bytes | null>;
  has(folder: Folder, name: string): Promise<boolean>;
  /** An address that an image view can show, or null if the file is missing. Never store it. */
  uri(folder: Folder, name: string): Promise<string | null>;
  list(folder: Folder): Promise<string[]>;
  /** The bytes that each file takes, by name. */
  sizes(folder: Folder): Promise<Map<string, number>>;
  remove(folder: Folder, names: string[]): Promise<void>;
}
