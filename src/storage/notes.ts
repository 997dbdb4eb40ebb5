import { accept, noteBody } from '@/domain/limits';
import type { Note } from '@/domain/model';
import { hasVisibleText } from '@/domain/text';
import type { Sql } from './database';
import { touchPerson } from './fragments';

export interface OwnedNote extends Note {
  personName: string;
}

export const OWNED_NOTE = 'note.id, personId, body, note.createdAt, person.name AS personName';

/** The stored note, or else a blank one for the person, which is not stored until it is written in. */
export async function openNote(
  sql: Sql,
  id: string,
  personId: string | null = null,
): Promise<OwnedNote | null> {
  const stored = `SELECT ${OWNED_NOTE} FROM note JOIN person ON person.id = personId WHERE note.id = ?`;
  const blank = `SELECT ? AS id, id AS personId, '' AS body, ? AS createdAt, name AS personName FROM person WHERE person.id = ?`;
  return (await sql.first(stored, id)) ?? sql.first(blank, id, sql.now, personId);
}

/** A note that has been emptied is no note. */
export async function saveNote(sql: Sql, personId: string, id: string, typed: string): Promise<void> {
  const body = accept(noteBody, typed);
  await touchPerson(sql, personId);
  if (!hasVisibleText(body)) return deleteNote(sql, id);
  await sql.run(
    `INSERT INTO note (id, personId, body, createdAt, updatedAt) VALUES (?1, ?2, ?3, ?4, ?4)
     ON CONFLICT (id) DO UPDATE SET body = ?3, updatedAt = ?4`,
    id,
    personId,
    body,
    sql.now,
  );
}

export async function deleteNote(sql: Sql, id: string): Promise<void> {
  await sql.run('DELETE FROM note WHERE id = ?', id);
}
