// Builds the desktop page and the report's styles into dist/pages, and the command into dist.
import { build } from 'esbuild';
import { require as requireTypeScript } from 'tsx/cjs/api';

import { root } from './run.mjs';

const { light, dark } = requireTypeScript('../constants/theme.ts', import.meta.url).palettes;
const colours = Object.keys(light).map(
  (name) => `--${name}:light-dark(${light[name]},${dark[name]})`,
);

const shared = { absWorkingDir: root, bundle: true, format: 'esm', logLevel: 'warning' };

await Promise.all([
  build({
    ...shared,
    entryPoints: [
      'server/pages/desktop.html',
      'server/pages/desktop.css',
      'server/pages/report.css',
      { in: 'server/pages/desktop/main.ts', out: 'desktop' },
    ],
    entryNames: '[name]',
    outdir: 'dist/pages',
    loader: { '.html': 'copy', '.woff2': 'file' },
    banner: { css: `:root{${colours.join(';')}}` },
    minify: true,
  }),
  build({
    ...shared,
    entryPoints: ['server/main.ts'],
    outfile: 'dist/feed-planner.mjs',
    platform: 'node',
    target: 'node20',
    packages: 'external',
  }),
]);
