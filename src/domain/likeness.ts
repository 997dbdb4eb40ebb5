/** When two folded words are nearly the same. Search and "Met before?" both judge by this. */
import doubleMetaphone from 'double-metaphone';
import { distance } from 'fastest-levenshtein';
import { stem } from 'porter2';
import { NICKNAME_TABLE } from './nicknameTable';

/** Sounds and word forms are known only for Latin letters. */
const isLatin = (word: string): boolean => /^[a-z]{2,40}$/.test(word);

/** Spellings that names use for one sound, in the order in which they are evened out. */
const SPELLINGS: [RegExp, string][] = [
  [/^sean/, 'shon'],
  [/[cs]ia$/, 'sha'],
  [/(?<=n)j(?=a$)/, 'i'],
  [/^geo(?=f)/, 'je'],
  [/^ste(?:ph|f)(?=[ae]ns?$)/, 'stev'],
  [/ph/g, 'f'],
  [/(?:(?<=i)a)?[mb]h/g, 'v'],
  [/(?<=[aeiou])gh/g, ''],
  [/a[uw](?![aeiouy])/g, 'o'],
  [/ew|ou|oo/g, 'u'],
  [/a(?:ye$|[ye](?![aeiou]))/g, 'a'],
  [/ea(?=.)/g, 'e'],
  [/c(?=[eiy])|z/g, 's'],
  [/ch(?=[lr])|(?<=a)ch$|c(?!h)|qu?/g, 'k'],
  [/x/g, 'ks'],
  [/(?<![cs])(?<=.)h|(?<=.)w(?![aeiouy])/g, ''],
  [/(?<=..)(?:ey|ie|ee)$|ee|y/g, 'i'],
  [/(.)\1+/g, '$1'],
  [/(?<=..[^aeiou])e$/, ''],
];

function respell(name: string): string {
  return SPELLINGS.reduce((spelt, [pattern, sound]) => spelt.replace(pattern, sound), name);
}

/** Keys in capitals, of which names that sound alike share at least one. */
export function soundKeys(name: string): string[] {
  if (!isLatin(name)) return [];
  const keys = [...doubleMetaphone(name), doubleMetaphone(respell(name))[0]];
  return [...new Set(keys.map((key) => key.replaceAll('0', 'T').trim()))].filter(Boolean);
}

/** A key ignores vowels, so it joins Ana with Owen. This tells how far apart two names with one key are, if they are alike at all. */
export function soundGap(one: string, other: string): number | null {
  const [a, b] = [respell(one), respell(other)];
  const gap = distance(a, b);
  return gap <= (Math.max(a.length, b.length) > 5 ? 2 : 1) ? gap : null;
}

/** The nicknames of a name, and the names of which it is a nickname. */
export function nicknamesOf(name: string): string[] {
  if (!isLatin(name)) return [];
  const found: string[] = [];
  for (let at = NICKNAME_TABLE.indexOf(name); at >= 0; at = NICKNAME_TABLE.indexOf(name, at + 1)) {
    if (/[a-z]/.test(NICKNAME_TABLE.charAt(at - 1) + NICKNAME_TABLE.charAt(at + name.length))) continue;
    const start = Math.max(NICKNAME_TABLE.lastIndexOf(' ', at), NICKNAME_TABLE.lastIndexOf('\n', at)) + 1;
    const [full = '', ...short] = /^\S+/.exec(NICKNAME_TABLE.slice(start))?.[0].split(/[:,]/) ?? [];
    found.push(...(full === name ? short : [full]));
  }
  return found;
}

const TITLE_FORMS = [
  ['dr', 'doctor'],
  ['prof', 'professor'],
  ['mr', 'mister'],
  ['rev', 'reverend'],
  ['fr', 'father'],
  ['capt', 'captain'],
  ['sgt', 'sergeant'],
];

/** "Doctor" for "Dr", and the other way round. */
export function otherFormsOfTitle(word: string): string[] {
  return TITLE_FORMS.find((forms) => forms.includes(word))?.filter((form) => form !== word) ?? [];
}

/** What "climbs" and "climbing" have in common. */
export function stemOf(word: string): string {
  return isLatin(word) ? stem(word) : word;
}

/** In a shorter word, one other letter usually makes another word. */
export const canSlip = (word: string): boolean => /^[\p{L}\p{M}]{5,40}$/u.test(word);

/** One letter is wrong, missing or added, or two have changed places. */
export function isOneSlip(typed: string, word: string): boolean {
  if (Math.abs(typed.length - word.length) > 1) return false;
  let at = 0;
  while (at < typed.length && typed[at] === word[at]) at++;
  const [a, b] = [typed.slice(at), word.slice(at)];
  const isSwap = a[0] === b[1] && a[1] === b[0] && a.slice(2) === b.slice(2);
  return isSwap || a.slice(1) === b.slice(1) || a.slice(1) === b || a === b.slice(1);
}
