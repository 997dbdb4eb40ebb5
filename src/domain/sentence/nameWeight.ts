/** Weighs a run of words that could be a name by what stands before and after it. */
import { cueBefore, CUES } from './cues';
import { DETERMINERS, PREPOSITIONS, SUBJECTS } from './grammarWords';
import { isEverydayWord } from './lexicon';
import { ANYONE, NAME_WORDS, NAMED_THINGS, TOPICS, TRAITS } from './peopleWords';
import type { Reading } from './reading';
import { isPossessive, tokenAt, withoutClitic, type Span, type Token } from './tokens';
import { isGrammar, isModifier, isRole, isVerb, looksLikeName, startsPredicate } from './wordKinds';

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
const PLACING = /^(?:at|in|from|of|on|near|the|new|north|south|east|west)$/;
const HE_OR_SHE = /^(?:s?he(?:'s)?|they(?:'re)?)$/;

/** "Shared a cab" and "I really liked" tell of the user's own day. */
function isToldByUser(tokens: Token[]): boolean {
  const { key } = tokenAt(tokens, 0);
  return key === 'i' || key === 'we' || (isVerb(key) && !key.endsWith('s'));
}

function isClosed(tokens: Token[], { to }: Span): boolean {
  return tokenAt(tokens, to - 1).endsPhrase || to === tokens.length;
}

/** After a preposition, article or verb comes a place or a thing: "from Leeds", "supports Arsenal". */
function isObject(tokens: Token[], { from }: Span): boolean {
  const { key } = tokenAt(tokens, from - 1);
  const earlier = tokenAt(tokens, from - 2).key;
  const governs = [PREPOSITIONS, DETERMINERS, NAMED_THINGS].some((words) => words.has(key));
  if (governs || isPossessive(key) || OPENS_PLACE_NAME.test(key) || key === 'and' || key === 'or')
    return true;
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

/** "A woman called Sue" is the person. "A dog called Max" is not, and "has a son called Max" hardly. */
function weighCalled(tokens: Token[], cue: Span): number {
  const bearer = tokenAt(tokens, cue.from - 1);
  if (bearer.endsPhrase || ANYONE.has(bearer.key)) return WEIGHT.called;
  if (NAMED_THINGS.has(withoutClitic(bearer.key))) return WEIGHT.none;
  const isOwned = cue.to - cue.from === 1 && cueBefore(CUES.ownership, tokens, cue.from) > 0;
  return isOwned ? WEIGHT.guess : WEIGHT.called;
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
  const standsApart =
    isClosed(tokens, name) || isGrammar(next) || isPossessive(next) || startsPredicate(tokens, to);
  if (
    previous.key === "one's" ||
    [CUES.thisIs, CUES.copula].some((cue) => cueBefore(cue, tokens, from) > 0)
  ) {
    return standsApart ? WEIGHT.equated : WEIGHT.none;
  }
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
  return isSure ? WEIGHT.loose : WEIGHT.none;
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
  if (isRole(key) || isVerb(key) || isModifier(key)) return WEIGHT.none;
  if (cueBefore(CUES.nameIs, tokens, from) > 0) return WEIGHT.announced;
  if (from > 0) {
    const isCued = [CUES.named, CUES.met].some((cue) => cueBefore(cue, tokens, from) > 0);
    return isCued && (standsApart || PREPOSITIONS.has(next)) ? WEIGHT.guess : WEIGHT.none;
  }
  if (TOPICS.has(key) || (to > 2 && isRole(tokenAt(tokens, 1).key))) return WEIGHT.none;
  if (isCapital && to > 1 && tokenAt(tokens, 1).isCapital) return WEIGHT.opening;
  if (looksLikeName(key)) return WEIGHT.guess;
  const isDescription = to > 1 ? !looksLikeName(tokenAt(tokens, to - 1).key) : SOUNDS_LIKE_A_JOB.test(key);
  if (isDescription || !(standsApart || reading.isForeign)) return WEIGHT.none;
  const isLabel = /^(?:is|was|called|named)$/.test(next) || isEverydayWord(key);
  return isSubject && !isLabel ? WEIGHT.called : WEIGHT.guess;
}
