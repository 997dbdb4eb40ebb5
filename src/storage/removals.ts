import type { SqlValue } from '@/services/sqlite';
import type { Sql } from './database';
import { insertAll } from './fragments';

/** A deleted row with its number, which is its position in its list. */
export interface RemovedRow {
  table: 'detail' | 'giftIdea' | 'connect' | 'tag' | 'personTag';
  row: { rowid: number } & Record<string, SqlValue>;
}

export async function copyRow(
  sql: Sql,
  table: RemovedRow['table'],
  where: string,
  ...params: SqlValue[]
): Promise<RemovedRow | null> {
  const row = await sql.first<RemovedRow['row']>(
    `SELECT rowid AS rowid, * FROM ${table} WHERE ${where}`,
    ...params,
  );
  return row && { table, row };
}

/** Null if it was gone already. */
export async function removeRow(
  sql: Sql,
  table: RemovedRow['table'],
  where: string,
  ...params: SqlValue[]
): Promise<RemovedRow | null> {
  const removed = await copyRow(sql, table, where, ...params);
  if (removed) await sql.run(`DELETE FROM ${table} WHERE rowid = ?`, removed.row.rowid);
  return removed;
}

export async function putRowBack(sql: Sql, { table, row }: RemovedRow): Promise<void> {
  if (await sql.first(`SELECT 1 FROM ${table} WHERE rowid = ?`, row.rowid)) {
    // SQLite gave the number to a newer row. Those move up by one, by way of negatives so that none collide.
    await sql.run(`UPDATE ${table} SET rowid = -rowid WHERE rowid >= ?`, row.rowid);
    await sql.run(`UPDATE ${table} SET rowid = 1 - rowid WHERE rowid < 0`);
  }
  await insertAll(sql, table, [row]);
}
