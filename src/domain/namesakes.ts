/** Who may be the person whose name is being typed or has been heard. */
import { PARTICLES, TITLES } from './sentence/peopleWords';
import { fold, searchWords } from './text';
import { matchByEar, matchStarts, type Match, type Vocabulary } from './vocabulary';

export interface Namesake {
  seq: number;
  /** 0 for the very name, and from `NEAR_NAME` up for a near one. */
  cost: number;
  /** Set where some typed words found nothing: Sam may be Sam Okafor, but Sam Jones is not. */
  mostWords: number | null;
}

export const NEAR_NAME = 100;

export interface NameWord {
  /** A particle is the "de" of "Juan de la Cruz". */
  role: 'forename' | 'particle' | 'other';
  matches: Match[];
}

export function readName(names: Vocabulary, typed: string): NameWord[] {
  const inOrder = [...new Set(fold(typed).split(' ').flatMap(searchWords))];
  const forename = inOrder.length === 1 ? 0 : inOrder.findIndex((word) => !TITLES.has(word));
  return inOrder.map((word, at): NameWord => {
    const starts = matchStarts('name', names, word);
    if (at > forename && at < inOrder.length - 1 && PARTICLES.has(word))
      return { role: 'particle', matches: starts };
    return { role: at === forename ? 'forename' : 'other', matches: [...starts, ...matchByEar(names, word)] };
  });
}

function costOfWord({ fit, gap = 0 }: Match): number {
  if (fit === 'whole' || fit === 'start') return Number(fit === 'start');
  return NEAR_NAME + (fit === 'nickname' ? 2 : 1 + 2 * gap);
}

interface Hit {
  role: NameWord['role'];
  cost: number;
}

/** Whether these words are enough to go on, though the others found nothing. */
function isTelling(hits: Hit[]): boolean {
  // The start of a word is too little: "Sam O" is not Olga.
  if (hits.some(({ cost }) => cost === 1)) return false;
  if (hits.some(({ role }) => role === 'forename')) return true;
  // So is the sound of a later word: "Juan de la Cruz" may be Cruz, but is not Chris.
  return hits.every(({ cost }) => cost === 0) && hits.some(({ role }) => role !== 'particle');
}

export function findNamesakes(words: NameWord[], holdersOf: (match: Match) => number[]): Namesake[] {
  const hitsByPerson = new Map<number, Hit[]>();
  for (const { role, matches } of words) {
    const best = new Map<number, number>();
    for (const match of matches) {
      const cost = costOfWord(match);
      for (const seq of holdersOf(match)) best.set(seq, Math.min(cost, best.get(seq) ?? cost));
    }
    for (const [seq, cost] of best) hitsByPerson.set(seq, [...(hitsByPerson.get(seq) ?? []), { role, cost }]);
  }
  return [...hitsByPerson].flatMap(([seq, hits]): Namesake[] => {
    const cost = hits.reduce((sum, hit) => sum + hit.cost, 0);
    if (hits.length === words.length) return [{ seq, cost, mostWords: null }];
    return isTelling(hits) ? [{ seq, cost: cost + NEAR_NAME, mostWords: hits.length }] : [];
  });
}
