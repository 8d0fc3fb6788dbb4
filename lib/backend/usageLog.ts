// What was sent, for the person to read. Nothing is ever sent from here.
import { z } from 'zod';

import { localRecord } from '@/lib/storage/localRecord';
import { type UsageEvent, usageEventSchema } from '@/protocol/events';

export const LOG_LENGTH = 100;

const entrySchema = z.object({
  event: usageEventSchema,
  outcome: z.enum(['unanswered', 'delivered', 'refused', 'failed', 'stopped']),
});
export type LogEntry = z.infer<typeof entrySchema>;

/** Newest first. */
export const usageLog = localRecord('local:usage-log', z.array(entrySchema), []);

/** Notes an event as it leaves, and returns how to note what came of it. */
export function logEvent(event: UsageEvent) {
  const entry: LogEntry = { event, outcome: 'unanswered' };
  void usageLog.set([entry, ...usageLog.get()].slice(0, LOG_LENGTH));
  return (outcome: LogEntry['outcome']) =>
    void usageLog.set(
      usageLog.get().map((other) => (other === entry ? { event, outcome } : other)),
    );
}
