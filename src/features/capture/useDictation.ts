import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import {
  isListening,
  SILENT,
  stepDictation,
  type DictationEvent,
  type DictationState,
  type Field,
} from '@/domain/dictation';
import type { Words } from '@/domain/model';
import { speech } from '@/services/speech';
import { useAppPresence } from '@/state/useAppPresence';
import { useLive } from '@/state/useLive';
import { useSpeechObstacle } from '@/state/useSpeechObstacle';

/** How long the recogniser may stay silent in each phase that waits for it. */
const PATIENCE_MS: Partial<Record<DictationState['phase'], number>> = {
  starting: 5_000,
  stopping: 2_000,
  closing: 1_000,
};

export interface Dictation {
  state: DictationState;
  isAvailable: boolean;
  level: SharedValue<number>;
  send(event: DictationEvent): void;
  pressMic(): Promise<void>;
}

interface Fields {
  read(): { field: Field; words: Words };
  fill(words: Partial<Words>): void;
}

/** Runs the dictation reducer: carries out its commands and feeds it the recogniser's events. */
export function useDictation(fields: Fields): Dictation {
  const obstacle = useSpeechObstacle();
  const hints = useLive('listSpeechHints').data;
  const level = useSharedValue(0);
  const [state, setState] = useState(SILENT);
  // Events can arrive faster than renders.
  const latest = useRef(SILENT);
  const isOpen = useRef(true);

  function send(event: DictationEvent): void {
    const step = stepDictation(latest.current, event);
    if (step.state.obstacle !== latest.current.obstacle) obstacle.refresh();
    latest.current = step.state;
    setState(step.state);
    if (step.fill) fields.fill(step.fill);
    if (step.command === 'start') speech.start(hints ?? []);
    else if (step.command) speech[step.command]();
  }

  const sendLater = useEffectEvent(send);
  const showLevel = useEffectEvent((now: number) => level.set(now));
  useEffect(() => {
    isOpen.current = true;
    const stopListening = speech.listen({
      onEvent: (event) => sendLater(event),
      onLevel: (now) => showLevel(now),
    });
    return () => {
      isOpen.current = false;
      stopListening();
      if (latest.current.phase !== 'idle') speech.abort();
    };
  }, []);

  useEffect(() => {
    const patience = PATIENCE_MS[state.phase];
    if (patience === undefined) return;
    const timer = setTimeout(() => sendLater({ type: 'timedOut' }), patience);
    return () => clearTimeout(timer);
  }, [state.phase]);

  useAppPresence((isPresent) => {
    if (!isPresent) send({ type: 'backgrounded' });
  });

  async function pressMic(): Promise<void> {
    const isAllowed = isListening(latest.current) || (await speech.askForMicrophone().catch(() => false));
    if (!isOpen.current) return;
    send(isAllowed ? { type: 'micPressed', ...fields.read() } : { type: 'error', code: 'not-allowed' });
  }

  return { state, level, send, pressMic, isAvailable: obstacle.status === null && state.obstacle === null };
}
