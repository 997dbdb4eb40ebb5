import { isSupportedCountry, isValidPhoneNumber } from 'libphonenumber-js/min';
import { LIMITS } from '../lengths';
import { isSomeoneElses } from './ownership';
import { readDigits } from './spokenDigits';
import { keysOf, tokenAt, type Span, type Token } from './tokens';
import type { Fact } from './types';

const FEWEST_DIGITS = 7;
const MOST_DIGITS = 15;
const MOST_NUMBERS = 3;
const CUE_REACH = 4;
const PHONE_WORD =
  /^(?:number|phone|mobile|cell|cellphone|tel|telephone|whatsapp|call|ring|text|reach)(?:'s)?$/;
const OTHER_NUMBER =
  /(?:account|flight|member\w*|order|booking|passport|ticket|reference|card|serial|id) number/;
const DATE = /^\d{1,4}[/.-]\d\d?[/.-](?:\d\d|\d{4})$/;

function isValid(phone: string, region: string | null): boolean {
  return isValidPhoneNumber(phone, region !== null && isSupportedCountry(region) ? region : undefined);
}

/** A number called a phone number is sure. Bare digits are offered when they are a number of the region. */
export function findPhone(tokens: Token[], name: Span | undefined, region: string | null): Fact[] {
  const found: Fact[] = [];
  let tried = 0;
  for (let from = 0; from < tokens.length && tried < MOST_NUMBERS; from++) {
    const { digits: phone, to } = readDigits(tokens, from);
    const count = phone.replace(/\D/g, '').length;
    if (count >= FEWEST_DIGITS && count <= MOST_DIGITS && phone.length <= LIMITS.phone && !DATE.test(phone)) {
      tried++;
      let cue = from - 1;
      while (cue >= from - CUE_REACH && !PHONE_WORD.test(tokenAt(tokens, cue).key)) cue--;
      const isCued = cue >= from - CUE_REACH;
      const isOther = OTHER_NUMBER.test(keysOf(tokens, from - CUE_REACH, from));
      if (!isOther && (isCued || isValid(phone, region))) {
        found.push({ kind: 'phone', phone, isSure: isCued && !isSomeoneElses(tokens, name, cue) });
      }
    }
    from = Math.max(from, to - 1);
  }
  const best = found.find(({ isSure }) => isSure) ?? found[0];
  return best ? [best] : [];
}
