import { LIMITS } from '../lengths';
import { capitalise } from '../text';
import { PREPOSITIONS, setOf } from './grammarWords';
import { isVerbStem } from './lexicon';
import { isAboutMeeting } from './meeting';
import { TRAITS } from './peopleWords';
import type { Reading } from './reading';
import { covers, textOf, tokenAt, trimEnd, type Span, type Token } from './tokens';
import type { Fact } from './types';
import { isGrammar, isRole, isVerb } from './wordKinds';

const LONGEST_PLACE = 5;
const ARTICLES = setOf('the my our a');
const AT = setOf('at in on during outside inside');
const NOT_PLACES = setOf(`
  lunch dinner breakfast brunch noon midnight home least all moment end start time back front same table
  party wedding funeral birthday meeting christmas easter march april may june july august person passing`);

/** Where "at the" starts before the word at `index`. */
function findPreposition(tokens: Token[], index: number): number {
  return index - (ARTICLES.has(tokenAt(tokens, index - 1).key) ? 2 : 1);
}

function findPlaceEnd({ tokens }: Reading, name: Span | undefined, from: number): number {
  const { isCapital } = tokenAt(tokens, from);
  let to = from;
  while (to < Math.min(tokens.length, from + LONGEST_PLACE) && !(name && covers(name, to))) {
    const token = tokenAt(tokens, to);
    const joins =
      isCapital &&
      /^(?:of|and|&)$/.test(token.key) &&
      tokenAt(tokens, to + 1).isCapital &&
      !isGrammar(tokenAt(tokens, to + 1).key);
    const isOver =
      isGrammar(token.key) || /^\d/.test(token.key) || (to > from && token.isLower && isVerb(token.key));
    if (isOver && !joins) break;
    to++;
    if (token.endsPhrase) break;
  }
  return to;
}

function findNewPlace(reading: Reading, name: Span | undefined): Fact[] {
  const { tokens, mentions } = reading;
  for (const [at, { key, endsPhrase }] of tokens.entries()) {
    if ((key !== 'at' && key !== 'in') || endsPhrase) continue;
    const hasArticle = ARTICLES.has(tokenAt(tokens, at + 1).key);
    const from = at + (hasArticle ? 2 : 1);
    const to = findPlaceEnd(reading, name, from);
    if (to === from || tokenAt(tokens, at + 1).key === 'a' || NOT_PLACES.has(tokenAt(tokens, to - 1).key))
      continue;
    if (mentions.some((mention) => covers(mention, from))) continue;
    const previous = tokenAt(tokens, at - 1).key;
    // "In" also dresses people: "the guy in the red scarf".
    const isPlace =
      key === 'at'
        ? isAboutMeeting(reading, name, at) ||
          (hasArticle && !/^(?:good|great|bad|best|look\w*)$/.test(previous))
        : isAboutMeeting(reading, name, at) &&
          (tokenAt(tokens, from).isCapital ||
            /^(?:park|pub|cafe|gym|library|office|bar|shop)$/.test(tokenAt(tokens, to - 1).key));
    const place = capitalise(trimEnd(textOf(tokens, { from, to })));
    if (isPlace && place.length <= LIMITS.place)
      return [{ kind: 'place', id: null, name: place, isSure: false }];
  }
  return [];
}

/** The notebook's places and gatherings that were named, and one new place if none was the meeting's. */
export function findPlaces(reading: Reading, name: Span | undefined): Fact[] {
  const { tokens, mentions } = reading;
  const facts = new Map<string, Fact>();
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
      findPlaceEnd(reading, name, from) !== to + 1 ||
      isRole(tokenAt(tokens, to).key) ||
      TRAITS.has(tokenAt(tokens, to).key);
    const isSure = isWhole && AT.has(tokenAt(tokens, at).key) && isAboutMeeting(reading, name, at);
    if (!facts.get(kind + id)?.isSure) facts.set(kind + id, { kind, id, name: known, isSure });
  }
  const found = [...facts.values()];
  const isFiled = found.some(({ kind, isSure }) => kind === 'place' && isSure);
  return isFiled ? found : [...found, ...findNewPlace(reading, name)];
}
