/** Says why a search found someone. */
import { indexWords } from './indexWords';
import type { Evidence } from './ranking';
import { locate, snippet } from './snippet';
import { isNearFit } from './vocabulary';

export interface PersonTexts {
  name: string;
  detail: string | null;
  phone: string | null;
  /** Details, tags, gift ideas and what stuck. */
  texts: string[];
  /** The names of their gatherings and places. */
  filing: string[];
}

export interface MatchedClues {
  /** The text that matched, or else their first detail. */
  detail: string | null;
  /** What else matched, such as "At DevNorth". */
  clues: string[];
  /** The words, as they are written, that are only like what was typed. */
  nearWords: string[];
  /** For a partial match, all the words that matched, as they are written. */
  matchedWords: string[];
  isByNameAlone: boolean;
}

const CLUE_LENGTH = 60;

function heldBy(text: string, evidence: Evidence[]): Evidence[] {
  const own = indexWords(text);
  return evidence.filter(({ word }) => own.includes(word));
}

/** The fewest texts that hold the evidence between them. */
function holding(texts: string[], evidence: Evidence[]): { text: string; held: Evidence[] }[] {
  if (evidence.length === 0) return [];
  const [best] = texts
    .map((text) => ({ text, held: heldBy(text, evidence) }))
    .sort((a, b) => b.held.length - a.held.length);
  if (!best || best.held.length === 0) return [];
  return [
    best,
    ...holding(
      texts,
      evidence.filter((each) => !best.held.includes(each)),
    ),
  ];
}

const quote = (text: string, held: Evidence[], length?: number): string =>
  snippet(
    text,
    held.map(({ sought }) => sought),
    length,
  );

function asWritten(text: string, word: string): string {
  const span = locate(text, word);
  return span ? text.slice(span.start, span.end) : word;
}

export function describeMatch(
  { name, detail, phone, texts, filing }: PersonTexts,
  evidence: Evidence[],
  bodyOf: (note: number) => string,
  isPartial: boolean,
): MatchedClues {
  const on = (shelf: Evidence['shelf'], note?: number): Evidence[] =>
    evidence.filter((each) => each.shelf === shelf && each.note === note);
  const about = holding([...texts, ...filing], on('about'));
  const main = about.find(({ text }) => texts.includes(text));
  const notes = [...new Set(evidence.flatMap(({ note }) => note ?? []))];

  function sourceOf({ shelf, word, note }: Evidence): string {
    if (note !== undefined) return bodyOf(note);
    return shelf === 'name'
      ? name
      : (about.find(({ held }) => held.some((each) => each.word === word))?.text ?? '');
  }

  const written = (each: Evidence): string =>
    each.word
      .split(' ')
      .map((word) => asWritten(sourceOf(each), word))
      .join(' ');

  return {
    detail: main ? quote(main.text, main.held) : detail,
    clues: [
      ...about
        .filter((each) => each !== main)
        .map(({ text, held }) => (texts.includes(text) ? quote(text, held, CLUE_LENGTH) : `At ${text}`)),
      ...notes.map((note) => `Note: ${quote(bodyOf(note), on('note', note), CLUE_LENGTH)}`),
      ...(phone !== null && on('phone').length > 0 ? [phone] : []),
    ],
    isByNameAlone: evidence.every(({ shelf }) => shelf === 'name'),
    nearWords: evidence.filter(({ fit }) => isNearFit(fit)).map(written),
    matchedWords: isPartial
      ? [...new Set(evidence.filter(({ shelf }) => shelf !== 'phone').map(written))]
      : [],
  };
}
