import type { Timestamp } from '@/domain/model';
import { createQueue } from '@/domain/queue';
import { Refusal } from '@/domain/refusal';
import type { SqlConnection, SqlValue } from '@/services/sqlite';
import { MIGRATIONS } from './migrations';

export interface Surroundings {
  now(): Date;
  newId(): string;
}

/** One turn on the connection. */
export interface Sql {
  all<Row>(sql: string, ...params: SqlValue[]): Promise<Row[]>;
  first<Row>(sql: string, ...params: SqlValue[]): Promise<Row | null>;
  run(sql: string, ...params: SqlValue[]): Promise<unknown>;
  /** When the turn began: everything that one action writes carries the same time. */
  now: Timestamp;
  newId(): string;
}

export interface Database {
  read<Result>(task: (sql: Sql) => Promise<Result>): Promise<Result>;
  /** One transaction: all of it is stored, or none. */
  write<Result>(task: (sql: Sql) => Promise<Result>): Promise<Result>;
  /** Rewrites the files so that they hold nothing that was deleted. */
  scrub(): Promise<void>;
}

// An exclusive lock lets WAL work without shared memory, which the browser's SQLite lacks.
const BEFORE_READING = 'PRAGMA locking_mode = EXCLUSIVE';
const BEFORE_WRITING = `
  PRAGMA page_size = 8192;
  PRAGMA journal_mode = WAL;
  PRAGMA wal_autocheckpoint = 200;
  PRAGMA synchronous = FULL;
  PRAGMA foreign_keys = ON;
  PRAGMA secure_delete = ON;
  PRAGMA temp_store = MEMORY;
  PRAGMA cache_size = -32000`;

async function inTransaction<Result>(
  connection: SqlConnection,
  task: () => Promise<Result>,
): Promise<Result> {
  try {
    await connection.exec('BEGIN IMMEDIATE');
    const result = await task();
    await connection.exec('COMMIT');
    return result;
  } catch (error) {
    // SQLite rolls back by itself on a full disk, and the error from doing it again would hide that cause.
    await connection.exec('ROLLBACK').catch(() => undefined);
    throw error;
  }
}

async function migrate(connection: SqlConnection, migrations: string[]): Promise<void> {
  await connection.exec(BEFORE_READING);
  const [row] = await connection.query<{ user_version: number }>('PRAGMA user_version', []);
  const stored = row?.user_version ?? 0;
  if (stored > migrations.length) {
    throw new Refusal('This notebook was saved by a newer version of the app. Update the app to open it.');
  }
  await connection.exec(BEFORE_WRITING);
  for (const [index, script] of migrations.entries()) {
    if (index < stored) continue;
    await inTransaction(connection, () => connection.exec(`${script}; PRAGMA user_version = ${index + 1}`));
  }
}

export async function openDatabase(
  connection: SqlConnection,
  { now, newId }: Surroundings,
  migrations: string[] = MIGRATIONS,
): Promise<Database> {
  try {
    await migrate(connection, migrations);
  } catch (error) {
    await connection.close().catch(() => undefined);
    throw error;
  }

  const enqueue = createQueue();
  const all = <Row>(sql: string, ...params: SqlValue[]): Promise<Row[]> => connection.query<Row>(sql, params);
  const first = async <Row>(sql: string, ...params: SqlValue[]): Promise<Row | null> =>
    (await all<Row>(sql, ...params))[0] ?? null;
  const turn = (): Sql => ({ all, first, run: all, now: now().toISOString(), newId });
  return {
    read: (task) => enqueue(() => task(turn())),
    write: (task) => enqueue(() => inTransaction(connection, () => task(turn()))),
    scrub: () => enqueue(() => connection.exec('VACUUM; PRAGMA wal_checkpoint(TRUNCATE)')),
  };
}
