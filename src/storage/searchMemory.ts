/** The parts of the stored index that searches have read since the last change to any text. It holds no answers. */
import type { Holdings } from '@/domain/ranking';
import type { Match, Shelf, Vocabulary } from '@/domain/vocabulary';
import type { Sql } from './database';
import { readHolders } from './searchWords';

interface Memory {
  vocabularies: Partial<Record<Shelf, Vocabulary>>;
  holders: Record<Shelf, Map<string, number[]>>;
  ownership?: Omit<Holdings, 'holdersOf'>;
}

const memories = new WeakMap<object, Memory>();

function memoryOf({ connectionKey }: Sql): Memory {
  const memory = memories.get(connectionKey) ?? {
    vocabularies: {},
    holders: { name: new Map(), about: new Map(), note: new Map(), phone: new Map() },
  };
  memories.set(connectionKey, memory);
  return memory;
}

export function forgetIndex({ connectionKey }: Sql): void {
  memories.delete(connectionKey);
}

export async function loadVocabularies<Wanted extends Shelf>(
  sql: Sql,
  shelves: Wanted[],
): Promise<Record<Wanted, Vocabulary>> {
  const { vocabularies } = memoryOf(sql);
  const missing = shelves.filter((shelf) => vocabularies[shelf] === undefined);
  if (missing.length > 0) {
    const rows = await sql.all<{ wanted: Shelf; lines: string | null }>(
      `SELECT value AS wanted, (SELECT group_concat(line, char(10))
         FROM (SELECT word || sound AS line FROM searchWord WHERE shelf = value ORDER BY word)) AS lines
       FROM json_each(?)`,
      JSON.stringify(missing),
    );
    for (const { wanted, lines } of rows) vocabularies[wanted] = lines === null ? '' : `\n${lines}\n`;
  }
  return vocabularies as Record<Wanted, Vocabulary>;
}

function holdersOfBoth(holders: Map<string, number[]>, pair: string): number[] {
  const [first = [], second = []] = pair.split(' ').map((word) => holders.get(word));
  const others = new Set(second);
  return first.filter((seq) => others.has(seq));
}

export async function loadHolders(sql: Sql, matches: Match[]): Promise<Holdings['holdersOf']> {
  const { holders } = memoryOf(sql);
  const missing = matches
    .flatMap((match) =>
      match.word.includes(' ') ? match.word.split(' ').map((word) => ({ ...match, word })) : match,
    )
    .filter(({ shelf, word }) => !holders[shelf].has(word));
  const lists = await readHolders(sql, missing);
  missing.forEach(({ shelf, word }, index) => holders[shelf].set(word, lists[index] ?? []));
  return ({ shelf, word }) => holders[shelf].get(word) ?? holdersOfBoth(holders[shelf], word);
}

async function readOwnership(sql: Sql): Promise<NonNullable<Memory['ownership']>> {
  const row = await sql.first<{ notes: string; people: string; lastNote: number; lastPerson: number }>(
    `SELECT json_group_array(seq) AS notes, json_group_array(owner) AS people,
       coalesce(max(seq), 0) AS lastNote, coalesce((SELECT max(seq) FROM personSearch), 0) AS lastPerson
     FROM noteSearch`,
  );
  const [notes = [], people = []] = [row?.notes, row?.people].map(
    (list) => JSON.parse(list ?? '[]') as number[],
  );
  const owners = new Int32Array((row?.lastNote ?? 0) + 1);
  notes.forEach((seq, index) => (owners[seq] = people[index] ?? 0));
  return { owners, lastPerson: row?.lastPerson ?? 0 };
}

export async function loadHoldings(sql: Sql, matches: Match[]): Promise<Holdings> {
  const ownership = (memoryOf(sql).ownership ??= await readOwnership(sql));
  return { ...ownership, holdersOf: await loadHolders(sql, matches) };
}
