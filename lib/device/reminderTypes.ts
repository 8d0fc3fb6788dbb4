export interface Reminder {
  postId: string;
  /** When it is due, in milliseconds since 1970. */
  at: number;
  title: string;
  body: string;
}

export type TappedReminder = Pick<Reminder, 'postId' | 'at'>;

export interface Notifier {
  /** Shows the system's question, if it still has one. Resolves to whether they are allowed. */
  askPermission(): Promise<boolean>;
  isAllowed(): Promise<boolean>;
  /** Leaves the soonest of these waiting, as many as the system holds, and no others. */
  replaceAll(soonestFirst: readonly Reminder[]): Promise<void>;
  /** Also tells of a tap that launched the app, and may tell of one twice. */
  onTap(listener: (tapped: TappedReminder) => void): () => void;
}
