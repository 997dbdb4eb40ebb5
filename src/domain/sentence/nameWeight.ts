/** Weighs a run of words that could be a name by what stands before and after it. */
import { cueBefore, CUES } from './cues';
import { DETERMINERS, PREPOSITIONS, SUBJECTS } from './grammarWords';
import { isAdjective, isEverydayWord } from './lexicon';
import { ANYONE, NAME_WORDS, NAMED_THINGS, TOPICS, TRAITS } from './peopleWords';
import type { Reading } from './reading';
import { isPossessive, tokenAt, withoutClitic, type Span, type Token } from './tokens';
import {
  isGrammar,
  isModifier,
  isNounBeforeVerb,
  isOrdinary,
  isPast,
  isRole,
  isSurelyVerb,
  isVerb,
  looksLikeName,
  startsPredicate,
} from './wordKinds';

/** How strongly each position says "this is the person". The first of the strongest wins. */
export const WEIGHT = {
  introduced: 8,
  opening: 7,
  announced: 6,
  called: 5,
  afterRole: 4,
  equated: 3,
  loose: 2,
  guess: 1,
  none: 0,
};

const SOUNDS_LIKE_A_JOB = /^.{4,}(?:er|or|man|ant|ian)$/;
const OPENS_PLACE_NAME = /^(?:new|north|south|east|west)$/;
const DEGREE = /^(?:very|quite|super|pretty)$/;
const COLOUR = /^(?:red|blue|green|yellow|black|white|grey|gray|silver|pink)$/;
const FAMILY = /^(?:son|daughter|kid|child|toddler|wife|husband|brother|sister)$/;
const PLACING = /^(?:at|in|from|of|on|near|the|new|north|south|east|west)$/;
const HE_OR_SHE = /^(?:s?he(?:'s)?|they(?:'re)?)$/;

/** "Shared a cab" and "I really liked" tell of the user's own day. */
function isToldByUser(tokens: Token[]): boolean {
  const { key } = tokenAt(tokens, 0);
  return key === 'i' || key === 'we' || isPast(key);
}

function hasRole(tokens: Token[], from: number, to: number): boolean {
  return tokens.slice(from, to).some(({ key }) => isRole(key));
}

function isClosed(tokens: Token[], { to }: Span): boolean {
  return tokenAt(tokens, to - 1).endsPhrase || to === tokens.length;
}

/** After a preposition, article or verb comes a place or a thing: "from Leeds", "supports Arsenal". */
function isObject(tokens: Token[], { from }: Span): boolean {
  const { key } = tokenAt(tokens, from - 1);
  const earlier = tokenAt(tokens, from - 2).key;
  const governs = [PREPOSITIONS, DETERMINERS, NAMED_THINGS].some((words) => words.has(key));
  if (governs || isPossessive(key) || OPENS_PLACE_NAME.test(key) || /^(?:and|or|own)$/.test(key)) return true;
  // "Very bendy" and "a blue Subaru".
  if (DEGREE.test(key) || (/^an?$/.test(earlier) && (isAdjective(key) || COLOUR.test(key)))) return true;
  // In "from accounts Steve" and "plays drums Steve", what looks like a verb is a noun.
  const isNoun =
    PREPOSITIONS.has(earlier) || DETERMINERS.has(earlier) || (isVerb(earlier) && key.endsWith('s'));
  return !isNoun && (isVerb(key) || key.endsWith('ing'));
}

/** In "Uber driver called Mo" and "Leeds guy, Tom", the first word only describes the person. */
function describesLaterName({ tokens, isCased }: Reading, name: Span): boolean {
  if (isClosed(tokens, name) || !isRole(withoutClitic(tokenAt(tokens, name.to).key))) return false;
  const later = tokenAt(tokens, name.to + 1);
  const isCued = (length: number): boolean =>
    [CUES.named, CUES.nameIs, CUES.copula].some(
      (cue) => cueBefore(cue, tokens, name.to + 1 + length) === length,
    );
  const isName = isCased ? later.isCapital && !isGrammar(later.key) : looksLikeName(later.key);
  return [1, 2, 3].some(isCued) || (isName && ANYONE.has(tokenAt(tokens, name.to).key));
}

