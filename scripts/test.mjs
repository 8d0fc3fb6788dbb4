import { runTogether } from './run.mjs';

const BUNDLE_FOR_PHONES =
  'expo export --platform ios --platform android --no-bytecode --no-minify --output-dir dist/phone';

/** In turn. The commands of one step run side by side, so that none leaves a core idle. */
const STEPS = [
  ['node scripts/install-with-browser.mjs'],
  // Writes the types of the routes.
  ['expo customize tsconfig.json'],
  ['prettier --check . && eslint --max-warnings 0 . && tsc', 'node scripts/build-web.mjs'],
  // Browser tests spend part of their time waiting, and only jest reads the bundles.
  ['playwright test', BUNDLE_FOR_PHONES],
  ['jest'],
];

for (const commands of STEPS) {
  for (const command of commands) console.log(`\n> ${command}`);
  const start = Date.now();
  await runTogether(commands);
  console.log(`Took ${Math.round((Date.now() - start) / 1000)} s.`);
}
