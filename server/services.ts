import type { Database } from './database/tables';
import type { EventLog } from './events/eventLog';
import type { RateLimits } from './http/rateLimits';
import type { Transfers } from './http/transfers';
import type { Quotas } from './quotas';
import type { Settings } from './settings';

/** What the routes are given. */
export interface Services {
  settings: Settings;
  db: Database;
  limits: RateLimits;
  eventLog: EventLog;
  quotas: Quotas;
  transfers: Transfers;
}
