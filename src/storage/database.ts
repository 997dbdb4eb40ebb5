import { dayOf } from '@/domain/calendar';
import type { CalendarDate, Timestamp } from '@/domain/model';
import { createQueue } from '@/domain/queue';
import { Damage, Refusal } from '@/domain/refusal';
import type { SqlConnection, SqlValue } from '@/services/sqlite';
import { createChangeFinder, type SchemaEntry } from './footprint';
import { MIGRATIONS, type Migration } from './migrations';
import { refreshDerivedText, STALE_TEXT } from './searchIndex';

export interface Surroundings {
  now(): Date;
  newId(): string;
  /** Asked only when there is no database yet: whether anything shows that there was one. */
  wasInUse?(): Promise<boolean>;
}

/** One turn on the connection. */
export interface Sql {
  all<Row>(sql: string, ...params: SqlValue[]): Promise<Row[]>;
  first<Row>(sql: string, ...params: SqlValue[]): Promise<Row | null>;
  run(sql: string, ...params: SqlValue[]): Promise<unknown>;
  /** Several statements, without parameters. */
  exec(script: string): Promise<void>;
  /** When the turn began: everything that one action writes carries the same time. */
  now: Timestamp;
  today: CalendarDate;
  newId(): string;
  /** The text of each statement so far. */
  statements: ReadonlySet<string>;
  /** The same in every turn on one connection, for what is remembered between them. */
  connectionKey: object;
}

export interface Database {
  read<Result>(task: (sql: Sql) => Promise<Result>): Promise<Result>;
  /** One transaction: all of it is stored, or none. */
  write<Result>(task: (sql: Sql) => Promise<Result>): Promise<Result>;
  /** Tells, after each commit, which tables and views can have changed. */
  onCommit(listener: (changed: ReadonlySet<string>) => void): () => void;
  /** Rewrites the files so that they hold nothing that was deleted. */
  scrub(): Promise<void>;
  /** For after a very large write, whose log every launch and the next commit would go through again. */
  emptyLog(): Promise<void>;
}

export interface OpenDatabase extends Database {
  /** After the turns that are waiting. */
  close(): Promise<void>;
}

const SIGNS_OF_DAMAGE =
  /image is malformed|malformed database schema|not a database|unsupported file format|Error code (11|26)\b/;

export function nameDamage(error: unknown): never {
  throw SIGNS_OF_DAMAGE.test(String(error)) ? new Damage() : error;
}

// An exclusive lock lets WAL work without shared memory, which the browser's SQLite lacks.
const BEFORE_READING = 'PRAGMA locking_mode = EXCLUSIVE';
const BEFORE_WRITING = `
  PRAGMA page_size = 8192;
  PRAGMA journal_mode = WAL;
  PRAGMA wal_autocheckpoint = 200;
  PRAGMA synchronous = FULL;
  PRAGMA secure_delete = ON;
  PRAGMA temp_store = MEMORY;
  PRAGMA cache_size = -32000`;

const EMPTY_LOG = 'PRAGMA wal_checkpoint(TRUNCATE)';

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
    return nameDamage(error);
  }
}

function beginTurn(connection: SqlConnection, { now, newId }: Surroundings): Sql {
  const statements = new Set<string>();
  const moment = now();
  function all<Row>(sql: string, ...params: SqlValue[]): Promise<Row[]> {
    statements.add(sql);
    return connection.query<Row>(sql, params).catch(nameDamage);
  }
  return {
    all,
    run: all,
    first: async <Row>(sql: string, ...params: SqlValue[]) => (await all<Row>(sql, ...params))[0] ?? null,
    exec(script) {
      statements.add(script);
      return connection.exec(script).catch(nameDamage);
    },
    now: moment.toISOString(),
    today: dayOf(moment),
    newId,
    statements,
    connectionKey: connection,
  };
}

/** All the migrations that are due are one transaction, so a failure leaves the stored version whole. */
async function migrate(
  connection: SqlConnection,
  surroundings: Surroundings,
  migrations: Migration[],
): Promise<void> {
  const sql = beginTurn(connection, surroundings);
  await sql.exec(BEFORE_READING);
  const stored = (await sql.first<{ user_version: number }>('PRAGMA user_version'))?.user_version ?? 0;
  if (stored > migrations.length) {
    throw new Refusal('This notebook was saved by a newer version of the app. Update the app to open it.');
  }
  if (stored === migrations.length) return sql.exec(`${BEFORE_WRITING}; PRAGMA foreign_keys = ON`);

  if (stored === 0 && ((await sql.first('SELECT 1 FROM sqlite_schema')) || (await surroundings.wasInUse?.())))
    throw new Damage();

  // With foreign keys on, rebuilding a table would delete the rows that point at it.
  await sql.exec(`${BEFORE_WRITING}; PRAGMA foreign_keys = OFF`);
  await inTransaction(connection, async () => {
    for (const migration of migrations.slice(stored)) await migration(sql);
    await refreshDerivedText(sql);
    const [broken] = await sql.all<{ table: string }>('PRAGMA foreign_key_check');
    if (broken) throw new Error(`the upgrade would leave a broken link in ${broken.table}`);
    await sql.exec(`PRAGMA user_version = ${migrations.length}`);
  });
  await sql.exec('PRAGMA foreign_keys = ON');
  // The upgrade stands even if there is no room for this.
  await sql.exec(EMPTY_LOG).catch(() => undefined);
}

export async function openDatabase(
  connection: SqlConnection,
  surroundings: Surroundings,
  migrations: Migration[] = MIGRATIONS,
): Promise<OpenDatabase> {
  const turn = (): Sql => beginTurn(connection, surroundings);
  try {
    await migrate(connection, surroundings, migrations);
  } catch (error) {
    await connection.close().catch(() => undefined);
    throw error;
  }

  const enqueue = createQueue();
  const listeners = new Set<(changed: ReadonlySet<string>) => void>();
  let changeFinder: ReturnType<typeof createChangeFinder> | undefined;

  async function write<Result>(task: (sql: Sql) => Promise<Result>): Promise<Result> {
    const sql = turn();
    const findChanged = (changeFinder ??= createChangeFinder(
      await sql.all<SchemaEntry>('SELECT type, name, sql FROM sqlite_schema'),
    ));
    const result = await inTransaction(connection, async () => {
      const outcome = await task(sql);
      if (findChanged(sql.statements).has(STALE_TEXT)) await refreshDerivedText(sql);
      return outcome;
    });
    const changed = findChanged(sql.statements);
    listeners.forEach((listener) => listener(changed));
    return result;
  }

  return {
    read: (task) => enqueue(() => task(turn())),
    write: (task) => enqueue(() => write(task)),
    onCommit(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    scrub: () => enqueue(() => connection.exec(`VACUUM; ${EMPTY_LOG}`)),
    emptyLog: () => enqueue(() => connection.exec(EMPTY_LOG)),
    close: () => enqueue(connection.close),
  };
}
