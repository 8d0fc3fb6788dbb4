import { existsSync } from 'node:fs';
import path from 'node:path';

const COMMANDS = [
  // It has no windows to build, so the tests take a fifth less time in it.
  'chromium-headless-shell',
  'chromium',
  'chromium-browser',
  'google-chrome',
  'google-chrome-stable',
];
const APPLICATIONS = [
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
  'C:\\Program Files\\Google\\Chrome\\Application\\chrome.exe',
];

export const findCommand = (names) =>
  names
    .flatMap((name) =>
      (process.env.PATH ?? '').split(path.delimiter).map((folder) => path.join(folder, name)),
    )
    .find(existsSync);

/** The installed Chrome or Chromium; without one, Playwright uses its own. */
export const findBrowser = () =>
  process.env.CHROME_PATH ?? findCommand(COMMANDS) ?? APPLICATIONS.find(existsSync);
