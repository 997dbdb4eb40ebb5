/** Trims and collapses white space. Control characters count as white space. */
export function tidyLine(text: string): string {
  return text.replace(/[\s\p{Cc}]+/gu, ' ').trim();
}

/** Keeps a long text's layout, and drops NUL, at which SQLite would cut it short. */
export function tidyBody(text: string): string {
  return text.replaceAll('\0', '').replace(/\r\n?/g, '\n');
}

export function countCodePoints(text: string): number {
  return text.length - (text.match(/[\u{10000}-\u{10FFFF}]/gu)?.length ?? 0);
}

export function hasVisibleText(text: string): boolean {
  return /[^\s\p{Cc}\p{Cf}]/u.test(text);
}

/** Place names and tags with the same key are the same one. Upper-casing first unites ß with ss. */
export function uniqueKey(text: string): string {
  return tidyLine(text).toUpperCase().toLowerCase().normalize('NFC');
}

/** Letters that Unicode does not decompose into a base and an accent. */
// prettier-ignore
const PLAIN_LETTERS: Record<string, string> = {
  æ: 'ae', œ: 'oe', ß: 'ss', þ: 'th', ð: 'd', đ: 'd', ɖ: 'd', ɗ: 'd', ɓ: 'b', ƙ: 'k', ł: 'l', ø: 'o',
  ı: 'i', ɨ: 'i', ħ: 'h', ŧ: 't', ŋ: 'n', ə: 'e', ǝ: 'e', ɛ: 'e', ɔ: 'o', ς: 'σ', ґ: 'г',
  'ى': 'ي', 'ی': 'ي', 'ک': 'ك', 'ة': 'ه', 'ٱ': 'ا',
};
const UNDECOMPOSED = new RegExp(`[${Object.keys(PLAIN_LETTERS).join('')}]`, 'g');
// Only marks that writers treat as optional: Indic and Thai vowel signs are letters, and stay.
const ACCENTS = /[\u0300-\u036f\u0591-\u05bd\u05bf-\u05c7\u064b-\u065f\u0670\u0640\ufe00-\ufe0f\p{Cf}]/gu;
const APOSTROPHES = /['’‘`´ʼʻ]/g;
const KATAKANA = /[\u30a1-\u30f6]/g;
const KATAKANA_TO_HIRAGANA = 0x60;

/** The one form in which search, pickers, "Met before?" and game answers compare text. */
export function fold(text: string): string {
  const plain = text
    .replace(APOSTROPHES, '')
    .normalize('NFKD')
    .toLowerCase()
    .replace(ACCENTS, '')
    .replace(UNDECOMPOSED, (letter) => PLAIN_LETTERS[letter] ?? letter)
    .replace(KATAKANA, (kana) => String.fromCharCode(kana.charCodeAt(0) - KATAKANA_TO_HIRAGANA))
    .replace(/[“”„«»]/g, '"')
    .replace(/\p{Pd}/gu, ' ');
  return tidyLine(plain.normalize('NFC'));
}

/** The folded words of a query, longest first. Punctuation around a word is not part of it. */
export function searchWords(query: string): string[] {
  const words = fold(query)
    .split(' ')
    .filter(Boolean)
    .map((word) => word.replace(/^["(¿¡]+|[",.;:!?)。、]+$/g, '') || word);
  return [...new Set(words)].sort((a, b) => b.length - a.length);
}

export function initials(name: string): string {
  const letters = name.split(' ').flatMap((word) => word.match(/[\p{L}\p{N}]\p{M}*/u) ?? []);
  return `${letters[0] ?? '?'}${letters.length > 1 ? letters.at(-1) : ''}`.toUpperCase();
}

/** A whole number as in "10,000". The first use of `Intl` would cost the launch a frame. */
export function figure(count: number): string {
  return String(count).replace(/\B(?=(\d{3})+$)/g, ',');
}

export function countPeople(count: number): string {
  return count === 1 ? '1 person' : `${figure(count)} people`;
}

const NAMES_LISTED = 5;

/** "Ana, Kai and 4 more". */
export function listNames(names: string[]): string {
  const more = names.length - NAMES_LISTED;
  return names.slice(0, NAMES_LISTED).join(', ') + (more > 0 ? ` and ${more} more` : '');
}

export function capitalise(text: string): string {
  // Leaves "iPhone" alone, and Georgian, whose capitals never start a sentence.
  return text.replace(/^(?![\u10d0-\u10ffß])\p{Ll}(?!\p{Lu})/u, (letter) => letter.toUpperCase());
}

const ZERO_DIGITS = [0x660, 0x6f0, 0x966, 0x9e6, 0xe50, 0xff10];

/** Arabic, Persian, Indic, Thai and full-width keypads type their own digits. */
export function westernDigits(text: string): string {
  return text.replace(/(?![0-9])\p{Nd}/gu, (digit) => {
    const code = digit.charCodeAt(0);
    const zero = ZERO_DIGITS.find((first) => code >= first && code < first + 10);
    return zero === undefined ? digit : String(code - zero);
  });
}

/** Stands for a name that was not caught. */
export const NO_NAME = '?';
