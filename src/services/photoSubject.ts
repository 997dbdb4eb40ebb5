import { File, Paths } from 'expo-file-system';

const file = (): File => new File(Paths.cache, 'photo-subject');

/** Who the photo being picked is of, kept where it outlives the process. */
export function rememberSubject(personId: string): void {
  file().write(personId);
}

export function recallSubject(): string | null {
  return file().exists ? file().textSync() : null;
}
