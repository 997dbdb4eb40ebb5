import { LIMITS } from '@/domain/limits';
import type { PersonSummary } from '@/domain/model';
import { countCodePoints, searchWords } from '@/domain/text';
import type { Sql } from './database';
import { holdsAll, LAST_MET_AT, PERSON_SUMMARY } from './fragments';

export interface Acquaintance extends PersonSummary {
  metAt: string | null;
}

const MET_BEFORE_LIMIT = 3;

/** People with a name that starts as typed: whole words first, then those known at the place, then the newest. */
export async function findMetBefore(
  sql: Sql,
  typed: string,
  placeId: string | null,
): Promise<Acquaintance[]> {
  const words = countCodePoints(typed) > LIMITS.name ? [] : searchWords(typed);
  if (words.length === 0) return [];
  // Chinese, Japanese, Korean and Thai names have no spaces, so any part of them may match.
  const starts = words.map((word) => (/^[\u0e00-\u0eff\u2e80-\ud7ff]/.test(word) ? word : ` ${word}`));
  return sql.all(
    `SELECT ${PERSON_SUMMARY}, ${LAST_MET_AT} AS metAt
     FROM (
       SELECT seq, instr(foldedName, ?3 || ' ') > 0 AS isWhole,
         ?1 IS NOT NULL AND EXISTS (SELECT 1 FROM person JOIN meeting ON personId = id
           WHERE person.seq = personSearch.seq AND placeId = ?1) AS isRegular
       FROM personSearch WHERE ${holdsAll('foldedName', starts, 3)}
       ORDER BY isWhole DESC, isRegular DESC, seq DESC LIMIT ?2
     ) JOIN person USING (seq) ORDER BY isWhole DESC, isRegular DESC, seq DESC`,
    placeId,
    MET_BEFORE_LIMIT,
    ...starts,
  );
}
