import type { Database } from './tables';

/** Held until the transaction ends, against every instance that shares the database. */
export const takeLock = (transaction: Database, name: 'events' | 'quota') =>
  transaction.updateTable('locks').set({ name }).where('name', '=', name).execute();
