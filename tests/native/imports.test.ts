import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { preProcessFile } from 'typescript';

const sourcesIn = (folder) =>
  readdirSync(folder, { recursive: true })
    .filter((path) => /\.(tsx?|js)$/.test(path))
    .map((path) => readFileSync(join(folder, path), 'utf8'));

// Autolinking and version checks know only the declared packages, although npm lets any installed one be imported.
test('every package that the app imports is a declared dependency', () => {
  const { dependencies } = JSON.parse(readFileSync('package.json', 'utf8'));
  const imported = sourcesIn('src')
    .flatMap((source) => preProcessFile(source, true, true).importedFiles)
    .flatMap(({ fileName }) => fileName.match(/^(@[\w-][^/]*\/)?\w[^/]*/)?.[0] ?? []);
  expect(imported).toContain('expo-router');
  expect([...new Set(imported)].filter((name) => !(name in dependencies))).toEqual([]);
});
