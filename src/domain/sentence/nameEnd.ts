/** Given where a name starts, finds where it ends. */
import { DETERMINERS, FOREIGN, IRREGULAR_PASTS, MODALS, SUBJECTS } from './grammarWords';
import { isEverydayWord, isVerbStem } from './lexicon';
import { NAME_WORDS, PAIR_WORDS, PARTICLES, SUFFIXES, TITLES, TRAITS } from './peopleWords';
import type { Reading } from './reading';
import { isInitials, isPossessive, tokenAt, withoutClitic, type Token } from './tokens';
import {
  isGrammar,
  isModifier,
  isNamePart,
  isOrdinary,
  isRole,
  isVerb,
  looksLikeName,
  startsPredicate,
} from './wordKinds';

const LONGEST_NAME = 9;

/** Recognisers put a capital on the first word after a pause, so not every capital is a name's. */
function capitalContinues(tokens: Token[], index: number): boolean {
  const { key, endsPhrase } = tokenAt(tokens, index);
  const next = tokenAt(tokens, index + 1);
  if (/^i'/.test(key) || (key === 'i' && next.isLower) || /^(?:s?he's|they're|ceo|cto|dj|gp)$/.test(key))
    return false;
  // "Hannah Tom's wife", but "Tom Reed's wife Hannah".
  if (isPossessive(key) && isRole(next.key)) return tokenAt(tokens, index + 2).isCapital && !next.endsPhrase;
  if (endsPhrase || next.key === '') return true;
  if (key === 'he') return !next.isLower || !startsPredicate(tokens, index + 1);
  if (NAME_WORDS.has(key) || isInitials(key)) return true;
  if (isGrammar(key)) return next.isCapital && !/^(?:from|at|with|the|she|they)$/.test(key);
  if (TRAITS.has(key) || isRole(key)) return next.isCapital || startsPredicate(tokens, index + 1);
  if (!isVerb(key) || next.isCapital) return true;
  // "Ravi Keeps bees", but "Ravi Banks keeps bees".
  return startsPredicate(tokens, index + 1) || SUBJECTS.has(next.key) || next.key === 'from';
}

/** "Tom green from Leeds" and "Tom green keeps bees", but not "Tom green jacket" or "Tom will move". */
function nameWordContinues(tokens: Token[], index: number): boolean {
  const { key, endsPhrase } = tokenAt(tokens, index);
  const next = tokenAt(tokens, index + 1).key;
  const beforeVerb = startsPredicate(tokens, index + 1);
  if (endsPhrase || isPossessive(key) || tokens.slice(index + 1).every((later) => isNamePart(later.key)))
    return true;
  if (MODALS.has(key)) return beforeVerb && !isVerbStem(next) && next !== 'have';
  if (isGrammar(key)) return false;
  if (beforeVerb || SUBJECTS.has(next)) return true;
  return (
    !IRREGULAR_PASTS.has(key) && (isGrammar(next) || isRole(next) || looksLikeName(next) || TRAITS.has(next))
  );
}

/** Almost any noun can be a surname where a surname would stand: "john stable keeps bees". */
function ordinaryWordContinues(tokens: Token[], index: number, length: number): boolean {
  const { key: heard, endsPhrase } = tokenAt(tokens, index);
  const key = withoutClitic(heard);
  const next = tokenAt(tokens, index + 1);
  if (length > 2 || !isOrdinary(key) || key.includes('-')) return false;
  if (isGrammar(key) || isRole(key) || TRAITS.has(key) || isModifier(key) || IRREGULAR_PASTS.has(key))
    return false;
  if (isVerb(key)) return length === 1 && /^(?:is|was|has)$/.test(next.key);
  if (next.key === '') return !key.endsWith('ing') || !isEverydayWord(key);
  if (length > 1 || key.endsWith('ing')) return false;
  // A last word that ends in "s" is rather a plural than a verb: "ravi model trains".
  const isPlural = next.endsPhrase || index + 2 === tokens.length;
  return endsPhrase || (startsPredicate(tokens, index + 1) && !isPlural);
}

/** With no capital to go by, a word belongs to the name by what it is and by what follows. */
function plainWordContinues(tokens: Token[], index: number, length: number): boolean {
  const { key: heard } = tokenAt(tokens, index);
  const key = withoutClitic(heard);
  const next = tokenAt(tokens, index + 1).key;
  const afterNext = tokenAt(tokens, index + 2).key;
  if (SUBJECTS.has(heard) && !(next === '' && NAME_WORDS.has(heard))) return false;
  if (key === 'a') return looksLikeName(next) && !isRole(next) && !isRole(afterNext);
  if (isInitials(key) || SUFFIXES.has(key)) return true;
  if (NAME_WORDS.has(key)) return nameWordContinues(tokens, index);
  if (!looksLikeName(key)) return ordinaryWordContinues(tokens, index, length);
  return !isPossessive(heard) || !isRole(next) || looksLikeName(afterNext);
}

/** A keyboard gives the first word a capital and no other: "Ravi patel". */
function wasTypedCarelessly(reading: Reading, index: number): boolean {
  return !reading.isCased && (!reading.isForeign || reading.tokens.length === index + 1);
}

function continues(reading: Reading, from: number, index: number): boolean {
  const { tokens, mentions } = reading;
  const token = tokenAt(tokens, index);
  if (!/\p{L}/u.test(token.key) || token.text.startsWith('(')) return false;
  if (
    mentions.some((mention) => mention.from === index && (mention.to > index + 1 || !isNamePart(token.key)))
  ) {
    return false;
  }
  if (token.isCapital) return capitalContinues(tokens, index);
  if (!token.isLower) return true;
  if (tokenAt(tokens, from).isCapital && !wasTypedCarelessly(reading, index)) return false;
  if (reading.isForeign && FOREIGN.has(token.key) && index + 2 < tokens.length) return false;
  const length = index - from - (TITLES.has(tokenAt(tokens, from).key) ? 1 : 0);
  return length === 0
    ? !isGrammar(token.key) && (!isVerb(token.key) || NAME_WORDS.has(token.key))
    : plainWordContinues(tokens, index, length);
}

/** How many joining words ("van der", "and", "the") stand at `index` with more of the name after them. */
function countJoiners(reading: Reading, index: number): number {
  const { tokens } = reading;
  const { key, isCapital, endsPhrase } = tokenAt(tokens, index);
  if (isCapital || endsPhrase) return 0;
  let after = index;
  while (PARTICLES.has(tokenAt(tokens, after).key) && tokenAt(tokens, after).isLower) after++;
  const isEpithet =
    key === 'the' &&
    tokenAt(tokens, index + 1).isCapital &&
    (tokens.length === index + 2 || startsPredicate(tokens, index + 2));
  if (isEpithet) return 1;
  if (PAIR_WORDS.has(key)) after++;
  if (after === index) return 0;
  const next = tokenAt(tokens, after);
  const isName =
    next.isCapital || ((!reading.isCased || !next.isLower) && looksLikeName(withoutClitic(next.key)));
  const isNotName =
    SUBJECTS.has(next.key) ||
    DETERMINERS.has(next.key) ||
    (PAIR_WORDS.has(key) && isPossessive(next.key) && isRole(tokenAt(tokens, after + 1).key));
  return isName && !isNotName ? after - index : 0;
}

export function findNameEnd(reading: Reading, from: number): number {
  const { tokens } = reading;
  let to = from + 1;
  while (to < tokens.length && to - from < LONGEST_NAME) {
    const last = tokenAt(tokens, to - 1);
    if (isPossessive(last.key)) break;
    if (last.endsPhrase && !(SUFFIXES.has(tokenAt(tokens, to).key) && last.text.endsWith(', '))) break;
    const joiners = countJoiners(reading, to);
    if (joiners === 0 && !continues(reading, from, to)) break;
    to += joiners + 1;
  }
  return to;
}
