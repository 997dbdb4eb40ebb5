import { nextBirthday } from './birthdays';
import { atHour, dayOf, daysBetween, shiftDay } from './calendar';
import { dueOn } from './circle';
import type { CalendarDate, CircleMember, Timestamp } from './model';

export interface Reminder {
  /** The same at every planning, so planning again replaces a reminder and never repeats it. */
  id: string;
  at: Timestamp;
  title: string;
  body: string;
  /** Whose page it opens; null opens Circle. */
  personId: string | null;
}

/** When each reminder of a plan goes off, by id. */
export type Timetable = Record<string, Timestamp>;

/** iOS keeps 64. */
const MAX_PENDING = 60;
const NAMES_PER_DAY = 3;
const BIRTHDAY_LEAD_DAYS = 7;
const SOON_DAYS = 14;
const ASSURED_DUE_DAYS = 7;
const ROTATION_START = '2000-01-01';

function dueReminders(members: CircleMember[], today: CalendarDate, hour: number): Reminder[] {
  const dated = members.map((member) => ({ name: member.name, due: dueOn(member) }));
  const earliest = dated.map(({ due }) => due).sort()[0];
  if (earliest === undefined) return [];
  return Array.from({ length: MAX_PENDING + 1 }, (_, offset) => {
    const day = shiftDay(earliest > today ? earliest : today, offset);
    const due = dated.filter((member) => member.due <= day);
    const first =
      due.length > NAMES_PER_DAY ? (daysBetween(ROTATION_START, day) * NAMES_PER_DAY) % due.length : 0;
    const names = [...due.slice(first), ...due.slice(0, first)]
      .slice(0, NAMES_PER_DAY)
      .map(({ name }) => name);
    return {
      id: `due-${day}`,
      at: atHour(day, hour).toISOString(),
      title: 'Your circle',
      body: `A few friends you might reach out to: ${names.join(', ')}`.replace(/\.?$/, '.'),
      personId: null,
    };
  });
}

/** The next notice a week ahead of this member's birthday, and the next on the day. */
function birthdayReminders(member: CircleMember, now: Date, hour: number): Reminder[] {
  const firstDay = shiftDay(dayOf(now), atHour(dayOf(now), hour) > now ? 0 : 1);
  return [BIRTHDAY_LEAD_DAYS, 0].flatMap((lead) => {
    const birthday = nextBirthday(member, shiftDay(firstDay, lead));
    if (birthday === null) return [];
    const day = shiftDay(birthday, -lead);
    return {
      id: `birthday-${member.id}-${day}`,
      at: atHour(day, hour).toISOString(),
      title: 'Birthday',
      body: `${member.name}’s birthday is ${lead === 0 ? 'today' : 'in a week'}.`,
      personId: member.id,
    };
  });
}

/**
 * Every notification to have pending, and the timetable to hand to the next planning. That keeps
 * what has gone off today, so moving the hour or the time zone does not send it again.
 */
export function planReminders(
  members: CircleMember[],
  now: Date,
  hour: number,
  previous: Timetable = {},
): { reminders: Reminder[]; timetable: Timetable } {
  const today = dayOf(now);
  const sent = Object.fromEntries(
    Object.entries(previous).filter(([id, at]) => new Date(at) <= now && id.endsWith(today)),
  );
  const upcoming = (reminders: Reminder[]): Reminder[] =>
    reminders
      .filter(({ id, at }) => new Date(at) > now && !(id in sent))
      .sort((a, b) => Date.parse(a.at) - Date.parse(b.at));
  const due = upcoming(dueReminders(members, today, hour));
  const birthdays = upcoming(members.flatMap((member) => birthdayReminders(member, now, hour)));

  // Birthdays come first, except that a year of them leaves a week of due reminders.
  const soonEnds = atHour(shiftDay(today, SOON_DAYS + 1), 0).toISOString();
  const byPriority = [
    ...birthdays.filter(({ at }) => at < soonEnds),
    ...due.slice(0, ASSURED_DUE_DAYS),
    ...birthdays.filter(({ at }) => at >= soonEnds),
    ...due.slice(ASSURED_DUE_DAYS),
  ];
  const reminders = upcoming(byPriority.slice(0, MAX_PENDING));
  return {
    reminders,
    timetable: { ...sent, ...Object.fromEntries(reminders.map(({ id, at }) => [id, at])) },
  };
}
