import { runTogether } from './run.mjs';

for (const commands of [
  ['node scripts/install.mjs && node scripts/install-browser.mjs'],
  // `expo customize` writes the types of the routes.
  ['prettier --check . && expo customize tsconfig.json && tsc', 'eslint --max-warnings 0 .'],
  [
    'expo export --platform ios --platform android --no-bytecode --no-minify --output-dir dist/phone',
  ],
  ['jest'],
  ['node scripts/build-web.mjs'],
  ['playwright test'],
]) {
  for (const command of commands) console.log(`\n> ${command}`);
  await runTogether(commands);
}
