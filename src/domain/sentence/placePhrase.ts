/** Finds the words after "at" or "in" that could name a place. */
import { setOf } from './grammarWords';
import { TRAITS } from './peopleWords';
import { OCCASIONS, VENUES } from './placeWords';
import type { Reading } from './reading';
import { covers, isPossessive, tokenAt, type Span, type Token } from './tokens';
import { isGrammar, isOrdinary, isRole, isVerb } from './wordKinds';

export interface PlacePhrase extends Span {
  /** Where the preposition stands. */
  at: number;
  hasArticle: boolean;
  /** Where the run of words ends. Without punctuation, it may go on past the place's name. */
  runEnd: number;
}

const LONGEST_PLACE = 5;
export const ARTICLES = setOf('the my our a');

export function describesPerson(key: string): boolean {
  return isRole(key) || TRAITS.has(key);
}

export function findRunEnd({ tokens }: Reading, name: Span | undefined, from: number): number {
  const { isCapital } = tokenAt(tokens, from);
  let to = from;
  while (to < Math.min(tokens.length, from + LONGEST_PLACE) && !(name && covers(name, to))) {
    const token = tokenAt(tokens, to);
    const joins =
      isCapital &&
      /^(?:of|and|&)$/.test(token.key) &&
      tokenAt(tokens, to + 1).isCapital &&
      !isGrammar(tokenAt(tokens, to + 1).key);
    const isOver =
      isGrammar(token.key) || /^\d/.test(token.key) || (to > from && token.isLower && isVerb(token.key));
    if (isOver && !joins) break;
    to++;
    if (token.endsPhrase) break;
  }
  return to;
}

/** How many words of a run name the place: two in "climbing wall vegan runner". 0 when nothing shows it. */
function countPlaceWords(run: Token[]): number {
  const [first] = run;
  if (!first) return 0;
  const described = run.findIndex(({ key, isLower }, at) => at > 0 && isLower && describesPerson(key));
  const words = described < 0 ? run : run.slice(0, described);
  const closings = words.flatMap(({ key, isLower }, at) =>
    !isLower || VENUES.has(key) || OCCASIONS.has(key) ? at + 1 : [],
  );
  const closed = closings.at(-1) ?? 0;
  if (first.isCapital) return isPossessive(first.key) && run.length === 2 ? words.length : closed;
  const longestWhole = run.at(-1)?.text.endsWith(', ') ? 3 : 2;
  if (run.length <= longestWhole) return words.length;
  return closed || (words.length === 1 || !isOrdinary(first.key) ? 1 : 0);
}

export function findPlacePhrases(reading: Reading, name: Span | undefined): PlacePhrase[] {
  const { tokens } = reading;
  return tokens.flatMap(({ key, endsPhrase }, at) => {
    const next = tokenAt(tokens, at + 1).key;
    // "Good at the piano" is a skill, and "at a conference" names none.
    const isSkill = /^(?:good|great|bad|best|look\w*)$/.test(tokenAt(tokens, at - 1).key);
    if ((key !== 'at' && key !== 'in') || endsPhrase || isSkill || next === 'a') return [];
    const hasArticle = ARTICLES.has(next);
    const from = at + (hasArticle ? 2 : 1);
    let runEnd = findRunEnd(reading, name, from);
    if (runEnd === from) return [];
    let to = from + countPlaceWords(tokens.slice(from, runEnd));
    // The year tells one PyCon from another.
    const hasYear = !tokenAt(tokens, to - 1).endsPhrase && /^20\d\d$/.test(tokenAt(tokens, to).key);
    if (hasYear) runEnd = ++to;
    return { at, hasArticle, from, to, runEnd };
  });
}
