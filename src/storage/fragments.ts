import { Refusal } from '@/domain/refusal';
import type { SqlValue } from '@/services/sqlite';
import type { Sql } from './database';

/** The columns of a `PersonSummary`, from a table named `person`. */
export const PERSON_SUMMARY = `person.id, person.name, person.photoUri,
  (SELECT text FROM detail WHERE personId = person.id ORDER BY rowid LIMIT 1) AS detail`;

/** Where that person was last met: a gathering's name, else a place's. */
export const LAST_MET_AT = `coalesce(
  (SELECT name FROM gatheringPerson JOIN gathering ON id = gatheringId
    WHERE personId = person.id ORDER BY gatheringPerson.rowid DESC LIMIT 1),
  (SELECT name FROM personPlace JOIN place ON id = placeId
    WHERE personId = person.id ORDER BY lastMetAt DESC LIMIT 1))`;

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
