import { fold } from './text';

const JOINING_DASH = /(?<=[\p{L}\p{M}\p{N}])\p{Pd}(?=[\p{L}\p{N}])/gu;
const PUNCTUATION = /[^\p{L}\p{M}\p{N} ]+/gu;

/** The folded words by which a text is found: as written, without their punctuation, and with hyphens closed up. */
export function indexWords(text: string): string[] {
  const closedUp = text.replace(JOINING_DASH, '');
  const written = fold(closedUp === text ? text : `${text} ${closedUp}`);
  const bare = written.replace(PUNCTUATION, ' ');
  const words = new Set((bare === written ? written : `${written} ${bare}`).split(' '));
  words.delete('');
  return [...words];
}
