/** Load this with `import()`: it brings a word list that launch does not need. */
import { findBirthday, findDay } from './dateFacts';
import { fillFields, fillUnnamed, writeName } from './fields';
import { findName } from './findName';
import { PAIR_WORDS } from './peopleWords';
import { findPhone } from './phoneFact';
import { findPlaces } from './placeFacts';
import { read } from './reading';
import { splitWords, textOf, type Span, type Token } from './tokens';
import type { Fact, Known, Understanding } from './types';

/** Finds the name wherever it stands, and makes the rest of the sentence the detail. */
export function understand(sentence: string, known: Known): Understanding {
  const reading = read(splitWords(sentence), known);
  const name = findName(reading);
  if (!name && reading.admission) return fillUnnamed(reading, reading.admission);
  return fillFields(reading, name ? reading.places.slice(name.from, name.to) : []);
}

/** The same, when the user has said which of the words are the name. */
export function splitAt(sentence: string, nameAt: number[]): Understanding {
  const words = splitWords(sentence);
  const chosen = [...new Set(nameAt)].filter((index) => index in words).sort((a, b) => a - b);
  return fillFields(read(words), chosen);
}

function findPair(tokens: Token[], name: Span | undefined): Fact[] {
  if (!name) return [];
  const joins = tokens.flatMap(({ key }, at) =>
    at > name.from && at < name.to && PAIR_WORDS.has(key) ? [at] : [],
  );
  const [join] = joins;
  if (join === undefined || joins.length > 1) return [];
  const write = (from: number, to: number): string => writeName([textOf(tokens, { from, to })]);
  return [{ kind: 'pair', names: [write(name.from, join), write(join + 1, name.to)], isSure: false }];
}

/** What a sentence, or a detail alone, says that the notebook can file. */
export function findFacts(text: string, known: Known): Fact[] {
  const reading = read(splitWords(text), known);
  const name = findName(reading);
  // "Didn't catch his name" stands where the name would.
  const person = name ?? reading.admission;
  return [
    ...findPlaces(reading, person, known),
    ...findDay(reading, person, known),
    ...findPhone(reading.tokens, person, known.region),
    ...findBirthday(reading.tokens, person, known),
    ...findPair(reading.tokens, name),
  ];
}
