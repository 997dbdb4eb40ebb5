import { cueBefore, CUES } from './cues';
import type { Reading } from './reading';
import { keysOf, tokenAt, type Span, type Token } from './tokens';
import { looksLikeName } from './wordKinds';

const LONGEST_OPENING = 8;

/** The words of a name that was taken back: "Tom, sorry," before "Tim". */
function countRetraction(tokens: Token[], index: number): number {
  const apology = cueBefore(CUES.correction, tokens, index);
  let from = index - apology;
  while (index - apology - from < 3 && looksLikeName(tokenAt(tokens, from - 1).key)) {
    from--;
    if (tokenAt(tokens, from - 1).endsPhrase) break;
  }
  const isRepeat = tokenAt(tokens, from).key === tokenAt(tokens, index).key;
  return from < index - apology && (apology > 0 || isRepeat) ? index - from : 0;
}

/** Where the words that only lead up to the name begin: "I just met", "a guy called", "is". */
function findLeadInStart(tokens: Token[], name: Span): number {
  let from = name.from - countRetraction(tokens, name.from);
  const longest = (...cues: RegExp[]): number => Math.max(...cues.map((cue) => cueBefore(cue, tokens, from)));
  if (longest(CUES.sharedMoment) > 0) return tokenAt(tokens, from - 1).key === 'with' ? from - 1 : from;
  if (longest(CUES.introduced) > 0) return from;
  from -= longest(CUES.met, CUES.named, CUES.nameIs, CUES.thisIs, CUES.copula);
  // "A guy" says nothing, but "a tall guy" does.
  const someone = longest(CUES.someone);
  const isBare = someone > 1 || from === someone || cueBefore(CUES.met, tokens, from - someone) > 0;
  if (someone > 0 && isBare) {
    from -= someone;
    from -= longest(CUES.met, CUES.thisIs);
  }
  return from;
}

/** The lead-in that opens the sentence, if one ends by `end`: "I just met", "remember". */
export function findOpening(tokens: Token[], end: number): Span {
  let to = Math.min(end, LONGEST_OPENING);
  const opens = (cue: RegExp): boolean => cueBefore(cue, tokens, to) === to;
  while (to > 0 && ![CUES.met, CUES.command, CUES.thisIs].some(opens)) to--;
  return { from: 0, to };
}

/** The tokens that say nothing about the person, as spans around the name. */
export function findLeadIns({ tokens, admission }: Reading, name: Span): Span[] {
  let from = findLeadInStart(tokens, name);
  // "What's his name" goes whole when the name follows it.
  if (admission && admission.to <= name.from && from <= admission.to) from = Math.min(from, admission.from);
  const closing = /^(?:who(?= )|(?:is|was) (?:his|her|their) name)/.exec(
    keysOf(tokens, name.to, name.to + 3),
  );
  return [
    findOpening(tokens, from),
    { from, to: name.from },
    { from: name.to, to: name.to + (closing?.[0].split(' ').length ?? 0) },
  ];
}
