import { westernDigits } from '../text';
import { NUMBERS } from './grammarWords';
import { tokenAt, trimEnd, type Token } from './tokens';

const REPEATS = new Map([
  ['double', 2],
  ['triple', 3],
  ['treble', 3],
]);
const ZEROS = new Map([
  ['oh', '0'],
  ['o', '0'],
  ['nought', '0'],
  ['hundred', '00'],
  ['thousand', '000'],
]);

function digitsOf(word: string): string | undefined {
  const [first = '', second = '', ...more] = word.split('-');
  const [tens, units] = [NUMBERS.get(first), second === '' ? 0 : NUMBERS.get(second)];
  if (tens === undefined || units === undefined || more.length > 0) return ZEROS.get(word);
  return tens >= 20 || second === '' ? String(tens + units) : `${tens}${units}`;
}

/** The number that starts at `from`, in digits or in words. Written digits keep their grouping. */
export function readDigits(tokens: Token[], from: number): { digits: string; to: number } {
  let digits = '';
  let to = from;
  for (; to < tokens.length; to++) {
    const { key, text, endsPhrase } = tokenAt(tokens, to);
    const next = tokenAt(tokens, to + 1).key;
    const written = westernDigits(trimEnd(text, ' ,.;:!?。，'));
    const spoken = digitsOf(key);
    const isCounting =
      digits.length > 6 && !endsPhrase && /^(?:kids|children|sons|daughters|dogs|cats|years)$/.test(next);
    if (isCounting) break;
    const nextDigit = digitsOf(next) ?? next;
    const repeats = REPEATS.get(key);
    if (key === 'plus' && to === from) digits = '+';
    else if (/^[+(]{0,2}\d[\d().\-/]*$/.test(written))
      digits += /\d|\)/.test(digits) ? ` ${written}` : written;
    else if (repeats !== undefined && /^\d$/.test(nextDigit)) {
      digits += nextDigit.repeat(repeats);
      to++;
    } else if (spoken === undefined || (/^\d[\d ]{6}/.test(digits) && /\d/.test(tokenAt(tokens, to - 1).key)))
      break;
    else if (/^[2-9]0$/.test(spoken) && /^[1-9]$/.test(digitsOf(next) ?? '') && !endsPhrase)
      digits += spoken.charAt(0);
    else digits += spoken;
    // In "…0123, two kids" the last number counts something.
    const after = tokenAt(tokens, to + 2).key;
    const isCount =
      tokenAt(tokens, to).endsPhrase &&
      /^\p{L}/u.test(after) &&
      digitsOf(after) === undefined &&
      !REPEATS.has(after) &&
      !tokenAt(tokens, to + 1).endsPhrase;
    if (isCount || /[.!?] $/.test(tokenAt(tokens, to).text)) return { digits, to: to + 1 };
  }
  return { digits, to };
}
