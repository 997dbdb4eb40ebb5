/** Keeps the words by which things are found in step with the notebook, inside each write's transaction. */
import { indexWords } from '@/domain/indexWords';
import { digitRuns } from '@/domain/phoneDigits';
import { fold, uniqueKey } from '@/domain/text';
import type { Sql } from './database';
import { insertAll } from './fragments';
import { forgetIndex } from './searchMemory';
import { createWordChanges } from './searchWords';

/** What is written about a person besides their name and notes, as a JSON array. */
export const PERSON_TEXTS = `(SELECT json_group_array(text) FROM (
  SELECT text FROM detail WHERE personId = person.id
  UNION ALL SELECT label FROM personTag JOIN tag ON id = tagId WHERE personId = person.id
  UNION ALL SELECT text FROM giftIdea WHERE personId = person.id
  UNION ALL SELECT stuck FROM connect WHERE personId = person.id))`;

/** The names of the gatherings and places at which they were met, as a JSON array. */
export const PERSON_FILING = `(SELECT json_group_array(DISTINCT title) FROM (
  SELECT gathering.name AS title FROM meeting CROSS JOIN gathering ON gathering.id = gatheringId WHERE personId = person.id
  UNION ALL SELECT place.name FROM meeting CROSS JOIN place ON place.id = placeId WHERE personId = person.id))`;

/** The table in which triggers note what `refreshDerivedText` has to work out again. */
export const STALE_TEXT = 'staleText';

/** Tables that hold only what can be worked out from the others. They are emptied together or not at all. */
export const DERIVED_TABLES = ['personSearch', 'noteSearch', 'searchWord'];

/** A row as it is now, with null for its text if it is gone, and its words as they were last indexed. */
type Stale = { seq: number; text: string | null } & (
  | { kind: 'person'; phone: string | null; texts: string[]; filing: string[]; was: (string | null)[] }
  | { kind: 'note'; owner: number; was: string | null }
  | { kind: 'place' | 'gathering' }
);

function staleRows(kind: Stale['kind'], fields: string, indexed: string = kind): string {
  return `SELECT json_object('kind', '${kind}', 'seq', staleText.seq, ${fields}) AS entry FROM staleText
    LEFT JOIN ${kind} ON ${kind}.rowid = staleText.seq
    ${indexed === kind ? '' : `LEFT JOIN ${indexed} ON ${indexed}.seq = staleText.seq`}
    WHERE staleText.kind = '${kind}' AND coalesce(${kind}.rowid, ${indexed}.rowid) IS NOT NULL`;
}

const STALE = [
  staleRows(
    'person',
    `'text', name, 'phone', phone, 'texts', json(${PERSON_TEXTS}), 'filing', json(${PERSON_FILING}),
     'was', json_array(nameWords, aboutWords, phoneWords)`,
    'personSearch',
  ),
  staleRows(
    'note',
    `'text', body, 'owner', (SELECT seq FROM person WHERE id = personId), 'was', noteWords`,
    'noteSearch',
  ),
  staleRows('place', `'text', name`),
  staleRows('gathering', `'text', name`),
].join(' UNION ALL ');

/** Ends every transaction that can have changed searchable text. */
export async function refreshDerivedText(sql: Sql): Promise<void> {
  forgetIndex(sql);
  const stale = (await sql.all<{ entry: string }>(STALE)).map(({ entry }) => JSON.parse(entry) as Stale);

  const changes = createWordChanges();
  const rows = { person: [] as object[], note: [] as object[] };

  for (const row of stale) {
    const { seq, text } = row;
    if (row.kind === 'person') {
      const about = [...row.texts, ...row.filing].join(' ');
      const words = {
        nameWords: changes.replace('name', seq, row.was[0], indexWords(text ?? '')),
        aboutWords: changes.replace('about', seq, row.was[1], indexWords(about)),
        phoneWords: changes.replace('phone', seq, row.was[2], digitRuns(row.phone ?? '')),
      };
      if (text !== null) rows.person.push({ seq, nameLength: fold(text).split(' ').length, ...words });
    } else if (row.kind === 'note') {
      const noteWords = changes.replace('note', seq, row.was, indexWords(text ?? ''));
      if (text !== null) rows.note.push({ seq, owner: row.owner, noteWords });
    } else if (text !== null) {
      await sql.run(`UPDATE ${row.kind} SET folded = ? WHERE rowid = ?`, fold(text), seq);
    }
  }

  for (const kind of ['person', 'note'] as const) {
    await insertAll(sql, `${kind}Search`, rows[kind], 'REPLACE');
    const gone = stale.filter((row) => row.kind === kind && row.text === null).map(({ seq }) => seq);
    if (gone.length === 0) continue;
    await sql.run(
      `DELETE FROM ${kind}Search WHERE seq IN (SELECT value FROM json_each(?))`,
      JSON.stringify(gone),
    );
  }
  await changes.store(sql);
  await sql.run('DELETE FROM staleText');
}

/** For a migration that follows a change to `fold`, `indexWords`, `soundKeys` or `uniqueKey`. */
export async function rebuildDerivedText(sql: Sql): Promise<void> {
  for (const table of DERIVED_TABLES) await sql.run(`DELETE FROM ${table}`);
  for (const table of ['person', 'note', 'place', 'gathering']) {
    await sql.run(`INSERT OR IGNORE INTO staleText (kind, seq) SELECT '${table}', rowid FROM ${table}`);
  }
  for (const [table, column] of Object.entries({ place: 'name', tag: 'label' })) {
    const rows = await sql.all<{ id: string; text: string }>(`SELECT id, ${column} AS text FROM ${table}`);
    for (const { id, text } of rows) {
      await sql.run(`UPDATE ${table} SET uniqueKey = ? WHERE id = ?`, uniqueKey(text), id);
    }
  }
}
