/** Which words of a search must match, and which say little. */
import { personName, problemWith } from './limits';
import { fold, searchWords, tidyLine } from './text';

export interface Query {
  text: string;
  /** Folded, the longest first. */
  words: string[];
  /** The words that must match: "Sarah from the conference" has two. */
  required: string[];
  /** Whether a name may be run together, or have its title in another form. */
  isLoose: boolean;
}

const LINKING_WORDS = 'and at from in met of the who with'.split(' ');
/** Little words that are also names or initials. */
const LITTLE_NAMES = 'a an he her i my on to'.split(' ');
const LITTLE_WORDS = [
  ...LINKING_WORDS,
  ...LITTLE_NAMES,
  ...'about are for had has him his is she that their them they this was we were whos whose'.split(' '),
];
/** How anyone is described. "Lives in Bristol" is about Bristol. */
const VAGUE_WORDS = `man woman guy lady girl boy person someone one called named name live lives lived living
  work works worked working like likes liked love loves loved play plays played does did have went goes got
  knows said but not very some there where when what which`.split(/\s+/);

export const isLittle = (word: string): boolean => LITTLE_WORDS.includes(word);
export const isVague = (word: string): boolean => VAGUE_WORDS.includes(word);

function without(skipped: string[], words: string[]): string[] {
  const telling = words.filter((word) => !skipped.includes(word));
  return telling.length > 0 ? telling : words;
}

export function searchQuery(text: string): Query {
  const words = searchWords(text);
  // In two steps, so that "An from" still asks only for An.
  return { text, words, required: without(LITTLE_WORDS, without(LINKING_WORDS, words)), isLoose: true };
}

/** A picker is given names, so there "Sam A" narrows the Sams down. */
export function pickerQuery(words: string[]): Query {
  return { text: words.join(','), words, required: without(LINKING_WORDS, words), isLoose: false };
}

const NAME_LIKE = /^\p{L}[\p{L}\p{M}\p{Cf}\p{Pd}'’ʼ.・·]*$/u;
const MOST_NAME_WORDS = 4;

/** Whether "Add …" makes sense for a search: not for a phone number, an address or a description. */
export function couldBeName(query: string): boolean {
  const words = tidyLine(query).toLowerCase().split(' ');
  return (
    problemWith(personName, query) === undefined &&
    words.length <= MOST_NAME_WORDS &&
    words.every((word) => NAME_LIKE.test(word) && (!isLittle(word) || LITTLE_NAMES.includes(word)))
  );
}

/** "An Nguyen" finds every Nguyen, since "an" need not match, but may be none of them. */
export function lacksLittleName(name: string, query: string): boolean {
  const own = fold(name).split(' ');
  return searchWords(query).some(
    (word) => LITTLE_NAMES.includes(word) && !own.some((each) => each.startsWith(word)),
  );
}
