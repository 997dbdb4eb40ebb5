/** Who may be the person whose name is being typed or has been heard. */
import { matchByEar, matchStarts, type Match, type Vocabulary } from './vocabulary';

export interface Namesake {
  seq: number;
  /** 0 for the very name, and from `NEAR_NAME` up for a near one. */
  cost: number;
  /** Set where some typed words found nothing: Sam may be Sam Okafor, but Sam Jones is not. */
  mostWords: number | null;
}

export const NEAR_NAME = 100;

export function matchName(names: Vocabulary, typed: string): Match[] {
  return [...matchStarts('name', names, typed), ...matchByEar(names, typed)];
}

function costOfWord({ fit, gap = 0 }: Match): number {
  if (fit === 'whole' || fit === 'start') return Number(fit === 'start');
  return NEAR_NAME + (fit === 'nickname' ? 2 : 1 + 2 * gap);
}

/** Takes the matches of each typed word. */
export function findNamesakes(words: Match[][], holdersOf: (match: Match) => number[]): Namesake[] {
  const costsByPerson = new Map<number, number[]>();
  for (const matches of words) {
    const best = new Map<number, number>();
    for (const match of matches) {
      const cost = costOfWord(match);
      for (const seq of holdersOf(match)) best.set(seq, Math.min(cost, best.get(seq) ?? cost));
    }
    for (const [seq, cost] of best) costsByPerson.set(seq, [...(costsByPerson.get(seq) ?? []), cost]);
  }
  return [...costsByPerson].flatMap(([seq, costs]): Namesake[] => {
    const cost = costs.reduce((sum, each) => sum + each);
    if (costs.length === words.length) return [{ seq, cost, mostWords: null }];
    // The start of a word is too little to go on when other words are missing: "Sam O" is not Olga.
    return costs.includes(1) ? [] : [{ seq, cost: cost + NEAR_NAME, mostWords: costs.length }];
  });
}
