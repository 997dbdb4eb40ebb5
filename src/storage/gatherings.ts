import { atHour, middayOf } from '@/domain/calendar';
import { daysOf, daysProblem, followDays, type Days } from '@/domain/gatherings';
import { accept, gatheringName } from '@/domain/limits';
import type { CalendarDate, Gathering, Named, PersonSummary, PlaceChoice, Timestamp } from '@/domain/model';
import { Refusal } from '@/domain/refusal';
import type { Sql } from './database';
import { facesColumn, unpackFaces, type Face, type Packed } from './faces';
import { holdsAll, mustFind, PERSON_SUMMARY } from './fragments';
import {
  canRestoreMeetings,
  meetAt,
  redate,
  restoreMeetings,
  unlinkFromGathering,
  type MeetingsBefore,
} from './meetings';
import { settlePlace } from './places';

export interface CountedGathering extends Gathering {
  peopleCount: number;
}

export interface PicturedGathering extends CountedGathering {
  faces: Face[];
}

export interface Guest extends PersonSummary {
  /** The first day on which they were met there. */
  day: CalendarDate;
  /** Null unless they were added as they were met. */
  timedAt: Timestamp | null;
}

/** The columns of a `Gathering`. */
export const GATHERING = `id, name, placeId, startedAt, endedAt,
  (SELECT name FROM place WHERE place.id = placeId) AS placeName`;

const COUNTED_GATHERING = `${GATHERING},
  (SELECT count(DISTINCT personId) FROM meeting WHERE gatheringId = id) AS peopleCount`;

/** Newest first. `words` are folded, and all must be in the name. */
export async function listGatherings(
  sql: Sql,
  limit: number,
  words: string[] = [],
): Promise<PicturedGathering[]> {
  const rows = await sql.all<Packed<PicturedGathering>>(
    `SELECT ${COUNTED_GATHERING}, ${facesColumn('gatheringId = gathering.id')} FROM gathering
     WHERE ${holdsAll('folded', words, 2)} ORDER BY rowid DESC LIMIT ?1`,
    limit,
    ...words,
  );
  return rows.map(unpackFaces);
}

export function getGathering(sql: Sql, id: string): Promise<CountedGathering | null> {
  return sql.first(`SELECT ${COUNTED_GATHERING} FROM gathering WHERE id = ?`, id);
}

export function getActiveGathering(sql: Sql): Promise<CountedGathering | null> {
  return sql.first(`SELECT ${COUNTED_GATHERING} FROM gathering WHERE state = 'active'`);
}

/** The last met first. A limit of -1 gives everyone. */
export function listGuests(sql: Sql, gatheringId: string, limit: number): Promise<Guest[]> {
  return sql.all(
    `SELECT ${PERSON_SUMMARY}, day, timedAt FROM (
       SELECT * FROM gatheringPerson WHERE gatheringId = ? ORDER BY day DESC, position DESC LIMIT ?
     ) JOIN person ON person.id = personId ORDER BY day DESC, position DESC`,
    gatheringId,
    limit,
  );
}

/** Each guest, once for each day on which they were met. */
export function listGuestDays(sql: Sql, gatheringId: string): Promise<(Named & { day: CalendarDate })[]> {
  return sql.all(
    'SELECT DISTINCT id, name, day FROM meeting JOIN person ON id = personId WHERE gatheringId = ? ORDER BY day',
    gatheringId,
  );
}

const MOST_EARLY_ARRIVALS = 100;

/** Those met today and filed under no gathering, who may belong to one that starts now. */
export function listEarlyArrivals(sql: Sql): Promise<Named[]> {
  return sql.all(
    `SELECT id, name FROM person JOIN (
       SELECT personId, min(seq) AS position FROM (SELECT * FROM meeting ORDER BY seq DESC LIMIT ?2)
       WHERE day = ?1 GROUP BY personId HAVING count(gatheringId) = 0
     ) ON id = personId ORDER BY position`,
    sql.today,
    MOST_EARLY_ARRIVALS,
  );
}

const findGathering = (sql: Sql, id: string): Promise<Gathering> =>
  mustFind(sql, 'gathering', `SELECT ${GATHERING} FROM gathering WHERE id = ?`, id);

const meetingsIn = (sql: Sql, id: string): Promise<MeetingsBefore> =>
  sql.all('SELECT * FROM meeting WHERE gatheringId = ?', id);

const endOf = (sql: Sql, day: CalendarDate): Timestamp =>
  day === sql.today ? sql.now : atHour(day, 23).toISOString();

