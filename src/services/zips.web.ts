import {
  BlobReader,
  BlobWriter,
  TextReader,
  ZipReader,
  ZipWriter,
  type Entry,
} from '@zip.js/zip.js/lib/zip-core-custom.js';
import { inBatches } from '@/domain/queue';
import { Refusal } from '@/domain/refusal';
import {
  BROKEN_ZIP,
  checkEnds,
  checkFileCount,
  checkTotalSize,
  HEAD_BYTES,
  isPicture,
  JSON_FILE,
  PHOTO_FOLDER,
  TAIL_BYTES,
} from '@/domain/zipLayout';
import { listDatabaseFiles } from './databaseFiles.web';
import { readPhoto, writePhoto } from './photoFiles.web';
import type { OpenZip, Zips } from './zips.types';

// The browser's own compression streams do the work.
const NO_WORKERS = { useWebWorkers: false };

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

const bytesOf = async (blob: Blob): Promise<Uint8Array> => new Uint8Array(await blob.arrayBuffer());

async function list(reader: ZipReader<Blob>): Promise<Entry[]> {
  const listing: Entry[] = [];
  try {
    for await (const entry of reader.getEntriesGenerator()) checkFileCount(listing.push(entry));
  } catch (error) {
    throw error instanceof Refusal ? error : new Refusal(BROKEN_ZIP);
  }
  return listing;
}

async function open(file: File): Promise<OpenZip> {
  checkTotalSize(file.size);
  checkEnds(await bytesOf(file.slice(0, HEAD_BYTES)), await bytesOf(file.slice(-TAIL_BYTES)));
  // The app's own check of the paths gives the clearer message.
  const reader = new ZipReader<Blob>(new BlobReader(file), {
    ...NO_WORKERS,
    checkCrc32: true,
    filenameValidation: 'tolerant',
  });
  const listing = await list(reader);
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
    async keepPhotos(photos, onProgress) {
      const leftOut: string[] = [];
      await inBatches(
        photos,
        async ({ path, name }) => {
          const bytes = await read(path);
          if (isPicture(bytes)) await writePhoto(name, new Blob([bytes]));
          else leftOut.push(name);
        },
        onProgress,
      );
      return leftOut;
    },
    close: () => void reader.close(),
  };
}

export const zips: Zips = {
  async pack(fileName, contents, onProgress) {
    const writer = new ZipWriter(new BlobWriter('application/zip'), NO_WORKERS);
    if ('json' in contents) await writer.add(JSON_FILE, new TextReader(contents.json));
    else
      for (const file of await listDatabaseFiles(contents.database))
        await writer.add(file.name, new BlobReader(file));
    async function addPhoto(name: string): Promise<void> {
      const photo = await readPhoto(name);
      if (!photo) throw new Error(`The photo ${name} is gone.`);
      await writer.add(`${PHOTO_FOLDER}/${name}`, new BlobReader(photo), { level: 0 });
    }
    await inBatches(contents.photoNames, addPhoto, onProgress);
    const archive = await writer.close();
    return {
      async share() {
        zips.clearLeftovers();
        lastDownload = URL.createObjectURL(archive);
        Object.assign(document.createElement('a'), { href: lastDownload, download: fileName }).click();
      },
    };
  },
  async pick() {
    const file = await chooseFile();
    return file ? { open: () => open(file) } : null;
  },
  clearLeftovers: () => URL.revokeObjectURL(lastDownload),
};
