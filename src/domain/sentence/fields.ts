import { capitalise, NO_NAME } from '../text';
import { findLeadIns, findOpening } from './leadIns';
import type { Reading } from './reading';
import {
  covers,
  isAbbreviation,
  textOf,
  tokenAt,
  trimEnd,
  withoutClitic,
  WORDS_READ,
  type Span,
} from './tokens';
import type { Understanding } from './types';

const JOINING_MARKS = ' ,;:-–—，、；：،؛';

/** Drops the comma or full stop that closes the text, but not the stop of "Jr." or of an ellipsis. */
function close(text: string): string {
  const open = trimEnd(text, JOINING_MARKS);
  const lastWord = open.slice(open.lastIndexOf(' ') + 1, -1).toLowerCase();
  return /[^.][.。।]$/.test(open.slice(-2)) && !isAbbreviation(lastWord) ? open.slice(0, -1) : open;
}

export function writeName(words: string[]): string {
  return withoutClitic(close(words.join('').replace(/\.{2,3} ?$|… ?$|! ?$/, '')));
}

/** The detail, from what was said before the name and after it. */
function joinDetail(before: string, after: string): string {
  const gap = before === '' ? '' : /[.!?。]/.test(before.slice(-1)) ? ' ' : ', ';
  return capitalise(close(before + gap + after));
}

function writeDetail(reading: Reading, nameAt: number[]): string {
  const { words, tokens, places } = reading;
  const isName = new Set(nameAt);
  const from = places.findIndex((place) => place >= (nameAt[0] ?? 0));
  let to = from;
  while (isName.has(places[to] ?? -1)) to++;
  const leadIns = from < 0 ? [] : findLeadIns(reading, { from, to });
  const kept = (start: number, end: number): string =>
    places
      .slice(start, end)
      .map((place, offset) => {
        const isDropped = isName.has(place) || leadIns.some((span) => covers(span, start + offset));
        return isDropped ? '' : tokenAt(tokens, start + offset).text;
      })
      .join('');
  const unread = words.filter((_, index) => index >= WORDS_READ && !isName.has(index)).join('');
  const cut = from < 0 ? tokens.length : from;
  // "The plumber's name is Vic" leaves "The plumber".
  const isNamed = /^(?:name|called|named)$/.test(tokenAt(tokens, leadIns[1]?.from ?? -1).key);
  const opening = trimEnd(kept(0, cut), JOINING_MARKS);
  return joinDetail(isNamed ? withoutClitic(opening) : opening, kept(cut, tokens.length) + unread);
}

/** Fills both fields for a speaker who does not have the name. */
export function fillUnnamed({ words, tokens }: Reading, admission: Span): Understanding {
  const before = textOf(tokens, { from: findOpening(tokens, admission.from).to, to: admission.from });
  const after = textOf(tokens, { from: admission.to, to: tokens.length }) + words.slice(WORDS_READ).join('');
  const detail = joinDetail(trimEnd(before, JOINING_MARKS), after);
  return { name: NO_NAME, detail, words: words.map((word) => word.trim()), nameAt: [] };
}

/** Fills both fields, given which words are the name. With none, the whole sentence stays in the name. */
export function fillFields(reading: Reading, nameAt: number[]): Understanding {
  const { words } = reading;
  const shown = words.map((word) => word.trim());
  if (nameAt.length === 0) return { name: close(words.join('')), detail: '', words: shown, nameAt };
  const name = writeName(
    nameAt.map((index, order) => {
      const word = words[index] ?? '';
      const isBeforeGap = (nameAt[order + 1] ?? index + 1) !== index + 1;
      return isBeforeGap ? `${close(word)} ` : word;
    }),
  );
  return { name, detail: writeDetail(reading, nameAt), words: shown, nameAt };
}
