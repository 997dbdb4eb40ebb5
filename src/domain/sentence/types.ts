import type { BirthdayFields, CalendarDate, Named } from '../model';

/** What the notebook holds, newest first. Keep the same arrays between calls: they are indexed once. */
export interface Known {
  today: CalendarDate;
  region: string | null;
  places: Named[];
  gatherings: Named[];
}

/** A sure fact is set, and any other is offered. A place with no id is not in the notebook yet. */
export type Fact = { isSure: boolean } & (
  | { kind: 'place'; id: string | null; name: string }
  | { kind: 'gathering'; id: string; name: string }
  | { kind: 'phone'; phone: string }
  | ({ kind: 'birthday' } & BirthdayFields)
  | { kind: 'day'; day: CalendarDate }
  | { kind: 'pair'; names: [string, string] }
);

export interface Understanding {
  name: string;
  detail: string;
  /** The sentence as tappable words, with their punctuation. */
  words: string[];
  /** Which words are the name. With none, `name` is the whole sentence, or "?" if the speaker lacks it. */
  nameAt: number[];
}
