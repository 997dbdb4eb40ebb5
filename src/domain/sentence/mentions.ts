import type { Named } from '../model';
import { fold } from '../text';
import type { Span, Token } from './tokens';
import type { Known } from './types';

/** Words of the sentence that name a place or gathering of the notebook. */
export interface Mention extends Span, Named {
  kind: 'place' | 'gathering';
}

const LONGEST_NAME = 10;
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

function indexOf(list: Named[]): Map<string, Named> {
  // Reversed, so that the newest of two alike wins.
  const index = indexes.get(list) ?? new Map([...list].reverse().map((item) => [squash(item.name), item]));
  indexes.set(list, index);
  return index;
}

/** The longest known name at each point, left to right. */
export function findMentions(tokens: Token[], known: Known): Mention[] {
  const kinds = [
    ['gathering', indexOf(known.gatherings)],
    ['place', indexOf(known.places)],
  ] as const;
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
