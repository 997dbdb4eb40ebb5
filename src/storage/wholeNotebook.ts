import { lastReset } from '@/domain/circle';
import {
  APP_MARK,
  LIST_NAMES,
  LISTS,
  SCHEMA_VERSION,
  type ExportedNotebook,
  type ListName,
} from '@/domain/exportFormat';
import { Refusal } from '@/domain/refusal';
import { fold, uniqueKey } from '@/domain/text';
import type { Sql } from './database';
import { mustFind } from './fragments';
import { getCard, saveCard } from './preferences';
import { PERSON_TEXTS, searchRowFor, type PersonTexts } from './searchIndex';

/** Rows per statement: few trips to SQLite, and no huge string. */
const BATCH = 2_000;

/** Each list in an export is named as its table, in the plural. */
const tableOf = (list: ListName): string => list.slice(0, -1);

export async function exportAll(sql: Sql): Promise<ExportedNotebook> {
  const entries: [ListName, unknown[]][] = [];
  for (const list of LIST_NAMES) {
    const columns = Object.keys(LISTS[list].shape).join(', ');
    entries.push([list, await sql.all(`SELECT ${columns} FROM ${tableOf(list)} ORDER BY rowid`)]);
  }
  const lists = Object.fromEntries(entries) as Pick<ExportedNotebook, ListName>;
  return {
    app: APP_MARK,
    schemaVersion: SCHEMA_VERSION,
    exportedAt: sql.now,
    ...lists,
    persons: lists.persons.map((person) => ({ ...person, inCircle: Boolean(person.inCircle) })),
    giftIdeas: lists.giftIdeas.map((gift) => ({ ...gift, done: Boolean(gift.done) })),
    myCard: await getCard(sql),
    settings: await mustFind(sql, 'setting', 'SELECT reminderHour, lastReminderRun FROM settings'),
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

async function insertAll(sql: Sql, table: string, rows: object[]): Promise<void> {
  const columns = Object.keys(rows[0] ?? {});
  const values = columns.map((column) => `value ->> '${column}'`);
  for (let start = 0; start < rows.length; start += BATCH) {
    await sql.run(
      `INSERT INTO ${table} (${columns.join(', ')}) SELECT ${values.join(', ')} FROM json_each(?) ORDER BY key`,
      JSON.stringify(rows.slice(start, start + BATCH)),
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
    notes: notebook.notes.map((note, index) => ({ ...note, seq: index + 1 })),
    tags: notebook.tags.map((tag) => ({ ...tag, uniqueKey: uniqueKey(tag.label) })),
    places: notebook.places.map((place) => ({
      ...place,
      uniqueKey: uniqueKey(place.name),
      folded: fold(place.name),
    })),
    gatherings: notebook.gatherings.map((gathering) => ({ ...gathering, folded: fold(gathering.name) })),
  };
  for (const list of LIST_NAMES) await insertAll(sql, tableOf(list), rows[list]);

  const people = await sql.all<PersonTexts>(`SELECT seq, name, ${PERSON_TEXTS} AS texts FROM person`);
  await insertAll(sql, 'personSearch', people.map(searchRowFor));
  await insertAll(
    sql,
    'noteSearch',
    notebook.notes.map(({ body }, index) => ({ seq: index + 1, folded: fold(body) })),
  );

  if ((await getCard(sql)).name === '') await saveCard(sql, notebook.myCard);
  const { reminderHour, lastReminderRun } = notebook.settings;
  await sql.run('UPDATE settings SET reminderHour = ?, lastReminderRun = ?', reminderHour, lastReminderRun);
}

export async function eraseAll(sql: Sql): Promise<void> {
  // Children first, so that no deletion has to cascade.
  for (const table of ['draft', 'personSearch', 'noteSearch', ...LIST_NAMES.map(tableOf).reverse()]) {
    await sql.run(`DELETE FROM ${table}`);
  }
  for (const table of ['myCard', 'settings']) await sql.run(`REPLACE INTO ${table} (id) VALUES (1)`);
}
