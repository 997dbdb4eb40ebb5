import type { Named } from '../model';
import { fold } from '../text';
import type { Span, Token } from './tokens';
import type { Known } from './types';

/** Words of the sentence that name a place or gathering of the notebook. */
export interface Mention extends Span, Named {
  kind: 'place' | 'gathering';
}

/** A known name that holds the words said. A year at either end of it is not counted. */
export interface PartMatch extends Omit<Mention, keyof Span> {
  opens: boolean;
  closes: boolean;
}

const LONGEST_NAME = 10;
const SHORTEST_PART = 3;
const MOST_BY_PART = 2;
const indexes = new WeakMap<Named[], Map<string, Named>>();

/** Without spaces or punctuation, since a recogniser may write "Cross Fit" for "CrossFit". */
function squash(text: string): string {
  const plain = /^[ -~]*$/.test(text) ? text.toLowerCase() : fold(text);
  return plain
    .replace(/^the (?=.)/, '')
    .replaceAll('&', 'and')
    .replace(/^saint\b/, 'st')
    .replace(/[ -/:-@]/g, '');
}

/** In the order of the list, so that the newest comes first and wins over another alike. */
function indexOf(list: Named[]): Map<string, Named> {
  const index = indexes.get(list) ?? new Map<string, Named>();
  if (index.size > 0) return index;
  for (const item of list) {
    const whole = squash(item.name);
    if (!index.has(whole)) index.set(whole, item);
  }
  indexes.set(list, index);
  return index;
}

function indexesOf(known: Known): [Mention['kind'], Map<string, Named>][] {
  return [
    ['gathering', indexOf(known.gatherings)],
    ['place', indexOf(known.places)],
  ];
}

/** Where in the name the part stands as whole words, if it does. */
function locate(part: string, name: string): Pick<PartMatch, 'opens' | 'closes'> | undefined {
  const words = name.split(/[ /-]/).map(squash);
  const isEmpty = (side: string[]): boolean => /^(?:the)?\d*$/.test(side.join(''));
  for (let from = 0; from < words.length; from++) {
    let said = '';
    let to = from;
    while (to < words.length && said.length < part.length) said += words[to++];
    if (said === part) return { opens: isEmpty(words.slice(0, from)), closes: isEmpty(words.slice(to)) };
  }
  return undefined;
}

/** The newest gatherings, and then places, whose names hold the phrase: "PyCon" for "PyCon 2027". */
export function findByPart(
  phrase: string,
  known: Known,
  accepts: (match: PartMatch) => boolean,
): PartMatch[] {
  const part = squash(phrase);
  const found: PartMatch[] = [];
  if (part.length < SHORTEST_PART) return found;
  for (const [kind, index] of indexesOf(known)) {
    index.forEach(({ id, name }, whole) => {
      const where = found.length < MOST_BY_PART && whole.includes(part) && locate(part, name);
      if (where && accepts({ kind, id, name, ...where })) found.push({ kind, id, name, ...where });
    });
  }
  return found;
}

/** The longest known name at each point, left to right. */
export function findMentions(tokens: Token[], known: Known): Mention[] {
  const kinds = indexesOf(known);
  const parts = tokens.map(({ key }) => squash(key));
  const mentions: Mention[] = [];
  for (let from = 0; from < tokens.length; from++) {
    let longest: Mention | undefined;
    let heard = '';
    for (let to = from + 1; to <= Math.min(tokens.length, from + LONGEST_NAME); to++) {
      if (!parts[to - 1]) break;
      heard += parts[to - 1];
      for (const [kind, index] of kinds) {
        const item = index.get(heard);
        if (item && longest?.to !== to) longest = { kind, id: item.id, name: item.name, from, to };
      }
    }
    if (!longest) continue;
    mentions.push(longest);
    from = longest.to - 1;
  }
  return mentions;
}
