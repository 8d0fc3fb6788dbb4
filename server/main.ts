#!/usr/bin/env node
import { fileURLToPath } from 'node:url';

import { restrictDecoders } from './desktop/images';
import { HELP, readSettings } from './settings';
import { startServer } from './startServer';

// This file and its bundle are each one folder below the package's root.
const builtDir = fileURLToPath(new URL('../dist', import.meta.url));

async function main() {
  const settings = readSettings(process.argv.slice(2), process.env);
  if (!settings) return console.log(HELP);

  restrictDecoders();
  const server = await startServer(settings, builtDir);
  // npm passes on the signal that the terminal has already sent, so it comes twice.
  const askedToStop = new Promise((resolve) =>
    process.on('SIGINT', resolve).on('SIGTERM', resolve),
  );
  console.log(`Feed Planner is at ${server.url}`);
  await askedToStop;
  await server.stop();
}

main().catch((error: Error) => {
  console.error(`feed-planner: ${error.message}\nRun feed-planner --help for the options.`);
  process.exit(1);
});
