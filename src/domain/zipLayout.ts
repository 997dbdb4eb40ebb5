import { Refusal } from './refusal';

export const JSON_FILE = 'notebook.json';
export const PHOTO_FOLDER = 'photos';

export const FOREIGN_ZIP = 'That zip isn’t a Friendship Notebook export.';
export const BROKEN_ZIP = 'That file isn’t a complete zip. It may have been cut short while being copied.';

const MEGABYTE = 1024 * 1024;
const MAX_FILES = 100_000;
const MAX_TOTAL_GB = 8;
const MAX_JSON_MB = 256;
const MAX_PHOTO_MB = 10;

export interface ZipEntry {
  path: string;
  /** Unpacked, in bytes. */
  size: number;
  isEncrypted: boolean;
}

export interface ZipLayout {
  jsonPath: string;
  /** Each photo's path in the zip, by its name. */
  photoPaths: Map<string, string>;
}

const tooLarge = (limit: string): Refusal => new Refusal(`That export is too large. The limit is ${limit}.`);

export function checkTotalSize(bytes: number): void {
  if (bytes > MAX_TOTAL_GB * 1024 * MEGABYTE) throw tooLarge(`${MAX_TOTAL_GB} GB`);
}

/** Finds the export in a zip from its listing alone, wherever Finder or Explorer has put it. */
export function findLayout(entries: ZipEntry[]): ZipLayout {
  if (entries.length > MAX_FILES) throw tooLarge(`${MAX_FILES.toLocaleString('en')} files`);
  checkTotalSize(entries.reduce((total, { size }) => total + size, 0));
  const files = entries.map((entry) => ({ ...entry, name: entry.path.replaceAll('\\', '/') }));
  if (files.some(({ name }) => /^\/|^[a-z]:|(^|\/)\.\.(\/|$)/i.test(name))) {
    throw new Refusal('That zip has unsafe paths that lead outside its own folder, so it wasn’t opened.');
  }
  if (files.some(({ isEncrypted }) => isEncrypted)) {
    throw new Refusal('That zip has a password. Unpack it and zip it again without one.');
  }

  const [json, another] = files.filter(
    ({ name }) => `/${name}`.endsWith(`/${JSON_FILE}`) && !name.includes('__MACOSX/'),
  );
  if (!json) throw new Refusal(FOREIGN_ZIP);
  if (another) throw new Refusal('That zip holds more than one export. Zip just the one to restore.');
  if (json.size > MAX_JSON_MB * MEGABYTE) throw tooLarge(`${MAX_JSON_MB} MB of text`);

  const folder = `${json.name.slice(0, -JSON_FILE.length)}${PHOTO_FOLDER}/`;
  const photos = files.filter(({ name }) => name.startsWith(folder));
  if (photos.some(({ size }) => size > MAX_PHOTO_MB * MEGABYTE)) throw tooLarge(`${MAX_PHOTO_MB} MB a photo`);
  return {
    jsonPath: json.path,
    photoPaths: new Map(photos.map(({ name, path }) => [name.slice(folder.length), path])),
  };
}
