import { accept, searchText } from '@/domain/limits';
import type { PersonSummary } from '@/domain/model';
import { bestMatch, snippet } from '@/domain/snippet';
import { fold, searchWords } from '@/domain/text';
import type { Sql } from './database';
import { holdsAll, PERSON_SUMMARY } from './fragments';
import { listGatherings, type CountedGathering } from './gatherings';
import { OWNED_NOTE, type OwnedNote } from './notes';
import { listPlaces, type CountedPlace } from './places';
import { PERSON_TEXTS } from './searchIndex';

export interface SearchResults {
  /** Each `detail` is the text that matched, where it was not the name. */
  people: PersonSummary[];
  /** Each `body` is the stretch that matched. */
  notes: OwnedNote[];
  gatherings: CountedGathering[];
  places: CountedPlace[];
}

export type SearchLimits = Record<keyof SearchResults, number>;

/** Matches in the name first, then the newest. With no words, everyone. */
export async function findPeople(sql: Sql, limit: number, words: string[]): Promise<PersonSummary[]> {
  const rank =
    words.length === 0
      ? 'NULL'
      : `(${holdsAll('foldedName', words, 2)}) + (instr(foldedName, ' ' || ?2) > 0)`;
  const rows = await sql.all<PersonSummary & { texts: string }>(
    `SELECT ${PERSON_SUMMARY}, ${PERSON_TEXTS} AS texts FROM (
       SELECT seq, ${rank} AS rank FROM personSearch WHERE ${holdsAll('folded', words, 2)}
       ORDER BY rank DESC, seq DESC LIMIT ?1
     ) JOIN person USING (seq) ORDER BY rank DESC, seq DESC`,
    limit,
    ...words,
  );
  return rows.map(({ texts, ...person }) => {
    const name = fold(person.name);
    const elsewhere = words.filter((word) => !name.includes(word));
    const match = bestMatch(JSON.parse(texts) as string[], elsewhere);
    return { ...person, detail: match === undefined ? person.detail : snippet(match, elsewhere) };
  });
}

async function findNotes(sql: Sql, limit: number, words: string[]): Promise<OwnedNote[]> {
  const notes = await sql.all<OwnedNote>(
    `SELECT ${OWNED_NOTE}
     FROM (SELECT seq FROM noteSearch WHERE ${holdsAll('folded', words, 2)} ORDER BY seq DESC LIMIT ?1)
     JOIN note USING (seq) JOIN person ON person.id = personId ORDER BY note.seq DESC`,
    limit,
    ...words,
  );
  return notes.map((note) => ({ ...note, body: snippet(note.body, words) }));
}

export async function search(sql: Sql, query: string, limits: SearchLimits): Promise<SearchResults> {
  const words = searchWords(accept(searchText, query));
  if (words.length === 0) return { people: [], notes: [], gatherings: [], places: [] };
  return {
    people: await findPeople(sql, limits.people, words),
    notes: await findNotes(sql, limits.notes, words),
    gatherings: await listGatherings(sql, limits.gatherings, words),
    places: await listPlaces(sql, limits.places, words),
  };
}
