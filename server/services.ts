import type { Database } from './database/tables';
import type { EventLog } from './events/eventLog';
import type { RateLimits } from './http/rateLimits';
import type { Settings } from './settings';

/** What the routes are given. */
export interface Services {
  settings: Settings;
  db: Database;
  limits: RateLimits;
  eventLog: EventLog;
}
