import { accept, detailText, giftText } from '@/domain/limits';
import type { Sql } from './database';
import { markChanged } from './searchIndex';

/** The two kinds of one-line entry on a person, by the name of their table. */
export const JOTTING_RULES = { detail: detailText, giftIdea: giftText };
export type JottingKind = keyof typeof JOTTING_RULES;

export async function addJotting(
  sql: Sql,
  kind: JottingKind,
  personId: string,
  typed: string,
): Promise<void> {
  // Each table's fourth column: when a detail was written, and whether a gift is done.
  const fourth = kind === 'detail' ? sql.now : 0;
  const insert = `INSERT INTO ${kind} SELECT ?, id, ?, ? FROM person WHERE id = ?`;
  await sql.run(insert, sql.newId(), accept(JOTTING_RULES[kind], typed), fourth, personId);
  await markChanged(sql, personId);
}

export async function editJotting(
  sql: Sql,
  kind: JottingKind,
  personId: string,
  id: string,
  typed: string,
): Promise<void> {
  const update = `UPDATE ${kind} SET text = ? WHERE id = ? AND personId = ?`;
  await sql.run(update, accept(JOTTING_RULES[kind], typed), id, personId);
  await markChanged(sql, personId);
}

export async function deleteJotting(
  sql: Sql,
  kind: JottingKind,
  personId: string,
  id: string,
): Promise<void> {
  await sql.run(`DELETE FROM ${kind} WHERE id = ? AND personId = ?`, id, personId);
  await markChanged(sql, personId);
}

export async function setGiftDone(sql: Sql, personId: string, id: string, done: boolean): Promise<void> {
  await sql.run('UPDATE giftIdea SET done = ? WHERE id = ? AND personId = ?', Number(done), id, personId);
  await markChanged(sql, personId);
}
