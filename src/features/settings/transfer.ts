import { dayOf } from '@/domain/calendar';
import type { ExportedNotebook } from '@/domain/exportFormat';
import { describeLosses, type Losses } from '@/domain/mendExport';
import type { Timestamp } from '@/domain/model';
import { readExport } from '@/domain/readExport';
import { Refusal } from '@/domain/refusal';
import { findLayout } from '@/domain/zipLayout';
import type { Whereabouts } from '@/services/databaseFiles.types';
import { newId } from '@/services/ids';
import { photoFiles } from '@/services/photoFiles';
import { zips } from '@/services/zips';
import type { OnProgress, OpenZip } from '@/services/zips.types';
import { eraseFiles, setDamagedAside } from '@/state/notebookFile';
import { removePhotos, withPhotoFolder } from '@/state/photoKeeping';
import type { Notebook } from '@/storage/notebook';
import { nullIfDamaged } from '@/storage/salvage';
import { runJob } from './job';

const photoJob: typeof runJob = (title, work) =>
  runJob(title, (onProgress) => withPhotoFolder(() => work(onProgress)));

/** Gives what the export lacks: entries that damage made unreadable, and photos whose files are gone. */
export async function exportNotebook(notebook: Notebook): Promise<{ unread: string[]; photosGone: number }> {
  const losses: Losses = {};
  let photosGone = 0;
  const archive = await photoJob('Exporting', async (onProgress) => {
    const content = await notebook.exportAll(losses);
    // An export must name no photo that it lacks, or it could not be restored.
    const stored = new Set(await photoFiles.list());
    for (const person of content.persons) {
      if (person.photoUri === null || stored.has(person.photoUri)) continue;
      person.photoUri = null;
      photosGone++;
    }
    const photoNames = content.persons.flatMap(({ photoUri }) => photoUri ?? []);
    const fileName = `friendship-notebook-${dayOf(content.exportedAt)}.zip`;
    return zips.pack(fileName, { json: JSON.stringify(content, null, 1), photoNames }, onProgress);
  });
  await archive.share();
  // The export is made, even where a full or damaged notebook cannot note that.
  await notebook.noteExport().catch(() => undefined);
  return { unread: describeLosses(losses), photosGone };
}

export async function saveDamagedFiles(database: Whereabouts): Promise<void> {
  const fileName = `damaged-notebook-${dayOf(new Date())}.zip`;
  const archive = await photoJob('Saving the damaged file', async (onProgress) =>
    zips.pack(fileName, { database, photoNames: await photoFiles.list() }, onProgress),
  );
  await archive.share();
}

/** An export that has been checked, and the state of the notebook that it would go into. */
export interface Offer {
  people: number;
  photos: number;
  exportedAt: Timestamp;
  into: 'empty' | 'inUse' | 'damaged';
}

export interface Restored {
  people: number;
  photosLeftOut: number;
}

interface Checked {
  content: ExportedNotebook;
  photos: { person: ExportedNotebook['persons'][number]; path: string; name: string }[];
  into: Offer['into'];
}

async function check(notebook: Notebook, zip: OpenZip): Promise<Checked> {
  const { jsonPath, photoPaths } = findLayout(zip.entries);
  const content = readExport(await zip.read(jsonPath));
  const photos = content.persons.flatMap((person) => {
    if (person.photoUri === null) return [];
    const path = photoPaths.get(person.photoUri);
    if (path === undefined)
      throw new Refusal(`That export is incomplete: the photo of ${person.name} is missing.`);
    return { person, path, name: person.photoUri };
  });
  if (!(await notebook.isSound().catch(nullIfDamaged))) return { content, photos, into: 'damaged' };
  return { content, photos, into: (await notebook.isEmpty()) ? 'empty' : 'inUse' };
}

/** The new photos go beside the old ones, so the one transaction decides which notebook there is. */
async function replace(
  notebook: Notebook,
  zip: OpenZip,
  checked: Checked,
  onProgress: OnProgress,
): Promise<Restored> {
  const { content, photos, into } = checked;
  const replaced = into === 'inUse' ? await notebook.listPhotoNames() : [];
  const taken = new Set([...replaced, ...(await photoFiles.list())]);
  for (const photo of photos) if (taken.has(photo.name)) photo.name = `${newId()}.jpg`;
  let leftOut: Set<string>;
  try {
    leftOut = new Set(await zip.keepPhotos(photos, (fraction) => onProgress(fraction * 0.7)));
    for (const { person, name } of photos) person.photoUri = leftOut.has(name) ? null : name;
    onProgress(0.7);
    if (into === 'damaged') await setDamagedAside();
    await notebook.restoreAll(content, into === 'inUse');
  } catch (error) {
    await removePhotos(photos.map(({ name }) => name));
    throw error;
  }
  onProgress(0.95);
  await removePhotos(replaced);
  // The restore stands even if there is no room to tidy up after it.
  await (into === 'inUse' ? notebook.scrub() : notebook.emptyLog()).catch(() => undefined);
  return { people: content.persons.length, photosLeftOut: leftOut.size };
}

/** Restores all of an export or none of it. Null if the user picks nothing, or declines to replace what is there. */
export async function restoreNotebook(
  notebook: Notebook,
  confirm: (offer: Offer) => Promise<boolean>,
): Promise<Restored | null> {
  const picked = await zips.pick();
  if (!picked) return null;
  const zip = await runJob('Checking the export', picked.open);
  try {
    const checked = await runJob('Checking the export', () => check(notebook, zip));
    const { content, photos, into } = checked;
    const offer = {
      people: content.persons.length,
      photos: photos.length,
      exportedAt: content.exportedAt,
      into,
    };
    if (into !== 'empty' && !(await confirm(offer))) return null;
    return await photoJob('Restoring', (onProgress) => replace(notebook, zip, checked, onProgress));
  } finally {
    zip.close();
  }
}

export const startAfresh = (): Promise<void> => photoJob('Setting the damaged file aside', setDamagedAside);

export const eraseEverything = (): Promise<void> => photoJob('Deleting everything', eraseFiles);
