import { showTime } from './calendar';
import type { PersonSummary, Timestamp } from './model';
import { fold } from './text';

export const MIN_PLAYERS = 2;
const CHOICES = 4;
const TITLE = /^(?:mr|mrs|ms|mx|miss|dr|doctor|prof|professor|sir|dame|rev|fr|jr|sr|phd)$/;

export interface Round {
  person: PersonSummary;
  /** Stands in for a photo that is missing or cannot be seen. */
  clue: string;
  /** Tells apart two people with the same detail. */
  hint: string | null;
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

/** Why there is no game with these guests. */
export function whyNoGame(guests: PersonSummary[]): string | undefined {
  const count = guests.filter(canBeAsked).length;
  if (count >= MIN_PLAYERS) return undefined;
  return count === 0 ? 'Meet two people to practise.' : 'Meet one more person to practise.';
}

const wordsOf = (text: string): string[] => fold(text).match(/[\p{L}\p{M}\p{N}]+/gu) ?? [];

function withoutTitles(name: string): string[] {
  const words = wordsOf(name);
  const rest = words.filter((word) => !TITLE.test(word));
  return rest.length > 0 ? rest : words;
}

/** A choice is right or not. A typed name may leave out titles, punctuation, and all but its first or last word. */
export function isRightAnswer({ person, choices }: Round, answer: string): boolean {
  if (choices) return answer === person.name;
  const [typed, name] = [withoutTitles(answer), withoutTitles(person.name)];
  if (typed.join('') === name.join('')) return true;
  const isAnEnd = (word: string): boolean => word.length > 1 && (word === name[0] || word === name.at(-1));
  return typed.every((word) => name.includes(word)) && typed.some(isAnEnd);
}

/** Null if nothing else is left. */
function withoutName(detail: string, name: string): string | null {
  const secret = withoutTitles(name).filter((word) => word.length > 1);
  const masked = detail.replace(/[\p{L}\p{M}\p{N}]+/gu, (word) => (secret.includes(fold(word)) ? '…' : word));
  return masked !== detail && wordsOf(masked).length === 0 ? null : masked.replace(/…( …)+/g, '…');
}

const detailKey = (detail: string): string => wordsOf(detail).join(' ') || detail;

/** One round for each person, in random order. `players` are in the order they were met. */
export function dealRounds(players: Player[], random: () => number): Round[] {
  const asked = players.filter(canBeAsked);
  const names = [...new Map(asked.map(({ name }) => [fold(name), name]))];
  const namesByDetail = new Map<string, Set<string>>();
  for (const { name, detail } of asked) {
    if (detail === null) continue;
    const key = detailKey(detail);
    namesByDetail.set(key, (namesByDetail.get(key) ?? new Set<string>()).add(fold(name)));
  }

  /** `alike` are the names that the clue fits, which are offered only if there are too few others. */
  function choicesFor(name: string, alike: Set<string>): string[] {
    const picked = new Map([[fold(name), name]]);
    const canAvoid = names.length - alike.size >= CHOICES - 1;
    // Walking on from a random start always ends, where drawing again and again might not.
    for (let at = Math.floor(random() * names.length); picked.size < CHOICES; at = (at + 1) % names.length) {
      const [key, other] = names[at] ?? [];
      if (key === undefined || other === undefined || picked.has(key) || (canAvoid && alike.has(key)))
        continue;
      picked.set(key, other);
      at = Math.floor(random() * names.length);
    }
    return shuffled([...picked.values()], random);
  }

  const rounds = players.flatMap((person, index) => {
    if (!canBeAsked(person)) return [];
    const { name, detail, timedAt } = person;
    const order = `The ${ordinal(index + 1)} person you ${timedAt ? `met, at ${showTime(timedAt)}` : 'added'}`;
    const alike = (detail !== null && namesByDetail.get(detailKey(detail))) || new Set([fold(name)]);
    return {
      person,
      clue: (detail && withoutName(detail, name)) ?? order,
      hint: alike.size > 1 ? order : null,
      choices: names.length < CHOICES ? null : choicesFor(name, alike),
    };
  });
  return shuffled(rounds, random);
}

export interface Game {
  /** Everyone once, and then those who were missed. */
  rounds: Round[];
  playerCount: number;
  position: number;
}

export function startGame(players: Player[], random: () => number): Game {
  const rounds = dealRounds(players, random);
  return { rounds, playerCount: rounds.length, position: 0 };
}

/** A name missed for the first time comes back at the end. */
export function advance(game: Game, wasRight: boolean, random: () => number): Game {
  const { rounds, playerCount, position } = game;
  const round = rounds[position];
  const again =
    round && !wasRight && position < playerCount
      ? [{ ...round, choices: round.choices && shuffled(round.choices, random) }]
      : [];
  return { playerCount, rounds: [...rounds, ...again], position: position + 1 };
}

export function showProgress({ rounds, playerCount, position }: Game): string {
  return position < playerCount
    ? `${position + 1} of ${playerCount}`
    : `Once more · ${rounds.length - position} to go`;
}
