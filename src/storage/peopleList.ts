import { dayOf } from '@/domain/calendar';
import type { CalendarDate, PersonSummary, Timestamp } from '@/domain/model';
import type { Sql } from './database';
import { PERSON_SUMMARY } from './fragments';

export interface ListedPerson extends PersonSummary {
  /** Rises with each person added. */
  seq: number;
  /** The day on which they were first met, or else added. */
  day: CalendarDate;
  /** The gathering of that day, or else its place. */
  venue: string | null;
}

type Stored = Omit<ListedPerson, 'day'> & { day: CalendarDate | null; createdAt: Timestamp };

const FIRST_MEETING = `SELECT seq FROM meeting WHERE personId = person.id AND day IS NOT NULL
  ORDER BY day, gatheringId IS NULL, placeId IS NULL, seq LIMIT 1`;

/** Newest first, from just below the person whose `seq` is `before`. */
export async function listPeople(
  sql: Sql,
  limit: number,
  before: number = Number.MAX_SAFE_INTEGER,
): Promise<ListedPerson[]> {
  const rows = await sql.all<Stored>(
    `SELECT ${PERSON_SUMMARY}, person.seq, person.createdAt, met.day, coalesce(gathering.name, place.name) AS venue
     FROM person LEFT JOIN meeting AS met ON met.seq = (${FIRST_MEETING})
     LEFT JOIN gathering ON gathering.id = met.gatheringId LEFT JOIN place ON place.id = met.placeId
     WHERE person.seq < ? ORDER BY person.seq DESC LIMIT ?`,
    before,
    limit,
  );
  return rows.map(({ createdAt, day, venue, ...person }) => {
    const addedOn = dayOf(createdAt);
    // A meeting after the day they were added was not their first.
    return day !== null && day <= addedOn
      ? { ...person, day, venue }
      : { ...person, day: addedOn, venue: null };
  });
}
