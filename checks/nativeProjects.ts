// Generates the iOS and Android projects as a store build would, and reads them and their libraries.
import { execFile } from 'node:child_process';
import { cpSync, existsSync, readdirSync, readFileSync, symlinkSync } from 'node:fs';
import path from 'node:path';
import { promisify } from 'node:util';

import { readLockFile, ROOT } from './packages';

const INPUTS = ['app.config.ts', 'package.json', 'plugins', 'assets/images'];
const NOT_IN_A_RELEASE = /^(node_modules|build|debug\w*|tests?|\w+Test|examples?|cpp|libs|\..*)$/;
const BUILD_FILE =
  /^(AndroidManifest\.xml|Podfile|Info\.plist|Expo\.plist|.*\.(gradle|gradle\.kts|versions\.toml|podspec|xcprivacy|entitlements|pbxproj))$/;

export interface BuildFile {
  path: string;
  text: string;
}

export function buildFilesIn(folder: string): BuildFile[] {
  return readdirSync(folder, { withFileTypes: true }).flatMap((entry) => {
    const file = path.join(folder, entry.name);
    if (entry.isDirectory()) return NOT_IN_A_RELEASE.test(entry.name) ? [] : buildFilesIn(file);
    return BUILD_FILE.test(entry.name) ? [{ path: file, text: readFileSync(file, 'utf8') }] : [];
  });
}

/** Prebuild doesn't merge these into the app's own; Gradle and CocoaPods do, later. */
export const libraryBuildFiles = () =>
  Object.entries(readLockFile().packages)
    .filter(([folder, { dev }]) => folder && !dev)
    .map(([folder]) => path.join(ROOT, folder))
    .filter((folder) =>
      ['android', 'ios', 'apple', 'ReactAndroid'].some((name) =>
        existsSync(path.join(folder, name)),
      ),
    )
    .concat(path.join(ROOT, 'modules'))
    .flatMap(buildFilesIn);

export function copyProject(folder: string) {
  for (const input of INPUTS) {
    cpSync(path.join(ROOT, input), path.join(folder, input), { recursive: true });
  }
  symlinkSync(path.join(ROOT, 'node_modules'), path.join(folder, 'node_modules'), 'junction');
}

export async function prebuild(folder: string) {
  await promisify(execFile)(
    process.execPath,
    [path.join(ROOT, 'node_modules/expo/bin/cli'), 'prebuild', '--no-install'],
    { cwd: folder, env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' } },
  );
  return ['android', 'ios'].flatMap((platform) => buildFilesIn(path.join(folder, platform)));
}
