import { readFileSync } from 'node:fs';
import path from 'node:path';

import { IN_THE_APP, ON_THE_SERVER, TOOLS } from './dependencies';
import { isTracker } from './trackers';

export const ROOT = path.join(__dirname, '..');

type Versions = Record<string, string>;

interface LockFile {
  packages: Record<
    string,
    {
      /** Set when a package is installed under another name. */
      name?: string;
      license?: string;
      dev?: boolean;
      dependencies?: Versions;
      devDependencies?: Versions;
      optionalDependencies?: Versions;
    }
  >;
}

export const readLockFile = () =>
  JSON.parse(readFileSync(path.join(ROOT, 'package-lock.json'), 'utf8')) as LockFile;

/** How a list differs from the one that is allowed. */
export const differences = (what: string, found: string[], allowed: string[]) => [
  ...found.filter((name) => !allowed.includes(name)).map((name) => `Unlisted ${what}: ${name}`),
  ...allowed.filter((name) => !found.includes(name)).map((name) => `Absent ${what}: ${name}`),
];

export function packageViolations({ packages }: LockFile) {
  const { dependencies, devDependencies, optionalDependencies } = packages[''] ?? {};
  const direct = Object.keys({ ...dependencies, ...devDependencies, ...optionalDependencies });
  const listed = Object.keys({ ...IN_THE_APP, ...ON_THE_SERVER, ...TOOLS });
  const installed = Object.entries(packages).map(
    ([folder, { name }]) => name ?? folder.replace(/.*node_modules\//, ''),
  );
  return [
    ...differences('dependency (see checks/dependencies.ts)', direct, listed),
    ...installed.filter(isTracker).map((name) => `Tracker in the lock file: ${name}`),
  ];
}
