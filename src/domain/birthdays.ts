import { format } from 'date-fns/format';
import { getDaysInMonth } from 'date-fns/getDaysInMonth';
import { parseISO } from 'date-fns/parseISO';
import { dayOf, daysBetween } from './calendar';
import type { BirthdayFields, CalendarDate } from './model';

const LEAP_YEAR = 2000;
const EARLIEST_YEAR = 1900;
const SOON_DAYS = 14;

const monthLength = (year: number, month: number): number => getDaysInMonth(new Date(year, month - 1));

export function monthName(month: number): string {
  return format(new Date(LEAP_YEAR, month - 1), 'MMMM');
}

/** Why these fields are no one's birthday. With no `today`, a date in the future passes. */
export function birthdayProblem(fields: BirthdayFields, today?: CalendarDate): string | undefined {
  const { birthdayMonth: month, birthdayDay: day, birthdayYear: year } = fields;
  if (month === null && day === null && year === null) return undefined;
  if (month === null || day === null) return 'A birthday needs both a day and a month.';
  if (!Number.isInteger(month) || month < 1 || month > 12) return 'Choose a month.';
  if (year !== null && !(Number.isInteger(year) && year >= EARLIEST_YEAR && year <= 9999)) {
    return `Enter a four-digit year from ${EARLIEST_YEAR}, or leave it empty.`;
  }
  const length = monthLength(year ?? LEAP_YEAR, month);
  if (!Number.isInteger(day) || day < 1 || day > length) {
    return `${monthName(month)}${year === null ? '' : ` ${year}`} has days 1 to ${length}.`;
  }
  const isFuture = year !== null && today !== undefined && dayOf(new Date(year, month - 1, day)) > today;
  return isFuture ? 'That birthday is in the future.' : undefined;
}

/** The first birthday on or after `from`. 29 February falls on the 28th in other years. */
export function nextBirthday(fields: BirthdayFields, from: CalendarDate): CalendarDate | null {
  const { birthdayMonth: month, birthdayDay: day } = fields;
  if (month === null || day === null) return null;
  const inYear = (year: number): CalendarDate =>
    dayOf(new Date(year, month - 1, Math.min(day, monthLength(year, month))));
  const year = Number(from.slice(0, 4));
  return inYear(year) >= from ? inYear(year) : inYear(year + 1);
}

/** The next birthday, if it is within two weeks. */
export function comingBirthday(fields: BirthdayFields, today: CalendarDate): CalendarDate | null {
  const next = nextBirthday(fields, today);
  return next !== null && daysBetween(today, next) <= SOON_DAYS ? next : null;
}

/** "Today", "Tomorrow", or "Tue 12 Jan". */
export function showComingDay(day: CalendarDate, today: CalendarDate): string {
  return ['Today', 'Tomorrow'][daysBetween(today, day)] ?? format(parseISO(day), 'EEE d MMM');
}

export function showBirthday({ birthdayMonth, birthdayDay, birthdayYear }: BirthdayFields): string | null {
  if (birthdayMonth === null) return null;
  return `${birthdayDay} ${monthName(birthdayMonth)} ${birthdayYear ?? ''}`.trim();
}

export function showNextBirthday(fields: BirthdayFields, today: CalendarDate): string | null {
  const next = nextBirthday(fields, today);
  if (next === null) return null;
  return `Birthday ${next === today ? 'today' : `${Number(next.slice(8))} ${monthName(Number(next.slice(5, 7)))}`}`;
}
