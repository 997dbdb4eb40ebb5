import { LIMITS } from './limits';
import type { Words } from './model';
import { splitSpoken } from './spoken';
import { countCodePoints, tidyLine } from './text';

type Parameter = string | string[] | undefined;

export interface CaptureLink {
  name?: Parameter;
  detail?: Parameter;
  text?: Parameter;
}

export type LinkContent = { kind: 'empty' } | { kind: 'tooLong' } | { kind: 'words'; words: Words };

/** The words that a `/capture` link carries. Repeated and mixed parameters are all kept. */
export function readCaptureLink(link: CaptureLink): LinkContent {
  const join = (value: Parameter): string => [value ?? []].flat().join(' ');
  const [name, detail, text] = [join(link.name), join(link.detail), join(link.text)];
  if (countCodePoints(name + detail + text) > LIMITS.link) return { kind: 'tooLong' };

  const first = tidyLine(name) ? { name: tidyLine(name), detail: text } : splitSpoken(text);
  const words = { name: first.name, detail: tidyLine(`${first.detail} ${detail}`) };
  return words.name || words.detail ? { kind: 'words', words } : { kind: 'empty' };
}

/**
 * One of the app's own links as a router path, with its query still encoded. The router would
 * decode a whole link twice, and so cut a sentence at "&" or "#".
 */
export function linkToPath(link: string, scheme: string): string {
  const isOwn = link.startsWith(`${scheme}://`) && !link.includes('://expo-development-client');
  return isOwn ? link.replace(/^[^:]+:\/+/, '/') : link;
}
