import {
  findPhoneNumbersInText,
  isSupportedCountry,
  isValidPhoneNumber,
  parsePhoneNumberFromString,
  validatePhoneNumberLength,
  type CountryCode,
} from 'libphonenumber-js/min';
import { westernDigits } from './text';

/** One number out of a phone field, which is free text. */
export interface PhoneNumber {
  /** As it stands in the field. */
  shown: string;
  /** Digits and a leading plus. No country code is added, as the device's region may not be the number's. */
  dialled: string;
}

const FEWEST_DIGITS = { alone: 3, amongWords: 5, whole: 7 };
const MOST_DIGITS = 15;
const KEYPAD = '22233344455566677778889999';
const SPELLED = /(?<![\d+][ .-]?)(?:\+?1[ .-]?)?\(?8\d\d\)?[ .-](?:[a-z\d][.-]?){6}[a-z]+\b/gi;
const NOT_DIALLED = /\b\d(?:st|nd|rd|th)\b|(?<=\d[ ,(]*)(?:x|ext\.?|extension|,,|#) ?\d+/gi;
const DIGIT_GROUPS = /(?:\(\+?\d+\)|(?:\+ ?)?\d)(?:[ ./-]*(?:\(\d+\)|\d))*/g;

const countDigits = (text: string): number => text.replace(/\D/g, '').length;

function inRegion(region: string | null): { defaultCountry?: CountryCode } {
  return region !== null && isSupportedCountry(region) ? { defaultCountry: region } : {};
}

/** "1-800-FLOWERS" as a keypad types it. The library reads no letters. */
function onKeypad(spelled: string): string {
  return spelled.toUpperCase().replace(/[A-Z]/g, (letter) => KEYPAD.charAt(letter.charCodeAt(0) - 65));
}

/** In a run that is too long to be one number, the longest start that is one and ends at a space. */
function validStart(run: string, region: string | null): string {
  if (validatePhoneNumberLength(run, inRegion(region)) !== 'TOO_LONG') return '';
  const starts = [...run.matchAll(/ /g)].map(({ index }) => run.slice(0, index)).reverse();
  return starts.find((start) => isValidPhoneNumber(start, inRegion(region))) ?? '';
}

/** The numbers in a run of digit groups. A run that the library does not know, such as a local number, stays whole. */
function numbersIn(run: string, region: string | null): string[] {
  // Two numbers in the same pattern, which the library cannot part when spaces are all they have between them.
  const twin = /^(.+)[ /]+\1$/.exec(run.replace(/\d/g, '0'))?.[1]?.trim() ?? '';
  const [first] = findPhoneNumbersInText(run, inRegion(region));
  const known = first?.startsAt === 0 ? run.slice(0, first.endsAt) : '';
  const head = [known, run.slice(0, twin.length), validStart(run, region)].find(
    (part) => countDigits(part) >= FEWEST_DIGITS.whole,
  );
  if (head === undefined) return [run];
  const rest = run.slice(head.length).replace(/^[ ./-]+/, '');
  return countDigits(rest) < FEWEST_DIGITS.whole ? [head] : [head, ...numbersIn(rest, region)];
}

function dialling(shown: string): string {
  const digits = shown.replace(/[^\d+]/g, '');
  return parsePhoneNumberFromString(digits)?.number ?? digits;
}

function phoneKey({ dialled }: PhoneNumber, region: string | null): string {
  return parsePhoneNumberFromString(dialled, inRegion(region))?.number ?? dialled;
}

/** Every different number in the field, in order, without labels and extensions. */
export function readNumbers(field: string, region: string | null): PhoneNumber[] {
  const text = westernDigits(field.normalize('NFKC'))
    .replace(/\p{Cf}/gu, '')
    .replace(/\p{Pd}/gu, '-')
    .replace(SPELLED, onKeypad)
    .replace(NOT_DIALLED, ';');
  const fewest = /[\p{L}*#]/u.test(text) ? FEWEST_DIGITS.amongWords : FEWEST_DIGITS.alone;
  const numbers = (text.match(DIGIT_GROUPS) ?? [])
    .flatMap((run) => numbersIn(run, region))
    .filter((shown) => countDigits(shown) >= (shown.includes('+') ? FEWEST_DIGITS.whole : fewest))
    .filter((shown) => countDigits(shown) <= MOST_DIGITS)
    .map((shown) => ({ shown, dialled: dialling(shown) }));
  return [...new Map(numbers.map((number) => [phoneKey(number, region), number])).values()];
}

/** For each number in the field, a key that is equal for two ways of writing it on a phone in that region. */
export function phoneKeys(field: string, region: string | null): string[] {
  return readNumbers(field, region).map((number) => phoneKey(number, region));
}

/** Why Text and Call would have nothing to dial. An empty field is fine. */
export function phoneProblem(text: string, region: string | null): string | undefined {
  if (text.trim() === '' || readNumbers(text, region).length > 0) return undefined;
  return 'No phone number can be read here. Check the digits, and put a comma between two numbers.';
}
