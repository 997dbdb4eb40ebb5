import {
  ADVERBS,
  AUXILIARIES,
  CONNECTIVES,
  DETERMINERS,
  FOREIGN,
  IRREGULAR_PASTS,
  MODALS,
  NUMBERS,
  PREPOSITIONS,
  SUBJECTS,
  TIME_WORDS,
} from './grammarWords';
import { isAdverb, isEnglishWord, isInflectedVerb } from './lexicon';
import { NAME_WORDS, ROLES, TRAITS } from './peopleWords';
import { tokenAt, type Token } from './tokens';

const GRAMMAR = [SUBJECTS, DETERMINERS, PREPOSITIONS, AUXILIARIES, ADVERBS, CONNECTIVES, TIME_WORDS, NUMBERS];
const ROLE_ENDING = /^.{3,}(?:[aeiorlnpt]ist|ician|keeper|maker|grapher|ologer|-in-law|sitter|worker)$/;
const ENGLISH_ENDING = /^[a-z]{4,}(?:tion|ology|ment|ness|[iy][sz]ed|[kptv]ing|ically)s?$/;

export function isGrammar(key: string): boolean {
  return GRAMMAR.some((words) => words.has(key));
}

export function isRole(key: string): boolean {
  return ROLES.has(key) || ROLE_ENDING.test(key);
}

/** A verb that can follow its subject: "is", "keeps", "moved", "grew". */
export function isVerb(key: string): boolean {
  return AUXILIARIES.has(key) || IRREGULAR_PASTS.has(key) || isInflectedVerb(key);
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

/** Whether the word has a meaning in English, whether or not it is a name too. */
export function isOrdinary(key: string): boolean {
  if (isGrammar(key) || isRole(key) || TRAITS.has(key) || isEnglishWord(key)) return true;
  const parts = key.split('-', 4);
  const isCompound =
    parts.length > 1 && parts.every((part) => /^(?:co|re|non|semi)$/.test(part) || isOrdinary(part));
  return (isCompound && !parts.every((part) => NAME_WORDS.has(part))) || ENGLISH_ENDING.test(key);
}

/** Whether the word would be taken for a name with no capital and no context to go by. */
export function looksLikeName(key: string): boolean {
  if (!/^ʻ?\p{L}[^\d@]*$/u.test(key)) return false;
  return NAME_WORDS.has(key) ? !isGrammar(key) : !isOrdinary(key);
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
