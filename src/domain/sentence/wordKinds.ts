import {
  ADVERBS,
  AUXILIARIES,
  CONNECTIVES,
  DETERMINERS,
  FOREIGN,
  IRREGULAR_PASTS,
  LINKING_VERB,
  MODALS,
  NUMBERS,
  PREPOSITIONS,
  SUBJECTS,
  TIME_WORDS,
} from './grammarWords';
import { isAdverb, isEnglishWord, isInflectedVerb } from './lexicon';
import { WELL_KNOWN } from './modernWords';
import { LONE_NAME_WORDS, NAME_WORDS, PARTICLES, ROLES, TRAITS } from './peopleWords';
import { isPossessive, tokenAt, type Token } from './tokens';

const LONGEST_PLAIN_NAME = 7;
const GRAMMAR = [SUBJECTS, DETERMINERS, PREPOSITIONS, AUXILIARIES, ADVERBS, CONNECTIVES, TIME_WORDS, NUMBERS];
const ROLE_ENDING =
  /^.{3,}(?:[aeiorlnpt]ist|ogist|person|secretary|istrator|ician|keeper|maker|grapher|ologer|-in-law|sitter|worker)$/;
const ENGLISH_ENDING = /^[a-z]{4,}(?:tion|ology|ment|ness|[iy][sz]ed|[kpt]ing|ically)s?$/;

export function isGrammar(key: string): boolean {
  return GRAMMAR.some((words) => words.has(key));
}

export function isRole(key: string): boolean {
  // The list lacks many trades that are made from its verbs: "scaffolder".
  const stem = /^(.{7,})er$/.exec(key)?.[1];
  const isDoer = !!stem && !isEnglishWord(key) && [stem, `${stem}ing`].some(isEnglishWord);
  return ROLES.has(key) || ROLE_ENDING.test(key) || isDoer;
}

/** A verb that can follow its subject: "is", "keeps", "moved", "grew". */
export function isVerb(key: string): boolean {
  return AUXILIARIES.has(key) || IRREGULAR_PASTS.has(key) || isInflectedVerb(key);
}

export function isPast(key: string): boolean {
  return isVerb(key) && !key.endsWith('s');
}

export function isModifier(key: string): boolean {
  return ADVERBS.has(key) || isAdverb(key);
}

/** Whether the words from `index` say something of a subject before them: "(also) keeps bees". */
export function startsPredicate(tokens: Token[], index: number): boolean {
  const { key } = tokenAt(tokens, index);
  if (isVerb(key) || MODALS.has(key)) return true;
  return isModifier(key) && isVerb(tokenAt(tokens, index + 1).key);
}

/** "Is" and "has" can only follow a subject, while "drums" may be a noun. */
export function isSurelyVerb(key: string): boolean {
  return /^(?:is|was|were|has|had|does|did|would|could|became)(?:n't)?$/.test(key);
}

/** A verb past doubt: "was", or "moved" in "moved to Leeds" but not in "baked beans". */
export function isMainVerb(tokens: Token[], index: number): boolean {
  const { key } = tokenAt(tokens, index);
  return isSurelyVerb(key) || (isPast(key) && isGrammar(tokenAt(tokens, index + 1).key));
}

/** "Folds" is no verb in "ben folds produced the album", but "likes" is in "ravi likes baked beans". */
export function isNounBeforeVerb(tokens: Token[], index: number): boolean {
  const { key } = tokenAt(tokens, index);
  const next = tokenAt(tokens, index + 1).key;
  if (!key.endsWith('s') || !isInflectedVerb(key) || LINKING_VERB.test(key)) return false;
  return (
    isSurelyVerb(next) ||
    (isPast(next) && /^(?:the|an?|his|her|that|and)$/.test(tokenAt(tokens, index + 2).key))
  );
}

/** Whether the word has a meaning in English, whether or not it is a name too. */
export function isOrdinary(key: string): boolean {
  if (isGrammar(key) || isRole(key) || TRAITS.has(key) || isEnglishWord(key)) return true;
  if (isAdverb(key) || isInflectedVerb(key)) return true;
  const parts = key.split('-', 4);
  const isCompound =
    parts.length > 1 && parts.every((part) => /^(?:co|re|non|semi)$/.test(part) || isOrdinary(part));
  // "Chin-lung" is a name, and "long-haired" is not.
  return (isCompound && (!NAME_WORDS.has(parts[0] ?? '') || key.endsWith('ed'))) || ENGLISH_ENDING.test(key);
}

/** Whether the word would be taken for a name with no capital and no context to go by. */
export function looksLikeName(key: string): boolean {
  if (!/^ʻ?\p{L}[^\d@]*$/u.test(key) || WELL_KNOWN.has(key)) return false;
  return NAME_WORDS.has(key) ? !isGrammar(key) : !isOrdinary(key);
}

export function isNamePart(key: string): boolean {
  return NAME_WORDS.has(key) || WELL_KNOWN.has(key) || looksLikeName(key);
}

/** The text is a full name and nothing else, with its capitals all there or all missing. */
export function isPlainName(tokens: Token[]): boolean {
  if (tokens.length > LONGEST_PLAIN_NAME) return false;
  const words = tokens.filter(({ key }) => !PARTICLES.has(key) && !LONE_NAME_WORDS.has(key));
  const isMixed = tokens.some(({ isCapital }) => isCapital) && words.some(({ isLower }) => isLower);
  const isOnePhrase = !tokens.slice(0, -1).some(({ endsPhrase }) => endsPhrase);
  return (
    tokens.length > 1 &&
    !isMixed &&
    isOnePhrase &&
    words.every(({ key }) => isNamePart(key) && !isPossessive(key))
  );
}

/**
 * Few of the lower-case words are English. Short ones such as "in" prove nothing, and without capitals
 * two words may be the name.
 */
export function isForeign(tokens: Token[]): boolean {
  const plain = tokens
    .slice(0, 30)
    .filter(({ isLower, key }) => isLower && (key.length > 2 || !isOrdinary(key)));
  const english = plain.filter(({ key }) => isOrdinary(key)).length;
  const marks = plain.filter(({ key }) => FOREIGN.has(key)).length;
  const hasCapitals = tokens.some(({ isCapital }) => isCapital);
  return english * 2 < plain.length - (hasCapitals ? 0 : 2) && (marks > 0 || plain.length > english * 3);
}
