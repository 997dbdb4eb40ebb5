/** The app's photo folder. Names are relative, because iOS moves the folder at each app update. */
export interface PhotoFiles {
  /** An address that an `Image` can show, or null if the file is gone. */
  uriOf(name: string): Promise<string | null>;
  /** Copies a temporary image in. */
  adopt(temporaryUri: string, name: string): Promise<void>;
  remove(name: string): Promise<void>;
  list(): Promise<string[]>;
  discardTemporary(uri: string): void;
  /** Those that an interrupted pick left behind. */
  discardAllTemporary(): void;
}
