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
import { mendExport, type Losses } from '@/domain/mendExport';
import { Refusal } from '@/domain/refusal';
import { uniqueKey } from '@/domain/text';
import type { Sql } from './database';
import { insertAll, mustFind } from './fragments';
import { getCard, saveCard } from './preferences';
import { nullIfDamaged, salvageRows } from './salvage';
import { DERIVED_TABLES } from './searchIndex';

/** Each list in an export is named as its table, in the plural. */
const tableOf = (list: ListName): string => list.slice(0, -1);

const storedLists = (): ListName[] => LIST_NAMES.filter((list) => !DERIVED_LISTS.includes(list));

const NO_CARD = { name: '', phone: '', email: '' };
const USUAL_SETTINGS = { reminderHour: 9, lastReminderRun: null, wantsDue: true, wantsBirthdays: true };

/** Reads around any damage, and counts in `losses` what could not be read. */
export async function exportAll(sql: Sql, losses: Losses = {}): Promise<ExportedNotebook> {
  async function readList(list: ListName): Promise<unknown[]> {
    const [table, columns] = [tableOf(list), Object.keys(LISTS[list].shape).join(', ')];
    const isStored = storedLists().includes(list);
    const query = `SELECT ${columns} FROM ${table} ORDER BY ${isStored ? 'rowid' : 'position'}`;
    const all = await sql.all(query).catch(nullIfDamaged);
    if (all) return all;
    const { rows, lost } = isStored ? await salvageRows(sql, table, columns) : { rows: [], lost: 0 };
    losses[list] = lost;
    return rows;
  }
  async function readOne<Row>(name: keyof Losses, reading: Promise<Row>, otherwise: Row): Promise<Row> {
    const row = await reading.catch(nullIfDamaged);
    if (!row) losses[name] = 1;
    return row ?? otherwise;
  }

  const entries: [ListName, unknown[]][] = [];
  for (const list of LIST_NAMES) entries.push([list, await readList(list)]);
  const lists = Object.fromEntries(entries) as Pick<ExportedNotebook, ListName>;
  const settings = await readOne<ExportedNotebook['settings']>(
    'settings',
    mustFind(sql, 'setting', 'SELECT reminderHour, lastReminderRun, wantsDue, wantsBirthdays FROM settings'),
    USUAL_SETTINGS,
  );
  const notebook: ExportedNotebook = {
    app: APP_MARK,
    schemaVersion: SCHEMA_VERSION,
    exportedAt: sql.now,
    ...lists,
    persons: lists.persons.map((person) => ({ ...person, inCircle: Boolean(person.inCircle) })),
    giftIdeas: lists.giftIdeas.map((gift) => ({ ...gift, done: Boolean(gift.done) })),
    meetings: lists.meetings.map((meeting) => ({ ...meeting, isTimed: Boolean(meeting.isTimed) })),
    myCard: await readOne('myCard', getCard(sql), NO_CARD),
    settings: {
      ...settings,
      wantsDue: Boolean(settings.wantsDue),
      wantsBirthdays: Boolean(settings.wantsBirthdays),
    },
  };
  return Object.keys(losses).length > 0 ? mendExport(notebook, losses) : notebook;
}

export async function isEmpty(sql: Sql): Promise<boolean> {
  const anything =
    'SELECT 1 FROM person UNION ALL SELECT 1 FROM place UNION ALL SELECT 1 FROM gathering LIMIT 1';
  return (await sql.first(anything)) === null;
}

/** Reads every page of the file. */
export async function isSound(sql: Sql): Promise<boolean> {
  const verdict = await sql.all<{ quick_check: string }>('PRAGMA quick_check(1)').catch(nullIfDamaged);
  return verdict?.[0]?.quick_check === 'ok';
}

/** Takes a notebook that `readExport` has checked. An empty notebook keeps its drafts and what its card says. */
export async function restoreAll(
  sql: Sql,
  notebook: ExportedNotebook,
  mayReplace: boolean = false,
): Promise<void> {
  if (!(await isEmpty(sql))) {
    if (!mayReplace) throw new Refusal('Something was added meanwhile, so nothing was restored. Try again.');
    await eraseAll(sql);
  }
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
  for (const list of storedLists()) await insertAll(sql, tableOf(list), rows[list]);

  const typed = Object.entries(await getCard(sql)).filter(([, text]) => text !== '');
  await saveCard(sql, { ...notebook.myCard, ...Object.fromEntries(typed) });
  await insertAll(
    sql,
    'settings',
    [{ id: 1, ...notebook.settings, lastExportAt: notebook.exportedAt }],
    'REPLACE',
  );
}

export async function eraseAll(sql: Sql): Promise<void> {
  // Children first, so that no deletion has to cascade.
  for (const table of ['draft', ...storedLists().map(tableOf).reverse(), ...DERIVED_TABLES]) {
    await sql.run(`DELETE FROM ${table}`);
  }
  for (const table of ['myCard', 'settings']) await sql.run(`REPLACE INTO ${table} (id) VALUES (1)`);
}
