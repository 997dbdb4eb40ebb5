import { fold } from './text';

export interface Selection {
  start: number;
  end: number;
}

/** A bare cursor is no selection. */
export const selectedIn = (range: Selection): Selection | null => (range.end > range.start ? range : null);

/** Thai, Lao, Chinese and Japanese, with their punctuation. Korean has spaces. */
const UNSPACED = /[\u0e00-\u0eff\u2e80-\u9fff\uf900-\ufaff\uff00-\uff9f]/;

/** Two stretches of text, with a space between them where the script has spaces. */
export function joinSpeech(before: string, after: string): string {
  const [last = ' ', first = ' '] = [before.at(-1), after[0]];
  const touches =
    /\s/.test(last + first) || /[,.;:!?]/.test(first) || (UNSPACED.test(last) && UNSPACED.test(first));
  return touches ? before + after : `${before} ${after}`;
}

/** The text with what was heard in place of the selection, or else at its end. */
export function spliceSpeech(text: string, selection: Selection | null, heard: string): string {
  const { start, end } = selection ?? { start: text.length, end: text.length };
  const after = text.slice(end);
  // A recogniser closes every phrase, also one that lands in the middle of a sentence.
  const phrase = /^[ ,.;:!?]*\S/.test(after) ? heard.replace(/[.。]$/, '') : heard;
  return joinSpeech(joinSpeech(text.slice(0, start), phrase), after);
}

const unitsOf = (text: string): string[] =>
  fold(text).match(new RegExp(`${UNSPACED.source}|[\\p{L}\\p{N}]+`, 'gu')) ?? [];

/** Whether a result is the recogniser's new reading of `earlier`, as against words that follow it. */
export function isRereading(result: string, earlier: string): boolean {
  const [now, before] = [unitsOf(result), unitsOf(earlier)];
  const kept = before.filter((unit, index) => now.slice(Math.max(0, index - 1), index + 2).includes(unit));
  return kept.length * 2 >= before.length;
}

/** A result that starts afresh is as short as any first result. */
export function couldBeFirstResult(result: string, earlier: string): boolean {
  return unitsOf(result).length <= Math.max(2, unitsOf(earlier).length - 1);
}
