import { accept, cardForm } from '@/domain/limits';
import type { MyCard } from '@/domain/model';
import type { Timetable } from '@/domain/reminders';
import type { Sql } from './database';
import { mustFind } from './fragments';

export function getCard(sql: Sql): Promise<MyCard> {
  return mustFind(sql, 'card', 'SELECT name, phone, email FROM myCard');
}

export async function saveCard(sql: Sql, typed: MyCard): Promise<void> {
  const { name, phone, email } = accept(cardForm, typed);
  await sql.run('UPDATE myCard SET name = ?, phone = ?, email = ?', name, phone, email);
}

export interface ReminderSettings {
  hour: number;
  wantsDue: boolean;
  wantsBirthdays: boolean;
}

export async function getReminderSettings(sql: Sql): Promise<ReminderSettings> {
  const query = 'SELECT reminderHour AS hour, wantsDue, wantsBirthdays FROM settings';
  const { hour, wantsDue, wantsBirthdays } = await mustFind<ReminderSettings>(sql, 'setting', query);
  return { hour, wantsDue: Boolean(wantsDue), wantsBirthdays: Boolean(wantsBirthdays) };
}

export async function setReminderSettings(sql: Sql, change: Partial<ReminderSettings>): Promise<void> {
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
