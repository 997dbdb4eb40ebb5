import { shiftDay } from '@/domain/calendar';
import { accept, placeName } from '@/domain/limits';
import type { Named, PersonSummary, Place, PlaceChoice, PlaceKind, Timestamp } from '@/domain/model';
import { Refusal } from '@/domain/refusal';
import { uniqueKey } from '@/domain/text';
import type { Sql } from './database';
import { holdsAll, mustFind, PERSON_SUMMARY } from './fragments';

export interface CountedPlace extends Place {
  peopleCount: number;
}

export interface DatedPlace extends CountedPlace {
  /** Both are null until someone is met there. */
  firstMetAt: Timestamp | null;
  lastMetAt: Timestamp | null;
}

export interface Regular extends PersonSummary {
  metCount: number;
}

const COUNTED_PLACE =
  'id, name, kind, (SELECT count(DISTINCT personId) FROM meeting WHERE placeId = id) AS peopleCount';

/** The last used first. `words` are folded, and all must be in the name. */
export function listPlaces(sql: Sql, limit: number, words: string[] = []): Promise<CountedPlace[]> {
  return sql.all(
    `SELECT ${COUNTED_PLACE} FROM (
       SELECT id, name, kind, rowid AS position,
         max(createdAt, coalesce((SELECT max(metAt) FROM meeting WHERE placeId = id), '')) AS usedAt
       FROM place WHERE ${holdsAll('folded', words, 2)} ORDER BY usedAt DESC, position DESC LIMIT ?1
     ) ORDER BY usedAt DESC, position DESC`,
    limit,
    ...words,
  );
}

export function getPlace(sql: Sql, id: string): Promise<DatedPlace | null> {
  return sql.first(
    `SELECT ${COUNTED_PLACE}, (SELECT min(metAt) FROM meeting WHERE placeId = id) AS firstMetAt,
       (SELECT max(metAt) FROM meeting WHERE placeId = id) AS lastMetAt FROM place WHERE id = ?`,
    id,
  );
}

export function getPlaceNamed(sql: Sql, name: string): Promise<Place | null> {
  return sql.first('SELECT id, name, kind FROM place WHERE uniqueKey = ?', uniqueKey(name));
}

/** The most often met first, then the most recently met. */
export function listRegulars(sql: Sql, placeId: string, limit: number): Promise<Regular[]> {
  return sql.all(
    `SELECT ${PERSON_SUMMARY}, metCount FROM (
       SELECT * FROM personPlace WHERE placeId = ? ORDER BY metCount DESC, lastMetAt DESC, position DESC LIMIT ?
     ) JOIN person ON person.id = personId ORDER BY metCount DESC, lastMetAt DESC, position DESC`,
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
  const insert = `INSERT INTO place (id, name, kind, createdAt, uniqueKey, folded) VALUES (?, ?, ?, ?, ?, '')`;
  await sql.run(insert, id, name, kind, sql.now, uniqueKey(name));
  return { id, name, kind };
}

/** The stored place that a choice means, made now if need be. */
export async function settlePlace(
  sql: Sql,
  { id, name }: PlaceChoice,
): Promise<{ id: string; isNew: boolean }> {
  const found = await sql.first<{ id: string }>(
    'SELECT id FROM place WHERE id = ?1 OR uniqueKey = ?2 ORDER BY id IS ?1 DESC LIMIT 1',
    id,
    uniqueKey(name),
  );
  return { id: (found ?? (await addPlace(sql, name, 'other'))).id, isNew: !found };
}

export async function editPlace(sql: Sql, id: string, typedName: string, kind: PlaceKind): Promise<void> {
  const name = await acceptName(sql, typedName, id);
  const update = 'UPDATE place SET name = ?, kind = ?, uniqueKey = ? WHERE id = ? RETURNING 1';
  await mustFind(sql, 'place', update, name, kind, uniqueKey(name), id);
}

export async function deletePlace(sql: Sql, id: string): Promise<void> {
  await sql.run('DELETE FROM meeting WHERE placeId = ? AND day IS NULL', id);
  await sql.run('DELETE FROM place WHERE id = ?', id);
}

const USUAL_PLACE_DAYS = 60;

/** The place used last, then those used on most days lately. */
export function listLikelyPlaces(sql: Sql, limit: number): Promise<Named[]> {
  return sql.all(
    `WITH used AS (
       SELECT id, name, (SELECT max(metAt) FROM meeting WHERE placeId = id) AS usedAt FROM place WHERE usedAt >= ?1)
     SELECT id, name FROM used ORDER BY usedAt = (SELECT max(usedAt) FROM used) DESC,
       (SELECT count(DISTINCT day) FROM meeting WHERE placeId = id AND metAt >= ?1) DESC, usedAt DESC LIMIT ?2`,
    shiftDay(sql.today, -USUAL_PLACE_DAYS),
    limit,
  );
}
