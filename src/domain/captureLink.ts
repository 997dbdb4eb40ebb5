import { LIMITS } from './lengths';
import { countCodePoints, tidyLine } from './text';

type Parameter = string | string[] | undefined;

export interface CaptureLink {
  name?: Parameter;
  detail?: Parameter;
  text?: Parameter;
}

export type LinkWords = Record<keyof CaptureLink, string>;

/** The words that a `/capture` link carries, or null for none. Repeated parameters are all kept. */
export function readCaptureLink(link: CaptureLink): LinkWords | 'tooLong' | null {
  const join = (value: Parameter): string => [value ?? []].flat().join(' ');
  const [name, detail, text] = [join(link.name), join(link.detail), join(link.text)];
  if (countCodePoints(name + detail + text) > LIMITS.link) return 'tooLong';
  if (tidyLine(name + detail + text) === '') return null;
  return { name: tidyLine(name), detail: tidyLine(detail), text: tidyLine(text) };
}

/**
 * One of the app's own links as a router path, with its query still encoded. The router would
 * decode a whole link twice, and so cut a sentence at "&" or "#".
 */
export function linkToPath(link: string, scheme: string): string {
  const isOwn = link.startsWith(`${scheme}://`) && !link.includes('://expo-development-client');
  return isOwn ? link.replace(/^[^:]+:\/+/, '/') : link;
}
