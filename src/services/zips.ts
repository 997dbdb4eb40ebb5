import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { listContents, subscribe, unzip, zip } from 'react-native-zip-archive';
import { inBatches } from '@/domain/queue';
import { Refusal } from '@/domain/refusal';
import {
  BROKEN_ZIP,
  checkEnds,
  checkTotalSize,
  HEAD_BYTES,
  isPicture,
  JSON_FILE,
  PHOTO_FOLDER,
  TAIL_BYTES,
} from '@/domain/zipLayout';
import { listDatabaseFiles } from './databaseFiles';
import { newId } from './ids';
import { deleteIfThere, photoFolder } from './photoFiles';
import type { OnProgress, OpenZip, Zips } from './zips.types';

const workshop = (): Directory => new Directory(Paths.cache, 'zips');
const pathOf = ({ uri }: File | Directory): string => decodeURIComponent(uri);

/** Runs a task in a folder of its own, which is removed if the task fails. */
async function inFreshFolder<Result>(task: (folder: Directory) => Promise<Result>): Promise<Result> {
  const folder = new Directory(workshop(), newId());
  try {
    folder.create({ intermediates: true });
    return await task(folder);
  } catch (error) {
    deleteIfThere(folder);
    throw error;
  }
}

/** The zip library's own errors do not say when the disk is the cause. */
function requireSpace(bytes: number): void {
  if (Paths.availableDiskSpace < bytes) throw new Error('Not enough space');
}

async function reporting(onProgress: OnProgress, task: () => Promise<unknown>): Promise<void> {
  const subscription = subscribe(({ progress }) => onProgress(progress));
  await task().finally(() => subscription.remove());
}

function refuseAsBroken(): never {
  throw new Refusal(BROKEN_ZIP);
}

/** A file's first bytes, or with a negative count its last. */
function readEnd(file: File, count: number): Uint8Array {
  const length = Math.min(Math.abs(count), file.size);
  if (length === 0) return new Uint8Array();
  const handle = file.open(FileMode.ReadOnly);
  try {
    if (count < 0) handle.offset = file.size - length;
    return handle.readBytes(length);
  } finally {
    handle.close();
  }
}

async function open(picked: File, folder: Directory): Promise<OpenZip> {
  const copy = new File(folder, 'picked.zip');
  // iOS hands over a copy, which is ours to remove. Android hands over the user's own file.
  const isCopy = Platform.OS === 'ios';
  if (isCopy) await picked.move(copy);
  checkTotalSize((isCopy ? copy : picked).size);
  if (!isCopy) await picked.copy(copy);
  checkEnds(readEnd(copy, HEAD_BYTES), readEnd(copy, -TAIL_BYTES));

  const listing = await listContents(pathOf(copy)).catch(refuseAsBroken);
  const unpacked = new Directory(folder, 'unpacked');
  async function unpack(only?: string): Promise<void> {
    requireSpace(listing.reduce((total, { size }) => total + size, 0));
    await unzip(pathOf(copy), pathOf(unpacked), only ? { entries: [only] } : {}).catch(refuseAsBroken);
  }
  return {
    entries: listing,
    async read(path) {
      await unpack(path);
      return new File(unpacked, path).bytes();
    },
    async keepPhotos(photos, onProgress) {
      deleteIfThere(unpacked);
      await reporting(onProgress, unpack);
      const destination = photoFolder();
      const leftOut: string[] = [];
      await inBatches(photos, async ({ path, name }) => {
        const file = new File(unpacked, path);
        if (isPicture(readEnd(file, HEAD_BYTES))) await file.move(new File(destination, name));
        else leftOut.push(name);
      });
      return leftOut;
    },
    close: () => deleteIfThere(folder),
  };
}

export const zips: Zips = {
  pack: (fileName, wanted, onProgress) =>
    inFreshFolder(async (folder) => {
      const source = photoFolder();
      const database = 'database' in wanted ? listDatabaseFiles(wanted.database) : [];
      const ownBytes =
        'json' in wanted ? wanted.json.length : database.reduce((total, { size }) => total + size, 0);
      // Everything is copied once to stage it and once more into the zip.
      requireSpace(2 * (ownBytes + (source.size ?? 0)));
      const contents = new Directory(folder, 'contents');
      const photos = new Directory(contents, PHOTO_FOLDER);
      photos.create({ intermediates: true });
      if ('json' in wanted) new File(contents, JSON_FILE).write(wanted.json);
      for (const file of database) await file.copy(new File(contents, file.name));
      await inBatches(
        wanted.photoNames,
        (name) => new File(source, name).copy(new File(photos, name)),
        (fraction) => onProgress(fraction / 2),
      );

      const archive = new File(folder, fileName);
      await reporting(
        (fraction) => onProgress(0.5 + fraction / 2),
        () => zip(pathOf(contents), pathOf(archive)),
      );
      contents.delete();
      return {
        share: () => shareAsync(archive.uri, { mimeType: 'application/zip', UTI: 'public.zip-archive' }),
      };
    }),
  async pick() {
    const { result } = await File.pickFileAsync();
    return result && { open: () => inFreshFolder((folder) => open(result, folder)) };
  },
  clearLeftovers: () => deleteIfThere(workshop()),
};
