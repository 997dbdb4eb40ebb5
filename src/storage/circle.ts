import {
  CONNECT_WEIGHTS,
  connectForm,
  DEFAULT_RHYTHM_DAYS,
  lastReset,
  rhythmDays,
  type ConnectEntry,
} from '@/domain/circle';
import { accept } from '@/domain/limits';
import type { CalendarDate, Connect } from '@/domain/model';
import type { Sql } from './database';
import { mustFind, touchPerson } from './fragments';
import { putRowBack, removeRow, type RemovedRow } from './removals';

/** With no rhythm given, a returning member gets their old one and a new member the default. Undo passes `since`. */
export async function setInCircle(
  sql: Sql,
  id: string,
  inCircle: boolean,
  days: number | null = null,
  since: CalendarDate | null = null,
): Promise<void> {
  await touchPerson(sql, id);
  if (!inCircle) await sql.run('UPDATE person SET inCircle = 0, addedToCircleAt = NULL WHERE id = ?', id);
  else {
    await sql.run(
      `UPDATE person SET inCircle = 1, rhythmDays = coalesce(?1, rhythmDays, ?2),
       addedToCircleAt = coalesce(?4, addedToCircleAt, ?3) WHERE id = ?5`,
      days === null ? null : accept(rhythmDays, days),
      DEFAULT_RHYTHM_DAYS,
      sql.today,
      since,
      id,
    );
  }
}

export async function deriveLastConnect(sql: Sql, personId: string): Promise<void> {
  const history = await sql.all<Connect>('SELECT type, occurredOn FROM connect WHERE personId = ?', personId);
  await sql.run('UPDATE person SET lastConnectAt = ? WHERE id = ?', lastReset(history), personId);
}

export async function logConnect(sql: Sql, personId: string, entry: ConnectEntry): Promise<string> {
  const { type, occurredOn, stuck } = accept(connectForm(sql.today), entry);
  await touchPerson(sql, personId);
  const id = sql.newId();
  const insert =
    'INSERT INTO connect (id, personId, type, occurredOn, stuck, weight) VALUES (?, ?, ?, ?, ?, ?)';
  await sql.run(insert, id, personId, type, occurredOn, stuck, CONNECT_WEIGHTS[type]);
  await deriveLastConnect(sql, personId);
  return id;
}

export async function editConnect(
  sql: Sql,
  personId: string,
  id: string,
  entry: ConnectEntry,
): Promise<void> {
  const { type, occurredOn, stuck } = accept(connectForm(sql.today), entry);
  const update =
    'UPDATE connect SET type = ?, occurredOn = ?, stuck = ?, weight = ? WHERE id = ? AND personId = ? RETURNING 1';
  await mustFind(sql, 'connect', update, type, occurredOn, stuck, CONNECT_WEIGHTS[type], id, personId);
  await deriveLastConnect(sql, personId);
  await touchPerson(sql, personId);
}

/** Logs a meeting as a visit, for a circle member who has none that day. Gives the new connect's id. */
export async function logVisit(sql: Sql, personId: string, day: CalendarDate): Promise<string | null> {
  const isWanted = await sql.first(
    `SELECT 1 FROM person WHERE id = ?1 AND inCircle
     AND NOT EXISTS (SELECT 1 FROM connect WHERE personId = ?1 AND occurredOn = ?2 AND type = 'visit')`,
    personId,
    day,
  );
  return isWanted ? logConnect(sql, personId, { type: 'visit', occurredOn: day, stuck: '' }) : null;
}

export async function deleteConnect(sql: Sql, personId: string, id: string): Promise<RemovedRow | null> {
  await touchPerson(sql, personId);
  const removed = await removeRow(sql, 'connect', 'id = ? AND personId = ?', id, personId);
  await deriveLastConnect(sql, personId);
  return removed;
}

export async function restoreConnect(sql: Sql, personId: string, removed: RemovedRow): Promise<void> {
  await touchPerson(sql, personId);
  await putRowBack(sql, removed);
  await deriveLastConnect(sql, personId);
}
