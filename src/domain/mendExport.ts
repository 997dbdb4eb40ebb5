import {
  DERIVED_LISTS,
  LIST_NAMES,
  LISTS,
  PARENTS,
  type Entry,
  type ExportedNotebook,
  type ListName,
} from './exportFormat';
import type { Timestamp } from './model';
import { figure } from './text';

/** How many entries damage has cost. Infinity stands for an unknown number. */
export type Losses = Partial<Record<ListName | 'myCard' | 'settings', number>>;

const NOUNS: Partial<Record<keyof Losses, [one: string, many: string]>> = {
  persons: ['person’s name', 'people’s names'],
  details: ['detail', 'details'],
  notes: ['note', 'notes'],
  tags: ['tag', 'tags'],
  personTags: ['use of a tag', 'uses of tags'],
  giftIdeas: ['gift idea', 'gift ideas'],
  connects: ['connect', 'connects'],
  places: ['place', 'places'],
  gatherings: ['gathering', 'gatherings'],
  meetings: ['meeting', 'meetings'],
};

/** Such as "12 notes", "some places" and "My card". */
export function describeLosses(losses: Losses): string[] {
  const counted = LIST_NAMES.flatMap((list) => {
    const [count = 0, nouns] = [losses[list], NOUNS[list]];
    if (count === 0 || !nouns) return [];
    return `${count === Infinity ? 'some' : figure(count)} ${nouns[count === 1 ? 0 : 1]}`;
  });
  return [
    ...counted,
    ...(losses.myCard ? ['My card'] : []),
    ...(losses.settings ? ['the reminder settings'] : []),
  ];
}

const unnamed = (id: unknown, at: Timestamp): Entry =>
  LISTS.persons.parse({ id, name: 'Name lost', inCircle: false, createdAt: at, updatedAt: at });

/**
 * Makes what was salvaged fit to restore, and adds to `losses` what that costs.
 * Whatever belonged to a lost person stays together, under "Name lost".
 */
export function mendExport(salvaged: ExportedNotebook, losses: Losses): ExportedNotebook {
  const lists = {} as Record<ListName, Entry[]>;
  const ids = {} as Record<ListName, Set<unknown>>;

  function relink(entry: Entry): Entry {
    if (entry.personId && !ids.persons.has(entry.personId)) {
      ids.persons.add(entry.personId);
      lists.persons.push(unnamed(entry.personId, salvaged.exportedAt));
    }
    const broken = Object.entries(PARENTS).filter(
      ([field, parent]) => entry[field] && !ids[parent].has(entry[field]),
    );
    return { ...entry, ...Object.fromEntries(broken.map(([field]) => [field, null])) };
  }

  for (const list of LIST_NAMES) {
    const isValid = (entry: Entry): boolean => LISTS[list].safeParse(entry).success;
    lists[list] = (salvaged[list] as Entry[]).filter(isValid).map(relink).filter(isValid);
    ids[list] = new Set(lists[list].map(({ id }) => id));
    if (!DERIVED_LISTS.includes(list))
      losses[list] = (losses[list] ?? 0) + salvaged[list].length - lists[list].length;
  }
  return { ...salvaged, ...lists } as ExportedNotebook;
}
