import { accept, cardForm } from '@/domain/limits';
import type { MyCard, Timestamp } from '@/domain/model';
import type { ReminderChoices, Timetable } from '@/domain/reminders';
import type { Sql } from './database';
import { mustFind } from './fragments';

export function getCard(sql: Sql): Promise<MyCard> {
  return mustFind(sql, 'card', 'SELECT name, phone, email FROM myCard');
}

export async function saveCard(sql: Sql, typed: MyCard): Promise<void> {
  const { name, phone, email } = accept(cardForm, typed);
  await sql.run('UPDATE myCard SET name = ?, phone = ?, email = ?', name, phone, email);
}

export async function getReminderSettings(sql: Sql): Promise<ReminderChoices> {
  const query = 'SELECT reminderHour AS hour, wantsDue, wantsBirthdays FROM settings';
  const { hour, wantsDue, wantsBirthdays } = await mustFind<ReminderChoices>(sql, 'setting', query);
  return { hour, wantsDue: Boolean(wantsDue), wantsBirthdays: Boolean(wantsBirthdays) };
}

export async function setReminderSettings(sql: Sql, change: Partial<ReminderChoices>): Promise<void> {
  const { hour, wantsDue, wantsBirthdays } = { ...(await getReminderSettings(sql)), ...change };
  const update = 'UPDATE settings SET reminderHour = ?, wantsDue = ?, wantsBirthdays = ?';
  await sql.run(update, hour, Number(wantsDue), Number(wantsBirthdays));
}

export async function getTimetable(sql: Sql): Promise<Timetable> {
  const { timetable } = await mustFind<{ timetable: string }>(
    sql,
    'setting',
    'SELECT timetable FROM settings',
  );
  return JSON.parse(timetable) as Timetable;
}

export async function keepTimetable(sql: Sql, timetable: Timetable): Promise<void> {
  await sql.run(
    'UPDATE settings SET timetable = ?, lastReminderRun = ?',
    JSON.stringify(timetable),
    sql.today,
  );
}

export async function getLastExport(sql: Sql): Promise<Timestamp | null> {
  return (await mustFind<{ at: Timestamp | null }>(sql, 'setting', 'SELECT lastExportAt AS at FROM settings'))
    .at;
}

export async function noteExport(sql: Sql): Promise<void> {
  await sql.run('UPDATE settings SET lastExportAt = ?', sql.now);
}

export async function putOffExport(sql: Sql): Promise<void> {
  await sql.run('UPDATE settings SET exportPutOffAt = ?', sql.now);
}

/** Ten people or more, and a change over 30 days after the last export, the last putting off or else the first person. */
export async function isExportDue(sql: Sql): Promise<boolean> {
  const due = await sql.first(
    `WITH grace (ends) AS MATERIALIZED (
      SELECT strftime('%Y-%m-%dT%H:%M:%fZ', max(
        coalesce(lastExportAt, (SELECT createdAt FROM person ORDER BY seq LIMIT 1)), coalesce(exportPutOffAt, '')
      ), '+30 days') FROM settings)
    SELECT 1 FROM grace WHERE ends < ? AND EXISTS (SELECT 1 FROM person LIMIT 1 OFFSET 9)
      AND (SELECT seq FROM person WHERE updatedAt > ends ORDER BY seq DESC LIMIT 1)`,
    sql.now,
  );
  return due !== null;
}
