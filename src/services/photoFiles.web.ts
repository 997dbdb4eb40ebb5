import { findFolder, makeFolder, namesIn, nullIfMissing, readFile, writeFile } from './browserFolders';
import type { PhotoFiles } from './photoFiles.types';

const FOLDER = 'photos';
const uris = new Map<string, string>();
let found: FileSystemDirectoryHandle | null = null;

/** Only writing makes the folder, so a full disk stops nothing else. */
const photoFolder = async (): Promise<FileSystemDirectoryHandle | null> =>
  (found ??= await findFolder(FOLDER));

export async function readPhoto(name: string): Promise<Blob | null> {
  return readFile(await photoFolder(), name);
}

export async function writePhoto(name: string, content: Blob): Promise<void> {
  await writeFile((found ??= await makeFolder(FOLDER)), name, content);
}

export const photoFiles: PhotoFiles = {
  async uriOf(name) {
    const photo = uris.has(name) ? null : await readPhoto(name);
    if (photo) uris.set(name, URL.createObjectURL(photo));
    return uris.get(name) ?? null;
  },
  // eslint-disable-next-line no-restricted-globals -- Reads a blob: address, which is in memory.
  adopt: async (temporaryUri, name) => writePhoto(name, await (await fetch(temporaryUri)).blob()),
  async remove(name) {
    URL.revokeObjectURL(uris.get(name) ?? '');
    uris.delete(name);
    await (await photoFolder())?.removeEntry(name).catch(nullIfMissing);
  },
  list: async () => namesIn(await photoFolder()),
  discardTemporary: (uri) => URL.revokeObjectURL(uri),
  // They are only ever in memory.
  discardAllTemporary: () => undefined,
};
