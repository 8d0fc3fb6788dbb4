import { runTogether } from './run.mjs';

const BUNDLE_FOR_PHONES =
  'expo export --platform ios --platform android --no-bytecode --no-minify --output-dir dist/phone';

for (const commands of [
  ['node scripts/install-with-browser.mjs'],
  // Writes the types of the routes.
  ['expo customize tsconfig.json'],
  [
    'prettier --check . && eslint --max-warnings 0 . && tsc',
    `${BUNDLE_FOR_PHONES} && node scripts/build-web.mjs`,
  ],
  ['jest'],
  ['playwright test'],
]) {
  for (const command of commands) console.log(`\n> ${command}`);
  await runTogether(commands);
}
