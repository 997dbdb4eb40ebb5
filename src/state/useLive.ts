import {
  keepPreviousData,
  replaceEqualDeep,
  useQuery,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useId, useState } from 'react';
import type { Notebook, Reads } from '@/storage/notebook';
import { LIVE_KEY, useNotebook } from './NotebookProvider';
import { useIsOnScreen } from './onScreen';

export type Live<Data> = UseQueryResult<Data>;
type Answer<Name extends keyof Reads> = Awaited<ReturnType<Reads[Name]>>;

const areRows = (answer: unknown): answer is { id: unknown }[] =>
  Array.isArray(answer) && answer[0]?.id !== undefined;

/** A row that has not changed stays the same object even when it moves, so it need not be drawn again. */
function keepUnchanged(before: unknown, after: unknown): unknown {
  if (!areRows(before) || !areRows(after)) return replaceEqualDeep(before, after);
  const known = new Map(before.map((row) => [row.id, row]));
  const rows = after.map((row) => replaceEqualDeep(known.get(row.id), row));
  return rows.length === before.length && rows.every((row, index) => row === before[index]) ? before : rows;
}

/** A read that is made once, and again after a write only while `isInSight`. */
export function liveQuery<Name extends keyof Reads>(
  notebook: Notebook,
  isInSight: () => boolean,
  name: Name,
  ...args: Parameters<Reads[Name]>
): UseQueryOptions<Answer<Name>> {
  const read = notebook[name] as (...args: Parameters<Reads[Name]>) => Promise<Answer<Name>>;
  return {
    queryKey: [LIVE_KEY, name, ...args],
    queryFn: () => read(...args),
    enabled: ({ state }) => state.data === undefined || isInSight(),
    structuralSharing: keepUnchanged,
  };
}

/**
 * The one way a screen reads: the answer of one repository read, asked again after a write that can change it.
 * While new arguments load, the last answer stays, so key a screen by the id of what it shows.
 */
export function useLive<Name extends keyof Reads>(
  name: Name,
  ...args: Parameters<Reads[Name]>
): Live<Answer<Name>> {
  const query = liveQuery(useNotebook(), useIsOnScreen(), name, ...args);
  // Not shared: a covered screen's answer may be stale, and an editor would start from it.
  const queryKey = [...query.queryKey, useId()];
  return useQuery({ ...query, queryKey, placeholderData: keepPreviousData as never });
}

export const FIRST_PAGE = 30;
/** So many rows are kept ready below the last in view. */
export const ROWS_AHEAD = 15;

export interface Paging {
  /** Told which row is the last in view. It stays the same function. */
  follow(index: number): void;
}

/** A limit that grows as the list is scrolled down, and shrinks again on the way up. */
export function usePaging(): Paging & { limit: number } {
  const [limit, setLimit] = useState(FIRST_PAGE);
  // Doubling keeps a scroll to the very end linear in the number of rows.
  const [follow] = useState(
    () => (index: number) =>
      setLimit(FIRST_PAGE * 2 ** Math.max(0, Math.ceil(Math.log2((index + ROWS_AHEAD) / FIRST_PAGE)))),
  );
  return { limit, follow };
}
