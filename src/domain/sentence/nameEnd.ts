/** Given where a name starts, finds where it ends. */
import { DETERMINERS, FOREIGN, IRREGULAR_PASTS, MODALS, SUBJECTS, TIME_WORDS } from './grammarWords';
import { isAdjective, isEverydayWord, isVerbStem } from './lexicon';
import { MODERN_WORDS, WELL_KNOWN } from './modernWords';
import { isBelonging } from './ownership';
import { NAME_WORDS, PAIR_WORDS, PARTICLES, SUFFIXES, TITLES, TRAITS } from './peopleWords';
import type { Reading } from './reading';
import { isInitials, isPossessive, tokenAt, withoutClitic, type Token } from './tokens';
import {
  isGrammar,
  isMainVerb,
  isModifier,
  isNamePart,
  isNounBeforeVerb,
  isOrdinary,
  isPast,
  isRole,
  isSurelyVerb,
  isVerb,
  looksLikeName,
  startsPredicate,
} from './wordKinds';

const LONGEST_NAME = 9;
const LONGEST_WORD_SURNAME = 8;
const ASIDE = /^(?:yeah|yes|yep|okay|anyway|sorry|back|home)$/;
const SET_PHRASE = /^(?:best (?:man|friend|mate)|short for)$/;
const AFTER_SURNAME = /^(?:who|who's|from|s?he|s?he's)$/;

/** A place, firm, nationality or short form that tells of the person: "Ines Lisbon, architect", "Nia HR". */
function isLabel(tokens: Token[], index: number): boolean {
  const { key, text, isCapital, endsPhrase } = tokenAt(tokens, index);
  const next = tokenAt(tokens, index + 1);
  // Where a surname would stand, a capital makes it one: "Melissa Manchester sings".
  if (isCapital && !endsPhrase && (next.isCapital || startsPredicate(tokens, index + 1))) return false;
  if (WELL_KNOWN.has(key) || (TRAITS.has(key) && /(?:ian|can|ese)$/.test(key))) return true;
  if (key === 'phd') return !endsPhrase && next.key !== '';
  const isShortForm = /^[A-Z]{2,4}\b/.test(text) && !/^[ivx]+$/.test(key) && !SUFFIXES.has(key);
  return isShortForm && !endsPhrase && isRole(next.key);
}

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
  // No article stands before a verb: "nguyen van an repairs watches".
  if (key === 'an') return beforeVerb && next.endsWith('s');
  if (isGrammar(key) || (key === 'do' && SUBJECTS.has(next)) || SET_PHRASE.test(`${key} ${next}`))
    return false;
  if (beforeVerb || SUBJECTS.has(next)) return true;
  return (
    !IRREGULAR_PASTS.has(key) && (isGrammar(next) || isRole(next) || looksLikeName(next) || TRAITS.has(next))
  );
}

function couldBeSurname(key: string): boolean {
  if (!isOrdinary(key) || key.includes('-') || ASIDE.test(key)) return false;
  const isListed = [TRAITS, MODERN_WORDS, IRREGULAR_PASTS].some((words) => words.has(key));
  return !isListed && !isGrammar(key) && !isRole(key) && !isModifier(key);
}

