import { cueBefore, CUES } from './cues';
import { DETERMINERS, FOREIGN, MODALS, PREPOSITIONS, TIME_WORDS } from './grammarWords';
import { isAdjective, isEverydayWord, isVerbStem } from './lexicon';
import { WELL_KNOWN } from './modernWords';
import { ANYONE, NAME_WORDS, PARTICLES, TITLES, TRAITS } from './peopleWords';
import type { Reading } from './reading';
import { isInitials, tokenAt, withoutClitic, type Token } from './tokens';
import {
  isGrammar,
  isMainVerb,
  isRole,
  isSurelyVerb,
  isVerb,
  looksLikeName,
  startsPredicate,
} from './wordKinds';

/** Whether a word opens a name on its own showing, only in the right context, or never. */
export type Start = 'likely' | 'possible' | 'no';

function isFollowedByName({ tokens, isCased }: Reading, from: number): boolean {
  const { endsPhrase, isCapital } = tokenAt(tokens, from);
  const next = tokenAt(tokens, from + 1);
  return !endsPhrase && (isCapital && isCased ? next.isCapital : looksLikeName(withoutClitic(next.key)));
}

/** "So Yeon", "A. Obi" and "called Sunday" are names made of the grammar's words. */
function judgeGrammarWord(reading: Reading, from: number): Start {
  const { key, text, isCapital } = tokenAt(reading.tokens, from);
  if (TIME_WORDS.has(key) && CUES.named.test(tokenAt(reading.tokens, from - 1).key)) return 'likely';
  const isName = NAME_WORDS.has(key) ? isCapital || from === 0 : isInitials(key) && text.includes('.');
  return isName && isFollowedByName(reading, from) ? 'likely' : 'no';
}

/** "Rose keeps bees" and "Rose, vet", but not "Green jacket", "Young man" or "Guy in the hat". */
function judgeNameWord(reading: Reading, from: number): Start {
  const { tokens } = reading;
  const { key, endsPhrase } = tokenAt(tokens, from);
  const previous = tokenAt(tokens, from - 1);
  const next = tokenAt(tokens, from + 1).key;
  const isDescribed =
    !previous.endsPhrase &&
    (DETERMINERS.has(previous.key) || TRAITS.has(previous.key) || isAdjective(previous.key));
  if (ANYONE.has(key) && isDescribed) return 'no';
  if (endsPhrase || next === '' || isFollowedByName(reading, from)) return 'likely';
  if (ANYONE.has(key)) return isVerb(next) && !CUES.named.test(next) ? 'likely' : 'no';
  if (isVerb(key) && PREPOSITIONS.has(next) && next !== 'from') return 'no';
  if (MODALS.has(key) && (isVerbStem(next) || /^(?:you|i|we)$/.test(next))) return 'no';
  if (startsPredicate(tokens, from + 1) || isGrammar(next) || NAME_WORDS.has(next)) return 'likely';
  // "Frank rack got in touch" has room for a surname before its verb.
  if (from === 0 && !isRole(next) && isMainVerb(tokens, 2)) return 'likely';
  return (isAdjective(key) && isEverydayWord(key)) || ANYONE.has(next) ? 'no' : 'likely';
}

/** "Meet" is a given name too, so it leads in only where there is more to say. */
function judgeMeet(tokens: Token[]): Start {
  const hasMore = tokens.slice(0, -1).some(({ endsPhrase }) => endsPhrase);
  return hasMore || tokens.some(({ key }) => isGrammar(key)) ? 'no' : 'likely';
}

export function judgeStart(reading: Reading, from: number): Start {
  const { tokens } = reading;
  const token = tokenAt(tokens, from);
  const key = withoutClitic(token.key);
  if (!/\p{L}/u.test(key) || /^\d/.test(key)) return 'no';
  if (key === 'meet' && from === 0) return judgeMeet(tokens);
  if (isGrammar(key) || isGrammar(token.key)) return judgeGrammarWord(reading, from);

  const beforeName = isFollowedByName(reading, from);
  if (token.isLower && reading.isCased && !(PARTICLES.has(key) && beforeName)) {
    return from === 0 && looksLikeName(key) ? 'possible' : 'no';
  }
  if (WELL_KNOWN.has(key)) return token.isCapital && beforeName ? 'likely' : 'possible';
  const next = tokenAt(tokens, from + 1).key;
  const isArticle = PARTICLES.has(key) && FOREIGN.has(next);
  if (reading.isForeign && (FOREIGN.has(key) || isArticle) && !beforeName) return 'no';
  const isBeforeInitial = isInitials(next) && !isGrammar(next);
  if (from === 0 && isInitials(key) && !token.endsPhrase && (beforeName || isBeforeInitial)) return 'likely';
  // "Professor burrows is", whatever the word.
  const beforeSubject = !isGrammar(next) && !isRole(next) && isSurelyVerb(tokenAt(tokens, from + 2).key);
  if (TITLES.has(key) && !token.endsPhrase && (beforeName || beforeSubject || looksLikeName(key))) {
    // "Sister Mary" is her name, but not in "Tom's sister Mary".
    const isAnnounced = [CUES.met, CUES.named, CUES.nameIs].some((cue) => cueBefore(cue, tokens, from) > 0);
    return token.isCapital || !isRole(key) || from === 0 || isAnnounced ? 'likely' : 'no';
  }
  if (TRAITS.has(key) || CUES.command.test(key)) return 'no';

  const startsSentence = from === 0 || token.opensSentence || /[.!?] $/.test(tokenAt(tokens, from - 1).text);
  if (token.isCapital && !startsSentence) return 'likely';
  if (!looksLikeName(key)) return 'possible';
  return NAME_WORDS.has(token.key) ? judgeNameWord(reading, from) : 'likely';
}
