import { cueBefore, CUES } from './cues';
import { findNameEnd } from './nameEnd';
import { judgeStart, type Start } from './nameStart';
import { weighLikelyName, weighOrdinaryWord, WEIGHT } from './nameWeight';
import { ownsSomething } from './ownership';
import { PAIR_WORDS, PARTICLES, TITLES } from './peopleWords';
import type { Reading } from './reading';
import { covers, keysOf, tokenAt, type Span, type Token } from './tokens';
import { outlivesAdmission } from './unnamed';
import { isPlainName } from './wordKinds';

/** Nobody talks for longer than this before saying who. */
const WORDS_SEARCHED = 40;
const LONGEST_CORRECTION = 5;
const LONGEST_LOWER_CASE_NAME = 4;

/** A doubled syllable is a name ("Mei Mei"). A longer word, or one with a filler between, was said twice. */
function isRestart({ tokens, places }: Reading, index: number): boolean {
  const { key } = tokenAt(tokens, index);
  const hasFiller = places[index + 1] !== (places[index] ?? 0) + 1;
  return key === tokenAt(tokens, index + 1).key && (hasFiller || /[aeiou][^aeiouy]+[aeiouy]/.test(key));
}

/** "Tom, sorry, Tim" and "Ravi, Ravi Patel" mean the second name. */
function followCorrection(reading: Reading, name: Span): Span {
  const { tokens } = reading;
  const said = keysOf(tokens, name.from, name.to);
  const isRepeated =
    tokenAt(tokens, name.to - 1).endsPhrase && keysOf(tokens, name.to, 2 * name.to - name.from) === said;
  if (name.to > name.from + 1 && isRestart(reading, name.from)) return { from: name.from + 1, to: name.to };
  for (let gap = 0; gap <= LONGEST_CORRECTION; gap++) {
    const from = name.to + gap;
    const isRetracted = gap === 0 ? isRepeated : cueBefore(CUES.correction, tokens, from) === gap;
    if (isRetracted && judgeStart(reading, from) === 'likely') {
      return followCorrection(reading, { from, to: findNameEnd(reading, from) });
    }
  }
  return name;
}

/** A long run of unknown words with no capitals shows no place to split. */
function isTooLong(tokens: Token[], { from, to }: Span): boolean {
  const words = tokens
    .slice(from, to)
    .filter(({ key, isLower }) => isLower && !PARTICLES.has(key) && !TITLES.has(key));
  const join = words.findIndex(({ key }) => PAIR_WORDS.has(key));
  // More words before "and" than after it are a list of people with its commas missing.
  return join < 0 ? words.length > LONGEST_LOWER_CASE_NAME : join > Math.min(2, words.length - join - 1);
}

function weigh(reading: Reading, span: Span, start: Start): number {
  const { tokens, admission } = reading;
  if (ownsSomething(tokens, span)) return WEIGHT.none;
  const weight = start === 'likely' ? weighLikelyName(reading, span) : weighOrdinaryWord(reading, span);
  if (!admission) return weight;
  // The speaker has no name to give, so a guess would be someone or something else.
  const isPlausible = span.from < admission.from ? weight > WEIGHT.loose : start === 'likely';
  return isPlausible && outlivesAdmission(tokens, admission, span)
    ? Math.max(weight, WEIGHT.guess)
    : WEIGHT.none;
}

/** The run of words that most strongly names the person, wherever it stands. */
export function findName(reading: Reading): Span | undefined {
  const { tokens, mentions, admission } = reading;
  if (mentions.length === 0 && isPlainName(tokens)) return { from: 0, to: tokens.length };
  let best: Span | undefined;
  let bestWeight = WEIGHT.none;
  for (let from = 0; from < Math.min(tokens.length, WORDS_SEARCHED); from++) {
    const start = judgeStart(reading, from);
    if (start === 'no' || (admission && covers(admission, from))) continue;
    const end = findNameEnd(reading, from);
    const span = { from, to: admission && from < admission.from ? Math.min(end, admission.from) : end };
    // A place of one word may open a longer name: "London Okafor".
    const mention = mentions.find((known) => covers(known, from));
    if (mention && (mention.to >= span.to || mention.to > mention.from + 1)) {
      from = mention.to - 1;
      continue;
    }
    const weight = weigh(reading, span, start);
    if (weight > bestWeight) [best, bestWeight] = [span, weight];
    if (start === 'likely' || weight > WEIGHT.guess) from = span.to - 1;
  }
  return best && !isTooLong(tokens, best) ? followCorrection(reading, best) : undefined;
}
