import type { TimelineEntry } from '@/domain/timeline';
import type { Sql } from './database';
import { listJottings, type Jotting, type JottingKind } from './jottings';
import type { Venue } from './meetings';
import { listTimeline, listVenues } from './profile';
import { listTags } from './tags';

export type ListName = JottingKind | 'tag' | 'timeline' | 'venue';

export type ListedEntry =
  TimelineEntry | Venue | (Jotting & { kind: JottingKind }) | { kind: 'tag'; id: string; label: string };

/** One of a person's lists, newest first. Gatherings come before places. */
export async function listEntries(
  sql: Sql,
  personId: string,
  list: ListName,
  limit: number,
): Promise<ListedEntry[]> {
  if (list === 'timeline') return listTimeline(sql, personId, limit);
  if (list === 'tag')
    return (await listTags(sql, personId, limit)).map((label) => ({ kind: 'tag', id: label, label }));
  if (list !== 'venue')
    return (await listJottings(sql, list, personId, limit)).map((jotting) => ({ ...jotting, kind: list }));
  const venues: Venue[] = [];
  for (const kind of ['gathering', 'place'] as const) {
    for (const venue of await listVenues(sql, kind, personId, limit - venues.length))
      venues.push({ ...venue, kind });
  }
  return venues;
}
