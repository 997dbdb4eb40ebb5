import { filingOf, keyOf, type Draft, type Fact, type KnownPerson } from './draft';
import { daysOf } from './gatherings';
import type { CalendarDate, Gathering } from './model';

export function chooseMetAgain(draft: Draft, person: KnownPerson | null): Draft {
  const typed = draft.metAgain?.typed ?? draft.name;
  return { ...draft, name: person?.name ?? typed, metAgain: person && { ...person, typed } };
}

export function setFact(draft: Draft, fact: Fact, isOn: boolean): Draft {
  const key = keyOf(fact);
  const chosen = draft.chosen.filter((other) => keyOf(other) !== key);
  const leftOut = draft.leftOut.filter((other) => other !== key);
  return isOn
    ? { ...draft, chosen: [...chosen, fact], leftOut }
    : { ...draft, chosen, leftOut: [...leftOut, key] };
}

/** A draft from one of the gathering's own days stays filed under it. */
export function afterEnding(draft: Draft, gathering: Gathering, today: CalendarDate): Draft {
  const { day } = filingOf(draft);
  const stays = day < today && day <= (daysOf(gathering).lastDay ?? today);
  const update = (facts: Fact[]): Fact[] =>
    facts.flatMap((fact) => {
      if (fact.kind !== 'gathering' || fact.id !== gathering.id) return fact;
      return stays ? { ...fact, endedAt: gathering.endedAt } : [];
    });
  return { ...draft, preset: update(draft.preset), said: update(draft.said), chosen: update(draft.chosen) };
}
