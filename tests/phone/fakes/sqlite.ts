// Follows expo-sqlite's SQLiteModule.swift and SQLiteModule.kt, over sql.js. The file is on the fake disk.
import initSqlJs from 'sql.js';
import { disk, DOCUMENTS, putFile } from './fileSystem';
import { deviceState, expoModule, nativeError } from './nativeModule';

let engine;
beforeAll(async () => void (engine = await initSqlJs()));

export const sqlite = deviceState(
  () => ({
    open: new Set(),
    /** Given each statement. Answering with a message makes the statement fail. */
    failure: (_sql) => null,
  }),
  ({ open }) =>
    open.forEach((database) => {
      database.isKilled = true;
      database.close();
    }),
);

class NativeDatabase {
  constructor(path) {
    this.path = path;
  }
  async call(sql, work) {
    // A process that has been killed hears nothing more.
    if (this.isKilled) return new Promise(() => undefined);
    if (!sqlite.open.has(this)) throw nativeError('ERR_ACCESS_CLOSED_RESOURCE', 'Access to closed resource');
    try {
      const failure = sql && sqlite.failure(sql);
      if (failure) throw new Error(failure);
      // sql.js cannot give back an empty or unreadable file as it was.
      this.hasWritten ||= !!sql && !/^\s*(SELECT|PRAGMA (locking_mode|user_version$))/.test(sql);
      return work();
    } catch (error) {
      throw nativeError('ERR_INTERNAL_SQLITE_ERROR', `Error code 1: ${error.message}`);
    }
  }
  close() {
    // Exporting closes the connection first, which rolls back what was not committed.
    if (this.hasWritten) putFile(this.path, this.connection.export());
    this.connection.close();
    sqlite.open.delete(this);
  }
  async initAsync() {
    const bytes = disk.files.get(this.path);
    if (!bytes) putFile(this.path, new Uint8Array());
    this.connection = new engine.Database(bytes && new Uint8Array(bytes));
    sqlite.open.add(this);
  }
  execAsync(sql) {
    return this.call(sql, () => void this.connection.exec(sql));
  }
  prepareAsync(statement, sql) {
    return this.call(
      null,
      () => void Object.assign(statement, { sql, cursor: this.connection.prepare(sql) }),
    );
  }
  serializeAsync() {
    return this.call(null, () => this.connection.export());
  }
  closeAsync() {
    return this.call(null, () => this.close());
  }
}

class NativeStatement {
  runAsync(database, values, blobs, isArray) {
    return database.call(this.sql, () => {
      const bound = { ...values, ...blobs };
      this.cursor.bind(isArray ? Object.values(bound) : bound);
      const hasRow = this.cursor.step();
      return {
        changes: database.connection.getRowsModified(),
        firstRowValues: hasRow ? this.cursor.get() : [],
      };
    });
  }
  getAllAsync(database) {
    return database.call(null, () => {
      const rows = [];
      while (this.cursor.step()) rows.push(this.cursor.get());
      return rows;
    });
  }
  async getColumnNamesAsync() {
    return this.cursor.getColumnNames();
  }
  finalizeAsync(database) {
    return database.call(null, () => void this.cursor.free());
  }
}

expoModule('ExpoSQLite', {
  NativeDatabase,
  NativeStatement,
  defaultDatabaseDirectory: `${DOCUMENTS}/SQLite`,
  ensureDatabasePathExistsAsync: async () => null,
});
