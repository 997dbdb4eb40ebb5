/** Weighs each run of words that could be a name by what stands before and after it. */
import { cueBefore, CUES } from './cues';
import { DETERMINERS, FOREIGN, MODALS, NUMBERS, PREPOSITIONS, SUBJECTS } from './grammarWords';
import { isAdjective, isEverydayWord, isVerbStem } from './lexicon';
import { findNameEnd, startsPredicate } from './nameEnd';
import { ANYONE, NAME_WORDS, NAMED_THINGS, PARTICLES, TITLES, TOPICS, TRAITS } from './peopleWords';
import type { Reading } from './reading';
import { covers, isInitials, isPossessive, tokenAt, withoutClitic, type Span, type Token } from './tokens';
import { isGrammar, isModifier, isRole, isVerb, looksLikeName } from './wordKinds';

/** Nobody talks for longer than this before saying who. */
const WORDS_SEARCHED = 40;

/** How strongly each position says "this is the person". The first of the strongest wins. */
const WEIGHT = {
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

/** "Sarah's from Leeds" and "Sarah's number is" are about Sarah. "Sarah's mum" is not. */
function ownsSomething(tokens: Token[], { to }: Span): boolean {
  const last = tokenAt(tokens, to - 1);
  if (!isPossessive(last.key)) return false;
  const { key, isCapital, endsPhrase } = tokenAt(tokens, to);
  if (last.endsPhrase || key === '') return true;
  if (/^(?:birthday|number|phone|mobile|got|been|just|also|not|\d+)$/.test(key))
    return /^party$/.test(tokenAt(tokens, to + 1).key);
  if (DETERMINERS.has(key) || PREPOSITIONS.has(key) || (isCapital && isPossessive(key)))
    return key === 'next';
  if (isRole(key) || /^(?:wedding|ex|plus)$/.test(key) || NAMED_THINGS.has(key)) return true;
  const phrase = endsPhrase ? [] : tokens.slice(to + 1, to + 3);
  const noun = phrase.findIndex((token) => isRole(token.key) || NAMED_THINGS.has(token.key));
  if (noun === 0 || (noun === 1 && !isGrammar(phrase[0]?.key ?? ''))) return true;
  return !(
    /(?:ing|ed)$/.test(key) ||
    isModifier(key) ||
    TRAITS.has(key) ||
    NUMBERS.has(key) ||
    isAdjective(key) ||
    isPossessive(key) ||
    PREPOSITIONS.has(tokenAt(tokens, to + 1).key)
  );
}

/** Whether the first word is a name on its own showing, could be one, or cannot be. */
function judgeStart(reading: Reading, from: number): 'likely' | 'possible' | 'no' {
  const { tokens, isCased } = reading;
  const token = tokenAt(tokens, from);
  const next = tokenAt(tokens, from + 1);
  const key = withoutClitic(token.key);
  const startsSentence = from === 0 || /[.!?] $/.test(tokenAt(tokens, from - 1).text);
  if (!/\p{L}/u.test(key) || /^\d/.test(key)) return 'no';
  const nextIsName =
    !token.endsPhrase &&
    (token.isCapital && isCased ? next.isCapital : looksLikeName(withoutClitic(next.key)));
  // "Meet" is a given name too, so it leads in only where there is more to say.
  if (
    key === 'meet' &&
    from === 0 &&
    tokens.some(({ endsPhrase }, at) => endsPhrase && at < tokens.length - 1)
  )
    return 'no';
  if (isGrammar(key) || isGrammar(token.key)) {
    const isName =
      (NAME_WORDS.has(token.key) && (token.isCapital || from === 0)) ||
      (isInitials(key) && token.text.includes('.'));
    return isName && nextIsName ? 'likely' : 'no';
  }
  if (token.isLower && isCased && !(PARTICLES.has(key) && nextIsName)) {
    return from === 0 && looksLikeName(key) ? 'possible' : 'no';
  }
  const isArticle = PARTICLES.has(key) && FOREIGN.has(next.key);
  if (reading.isForeign && (FOREIGN.has(key) || isArticle) && !nextIsName) return 'no';
  if (TITLES.has(key) && !token.endsPhrase && (nextIsName || looksLikeName(key))) {
    return token.isCapital || !isRole(key) || from === 0 ? 'likely' : 'no';
  }
  if (TRAITS.has(key)) return 'no';
  if (token.isCapital && !startsSentence) return 'likely';
  if (!looksLikeName(key)) return 'possible';
  if (!NAME_WORDS.has(key) || token.endsPhrase || next.key === '' || key !== token.key) return 'likely';
  // "Rose keeps bees" and "Rose, vet", but "Green jacket", "Young man" and "Guy in the hat".
  if (ANYONE.has(key) && !nextIsName) return isVerb(next.key) && !CUES.named.test(next.key) ? 'likely' : 'no';
  if (isVerb(key) && PREPOSITIONS.has(next.key) && next.key !== 'from') return 'no';
  if (nextIsName || startsPredicate(tokens, from + 1) || isGrammar(next.key) || NAME_WORDS.has(next.key)) {
    return MODALS.has(key) && isVerbStem(next.key) && !nextIsName ? 'no' : 'likely';
  }
  return (isAdjective(key) && isEverydayWord(key)) || ANYONE.has(next.key) ? 'no' : 'likely';
}

/** An ordinary word is a name only where nothing else would make sense: "Moth keeps bees". */
function weighOrdinaryWord(reading: Reading, { from, to }: Span): number {
  const { tokens } = reading;
  const first = tokenAt(tokens, from);
  const isClosed = tokenAt(tokens, to - 1).endsPhrase || to === tokens.length;
  const endsHere = isClosed || startsPredicate(tokens, to) || SUBJECTS.has(tokenAt(tokens, to).key);
  if (first.key === 'meet' && to === tokens.length) return WEIGHT.opening;
  if (isRole(first.key) || isVerb(first.key) || isModifier(first.key)) return WEIGHT.none;
  if (cueBefore(CUES.nameIs, tokens, from) > 0) return WEIGHT.announced;
  if (from > 0) {
    const isCued = [CUES.named, CUES.met].some((cue) => cueBefore(cue, tokens, from) > 0);
    return isCued && (endsHere || PREPOSITIONS.has(tokenAt(tokens, to).key)) ? WEIGHT.guess : WEIGHT.none;
  }
  if ((CUES.command.test(first.key) && first.key !== 'meet') || TOPICS.has(first.key)) return WEIGHT.none;
  if (first.isCapital && tokenAt(tokens, 1).isCapital && to > 1) return WEIGHT.opening;
  if (looksLikeName(first.key)) return WEIGHT.guess;
  const isDescription = to > 1 && !looksLikeName(tokenAt(tokens, to - 1).key);
  if (isDescription || !(endsHere || reading.isForeign)) return WEIGHT.none;
  return startsPredicate(tokens, to) && !isEverydayWord(first.key) ? WEIGHT.called : WEIGHT.guess;
}

function weighPosition(reading: Reading, { from, to }: Span): number {
  const { tokens } = reading;
  const follows = (cue: RegExp): number => cueBefore(cue, tokens, from);
  const previous = tokenAt(tokens, from - 1);
  if (from === 0 || [CUES.command, CUES.thisIs, CUES.copula].some((cue) => follows(cue) === from))
    return WEIGHT.opening;
  if (follows(CUES.introduced) > 0) return WEIGHT.introduced;
  if (follows(CUES.met) > 0 || follows(CUES.nameIs) > 0 || follows(CUES.sharedMoment) > 0)
    return WEIGHT.announced;
  if (reading.isForeign) return WEIGHT.none;

  const called = follows(CUES.named);
  if (called > 0) {
    const isOthers =
      called === 1 &&
      cueBefore(CUES.ownership, tokens, from - 1) > 0 &&
      !ANYONE.has(tokenAt(tokens, from - 2).key);
    return NAMED_THINGS.has(tokenAt(tokens, from - called - 1).key)
      ? WEIGHT.none
      : isOthers
        ? WEIGHT.guess
        : WEIGHT.called;
  }
  const next = tokenAt(tokens, to);
  // A recogniser that gave the first word a capital would have given a name one.
  if (tokenAt(tokens, from).isLower && tokenAt(tokens, 0).isCapital && tokenAt(tokens, 0).key !== 'i')
    return WEIGHT.none;
  const isClosed = tokenAt(tokens, to - 1).endsPhrase || next.key === '';
  const standsAlone = isClosed || isGrammar(next.key) || startsPredicate(tokens, to);
  if (isRole(previous.key) || previous.key === 'one') {
    const isIntroduced = [1, 2, 3].some((back) => cueBefore(CUES.introduced, tokens, from - back) > 0);
    return isIntroduced ? WEIGHT.introduced : WEIGHT.afterRole;
  }
  if (follows(CUES.thisIs) > 0 || follows(CUES.copula) > 0) return standsAlone ? WEIGHT.equated : WEIGHT.none;
  if (previous.endsPhrase || reading.mentions.some((mention) => mention.to === from))
    return standsAlone || isRole(next.key) ? WEIGHT.loose : WEIGHT.none;
  // After a preposition, article or verb comes a place or a thing: "from Leeds", "supports Arsenal".
  const isObject =
    PREPOSITIONS.has(previous.key) ||
    DETERMINERS.has(previous.key) ||
    NAMED_THINGS.has(previous.key) ||
    isPossessive(previous.key) ||
    (/^(?:and|or|new|north|south|east|west|\w+ing)$/.test(previous.key) &&
      !isGrammar(tokenAt(tokens, from - 2).key)) ||
    /^(?:new|north|south|east|west)$/.test(previous.key) ||
    (isVerb(previous.key) &&
      !isVerb(tokenAt(tokens, from - 2).key) &&
      !PREPOSITIONS.has(tokenAt(tokens, from - 2).key) &&
      !DETERMINERS.has(tokenAt(tokens, from - 2).key));
  const isVague =
    !tokenAt(tokens, from).isCapital &&
    NAME_WORDS.has(tokenAt(tokens, from).key) &&
    isEverydayWord(tokenAt(tokens, from).key);
  return from > 1 && standsAlone && !isObject && !isVague ? WEIGHT.loose : WEIGHT.none;
}

/** "Tom, sorry, Tim" and "Ravi, Ravi Patel" mean the second name. */
function followCorrection(reading: Reading, name: Span): Span {
  const { tokens } = reading;
  for (let from = name.to; from <= name.to + 5 && from < tokens.length; from++) {
    const isRepeat =
      from === name.to &&
      tokenAt(tokens, from - 1).endsPhrase &&
      tokenAt(tokens, from).key === tokenAt(tokens, name.from).key;
    const isCorrection = from > name.to && cueBefore(CUES.correction, tokens, from) === from - name.to;
    if ((isRepeat || isCorrection) && judgeStart(reading, from) === 'likely') {
      return followCorrection(reading, { from, to: findNameEnd(reading, from) });
    }
  }
  return name;
}

export function findName(reading: Reading): Span | undefined {
  const { tokens, mentions } = reading;
  let best: Span | undefined;
  let bestWeight = WEIGHT.none;
  for (let from = 0; from < Math.min(tokens.length, WORDS_SEARCHED); from++) {
    const start = judgeStart(reading, from);
    if (start === 'no') continue;
    const span = { from, to: findNameEnd(reading, from) };
    const mention = mentions.find((known) => covers(known, from));
    if (mention && (mention.to >= span.to || mention.to > mention.from + 1)) {
      from = mention.to - 1;
      continue;
    }
    const weigh = start === 'likely' ? weighPosition : weighOrdinaryWord;
    const weight = ownsSomething(tokens, span) ? WEIGHT.none : weigh(reading, span);
    if (weight > bestWeight) [best, bestWeight] = [span, weight];
    if (start === 'likely' || weight > WEIGHT.guess) from = span.to - 1;
  }
  return best && followCorrection(reading, best);
}
