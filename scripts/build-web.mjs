// Builds the web app into dist/web, unless it is already built from these sources, then the server.
import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { buildServiceWorker } from './build-service-worker.mjs';
import { root, run } from './run.mjs';

const FOLDERS = [
  'app',
  'assets',
  'components',
  'constants',
  'features',
  'lib',
  'protocol',
  'public',
];
const FILES = [
  'app.config.ts',
  'index.ts',
  'babel.config.js',
  'metro.config.js',
  'scripts/build-service-worker.mjs',
  'scripts/minify.cjs',
  'scripts/share-transforms.cjs',
  'package-lock.json',
];

const sources = [
  ...FILES.map((file) => path.join(root, file)),
  ...FOLDERS.flatMap((folder) =>
    readdirSync(path.join(root, folder), { recursive: true, withFileTypes: true })
      .filter((entry) => entry.isFile() && !entry.parentPath.includes('__tests__'))
      .map((entry) => path.join(entry.parentPath, entry.name)),
  ),
];
const hash = createHash('sha256');
for (const file of sources.sort()) hash.update(file).update(readFileSync(file));
const fingerprint = hash.digest('hex');

const stamp = path.join(root, 'dist', 'web.sha256');
const isFresh =
  existsSync(path.join(root, 'dist', 'web', 'index.html')) &&
  existsSync(stamp) &&
  readFileSync(stamp, 'utf8') === fingerprint;

if (!isFresh) {
  run('expo export --platform web --output-dir dist/web');
  await buildServiceWorker(fingerprint);
  writeFileSync(stamp, fingerprint);
}

await import('./build-server.mjs');
