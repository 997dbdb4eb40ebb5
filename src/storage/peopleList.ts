import type { PersonSummary } from '@/domain/model';
import type { Sql } from './database';
import { PERSON_SUMMARY } from './fragments';

/** Newest first. */
export function listPeople(sql: Sql, limit: number): Promise<PersonSummary[]> {
  return sql.all(`SELECT ${PERSON_SUMMARY} FROM person ORDER BY seq DESC LIMIT ?`, limit);
}
