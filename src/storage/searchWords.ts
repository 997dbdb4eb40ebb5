/** The `searchWord` table: for each word, the people or notes that hold it. */
import { soundSuffix, type Shelf } from '@/domain/vocabulary';
import type { Sql } from './database';

export interface ShelvedWord {
  shelf: Shelf;
  word: string;
}

interface Change extends ShelvedWord {
  added: number[];
  removed: number[];
}

export interface WordChanges {
  /** Notes that a holder's words are now others. Gives them as they are stored, which is the next call's `before`. */
  replace(shelf: Shelf, holder: number, before: string | null | undefined, words: string[]): string;
  store(sql: Sql): Promise<void>;
}

const WORDS_PER_STATEMENT = 5_000;

/** Each word's holders, in the order asked, all in one answer. */
export async function readHolders(sql: Sql, words: ShelvedWord[]): Promise<number[][]> {
  if (words.length === 0) return [];
  const answer = await sql.first<{ lists: string | null }>(
    `SELECT group_concat('[' || key || holders || ']') AS lists
     FROM json_each(?) CROSS JOIN searchWord ON shelf = value ->> 0 AND word = value ->> 1`,
    JSON.stringify(words.map(({ shelf, word }) => [shelf, word])),
  );
  const holders = words.map((): number[] => []);
  for (const list of JSON.parse(`[${answer?.lists ?? ''}]`) as number[][]) holders[list.shift() ?? 0] = list;
  return holders;
}

async function runFor(sql: Sql, statement: string, rows: string[][]): Promise<void> {
  for (let start = 0; start < rows.length; start += WORDS_PER_STATEMENT) {
    await sql.run(statement, JSON.stringify(rows.slice(start, start + WORDS_PER_STATEMENT)));
  }
}

const writing = (holders: string): string =>
  `INSERT INTO searchWord (shelf, word, sound, holders)
   SELECT value ->> 0, value ->> 1, value ->> 2, value ->> 3 FROM json_each(?) WHERE true
   ON CONFLICT DO UPDATE SET holders = ${holders}`;

const APPEND = writing('holders || excluded.holders');
const OVERWRITE = writing('excluded.holders');
const DROP = `DELETE FROM searchWord WHERE rowid IN (SELECT searchWord.rowid
  FROM json_each(?) CROSS JOIN searchWord ON shelf = value ->> 0 AND word = value ->> 1)`;

function rowOf({ shelf, word }: ShelvedWord, holders: number[]): string[] {
  return [shelf, word, soundSuffix(shelf, word), holders.length > 0 ? `,${holders.join(',')}` : ''];
}

/** A word that only gains holders is not read first, so a capture costs one statement here. */
async function storeChanges(sql: Sql, changes: Change[]): Promise<void> {
  const growing = changes.filter(({ removed }) => removed.length === 0);
  await runFor(
    sql,
    APPEND,
    growing.map((change) => rowOf(change, change.added)),
  );

  const shrinking = changes.filter(({ removed }) => removed.length > 0);
  const before = await readHolders(sql, shrinking);
  const rows = shrinking.map((change, index) => {
    const removed = new Set(change.removed);
    return rowOf(change, (before[index] ?? []).filter((seq) => !removed.has(seq)).concat(change.added));
  });
  await runFor(
    sql,
    OVERWRITE,
    rows.filter((row) => row.at(-1) !== ''),
  );
  await runFor(
    sql,
    DROP,
    rows.filter((row) => row.at(-1) === ''),
  );
}

export function createWordChanges(): WordChanges {
  const shelves: Partial<Record<Shelf, Map<string, Change>>> = {};

  function changeOf(shelf: Shelf, word: string): Change {
    const changes = (shelves[shelf] ??= new Map<string, Change>());
    const known = changes.get(word);
    if (known) return known;
    const change: Change = { shelf, word, added: [], removed: [] };
    changes.set(word, change);
    return change;
  }

  return {
    replace(shelf, holder, before, words) {
      const old = new Set(before ? before.split(' ') : []);
      const current = [...new Set(words)];
      for (const word of current) if (!old.delete(word)) changeOf(shelf, word).added.push(holder);
      for (const word of old) changeOf(shelf, word).removed.push(holder);
      return current.join(' ');
    },
    store: (sql) =>
      storeChanges(
        sql,
        Object.values(shelves).flatMap((changes) => [...changes.values()]),
      ),
  };
}
