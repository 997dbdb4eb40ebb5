import * as fs from 'node:fs';
import { tmpdir } from 'node:os';
import { basename, dirname, join, relative } from 'node:path';
import { unzipSync, zipSync } from 'fflate';

/** The parts of expo-file-system and react-native-zip-archive that the app uses, over a real temporary folder. */
export const root = fs.mkdtempSync(join(tmpdir(), 'notebook-files-'));

class Entry {
  constructor(...parts) {
    this.uri = join(...parts.map((part) => part.uri ?? part));
    this.name = basename(this.uri);
  }
  get exists() {
    return fs.existsSync(this.uri);
  }
  get size() {
    return fs.statSync(this.uri).size;
  }
  delete = () => fs.rmSync(this.uri, { recursive: true });
}

export class File extends Entry {
  static pickFileAsync = jest.fn();
  write = (text) => fs.writeFileSync(this.uri, text);
  bytes = async () => fs.readFileSync(this.uri);
  copy = async (to) => fs.copyFileSync(this.uri, to.uri, fs.constants.COPYFILE_EXCL);
  move = async (to) => fs.renameSync(this.uri, to.uri);
}

export class Directory extends Entry {
  create = () => fs.mkdirSync(this.uri, { recursive: true });
}

export const Paths = {
  cache: join(root, 'cache'),
  document: join(root, 'documents'),
  availableDiskSpace: 1e9,
};

export function filesIn(folder) {
  const entries = fs.existsSync(folder)
    ? fs.readdirSync(folder, { recursive: true, withFileTypes: true })
    : [];
  return entries
    .filter((entry) => entry.isFile())
    .map((entry) => relative(folder, join(entry.parentPath, entry.name)));
}

export const subscribe = () => ({ remove() {} });

export const zip = jest.fn(async (source, target) => {
  const files = filesIn(source).map((path) => [path, new Uint8Array(fs.readFileSync(join(source, path)))]);
  fs.writeFileSync(target, zipSync(Object.fromEntries(files)));
});

export const listContents = async (source) =>
  Object.entries(unzipSync(fs.readFileSync(source))).map(([path, { length }]) => ({ path, size: length }));

export async function unzip(source, target, { entries }) {
  for (const [path, bytes] of Object.entries(unzipSync(fs.readFileSync(source)))) {
    if (entries && !entries.includes(path)) continue;
    fs.mkdirSync(dirname(join(target, path)), { recursive: true });
    fs.writeFileSync(join(target, path), bytes);
  }
}
