import { getISODay } from 'date-fns/getISODay';
import { birthdayProblem } from '../birthdays';
import { atHour, dayOf, shiftDay } from '../calendar';
import type { BirthdayFields, CalendarDate } from '../model';
import { NUMBERS, WEEKDAYS } from './grammarWords';
import { isAboutMeeting } from './meeting';
import { isSomeoneElses } from './ownership';
import type { Reading } from './reading';
import { readDate, type SpokenDate } from './spokenDate';
import { covers, keysOf, tokenAt, type Span, type Token } from './tokens';
import type { Fact, Known } from './types';

const NOON = 12;
const MOST_DAYS = 3;
const BIRTHDAY_WORD = /^(?:birthday|bday|b-day|born|birth|dob|turns)(?:'s)?$/;
const BEFORE_DATE = /^(?:is|was|on|falls|it's|this|next)$/;
// prettier-ignore
const NEAR_DAYS = new Map([['yesterday', -1], ['today', 0], ['tomorrow', 1]]);

/** From 0 to 6, or nothing when the word is no weekday. */
function daysSince(weekday: string, today: CalendarDate): number | undefined {
  if (!WEEKDAYS.has(weekday)) return undefined;
  return (getISODay(atHour(today, NOON)) + 6 - [...WEEKDAYS].indexOf(weekday)) % 7;
}

function toBirthday({ month, day, year }: SpokenDate): BirthdayFields {
  return { birthdayMonth: month, birthdayDay: day, birthdayYear: year };
}

function readNearDay(key: string, today: CalendarDate): SpokenDate | undefined {
  const since = daysSince(key, today);
  const offset = since === undefined ? NEAR_DAYS.get(key) : (7 - since) % 7;
  if (offset === undefined) return undefined;
  const date = atHour(shiftDay(today, offset), NOON);
  return { month: date.getMonth() + 1, day: date.getDate(), year: null };
}

export function findBirthday(tokens: Token[], name: Span | undefined, known: Known): Fact[] {
  for (const [cue, { key }] of tokens.entries()) {
    if (!BIRTHDAY_WORD.test(key) || isSomeoneElses(tokens, name, cue)) continue;
    const before = keysOf(tokens, cue - 2, cue);
    // "Met her at Sam's birthday yesterday" is a party, and "her son was born" is not her.
    if (/\b(?:at \S+|(?:son|daughter|baby|twins|kid)(?: was| were)?)$/.test(before)) continue;
    // The date may follow a place or an age: "born in Leeds on", "turns 40 on".
    let from = cue + (tokenAt(tokens, cue + 1).key === 'in' ? 3 : key === 'turns' ? 2 : 1);
    while (BEFORE_DATE.test(tokenAt(tokens, from).key)) from++;
    const said = tokenAt(tokens, from).key;
    const isWeekday = WEEKDAYS.has(said);
    const exact = readDate(tokens, isWeekday ? from + 1 : from, known.region);
    const isPastWeekday = isWeekday && /\bwas\b|born/.test(keysOf(tokens, cue - 2, from));
    const date = exact ?? (isPastWeekday ? undefined : readNearDay(said, known.today));
    if (!date || (key === 'turns' && !exact) || birthdayProblem(toBirthday(date), known.today)) continue;
    // "On Friday" may mean the one after next.
    return [{ kind: 'birthday', ...toBirthday(date), isSure: exact !== undefined || !isWeekday }];
  }
  return [];
}

function readDaysAgo(tokens: Token[], at: number, today: CalendarDate): number | undefined {
  const { key } = tokenAt(tokens, at);
  const previous = tokenAt(tokens, at - 1).key;
  if (key === 'yesterday') return keysOf(tokens, at - 2, at) === 'day before' ? 2 : 1;
  if (key === 'night') return previous === 'last' ? 1 : undefined;
  if (key === 'ago' && /^(?:day|night|week)s?$/.test(previous)) {
    const said = keysOf(tokens, at - 3, at - 1).endsWith('couple of') ? 'two' : tokenAt(tokens, at - 2).key;
    const count = said === 'a' ? 1 : (NUMBERS.get(said) ?? Number(/^\d\d?$/.exec(said)?.[0] ?? 0));
    return count * (previous.startsWith('week') ? 7 : 1);
  }
  if (/^(?:every|next|this|the|my|a|from|until|since)$/.test(previous)) return undefined;
  const since = daysSince(key, today);
  return since === 0 && previous === 'last' ? 7 : since;
}

function readPastDay(tokens: Token[], at: number, { today, region }: Known): CalendarDate | undefined {
  const date = tokenAt(tokens, at).key === 'on' ? readDate(tokens, at + 1, region) : undefined;
  if (!date) {
    const ago = readDaysAgo(tokens, at, today);
    return ago ? shiftDay(today, -ago) : undefined;
  }
  const thisYear = Number(today.slice(0, 4));
  const year = (date.year === null ? [thisYear, thisYear - 1] : [date.year]).find(
    (candidate) => !birthdayProblem(toBirthday({ ...date, year: candidate }), today),
  );
  const day = year === undefined ? today : dayOf(new Date(year, date.month - 1, date.day));
  return day < today ? day : undefined;
}

/** The day of the meeting. "Yesterday" said of something else is only offered. */
export function findDay(reading: Reading, name: Span | undefined, known: Known): Fact[] {
  const { tokens, mentions } = reading;
  const spans = name ? [name, ...mentions] : mentions;
  const days: { at: number; day: CalendarDate }[] = [];
  for (let at = 0; at < tokens.length && days.length < MOST_DAYS; at++) {
    const day = readPastDay(tokens, at, known);
    if (!day || spans.some((span) => covers(span, at))) continue;
    if (!/birthday (?:is|was)/.test(keysOf(tokens, at - 3, at))) days.push({ at, day });
  }
  const sure = days.find(({ at }) => isAboutMeeting(reading, name, at));
  const found = sure ?? days.find(({ at }) => /^(?:yesterday|night)$/.test(tokenAt(tokens, at).key));
  return found ? [{ kind: 'day', day: found.day, isSure: found === sure }] : [];
}
