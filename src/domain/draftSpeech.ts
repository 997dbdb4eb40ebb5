import { distinct, type Draft, type Fact } from './draft';
import type { Words } from './model';
import { joinSpeech, spliceSpeech, type Selection } from './spokenText';
import { NO_NAME, tidyLine } from './text';

export type Field = keyof Words;

export interface Split extends Words {
  /** The sentence as words to tap, and which of them are the name. */
  words: string[];
  nameAt: number[];
}

/** Reads sentences. Its word lists are large, so it is loaded only once there is something to read. */
export interface Reader {
  split(sentence: string): Split;
  splitAt(sentence: string, nameAt: number[]): Split;
  findFacts(text: string): { fact: Fact; isSure: boolean }[];
}

/** Until the reader has loaded, and if it cannot, every word stays where it was said. */
export const UNREAD: Reader = {
  split: (sentence) => ({ name: tidyLine(sentence), detail: '', words: [], nameAt: [] }),
  splitAt: (sentence) => UNREAD.split(sentence),
  findFacts: () => [],
};

/** Where speech is going. */
export interface Target {
  field: Field;
  selection: Selection | null;
}

const sureFacts = (text: string, reader: Reader): Fact[] =>
  reader.findFacts(text).flatMap(({ fact, isSure }) => (isSure ? fact : []));

/** Whether the detail still holds the last sentence's part of it, which a new split may then replace. */
export const holdsHeard = ({ heard, detail }: Draft): boolean =>
  heard !== null && detail.includes(heard.detail);

function withSplit(draft: Draft, sentence: string, { name, detail, words, nameAt }: Split): Draft {
  const earlier = holdsHeard(draft) ? draft.heard?.detail : '';
  return {
    ...draft,
    name,
    metAgain: null,
    detail: earlier ? draft.detail.replace(earlier, () => detail).trim() : joinSpeech(draft.detail, detail),
    heard: { sentence, words, nameAt, detail },
  };
}

/** Fills both fields from a sentence. A name said alone leaves the detail and its facts as they are. */
export function withSentence(draft: Draft, sentence: string, reader: Reader): Draft {
  const split = reader.split(sentence);
  if (split.detail === '' && draft.detail !== '')
    return { ...draft, name: split.name, metAgain: null, heard: null };
  const said = distinct([...(holdsHeard(draft) ? [] : draft.said), ...sureFacts(sentence, reader)]);
  return { ...withSplit(draft, sentence, split), said };
}

const withoutStop = (text: string): string => text.replace(/[.。]$/, '');

function isBareName(heard: string, reader: Reader): boolean {
  const { words, nameAt } = reader.split(heard);
  return nameAt.length === words.length;
}

/** Whether Name holds a heard sentence in which no name has come yet. */
const awaitsName = ({ name, heard }: Draft): boolean =>
  heard?.nameAt.length === 0 &&
  heard.detail === '' &&
  withoutStop(name) === withoutStop(tidyLine(heard.sentence));

/**
 * The draft with a whole take of speech in it. Speech into an empty Name is a sentence. After a pause it
 * finishes that sentence, or adds to the name if it is one, or else goes to the detail.
 */
export function withSpeech(draft: Draft, { field, selection }: Target, heard: string, reader: Reader): Draft {
  const typed = draft[field];
  const kept = selection ? typed.slice(0, selection.start) + typed.slice(selection.end) : typed;
  if (field === 'name' && tidyLine(kept) === '') return withSentence(draft, heard, reader);
  if (field === 'name' && !selection) {
    if (tidyLine(typed) === NO_NAME && isBareName(heard, reader)) return withSentence(draft, heard, reader);
    if (awaitsName(draft)) return withSentence(draft, joinSpeech(withoutStop(typed), heard), reader);
    if (!isBareName(heard, reader)) return withSpeech(draft, { field: 'detail', selection }, heard, reader);
  }

  const text = tidyLine(spliceSpeech(typed, selection, field === 'name' ? withoutStop(heard) : heard));
  if (field === 'name') return { ...draft, name: text, metAgain: null };
  return { ...draft, detail: text, said: distinct([...draft.said, ...sureFacts(heard, reader)]) };
}

/** A word beside the name joins it, a word of the name leaves it, and any other starts it anew. */
function tapped(nameAt: number[], index: number): number[] {
  if (nameAt.includes(index)) return nameAt.filter((at) => at !== index);
  const isBeside = nameAt.some((at) => Math.abs(at - index) === 1);
  return isBeside ? [...nameAt, index].sort((a, b) => a - b) : [index];
}

/** Splits the heard sentence again after a tap on one of its words, or with null puts it back as heard. */
export function withWordTapped(draft: Draft, index: number | null, reader: Reader): Draft {
  if (!draft.heard) return draft;
  const { sentence, words } = draft.heard;
  const nameAt = index === null ? [] : tapped(draft.heard.nameAt, index);
  const split =
    nameAt.length > 0 ? reader.splitAt(sentence, nameAt) : { name: sentence, detail: '', words, nameAt };
  return withSplit(draft, sentence, split);
}
