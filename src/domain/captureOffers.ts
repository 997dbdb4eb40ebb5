import { showBirthday } from './birthdays';
import { showDay } from './calendar';
import { chipsOf, distinct, factsOf, filingOf, fits, keyOf, type Draft, type Fact } from './draft';
import type { Reader, Split } from './draftSpeech';
import { LIMITS } from './lengths';
import type { CalendarDate } from './model';
import { tidyLine } from './text';

/** Whether the words are more than a bare name, and so worth loading the reader for. */
export function needsReading({ name, detail, heard }: Draft): boolean {
  return heard !== null || tidyLine(name).includes(' ') || /[，、]/.test(name) || tidyLine(detail) !== '';
}

/** How Name would split, if it looks like a sentence. */
export function offerSplit({ name, metAgain }: Draft, reader: Reader): Split | null {
  if (metAgain || name.length > LIMITS.name + LIMITS.detail) return null;
  const split = reader.split(name);
  return split.detail !== '' && split.name !== '' ? split : null;
}

/** The facts that one tap would add: those in the words, those taken off, and then `usual` ones. */
export function offerFacts(draft: Draft, usual: Fact[], reader: Reader): Fact[] {
  const filing = filingOf(draft);
  const isOn = new Set([...chipsOf(filing), { kind: 'day', day: filing.day } as const].map(keyOf));
  const text = `${draft.name} ${draft.detail}`.slice(0, LIMITS.name + LIMITS.detail);
  const found = reader.findFacts(text).map(({ fact }) => fact);
  const takenOff = factsOf(draft).filter(({ kind }) => kind !== 'day');
  return distinct([...found, ...takenOff, ...usual]).filter(
    (fact) => fits(fact, draft) && !isOn.has(keyOf(fact)),
  );
}

export function showFact(fact: Fact, today: CalendarDate): string {
  switch (fact.kind) {
    case 'gathering':
    case 'place':
      return fact.name;
    case 'day':
      return showDay(fact.day, today);
    case 'phone':
      return fact.phone;
    case 'birthday':
      return `Birthday ${showBirthday(fact)}`;
    case 'pair':
      return `Two people: ${fact.names.join(', ')}`;
    case 'visit':
      return 'Counts as a visit';
  }
}
