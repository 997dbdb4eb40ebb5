import { indexWords } from './indexWords';
import { fold, searchWords, tidyLine } from './text';

/** UTF-16 offsets in a text as it was written. */
export interface Span {
  start: number;
  end: number;
}

const BEFORE = 24;
const LENGTH = 110;

const closeUp = (text: string): string =>
  /^[a-z]*$/i.test(text) ? text.toLowerCase() : fold(text).replaceAll(' ', '');

/** The least length up to `most` that is enough. */
function shortest(most: number, isEnough: (length: number) => boolean): number {
  let [low, high] = [0, most];
  while (low < high) {
    const middle = (low + high) >> 1;
    if (isEnough(middle)) high = middle;
    else low = middle + 1;
  }
  return high;
}

/** Folding changes lengths, so the match is found as the shortest stretch that still holds the word. */
function spanIn({ 0: run, index }: RegExpExecArray, word: string): Span {
  if (run.toLowerCase() === word) return { start: index, end: index + run.length };
  const end = shortest(run.length, (length) => closeUp(run.slice(0, length)).includes(word));
  const start = end - shortest(end, (length) => closeUp(run.slice(end - length, end)).includes(word));
  const accents = /^\p{M}*/u.exec(run.slice(end))?.[0].length ?? 0;
  return { start: index + start, end: index + end + accents };
}

function locateWords(text: string, words: string[]): Span | null {
  for (const word of words) {
    let partial: RegExpExecArray | undefined;
    for (const run of text.matchAll(/\S+/g)) {
      const folded = closeUp(run[0]);
      if (!folded.includes(word)) continue;
      if (folded === word || indexWords(run[0]).includes(word)) return spanIn(run, word);
      partial ??= run;
    }
    if (partial) return spanIn(partial, word);
  }
  return null;
}

/** Where the text holds the longest word of the query that it holds at all: as a whole word if it can. */
export function locate(text: string, query: string): Span | null {
  return locateWords(text, searchWords(query));
}

/** Moves an offset that would cut an emoji in two. */
const betweenCharacters = (text: string, offset: number): number =>
  (text.codePointAt(offset - 1) ?? 0) > 0xffff ? offset + 1 : offset;

/** The stretch of a text around the first of the folded words that it holds. */
export function snippet(text: string, words: string[], length: number = LENGTH): string {
  const line = tidyLine(text);
  if (line.length <= length) return line;
  const match = locateWords(line, words)?.start ?? 0;
  const earliest = Math.max(0, match - BEFORE);
  const space = line.indexOf(' ', earliest);
  const start = earliest > 0 && space >= 0 && space < match ? space + 1 : betweenCharacters(line, earliest);
  const end = betweenCharacters(line, start + length);
  return `${start > 0 ? '…' : ''}${line.slice(start, end)}${end < line.length ? '…' : ''}`;
}
