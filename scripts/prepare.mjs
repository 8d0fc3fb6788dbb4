// Builds what the `feed-planner` command serves, when npm packs it or installs it from git.
import path from 'node:path';

import { root, run } from './run.mjs';

const isGlobal = process.env.npm_config_global === 'true';

// npm passes --global on to the install in its temporary clone, which wrecks the outer one.
if (isGlobal && process.env._PACOTE_NO_PREPARE_) {
  console.error(
    'npm can’t build a package from git with --global. Leave that flag out, or run ' +
      '"npm pack <git URL>" and then "npm install --global ./feed-planner-*.tgz".',
  );
  process.exit(1);
}

// npm also runs this after installing the checkout's own packages, which needs no build.
const isOwnInstall =
  !isGlobal &&
  ['ci', 'install'].includes(process.env.npm_command) &&
  path.relative(root, process.env.INIT_CWD) === '';

if (!isOwnInstall) {
  // The flags of the outer command must not reach the checkout's install.
  const env = { npm_config_global: 'false', npm_config_dry_run: 'false' };
  // `npm pack` keeps its standard output for the package's name.
  run('node scripts/install.mjs 1>&2 && node scripts/build-web.mjs 1>&2', env);
}
