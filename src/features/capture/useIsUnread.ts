import { useEffect, useRef, useState } from 'react';
import { dayOf } from '@/domain/calendar';
import type { CaptureState } from '@/domain/captureState';

/** About how long it takes to notice that the sheet is not empty. */
const READING_MS = 1_000;
/** Someone who closed the sheet this recently expects its words. */
const REMEMBERED_MS = 60_000;

let closedAt = -Infinity;

/** Tells whether the words that the sheet opened with are unexpected: not read yet, or left on an earlier day. */
export function useIsUnread(state: CaptureState): () => boolean {
  const [opened] = useState(state);
  const readAt = useRef<number | null>(null);
  useEffect(() => {
    if (Date.now() - closedAt > REMEMBERED_MS) readAt.current = Date.now() + READING_MS;
    return () => void (closedAt = Date.now());
  }, []);
  return () =>
    readAt.current !== null &&
    (Date.now() < readAt.current || (state === opened && opened.draft.begunOn !== dayOf(new Date())));
}
