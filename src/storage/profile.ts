import type { Friend } from '@/domain/circle';
import type { CalendarDate, Connect, Detail, GiftIdea, Named, Person } from '@/domain/model';
import { toTimeline, type Encounter, type History, type TimelineEntry } from '@/domain/timeline';
import type { Sql } from './database';
import { getFriend, latestConnect } from './friends';
import { listJottings } from './jottings';
import type { Venue } from './meetings';
import { getPerson } from './people';
import { listTags } from './tags';

/** A person's page shows this many of each list. One more is read, to tell whether there are others. */
export const ON_PAGE = 8;
const NOTE_OPENING = 200;
const NO_LIMIT = -1;

/** A person and the newest few of each of their lists. */
export interface Profile extends Person, History {
  /** The first detail, then the newest, in the order written. */
  details: Detail[];
  gifts: GiftIdea[];
  tags: string[];
  places: Named[];
  gatherings: Named[];
  firstEncounter: Encounter | null;
  lastStuck: Connect | null;
  friend: Friend | null;
}

async function listEncounters(
  sql: Sql,
  personId: string,
  order: 'ASC' | 'DESC',
  limit: number,
): Promise<Encounter[]> {
  const rows = await sql.all<{ day: CalendarDate; id: string | null; name: string; places: string }>(
    `SELECT day, gathering.id, gathering.name,
       json_group_array(DISTINCT json_object('id', place.id, 'name', place.name)) FILTER (WHERE place.id NOT NULL) AS places
     FROM meeting LEFT JOIN gathering ON gathering.id = gatheringId LEFT JOIN place ON place.id = meeting.placeId
     WHERE personId = ?1 AND day IN (
       SELECT DISTINCT day FROM meeting WHERE personId = ?1 AND day NOT NULL ORDER BY metAt ${order} LIMIT ?2)
     GROUP BY day, gatheringId ORDER BY day ${order}, min(metAt) ${order}`,
    personId,
    limit,
  );
  const encounters = rows.map(({ day, id, name, places }) => ({
    day,
    gathering: id === null ? null : { id, name },
    places: JSON.parse(places) as Named[],
  }));
  // A meeting that is filed nowhere adds nothing to a day at a gathering.
  const gatheringDays = new Set(encounters.flatMap(({ day, gathering }) => (gathering ? day : [])));
  return encounters
    .filter(({ day, gathering, places }) => gathering || places.length > 0 || !gatheringDays.has(day))
    .slice(0, limit);
}

async function readHistory(sql: Sql, personId: string, limit: number): Promise<History> {
  const newest = <Row>(columns: string, table: string, order: string): Promise<Row[]> =>
    sql.all(`SELECT ${columns} FROM ${table} WHERE personId = ? ORDER BY ${order} LIMIT ?`, personId, limit);
  return {
    notes: await newest(
      `id, personId, createdAt, substr(body, 1, ${NOTE_OPENING}) AS body`,
      'note',
      'seq DESC',
    ),
    connects: await newest('id, type, occurredOn, stuck', 'connect', 'occurredOn DESC, rowid DESC'),
    encounters: await listEncounters(sql, personId, 'DESC', limit),
  };
}

export async function listTimeline(sql: Sql, personId: string, limit: number): Promise<TimelineEntry[]> {
  return toTimeline(await readHistory(sql, personId, limit), limit);
}

/** The places or the gatherings that a person is filed under, by their latest meeting there. */
export function listVenues(sql: Sql, kind: Venue['kind'], personId: string, limit: number): Promise<Named[]> {
  return sql.all(
    `SELECT id, name FROM ${kind} JOIN (
       SELECT ${kind}Id AS id, max(metAt) AS latest FROM meeting WHERE personId = ? AND ${kind}Id NOT NULL
       GROUP BY +${kind}Id ORDER BY latest DESC LIMIT ?) USING (id) ORDER BY latest DESC`,
    personId,
    limit,
  );
}

/** The screen passes `today`, so that it reads again at midnight. */
export async function getProfile(
  sql: Sql,
  id: string,
  today: CalendarDate = sql.today,
): Promise<Profile | null> {
  const person = await getPerson(sql, id);
  if (!person) return null;
  const limit = ON_PAGE + 1;
  const first = await sql.all<Detail>(
    'SELECT id, text FROM detail WHERE personId = ? ORDER BY rowid LIMIT 1',
    id,
  );
  const later = (await listJottings(sql, 'detail', id, limit)).filter((detail) => detail.id !== first[0]?.id);
  return {
    ...person,
    ...(await readHistory(sql, id, limit)),
    details: [...first, ...later.reverse()],
    gifts: ((await listJottings(sql, 'giftIdea', id, limit)) as GiftIdea[]).reverse(),
    tags: (await listTags(sql, id, limit)).reverse(),
    places: await listVenues(sql, 'place', id, limit),
    gatherings: await listVenues(sql, 'gathering', id, limit),
    firstEncounter: (await listEncounters(sql, id, 'ASC', 1))[0] ?? null,
    lastStuck: await sql.first(latestConnect('id, type, occurredOn, stuck', '?2', "stuck <> ''"), today, id),
    friend: person.inCircle ? await getFriend(sql, id, today) : null,
  };
}

export type Editable = Person & Pick<Profile, 'tags' | 'places'>;

/** With every tag and place, since saving Edit takes off those that it does not list. */
export async function getEditable(sql: Sql, id: string): Promise<Editable | null> {
  const person = await getPerson(sql, id);
  return (
    person && {
      ...person,
      tags: (await listTags(sql, id, NO_LIMIT)).reverse(),
      places: (await listVenues(sql, 'place', id, NO_LIMIT)).reverse(),
    }
  );
}
