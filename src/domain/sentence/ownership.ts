import { covers, isPossessive, tokenAt, type Span, type Token } from './tokens';

/** Whether the thing at `index` is someone else's: "her son's birthday", "my number". */
export function isSomeoneElses(tokens: Token[], name: Span | undefined, index: number): boolean {
  const owner =
    index - (/^(?:phone|mobile|cell|work|home|new)$/.test(tokenAt(tokens, index - 1).key) ? 2 : 1);
  const { key, endsPhrase } = tokenAt(tokens, owner);
  if (endsPhrase || (name && covers(name, owner))) return false;
  return key === 'my' || key === 'our' || (isPossessive(key) && !/^(?:s?he|it|here|that)'s$/.test(key));
}
