import { fold, uniqueKey } from '@/domain/text';
import type { Sql } from './database';
import { insertAll } from './fragments';

/** Every text by which a person is found besides their name, as a JSON array. */
export const PERSON_TEXTS = `(SELECT json_group_array(text) FROM (
  SELECT text FROM detail WHERE personId = person.id
  UNION ALL SELECT label FROM personTag JOIN tag ON id = tagId WHERE personId = person.id
  UNION ALL SELECT text FROM giftIdea WHERE personId = person.id
  UNION ALL SELECT stuck FROM connect WHERE personId = person.id))`;

interface Stale {
  kind: 'person' | 'note' | 'place' | 'gathering';
  seq: number;
  own: string;
  texts: string;
}

const staleRows = (table: Stale['kind'], own: string, texts = `'[]'`): string =>
  `SELECT '${table}' AS kind, ${table}.rowid AS seq, ${own} AS own, ${texts} AS texts
   FROM staleText CROSS JOIN ${table} USING (id) WHERE staleText.kind = '${table}'`;

const STALE = [
  staleRows('person', 'name', PERSON_TEXTS),
  staleRows('note', 'body'),
  staleRows('place', 'name'),
  staleRows('gathering', 'name'),
].join(' UNION ALL ');

/** The table in which triggers note what `refreshDerivedText` has to work out again. */
export const STALE_TEXT = 'staleText';

/** Tables that hold only what can be worked out from the others. They are emptied together or not at all. */
export const DERIVED_TABLES = ['personSearch', 'noteSearch'];

/** Ends every transaction that can have changed searchable text. */
export async function refreshDerivedText(sql: Sql): Promise<void> {
  const stale = await sql.all<Stale>(STALE);
  const ofKind = (wanted: Stale['kind']): Stale[] => stale.filter(({ kind }) => kind === wanted);
  const people = ofKind('person').map(({ seq, own, texts }) => ({
    seq,
    // The spaces around the name let a query ask for the start of a word, or for a whole one.
    foldedName: ` ${fold(own)} `,
    folded: fold([own, ...(JSON.parse(texts) as string[])].join(' ')),
  }));
  await insertAll(sql, 'personSearch', people, 'REPLACE');
  const notes = ofKind('note').map(({ seq, own }) => ({ seq, folded: fold(own) }));
  await insertAll(sql, 'noteSearch', notes, 'REPLACE');
  for (const { kind, seq, own } of [...ofKind('place'), ...ofKind('gathering')]) {
    await sql.run(`UPDATE ${kind} SET folded = ? WHERE rowid = ?`, fold(own), seq);
  }
  await sql.run('DELETE FROM staleText');
}

/** For a migration that follows a change to `fold` or `uniqueKey`. */
export async function rebuildDerivedText(sql: Sql): Promise<void> {
  for (const table of ['person', 'note', 'place', 'gathering']) {
    await sql.run(`INSERT OR IGNORE INTO staleText (kind, id) SELECT '${table}', id FROM ${table}`);
  }
  for (const [table, column] of Object.entries({ place: 'name', tag: 'label' })) {
    const rows = await sql.all<{ id: string; text: string }>(`SELECT id, ${column} AS text FROM ${table}`);
    for (const { id, text } of rows) {
      await sql.run(`UPDATE ${table} SET uniqueKey = ? WHERE id = ?`, uniqueKey(text), id);
    }
  }
}
