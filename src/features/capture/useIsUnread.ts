import { useEffect, useRef } from 'react';

/** About how long it takes to notice that the sheet is not empty. */
const READING_MS = 1_000;
/** Someone who closed the sheet this recently expects its words. */
const REMEMBERED_MS = 60_000;

let closedAt = -Infinity;

/** Tells whether the sheet has only just opened, with words that may come as a surprise. */
export function useIsUnread(): () => boolean {
  const readAt = useRef(0);
  useEffect(() => {
    if (Date.now() - closedAt > REMEMBERED_MS) readAt.current = Date.now() + READING_MS;
    return () => void (closedAt = Date.now());
  }, []);
  return () => Date.now() < readAt.current;
}
