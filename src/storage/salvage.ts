import { Damage } from '@/domain/refusal';
import type { Sql } from './database';

export function nullIfDamaged(error: unknown): null {
  if (error instanceof Damage) return null;
  throw error;
}

export interface Salvaged {
  rows: object[];
  /** Infinity when there is no telling how many. */
  lost: number;
}

async function rowidsOf(sql: Sql, source: string, limit = -1): Promise<number[] | null> {
  const query = `SELECT rowid AS n FROM ${source} LIMIT ?`;
  const rows = await sql.all<{ n: number }>(query, limit).catch(nullIfDamaged);
  return rows && rows.map(({ n }) => n).sort((a, b) => a - b);
}

/** An index has pages of its own, and so still lists the rows of a damaged table. */
async function listedRowids(sql: Sql, table: string): Promise<number[] | null> {
  const indexes = await sql.all<{ name: string }>(
    'SELECT name FROM pragma_index_list(?) WHERE NOT partial',
    table,
  );
  for (const { name } of indexes) {
    const rowids = await rowidsOf(sql, `${table} INDEXED BY ${name}`);
    if (rowids) return rowids;
  }
  return null;
}

async function rowidsBeforeDamage(sql: Sql, table: string): Promise<number[]> {
  let rowids: number[] = [];
  for (let step = 2 ** 24; step >= 1; step /= 2) {
    rowids = (await rowidsOf(sql, `${table} NOT INDEXED`, rowids.length + step)) ?? rowids;
  }
  return rowids;
}

/** Halves each run of rows that fails, down to the single rows that cannot be read. */
async function readAround(sql: Sql, select: string, rowids: number[]): Promise<object[]> {
  const query = `${select} WHERE rowid IN (SELECT value FROM json_each(?)) ORDER BY rowid`;
  const rows = await sql.all<object>(query, JSON.stringify(rowids)).catch(nullIfDamaged);
  if (rows || rowids.length <= 1) return rows ?? [];
  const half = rowids.length >> 1;
  return [
    ...(await readAround(sql, select, rowids.slice(0, half))),
    ...(await readAround(sql, select, rowids.slice(half))),
  ];
}

/** Every row of a damaged table that can still be read, oldest first. */
export async function salvageRows(sql: Sql, table: string, columns: string): Promise<Salvaged> {
  const listed = await listedRowids(sql, table);
  const rows = await readAround(
    sql,
    `SELECT ${columns} FROM ${table}`,
    listed ?? (await rowidsBeforeDamage(sql, table)),
  );
  return { rows, lost: listed ? listed.length - rows.length : Infinity };
}
