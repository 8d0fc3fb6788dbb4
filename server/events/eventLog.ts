import { setImmediate } from 'node:timers/promises';

import type { UsageEvent } from '@/protocol/events';

import type { Database } from '../database/tables';
import { takeLock } from '../database/takeLock';
import { daysAgo } from '../days';
import { addEvents, eraseEventsOf, expireEvents } from './eventTables';

const MAX_BATCH = 1000;

/**
 * Writes to the event tables one transaction at a time. Events that arrive during one share the
 * next, and its one flush to disk; none is acknowledged before that.
 */
export function createEventLog(db: Database) {
  let previous: Promise<unknown> = Promise.resolve();
  let openBatch: { events: UsageEvent[]; written: Promise<void> } | undefined;

  function inTurn(write: (transaction: Database) => Promise<void>) {
    const written = previous
      .then(() => setImmediate())
      .then(() =>
        db.transaction().execute(async (transaction) => {
          // Instances that share a database take turns too, or they could deadlock on the totals.
          await takeLock(transaction, 'events');
          await write(transaction);
        }),
      );
    previous = Promise.allSettled([written]);
    return written;
  }

  function startBatch() {
    const events: UsageEvent[] = [];
    const close = () => {
      if (openBatch?.events === events) openBatch = undefined;
    };
    const written = inTurn((transaction) => {
      close();
      return addEvents(transaction, events, daysAgo(0));
    });
    // The transaction may fail before it begins.
    return { events, written: written.finally(close) };
  }

  return {
    add(event: UsageEvent) {
      if (!openBatch || openBatch.events.length >= MAX_BATCH) openBatch = startBatch();
      openBatch.events.push(event);
      return openBatch.written;
    },
    erase: (installId: string) => inTurn((transaction) => eraseEventsOf(transaction, installId)),
    expire: () => inTurn(expireEvents),
  };
}

export type EventLog = ReturnType<typeof createEventLog>;
