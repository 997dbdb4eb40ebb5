import { accept, placeName } from '@/domain/limits';
import type { PersonSummary, Place, PlaceKind } from '@/domain/model';
import { Refusal } from '@/domain/refusal';
import { fold, uniqueKey } from '@/domain/text';
import type { Sql } from './database';
import { holdsAll, mustFind, PERSON_SUMMARY } from './fragments';

export interface CountedPlace extends Place {
  peopleCount: number;
}

export interface Regular extends PersonSummary {
  metCount: number;
}

const COUNTED_PLACE = 'id, name, kind, (SELECT count(*) FROM personPlace WHERE placeId = id) AS peopleCount';

/** The last used first. `words` are folded, and all must be in the name. */
export function listPlaces(sql: Sql, limit: number, words: string[] = []): Promise<CountedPlace[]> {
  return sql.all(
    `SELECT ${COUNTED_PLACE} FROM (
       SELECT id, name, kind, rowid AS position,
         max(createdAt, coalesce((SELECT max(lastMetAt) FROM personPlace WHERE placeId = id), '')) AS usedAt
       FROM place WHERE ${holdsAll('folded', words, 2)} ORDER BY usedAt DESC, position DESC LIMIT ?1
     ) ORDER BY usedAt DESC, position DESC`,
    limit,
    ...words,
  );
}

export function getPlace(sql: Sql, id: string): Promise<CountedPlace | null> {
  return sql.first(`SELECT ${COUNTED_PLACE} FROM place WHERE id = ?`, id);
}

export function getPlaceNamed(sql: Sql, name: string): Promise<Place | null> {
  return sql.first('SELECT id, name, kind FROM place WHERE uniqueKey = ?', uniqueKey(name));
}

/** The most often met first, then the most recently met. */
export function listRegulars(sql: Sql, placeId: string, limit: number): Promise<Regular[]> {
  return sql.all(
    `SELECT ${PERSON_SUMMARY}, metCount FROM personPlace JOIN person ON person.id = personId
     WHERE placeId = ? ORDER BY metCount DESC, lastMetAt DESC, personPlace.rowid DESC LIMIT ?`,
    placeId,
    limit,
  );
}

async function acceptName(sql: Sql, typed: string, ownId?: string): Promise<string> {
  const name = accept(placeName, typed);
  const twin = await getPlaceNamed(sql, name);
  if (twin && twin.id !== ownId) throw new Refusal(`You already have a place called ${twin.name}.`);
  return name;
}

export async function addPlace(sql: Sql, typedName: string, kind: PlaceKind): Promise<Place> {
  const name = await acceptName(sql, typedName);
  const id = sql.newId();
  const insert = 'INSERT INTO place (id, name, kind, createdAt, uniqueKey, folded) VALUES (?, ?, ?, ?, ?, ?)';
  await sql.run(insert, id, name, kind, sql.now, uniqueKey(name), fold(name));
  return { id, name, kind };
}

export async function findOrAddPlace(sql: Sql, name: string): Promise<Place> {
  return (await getPlaceNamed(sql, name)) ?? addPlace(sql, name, 'other');
}

export async function editPlace(sql: Sql, id: string, typedName: string, kind: PlaceKind): Promise<void> {
  const name = await acceptName(sql, typedName, id);
  const update = 'UPDATE place SET name = ?, kind = ?, uniqueKey = ?, folded = ? WHERE id = ? RETURNING 1';
  await mustFind(sql, 'place', update, name, kind, uniqueKey(name), fold(name), id);
}

export async function deletePlace(sql: Sql, id: string): Promise<void> {
  await sql.run('DELETE FROM place WHERE id = ?', id);
}
