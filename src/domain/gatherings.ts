import { dayOf, showDate } from './calendar';
import type { Gathering } from './model';

const LINGER_MS = 3 * 24 * 60 * 60 * 1000;

/** An active gathering of more than three days was probably left running. */
export function isLingering(gathering: Gathering, now: Date): boolean {
  return gathering.endedAt === null && now.getTime() - Date.parse(gathering.startedAt) > LINGER_MS;
}

export function showGatheringDates({ startedAt, endedAt }: Gathering): string {
  if (endedAt === null) return `Since ${showDate(startedAt)}`;
  if (dayOf(startedAt) === dayOf(endedAt)) return showDate(startedAt);
  return `${showDate(startedAt)} to ${showDate(endedAt)}`;
}
