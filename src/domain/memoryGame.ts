import { showTime } from './calendar';
import type { PersonSummary, Timestamp } from './model';
import { fold } from './text';

export const MIN_PLAYERS = 2;
export const TOO_FEW_PLAYERS = 'Meet one more person to practise.';
const CHOICES = 4;

export interface Round {
  person: PersonSummary;
  /** Null when the photo is the clue. */
  clue: string | null;
  /** Null when the name is typed. */
  choices: string[] | null;
}

type Player = PersonSummary & { timedAt: Timestamp | null };

function shuffled<Item>(items: Item[], random: () => number): Item[] {
  return items
    .map((item) => ({ item, order: random() }))
    .sort((a, b) => a.order - b.order)
    .map(({ item }) => item);
}

function ordinal(count: number): string {
  const isTeen = Math.floor(count / 10) % 10 === 1;
  return `${count}${(!isTeen && ['th', 'st', 'nd', 'rd'][count % 10]) || 'th'}`;
}

/** A name that was not caught, saved as "?", is no answer. */
export const canBeAsked = ({ name }: PersonSummary): boolean => /\p{L}/u.test(name);

export function isRightName(answer: string, name: string): boolean {
  return fold(answer) === fold(name);
}

/** One round for each person, in random order. `players` are in the order they were met. */
export function dealRounds(players: Player[], random: () => number): Round[] {
  const names = [...new Map(players.filter(canBeAsked).map(({ name }) => [fold(name), name]))];

  function choicesFor(name: string): string[] {
    const picked = new Map([[fold(name), name]]);
    // Walking on from a random start always ends, where drawing again and again might not.
    for (let at = Math.floor(random() * names.length); picked.size < CHOICES; at = (at + 1) % names.length) {
      const [key, other] = names[at] ?? [];
      if (key === undefined || other === undefined || picked.has(key)) continue;
      picked.set(key, other);
      at = Math.floor(random() * names.length);
    }
    return shuffled([...picked.values()], random);
  }

  const rounds = players.map((person, index) => ({
    person,
    clue: person.photoUri
      ? null
      : (person.detail ??
        `The ${ordinal(index + 1)} person you ${person.timedAt ? `met, at ${showTime(person.timedAt)}` : 'added'}`),
    choices: names.length < CHOICES ? null : choicesFor(person.name),
  }));
  return shuffled(
    rounds.filter(({ person }) => canBeAsked(person)),
    random,
  );
}
