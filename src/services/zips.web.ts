import {
  BlobReader,
  BlobWriter,
  configure,
  TextReader,
  ZipReader,
  ZipWriter,
} from '@zip.js/zip.js/lib/zip-core-custom.js';
import { inBatches } from '@/domain/queue';
import { Refusal } from '@/domain/refusal';
import { BROKEN_ZIP, checkTotalSize, JSON_FILE, PHOTO_FOLDER } from '@/domain/zipLayout';
import { readPhoto, writePhoto } from './photoFiles.web';
import type { Zips } from './zips.types';

// The browser's own compression streams do the work.
configure({ useWebWorkers: false });

let lastDownload = '';

function refuseAsBroken(): never {
  throw new Refusal(BROKEN_ZIP);
}

function chooseFile(): Promise<File | undefined> {
  const input = Object.assign(document.createElement('input'), {
    type: 'file',
    accept: '.zip,application/zip',
  });
  return new Promise((resolve) => {
    input.onchange = input.oncancel = () => resolve(input.files?.[0]);
    input.click();
  });
}

export const zips: Zips = {
  async share(fileName, json, photoNames, onProgress) {
    const writer = new ZipWriter(new BlobWriter('application/zip'));
    await writer.add(JSON_FILE, new TextReader(json));
    async function addPhoto(name: string): Promise<void> {
      const photo = await readPhoto(name);
      if (!photo) throw new Error(`The photo ${name} is gone.`);
      await writer.add(`${PHOTO_FOLDER}/${name}`, new BlobReader(photo), { level: 0 });
    }
    await inBatches(photoNames, addPhoto, onProgress);
    zips.clearLeftovers();
    lastDownload = URL.createObjectURL(await writer.close());
    Object.assign(document.createElement('a'), { href: lastDownload, download: fileName }).click();
  },
  async pick() {
    const file = await chooseFile();
    if (!file) return null;
    checkTotalSize(file.size);
    // The app's own check of the paths gives the clearer message.
    const reader = new ZipReader(new BlobReader(file), {
      checkCrc32: true,
      filenameValidation: 'tolerant',
    });
    const listing = await reader.getEntries().catch(refuseAsBroken);
    const byPath = new Map(listing.map((entry) => [entry.filename, entry]));
    async function read(path: string): Promise<Uint8Array<ArrayBuffer>> {
      const entry = byPath.get(path);
      if (!entry || entry.directory) return refuseAsBroken();
      return new Uint8Array(await entry.arrayBuffer().catch(refuseAsBroken));
    }
    return {
      entries: listing.map((entry) => ({
        path: entry.filename,
        size: entry.uncompressedSize,
        isEncrypted: entry.encrypted,
      })),
      read,
      keepPhotos: (photos, onProgress) =>
        inBatches(
          photos,
          async ({ path, name }) => writePhoto(name, new Blob([await read(path)])),
          onProgress,
        ),
      close: () => void reader.close(),
    };
  },
  clearLeftovers: () => URL.revokeObjectURL(lastDownload),
};
