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

export interface ReminderChoices {
  hour: number;
  wantsDue: boolean;
  wantsBirthdays: boolean;
}

export interface ReminderPlan {
  /** Those still to come. */
  reminders: Reminder[];
  /** Today's, past their time and still true. Android delivers late, so these must not be cancelled. */
  underWay: string[];
  /** For the next planning, so that moving the hour or the time zone does not send today's again. */
  timetable: Timetable;
}

/** iOS keeps 64. */
const MAX_PENDING = 60;
const NAMES_PER_DAY = 3;
const BIRTHDAY_LEAD_DAYS = 7;
const SOON_DAYS = 14;
const ROTATION_START = '2000-01-01';

const every = (step: number, from: number, to: number): number[] =>
  Array.from({ length: (to - from) / step + 1 }, (_, index) => from + index * step);

/** Days after the first due reminder. These reach past a year, however many birthdays there are. */
const ASSURED_DUE_DAYS = [...every(1, 0, 6), 14, ...every(60, 30, 390)];
/** These take the slots that birthdays leave. */
const FURTHER_DUE_DAYS = [...every(1, 7, 22), ...every(10, 30, 390)].filter(
  (day) => !ASSURED_DUE_DAYS.includes(day),
);

const byTime = (a: Reminder, b: Reminder): number => Date.parse(a.at) - Date.parse(b.at);

/** One for each offset from the first day, `from` or later, on which someone is due. */
function dueReminders(
  members: CircleMember[],
  from: CalendarDate,
  offsets: number[],
  hour: number,
): Reminder[] {
  const dated = members.map((member) => ({ name: member.name, due: dueOn(member) }));
  const earliest = dated.map(({ due }) => due).sort()[0];
  if (earliest === undefined) return [];
  const firstDay = earliest > from ? earliest : from;
  const firstTurn = daysBetween(ROTATION_START, firstDay);
  return [...offsets]
    .sort((a, b) => a - b)
    .map((offset, turn) => {
      const day = shiftDay(firstDay, offset);
      const due = dated.filter((member) => member.due <= day);
      const first = due.length > NAMES_PER_DAY ? ((firstTurn + turn) * NAMES_PER_DAY) % due.length : 0;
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

/** The first notice, `from` or later, a week ahead of this member's birthday, and the first on the day. */
function birthdayReminders(member: CircleMember, from: CalendarDate, hour: number): Reminder[] {
  return [BIRTHDAY_LEAD_DAYS, 0].flatMap((lead) => {
    const birthday = nextBirthday(member, shiftDay(from, lead));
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

/** Every notification to have pending. `previous` is the last plan's timetable. */
export function planReminders(
  members: CircleMember[],
  now: Date,
  { hour, wantsDue, wantsBirthdays }: ReminderChoices,
  previous: Timetable = {},
): ReminderPlan {
  const due = (from: CalendarDate, offsets: number[]): Reminder[] =>
    wantsDue ? dueReminders(members, from, offsets, hour) : [];
  const birthdays = (from: CalendarDate): Reminder[] =>
    wantsBirthdays ? members.flatMap((member) => birthdayReminders(member, from, hour)) : [];

  const today = dayOf(now);
  const sent = Object.fromEntries(
    Object.entries(previous).filter(([id, at]) => new Date(at) <= now && id.endsWith(today)),
  );
  const underWay = [...due(today, [0]), ...birthdays(today)].map(({ id }) => id).filter((id) => id in sent);
  const isUnsent = ({ id }: Reminder): boolean => !(id in sent);
  const from = atHour(today, hour) > now ? today : shiftDay(today, 1);

  // The slots go to coming birthdays, the assured due days, later birthdays and further due days, in that order.
  const slots = MAX_PENDING - underWay.length;
  const notices = birthdays(from).filter(isUnsent).sort(byTime);
  const soonEnds = atHour(shiftDay(today, SOON_DAYS + 1), 0).toISOString();
  const soon = notices.filter(({ at }) => at < soonEnds).length;
  const kept = notices.slice(
    0,
    Math.min(slots, Math.max(soon, slots - (wantsDue ? ASSURED_DUE_DAYS.length : 0))),
  );
  const dueDays = [...ASSURED_DUE_DAYS, ...FURTHER_DUE_DAYS].slice(0, Math.max(0, slots - kept.length));

  const reminders = [...kept, ...due(from, dueDays).filter(isUnsent)].sort(byTime);
  return {
    reminders,
    underWay,
    timetable: { ...sent, ...Object.fromEntries(reminders.map(({ id, at }) => [id, at])) },
  };
}
