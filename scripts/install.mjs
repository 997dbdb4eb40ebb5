import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { projectRoot, run } from './run.mjs';

process.chdir(projectRoot);

// `npm pack` leaves the lock file out, so an unpacked tarball starts without one.
const hasLock = () => existsSync('package-lock.json');
const stampFile = 'node_modules/.installed-from';

function fingerprint() {
  const hash = createHash('sha256');
  const patches = readdirSync('patches').map((name) => `patches/${name}`);
  for (const file of [hasLock() ? 'package-lock.json' : 'package.json', ...patches]) {
    hash.update(readFileSync(file));
  }
  return hash.digest('hex');
}

if (process.argv.includes('--record')) {
  writeFileSync(stampFile, fingerprint());
} else if (!existsSync(stampFile) || readFileSync(stampFile, 'utf8') !== fingerprint()) {
  run('npm', [hasLock() ? 'ci' : 'install', '--include=dev', '--ignore-scripts=false']);
}
