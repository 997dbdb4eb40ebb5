import { cueBefore, CUES } from './cues';
import { DETERMINERS, NUMBERS, PREPOSITIONS, TIME_WORDS } from './grammarWords';
import type { Reading } from './reading';
import { covers, keysOf, tokenAt, type Span } from './tokens';
import { isRole, isVerb } from './wordKinds';

const LONGEST_CLAUSE = 16;

/** In "he met his wife at the gym" the meeting is not ours. */
function isOurMeeting({ tokens }: Reading, name: Span | undefined, cue: Span): boolean {
  if (/^(?:and |so )?(?:i|we)\b/.test(keysOf(tokens, cue.from, cue.to))) return true;
  const subject = tokenAt(tokens, cue.from - 1);
  if (!subject.endsPhrase && /^(?:he|she|they|who|never|not|\w+n't)$/.test(subject.key)) return false;
  const object = tokenAt(tokens, cue.to).key;
  const isAfterName = name?.to === cue.from && !subject.endsPhrase;
  if (
    isAfterName &&
    !(/^(?:him|her|them|last)$/.test(object) || PREPOSITIONS.has(object) || TIME_WORDS.has(object))
  )
    return false;
  const isTheirs = /^(?:his|her|their)$/.test(object);
  return cue.from === 0 || !(isTheirs && isRole(tokenAt(tokens, cue.to + 1).key));
}

/**
 * Whether the phrase at `index` says where or when we met: it follows a verb of meeting with no other
 * verb between, or nothing but the name, places and times come before it.
 */
export function isAboutMeeting(reading: Reading, name: Span | undefined, index: number): boolean {
  const { tokens, mentions } = reading;
  let isBare = true;
  for (let at = index - 1; at >= 0; at--) {
    if (index - at > LONGEST_CLAUSE) return false;
    if ((name && covers(name, at)) || mentions.some((mention) => covers(mention, at))) continue;
    const { key, isCapital, endsPhrase } = tokenAt(tokens, at);
    const cue = Math.max(
      ...[CUES.met, CUES.sharedMoment, CUES.introduced].map((met) => cueBefore(met, tokens, at + 1)),
    );
    if (cue > 0) return isOurMeeting(reading, name, { from: at + 1 - cue, to: at + 1 });
    // "I was at the gym and met Sam".
    if (name && name.from > at && /^(?:(?:i|we) )?(?:was|were)$/.test(keysOf(tokens, 0, at + 1)))
      return isBare;
    const isNoun =
      (isCapital && at > 0) || DETERMINERS.has(tokenAt(tokens, at - 1).key) || TIME_WORDS.has(key);
    const isNaming = key === 'called' || key === 'named';
    if ((isVerb(key) && !isNoun && !isNaming) || (/^(?:s?he|they|who)(?:'|$)|ing$/.test(key) && !isNoun))
      return false;
    // "I met Luis, barista at the cafe" says where he works.
    if (!isBare && endsPhrase) return false;
    if (isRole(key) && name && at >= name.to) return false;
    isBare &&=
      TIME_WORDS.has(key) ||
      PREPOSITIONS.has(key) ||
      NUMBERS.has(key) ||
      /^(?:the|a|last|this|again|day|couple|\d+)$/.test(key);
  }
  return isBare;
}
