/** Puts people and notes in order of how well they fit every clue. Both are known by their row's number. */
import { isShort, type Clue } from './clues';
import { isNearFit, type Fit, type Match, type Shelf } from './vocabulary';

export interface Holdings {
  /** The notes that hold a word of the note shelf, or the people who hold any other. */
  holdersOf(match: Match): number[];
  /** The person of each note. */
  owners: Int32Array;
  lastPerson: number;
}

export interface Evidence extends Match {
  /** What to look for in the text: a word can be a whole sentence in a script without spaces. */
  sought: string;
  /** The note that holds the word, for the note shelf. */
  note: number | undefined;
}

export interface Ranked {
  seq: number;
  /** What each clue matched. */
  evidence: Evidence[];
}

// Each step is so long that no number of better clues outweighs it.
const STEP = 1_000;
const NEAR = STEP ** 3;
const FIT_COST: Record<Fit, number> = {
  whole: 0,
  start: STEP,
  inside: STEP ** 2,
  form: NEAR,
  sound: NEAR,
  nickname: NEAR + 5,
  slip: NEAR + 20,
};
const SHELF_COST: Record<Shelf, number> = { name: 0, phone: 1, about: 2, note: 3 };
const GAP_COST = 4;
const UNMATCHED_OPTIONAL = 4;

export function costOf({ shelf, fit, gap = 0 }: Match, typed: string): number {
  // Someone who has typed "a" is on the way to Ana, and is not after the word "a".
  const isUnfinished = fit === 'whole' && isShort(typed) && (shelf === 'about' || shelf === 'note');
  return FIT_COST[isUnfinished ? 'start' : fit] + SHELF_COST[shelf] + gap * GAP_COST;
}

/** One clue's best match for each person, name and note, as its position in `matches` plus one. */
export interface Marks {
  typed: string;
  matches: Match[];
  costs: number[];
  person: Int32Array;
  name: Int32Array;
  note: Int32Array;
  noteOfPerson: Int32Array;
}

export function mark(
  { typed, isOptional, matches: all }: Clue,
  { holdersOf, owners, lastPerson }: Holdings,
): Marks {
  const priced = all.map((match) => ({ match, cost: costOf(match, typed) })).sort((a, b) => a.cost - b.cost);
  const perPerson = (): Int32Array => new Int32Array(lastPerson + 1);
  const [person, name, noteOfPerson] = [perPerson(), perPerson(), perPerson()];
  const note = new Int32Array(owners.length);
  priced.forEach(({ match }, index) => {
    const [isNote, isName] = [match.shelf === 'note', match.shelf === 'name'];
    const holders = holdersOf(match);
    for (let at = holders.length - 1; at >= 0; at--) {
      const seq = holders[at] ?? 0;
      const owner = isNote ? (owners[seq] ?? 0) : seq;
      if (isNote) note[seq] ||= index + 1;
      if (isName) name[seq] ||= index + 1;
      if (person[owner] !== 0) continue;
      person[owner] = index + 1;
      if (isNote) noteOfPerson[owner] = seq;
    }
  });
  const costs = priced.map(({ cost }) => (isOptional ? Math.min(cost / STEP, 1) : cost));
  costs.unshift(isOptional ? UNMATCHED_OPTIONAL : Infinity);
  return { typed, matches: priced.map(({ match }) => match), costs, person, name, note, noteOfPerson };
}

/** Of the rows that a list of marks has, the cheapest, and of equals the newest. */
export function cheapest(lists: Int32Array[], limit: number, costOfRow: (seq: number) => number): number[] {
  const candidates = new Uint8Array(lists[0]?.length ?? 0);
  for (const list of lists)
    for (let seq = list.length - 1; seq > 0; seq--) if (list[seq] !== 0) candidates[seq] = 1;
  const byCost = new Map<number, number[]>();
  for (let seq = candidates.lastIndexOf(1); seq > 0; seq = candidates.lastIndexOf(1, seq - 1)) {
    const cost = costOfRow(seq);
    if (cost === Infinity) continue;
    const equals = byCost.get(cost);
    if (!equals) byCost.set(cost, [seq]);
    else if (equals.length < limit) equals.push(seq);
  }
  return [...byCost]
    .sort(([a], [b]) => a - b)
    .flatMap(([, rows]) => rows)
    .slice(0, limit);
}

const costAt = ({ costs }: Marks, position = 0): number => costs[position] ?? Infinity;

export function evidenceAt({ typed, matches }: Marks, position = 0, note?: number): Evidence[] {
  const match = matches[position - 1];
  if (!match) return [];
  return [{ ...match, sought: isNearFit(match.fit) ? match.word : typed, note: note || undefined }];
}

export interface Ranking {
  people: Ranked[];
  notes: Ranked[];
}

/** A note fits if it holds a clue, and it or its person's name holds each of the others. */
export function rank(clues: Clue[], holdings: Holdings, limits: Record<keyof Ranking, number>): Ranking {
  const { owners } = holdings;
  const marked = clues.map((clue) => mark(clue, holdings));
  const required = marked[clues.findIndex(({ isOptional }) => !isOptional)];
  if (!required) return { people: [], notes: [] };

  function costOfPerson(seq: number): number {
    let total = 0;
    for (let at = 0; at < marked.length && total < Infinity; at++) {
      const marks = marked[at] as Marks;
      total += costAt(marks, marks.person[seq]);
    }
    return total;
  }

  /** A near word in a note counts only where the name does not explain the clue better. */
  function isInNote(marks: Marks, seq: number): boolean {
    if (marks.note[seq] === 0) return false;
    return costAt(marks, marks.note[seq]) < Math.max(NEAR, costAt(marks, marks.name[owners[seq] ?? 0]));
  }

  function costOfNote(seq: number): number {
    let total = 0;
    let holdsClue = false;
    for (let at = 0; at < marked.length && total < Infinity; at++) {
      const marks = marked[at] as Marks;
      const isHeld = isInNote(marks, seq);
      total += costAt(marks, isHeld ? marks.note[seq] : marks.name[owners[seq] ?? 0]);
      holdsClue ||= isHeld;
    }
    return holdsClue ? total : Infinity;
  }

  return {
    people: cheapest([required.person], limits.people, costOfPerson).map((seq) => ({
      seq,
      evidence: marked.flatMap((marks) => evidenceAt(marks, marks.person[seq], marks.noteOfPerson[seq])),
    })),
    notes: cheapest(limits.notes > 0 ? marked.map(({ note }) => note) : [], limits.notes, costOfNote).map(
      (seq) => ({
        seq,
        evidence: marked.flatMap((marks) =>
          isInNote(marks, seq)
            ? evidenceAt(marks, marks.note[seq], seq)
            : evidenceAt(marks, marks.name[owners[seq] ?? 0]),
        ),
      }),
    ),
  };
}
