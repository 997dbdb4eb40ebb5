import { dayOf } from '@/domain/calendar';
import type { Timestamp } from '@/domain/model';
import type { Sql } from './database';
import { markChanged } from './searchIndex';

export interface PlaceLink {
  lastMetAt: Timestamp;
  metCount: number;
}

/** Whether a link was made; false if the person was already there. */
export async function linkToGathering(sql: Sql, personId: string, gatheringId: string): Promise<boolean> {
  const made = await sql.first(
    `INSERT INTO gatheringPerson (gatheringId, personId, linkedAt) VALUES (?, ?, ?)
     ON CONFLICT DO NOTHING RETURNING 1`,
    gatheringId,
    personId,
    sql.now,
  );
  return made !== null;
}

export async function linkToPlace(sql: Sql, personId: string, placeId: string): Promise<void> {
  await sql.run(
    `INSERT INTO personPlace (personId, placeId, firstMetAt, lastMetAt, metCount) VALUES (?1, ?2, ?3, ?3, 1)
     ON CONFLICT DO NOTHING`,
    personId,
    placeId,
    sql.now,
  );
}

/** Sets a person's link to a place, or removes it when given null. */
export async function setPlaceLink(
  sql: Sql,
  personId: string,
  placeId: string,
  link: PlaceLink | null,
): Promise<void> {
  const where = 'WHERE personId = ? AND placeId = ?';
  if (!link) await sql.run(`DELETE FROM personPlace ${where}`, personId, placeId);
  else {
    const update = `UPDATE personPlace SET lastMetAt = ?, metCount = ? ${where}`;
    await sql.run(update, link.lastMetAt, link.metCount, personId, placeId);
  }
}

/** Counts a meeting, once a day at most, and returns the link as it was before. */
export async function meetAtPlace(sql: Sql, personId: string, placeId: string): Promise<PlaceLink | null> {
  const before = await sql.first<PlaceLink>(
    'SELECT lastMetAt, metCount FROM personPlace WHERE personId = ? AND placeId = ?',
    personId,
    placeId,
  );
  if (!before) await linkToPlace(sql, personId, placeId);
  else {
    const metCount = before.metCount + (dayOf(before.lastMetAt) === dayOf(sql.now) ? 0 : 1);
    await setPlaceLink(sql, personId, placeId, { lastMetAt: sql.now, metCount });
  }
  return before;
}

export async function unlinkFromGathering(sql: Sql, personId: string, gatheringId: string): Promise<void> {
  await sql.run('DELETE FROM gatheringPerson WHERE personId = ? AND gatheringId = ?', personId, gatheringId);
}

export async function addToGathering(sql: Sql, personId: string, gatheringId: string): Promise<void> {
  await markChanged(sql, personId);
  await linkToGathering(sql, personId, gatheringId);
}

export async function removeFromGathering(sql: Sql, personId: string, gatheringId: string): Promise<void> {
  await markChanged(sql, personId);
  await unlinkFromGathering(sql, personId, gatheringId);
}

export async function addToPlace(sql: Sql, personId: string, placeId: string): Promise<void> {
  await markChanged(sql, personId);
  await linkToPlace(sql, personId, placeId);
}

export async function removeFromPlace(sql: Sql, personId: string, placeId: string): Promise<void> {
  await markChanged(sql, personId);
  await setPlaceLink(sql, personId, placeId, null);
}
