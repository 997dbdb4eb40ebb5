import { Directory, File, Paths } from 'expo-file-system';
import {
  DATABASE,
  DATABASE_FILES,
  ERASING_MARK,
  SET_ASIDE_FOLDER,
  type DatabaseFiles,
  type Whereabouts,
} from './databaseFiles.types';
import { deleteIfThere } from './photoFiles';

// Everything stays inside expo-sqlite's folder, which is kept out of iCloud.
const home = (): Directory => new Directory(Paths.document, 'SQLite');
const fileNamed = (name: string): File => new File(home(), name);
const asideFolder = (): Directory => new Directory(home(), SET_ASIDE_FOLDER);

export function listDatabaseFiles(where: Whereabouts): File[] {
  if (where === 'inPlace') return DATABASE_FILES.map(fileNamed).filter(({ exists }) => exists);
  const folder = asideFolder();
  return folder.exists ? folder.list().map(({ name }) => new File(folder, name)) : [];
}

export const databaseFiles: DatabaseFiles = {
  // expo-sqlite's own deletion leaves the log behind.
  remove: async () => listDatabaseFiles('inPlace').forEach(deleteIfThere),
  async setAside(label) {
    const folder = asideFolder();
    folder.create({ idempotent: true, intermediates: true });
    for (const file of listDatabaseFiles('inPlace'))
      await file.move(new File(folder, `${label}-${file.name}`));
  },
  hasSetAside: async () => asideFolder().exists,
  removeSetAside: async () => deleteIfThere(asideFolder()),
  isErasing: async () => fileNamed(ERASING_MARK).exists,
  async markErasing(isErasing) {
    if (isErasing) fileNamed(ERASING_MARK).write('');
    else deleteIfThere(fileNamed(ERASING_MARK));
  },
  hasOnlyLog: () => !fileNamed(DATABASE).size && !!fileNamed(`${DATABASE}-wal`).size,
};