/** "A woman called Sue" is the person. "A dog called Max" and "has a son called Max" are not. */
function weighCalled(tokens: Token[], cue: Span): number {
  const bearer = tokenAt(tokens, cue.from - 1);
  if (bearer.endsPhrase || ANYONE.has(bearer.key)) return WEIGHT.called;
  if (NAMED_THINGS.has(withoutClitic(bearer.key))) return WEIGHT.none;
  const isOwned = cue.to - cue.from === 1 && cueBefore(CUES.ownership, tokens, cue.from) > 0;
  if (!isOwned) return WEIGHT.called;
  return FAMILY.test(bearer.key) ? WEIGHT.none : WEIGHT.guess;
}

/** "Fry moved to east London" has its subject, so a later name must be one too, or follow a pause. */
function isPartOfRemark(tokens: Token[], { from, to }: Span): boolean {
  const { key, endsPhrase } = tokenAt(tokens, 0);
  const verb = tokenAt(tokens, 1).key;
  const hasSubject =
    !endsPhrase && !isGrammar(key) && !isRole(key) && (isSurelyVerb(verb) || (isPast(verb) && !isVerb(key)));
  const previous = tokenAt(tokens, from - 1);
  const isSubject = startsPredicate(tokens, to) || HE_OR_SHE.test(tokenAt(tokens, to).key);
  return hasSubject && !isSubject && !(previous.endsPhrase && !previous.isCapital);
}

/** With no phrase to announce it, a name must stand apart from the words around it. */
function weighUnannounced({ tokens, mentions }: Reading, name: Span): number {
  const { from, to } = name;
  const first = tokenAt(tokens, from);
  const previous = tokenAt(tokens, from - 1);
  const next = tokenAt(tokens, to).key;
  if (isRole(previous.key.replace(/([^s])s$/, '$1')) || previous.key === 'one') {
    const isIntroduced = [2, 3].some((back) => cueBefore(CUES.introduced, tokens, from - back) > 0);
    return isIntroduced ? WEIGHT.introduced : WEIGHT.afterRole;
  }
  const isUnknown = !isOrdinary(first.key);
  const standsApart =
    isClosed(tokens, name) || isGrammar(next) || isPossessive(next) || startsPredicate(tokens, to);
  if (
    previous.key === "one's" ||
    [CUES.thisIs, CUES.copula].some((cue) => cueBefore(cue, tokens, from) > 0)
  ) {
    if (standsApart) return WEIGHT.equated;
    // "The new guy is prakash big cricket fan".
    return isUnknown && !isRole(next) && hasRole(tokens, 0, from) ? WEIGHT.guess : WEIGHT.none;
  }
  if (cueBefore(CUES.reported, tokens, from) > 0 && startsPredicate(tokens, to)) return WEIGHT.loose;
  if (isPartOfRemark(tokens, name)) return WEIGHT.none;
  if (previous.endsPhrase || mentions.some((mention) => mention.to === from)) {
    return standsApart || isRole(next) ? WEIGHT.loose : WEIGHT.none;
  }
  // "Spent the evening with Theo, he restores pianos".
  const isCompany = /^(?:with|against)$/.test(previous.key) && isToldByUser(tokens);
  const isReferredTo = isToldByUser(tokens)
    ? tokens.slice(to, to + 5).some(({ key }) => HE_OR_SHE.test(key))
    : HE_OR_SHE.test(next) && /^(?:with|to|about|for)$/.test(previous.key);
  if (isObject(tokens, name))
    return isCompany || (isReferredTo && !PLACING.test(previous.key)) ? WEIGHT.guess : WEIGHT.none;
  const isVague = !first.isCapital && NAME_WORDS.has(first.key) && isEverydayWord(first.key);
  // Two words alone may be a full name whose first part is an ordinary word.
  const isSurname = from === 1 && to === tokens.length;
  const isSure =
    HE_OR_SHE.test(next) ||
    ((standsApart || to > from + 1 || next.endsWith('ing') || TRAITS.has(next)) && !isVague && !isSurname);
  if (isSure) return WEIGHT.loose;
  // With no commas, a description follows straight on: "school run bilal dad of zara".
  return isUnknown && !isSurname && hasRole(tokens, to, to + 3) ? WEIGHT.guess : WEIGHT.none;
}

