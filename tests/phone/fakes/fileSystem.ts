// Follows expo-file-system's FileSystemPath.swift, FileSystemDirectory.swift and FileSystemModule.kt.
import { posix } from 'node:path';
import { deviceState, expoModule, isAndroid, nativeError } from './nativeModule';

// The space is there to catch a path that is taken for a URI.
const HOME = '/app home';
export const DOCUMENTS = `${HOME}/documents`;
export const CACHE = `${HOME}/cache`;

export const uriOf = (path) => `file://${encodeURI(path)}`;
export const pathOf = (uri) => decodeURI(uri.replace(/^file:\/\//, '')).replace(/\/$/, '');

export const disk = deviceState(() => ({
  /** Bytes by path. */
  files: new Map(),
  folders: new Set([DOCUMENTS, CACHE]),
  freeBytes: 1e9,
  /** The bytes of what the user will choose in the file picker. With null they cancel. */
  toPick: null,
}));

const isUnder = (folder) => (path) => path.startsWith(`${folder}/`);

export const filesIn = (folder) =>
  [...disk.files.keys()].filter(isUnder(folder)).map((path) => posix.relative(folder, path));

export function makeFolders(path) {
  for (let folder = path; folder !== '/'; folder = posix.dirname(folder)) disk.folders.add(folder);
}

export function putFile(path, bytes) {
  makeFolders(posix.dirname(path));
  disk.files.set(path, bytes);
  return uriOf(path);
}

function fail(message) {
  throw nativeError('ERR_FILE_SYSTEM', message);
}

export const readFile = (path) => disk.files.get(path) ?? fail(`No such file: ${path}`);

export function writeFile(path, bytes) {
  if (!disk.folders.has(posix.dirname(path))) fail(`No folder for ${path}`);
  if (bytes.length > disk.freeBytes) {
    fail(isAndroid ? 'write failed: ENOSPC (No space left on device)' : 'The volume is out of space.');
  }
  disk.files.set(path, bytes);
}

class FileSystemPath {
  constructor(uri) {
    this.path = pathOf(uri);
  }
  validatePath() {}
  delete() {
    if (!this.exists) fail('Unable to delete file or directory: path does not exist');
    for (const entries of [disk.files, disk.folders]) {
      [this.path, ...[...entries.keys()].filter(isUnder(this.path))].forEach((path) => entries.delete(path));
    }
  }
}

class FileSystemFile extends FileSystemPath {
  get uri() {
    return uriOf(this.path);
  }
  get exists() {
    return disk.files.has(this.path);
  }
  get size() {
    return disk.files.get(this.path)?.length ?? null;
  }
  write(content) {
    writeFile(this.path, new Uint8Array(Buffer.from(content)));
  }
  textSync() {
    return Buffer.from(readFile(this.path)).toString();
  }
  async text() {
    return this.textSync();
  }
  async bytes() {
    return readFile(this.path);
  }
  open() {
    const bytes = readFile(this.path);
    return {
      offset: 0,
      readBytes(length) {
        return bytes.slice(this.offset, (this.offset += length));
      },
      close() {},
    };
  }
  targetIn(destination) {
    const isFolder = destination instanceof FileSystemDirectory;
    return isFolder ? posix.join(destination.path, posix.basename(this.path)) : destination.path;
  }
  async copy(destination, { overwrite = false } = {}) {
    const target = this.targetIn(destination);
    if (disk.files.has(target) && !overwrite) fail('Destination already exists');
    writeFile(target, readFile(this.path));
  }
  async move(destination, options) {
    await this.copy(destination, options);
    disk.files.delete(this.path);
    this.path = this.targetIn(destination);
  }
}

class FileSystemDirectory extends FileSystemPath {
  get uri() {
    return `${uriOf(this.path)}/`;
  }
  get exists() {
    return disk.folders.has(this.path);
  }
  get size() {
    if (!this.exists) return null;
    return filesIn(this.path).reduce((total, name) => total + readFile(`${this.path}/${name}`).length, 0);
  }
  create({ idempotent = false, intermediates = false } = {}) {
    if (this.exists && !idempotent) fail('Unable to create file or directory: it already exists');
    if (!intermediates && !disk.folders.has(posix.dirname(this.path))) fail(`No folder for ${this.path}`);
    makeFolders(this.path);
  }
  listAsRecords() {
    if (!this.exists) fail(`No such folder: ${this.path}`);
    return [...disk.folders, ...disk.files.keys()]
      .filter((path) => posix.dirname(path) === this.path)
      .map((path) => ({ isDirectory: disk.folders.has(path), uri: uriOf(path) }));
  }
}

expoModule('FileSystem', {
  FileSystemFile,
  FileSystemDirectory,
  documentDirectory: `${uriOf(DOCUMENTS)}/`,
  cacheDirectory: `${uriOf(CACHE)}/`,
  get availableDiskSpace() {
    return disk.freeBytes;
  },
  async pickFileAsync() {
    if (!disk.toPick) fail('File picking was cancelled by the user');
    // iOS hands over a copy, and Android the user's own file.
    return { uri: putFile(isAndroid ? '/downloads/picked.zip' : '/inbox/picked.zip', disk.toPick) };
  },
});
