import { dayOf } from '@/domain/calendar';
import {
  CONNECT_WEIGHTS,
  connectForm,
  DEFAULT_RHYTHM_DAYS,
  lastReset,
  rhythmDays,
  type ConnectEntry,
} from '@/domain/circle';
import { accept } from '@/domain/limits';
import type { CircleMember, Connect } from '@/domain/model';
import type { Sql } from './database';
import { markChanged } from './searchIndex';

export function listCircle(sql: Sql): Promise<CircleMember[]> {
  return sql.all(
    `SELECT id, name, photoUri, rhythmDays, addedToCircleAt, lastConnectAt, birthdayMonth, birthdayDay, birthdayYear
     FROM person WHERE inCircle = 1 ORDER BY seq`,
  );
}

/** With no rhythm given, a returning member gets their old one and a new member the default. */
export async function setInCircle(
  sql: Sql,
  id: string,
  inCircle: boolean,
  days: number | null = null,
): Promise<void> {
  await markChanged(sql, id);
  if (!inCircle) await sql.run('UPDATE person SET inCircle = 0, addedToCircleAt = NULL WHERE id = ?', id);
  else {
    await sql.run(
      `UPDATE person SET inCircle = 1, rhythmDays = coalesce(?, rhythmDays, ?),
       addedToCircleAt = coalesce(addedToCircleAt, ?) WHERE id = ?`,
      days === null ? null : accept(rhythmDays, days),
      DEFAULT_RHYTHM_DAYS,
      dayOf(sql.now),
      id,
    );
  }
}

async function deriveLastConnect(sql: Sql, personId: string): Promise<void> {
  const history = await sql.all<Connect>('SELECT type, occurredOn FROM connect WHERE personId = ?', personId);
  await sql.run('UPDATE person SET lastConnectAt = ? WHERE id = ?', lastReset(history), personId);
}

export async function logConnect(sql: Sql, personId: string, entry: ConnectEntry): Promise<void> {
  const { type, occurredOn, stuck } = accept(connectForm(dayOf(sql.now)), entry);
  const insert = 'INSERT INTO connect SELECT ?, id, ?, ?, ?, ? FROM person WHERE id = ?';
  await sql.run(insert, sql.newId(), type, occurredOn, stuck, CONNECT_WEIGHTS[type], personId);
  await deriveLastConnect(sql, personId);
  await markChanged(sql, personId);
}

export async function deleteConnect(sql: Sql, personId: string, id: string): Promise<void> {
  await sql.run('DELETE FROM connect WHERE id = ? AND personId = ?', id, personId);
  await deriveLastConnect(sql, personId);
  await markChanged(sql, personId);
}
