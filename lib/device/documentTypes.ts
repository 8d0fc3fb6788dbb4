import type { Bytes } from './fileStore';

export interface IncomingDocument {
  size: number;
  /** Gives fewer bytes at the file's end. */
  read(offset: number, length: number): Promise<Bytes>;
  close(): void;
}

export interface OutgoingDocument {
  append(bytes: Bytes): Promise<void>;
  /** Ends the file, and gives it to the share sheet or the browser's downloads. */
  handOver(): Promise<void>;
  discard(): Promise<void>;
}

/** ZIP files that enter and leave the app, and that may be far larger than its memory. */
export interface Documents {
  /** Undefined if the person backs out. Opening may take long, since it may copy the file. */
  pick(): Promise<{ open(): Promise<IncomingDocument> } | undefined>;
  create(name: string): Promise<OutgoingDocument>;
  /** Nothing tells when a file that was handed over has been read, so its copy stays until this. */
  clearCopies(): Promise<void>;
  sizeOfCopies(): Promise<number>;
}
