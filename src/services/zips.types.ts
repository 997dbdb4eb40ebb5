import type { ZipEntry } from '@/domain/zipLayout';
import type { Whereabouts } from './databaseFiles.types';

/** From 0 to 1. */
export type OnProgress = (fraction: number) => void;

export interface OpenZip {
  entries: ZipEntry[];
  read(path: string): Promise<Uint8Array>;
  /** Unpacks photos into the app's photo folder. Gives the names of those left out for being no picture. */
  keepPhotos(photos: { path: string; name: string }[], onProgress: OnProgress): Promise<string[]>;
  close(): void;
}

/** Photos, with an export's JSON or with a damaged database's own files. */
export type Contents = { photoNames: string[] } & ({ json: string } | { database: Whereabouts });

export interface Zips {
  /** Makes a zip, which `share` hands to the user. A failure leaves nothing. */
  pack(fileName: string, contents: Contents, onProgress: OnProgress): Promise<{ share(): Promise<void> }>;
  /** Null if the user picks nothing. */
  pick(): Promise<{ open(): Promise<OpenZip> } | null>;
  /** Earlier exports, which the share sheet may have been reading until now. */
  clearLeftovers(): void;
}
