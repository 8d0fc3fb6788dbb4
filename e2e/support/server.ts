import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { createInterface } from 'node:readline';

/** Starts the built server on a free loopback port, with empty data of its own. */
export async function startServer(env = {}) {
  const dataDir = mkdtempSync(path.join(os.tmpdir(), 'feed-planner-'));
  const child = spawn(process.execPath, ['dist/feed-planner.mjs'], {
    env: { ...process.env, DATABASE_URL: '', PORT: '0', DATA_DIR: dataDir, ...env },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const [greeting] = await once(createInterface(child.stdout), 'line');
  return {
    url: /http:\S+/.exec(greeting)[0],
    dataDir,
    pid: child.pid,
    async stop() {
      child.kill();
      await once(child, 'exit');
      rmSync(dataDir, { recursive: true, force: true });
    },
  };
}
