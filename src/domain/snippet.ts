import { fold, tidyLine } from './text';

const BEFORE = 24;
const LENGTH = 110;

/** The stretch of a text around the first of the folded words that it holds. */
export function snippet(text: string, words: string[]): string {
  const characters = Array.from(tidyLine(text));
  const holdsWord = (length: number): boolean => {
    const folded = fold(characters.slice(0, length).join(''));
    return words.some((word) => folded.includes(word));
  };
  // Folding changes lengths, so the match's end is found as the shortest prefix that holds it.
  let [low, high] = [0, characters.length > LENGTH && holdsWord(characters.length) ? characters.length : 0];
  while (low < high) {
    const middle = (low + high) >> 1;
    if (holdsWord(middle)) high = middle;
    else low = middle + 1;
  }
  const earliest = Math.max(0, high - (words[0]?.length ?? 0) - BEFORE);
  const space = characters.indexOf(' ', earliest);
  const start = earliest > 0 && space >= 0 && space < earliest + BEFORE ? space + 1 : earliest;
  const end = start + LENGTH;
  return `${start > 0 ? '…' : ''}${characters.slice(start, end).join('')}${end < characters.length ? '…' : ''}`;
}

/** Of a person's texts, the one that holds most of the words. */
export function bestMatch(texts: string[], words: string[]): string | undefined {
  const counts = texts.map(fold).map((folded) => words.filter((word) => folded.includes(word)).length);
  const most = Math.max(0, ...counts);
  return most > 0 ? texts[counts.indexOf(most)] : undefined;
}
