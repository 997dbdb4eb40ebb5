import { LIMITS } from '../lengths';
import { capitalise } from '../text';
import { PREPOSITIONS, setOf } from './grammarWords';
import { isVerbStem } from './lexicon';
import { isAboutMeeting } from './meeting';
import { findPartlyNamed } from './partlyNamed';
import { ARTICLES, describesPerson, findPlacePhrases, findRunEnd, type PlacePhrase } from './placePhrase';
import { MEALS_AND_TIMES, NOWHERE, OCCASIONS } from './placeWords';
import type { Reading } from './reading';
import { covers, textOf, tokenAt, trimEnd, type Span, type Token } from './tokens';
import type { Fact, Known } from './types';
import { isGrammar } from './wordKinds';

type PlaceFact = Extract<Fact, { kind: 'place' | 'gathering' }>;

const MOST_PHRASES = 4;
const MOST_OFFERS = 2;
const AT = setOf('at in on during outside inside');

/** Where "at the" starts before the word at `index`. */
function findPreposition(tokens: Token[], index: number): number {
  return index - (ARTICLES.has(tokenAt(tokens, index - 1).key) ? 2 : 1);
}

/** "At lunch" says when, whatever follows. "The breakfast club" and "Midnight Espresso" are places. */
function isTime(tokens: Token[], { from, hasArticle }: PlacePhrase): boolean {
  const second = tokenAt(tokens, from + 1);
  const isName = hasArticle || second.isCapital || second.key === 'club';
  return !isName && MEALS_AND_TIMES.has(tokenAt(tokens, from).key);
}

function toNewPlace(reading: Reading, name: Span | undefined, phrase: PlacePhrase): PlaceFact[] {
  const { tokens, mentions } = reading;
  const { at, from, to, hasArticle } = phrase;
  const last = tokenAt(tokens, to - 1).key;
  const isNoPlace = [NOWHERE, OCCASIONS, MEALS_AND_TIMES].some((words) => words.has(last));
  if (to === from || isNoPlace || isTime(tokens, phrase)) return [];
  if (mentions.some((mention) => covers(mention, from))) return [];
  // "In" also dresses people: "the guy in the red scarf".
  const isPlace =
    tokenAt(tokens, at).key === 'at'
      ? hasArticle || isAboutMeeting(reading, name, at)
      : (tokenAt(tokens, from).isCapital || /^(?:park|pub|cafe|gym|library|office|bar|shop)$/.test(last)) &&
        isAboutMeeting(reading, name, at);
  const place = capitalise(trimEnd(textOf(tokens, phrase)));
  return isPlace && place.length <= LIMITS.place
    ? [{ kind: 'place', id: null, name: place, isSure: false }]
    : [];
}

function findWhollyNamed(reading: Reading, name: Span | undefined): PlaceFact[] {
  const { tokens, mentions } = reading;
  const facts = new Map<string, PlaceFact>();
  for (const { kind, id, name: known, from, to } of mentions) {
    const at = findPreposition(tokens, from);
    const { key, isLower } = tokenAt(tokens, from);
    const previous = tokenAt(tokens, from - 1);
    // A place called Work is not meant in "does work on boats".
    const isPlaced =
      previous.endsPhrase ||
      PREPOSITIONS.has(previous.key) ||
      ARTICLES.has(previous.key) ||
      name?.to === from;
    const isWord = to === from + 1 && (isGrammar(key) || (isLower && isVerbStem(key) && !isPlaced));
    if (isWord || (name && covers(name, from))) continue;
    // "At the gym shop" may be somewhere else.
    const isWhole =
      tokenAt(tokens, to - 1).endsPhrase ||
      findRunEnd(reading, name, from) !== to + 1 ||
      describesPerson(tokenAt(tokens, to).key);
    const isSure = isWhole && AT.has(tokenAt(tokens, at).key) && isAboutMeeting(reading, name, at);
    if (!facts.get(kind + id)?.isSure) facts.set(kind + id, { kind, id, name: known, isSure });
  }
  return [...facts.values()];
}

/** The places and gatherings that were named whole or in part, and one new place if none was the meeting's. */
export function findPlaces(reading: Reading, name: Span | undefined, known: Known): Fact[] {
  const whole = findWhollyNamed(reading, name);
  const partly: PlaceFact[] = [];
  const fresh: PlaceFact[] = [];
  for (const phrase of findPlacePhrases(reading, name).slice(0, MOST_PHRASES)) {
    if (reading.mentions.some((mention) => covers(mention, phrase.from) && mention.to >= phrase.to)) continue;
    const matches = findPartlyNamed(reading, name, phrase, known);
    if (matches.length === 0) fresh.push(...toNewPlace(reading, name, phrase));
    for (const { kind, id, name: title } of matches) {
      const isListed = [...whole, ...partly].some((fact) => fact.kind === kind && fact.id === id);
      if (!isListed) partly.push({ kind, id, name: title, isSure: false });
    }
  }
  const isFiled = whole.some(({ kind, isSure }) => kind === 'place' && isSure);
  return [...whole, ...partly.slice(0, MOST_OFFERS), ...fresh.slice(0, isFiled ? 0 : 1)];
}
