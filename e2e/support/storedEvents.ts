import path from 'node:path';

import Sqlite from 'better-sqlite3';

/** The names of an install's events in the server's database, oldest first. */
export function storedEvents(server, installId) {
  const database = new Sqlite(path.join(server.dataDir, 'feed-planner.sqlite'), { readonly: true });
  const query = database.prepare('select name from events where install_id = ? order by rowid');
  const names = query.pluck().all(installId);
  database.close();
  return names;
}
