/** A search as clues, each with the words of the notebook that it can mean. */
import { personName, problemWith } from './limits';
import { digitRuns } from './phoneDigits';
import { tidyLine } from './text';
import {
  matchAnywhere,
  matchByEar,
  matchDigits,
  matchForms,
  matchSlips,
  matchStarts,
  type Match,
  type Shelf,
  type Vocabulary,
} from './vocabulary';

export interface Clue {
  typed: string;
  /** A word such as "from", which counts for a person whose name has it and against no one. */
  isOptional: boolean;
  matches: Match[];
}

const LINKING_WORDS = ['and', 'at', 'from', 'in', 'met', 'of', 'the', 'who', 'with'];
const TEXT_SHELVES = ['name', 'about', 'note'] as const;

/** The words that must match: "Sarah from the conference" has two. */
export function requiredWords(words: string[]): string[] {
  const telling = words.filter((word) => !LINKING_WORDS.includes(word));
  return telling.length > 0 ? telling : words;
}

/** One or two letters are inside most words of a notebook. */
export const isShort = (word: string): boolean => word.length < 3;

/** With `startsOnly`, a clue means only words that start with it. Those outrank all others, and are far fewer. */
export function readClues(
  vocabularies: Record<Shelf, Vocabulary>,
  { words, text }: { words: string[]; text: string },
  startsOnly: boolean,
): Clue[] {
  const required = requiredWords(words);
  const runs = digitRuns(text);

  function matchesOf(typed: string): Match[] {
    if (!required.includes(typed)) return matchStarts('name', vocabularies.name, typed);
    // Each group of a spaced-out number stands for the whole number.
    const digits = /\p{L}/u.test(typed) ? undefined : digitRuns(typed)[0]?.replace(/^[+0]+/, '');
    const numbers = digits === undefined ? [] : runs.filter((run) => run.includes(digits));
    const ways = startsOnly ? [matchStarts] : [matchAnywhere, matchForms, matchSlips];
    return [
      ...TEXT_SHELVES.flatMap((shelf) => ways.flatMap((match) => match(shelf, vocabularies[shelf], typed))),
      ...(startsOnly ? [] : matchByEar(vocabularies.name, typed)),
      ...matchDigits(vocabularies.phone, numbers),
    ];
  }

  const clues: Clue[] = [];
  for (const typed of words) {
    const clue = { typed, isOptional: !required.includes(typed), matches: matchesOf(typed) };
    if (!clue.isOptional && clue.matches.length === 0) return [];
    clues.push(clue);
  }
  return clues;
}

const NAME_LIKE = /^\p{L}[\p{L}\p{M}\p{Cf}\p{Pd}'’ʼ.・·]*$/u;
const MOST_NAME_WORDS = 4;

/** Whether "Add …" makes sense for a search: not for a phone number, an address or a description. */
export function couldBeName(query: string): boolean {
  const words = tidyLine(query).split(' ');
  return (
    problemWith(personName, query) === undefined &&
    words.length <= MOST_NAME_WORDS &&
    words.every((word) => NAME_LIKE.test(word) && !LINKING_WORDS.includes(word.toLowerCase()))
  );
}
