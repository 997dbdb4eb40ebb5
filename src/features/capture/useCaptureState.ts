import { useRef, useState } from 'react';
import { dayOf } from '@/domain/calendar';
import { openCapture, stepCapture, type CaptureContext } from '@/domain/capture';
import type { CaptureEvent, CaptureState } from '@/domain/captureState';
import { draftChanges } from '@/domain/draftChanges';
import { UNREAD, type Reader } from '@/domain/draftSpeech';
import { explain } from '@/domain/refusal';
import { newId } from '@/services/ids';
import { useNotebook } from '@/state/NotebookProvider';

export type CaptureStart = Parameters<typeof openCapture>[0];

export interface CaptureStore {
  state: CaptureState;
  /** For handlers that run before the next render, or after the sheet has closed. */
  current(): CaptureState;
  /** A sheet that is about to close need not be drawn again. */
  send(event: CaptureEvent, redraws?: boolean): void;
  /** Why the draft could not be stored. */
  keepingProblem: string | null;
}

const contextWith = (reader: Reader): CaptureContext => ({ today: dayOf(new Date()), newId, reader });

/** Runs the capture reducer, and keeps the stored drafts in step with it. */
export function useCaptureState(start: CaptureStart, getReader: () => Reader): CaptureStore {
  const notebook = useNotebook();
  const [state, setState] = useState(() => openCapture(start, contextWith(UNREAD)));
  const [keepingProblem, setKeepingProblem] = useState<string | null>(null);
  const latest = useRef(state);

  function send(event: CaptureEvent, redraws = true): void {
    const before = latest.current;
    latest.current = stepCapture(before, event, contextWith(getReader()));
    if (redraws) setState(latest.current);
    for (const [id, draft] of draftChanges(before, latest.current)) {
      notebook.keepDraft('capture', id, draft).then(
        () => setKeepingProblem(null),
        (error: unknown) => setKeepingProblem(explain(error, 'Couldn’t keep a draft')),
      );
    }
  }

  return { state, send, keepingProblem, current: () => latest.current };
}
