import { dayOf, middayOf } from '@/domain/calendar';
import { meetingDay } from '@/domain/gatherings';
import type { CalendarDate, Gathering, Meeting, Named, PlaceChoice } from '@/domain/model';
import { Refusal } from '@/domain/refusal';
import { logVisit } from './circle';
import type { Sql } from './database';
import { insertAll, mustFind, touchPerson } from './fragments';
import { settlePlace } from './places';

/** Meetings as they were before a change, which is all that undoing it takes. */
export type MeetingsBefore = (Meeting & { seq: number })[];

interface Occasion {
  day: CalendarDate;
  gathering: Pick<Gathering, 'id' | 'placeId'> | null;
  /** Every place to link, the gathering's too. */
  placeIds: string[];
  /** The meeting is being written down as it happens. */
  isNow: boolean;
}

/** The one way in which a meeting is stored. Gives the numbers of its rows. */
export async function recordMeeting(sql: Sql, personId: string, occasion: Occasion): Promise<number[]> {
  const { day, gathering, placeIds, isNow } = occasion;
  // A gathering without a place still gets a row for one, which a later edit can fill.
  const rowPlaces =
    placeIds.length === 0 || (gathering && !gathering.placeId) ? [null, ...placeIds] : placeIds;
  const rows = await sql.all<{ seq: number }>(
    `INSERT INTO meeting (personId, day, metAt, isTimed, gatheringId, placeId)
     SELECT ?, ?, ?, ?, ?, value FROM json_each(?) RETURNING seq`,
    personId,
    day,
    day === sql.today ? sql.now : middayOf(day),
    Number(isNow && day === sql.today),
    gathering?.id ?? null,
    JSON.stringify([...new Set(rowPlaces)]),
  );
  return rows.map(({ seq }) => seq);
}

/** Where people can be filed. */
export type Venue = ({ kind: 'gathering' } | { kind: 'place' }) & Named;
type Destination = { kind: 'gathering'; id: string } | ({ kind: 'place' } & PlaceChoice);

type VenueOccasion = Occasion & { firstDay: CalendarDate };

async function occasionAt(sql: Sql, venue: Destination): Promise<VenueOccasion> {
  if (venue.kind === 'place') {
    const { id } = await settlePlace(sql, venue);
    return { day: sql.today, firstDay: sql.today, gathering: null, placeIds: [id], isNow: false };
  }
  const query = 'SELECT id, placeId, startedAt, endedAt FROM gathering WHERE id = ?';
  const gathering = await mustFind<Gathering>(sql, 'gathering', query, venue.id);
  const placeIds = gathering.placeId ? [gathering.placeId] : [];
  const firstDay = dayOf(gathering.startedAt);
  return { day: meetingDay(sql.today, gathering), firstDay, gathering, placeIds, isNow: false };
}

/** A day of the gathering on which the person was met and filed nowhere, which was most likely there. */
async function findUnfiledDay(
  sql: Sql,
  personId: string,
  { day, firstDay }: VenueOccasion,
): Promise<CalendarDate | null> {
  const row = await sql.first<{ day: CalendarDate }>(
    `SELECT day FROM meeting WHERE personId = ? AND day BETWEEN ? AND ?
     GROUP BY day HAVING count(gatheringId) + count(placeId) = 0 ORDER BY day LIMIT 1`,
    personId,
    firstDay,
    day,
  );
  return row?.day ?? null;
}

/** Files people who are already in the notebook. With `countsAsVisit`, those in the circle get a connect. */
export async function meetAt(
  sql: Sql,
  personIds: string[],
  venue: Destination,
  countsAsVisit = false,
): Promise<void> {
  const occasion = await occasionAt(sql, venue);
  for (const personId of personIds) {
    await touchPerson(sql, personId);
    const day = (await findUnfiledDay(sql, personId, occasion)) ?? occasion.day;
    await recordMeeting(sql, personId, { ...occasion, day });
    if (countsAsVisit) await logVisit(sql, personId, day);
  }
}

