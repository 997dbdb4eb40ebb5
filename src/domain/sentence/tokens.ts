import { tidyLine } from '../text';
import { ABBREVIATED_TITLES, SUFFIXES } from './peopleWords';

export interface Token {
  /** As heard, with its punctuation and the space after it. */
  text: string;
  /** In lower case, without the punctuation around it. */
  key: string;
  isCapital: boolean;
  isLower: boolean;
  /** Punctuation ends a phrase after this word. */
  endsPhrase: boolean;
  /** It comes first or after a full stop, where a capital proves nothing. */
  opensSentence: boolean;
}

/** Words `from` up to but not including `to`. */
export interface Span {
  from: number;
  to: number;
}

/** More words than a name and a detail can hold. Any after them are kept, but not read. */
export const WORDS_READ = 160;
const WORD = /[^ —，、。；：،؛।]+[—，、。；：،؛।]*(?: [-–—]+(?= |$))? ?|[—，、。；：،؛।]+ ?/g;
const PUNCTUATION = ' ,;:.!?…-–—，、。；：،؛।"“”„«»()';
const PHRASE_END = /[,;:.!?…—，、。；：،؛।)]| [-–]/;
const NO_TOKEN: Token = {
  text: '',
  key: '',
  isCapital: false,
  isLower: false,
  endsPhrase: true,
  opensSentence: false,
};

export function splitWords(sentence: string): string[] {
  return (
    tidyLine(sentence)
      .replace(/,(?=\p{L})/gu, ', ')
      .match(WORD) ?? []
  );
}

export function trimEnd(text: string, marks: string = PUNCTUATION): string {
  let end = text.length;
  while (end > 0 && marks.includes(text.charAt(end - 1))) end--;
  return text.slice(0, end);
}

export function isInitials(word: string): boolean {
  return /^\p{L}(?:\.\p{L}){0,3}\.?$/u.test(word) && word.toLowerCase() !== word.toUpperCase();
}

/** Whether a full stop after this word belongs to it, as in "Dr." and "J. P.". */
export function isAbbreviation(key: string): boolean {
  return ABBREVIATED_TITLES.has(key) || SUFFIXES.has(key) || isInitials(key);
}

function toToken(text: string, index: number, words: string[]): Token {
  const body = trimEnd(text);
  const tail = text.slice(body.length);
  const word = body.replace(/^["“„«(¿¡‘']+(?=.{3})|^["“„«(¿¡]+/, '');
  const key = word.toLowerCase().replaceAll('’', "'");
  const isCapital = word !== word.toLowerCase();
  const keepsStop = tail.trim() === '.' && isAbbreviation(key) && !SUFFIXES.has(key);
  // Georgian has capitals in Unicode, but names do not take them.
  const isLower = !isCapital && word !== word.toUpperCase() && !/[\u10d0-\u10ff]/.test(word);
  const opensSentence = index === 0 || /[.!?] $/.test(words[index - 1] ?? '');
  return { text, key, isCapital, isLower, endsPhrase: PHRASE_END.test(tail) && !keepsStop, opensSentence };
}

export function readTokens(words: string[]): Token[] {
  return words.slice(0, WORDS_READ).map(toToken);
}

/** Past either end of the sentence there is an empty word that ends a phrase. */
export function tokenAt(tokens: Token[], index: number): Token {
  return tokens[index] ?? NO_TOKEN;
}

export function keysOf(tokens: Token[], from: number, to: number): string {
  return tokens
    .slice(Math.max(0, from), Math.max(0, to))
    .map(({ key }) => key)
    .join(' ');
}

export function textOf(tokens: Token[], { from, to }: Span): string {
  return tokens
    .slice(from, to)
    .map(({ text }) => text)
    .join('');
}

export function covers({ from, to }: Span, index: number): boolean {
  return from <= index && index < to;
}

export function isPossessive(key: string): boolean {
  return key.endsWith("'s") || key.endsWith("s'");
}

export function withoutClitic(word: string): string {
  return word.replace(/['’](?:s|ll)$/i, '');
}
