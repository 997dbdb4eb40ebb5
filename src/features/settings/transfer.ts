import { dayOf } from '@/domain/calendar';
import { readExport } from '@/domain/readExport';
import { Refusal } from '@/domain/refusal';
import { findLayout } from '@/domain/zipLayout';
import { notifications } from '@/services/notifications';
import { photoFiles } from '@/services/photoFiles';
import { zips } from '@/services/zips';
import type { OnProgress } from '@/services/zips.types';
import { removePhotos, sweepPhotos, withPhotoFolder } from '@/state/photoKeeping';
import type { Notebook } from '@/storage/notebook';

export function exportNotebook(notebook: Notebook, onProgress: OnProgress): Promise<void> {
  return withPhotoFolder(async () => {
    onProgress(0);
    const content = await notebook.exportAll();
    // An export must name no photo that it lacks, or it could not be restored.
    const stored = new Set(await photoFiles.list());
    for (const person of content.persons) if (!stored.has(person.photoUri ?? '')) person.photoUri = null;
    await zips.share(
      `friendship-notebook-${dayOf(content.exportedAt)}.zip`,
      JSON.stringify(content, null, 1),
      content.persons.flatMap(({ photoUri }) => photoUri ?? []),
      onProgress,
    );
  });
}

/** Restores all of an export or none of it. Returns how many people it held, or null if none was picked. */
export async function restoreNotebook(notebook: Notebook, onProgress: OnProgress): Promise<number | null> {
  await notebook.requireEmpty();
  const zip = await zips.pick();
  if (!zip) return null;
  try {
    onProgress(0);
    const { jsonPath, photoPaths } = findLayout(zip.entries);
    const content = readExport(await zip.read(jsonPath));
    const photos = content.persons.flatMap(({ name, photoUri }) => {
      if (photoUri === null) return [];
      const path = photoPaths.get(photoUri);
      if (path === undefined)
        throw new Refusal(`That export is incomplete: the photo of ${name} is missing.`);
      return { path, name: photoUri };
    });

    await withPhotoFolder(async () => {
      // Checked again before any file is written: these names could be in use by now.
      await notebook.requireEmpty();
      try {
        await zip.keepPhotos(photos, onProgress);
        await notebook.restoreAll(content);
      } catch (error) {
        await removePhotos(photos.map(({ name }) => name));
        throw error;
      }
    });
    return content.persons.length;
  } finally {
    zip.close();
  }
}

export async function eraseEverything(notebook: Notebook): Promise<void> {
  await notebook.eraseAll();
  const clearTemporaryFiles = async (): Promise<void> => {
    zips.clearLeftovers();
    photoFiles.discardAllTemporary();
  };
  const traces = [notebook.scrub(), sweepPhotos(notebook), clearTemporaryFiles(), notifications.clear()];
  if ((await Promise.allSettled(traces)).some(({ status }) => status === 'rejected')) {
    throw new Refusal('The notebook is empty, but some of its files couldn’t be wiped. Try again.');
  }
}
