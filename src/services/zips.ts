import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { listContents, subscribe, unzip, zip } from 'react-native-zip-archive';
import { inBatches } from '@/domain/queue';
import { Refusal } from '@/domain/refusal';
import { BROKEN_ZIP, checkTotalSize, JSON_FILE, PHOTO_FOLDER } from '@/domain/zipLayout';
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

async function open(picked: File, folder: Directory): Promise<OpenZip> {
  const copy = new File(folder, 'picked.zip');
  // iOS hands over a copy, which is ours to remove. Android hands over the user's own file.
  const isCopy = Platform.OS === 'ios';
  if (isCopy) await picked.move(copy);
  checkTotalSize((isCopy ? copy : picked).size);
  if (!isCopy) await picked.copy(copy);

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
      await inBatches(photos, ({ path, name }) =>
        new File(unpacked, path).move(new File(destination, name), { overwrite: true }),
      );
    },
    close: () => deleteIfThere(folder),
  };
}

export const zips: Zips = {
  share: (fileName, json, photoNames, onProgress) =>
    inFreshFolder(async (folder) => {
      const source = photoFolder();
      // The photos are copied once to stage them and once more into the zip.
      requireSpace(2 * (json.length + (source.size ?? 0)));
      const contents = new Directory(folder, 'contents');
      const photos = new Directory(contents, PHOTO_FOLDER);
      photos.create({ intermediates: true });
      new File(contents, JSON_FILE).write(json);
      await inBatches(
        photoNames,
        (name) => new File(source, name).copy(new File(photos, name)),
        (fraction) => onProgress(fraction / 2),
      );

      const archive = new File(folder, fileName);
      await reporting(
        (fraction) => onProgress(0.5 + fraction / 2),
        () => zip(pathOf(contents), pathOf(archive)),
      );
      contents.delete();
      await shareAsync(archive.uri, { mimeType: 'application/zip', UTI: 'public.zip-archive' });
    }),
  async pick() {
    const { result } = await File.pickFileAsync();
    return result && inFreshFolder((folder) => open(result, folder));
  },
  clearLeftovers: () => deleteIfThere(workshop()),
};
