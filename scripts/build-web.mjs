import { cpSync, readdirSync } from 'node:fs';
import { basename, join } from 'node:path';
import { projectRoot, run } from './run.mjs';
import { splitScript } from './splitScript.mjs';

const [folder = 'dist', ...flags] = process.argv.slice(2);
run('expo', ['export', '--platform', 'web', '--output-dir', folder, ...flags]);
// A build with flags, such as source maps, is for debugging and stays whole.
if (flags.length === 0) splitScript(join(projectRoot, folder));

// The same page stands at every route, so links and reloads work on a server with no rewrite rules.
const routes = readdirSync(join(projectRoot, 'src/app'), { recursive: true })
  .map((file) => basename(file).match(/^(?!index)([a-z-]+)\.tsx$/)?.[1])
  .filter(Boolean);
for (const copy of ['404.html', ...routes.map((route) => join(route, 'index.html'))]) {
  cpSync(join(projectRoot, folder, 'index.html'), join(projectRoot, folder, copy));
}

cpSync(
  join(projectRoot, 'node_modules/@expo-google-fonts/golos-text/LICENSE_FONT'),
  join(projectRoot, folder, 'font-licence.txt'),
);
