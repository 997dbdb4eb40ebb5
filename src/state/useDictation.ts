import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import {
  hasHeard,
  isListening,
  SILENT,
  stepDictation,
  type DictationEvent,
  type DictationState,
} from '@/domain/dictation';
import { speech } from '@/services/speech';
import { useNotebook } from './NotebookProvider';
import { useAppPresence } from './useAppPresence';
import { useSpeechObstacle } from './useSpeechObstacle';

/** How long the recogniser may stay silent in each phase that waits for it. */
const PATIENCE_MS: Partial<Record<DictationState['phase'], number>> = {
  starting: 5_000,
  stopping: 2_000,
  closing: 1_000,
};
/** How long Save waits for the last words. */
const LAST_WORDS_MS = 1_200;
const PLACE_HINTS = 30;

export interface Dictation {
  state: DictationState;
  isAvailable: boolean;
  level: SharedValue<number>;
  pressMic(): Promise<void>;
  /** Follows the focus until something is heard. After that a tap on a field is for mending it, so listening stops. */
  focusMoved(): void;
  /** Nothing heard from now on is passed on. */
  release(): void;
  /** Stops listening, and waits briefly for the last words. */
  finish(): Promise<void>;
}

interface Target {
  /** Runs before the microphone opens. */
  prepare?(): Promise<unknown>;
  /** The moment to note the text that speech will add to. */
  onBegin(): void;
  onHeard(readings: string[]): void;
}

/** There is one recogniser, and its events are for whoever started it last. */
let owner: object | null = null;

/** Runs the dictation reducer: carries out its commands and feeds it the recogniser's events. */
export function useDictation(target: Target): Dictation {
  const notebook = useNotebook();
  const obstacle = useSpeechObstacle();
  const level = useSharedValue(0);
  const [state, setState] = useState(SILENT);
  // Events can arrive faster than renders.
  const latest = useRef(SILENT);
  const isOpen = useRef(true);
  const hints = useRef<string[]>([]);
  const onLastWords = useRef<(() => void) | null>(null);

  // The user can type while the microphone is being asked for.
  const latestTarget = useRef(target);
  useEffect(() => void (latestTarget.current = target));

  function send(event: DictationEvent): void {
    const step = stepDictation(latest.current, event);
    if (step.state.obstacle !== latest.current.obstacle) obstacle.refresh();
    latest.current = step.state;
    setState(step.state);
    if (step.heard) target.onHeard(step.heard);
    if (step.state.phase !== 'stopping') onLastWords.current?.();
    if (step.command === 'start') {
      owner = latest;
      speech.start(hints.current);
    } else if (step.command && owner === latest) speech[step.command]();
  }

  const sendLater = useEffectEvent(send);
  const showLevel = useEffectEvent((now: number) => level.set(now));
  useEffect(() => {
    isOpen.current = true;
    const stopListening = speech.listen({
      onEvent(event) {
        sendLater(owner === latest ? { ...event, at: Date.now() } : { type: 'released' });
      },
      onLevel: (now) => showLevel(now),
    });
    return () => {
      isOpen.current = false;
      stopListening();
      if (owner === latest && latest.current.phase !== 'idle') speech.abort();
    };
  }, []);

  useEffect(() => {
    const patience = PATIENCE_MS[state.phase];
    if (patience === undefined) return;
    const timer = setTimeout(() => sendLater({ type: 'timedOut' }), patience);
    return () => clearTimeout(timer);
  }, [state.phase]);

  const release = (): void => send({ type: 'released' });
  useAppPresence((isPresent) => isPresent || release());

  async function gatherHints(): Promise<void> {
    const { people, places } = await notebook.getVocabulary();
    hints.current = [...new Set([...people, ...places.slice(0, PLACE_HINTS).map(({ name }) => name)])];
  }

  async function pressMic(): Promise<void> {
    if (isListening(latest.current)) return send({ type: 'micPressed' });
    const [isAllowed] = await Promise.all([
      speech.askForMicrophone().catch(() => false),
      Promise.allSettled([gatherHints(), target.prepare?.()]),
    ]);
    if (!isOpen.current || isListening(latest.current)) return;
    if (!isAllowed) return send({ type: 'error', code: 'not-allowed', at: Date.now() });
    latestTarget.current.onBegin();
    send({ type: 'micPressed' });
  }

  async function finish(): Promise<void> {
    if (latest.current.phase === 'idle') return;
    send({ type: 'stopAsked' });
    if (latest.current.phase === 'stopping') {
      await new Promise<void>((resolve) => {
        onLastWords.current = resolve;
        setTimeout(resolve, LAST_WORDS_MS);
      });
    }
    release();
  }

  return {
    state,
    level,
    pressMic,
    release,
    finish,
    isAvailable: obstacle.status === null && state.obstacle === null,
    focusMoved() {
      if (hasHeard(latest.current)) send({ type: 'stopAsked' });
      else if (isListening(latest.current)) target.onBegin();
    },
  };
}
