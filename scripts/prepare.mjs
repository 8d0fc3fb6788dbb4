// Builds what the `feed-planner` command serves, when npm packs it or installs it from git.
import path from 'node:path';

import { root, run } from './run.mjs';

// npm also runs this after installing the checkout's own packages, which needs no build.
const isOwnInstall =
  ['ci', 'install'].includes(process.env.npm_command) &&
  path.relative(root, process.env.INIT_CWD) === '';

if (!isOwnInstall) {
  // The flags of the outer command, such as --global, must not reach the checkout's install.
  const env = { npm_config_global: 'false', npm_config_dry_run: 'false' };
  // `npm pack` keeps its standard output for the package's name.
  run('node scripts/install.mjs 1>&2 && node scripts/build-web.mjs 1>&2', env);
}
