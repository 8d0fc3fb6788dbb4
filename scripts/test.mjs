import { run } from './run.mjs';

for (const command of [
  'node scripts/install.mjs',
  'node scripts/install-browser.mjs',
  'prettier --check .',
  'eslint --max-warnings 0 .',
  // Writes the types of the routes.
  'expo customize tsconfig.json',
  'tsc',
  'expo export --platform ios --platform android --no-bytecode --no-minify --output-dir dist/phone',
  'jest',
  'node scripts/build-web.mjs',
  'playwright test',
]) {
  console.log(`\n> ${command}`);
  run(command);
}
