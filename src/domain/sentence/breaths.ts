/** A recogniser closes each breath with a full stop, also in the middle of a phrase. */
import { keysOf, tokenAt, type Token } from './tokens';
import { isGrammar, isPast, isVerb, looksLikeName } from './wordKinds';

const CLAUSE_REACH = 5;
const NEVER_LAST = /^(?:the|my|our|your|their|and|or|but|because)$/;
const SELDOM_LAST = /^(?:at|from|of|with|to|for|in|into|is|was|are|s?he's|called|named)$/;
/** What lets such a word end a sentence: "where he's from", "easy to talk to". */
const STRANDING = /(?:^| )(?:(?:where|who|what|how|as)(?: \S+)*|to \S+)$/;
const OPENS_SENTENCE = /^(?:i|we|s?he|they|it)(?:'|$)/;

function isMidPhrase(tokens: Token[], index: number): boolean {
  const { key, isCapital } = tokenAt(tokens, index);
  const previous = tokenAt(tokens, index - 1).key;
  const next = tokenAt(tokens, index + 1);
  if (isCapital || next.key === '') return false;
  if (NEVER_LAST.test(key)) return key !== 'my' || !looksLikeName(previous);
  // "A." may be an initial, and An and My are names.
  if (/^an?$/.test(key)) return previous.length > 1 && (isGrammar(previous) || isVerb(previous));
  // The first digits of a phone number.
  if (/^[0+]\d{2,5}$/.test(key)) return /^\d{3,}$/.test(next.key);
  if (!SELDOM_LAST.test(key) || OPENS_SENTENCE.test(next.key)) return false;
  if (key === 'in' && isPast(previous) && previous !== 'born') return false;
  return !STRANDING.test(keysOf(tokens, index - CLAUSE_REACH, index));
}

/** Takes out the stops that end no sentence: "Ravi works at. Google". */
export function joinBreaths(tokens: Token[]): Token[] {
  return tokens.map((token, index) =>
    /[a-z\d]\. $/.test(token.text) && isMidPhrase(tokens, index)
      ? { ...token, text: `${token.text.slice(0, -2)} `, endsPhrase: false }
      : token,
  );
}
