import { dayOf } from '@/domain/calendar';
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

export async function getReminderHour(sql: Sql): Promise<number> {
  return (await mustFind<{ hour: number }>(sql, 'setting', 'SELECT reminderHour AS hour FROM settings')).hour;
}

export async function setReminderHour(sql: Sql, hour: number): Promise<void> {
  await sql.run('UPDATE settings SET reminderHour = ?', hour);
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
    dayOf(sql.now),
  );
}
