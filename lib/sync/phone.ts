import type { Media } from '@/lib/canvas/composition';
import type { Bytes } from '@/lib/device/fileStore';
import type { Entry } from '@/lib/plan/kinds';
import type { Plan } from '@/lib/plan/plan';

/** All that sync needs of the phone that it runs on. */
export interface Phone {
  plan(): Plan;
  /** Stores what `decide` makes of the plan as it is by then. Rejects if that can't be stored. */
  merge(decide: (plan: Plan) => Entry[]): Promise<void>;
  /** Sync's own memory. A note is never stored ahead of the edits and merges before it. */
  notes: {
    names(): string[];
    read<Value>(name: string, parse: (json: unknown) => Value): Value | undefined;
    /** `null` removes the note. */
    write(name: string, value: unknown): void;
  };
  media: {
    nameOf(media: Media): string;
    names(): Promise<string[]>;
    has(media: Media): Promise<boolean>;
    read(media: Media): Promise<Bytes | null>;
    save(bytes: Bytes, media: Media): Promise<unknown>;
  };
  now(): number;
  newId(): string;
  sha256Of(bytes: Bytes): Promise<string>;
}
