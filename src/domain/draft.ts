import { daysOf, meetingDay } from './gatherings';
import type { BirthdayFields, CalendarDate, Gathering, Named, PlaceChoice, Timestamp, Words } from './model';
import { fold, tidyLine, uniqueKey } from './text';

/** Something that a capture files besides its words. Each is a chip in the sheet. */
export type Fact =
  | ({ kind: 'gathering' } & Gathering)
  | ({ kind: 'place' } & PlaceChoice)
  | { kind: 'day'; day: CalendarDate }
  | { kind: 'phone'; phone: string }
  | ({ kind: 'birthday' } & BirthdayFields)
  | { kind: 'pair'; names: [string, string] }
  | { kind: 'visit' };

export type FactOf<Kind extends Fact['kind']> = Extract<Fact, { kind: Kind }>;

/** What capture needs to know of someone who is already in the notebook. */
export interface KnownPerson extends Named {
  inCircle: boolean;
  hasPhone: boolean;
  hasBirthday: boolean;
}

/** A sentence that was split, so that the user can split it otherwise. */
export interface Heard {
  sentence: string;
  words: string[];
  /** Which of the words are the name. */
  nameAt: number[];
  /** The part of the detail that came from it. */
  detail: string;
}

/** A whole capture that is not saved yet. */
export interface Draft extends Words {
  id: string;
  begunOn: CalendarDate;
  /** `typed` is what Name held before they were chosen. */
  metAgain: (KnownPerson & { typed: string }) | null;
  /** Facts from where the sheet was opened, from speech and from taps. A later one wins. */
  preset: Fact[];
  said: Fact[];
  chosen: Fact[];
  /** The keys of the facts that were taken off. */
  leftOut: string[];
  heard: Heard | null;
  /** Given back by Undo and not changed since. It is not stored, so closing leaves nothing. */
  isUndone: boolean;
}

/** All that Undo needs to reverse one capture. */
export interface Receipt {
  draft: Draft;
  people: Named[];
  savedAt: Timestamp;
  /** What a person who was met again had on file. Null for new people. */
  before: (BirthdayFields & { phone: string | null; updatedAt: Timestamp }) | null;
  detailIds: string[];
  meetings: number[];
  newPlaceIds: string[];
  connectId: string | null;
}

export function blankDraft(id: string, begunOn: CalendarDate, preset: Fact[]): Draft {
  const nothing = { name: '', detail: '', metAgain: null, heard: null, isUndone: false };
  return { ...nothing, id, begunOn, preset, said: [], chosen: [], leftOut: [] };
}

export const hasWords = ({ name, detail }: Words): boolean => tidyLine(name + detail) !== '';

export function keyOf(fact: Fact): string {
  switch (fact.kind) {
    case 'gathering':
    case 'place':
      return `${fact.kind} ${fact.id ?? uniqueKey(fact.name)}`;
    case 'day':
      return `day ${fact.day}`;
    case 'phone':
      return `phone ${fact.phone}`;
    case 'birthday':
      return `birthday ${fact.birthdayDay} ${fact.birthdayMonth} ${fact.birthdayYear}`;
    default:
      return fact.kind;
  }
}

export function distinct<Item extends Fact>(facts: Item[]): Item[] {
  return [...new Map(facts.map((fact) => [keyOf(fact), fact])).values()];
}

/** All that Save will file. The sheet draws its chips from this, and storage writes this. */
export interface Filing {
  day: CalendarDate;
  gathering: FactOf<'gathering'> | null;
  places: FactOf<'place'>[];
  phone: FactOf<'phone'> | null;
  birthday: FactOf<'birthday'> | null;
  pair: FactOf<'pair'> | null;
  visit: FactOf<'visit'> | null;
}

/** Whether the fact can apply to the person that the draft names now. */
export function fits(fact: Fact, { name, metAgain }: Draft): boolean {
  if (fact.kind === 'visit') return metAgain?.inCircle ?? false;
  if (fact.kind !== 'pair') return true;
  // Once either name is mended in the field, the pair would save the old spelling.
  const typed = ` ${fold(name).replace(/[,&]/g, ' ')} `;
  const words = fact.names.flatMap((each) => fold(each).split(' '));
  const others = typed.split(' ').filter((word) => word !== '' && !words.includes(word));
  return metAgain === null && others.length <= 1 && words.every((word) => typed.includes(` ${word} `));
}

/** Every fact that the draft holds or implies, on or off, the weakest first. */
export function factsOf(draft: Draft): Fact[] {
  const held = [...draft.preset, ...draft.said, ...draft.chosen];
  const gatherings = held.filter((fact) => fact.kind === 'gathering');
  // A gathering's place has a chip of its own, which stays when the gathering's comes off.
  const host = gatherings.filter((fact) => !draft.leftOut.includes(keyOf(fact))).at(-1) ?? gatherings[0];
  const venue: Fact[] = host?.placeId
    ? [{ kind: 'place', id: host.placeId, name: host.placeName ?? '' }]
    : [];
  return [...venue, ...held, { kind: 'visit' as const }].filter((fact) => fits(fact, draft));
}

/** What was said or tapped outranks a preset: another place replaces its place, and an earlier day its gathering. */
function overruledIn({ preset, said, chosen, leftOut }: Draft): string[] {
  const heard = said.filter((fact) => !leftOut.includes(keyOf(fact)));
  const own = [...heard, ...chosen];
  const day = own.filter((fact) => fact.kind === 'day').at(-1);
  const isOwn = (key: string): boolean => own.some((fact) => keyOf(fact) === key);
  return preset
    .flatMap((fact) => {
      if (fact.kind === 'place') return heard.some(({ kind }) => kind === 'place') ? keyOf(fact) : [];
      const isTooEarly =
        fact.kind === 'gathering' && day && heard.includes(day) && day.day < daysOf(fact).firstDay;
      return isTooEarly && !isOwn(keyOf(fact)) ? [keyOf(fact), `place ${fact.placeId}`] : [];
    })
    .filter((key) => !isOwn(key));
}

export function filingOf(draft: Draft): Filing {
  const { metAgain, chosen } = draft;
  const leftOut = [...draft.leftOut, ...overruledIn(draft)];
  // A number or birthday that is on file is replaced only by a tap.
  const wouldReplace = (fact: Fact): boolean =>
    !chosen.includes(fact) &&
    !!((fact.kind === 'phone' && metAgain?.hasPhone) || (fact.kind === 'birthday' && metAgain?.hasBirthday));
  const facts = factsOf(draft).filter((fact) => !leftOut.includes(keyOf(fact)) && !wouldReplace(fact));
  const all = <Kind extends Fact['kind']>(kind: Kind): FactOf<Kind>[] =>
    facts.filter((fact): fact is FactOf<Kind> => fact.kind === kind);
  const last = <Kind extends Fact['kind']>(kind: Kind): FactOf<Kind> | null => all(kind).at(-1) ?? null;
  return {
    day: last('day')?.day ?? meetingDay(draft.begunOn, last('gathering')),
    gathering: last('gathering'),
    places: distinct(all('place')),
    phone: last('phone'),
    birthday: last('birthday'),
    pair: last('pair'),
    visit: last('visit'),
  };
}

/** The facts of a filing that can be taken off, in the order of their chips. */
export function chipsOf({ gathering, places, pair, phone, birthday, visit }: Filing): Fact[] {
  return [gathering, ...places, pair, phone, birthday, visit].filter((fact) => fact !== null);
}
