import { z } from 'zod';
import { daysBetween, shiftDay } from './calendar';
import { stuckText } from './limits';
import { CONNECT_TYPES, type CalendarDate, type CircleMember, type Connect, type ConnectType } from './model';

export const CONNECT_WEIGHTS: Record<ConnectType, number> = {
  visit: 1,
  video: 0.75,
  call: 0.6,
  other: 0.5,
  message: 0.3,
};
const RESETTING_WEIGHT = 0.6;
const MESSAGE_PAIR_DAYS = 7;
const COMING_UP_PERCENT = 20;

export const RHYTHMS = [
  { days: 7, label: 'Weekly' },
  { days: 14, label: 'Every two weeks' },
  { days: 30, label: 'Monthly' },
  { days: 91, label: 'Quarterly' },
  { days: 182, label: 'Twice a year' },
  { days: 365, label: 'Yearly' },
] as const;
export const DEFAULT_RHYTHM_DAYS = 30;

const RHYTHM_RANGE = 'Choose a whole number of days from 3 to 730.';
export const rhythmDays = z.int(RHYTHM_RANGE).min(3, RHYTHM_RANGE).max(730, RHYTHM_RANGE);

export type ConnectEntry = Omit<Connect, 'id'>;

export function connectForm(today: CalendarDate): z.ZodType<ConnectEntry, ConnectEntry> {
  return z.object({
    type: z.enum(CONNECT_TYPES),
    occurredOn: z.iso.date('Choose a date.').refine((day) => day <= today, 'Choose today or an earlier day.'),
    stuck: stuckText,
  });
}

export function showRhythm(days: number): string {
  return RHYTHMS.find((rhythm) => rhythm.days === days)?.label ?? `Every ${days} days`;
}

/** The day the rhythm was last reset: by one weighty connect, or by the later of two close messages. */
export function lastReset(history: Pick<Connect, 'type' | 'occurredOn'>[]): CalendarDate | null {
  const messages = history
    .filter(({ type }) => type === 'message')
    .map(({ occurredOn }) => occurredOn)
    .sort();
  const pairs = messages.filter((day, index) => {
    const previous = messages[index - 1];
    return previous !== undefined && daysBetween(previous, day) <= MESSAGE_PAIR_DAYS;
  });
  const weighty = history.filter(({ type }) => CONNECT_WEIGHTS[type] >= RESETTING_WEIGHT);
  return [...pairs, ...weighty.map(({ occurredOn }) => occurredOn)].sort().at(-1) ?? null;
}

type Rhythm = Pick<CircleMember, 'rhythmDays' | 'addedToCircleAt' | 'lastConnectAt'>;

const STATUSES = ['due', 'coming up', 'recent'] as const;
export type CircleStatus = (typeof STATUSES)[number];

export function dueOn(member: Rhythm): CalendarDate {
  return shiftDay(member.lastConnectAt ?? member.addedToCircleAt, member.rhythmDays);
}

export function circleStatus(member: Rhythm, today: CalendarDate): CircleStatus {
  const daysLeft = member.rhythmDays - daysBetween(member.lastConnectAt ?? member.addedToCircleAt, today);
  if (daysLeft <= 0) return 'due';
  return daysLeft * 100 <= member.rhythmDays * COMING_UP_PERCENT ? 'coming up' : 'recent';
}

/** Those due first, then those coming up, each by who has waited longest. */
export function rankCircle<Member extends Rhythm>(
  members: Member[],
  today: CalendarDate,
): (Member & { status: CircleStatus })[] {
  return members
    .map((member) => ({ ...member, status: circleStatus(member, today), due: dueOn(member) }))
    .sort(
      (a, b) =>
        STATUSES.indexOf(a.status) - STATUSES.indexOf(b.status) ||
        Number(a.due > b.due) - Number(a.due < b.due),
    );
}

/**
 * The day of joining that the rhythm counts from. One in the future came from a wrong clock, so a whole
 * rhythm may have passed. Tomorrow is only another time zone.
 */
export function joinedAsOf({ addedToCircleAt, rhythmDays }: Rhythm, today: CalendarDate): CalendarDate {
  return daysBetween(today, addedToCircleAt) > 1 ? shiftDay(today, -rhythmDays) : addedToCircleAt;
}

/** A circle member as the screens show them. */
export interface Friend extends CircleMember {
  detail: string | null;
  /** The last thing that stuck. */
  stuck: string | null;
  messagedOn: CalendarDate | null;
  /** The newest gift idea that is not done. */
  gift: string | null;
}

/** Why a message in the last week has left this friend due, if it has. */
export function explainStillDue(
  friend: Rhythm & Pick<Friend, 'messagedOn'>,
  today: CalendarDate,
): string | null {
  const { messagedOn, lastConnectAt } = friend;
  if (messagedOn === null || messagedOn <= (lastConnectAt ?? '')) return null;
  return circleStatus(friend, today) === 'due' && daysBetween(messagedOn, today) <= MESSAGE_PAIR_DAYS
    ? 'A message is a good start. One more soon, or a call, counts as catching up.'
    : null;
}
