import type { Words } from './model';
import {
  ARTICLES,
  DESCRIBERS,
  FOREIGN,
  LEAD_IN,
  OPENERS,
  PARTICLES,
  PREPOSITIONS,
  PRONOUNS,
  ROLES,
  SUFFIXES,
  TITLES,
  VERBS,
} from './spokenWords';
import { capitalise, tidyLine } from './text';

const MAX_NAME_WORDS = 7;
const MAX_LOWER_CASE_NAME_WORDS = 3;
const SEPARATOR = /[,;:.!?](?= )| [-–]+(?= )|[—，、。；：،؛।]/g;

const bare = (word = ''): string =>
  word
    .toLowerCase()
    .replaceAll('’', "'")
    .replace(/[.,;:!?]/g, '');
const isLowerCase = (word = ''): boolean => /\p{Ll}/u.test(word) && !/\p{Lu}/u.test(word);
const isCapitalised = (word = ''): boolean => /\p{Lu}/u.test(word);
const isPossessive = (word = ''): boolean => /'s$|s'$/.test(bare(word));
const isInitials = (word: string): boolean => /^(?:\p{Lu}\.)+$|^(?:\p{Ll}\.)+$/u.test(word);
const isAbbreviation = (word: string): boolean =>
  isInitials(word) || TITLES.has(bare(word)) || SUFFIXES.has(bare(word));
const lastWord = (text: string): string => text.slice(text.lastIndexOf(' ') + 1);

/** Drops the full stop that a recogniser adds, but not that of "Jr." or an ellipsis. */
export function dropClosingStop(text: string): string {
  return isAbbreviation(lastWord(text)) ? text : text.replace(/([^.])[.。।]$/, '$1');
}

/** The first punctuation that ends a phrase, as against that in "Dr. Obi" or "Reyes, Jr.". */
function findSeparator(sentence: string): { start: number; end: number } | undefined {
  for (const { 0: mark, index: start } of sentence.matchAll(SEPARATOR)) {
    const end = start + mark.length;
    const before = lastWord(sentence.slice(0, end));
    const [after] = sentence.slice(end).trimStart().split(' ', 1);
    const endsSuffix = mark === '.' && SUFFIXES.has(bare(before)) && start >= before.length;
    // The stop in "Reyes Jr. Drummer" closes the abbreviation and the name at once.
    if (endsSuffix) return { start: end, end };
    if (mark === '.' && isAbbreviation(before)) continue;
    if (mark === ',' && SUFFIXES.has(bare(after))) continue;
    if (start > 0) return { start: '!?'.includes(mark) ? end : start, end };
  }
  return undefined;
}

/** Whether the words from `index` on are certainly a remark about the name before them. */
function opensRemark(words: string[], index: number, capitalsHelp: boolean): boolean {
  const word = bare(words[index]);
  const next = words[index + 1];
  if (isCapitalised(words[index])) {
    // Recognisers capitalise the first word after a pause.
    if (word === 'i') return VERBS.has(`${bare(next)}s`) || OPENERS.has(bare(next));
    const nextIsVerb = VERBS.has(bare(next)) || OPENERS.has(bare(next));
    if (/^(?:she|they|s?he's|they're|from)$/.test(word)) return next !== undefined;
    return VERBS.has(word) && isLowerCase(next) && !nextIsVerb && !PRONOUNS.has(bare(next));
  }
  if (VERBS.has(word)) return true;
  if (next === undefined && !capitalsHelp) return false;
  if (word === 'and') return PRONOUNS.has(bare(next));
  if (PRONOUNS.has(word) || OPENERS.has(word) || PREPOSITIONS.has(word)) return next !== undefined;

  if (words.slice(index).some((later) => isLowerCase(later) && FOREIGN.has(bare(later)))) return false;
  // "Ravi the beekeeper", but not "Alexander the Great".
  if (ARTICLES.has(word)) return words.slice(index + 1).some(isLowerCase) && (capitalsHelp || word !== 'an');
  const looksLikeVerb = /^[a-z-]{2,}(?:[^aiosu]s|ed|ing)$/.test(word) || (word === 'will' && capitalsHelp);
  return looksLikeVerb && (capitalsHelp || ARTICLES.has(bare(next)));
}

/** How many leading words are the name, in a phrase with no punctuation to go by. */
function countNameWords(words: string[]): number | undefined {
  const first = bare(words[0]);
  const capitalsHelp = isCapitalised(words[0]);
  const isFullName = capitalsHelp && isCapitalised(words[1]);
  if (DESCRIBERS.has(first) && !isFullName) return undefined;

  let plainWords = 1;
  for (let index = 1; index < Math.min(words.length, MAX_NAME_WORDS + 1); index++) {
    const word = bare(words[index]);
    const previous = words[index - 1];
    if (isPossessive(previous)) return undefined;
    if (opensRemark(words, index, capitalsHelp)) {
      const describes = ROLES.has(bare(previous)) && !VERBS.has(word) && !OPENERS.has(word);
      return (describes && !isFullName) || TITLES.has(bare(previous)) ? undefined : index;
    }
    if (PARTICLES.has(word)) continue;
    if (capitalsHelp ? isLowerCase(words[index]) : ++plainWords > MAX_LOWER_CASE_NAME_WORDS) return undefined;
    if (!capitalsHelp && ROLES.has(word)) return undefined;
  }
  return undefined;
}

/**
 * Fills both fields from one spoken sentence. Only a lead-in, the separator, "who" and a closing
 * full stop are ever dropped. When unsure, everything stays in the name.
 */
export function splitSpoken(heard: string): Words {
  const whole = dropClosingStop(tidyLine(heard));
  const sentence = whole.replace(LEAD_IN, '');
  const [opening] = sentence.split(' ', 1);
  // "Met a tall guy" leads in to no name.
  if (sentence !== whole && isLowerCase(opening) && DESCRIBERS.has(bare(opening))) {
    return { name: whole, detail: '' };
  }

  const separator = findSeparator(sentence);
  const phrase = sentence.slice(0, separator?.start).trimEnd();
  const words = phrase.split(' ');
  const nameWords = countNameWords(words);

  const name = nameWords === undefined ? phrase : words.slice(0, nameWords).join(' ');
  const rest = sentence.slice(nameWords === undefined ? (separator?.end ?? sentence.length) : name.length);
  return { name, detail: capitalise(rest.trim().replace(/^who /i, '')) };
}
