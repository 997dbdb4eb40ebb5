import { randomUUID } from 'node:crypto';
import { strToU8, unzipSync, zipSync } from 'fflate';

/** The photo folder and the share sheet, in memory. */
export const device = { photos: new Map(), zip: null };

export const newId = randomUUID;

export const photoFiles = {
  adopt: async (uri, name) => void device.photos.set(name, strToU8(uri)),
  remove: async (name) => void device.photos.delete(name),
  list: async () => [...device.photos.keys()],
};

export const zips = {
  async share(_fileName, json, photoNames) {
    const photos = photoNames.map((name) => [`photos/${name}`, device.photos.get(name)]);
    device.zip = zipSync({ 'notebook.json': strToU8(json), ...Object.fromEntries(photos) });
  },
  async pick() {
    const files = unzipSync(device.zip);
    return {
      entries: Object.entries(files).map(([path, bytes]) => ({
        path,
        size: bytes.length,
        isEncrypted: false,
      })),
      read: async (path) => files[path],
      keepPhotos: async (photos) => photos.forEach(({ path, name }) => device.photos.set(name, files[path])),
      close() {},
    };
  },
};
