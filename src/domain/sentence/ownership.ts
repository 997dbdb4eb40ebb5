/** What "'s" means: "is", "has", or that something belongs to someone. */
import { DETERMINERS, NUMBERS, PREPOSITIONS } from './grammarWords';
import { isAdjective } from './lexicon';
import { NAMED_THINGS, TRAITS } from './peopleWords';
import { covers, isPossessive, tokenAt, withoutClitic, type Span, type Token } from './tokens';
import { isGrammar, isModifier, isRole } from './wordKinds';

const OWN_FACT = /^(?:birthday|number|phone|mobile)$/;

export function isBelonging(key: string): boolean {
  return isRole(key) || NAMED_THINGS.has(key) || /^(?:wedding|party|ex|plus|next|other)$/.test(key);
}

/** "Sarah's from Leeds" and "Sarah's number is" are about Sarah. "Sarah's new boss" is not. */
export function ownsSomething(tokens: Token[], { to }: Span): boolean {
  const last = tokenAt(tokens, to - 1);
  if (!isPossessive(last.key)) return false;
  const { key, endsPhrase } = tokenAt(tokens, to);
  const [second = '', third = ''] = endsPhrase ? [] : tokens.slice(to + 1, to + 3).map((token) => token.key);
  if (last.endsPhrase || key === '' || isBelonging(withoutClitic(key))) return true;
  if (DETERMINERS.has(key) || PREPOSITIONS.has(key) || isPossessive(key)) return false;
  if (/^(?:got|gonna|been|just|also|not|\d+)$/.test(key)) return false;
  if (key.endsWith('ing') && second === 'next') return false;
  if (isBelonging(second) || (!isGrammar(second) && isBelonging(third))) return true;
  const describes = TRAITS.has(key) || NUMBERS.has(key) || isAdjective(key) || isModifier(key);
  return !(describes || OWN_FACT.test(key) || /(?:ing|ed)$/.test(key) || PREPOSITIONS.has(second));
}

/** Whether the thing at `index` is someone else's: "her son's birthday", "my number". */
export function isSomeoneElses(tokens: Token[], name: Span | undefined, index: number): boolean {
  const owner =
    index - (/^(?:phone|mobile|cell|work|home|new)$/.test(tokenAt(tokens, index - 1).key) ? 2 : 1);
  const { key, endsPhrase } = tokenAt(tokens, owner);
  if (endsPhrase || (name && covers(name, owner))) return false;
  return key === 'my' || key === 'our' || (isPossessive(key) && !/^(?:s?he|it|here|that)'s$/.test(key));
}
