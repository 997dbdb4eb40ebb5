import { lastReset } from '@/domain/circle';
import {
  APP_MARK,
  DERIVED_LISTS,
  LIST_NAMES,
  LISTS,
  SCHEMA_VERSION,
  type ExportedNotebook,
  type ListName,
} from '@/domain/exportFormat';
import { Refusal } from '@/domain/refusal';
import { uniqueKey } from '@/domain/text';
import type { Sql } from './database';
import { insertAll, mustFind } from './fragments';
import { getCard, saveCard } from './preferences';

/** Each list in an export is named as its table, in the plural. */
const tableOf = (list: ListName): string => list.slice(0, -1);

const STORED_LISTS = LIST_NAMES.filter((list) => !DERIVED_LISTS.includes(list));

export async function exportAll(sql: Sql): Promise<ExportedNotebook> {
  const entries: [ListName, unknown[]][] = [];
  for (const list of LIST_NAMES) {
    const columns = Object.keys(LISTS[list].shape).join(', ');
    const order = STORED_LISTS.includes(list) ? 'rowid' : 'position';
    entries.push([list, await sql.all(`SELECT ${columns} FROM ${tableOf(list)} ORDER BY ${order}`)]);
  }
  const lists = Object.fromEntries(entries) as Pick<ExportedNotebook, ListName>;
  const settings = await mustFind<ExportedNotebook['settings']>(
    sql,
    'setting',
    'SELECT reminderHour, lastReminderRun, wantsDue, wantsBirthdays FROM settings',
  );
  return {
    app: APP_MARK,
    schemaVersion: SCHEMA_VERSION,
    exportedAt: sql.now,
    ...lists,
    persons: lists.persons.map((person) => ({ ...person, inCircle: Boolean(person.inCircle) })),
    giftIdeas: lists.giftIdeas.map((gift) => ({ ...gift, done: Boolean(gift.done) })),
    meetings: lists.meetings.map((meeting) => ({ ...meeting, isTimed: Boolean(meeting.isTimed) })),
    myCard: await getCard(sql),
    settings: {
      ...settings,
      wantsDue: Boolean(settings.wantsDue),
      wantsBirthdays: Boolean(settings.wantsBirthdays),
    },
  };
}

export async function requireEmpty(sql: Sql): Promise<void> {
  if (
    await sql.first(
      'SELECT 1 FROM person UNION ALL SELECT 1 FROM place UNION ALL SELECT 1 FROM gathering LIMIT 1',
    )
  ) {
    throw new Refusal(
      'Restore needs an empty notebook. Export this one if you want it, then delete all data.',
    );
  }
}

/** Takes a notebook that `readExport` has checked. */
export async function restoreAll(sql: Sql, notebook: ExportedNotebook): Promise<void> {
  await requireEmpty(sql);
  const histories = new Map(notebook.persons.map(({ id }) => [id, [] as ExportedNotebook['connects']]));
  for (const connect of notebook.connects) histories.get(connect.personId)?.push(connect);

  const rows: Record<ListName, object[]> = {
    ...notebook,
    // Another phone's contact ids would point at strangers here.
    persons: notebook.persons.map((person) => ({
      ...person,
      contactId: null,
      lastConnectAt: lastReset(histories.get(person.id) ?? []),
    })),
    tags: notebook.tags.map((tag) => ({ ...tag, uniqueKey: uniqueKey(tag.label) })),
    places: notebook.places.map((place) => ({
      ...place,
      uniqueKey: uniqueKey(place.name),
      folded: '',
    })),
    gatherings: notebook.gatherings.map((gathering) => ({ ...gathering, folded: '' })),
  };
  for (const list of STORED_LISTS) await insertAll(sql, tableOf(list), rows[list]);

  if ((await getCard(sql)).name === '') await saveCard(sql, notebook.myCard);
  await insertAll(sql, 'settings', [{ id: 1, ...notebook.settings }], 'REPLACE');
}

export async function eraseAll(sql: Sql): Promise<void> {
  // Children first, so that no deletion has to cascade.
  for (const table of ['draft', 'personSearch', 'noteSearch', ...STORED_LISTS.map(tableOf).reverse()]) {
    await sql.run(`DELETE FROM ${table}`);
  }
  for (const table of ['myCard', 'settings']) await sql.run(`REPLACE INTO ${table} (id) VALUES (1)`);
}
