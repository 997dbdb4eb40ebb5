import { isSupportedCountry, parsePhoneNumberFromString } from 'libphonenumber-js/min';
import { westernDigits } from './text';

const SHORTEST_FULL_NUMBER = 7;

/** The first number in the text, as digits and a leading plus. An extension or a second number is left off. */
export function dialable(phone: string): string {
  const text = westernDigits(phone.normalize('NFKC')).replace(/(\+[\d\s]+)\(0\)/, '$1');
  const [run = ''] = /\+?[\s(]*\d[^\p{L},;#*+]*/u.exec(text) ?? [];
  // A slash parts an area code from its number, but also one number from the next.
  return run
    .split('/')
    .map((part) => part.replace(/[^\d+]/g, ''))
    .reduce((number, part) => (number.length < SHORTEST_FULL_NUMBER ? number + part : number));
}

/** Equal for two ways of writing one number on a phone in that region. */
export function phoneKey(phone: string, region: string | null): string {
  const number = dialable(phone);
  const country = region !== null && isSupportedCountry(region) ? region : undefined;
  return parsePhoneNumberFromString(number, country)?.number ?? number;
}
