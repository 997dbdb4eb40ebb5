import { joinedAsOf, lastReset, type Friend } from '@/domain/circle';
import type { CalendarDate, Connect } from '@/domain/model';
import type { Sql } from './database';
import { PERSON_SUMMARY } from './fragments';

/** The newest of a person's connects that is not dated after today, which is `?1`. */
export const latestConnect = (columns: string, personId: string, condition: string): string =>
  `SELECT ${columns} FROM connect WHERE personId = ${personId} AND occurredOn <= ?1 AND ${condition}
   ORDER BY occurredOn DESC, rowid DESC LIMIT 1`;

const FRIENDS = `SELECT ${PERSON_SUMMARY}, rhythmDays, addedToCircleAt, lastConnectAt,
    birthdayMonth, birthdayDay, birthdayYear,
    (${latestConnect('stuck', 'person.id', "stuck <> ''")}) AS stuck,
    (${latestConnect('occurredOn', 'person.id', "type = 'message'")}) AS messagedOn,
    (SELECT text FROM giftIdea WHERE personId = person.id AND NOT done ORDER BY rowid DESC LIMIT 1) AS gift
  FROM person WHERE inCircle = 1`;

/** The stored `lastConnectAt` knows no clock. A connect dated in the future counts only from its day. */
async function asOf(sql: Sql, friend: Friend, today: CalendarDate): Promise<Friend> {
  const query = 'SELECT type, occurredOn FROM connect WHERE personId = ? AND occurredOn <= ?';
  const isAhead = (friend.lastConnectAt ?? '') > today;
  return {
    ...friend,
    addedToCircleAt: joinedAsOf(friend, today),
    lastConnectAt: isAhead
      ? lastReset(await sql.all<Connect>(query, friend.id, today))
      : friend.lastConnectAt,
  };
}

/** A screen passes `today`, so that it reads again at midnight. */
export async function listCircle(sql: Sql, today: CalendarDate = sql.today): Promise<Friend[]> {
  const friends = [];
  for (const friend of await sql.all<Friend>(`${FRIENDS} ORDER BY seq`, today))
    friends.push(await asOf(sql, friend, today));
  return friends;
}

export async function getFriend(sql: Sql, id: string, today: CalendarDate): Promise<Friend | null> {
  const friend = await sql.first<Friend>(`${FRIENDS} AND id = ?2`, today, id);
  return friend && asOf(sql, friend, today);
}
