/** The browser's private file system, for the web twins of the services. */
export const rootFolder = (): Promise<FileSystemDirectoryHandle> => navigator.storage.getDirectory();

export async function makeFolder(name: string): Promise<FileSystemDirectoryHandle> {
  return (await rootFolder()).getDirectoryHandle(name, { create: true });
}

export function nullIfMissing(error: unknown): null {
  if (error instanceof DOMException && error.name === 'NotFoundError') return null;
  throw error;
}

export async function findFolder(name: string): Promise<FileSystemDirectoryHandle | null> {
  return (await rootFolder()).getDirectoryHandle(name).catch(nullIfMissing);
}

export async function removeFolder(name: string): Promise<void> {
  await (await rootFolder()).removeEntry(name, { recursive: true }).catch(nullIfMissing);
}

export async function namesIn(folder: FileSystemDirectoryHandle | null): Promise<string[]> {
  const names: string[] = [];
  for await (const name of folder?.keys() ?? []) names.push(name);
  return names;
}

export async function readFile(folder: FileSystemDirectoryHandle | null, name: string): Promise<File | null> {
  const handle = await folder?.getFileHandle(name).catch(nullIfMissing);
  return handle ? handle.getFile() : null;
}

export async function writeFile(
  folder: FileSystemDirectoryHandle,
  name: string,
  content: Blob,
): Promise<void> {
  const handle = await folder.getFileHandle(name, { create: true });
  await content.stream().pipeTo(await handle.createWritable());
}