export function weighLikelyName(reading: Reading, name: Span): number {
  const { tokens } = reading;
  const { from } = name;
  const follows = (cue: RegExp): number => cueBefore(cue, tokens, from);
  const opens = from === 0 || [CUES.command, CUES.thisIs, CUES.copula].some((cue) => follows(cue) === from);
  if (opens) return describesLaterName(reading, name) ? WEIGHT.guess : WEIGHT.opening;
  if ([CUES.met, CUES.nameIs, CUES.sharedMoment].some((cue) => follows(cue) > 0)) return WEIGHT.announced;
  if (reading.isForeign) return WEIGHT.none;
  const called = follows(CUES.named);
  if (called > 0) return weighCalled(tokens, { from: from - called, to: from });
  // A recogniser that gave the first word a capital would have given a name one.
  const opening = tokenAt(tokens, 0);
  if (tokenAt(tokens, from).isLower && opening.isCapital && opening.key !== 'i') return WEIGHT.none;
  return follows(CUES.introduced) > 0 ? WEIGHT.introduced : weighUnannounced(reading, name);
}

/** An ordinary word is a name only where nothing else would make sense: "Moth keeps bees". */
export function weighOrdinaryWord(reading: Reading, name: Span): number {
  const { tokens } = reading;
  const { from, to } = name;
  const { key, isCapital } = tokenAt(tokens, from);
  const next = tokenAt(tokens, to).key;
  const isSubject = startsPredicate(tokens, to);
  const standsApart = isClosed(tokens, name) || isSubject || SUBJECTS.has(next);
  // "Stokes is a vet" does not open with a verb.
  const isNoun = !isVerb(key) || (to === 1 && isNounBeforeVerb(tokens, from));
  if (isRole(key) || isModifier(key) || !isNoun) return WEIGHT.none;
  // "His name badge" announces no name.
  if (cueBefore(CUES.nameIs, tokens, from) > 0)
    return /^(?:tag|badge)$/.test(key) ? WEIGHT.none : WEIGHT.announced;
  if (from > 0) {
    const isCued = [CUES.named, CUES.met].some((cue) => cueBefore(cue, tokens, from) > 0);
    return isCued && (standsApart || PREPOSITIONS.has(next)) ? WEIGHT.guess : WEIGHT.none;
  }
  if (TOPICS.has(key) || (to > 2 && isRole(tokenAt(tokens, 1).key))) return WEIGHT.none;
  if (isCapital && to > 1 && tokenAt(tokens, 1).isCapital) return WEIGHT.opening;
  if (looksLikeName(key)) return WEIGHT.guess;
  const isDescription = to > 1 ? !looksLikeName(tokenAt(tokens, to - 1).key) : SOUNDS_LIKE_A_JOB.test(key);
  if (isDescription || !(standsApart || reading.isForeign)) return WEIGHT.none;
  // "Sparrow jones moved here" has a surname and a verb, so its first word is a forename.
  if (to > 1 && isPast(next) && !isAdjective(key)) return WEIGHT.called;
  const isLabel = /^(?:is|was|called|named)$/.test(next) || isEverydayWord(key);
  return isSubject && !isLabel ? WEIGHT.called : WEIGHT.guess;
}
