import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { IN_THE_APP } from './dependencies';
import { readLockFile, ROOT } from './packages';

export const LICENCES_FILE = path.join(ROOT, 'features/privacy/licences.json');

/** Licence files are wrapped for a terminal, and a phone is narrower. */
const unwrapped = (text: string) =>
  text
    .trim()
    .split(/\n\s*\n/)
    .map((paragraph) => paragraph.replace(/\s+/g, ' ').trim())
    .join('\n\n');

const textOf = (name: string) =>
  [path.join(ROOT, 'node_modules', name), path.join(ROOT, 'node_modules', name, 'dist')]
    .filter(existsSync)
    .flatMap((folder) =>
      readdirSync(folder)
        .filter((file) => /^licen[cs]e/i.test(file))
        .sort()
        .map((file) => unwrapped(readFileSync(path.join(folder, file), 'utf8'))),
    )
    .join('\n\n');

/** The licences of the app's libraries and fonts, each text once. */
export function gatherLicences() {
  const { packages } = readLockFile();
  const groups = new Map<string, { names: string[]; licence: string; text: string }>();
  for (const name of Object.keys(IN_THE_APP)) {
    const licence = packages[`node_modules/${name}`]?.license;
    if (!licence) throw new Error(`${name} names no licence.`);
    const text = textOf(name) || `Published under the ${licence} licence.`;
    groups.set(text, { names: [...(groups.get(text)?.names ?? []), name], licence, text });
  }
  return [...groups.values()];
}
