import { LIMITS } from '@/domain/lengths';
import type { PersonSummary } from '@/domain/model';
import { findNamesakes, NEAR_NAME, readName } from '@/domain/namesakes';
import { countCodePoints, searchWords } from '@/domain/text';
import type { Sql } from './database';
import { LAST_MET_AT, PERSON_SUMMARY } from './fragments';
import { loadHolders, loadVocabularies } from './searchMemory';

export interface Acquaintance extends PersonSummary {
  metAt: string | null;
  /** Their name is not what was typed, but sounds like it, is a nickname or is only its first part. */
  isNear: boolean;
}

/** Everyone with the very name is offered, but only a few whose name starts as typed or is near it. */
const OFFERED = { inAll: 40, begun: 6, near: 8 };

/** The likeliest names first, and of equals those known at the place, then the newest. */
export async function findMetBefore(
  sql: Sql,
  typed: string,
  placeId: string | null,
): Promise<Acquaintance[]> {
  if (countCodePoints(typed) > LIMITS.name || searchWords(typed).length === 0) return [];
  const { name: names } = await loadVocabularies(sql, ['name']);
  const words = readName(names, typed);
  const holdersOf = await loadHolders(
    sql,
    words.flatMap(({ matches }) => matches),
  );
  const namesakes = findNamesakes(words, holdersOf);
  const rows = await sql.all<Omit<Acquaintance, 'isNear'> & { cost: number }>(
    `SELECT ${PERSON_SUMMARY}, ${LAST_MET_AT} AS metAt, cost FROM (
       SELECT seq, value ->> 1 AS cost,
         seq IN (SELECT person.seq FROM meeting CROSS JOIN person ON person.id = personId WHERE placeId = ?2) AS isRegular
       FROM json_each(?1) CROSS JOIN personSearch ON seq = value ->> 0
       WHERE nameLength <= coalesce(value ->> 2, nameLength)
       ORDER BY cost, isRegular DESC, seq DESC LIMIT ?3
     ) JOIN person USING (seq) ORDER BY cost, isRegular DESC, seq DESC`,
    JSON.stringify(namesakes.map(({ seq, cost, mostWords }) => [seq, cost, mostWords])),
    placeId,
    OFFERED.inAll,
  );
  const offered = (isWanted: (cost: number) => boolean, most: number): typeof rows =>
    rows.filter(({ cost }) => isWanted(cost)).slice(0, most);
  return [
    ...offered((cost) => cost === 0, OFFERED.inAll),
    ...offered((cost) => cost > 0 && cost < NEAR_NAME, OFFERED.begun),
    ...offered((cost) => cost >= NEAR_NAME, OFFERED.near),
  ].map(({ cost, ...person }) => ({ ...person, isNear: cost >= NEAR_NAME }));
}
