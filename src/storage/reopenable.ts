import type { Database, OpenDatabase } from './database';

export interface Reopenable extends Database {
  /** Closes the file and opens one through `open`. Turns wait meanwhile, and fail as it does. */
  reopen(open: () => Promise<OpenDatabase>): Promise<void>;
}

/** A database whose file can be exchanged while the screens hold on to it. */
export function createReopenable(): Reopenable {
  const listeners = new Set<(changed: ReadonlySet<string>) => void>();
  const announce = (changed: ReadonlySet<string>): void => listeners.forEach((listener) => listener(changed));
  let current: Promise<OpenDatabase> | undefined;
  const opened = (): Promise<OpenDatabase> =>
    current ?? Promise.reject(new Error('The database is not open.'));

  return {
    read: async (task) => (await opened()).read(task),
    write: async (task) => (await opened()).write(task),
    scrub: async () => (await opened()).scrub(),
    emptyLog: async () => (await opened()).emptyLog(),
    onCommit(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    async reopen(open) {
      const isFirst = current === undefined;
      // A damaged file may fail to close, and is let go all the same.
      current = current ? current.then((old) => old.close()).then(open, open) : open();
      const database = await current;
      database.onCommit(announce);
      if (isFirst) return;
      const everything = await database.read((sql) =>
        sql.all<{ name: string }>('SELECT name FROM sqlite_schema'),
      );
      announce(new Set(everything.map(({ name }) => name)));
    },
  };
}
