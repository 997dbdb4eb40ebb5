import { deleteDatabaseAsync } from 'expo-sqlite';
import {
  findFolder,
  makeFolder,
  namesIn,
  nullIfMissing,
  readFile,
  removeFolder,
  rootFolder,
  writeFile,
} from './browserFolders';
import {
  DATABASE_FILES,
  ERASING_MARK,
  SET_ASIDE_FOLDER,
  type DatabaseFiles,
  type Whereabouts,
} from './databaseFiles.types';

// expo-sqlite keeps a pool of files with random names. Each starts with a header that holds its real path.
const POOL = 'expo-sqlite';
const HEADER_BYTES = 4096;

/** What `patches/` calls a file of the pool whose header cannot be read. */
const asDamaged = (poolName: string): string => `${poolName}.damaged`;

async function unwrap(file: File): Promise<File> {
  const header = await file.slice(0, HEADER_BYTES).text();
  const name = DATABASE_FILES.find((known) => header.startsWith(`/${known}\0`)) ?? asDamaged(file.name);
  return new File([file.slice(HEADER_BYTES)], name);
}

export async function listDatabaseFiles(where: Whereabouts): Promise<File[]> {
  const folder = await findFolder(where === 'inPlace' ? POOL : SET_ASIDE_FOLDER);
  const files: File[] = [];
  for (const name of await namesIn(folder)) {
    const file = await readFile(folder, name);
    if (file) files.push(where === 'inPlace' ? await unwrap(file) : file);
  }
  return files.filter(({ size }) => size > 0);
}

export const databaseFiles: DatabaseFiles = {
  async remove() {
    const unreadable = (await namesIn(await findFolder(POOL))).map(asDamaged);
    for (const name of [...DATABASE_FILES, ...unreadable]) await deleteDatabaseAsync(name);
  },
  async setAside(label) {
    const folder = await makeFolder(SET_ASIDE_FOLDER);
    for (const file of await listDatabaseFiles('inPlace'))
      await writeFile(folder, `${label}-${file.name}`, file);
    await databaseFiles.remove();
  },
  hasSetAside: async () => (await findFolder(SET_ASIDE_FOLDER)) !== null,
  removeSetAside: () => removeFolder(SET_ASIDE_FOLDER),
  isErasing: async () => (await readFile(await rootFolder(), ERASING_MARK)) !== null,
  async markErasing(isErasing) {
    const root = await rootFolder();
    if (isErasing) await root.getFileHandle(ERASING_MARK, { create: true });
    else await root.removeEntry(ERASING_MARK).catch(nullIfMissing);
  },
  // The patched pool sees this itself, and refuses to open.
  hasOnlyLog: () => false,
};
