/** A search as clues, each with the words of the notebook that it can mean. */
import { digitRuns } from './phoneDigits';
import type { Query } from './query';
import {
  matchAnywhere,
  matchByEar,
  matchDigits,
  matchForms,
  matchJoined,
  matchSlips,
  matchStarts,
  matchTitle,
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

const TEXT_SHELVES = ['name', 'about', 'note'] as const;

/** One or two letters are inside most words of a notebook. */
export const isShort = (word: string): boolean => word.length < 3;

const WAYS = {
  /** Words that start with the clue outrank all others, and are far fewer. */
  starts: [matchStarts],
  /** For a clue that may stand alone, where "chair" is no reason to list someone for "hair". */
  words: [matchStarts, matchForms, matchSlips],
  anywhere: [matchAnywhere, matchForms, matchSlips],
};

/** How far from what was typed a clue's matches may be. */
export type Reach = keyof typeof WAYS;

export function readClue(
  vocabularies: Record<Shelf, Vocabulary>,
  { text, required, isLoose }: Query,
  typed: string,
  reach: Reach,
): Clue {
  const names = vocabularies.name;
  if (!required.includes(typed))
    return { typed, isOptional: true, matches: matchStarts('name', names, typed) };
  // Each group of a spaced-out number stands for the whole number.
  const digits = /\p{L}/u.test(typed) ? undefined : digitRuns(typed)[0]?.replace(/^[+0]+/, '');
  const numbers = digits === undefined ? [] : digitRuns(text).filter((run) => run.includes(digits));
  const nameWays = reach === 'starts' ? [] : isLoose ? [matchByEar, matchJoined, matchTitle] : [matchByEar];
  const matches = [
    ...TEXT_SHELVES.flatMap((shelf) =>
      WAYS[reach].flatMap((match) => match(shelf, vocabularies[shelf], typed)),
    ),
    ...nameWays.flatMap((match) => match(names, typed)),
    ...matchDigits(vocabularies.phone, numbers),
  ];
  return { typed, isOptional: false, matches };
}

/** None, if a word that must match has nothing to match. */
export function readClues(vocabularies: Record<Shelf, Vocabulary>, query: Query, reach: Reach): Clue[] {
  const clues: Clue[] = [];
  for (const typed of query.words) {
    const clue = readClue(vocabularies, query, typed, reach);
    if (!clue.isOptional && clue.matches.length === 0) return [];
    clues.push(clue);
  }
  return clues;
}
