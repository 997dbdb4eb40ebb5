import { Refusal } from '@/domain/refusal';
import type { SqlValue } from '@/services/sqlite';
import type { Sql } from './database';

/** The columns of a `PersonSummary`, from a table named `person`. */
export const PERSON_SUMMARY = `person.id, person.name, person.photoUri,
  (SELECT text FROM detail WHERE personId = person.id ORDER BY rowid LIMIT 1) AS detail`;

/** Where that person was last met: a gathering's name, else a place's. */
export const LAST_MET_AT = `(
  SELECT coalesce(gathering.name, place.name) AS occasion FROM meeting
  LEFT JOIN gathering ON gathering.id = gatheringId LEFT JOIN place ON place.id = meeting.placeId
  WHERE personId = person.id AND occasion IS NOT NULL ORDER BY metAt DESC, meeting.seq LIMIT 1)`;

/** A condition that the column holds each of the words, which are bound from `?first` on. */
export function holdsAll(column: string, words: string[], first = 1): string {
  return words.map((_, index) => `instr(${column}, ?${first + index}) > 0`).join(' AND ') || '1';
}

/** The row that an action is about, which another screen may have deleted meanwhile. */
export async function mustFind<Row>(
  sql: Sql,
  what: string,
  query: string,
  ...params: SqlValue[]
): Promise<Row> {
  const row = await sql.first<Row>(query, ...params);
  if (!row) throw new Refusal(`That ${what} is no longer in the notebook.`);
  return row;
}

/** Stamps a write about a person, and refuses it if they are gone. */
export async function touchPerson(sql: Sql, id: string, at: string = sql.now): Promise<void> {
  await mustFind(sql, 'person', 'UPDATE person SET updatedAt = ? WHERE id = ? RETURNING 1', at, id);
}

/** Rows per statement: few trips to SQLite, and no huge string. */
const BATCH = 2_000;

/** Inserts rows whose keys are the table's columns, in order. */
export async function insertAll(
  sql: Sql,
  table: string,
  rows: object[],
  verb: 'INSERT' | 'REPLACE' = 'INSERT',
): Promise<void> {
  const columns = Object.keys(rows[0] ?? {});
  const values = columns.map((column) => `value ->> '${column}'`);
  for (let start = 0; start < rows.length; start += BATCH) {
    await sql.run(
      `${verb} INTO ${table} (${columns.join(', ')}) SELECT ${values.join(', ')} FROM json_each(?) ORDER BY key`,
      JSON.stringify(rows.slice(start, start + BATCH)),
    );
  }
}
