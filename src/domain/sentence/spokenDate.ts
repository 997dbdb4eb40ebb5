/** Reads the few ways in which people say a date. */
import { setOf, NUMBERS } from './grammarWords';
import { readDigits } from './spokenDigits';
import { keysOf, tokenAt, type Token } from './tokens';

export interface SpokenDate {
  month: number;
  day: number;
  year: number | null;
}

const MONTH_FIRST_REGIONS = setOf('US PH CA');
const MONTHS = [
  ...setOf('january february march april may june july august september october november december'),
];
const ORDINALS = [
  ...setOf(`
    first second third fourth fifth sixth seventh eighth ninth tenth eleventh twelfth thirteenth fourteenth
    fifteenth sixteenth seventeenth eighteenth nineteenth twentieth`),
];

function readMonth(key: string): number {
  return key.length < 3 ? 0 : MONTHS.findIndex((month) => month.startsWith(key)) + 1;
}

function readDayWord(key: string): number {
  if (/^\d\d?(?:st|nd|rd|th)?$/.test(key)) return parseInt(key, 10);
  if (key === 'thirtieth') return 30;
  const [first = '', second] = key.split('-', 2);
  const value = NUMBERS.get(first) ?? ORDINALS.indexOf(first) + 1;
  return second === undefined || value === 0 ? value : value + readDayWord(second);
}

function readDay(tokens: Token[], from: number): { day: number; to: number } {
  const at = tokenAt(tokens, from).key === 'the' ? from + 1 : from;
  const { key } = tokenAt(tokens, at);
  const units = key === 'twenty' || key === 'thirty' ? readDayWord(tokenAt(tokens, at + 1).key) : 0;
  const isCompound = units > 0 && units < 10;
  return { day: readDayWord(key) + (isCompound ? units : 0), to: at + (isCompound ? 2 : 1) };
}

function readYear(tokens: Token[], from: number): number | null {
  const { key } = tokenAt(tokens, from);
  if (keysOf(tokens, from, from + 2) === 'two thousand') {
    const { digits } = readDigits(tokens, from + (tokenAt(tokens, from + 2).key === 'and' ? 3 : 2));
    return /^\d{0,2}$/.test(digits) ? 2000 + Number(digits) : null;
  }
  const year = /^\d/.test(key) ? key : readDigits(tokens, from).digits;
  return /^(?:19|20)\d\d$/.test(year) ? Number(year) : null;
}

/** The date that starts at `from`: "the third of May", "May 3rd 1990", "3/5/1990". It may not exist. */
export function readDate(tokens: Token[], from: number, region: string | null): SpokenDate | undefined {
  const { key } = tokenAt(tokens, from);
  const figures = /^(\d\d?)[/.](\d\d?)(?:[/.](\d{4}|\d\d))?$/.exec(key);
  if (figures) {
    const [first, second] = [Number(figures[1]), Number(figures[2])];
    const isMonthFirst = second > 12 || (first <= 12 && MONTH_FIRST_REGIONS.has(region ?? ''));
    // Two figures do not say which century.
    const year = figures[3]?.length === 4 ? Number(figures[3]) : null;
    return isMonthFirst ? { month: first, day: second, year } : { month: second, day: first, year };
  }
  const opensWithMonth = readMonth(key) > 0;
  const { day, to } = readDay(tokens, opensWithMonth ? from + 1 : from);
  const monthAt = opensWithMonth ? from : to + (tokenAt(tokens, to).key === 'of' ? 1 : 0);
  const month = readMonth(tokenAt(tokens, monthAt).key);
  return day > 0 && month > 0 ? { month, day, year: readYear(tokens, Math.max(to, monthAt + 1)) } : undefined;
}