function checkDays(sql: Sql, days: Days): void {
  const problem = daysProblem(days, sql.today);
  if (problem) throw new Refusal(problem);
}

export interface Ending {
  id: string;
  /** For a gathering that was left running. Those met after `lastDay` are taken out, or else dated to it. */
  late?: { lastDay: CalendarDate; takesLaterPeopleOut: boolean };
}

/** All that undoing an ending takes. */
export interface Ended {
  id: string;
  meetings: MeetingsBefore;
}

export async function endGathering(sql: Sql, { id, late }: Ending): Promise<Ended> {
  const gathering = await findGathering(sql, id);
  if (gathering.endedAt !== null) throw new Refusal(`${gathering.name} has already ended.`);
  const update = `UPDATE gathering SET state = 'ended', endedAt = max(?, startedAt) WHERE id = ?`;
  await sql.run(update, endOf(sql, late?.lastDay ?? sql.today), id);
  if (!late) return { id, meetings: [] };

  checkDays(sql, { ...daysOf(gathering), lastDay: late.lastDay });
  const later = (await meetingsIn(sql, id)).filter(({ day }) => day !== null && day > late.lastDay);
  if (late.takesLaterPeopleOut) await unlinkFromGathering(sql, later, gathering);
  else await redate(sql, later, () => late.lastDay);
  return { id, meetings: later };
}

export async function canReopenGathering(sql: Sql, { id, meetings }: Ended): Promise<boolean> {
  if ((await getActiveGathering(sql)) || !(await getGathering(sql, id))) return false;
  return canRestoreMeetings(sql, meetings);
}

async function requireNoneActive(sql: Sql): Promise<void> {
  const active = await getActiveGathering(sql);
  if (active) throw new Refusal(`End ${active.name} first.`);
}

export async function reopenGathering(sql: Sql, { id, meetings }: Ended): Promise<void> {
  await requireNoneActive(sql);
  const update = `UPDATE gathering SET state = 'active', endedAt = NULL WHERE id = ? RETURNING 1`;
  await mustFind(sql, 'gathering', update, id);
  await restoreMeetings(sql, meetings);
}

export interface NewGathering {
  name: string;
  place: PlaceChoice | null;
  /** People who were added before it was started. */
  guestIds: string[];
  /** The active gathering, once the user has agreed to end it. */
  ending: Ending | null;
}

const placeIdOf = async (sql: Sql, place: PlaceChoice | null): Promise<string | null> =>
  place && (await settlePlace(sql, place)).id;

export async function startGathering(sql: Sql, gathering: NewGathering): Promise<string> {
  const name = accept(gatheringName, gathering.name);
  if (gathering.ending) await endGathering(sql, gathering.ending);
  await requireNoneActive(sql);
  const id = sql.newId();
  await sql.run(
    `INSERT INTO gathering (id, name, folded, placeId, startedAt, state) VALUES (?, ?, '', ?, ?, 'active')`,
    id,
    name,
    await placeIdOf(sql, gathering.place),
    sql.now,
  );
  await meetAt(sql, gathering.guestIds, { kind: 'gathering', id });
  return id;
}

export interface GatheringEdit extends Days {
  name: string;
  place: PlaceChoice | null;
}

/** The guests' meetings follow the place and the dates. */
export async function editGathering(sql: Sql, id: string, edit: GatheringEdit): Promise<void> {
  const name = accept(gatheringName, edit.name);
  const gathering = await findGathering(sql, id);
  const before = daysOf(gathering);
  const after = { firstDay: edit.firstDay, lastDay: before.lastDay && (edit.lastDay ?? before.lastDay) };
  if (after.firstDay !== before.firstDay || after.lastDay !== before.lastDay) checkDays(sql, after);

  const placeId = await placeIdOf(sql, edit.place);
  await sql.run(
    'UPDATE gathering SET name = ?1, placeId = ?2, startedAt = min(?3, coalesce(?4, ?3)), endedAt = ?4 WHERE id = ?5',
    name,
    placeId,
    after.firstDay === before.firstDay ? gathering.startedAt : middayOf(after.firstDay),
    after.lastDay === null || after.lastDay === before.lastDay
      ? gathering.endedAt
      : endOf(sql, after.lastDay),
    id,
  );
  await sql.run(
    'UPDATE meeting SET placeId = ? WHERE gatheringId = ? AND placeId IS ?',
    placeId,
    id,
    gathering.placeId,
  );
  await redate(sql, await meetingsIn(sql, id), (day) => followDays(day, before, after));
}

export async function deleteGathering(sql: Sql, id: string): Promise<void> {
  await sql.run('DELETE FROM gathering WHERE id = ?', id);
}
