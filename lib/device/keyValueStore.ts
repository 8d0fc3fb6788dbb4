/** A key and its new text. `null` removes the key. */
export type Write = [key: string, text: string | null];

export interface KeyValueStore {
  /** `onTakenOver` is called if another window opens the same store; writing stops then. */
  open(onTakenOver: () => void): Promise<Map<string, string>>;
  /** Makes all of the writes or none, even if the app is killed. */
  write(writes: Write[]): Promise<void>;
  /** Rearranges what is stored so that it opens faster. */
  compact?(): Promise<void>;
}
