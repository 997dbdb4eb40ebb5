/** Finds a phone number from any part of it. No region is assumed, as it may not be the number's. */
import { westernDigits } from './text';

const FEWEST_DIGITS = 3;
const COUNTRY_CODE_LENGTHS = [1, 2, 3];
const DIGIT_GROUPS = /\+?[ (]*\d(?:[ ()./\p{Pd}]*\d)*/gu;
/** What is dialled before a number only inside its country: zeros mostly, 1 in North America and 8 in Russia. */
const TRUNK = /^0+|^[18](?=\d{10}$)/;

/** Each run of digits in a text, without its spacing, and with its plus if it has one. */
export function digitRuns(text: string): string[] {
  const runs = westernDigits(text.normalize('NFKC').replace(/\p{Cf}/gu, '')).match(DIGIT_GROUPS) ?? [];
  return runs.map((run) => run.replace(/^((?:\+|00).*)\(0\)/, '$1').replace(/[^\d+]/g, ''));
}

const withPlus = (run: string): string => run.replace(/^00(?=[1-9])/, '+');

/** Whether a typed run is part of a stored one, where either may be national and the other international. */
export function holdsDigits(stored: string, typed: string): boolean {
  if (typed.length < FEWEST_DIGITS) return false;
  const [number, part] = [withPlus(stored), withPlus(typed)];
  if (stored.includes(typed) || number.includes(part)) return true;
  if (number.startsWith('+') === part.startsWith('+')) return false;
  return COUNTRY_CODE_LENGTHS.some((length) => {
    const [whole = '', start = ''] = [number, part].map((run) =>
      run.startsWith('+') ? run.slice(1 + length) : run,
    );
    const national = start.replace(TRUNK, '');
    return national.length >= FEWEST_DIGITS && whole.replace(TRUNK, '').startsWith(national);
  });
}
