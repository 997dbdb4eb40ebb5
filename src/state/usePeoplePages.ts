import { useQueries } from '@tanstack/react-query';
import { useMemo, useState } from 'react';
import type { ListedPerson } from '@/storage/peopleList';
import { useNotebook } from './NotebookProvider';
import { useIsOnScreen } from './onScreen';
import { FIRST_PAGE, liveQuery, ROWS_AHEAD, useLive, type Live, type Paging } from './useLive';

const OLDER_PAGE = 100;
/** Pages below the view are dropped, so the rows in view are always in the last two. */
const LIVE_PAGES = 2;

interface PeoplePages {
  live: Live<unknown>;
  people: ListedPerson[];
  paging: Paging;
}

interface Older {
  pages: (ListedPerson[] | undefined)[];
  failed: Live<unknown> | undefined;
}

const combine = (reads: Live<ListedPerson[]>[]): Older => ({
  pages: reads.map(({ data }) => data),
  failed: reads.find(({ isError }) => isError),
});

/** A page that has lost someone reaches into the next, whose rows are then left out. */
function joinPages(pages: Older['pages']): ListedPerson[] {
  const people: ListedPerson[] = [];
  for (const page of pages) {
    const lastSeq = people.at(-1)?.seq ?? Infinity;
    people.push(...(page ?? []).filter(({ seq }) => seq < lastSeq));
  }
  return people;
}

/** Everyone, as far as the list is scrolled. A write reads only the newest and those in view again. */
export function usePeoplePages(): PeoplePages {
  const notebook = useNotebook();
  const isOnScreen = useIsOnScreen();
  const newest = useLive('listPeople', FIRST_PAGE);
  /** The `seq` below which each older page starts, and how many such pages the view needs. */
  const [{ starts, needed }, setDepth] = useState({ starts: [] as number[], needed: 0 });
  const { pages, failed } = useQueries({
    queries: starts.map((start, index) => {
      const isInSight = (): boolean => index >= starts.length - LIVE_PAGES && isOnScreen();
      return liveQuery(notebook, isInSight, 'listPeople', OLDER_PAGE, start);
    }),
    combine,
  });

  const lastOfNewest = newest.data?.[FIRST_PAGE - 1];
  const next = starts.length === 0 ? lastOfNewest : pages.at(-1)?.[OLDER_PAGE - 1];
  // Someone new leaves a gap above the older pages. The list goes back to its top to show them.
  if ((lastOfNewest?.seq ?? Infinity) > (starts[0] ?? Infinity)) setDepth({ starts: [], needed: 0 });
  else if (next && starts.length < needed) setDepth({ starts: [...starts, next.seq], needed });

  const [paging] = useState<Paging>({
    follow(index) {
      const count = Math.max(0, Math.ceil((index + ROWS_AHEAD - FIRST_PAGE) / OLDER_PAGE));
      setDepth((depth) =>
        depth.needed === count ? depth : { starts: depth.starts.slice(0, count), needed: count },
      );
    },
  });
  const people = useMemo(() => joinPages([newest.data, ...pages]), [newest.data, pages]);
  return { live: failed ?? newest, people, paging };
}
