import { createQueue, inBatches } from '@/domain/queue';
import { databaseFiles } from '@/services/databaseFiles';
import { newId } from '@/services/ids';
import { photoFiles } from '@/services/photoFiles';
import type { Notebook } from '@/storage/notebook';

/**
 * Files cannot join a transaction. So a file is written before the row that names it and removed
 * after, and whatever an interruption leaves over is swept. Each such change takes its turn here.
 */
export const withPhotoFolder = createQueue();

/** A leftover is harmless, and the next sweep gets it. */
export async function removePhotos(names: (string | null)[]): Promise<void> {
  await inBatches(
    names.filter((name) => name !== null),
    (name) => photoFiles.remove(name).catch(() => undefined),
  );
}

/** Replaces a photo by a temporary image, or by none. `write` stores the new name. */
export function replacePhoto(
  oldName: string | null,
  temporaryUri: string | null,
  write: (name: string | null) => Promise<unknown>,
): Promise<void> {
  return withPhotoFolder(async () => {
    const name = temporaryUri && `${newId()}.jpg`;
    try {
      if (temporaryUri && name) await photoFiles.adopt(temporaryUri, name);
      await write(name);
    } catch (error) {
      await removePhotos([name]);
      throw error;
    }
    await removePhotos([oldName]);
  });
}

/** Removes every photo that belongs to no one, unless it may belong to a notebook that was set aside. */
export function sweepPhotos(notebook: Notebook): Promise<void> {
  return withPhotoFolder(async () => {
    if (await databaseFiles.hasSetAside()) return;
    const inUse = new Set(await notebook.listPhotoNames());
    await inBatches(
      (await photoFiles.list()).filter((name) => !inUse.has(name)),
      photoFiles.remove,
    );
  });
}
