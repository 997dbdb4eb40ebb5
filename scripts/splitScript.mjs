import { readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

const PARTS = 4;

/**
 * Cuts a build's one script into parts between its modules. A browser parses each script on a thread of its own,
 * and runs them in order.
 * @param {string} folder
 */
export function splitScript(folder) {
  const page = readFileSync(join(folder, 'index.html'), 'utf8');
  const [tag, path] = page.match(/<script src="([^"]+entry-[^"]+)" defer><\/script>/);
  const script = readFileSync(join(folder, path), 'utf8');
  const cuts = Array.from({ length: PARTS - 1 }, (_, index) =>
    script.indexOf('\n__d(', ((index + 1) * script.length) / PARTS),
  );
  const tags = [0, ...cuts].map((start, index) => {
    const partPath = path.replace(/js$/, `${index}.js`);
    writeFileSync(join(folder, partPath), script.slice(start, cuts[index]));
    return tag.replace(path, partPath);
  });
  rmSync(join(folder, path));
  writeFileSync(join(folder, 'index.html'), page.replace(tag, tags.join('')));
}