/** Almost any noun can be a surname where a surname would stand: "john stable keeps bees". */
function ordinaryWordContinues(tokens: Token[], index: number, length: number): boolean {
  const { key: heard, endsPhrase } = tokenAt(tokens, index);
  const key = withoutClitic(heard);
  const next = tokenAt(tokens, index + 1);
  if (length > 2 || !couldBeSurname(key)) return false;
  if (isVerb(key)) return length === 1 && isNounBeforeVerb(tokens, index);
  const isBeforeVerb = isMainVerb(tokens, index + 1);
  // A long word or one in "-ing" is more often a hobby, so only a verb after it makes it a surname.
  if (key.length > LONGEST_WORD_SURNAME) return isBeforeVerb && !key.endsWith('ing');
  if (next.key === '') return !key.endsWith('ing') || !isEverydayWord(key);
  if (key.endsWith('ing')) return length === 1 && isBeforeVerb && next.key !== 'is';
  if (isBeforeVerb) return true;
  if (length > 1) return false;
  if (next.key === 'and' && looksLikeName(tokenAt(tokens, index + 2).key)) return true;
  if (AFTER_SURNAME.test(next.key) && !isAdjective(key)) return true;
  if (next.key === 'the' && !isVerbStem(key)) return true;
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
  if (key === 'a') {
    const isBeforeDate = /^\d/.test(afterNext) || TIME_WORDS.has(afterNext);
    return looksLikeName(next) && (afterNext === '' || isBeforeDate || startsPredicate(tokens, index + 2));
  }
  if (isInitials(key) || SUFFIXES.has(key)) return true;
  if (NAME_WORDS.has(key)) return nameWordContinues(tokens, index);
  if (!looksLikeName(key)) return ordinaryWordContinues(tokens, index, length);
  return !isPossessive(heard) || !isBelonging(next) || looksLikeName(afterNext);
}

/** A keyboard gives the first word a capital and no other: "Ravi patel". */
function wasTypedCarelessly(reading: Reading, index: number): boolean {
  return !reading.isCased && (!reading.isForeign || reading.tokens.length === index + 1);
}

/** How many words this person's name has so far, without a title, middle initials or a partner's name. */
function countNameWords(tokens: Token[], from: number, index: number): number {
  let length = TITLES.has(tokenAt(tokens, from).key) ? 0 : 1;
  for (const { key } of tokens.slice(from + 1, index)) {
    if (PAIR_WORDS.has(key)) length = 0;
    else if (!PARTICLES.has(key) && !(isInitials(key) && length > 0)) length++;
  }
  return length;
}

function continues(reading: Reading, from: number, index: number): boolean {
  const { tokens, mentions } = reading;
  const token = tokenAt(tokens, index);
  if (!/\p{L}/u.test(token.key) || token.text.startsWith('(') || isLabel(tokens, index)) return false;
  if (
    mentions.some((mention) => mention.from === index && (mention.to > index + 1 || !isNamePart(token.key)))
  ) {
    return false;
  }
  if (token.isCapital) return capitalContinues(tokens, index);
  if (!token.isLower) return true;
  if (tokenAt(tokens, from).isCapital && !wasTypedCarelessly(reading, index)) return false;
  if (reading.isForeign && FOREIGN.has(token.key) && index + 2 < tokens.length) return false;
  const length = countNameWords(tokens, from, index);
  if (length > 0) return plainWordContinues(tokens, index, length);
  const isNoun =
    !isVerb(token.key) || NAME_WORDS.has(token.key) || isSurelyVerb(tokenAt(tokens, index + 1).key);
  return isNoun && !isGrammar(token.key);
}

/** The word after "the" in "Alexander the Great", but not in "lucy the florist". */
function isEpithet({ tokens, isCased }: Reading, index: number): boolean {
  const { key, isCapital } = tokenAt(tokens, index);
  if (isCapital) return tokens.length === index + 1 || startsPredicate(tokens, index + 1);
  return !isCased && isAdjective(key) && !isRole(key) && isPast(tokenAt(tokens, index + 1).key);
}

/** How many joining words ("van der", "and", "the") stand at `index` with more of the name after them. */
function countJoiners(reading: Reading, index: number): number {
  const { tokens } = reading;
  const { key, isCapital, endsPhrase } = tokenAt(tokens, index);
  if (isCapital || endsPhrase) return 0;
  let after = index;
  while (PARTICLES.has(tokenAt(tokens, after).key) && tokenAt(tokens, after).isLower) after++;
  if (key === 'the' && isEpithet(reading, index + 1)) return 1;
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
