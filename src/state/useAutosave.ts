import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { explain } from '@/domain/refusal';
import { useAppPresence } from './useAppPresence';

const PAUSE_MS = 300;

export interface Autosave<Value> {
  change(value: Value): void;
  /** Saves now whatever is unsaved. */
  flush(): Promise<void>;
  /** Drops whatever is unsaved. */
  abandon(): void;
  isSaved(): boolean;
  problem: string | null;
}

/**
 * Saves the first change at once and later ones at short pauses, and again on leaving and on
 * backgrounding. `onStranded` gets a value that could not be saved once the screen has gone.
 */
export function useAutosave<Value>(
  save: (value: Value) => Promise<unknown>,
  onStranded: (value: Value, problem: string) => void,
): Autosave<Value> {
  const unsaved = useRef<{ value: Value } | null>(null);
  const pause = useRef<ReturnType<typeof setTimeout> | null>(null);
  const [problem, setProblem] = useState<string | null>(null);

  async function flush(isLeaving = false): Promise<void> {
    const attempt = unsaved.current;
    if (!attempt) return;
    try {
      await save(attempt.value);
      if (unsaved.current === attempt) unsaved.current = null;
      setProblem(null);
    } catch (error) {
      if (isLeaving) onStranded(attempt.value, explain(error));
      else setProblem(explain(error));
    }
  }

  const leave = useEffectEvent(() => {
    if (pause.current) clearTimeout(pause.current);
    void flush(true);
  });
  useEffect(() => () => leave(), []);
  useAppPresence(() => void flush());

  return {
    problem,
    flush: () => flush(),
    isSaved: () => unsaved.current === null,
    abandon() {
      unsaved.current = null;
    },
    change(value) {
      unsaved.current = { value };
      if (pause.current) return;
      void flush();
      pause.current = setTimeout(() => {
        pause.current = null;
        void flush();
      }, PAUSE_MS);
    },
  };
}
