import { accept, detailText, giftText, type TextRule } from '@/domain/limits';
import type { Detail } from '@/domain/model';
import type { Sql } from './database';
import { insertAll, touchPerson } from './fragments';
import { putRowBack, removeRow, type RemovedRow } from './removals';

/** The two kinds of one-line entry on a person, by the name of their table. */
export type JottingKind = 'detail' | 'giftIdea';

export const ruleFor = (kind: JottingKind): TextRule => (kind === 'detail' ? detailText : giftText);

/** Only a gift idea has `done`. */
export type Jotting = Detail & { done?: boolean };

/** Newest first. */
export async function listJottings(
  sql: Sql,
  kind: JottingKind,
  personId: string,
  limit: number,
): Promise<Jotting[]> {
  const query = `SELECT * FROM ${kind} WHERE personId = ? ORDER BY rowid DESC LIMIT ?`;
  const rows = await sql.all<Jotting>(query, personId, limit);
  return rows.map(({ id, text, done }) =>
    kind === 'detail' ? { id, text } : { id, text, done: Boolean(done) },
  );
}

export async function addJotting(
  sql: Sql,
  kind: JottingKind,
  personId: string,
  typed: string,
): Promise<void> {
  await touchPerson(sql, personId);
  const jotting = { id: sql.newId(), personId, text: accept(ruleFor(kind), typed) };
  await insertAll(sql, kind, [kind === 'detail' ? { ...jotting, createdAt: sql.now } : jotting]);
}

export async function editJotting(
  sql: Sql,
  kind: JottingKind,
  personId: string,
  id: string,
  typed: string,
): Promise<void> {
  const update = `UPDATE ${kind} SET text = ? WHERE id = ? AND personId = ?`;
  await sql.run(update, accept(ruleFor(kind), typed), id, personId);
  await touchPerson(sql, personId);
}

export async function deleteJotting(
  sql: Sql,
  kind: JottingKind,
  personId: string,
  id: string,
): Promise<RemovedRow | null> {
  await touchPerson(sql, personId);
  return removeRow(sql, kind, 'id = ? AND personId = ?', id, personId);
}

export async function restoreJotting(sql: Sql, personId: string, removed: RemovedRow): Promise<void> {
  await touchPerson(sql, personId);
  await putRowBack(sql, removed);
}

export async function setGiftDone(sql: Sql, personId: string, id: string, done: boolean): Promise<void> {
  await sql.run('UPDATE giftIdea SET done = ? WHERE id = ? AND personId = ?', Number(done), id, personId);
  await touchPerson(sql, personId);
}
