import { joinBreaths } from './breaths';
import { FILLER_PHRASES, HESITATIONS, OPENING_FILLERS } from './cues';
import { findMentions, type Mention } from './mentions';
import { NAME_WORDS } from './peopleWords';
import { readTokens, tokenAt, type Span, type Token } from './tokens';
import type { Known } from './types';
import { findAdmission } from './unnamed';
import { isForeign, isPlainName } from './wordKinds';

/** A sentence with its fillers taken out. */
export interface Reading {
  /** The words heard, without the stops that end no sentence. */
  words: string[];
  tokens: Token[];
  /** Where each token stands among the words heard. */
  places: number[];
  mentions: Mention[];
  /** Where the speaker says that they do not have the name. */
  admission: Span | undefined;
  isForeign: boolean;
  /** Whether names can be expected to have capitals. */
  isCased: boolean;
}

const KOREAN_SYLLABLES =
  /^(?:(?:yeon|young|yun|yoon|hyun|hee|jin|min|jung|eun|won|ji|soo|hye|ra|mi|se|hoon|seo|woo|jun|ho)-?){1,2}$/;

/** "So", "Oh" and "Um" are names too: in "So Yeon", and in a sentence that is nothing but a name. */
function opensName(tokens: Token[], index: number): boolean {
  const { key, endsPhrase } = tokenAt(tokens, index);
  if (!NAME_WORDS.has(key) || endsPhrase) return false;
  return KOREAN_SYLLABLES.test(tokenAt(tokens, index + 1).key) || (index === 0 && isPlainName(tokens));
}

/** How many words of filler start at `index`. */
function countFiller(tokens: Token[], index: number, isOpening: boolean, inEnglish: boolean): number {
  const { key, endsPhrase, isCapital } = tokenAt(tokens, index);
  const startsPhrase = tokenAt(tokens, index - 1).endsPhrase;
  const isSetOff = startsPhrase && endsPhrase;
  if (HESITATIONS.has(key)) {
    const isName = (isCapital && !startsPhrase) || opensName(tokens, index) || isPlainName(tokens);
    // "Um" and "er" are words in Portuguese and German.
    return isSetOff || (!isName && (inEnglish || (isOpening && !/^(?:um|er)$/.test(key)))) ? 1 : 0;
  }
  if (key === 'today')
    return /^(?:is|was|birthday|from|until|of)$/.test(tokenAt(tokens, index - 1).key) ? 0 : 1;
  for (const length of [2, 3]) {
    const phrase = tokens.slice(index, index + length);
    const isApart = isOpening || (startsPhrase && phrase.at(-1)?.endsPhrase && key !== 'i');
    if (isApart && FILLER_PHRASES.has(phrase.map((token) => token.key).join('_'))) return phrase.length;
  }
  if (isOpening && endsPhrase && /^(?:cool|great|good|nice|sorry|wait|no)$/.test(key)) return 1;
  if (isOpening) return OPENING_FILLERS.has(key) && !opensName(tokens, index) ? 1 : 0;
  return isSetOff && /^(?:like|ok|okay|yeah|well|so)$/.test(key) ? 1 : 0;
}

export function read(words: string[], known?: Known): Reading {
  const heard = joinBreaths(readTokens(words));
  const inEnglish = !isForeign(heard.filter(({ key }) => !HESITATIONS.has(key)));
  const tokens: Token[] = [];
  const places: number[] = [];
  for (let index = 0; index < heard.length;) {
    const filler = countFiller(heard, index, tokens.length === 0, inEnglish);
    if (filler === 0) {
      tokens.push(tokenAt(heard, index));
      places.push(index++);
      continue;
    }
    index += filler;
    // The comma in "Sam today, he's a vet" outlives "today".
    const previous = tokens.at(-1);
    if (previous && !previous.endsPhrase && tokenAt(heard, index - 1).endsPhrase) {
      const mark = /[,.;!?]/.exec(tokenAt(heard, index - 1).text)?.[0] ?? ',';
      tokens[tokens.length - 1] = { ...previous, endsPhrase: true, text: `${previous.text.trim()}${mark} ` };
    }
  }
  return {
    words: words.map((word, index) => heard[index]?.text ?? word),
    tokens,
    places,
    mentions: known ? findMentions(tokens, known) : [],
    admission: findAdmission(tokens),
    isForeign: !inEnglish,
    isCased: heard.some(({ isCapital, key }, index) => isCapital && index > 0 && !/^i(?:'|$)/.test(key)),
  };
}
