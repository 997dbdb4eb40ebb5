import { couldBeFirstResult, isRereading, joinSpeech } from './spokenText';
import { tidyLine } from './text';

/** Why there is no mic. */
export type SpeechObstacle = 'browser' | 'device' | 'language' | 'permission' | 'switchedOff';

export type RecogniserEvent =
  | { type: 'start' }
  | { type: 'result'; isFinal: boolean; transcripts: string[] }
  | { type: 'nomatch' }
  | { type: 'error'; code: string }
  | { type: 'end' };

export type DictationEvent =
  /** `at` is in milliseconds. */
  | (RecogniserEvent & { at: number })
  /** `released`: the text is no longer dictation's to write, because the user typed, saved or left. */
  | { type: 'micPressed' | 'stopAsked' | 'released' | 'timedOut' };

/** One stretch of speech. */
interface Take {
  settled: string;
  /** Interim words from before a pause, which no final result has closed. */
  carried: string;
  interim: string;
  lastHeardAt: number;
}

export interface DictationState {
  /** `stopping` still takes a last result; `closing` only waits for the recogniser's end. */
  phase: 'idle' | 'starting' | 'listening' | 'stopping' | 'closing';
  take: Take | null;
  /** Another take starts once the recogniser has ended this one. */
  isQueued: boolean;
  hint: 'nothingHeard' | 'tryAgain' | null;
  obstacle: SpeechObstacle | null;
}

export interface DictationStep {
  state: DictationState;
  /** All of the take so far: the best reading, then the others. */
  heard?: string[];
  command?: 'start' | 'stop' | 'abort';
}

export const SILENT: DictationState = {
  phase: 'idle',
  take: null,
  isQueued: false,
  hint: null,
  obstacle: null,
};

const NEW_TAKE: Take = { settled: '', carried: '', interim: '', lastHeardAt: 0 };
const PAUSE_MS = 900;
const OBSTACLES: Record<string, SpeechObstacle> = {
  'not-allowed': 'permission',
  'service-not-allowed': 'switchedOff',
  'language-not-supported': 'language',
};

export function isListening({ phase, isQueued }: DictationState): boolean {
  return phase === 'starting' || phase === 'listening' || isQueued;
}

const heardIn = ({ settled, carried, interim }: Take): string =>
  tidyLine([settled, carried, interim].reduce(joinSpeech));

export const hasHeard = ({ take }: DictationState): boolean => take !== null && heardIn(take) !== '';

/** Before iOS 18, the first result after a pause can leave out all that came before it. */
function carryOver(take: Take, result: string, isFinal: boolean, at: number): Take {
  const { carried, interim, lastHeardAt } = take;
  const repeatsCarried = carried !== '' && result.length > carried.length && isRereading(result, carried);
  if (repeatsCarried) return { ...take, carried: '' };
  const startsAfresh =
    !isFinal &&
    at - lastHeardAt >= PAUSE_MS &&
    !isRereading(result, interim) &&
    couldBeFirstResult(result, interim);
  return startsAfresh ? { ...take, carried: joinSpeech(carried, interim) } : take;
}

function hear(
  state: DictationState,
  before: Take,
  event: DictationEvent & { type: 'result' },
): DictationStep {
  // A result with no words (iOS 18 ends with one) leaves the last interim text standing.
  const [best = before.interim, ...others] = event.transcripts.map(tidyLine).filter(Boolean);
  const base = carryOver(before, best, event.isFinal, event.at);
  const lastHeardAt = best === before.interim ? before.lastHeardAt : event.at;
  const current = { ...base, interim: best, lastHeardAt };
  const take = event.isFinal ? { ...NEW_TAKE, settled: heardIn(current) } : current;
  if (heardIn(take) === '') return { state };
  const heard = [best, ...others].map((interim) => heardIn({ ...base, interim }));
  return { state: { ...state, take, hint: null }, heard };
}

/** Lets go at once, so that nothing heard later is passed on. */
function letGo(state: DictationState, isQueued = false): DictationStep {
  const isOver = state.phase === 'idle' || state.phase === 'closing';
  if (isOver) return { state: { ...state, take: null, isQueued } };
  return { state: { ...state, phase: 'closing', take: null, isQueued }, command: 'abort' };
}

function begin(state: DictationState): DictationStep {
  const ready = { ...state, hint: null };
  if (state.phase !== 'idle') return letGo(ready, true);
  return { state: { ...ready, phase: 'starting', take: NEW_TAKE, isQueued: false }, command: 'start' };
}

function stop(state: DictationState): DictationStep {
  if (state.phase === 'listening') return { state: { ...state, phase: 'stopping' }, command: 'stop' };
  return isListening(state) ? letGo(state) : { state };
}

function finish(state: DictationState): DictationStep {
  const idle: DictationState = { ...state, phase: 'idle', take: null, isQueued: false };
  if (state.isQueued) return begin(idle);
  const heardNothing = state.take !== null && !hasHeard(state);
  return { state: { ...idle, hint: state.hint ?? (heardNothing ? 'nothingHeard' : null) } };
}

function fail(state: DictationState, code: string): DictationStep {
  const obstacle = OBSTACLES[code];
  if (obstacle) return { state: { ...state, phase: 'closing', take: null, isQueued: false, obstacle } };
  if (code === 'aborted' || state.phase === 'idle' || state.phase === 'closing') return { state };

  // Android answers stop() with "client".
  const isQuiet =
    code === 'no-speech' || code === 'speech-timeout' || (code === 'client' && !isListening(state));
  return { state: { ...state, phase: 'closing', hint: isQuiet ? state.hint : 'tryAgain' } };
}

/** The whole of dictation: what each event does to the state, the text and the recogniser. */
export function stepDictation(state: DictationState, event: DictationEvent): DictationStep {
  const { phase, take } = state;
  switch (event.type) {
    case 'micPressed':
      return isListening(state) ? stop(state) : begin(state);
    case 'stopAsked':
      return stop(state);
    case 'released':
      // Sent at every keystroke, when there is mostly nothing to let go of and nothing to redraw.
      return phase === 'idle' && !state.hint ? { state } : letGo({ ...state, hint: null });
    case 'start':
      if (phase === 'starting') return { state: { ...state, phase: 'listening' } };
      // An abort can overtake a slow start, which would leave the microphone on.
      return phase === 'idle' ? { state: { ...state, phase: 'closing' }, command: 'abort' } : { state };
    case 'result':
      if (!take || (phase !== 'listening' && phase !== 'stopping')) return { state };
      return hear(state, take, event);
    case 'nomatch':
      if (!take || hasHeard(state)) return { state };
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

/** The line that tells the user what dictation is doing, if anything. */
export function dictationNews(state: DictationState): string | null {
  if (state.obstacle) return 'Dictation is off. Settings says why.';
  if (state.hint === 'nothingHeard') return 'Didn’t catch that. Try again, or type.';
  if (state.hint === 'tryAgain') return 'Dictation stopped. Tap the mic to go on.';
  return isListening(state) ? 'Listening…' : null;
}
