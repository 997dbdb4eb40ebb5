import type { PhotoFiles } from './photoFiles.types';

const uris = new Map<string, string>();
let opening: Promise<FileSystemDirectoryHandle> | undefined;

function photoFolder(): Promise<FileSystemDirectoryHandle> {
  opening ??= navigator.storage
    .getDirectory()
    .then((root) => root.getDirectoryHandle('photos', { create: true }));
  return opening;
}

function nullIfMissing(error: unknown): null {
  if (error instanceof DOMException && error.name === 'NotFoundError') return null;
  throw error;
}

export async function readPhoto(name: string): Promise<Blob | null> {
  const handle = await (await photoFolder()).getFileHandle(name).catch(nullIfMissing);
  return handle && handle.getFile();
}

export async function writePhoto(name: string, content: Blob): Promise<void> {
  const handle = await (await photoFolder()).getFileHandle(name, { create: true });
  await content.stream().pipeTo(await handle.createWritable());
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
    await (await photoFolder()).removeEntry(name).catch(nullIfMissing);
  },
  async list() {
    const names: string[] = [];
    for await (const name of (await photoFolder()).keys()) names.push(name);
    return names;
  },
  discardTemporary: (uri) => URL.revokeObjectURL(uri),
  // They are only ever in memory.
  discardAllTemporary: () => undefined,
};
