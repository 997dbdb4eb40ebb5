import { keepPreviousData, notifyManager, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';
import type { Reads } from '@/storage/notebook';
import { LIVE_KEY, useNotebook } from './NotebookProvider';
import { useIsOnScreen } from './onScreen';

// The default waits for a timer, which costs a frame on every read.
notifyManager.setScheduler((notify) => void Promise.resolve().then(notify));

export type Live<Data> = UseQueryResult<Data>;
type Answer<Name extends keyof Reads> = Awaited<ReturnType<Reads[Name]>>;

/**
 * The one way a screen reads: the answer of one repository read, asked again after a write that can change it.
 * While new arguments load, the last answer stays, so key a screen by the id of what it shows.
 */
export function useLive<Name extends keyof Reads>(
  name: Name,
  ...args: Parameters<Reads[Name]>
): Live<Answer<Name>> {
  const read = useNotebook()[name] as (...args: Parameters<Reads[Name]>) => Promise<Answer<Name>>;
  const isOnScreen = useIsOnScreen();
  return useQuery({
    queryKey: [LIVE_KEY, name, ...args],
    queryFn: () => read(...args),
    enabled: ({ state }) => state.data === undefined || isOnScreen(),
    placeholderData: keepPreviousData as never,
  });
}

const FIRST_PAGE = 30;

export interface Paging {
  limit: number;
  /** Reads further if the rows on hand fill the limit. */
  extend(rowCount: number): void;
}

export function usePaging(): Paging {
  const [limit, setLimit] = useState(FIRST_PAGE);
  // Doubling keeps a scroll to the very end linear in the number of rows.
  return {
    limit,
    extend: (rowCount) => setLimit((current) => (rowCount >= current ? current * 2 : current)),
  };
}
