import { readdirSync } from 'node:fs';
import path from 'node:path';

import { partition } from 'es-toolkit';
import { build } from 'esbuild';

import { root } from './run.mjs';

const FONT = /\.(otf|ttf|woff2?)$/;
/** The interface's faces, and those that text can be set in. The rest are large fallbacks. */
const BASIC_FONT = /\/(Pretendard-|Ionicons\.|(NotoSerif|NotoSansMono|PlayfairDisplay|Caveat)_)/;

const pathsIn = (folder) =>
  readdirSync(path.join(root, folder), { recursive: true }).map(
    (file) => `/${file.replaceAll('\\', '/')}`,
  );

/** Bundles the service worker into dist/web, with the app's routes and the files built there. */
export async function buildServiceWorker(version) {
  const routes = pathsIn('app')
    .filter((file) => /\/[a-z][^/]*\.tsx$/.test(file))
    .map((file) => file.replace(/\/\(\w+\)|(index)?\.tsx$/g, ''));
  const [onUse, upFront] = partition(
    pathsIn('dist/web').filter((file) => /[.-][0-9a-f]{32}[.@][^/]*$/.test(file)),
    (file) => FONT.test(file) && !BASIC_FONT.test(file),
  );
  await build({
    absWorkingDir: root,
    entryPoints: ['lib/device/browser/offline.worker.ts'],
    outfile: 'dist/web/service-worker.js',
    bundle: true,
    minify: true,
    define: { BUILD: JSON.stringify({ version, routes, upFront, onUse }) },
    logLevel: 'warning',
  });
}
