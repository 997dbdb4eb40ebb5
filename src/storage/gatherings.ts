import { accept, gatheringName } from '@/domain/limits';
import type { Gathering, PersonSummary, Timestamp } from '@/domain/model';
import { Refusal } from '@/domain/refusal';
import { fold } from '@/domain/text';
import type { Sql } from './database';
import { holdsAll, mustFind, PERSON_SUMMARY } from './fragments';

export interface CountedGathering extends Gathering {
  peopleCount: number;
}

export interface Guest extends PersonSummary {
  linkedAt: Timestamp;
}

const SELECT_GATHERING = `SELECT id, name, placeId, startedAt, endedAt,
  (SELECT name FROM place WHERE place.id = placeId) AS placeName,
  (SELECT count(*) FROM gatheringPerson WHERE gatheringId = id) AS peopleCount FROM gathering`;

/** Newest first. `words` are folded, and all must be in the name. */
export function listGatherings(sql: Sql, limit: number, words: string[] = []): Promise<CountedGathering[]> {
  const query = `${SELECT_GATHERING} WHERE ${holdsAll('folded', words, 2)} ORDER BY rowid DESC LIMIT ?1`;
  return sql.all(query, limit, ...words);
}

export function getGathering(sql: Sql, id: string): Promise<CountedGathering | null> {
  return sql.first(`${SELECT_GATHERING} WHERE id = ?`, id);
}

export function getActiveGathering(sql: Sql): Promise<CountedGathering | null> {
  return sql.first(`${SELECT_GATHERING} WHERE state = 'active'`);
}

/** The last met first. A limit of -1 gives everyone. */
export function listGuests(sql: Sql, gatheringId: string, limit: number): Promise<Guest[]> {
  return sql.all(
    `SELECT ${PERSON_SUMMARY}, linkedAt FROM gatheringPerson JOIN person ON person.id = personId
     WHERE gatheringId = ? ORDER BY gatheringPerson.rowid DESC LIMIT ?`,
    gatheringId,
    limit,
  );
}

export async function endGathering(sql: Sql, id: string): Promise<void> {
  await sql.run(
    `UPDATE gathering SET state = 'ended', endedAt = ? WHERE id = ? AND state = 'active'`,
    sql.now,
    id,
  );
}

export interface NewGathering {
  name: string;
  placeId: string | null;
  /** The active gathering, once the user has agreed to end it. */
  endingId: string | null;
}

export async function startGathering(sql: Sql, gathering: NewGathering): Promise<string> {
  const name = accept(gatheringName, gathering.name);
  if (gathering.endingId) await endGathering(sql, gathering.endingId);
  const active = await getActiveGathering(sql);
  if (active) throw new Refusal(`End ${active.name} first.`);
  const id = sql.newId();
  await sql.run(
    `INSERT INTO gathering (id, name, folded, placeId, startedAt, state) VALUES (?, ?, ?, ?, ?, 'active')`,
    id,
    name,
    fold(name),
    gathering.placeId,
    sql.now,
  );
  return id;
}

export async function renameGathering(sql: Sql, id: string, typedName: string): Promise<void> {
  const name = accept(gatheringName, typedName);
  const update = 'UPDATE gathering SET name = ?, folded = ? WHERE id = ? RETURNING 1';
  await mustFind(sql, 'gathering', update, name, fold(name), id);
}

export async function deleteGathering(sql: Sql, id: string): Promise<void> {
  await sql.run('DELETE FROM gathering WHERE id = ?', id);
}
