export const DATABASE = 'notebook.db';
/** The database first: without it the others are never read. */
export const DATABASE_FILES = [DATABASE, `${DATABASE}-wal`, `${DATABASE}-shm`, `${DATABASE}-journal`];

export const SET_ASIDE_FOLDER = 'set-aside';
export const ERASING_MARK = 'erasing';

export type Whereabouts = 'inPlace' | 'setAside';

/** The database as files. It must be closed for `remove` and `setAside`. */
export interface DatabaseFiles {
  remove(): Promise<void>;
  /** Moves the files to where SQLite does not look, under names that start with the label. */
  setAside(label: string): Promise<void>;
  hasSetAside(): Promise<boolean>;
  removeSetAside(): Promise<void>;
  /** A mark that outlasts a kill, and that a damaged database cannot hide. */
  isErasing(): Promise<boolean>;
  markErasing(isErasing: boolean): Promise<void>;
  /** Whether only the log is left, which SQLite would delete on opening. */
  hasOnlyLog(): boolean;
}
