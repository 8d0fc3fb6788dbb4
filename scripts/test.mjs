import path from 'node:path';

import { root, runTogether } from './run.mjs';

process.env.NODE_OPTIONS = [
  // Compilers make garbage fast, and a larger young heap is swept less often.
  '--max-semi-space-size=64',
  `--require ${JSON.stringify(path.join(root, 'scripts', 'tune-v8.cjs'))}`,
  process.env.NODE_OPTIONS ?? '',
].join(' ');

const BUNDLE_FOR_PHONES =
  'expo export --platform ios --platform android --no-bytecode --no-minify --max-workers 1 --output-dir dist/phone';

/** In turn. The commands of one step run side by side, so that none leaves a core idle. */
const STEPS = [
  ['node scripts/install-with-browser.mjs'],
  // Writes the types of the routes.
  ['expo customize tsconfig.json'],
  ['prettier --check . && tsc', 'node scripts/build-web.mjs'],
  // Tests spend part of their time waiting, and only jest reads the bundles. Beside the browser,
  // jest would get a quarter of the processor and come near its time limits.
  ['playwright test', BUNDLE_FOR_PHONES],
  ['jest', 'eslint --max-warnings 0 .'],
];

for (const commands of STEPS) {
  for (const command of commands) console.log(`\n> ${command}`);
  const start = Date.now();
  await runTogether(commands);
  console.log(`Took ${Math.round((Date.now() - start) / 1000)} s.`);
}
