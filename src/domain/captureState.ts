import type { LinkWords } from './captureLink';
import type { Draft, Fact, KnownPerson, Receipt } from './draft';
import type { Field, Target } from './draftSpeech';
import type { Gathering } from './model';

export type Undoable = { kind: 'saved'; receipt: Receipt } | { kind: 'discarded'; draft: Draft };

/** All of Quick Capture. */
export interface CaptureState {
  draft: Draft;
  /** How its words got there, until they are changed. */
  arrival: 'typed' | 'resumed' | 'linked';
  /** Other unsaved captures, the last shown first. */
  waiting: Draft[];
  /** Those that storage is writing now. */
  saving: Draft[];
  /** What a new draft is filed under. */
  preset: Fact[];
  /** What the last person handed on to the next. */
  carried: Fact[];
  /** Where speech is going, and the draft as it was before. Null there means a new person. */
  take: (Target & { before: Draft | null }) | null;
  /** The recogniser's other readings of the name. */
  spellings: string[];
  undoable: Undoable | null;
  problem: string | null;
  /** Save was refused, so an empty name is now an error. */
  wasRefused: boolean;
}

export type CaptureEvent =
  | { type: 'typed'; field: Field; text: string }
  /** Keys in Name from someone who expects it to be empty. */
  | { type: 'typedUnread'; text: string }
  | { type: 'micOn'; target: Target }
  | { type: 'heard'; readings: string[] }
  | { type: 'spelled'; name: string }
  | { type: 'wordTapped'; index: number | null }
  | { type: 'splitTaken' | 'discarded' | 'refused' | 'undone' }
  | { type: 'metAgain'; person: KnownPerson | null }
  | { type: 'factTaken' | 'factLeftOut'; fact: Fact }
  | { type: 'gatheringEnded'; gathering: Gathering }
  | { type: 'linked'; link: LinkWords }
  | { type: 'resumed'; draft: Draft }
  | { type: 'submitted'; addsAnother: boolean }
  | { type: 'saved'; receipt: Receipt }
  | { type: 'saveFailed'; draft: Draft; problem: string }
  | { type: 'failed'; problem: string | null };