/** Who of these people already has the meeting that `meetAt` would record, and who is in the circle. */
export async function describeCandidates(
  sql: Sql,
  personIds: string[],
  venue: Venue,
): Promise<{ id: string; isIn: boolean; inCircle: boolean }[]> {
  const isThere =
    venue.kind === 'gathering' ? 'gatheringId = ?2 AND ?3 NOT NULL' : 'placeId = ?2 AND day = ?3';
  const rows = await sql.all<{ id: string; isIn: number; inCircle: number }>(
    `SELECT id, inCircle, EXISTS (SELECT 1 FROM meeting WHERE personId = person.id AND ${isThere}) AS isIn
     FROM person WHERE id IN (SELECT value FROM json_each(?1))`,
    JSON.stringify(personIds),
    venue.id,
    sql.today,
  );
  return rows.map(({ id, isIn, inCircle }) => ({ id, isIn: Boolean(isIn), inCircle: Boolean(inCircle) }));
}

/** Takes links off meetings. One that is left with none stays only if it really happened at that time. */
async function unlink(
  sql: Sql,
  before: MeetingsBefore,
  change: (row: Meeting) => Partial<Meeting>,
): Promise<void> {
  for (const row of before) {
    const { gatheringId, placeId, isTimed } = { ...row, ...change(row) };
    if (gatheringId || placeId || isTimed) {
      await sql.run(
        'UPDATE meeting SET gatheringId = ?, placeId = ? WHERE seq = ?',
        gatheringId,
        placeId,
        row.seq,
      );
    } else await sql.run('DELETE FROM meeting WHERE seq = ?', row.seq);
  }
}

/** The gathering's own place goes with it. A place that was picked as well stays. */
export function unlinkFromGathering(
  sql: Sql,
  meetings: MeetingsBefore,
  gathering: Pick<Gathering, 'placeId'>,
): Promise<void> {
  return unlink(sql, meetings, ({ placeId }) => ({
    gatheringId: null,
    placeId: placeId === gathering.placeId ? null : placeId,
  }));
}

export async function takeOut(
  sql: Sql,
  personId: string,
  { kind, id }: Omit<Venue, 'name'>,
): Promise<MeetingsBefore> {
  await touchPerson(sql, personId);
  const query = `SELECT * FROM meeting WHERE personId = ? AND ${kind === 'place' ? 'placeId' : 'gatheringId'} = ?`;
  const before: MeetingsBefore = await sql.all(query, personId, id);
  if (kind === 'place') await unlink(sql, before, () => ({ placeId: null }));
  else
    await unlinkFromGathering(
      sql,
      before,
      await mustFind(sql, kind, 'SELECT placeId FROM gathering WHERE id = ?', id),
    );
  return before;
}

/** Gives each meeting the day that `dayFor` gives for its own. */
export async function redate(
  sql: Sql,
  meetings: MeetingsBefore,
  dayFor: (day: CalendarDate) => CalendarDate,
): Promise<void> {
  for (const { seq, day, metAt } of meetings) {
    const moved = dayFor(day ?? dayOf(metAt));
    if (day === null || moved === day) continue;
    await sql.run(
      'UPDATE meeting SET day = ?, metAt = ?, isTimed = 0 WHERE seq = ?',
      moved,
      middayOf(moved),
      seq,
    );
  }
}

/** False once a person, gathering or place of theirs has been deleted. */
export async function canRestoreMeetings(sql: Sql, before: MeetingsBefore): Promise<boolean> {
  const isGone = (table: string): string =>
    `(value ->> '${table}Id' NOT NULL AND NOT EXISTS (SELECT 1 FROM ${table} WHERE ${table}.id = value ->> '${table}Id'))`;
  const query = `SELECT 1 FROM json_each(?) WHERE ${['person', 'gathering', 'place'].map(isGone).join(' OR ')}`;
  return (await sql.first(query, JSON.stringify(before))) === null;
}

export async function restoreMeetings(sql: Sql, before: MeetingsBefore): Promise<void> {
  if (!(await canRestoreMeetings(sql, before)))
    throw new Refusal('Part of that has been deleted since, so it can’t be undone.');
  await insertAll(sql, 'meeting', before, 'REPLACE');
}
