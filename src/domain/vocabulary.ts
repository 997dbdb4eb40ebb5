/** Which of the notebook's words a typed word can mean. */
import { canSlip, isOneSlip, nicknamesOf, otherFormsOfTitle, soundGap, soundKeys, stemOf } from './likeness';
import { holdsDigits } from './phoneDigits';

/** The words of names, of all else that is said about a person, of notes and of phone numbers are kept apart. */
export type Shelf = 'name' | 'about' | 'note' | 'phone';

/** A shelf's words as one text, which is searched as it is. Each is on its own line, in order, with its `soundSuffix`. */
export type Vocabulary = string;

export type Fit = 'whole' | 'start' | 'inside' | 'form' | 'sound' | 'nickname' | 'slip';

export interface Match {
  shelf: Shelf;
  /** One word, or two with a space between them for a name that was typed as one. */
  word: string;
  fit: Fit;
  /** How many letters apart two names that sound alike are spelt. */
  gap?: number;
}

export const isNearFit = (fit: Fit): boolean => fit !== 'whole' && fit !== 'start' && fit !== 'inside';

export function soundSuffix(shelf: Shelf, word: string): string {
  return shelf === 'name' ? `${['', ...soundKeys(word)].join(' ')} ` : '';
}

function wordOf(line: string): string {
  const space = line.indexOf(' ');
  return space < 0 ? line : line.slice(0, space);
}

function linesWith(vocabulary: Vocabulary, piece: string): string[] {
  const lines: string[] = [];
  for (let at = vocabulary.indexOf(piece); at >= 0;) {
    const end = vocabulary.indexOf('\n', at);
    lines.push(vocabulary.slice(vocabulary.lastIndexOf('\n', at) + 1, end));
    at = vocabulary.indexOf(piece, end);
  }
  return lines;
}

const wordsWith = (vocabulary: Vocabulary, piece: string): string[] =>
  linesWith(vocabulary, piece).map(wordOf);

function wordsStarting(vocabulary: Vocabulary, start: string): string[] {
  // SQLite and JavaScript agree on the order of all characters below these.
  if (/[\ud800-\uffff]/.test(start))
    return wordsWith(vocabulary, start).filter((word) => word.startsWith(start));
  let [low, high] = [1, vocabulary.length];
  while (low < high) {
    const line = vocabulary.lastIndexOf('\n', ((low + high) >> 1) - 1) + 1;
    if (vocabulary.slice(line, line + start.length) < start) low = vocabulary.indexOf('\n', line) + 1;
    else high = line;
  }
  const words: string[] = [];
  while (vocabulary.startsWith(start, low)) {
    const end = vocabulary.indexOf('\n', low);
    words.push(wordOf(vocabulary.slice(low, end)));
    low = end + 1;
  }
  return words;
}

/** Chinese, Japanese, Korean and Thai put no spaces between names, so a word can start anywhere. */
const isUnspaced = (word: string): boolean => /^[\u0e00-\u0eff\u2e80-\ud7ff]/.test(word);

export function matchStarts(shelf: Shelf, vocabulary: Vocabulary, typed: string): Match[] {
  return (isUnspaced(typed) ? wordsWith : wordsStarting)(vocabulary, typed).map((word) => ({
    shelf,
    word,
    fit: word === typed ? 'whole' : 'start',
  }));
}

export function matchAnywhere(shelf: Shelf, vocabulary: Vocabulary, typed: string): Match[] {
  if (isUnspaced(typed)) return matchStarts(shelf, vocabulary, typed);
  return wordsWith(vocabulary, typed).flatMap((word) => {
    const at = word.indexOf(typed);
    return at < 0 ? [] : { shelf, word, fit: word === typed ? 'whole' : at === 0 ? 'start' : 'inside' };
  });
}

const hasName = (names: Vocabulary, word: string): boolean => wordsStarting(names, `${word} `).length > 0;

export function matchByEar(names: Vocabulary, typed: string): Match[] {
  const shelf = 'name';
  const lines = soundKeys(typed).flatMap((key) =>
    linesWith(names, `${key} `).filter((line) => line.includes(` ${key} `)),
  );
  const sounds = [...new Set(lines.map(wordOf))].flatMap((word): Match[] => {
    const gap = soundGap(typed, word);
    return gap === null ? [] : [{ shelf, word, fit: 'sound', gap }];
  });
  const nicknames = nicknamesOf(typed).filter((word) => hasName(names, word));
  return [...sounds, ...nicknames.map((word): Match => ({ shelf, word, fit: 'nickname' }))];
}

/** "Meiling" for Mei Ling. */
export function matchJoined(names: Vocabulary, typed: string): Match[] {
  const shortest = isUnspaced(typed) ? 1 : 2;
  const matches: Match[] = [];
  for (let cut = shortest; cut <= typed.length - shortest; cut++) {
    const [first, second] = [typed.slice(0, cut), typed.slice(cut)];
    if (first !== second && hasName(names, first) && hasName(names, second))
      matches.push({ shelf: 'name', word: `${first} ${second}`, fit: 'form' });
  }
  return matches;
}

export function matchTitle(names: Vocabulary, typed: string): Match[] {
  return otherFormsOfTitle(typed)
    .filter((word) => hasName(names, word))
    .map((word) => ({ shelf: 'name', word, fit: 'form' }));
}

const SHORTEST_STEM = 3;

export function matchForms(shelf: Shelf, vocabulary: Vocabulary, typed: string): Match[] {
  const stem = stemOf(typed);
  if (stem.length < SHORTEST_STEM) return [];
  // A stem's last letter may not be the word's: "baking" has "bake", and "pony" has "poni".
  return wordsStarting(vocabulary, stem.replace(/[ei]$/, ''))
    .filter((word) => stemOf(word) === stem)
    .map((word) => ({ shelf, word, fit: 'form' }));
}

export function matchSlips(shelf: Shelf, vocabulary: Vocabulary, typed: string): Match[] {
  if (!canSlip(typed)) return [];
  // One slip leaves whole either what is before the middle letter or what is after it.
  const middle = typed.length >> 1;
  const ending = `${typed.slice(middle + 1)}${shelf === 'name' ? ' ' : '\n'}`;
  return [...wordsStarting(vocabulary, typed.slice(0, middle)), ...wordsWith(vocabulary, ending)]
    .filter((word) => isOneSlip(typed, word))
    .map((word) => ({ shelf, word, fit: 'slip' }));
}

export function matchDigits(phones: Vocabulary, runs: string[]): Match[] {
  if (runs.length === 0) return [];
  return phones
    .split('\n')
    .filter((word) => runs.some((run) => holdsDigits(word, run)))
    .map((word) => ({ shelf: 'phone', word, fit: 'whole' }));
}
