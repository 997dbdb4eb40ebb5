import type { ZipEntry } from '@/domain/zipLayout';

/** From 0 to 1. */
export type OnProgress = (fraction: number) => void;

export interface OpenZip {
  entries: ZipEntry[];
  read(path: string): Promise<Uint8Array>;
  /** Unpacks photos into the app's photo folder. */
  keepPhotos(photos: { path: string; name: string }[], onProgress: OnProgress): Promise<void>;
  close(): void;
}

export interface Zips {
  /** Zips the JSON with the named photos and hands the file to the user. A failure leaves nothing. */
  share(fileName: string, json: string, photoNames: string[], onProgress: OnProgress): Promise<void>;
  /** Null if the user picks nothing. */
  pick(): Promise<OpenZip | null>;
  /** Earlier exports, which the share sheet may have been reading until now. */
  clearLeftovers(): void;
}
