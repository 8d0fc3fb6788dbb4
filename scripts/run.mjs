import { spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

export const root = fileURLToPath(new URL('..', import.meta.url));

const optionsWith = (env) => ({
  cwd: root,
  shell: true,
  stdio: 'inherit',
  env: {
    ...process.env,
    PATH: [path.join(root, 'node_modules', '.bin'), process.env.PATH].join(path.delimiter),
    EXPO_NO_TELEMETRY: '1',
    EXPO_OFFLINE: '1',
    ...env,
  },
});

/** Runs a command from the project's root with its tools on the path, and exits if it fails. */
export function run(command, env) {
  const { status } = spawnSync(command, optionsWith(env));
  if (status !== 0) process.exit(status ?? 1);
}

/** As `run`, for several commands at once. */
export async function runTogether(commands) {
  const exits = await Promise.all(
    commands.map((command) => once(spawn(command, optionsWith()), 'exit')),
  );
  if (exits.some(([status]) => status !== 0)) process.exit(1);
}
