import { openDatabaseAsync, type SQLiteStatement } from 'expo-sqlite';
import { DATABASE } from './databaseFiles.types';

export type SqlValue = string | number | null;

/** One connection. Callers take turns: no call starts before the last has settled. */
export interface SqlConnection {
  exec(script: string): Promise<void>;
  query<Row>(sql: string, params: SqlValue[]): Promise<Row[]>;
  close(): Promise<void>;
}

export async function connect(): Promise<SqlConnection> {
  const database = await openDatabaseAsync(DATABASE);
  // Preparing and finalising would each cost a trip to SQLite's thread.
  const prepared = new Map<string, SQLiteStatement>();
  return {
    exec: (script) => database.execAsync(script),
    async query<Row>(sql: string, params: SqlValue[]) {
      const statement = prepared.get(sql) ?? (await database.prepareAsync(sql));
      prepared.set(sql, statement);
      try {
        return await (await statement.executeAsync<Row>(params)).getAllAsync();
      } catch (error) {
        // A statement that failed repeats its error when it is next reset or finalised.
        prepared.delete(sql);
        await statement.finalizeAsync().catch(() => undefined);
        throw error;
      }
    },
    close: () => database.closeAsync(),
  };
}
