import type { Sql } from '../database';
import { rebuildDerivedText } from '../searchIndex';

// The first two outlive a deleted row until the end of its transaction, when they tell which words it held.
const TABLES = `
  DROP TABLE personSearch;
  DROP TABLE noteSearch;
  CREATE TABLE personSearch (
    seq INTEGER PRIMARY KEY,
    nameLength INTEGER NOT NULL,
    nameWords TEXT NOT NULL,
    aboutWords TEXT NOT NULL,
    phoneWords TEXT NOT NULL
  ) STRICT;
  CREATE TABLE noteSearch (seq INTEGER PRIMARY KEY, owner INTEGER NOT NULL, noteWords TEXT NOT NULL) STRICT;
  CREATE INDEX noteOwners ON noteSearch (owner);

  -- Holders are the numbers of people or of notes, each after a comma.
  CREATE TABLE searchWord (
    shelf TEXT NOT NULL,
    word TEXT NOT NULL,
    sound TEXT NOT NULL,
    holders TEXT NOT NULL,
    UNIQUE (shelf, word, sound)
  ) STRICT;

  CREATE TABLE staleText (kind TEXT NOT NULL, seq INTEGER NOT NULL, PRIMARY KEY (kind, seq)) STRICT, WITHOUT ROWID;`;

const mark = (kind: string, rows: string): string =>
  `INSERT INTO staleText (kind, seq) SELECT '${kind}', * FROM (${rows}) WHERE true ON CONFLICT DO NOTHING;`;

const markPeople = (ids: string): string => mark('person', `SELECT seq FROM person WHERE id IN (${ids})`);

const trigger = (table: string, event: string, body: string): string =>
  `CREATE TRIGGER ${table}${event.split(' ')[0]}MakesStale AFTER ${event} ON ${table} BEGIN ${body} END;`;

const ownText = (table: string, columns: string): string[] => [
  ...['INSERT', `UPDATE OF ${columns}`].map((event) =>
    trigger(table, event, mark(table, 'SELECT NEW.rowid')),
  ),
  trigger(table, 'DELETE', mark(table, 'SELECT OLD.rowid')),
];

const personsText = (table: string): string[] => [
  trigger(table, 'INSERT', markPeople('NEW.personId')),
  trigger(table, 'UPDATE', markPeople('OLD.personId, NEW.personId')),
  trigger(table, 'DELETE', markPeople('OLD.personId')),
];

function filingName(table: string): string[] {
  const own = mark(table, 'SELECT NEW.rowid');
  const met = markPeople(`SELECT personId FROM meeting WHERE ${table}Id = NEW.id AND NEW.name <> OLD.name`);
  return [trigger(table, 'INSERT', own), trigger(table, 'UPDATE OF name', `${own} ${met}`)];
}

/** SQLite itself notes every row whose searchable text changes, whatever statement changes it. */
export async function toVersion2Search(sql: Sql): Promise<void> {
  await sql.exec(
    [
      TABLES,
      ...ownText('person', 'name, phone'),
      ...ownText('note', 'body, personId'),
      ...['place', 'gathering'].flatMap(filingName),
      ...['detail', 'giftIdea', 'connect', 'personTag', 'meeting'].flatMap(personsText),
      trigger('tag', 'UPDATE OF label', markPeople('SELECT personId FROM personTag WHERE tagId = NEW.id')),
    ].join('\n'),
  );
  await rebuildDerivedText(sql);
}
