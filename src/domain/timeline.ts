import { dayOf, daysBetween } from './calendar';
import type { CalendarDate, Connect, Named, Note } from './model';

/** A person's meetings of one day at one gathering, or at none. */
export interface Encounter {
  day: CalendarDate;
  gathering: Named | null;
  places: Named[];
}

/** Each list is newest first. A note's body is only its opening. */
export interface History {
  notes: Note[];
  connects: Connect[];
  encounters: Encounter[];
}

export type TimelineEntry = { id: string; day: CalendarDate } & (
  | { kind: 'note'; note: Note }
  | { kind: 'connect'; connect: Connect }
  | { kind: 'encounter'; encounter: Encounter }
);

/** The newest entries of all three kinds. Each list must hold its own newest `limit`. */
export function toTimeline({ notes, connects, encounters }: History, limit: number): TimelineEntry[] {
  const entries: TimelineEntry[] = [
    ...notes.map((note) => ({
      kind: 'note' as const,
      id: `note ${note.id}`,
      day: dayOf(note.createdAt),
      note,
    })),
    ...connects.map((connect) => ({
      kind: 'connect' as const,
      id: `connect ${connect.id}`,
      day: connect.occurredOn,
      connect,
    })),
    ...encounters.map((encounter) => ({
      kind: 'encounter' as const,
      id: `${encounter.day} ${encounter.gathering?.id}`,
      day: encounter.day,
      encounter,
    })),
  ];
  return entries.sort((a, b) => Number(a.day < b.day) - Number(a.day > b.day)).slice(0, limit);
}

export function periodOf(day: CalendarDate, today: CalendarDate): string {
  const daysAgo = daysBetween(day, today);
  if (daysAgo < 0) return 'Dated in the future';
  if (daysAgo === 0) return 'Today';
  return daysAgo < 7 ? 'This week' : 'Earlier';
}
