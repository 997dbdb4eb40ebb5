import { Directory, File, Paths } from 'expo-file-system';
import type { PhotoFiles } from './photoFiles.types';

export function photoFolder(): Directory {
  const folder = new Directory(Paths.document, 'photos');
  folder.create({ idempotent: true });
  return folder;
}

export function deleteIfThere(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

export const photoFiles: PhotoFiles = {
  async uriOf(name) {
    const file = new File(Paths.document, 'photos', name);
    return file.exists ? file.uri : null;
  },
  adopt: async (temporaryUri, name) => new File(temporaryUri).copy(new File(photoFolder(), name)),
  remove: async (name) => deleteIfThere(new File(photoFolder(), name)),
  list: async () =>
    photoFolder()
      .list()
      .map(({ name }) => name),
  discardTemporary: (uri) => deleteIfThere(new File(uri)),
  discardAllTemporary() {
    for (const library of ['ImagePicker', 'ImageManipulator'])
      deleteIfThere(new Directory(Paths.cache, library));
  },
};
