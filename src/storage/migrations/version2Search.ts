import type { Sql } from '../database';

const mark = (kind: string, ids: string): string =>
  `INSERT INTO staleText (kind, id) SELECT '${kind}', * FROM (${ids}) WHERE true ON CONFLICT DO NOTHING;`;

const trigger = (table: string, event: string, body: string): string =>
  `CREATE TRIGGER ${table}${event.split(' ')[0]}MakesStale AFTER ${event} ON ${table} BEGIN ${body} END;`;

const ownText = (table: string, column: string): string[] =>
  ['INSERT', `UPDATE OF ${column}`].map((event) => trigger(table, event, mark(table, 'SELECT NEW.id')));

const personsText = (table: string): string[] => [
  trigger(table, 'INSERT', mark('person', 'SELECT NEW.personId')),
  trigger(table, 'UPDATE', mark('person', 'SELECT OLD.personId UNION SELECT NEW.personId')),
  trigger(table, 'DELETE', mark('person', 'SELECT OLD.personId')),
];

/** SQLite itself notes every row whose searchable text changes, whatever statement changes it. */
export function toVersion2Search(sql: Sql): Promise<void> {
  return sql.exec(
    [
      'CREATE TABLE staleText (kind TEXT NOT NULL, id TEXT NOT NULL, PRIMARY KEY (kind, id)) STRICT, WITHOUT ROWID;',
      ...ownText('person', 'name'),
      ...ownText('note', 'body'),
      ...ownText('place', 'name'),
      ...ownText('gathering', 'name'),
      ...['detail', 'giftIdea', 'connect', 'personTag'].flatMap(personsText),
      trigger(
        'tag',
        'UPDATE OF label',
        mark('person', 'SELECT personId FROM personTag WHERE tagId = NEW.id'),
      ),
    ].join('\n'),
  );
}
