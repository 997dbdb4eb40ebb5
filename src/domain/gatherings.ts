import { dayOf, daysBetween, shiftDay } from './calendar';
import type { CalendarDate, Gathering } from './model';

const LINGER_MS = 3 * 24 * 60 * 60 * 1000;

/** An active gathering of more than three days was probably left running. */
export function isLingering(gathering: Gathering, now: Date): boolean {
  return gathering.endedAt === null && now.getTime() - Date.parse(gathering.startedAt) > LINGER_MS;
}

export interface Days {
  firstDay: CalendarDate;
  /** Null while the gathering is active. */
  lastDay: CalendarDate | null;
}

export function daysOf({ startedAt, endedAt }: Pick<Gathering, 'startedAt' | 'endedAt'>): Days {
  return { firstDay: dayOf(startedAt), lastDay: endedAt && dayOf(endedAt) };
}

/** The day of a meeting noted on `day`: that day, or the last of a gathering that had ended by then. */
export function meetingDay(day: CalendarDate, gathering: Pick<Gathering, 'endedAt'> | null): CalendarDate {
  const lastDay = gathering?.endedAt ? dayOf(gathering.endedAt) : day;
  return lastDay < day ? lastDay : day;
}

/** Where a meeting goes when its gathering's dates change: along with both, or else to the nearer one. */
export function followDays(day: CalendarDate, before: Days, after: Days): CalendarDate {
  const shift = daysBetween(before.firstDay, after.firstDay);
  const movesWhole = before.lastDay !== null && shiftDay(before.lastDay, shift) === after.lastDay;
  const moved = movesWhole ? shiftDay(day, shift) : day;
  if (shift !== 0 && moved < after.firstDay) return after.firstDay;
  return after.lastDay !== null && moved > after.lastDay ? after.lastDay : moved;
}

export function daysProblem({ firstDay, lastDay }: Days, today: CalendarDate): string | undefined {
  if (![firstDay, lastDay ?? today].every((day) => /^[12]\d{3}-\d\d-\d\d$/.test(day)))
    return 'Choose a date.';
  if (firstDay > today || (lastDay ?? today) > today) return 'Choose today or an earlier day.';
  return lastDay !== null && lastDay < firstDay ? 'A gathering can’t end before it starts.' : undefined;
}

/** A gathering can have one day on which no one new is met. */
const LONGEST_LULL_DAYS = 2;

/** The likely last day of a gathering that was left running, or null if it seems to be ending on time. */
export function likelyLastDay(
  firstDay: CalendarDate,
  meetingDays: CalendarDate[],
  today: CalendarDate,
): CalendarDate | null {
  const lastDay = [...meetingDays]
    .sort()
    .reduce(
      (last, day) => (day > last && daysBetween(last, day) <= LONGEST_LULL_DAYS ? day : last),
      firstDay,
    );
  return daysBetween(lastDay, today) > 1 ? lastDay : null;
}
