import { Refusal } from './refusal';
import { figure } from './text';

export const JSON_FILE = 'notebook.json';
export const PHOTO_FOLDER = 'photos';

export const FOREIGN_ZIP = 'That zip isn’t a Friendship Notebook export.';
export const BROKEN_ZIP = 'That file isn’t a complete zip. It may have been cut short while being copied.';

const MEGABYTE = 1024 * 1024;
const MAX_FILES = 100_000;
/** Room to list that many files, with long names. */
const MAX_LISTING_MB = 16;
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

export function checkFileCount(count: number): void {
  if (count > MAX_FILES) throw tooLarge(`${figure(MAX_FILES)} files`);
}

/** Enough of a file's start to tell what it is, and of a zip's end to hold its closing record. */
export const HEAD_BYTES = 12;
export const TAIL_BYTES = 66_000;

const textOf = (head: Uint8Array): string => String.fromCharCode(...head.subarray(0, HEAD_BYTES));

/** JPEG, PNG, GIF, WebP or HEIC, by its first bytes. */
export function isPicture(head: Uint8Array): boolean {
  return /^(\xff\xd8\xff|\x89PNG|GIF8|RIFF.{4}WEBP|.{4}ftyp(hei|mif|avi))/s.test(textOf(head));
}

const CLOSING_RECORD = { mark: 0x06054b50, bytes: 22, listingSizeAt: 12 };
const CLOSING_RECORD_64 = { mark: 0x06064b50, bytes: 56, listingSizeAt: 40 };

function listingSize(tail: Uint8Array, record: typeof CLOSING_RECORD): number | null {
  const view = new DataView(tail.buffer, tail.byteOffset, tail.length);
  for (let at = tail.length - record.bytes; at >= 0; at--) {
    if (view.getUint32(at, true) === record.mark) return view.getUint32(at + record.listingSizeAt, true);
  }
  return null;
}

/** Refuses, from its two ends, a file that is no zip or whose listing alone would fill the memory. */
export function checkEnds(head: Uint8Array, tail: Uint8Array): void {
  if (head.length === 0) throw new Refusal('That file is empty. It may not have finished copying.');
  if (!textOf(head).startsWith('PK')) {
    const what = isPicture(head) ? 'is a picture, not an export' : 'isn’t a zip';
    throw new Refusal(`That file ${what}. Pick the zip that Export made.`);
  }
  const size = listingSize(tail, CLOSING_RECORD_64) ?? listingSize(tail, CLOSING_RECORD);
  if (size === null) throw new Refusal(BROKEN_ZIP);
  if (size > MAX_LISTING_MB * MEGABYTE) checkFileCount(Infinity);
}

/** Finds the export in a zip from its listing alone, wherever Finder or Explorer has put it. */
export function findLayout(entries: ZipEntry[]): ZipLayout {
  checkFileCount(entries.length);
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
