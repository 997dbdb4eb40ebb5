import type { Words } from './model';
import { dropClosingStop, splitSpoken } from './spoken';
import { tidyLine } from './text';

export type Field = keyof Words;

/** Why there is no mic. */
export type SpeechObstacle = 'browser' | 'device' | 'language' | 'permission' | 'switchedOff';

export type RecogniserEvent =
  | { type: 'start' }
  | { type: 'result'; isFinal: boolean; transcripts: string[] }
  | { type: 'nomatch' }
  | { type: 'error'; code: string }
  | { type: 'end' };

export type DictationEvent =
  | RecogniserEvent
  | { type: 'micPressed' | 'focusMoved'; field: Field; words: Words }
  /** The fields are no longer dictation's to write: the user typed, saved or closed. */
  | { type: 'released' }
  | { type: 'backgrounded' }
  | { type: 'putBack' }
  | { type: 'timedOut' };

/** One stretch of speech, bound for one field. */
interface Take {
  field: Field;
  typedBefore: string;
  oneBreath: boolean;
  settled: string;
  interim: string;
}

export interface DictationState {
  /** `stopping` still takes a last result; `closing` only waits for the recogniser's end. */
  phase: 'idle' | 'starting' | 'listening' | 'stopping' | 'closing';
  take: Take | null;
  /** Starts once the recogniser has ended the take before it. */
  queued: Take | null;
  hint: 'nothingHeard' | 'tryAgain' | null;
  obstacle: SpeechObstacle | null;
  /** The sentence as heard, while the fields show it split. */
  unsplit: string | null;
  spellings: string[];
}

export interface DictationStep {
  state: DictationState;
  fill?: Partial<Words>;
  command?: 'start' | 'stop' | 'abort';
}

export const SILENT: DictationState = {
  phase: 'idle',
  take: null,
  queued: null,
  hint: null,
  obstacle: null,
  unsplit: null,
  spellings: [],
};

const MAX_SPELLINGS = 3;
const OBSTACLES: Record<string, SpeechObstacle> = {
  'not-allowed': 'permission',
  'service-not-allowed': 'switchedOff',
  'language-not-supported': 'language',
};

export function isListening({ phase, queued }: DictationState): boolean {
  return phase === 'starting' || phase === 'listening' || queued !== null;
}

function newTake(field: Field, words: Words): Take {
  const oneBreath = field === 'name' && tidyLine(words.name + words.detail) === '';
  return { field, typedBefore: words[field], oneBreath, settled: '', interim: '' };
}

const heardIn = (take: Take): string => tidyLine(`${take.settled} ${take.interim}`);

function fieldsFor(take: Take): Partial<Words> {
  if (take.oneBreath) return splitSpoken(heardIn(take));
  const text = tidyLine(`${take.typedBefore} ${heardIn(take)}`);
  return { [take.field]: take.field === 'name' ? dropClosingStop(text) : text };
}

function hear(state: DictationState, before: Take, isFinal: boolean, transcripts: string[]): DictationStep {
  // A result with no words (iOS 18 ends with one) leaves the last interim text standing.
  const [best = before.interim, ...others] = transcripts.filter((text) => text.trim() !== '');
  const current = { ...before, interim: best };
  const take = isFinal ? { ...current, settled: heardIn(current), interim: '' } : current;
  if (heardIn(take) === '') return { state };

  const fill = fieldsFor(take);
  const otherNames = others.flatMap((interim) => fieldsFor({ ...before, interim }).name ?? []);
  const nameHolds = fill.name === fieldsFor(before).name;
  const spellings = [...new Set([...otherNames, ...(nameHolds ? state.spellings : [])])]
    .filter((name) => name !== fill.name)
    .slice(0, MAX_SPELLINGS);
  const wasSplit = take.oneBreath && fill.name !== dropClosingStop(heardIn(take));
  return { state: { ...state, take, spellings, hint: null, unsplit: wasSplit ? heardIn(take) : null }, fill };
}

/** Lets go of the fields at once, so that nothing heard later can reach them. */
function letGo(state: DictationState, queued: Take | null = null): DictationStep {
  const isOver = state.phase === 'idle' || state.phase === 'closing';
  if (isOver) return { state: { ...state, take: null, queued } };
  return { state: { ...state, phase: 'closing', take: null, queued }, command: 'abort' };
}

function begin(state: DictationState, take: Take): DictationStep {
  const ready = { ...state, hint: null, unsplit: null };
  if (state.phase !== 'idle') return letGo(ready, take);
  return { state: { ...ready, phase: 'starting', take, queued: null }, command: 'start' };
}

function finish(state: DictationState): DictationStep {
  const idle: DictationState = { ...state, phase: 'idle', take: null, queued: null };
  if (state.queued) return begin(idle, state.queued);
  const heardNothing = state.take !== null && heardIn(state.take) === '';
  return { state: { ...idle, hint: state.hint ?? (heardNothing ? 'nothingHeard' : null) } };
}

function fail(state: DictationState, code: string): DictationStep {
  const obstacle = OBSTACLES[code];
  if (obstacle) return { state: { ...state, phase: 'closing', take: null, queued: null, obstacle } };
  if (code === 'aborted' || state.phase === 'idle' || state.phase === 'closing') return { state };

  // Android answers stop() with "client".
  const isQuiet =
    code === 'no-speech' || code === 'speech-timeout' || (code === 'client' && !isListening(state));
  return { state: { ...state, phase: 'closing', hint: isQuiet ? state.hint : 'tryAgain' } };
}

/** The whole of dictation: what each event does to the state, the fields and the recogniser. */
export function stepDictation(state: DictationState, event: DictationEvent): DictationStep {
  const { phase, take } = state;
  switch (event.type) {
    case 'micPressed':
      if (phase === 'listening') return { state: { ...state, phase: 'stopping' }, command: 'stop' };
      return isListening(state) ? letGo(state) : begin(state, newTake(event.field, event.words));
    case 'focusMoved':
      // Interim results repeat the whole phrase, so another field needs a fresh take.
      if (!isListening(state) || event.field === (state.queued ?? take)?.field) return { state };
      return begin(state, newTake(event.field, event.words));
    case 'released': {
      // Sent at every keystroke, when there is mostly nothing to let go of and nothing to redraw.
      const isAtRest = phase === 'idle' && !state.hint && !state.unsplit && state.spellings.length === 0;
      return isAtRest ? { state } : letGo({ ...state, hint: null, unsplit: null, spellings: [] });
    }
    case 'backgrounded':
      return letGo(state);
    case 'putBack':
      if (state.unsplit === null) return { state };
      return { ...stepDictation(state, { type: 'released' }), fill: { name: state.unsplit, detail: '' } };
    case 'start':
      if (phase === 'starting') return { state: { ...state, phase: 'listening' } };
      // An abort can overtake a slow start, which would leave the microphone on.
      return phase === 'idle' ? { state: { ...state, phase: 'closing' }, command: 'abort' } : { state };
    case 'result':
      if (!take || (phase !== 'listening' && phase !== 'stopping')) return { state };
      return hear(state, take, event.isFinal, event.transcripts);
    case 'nomatch':
      if (!take || heardIn(take) !== '') return { state };
      return { state: { ...state, hint: 'nothingHeard' } };
    case 'error':
      return fail(state, event.code);
    case 'end':
      // Before our own start, an end belongs to the take before.
      return phase === 'starting' ? { state } : finish(state);
    case 'timedOut':
      if (phase === 'starting') return letGo({ ...state, hint: 'tryAgain' });
      if (phase === 'idle' || phase === 'listening') return { state };
      return { command: 'abort', ...finish(state) };
  }
}
