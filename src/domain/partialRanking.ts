/** When no one fits every word of a search: who fits the most and the rarest of them. */
import { isShort, readClue, type Clue } from './clues';
import { isLittle, isVague, type Query } from './query';
import { cheapest, evidenceAt, mark, type Holdings, type Marks, type Ranked } from './ranking';
import type { Fit, Shelf, Vocabulary } from './vocabulary';

const FIT_WORTH: Record<Fit, number> = {
  whole: 1,
  form: 0.8,
  start: 0.5,
  inside: 0.5,
  sound: 0.5,
  nickname: 0.5,
  slip: 0.4,
};
const VAGUE_WORTH = 0.25;
/** Only to settle ties, as in the main results. */
const SHELF_WORTH: Record<Shelf, number> = { name: 1, phone: 1, about: 0.99, note: 0.98 };

/** The clues that match anything. None, if that could list no one whom the whole search did not. */
export function readPartialClues(vocabularies: Record<Shelf, Vocabulary>, query: Query): Clue[] {
  const telling = query.required.filter((word) => !isLittle(word));
  if (telling.length < 2) return [];
  return telling
    .map((typed) => {
      const clue = readClue(vocabularies, query, typed, 'words');
      // One or two letters start too many words to mean any of them.
      return isShort(typed) && /^[a-z\d]/.test(typed)
        ? { ...clue, matches: clue.matches.filter(({ fit }) => fit === 'whole') }
        : clue;
    })
    .filter(({ matches }) => matches.length > 0);
}

/** What each of a clue's marks is worth, from 0 for no match. */
function worthOf({ typed, matches, person }: Marks): number[] {
  let holders = 0;
  for (let seq = person.length - 1; seq > 0; seq--) if (person[seq] !== 0) holders++;
  const weight = Math.log(1 + person.length / Math.max(holders, 1)) * (isVague(typed) ? VAGUE_WORTH : 1);
  return [0, ...matches.map(({ fit, shelf }) => weight * FIT_WORTH[fit] * SHELF_WORTH[shelf])];
}

/** A vague word, such as "works", lifts someone whom another word found, and lists no one by itself. */
export function rankPartly(clues: Clue[], holdings: Holdings, limit: number): Ranked[] {
  const marked = clues.map((clue) => mark(clue, holdings));
  const costs = new Float64Array(holdings.lastPerson + 1);
  for (const marks of marked) {
    const [worth, { person }] = [worthOf(marks), marks];
    for (let seq = person.length - 1; seq > 0; seq--)
      costs[seq] = (costs[seq] ?? 0) - (worth[person[seq] ?? 0] ?? 0);
  }
  const listing = marked.filter(({ typed }) => !isVague(typed)).map(({ person }) => person);
  return cheapest(listing, limit, (seq) => costs[seq] ?? 0).map((seq) => ({
    seq,
    evidence: marked.flatMap((marks) => evidenceAt(marks, marks.person[seq], marks.noteOfPerson[seq])),
  }));
}
