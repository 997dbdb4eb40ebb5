import { isShort, readClues, type Clue, type Reach } from '@/domain/clues';
import { accept, searchText } from '@/domain/limits';
import { describeMatch, type MatchedClues, type PersonTexts } from '@/domain/matchedClues';
import type { PersonSummary } from '@/domain/model';
import { rankPartly, readPartialClues } from '@/domain/partialRanking';
import { pickerQuery, searchQuery, type Query } from '@/domain/query';
import { rank, type Holdings, type Ranked, type Ranking } from '@/domain/ranking';
import { snippet } from '@/domain/snippet';
import { isNearFit, type Shelf } from '@/domain/vocabulary';
import type { Sql } from './database';
import { holdsAll, PERSON_SUMMARY } from './fragments';
import { listGatherings, type CountedGathering } from './gatherings';
import type { OwnedNote } from './notes';
import { listPeople } from './peopleList';
import { listPlaces, type CountedPlace } from './places';
import { PERSON_FILING, PERSON_TEXTS } from './searchIndex';
import { loadHoldings, loadVocabularies } from './searchMemory';

export type FoundPerson = PersonSummary & MatchedClues;

export interface FoundNote extends OwnedNote {
  /** The words that matched, for `locate`. */
  find: string;
  isNear: boolean;
}

export interface SearchResults {
  people: FoundPerson[];
  /** Each `body` is the stretch that matched. */
  notes: FoundNote[];
  gatherings: CountedGathering[];
  places: CountedPlace[];
  /** Only when all of those are empty: people who match some of the words, up to the limit for people. */
  partial: FoundPerson[];
}

export type SearchLimits = Record<Exclude<keyof SearchResults, 'partial'>, number>;

const SHELVES: Shelf[] = ['name', 'about', 'note', 'phone'];

const holdingsOf = (sql: Sql, clues: Clue[]): Promise<Holdings> =>
  loadHoldings(
    sql,
    clues.flatMap(({ matches }) => matches),
  );

async function findRanking(sql: Sql, query: Query, limits: Record<keyof Ranking, number>): Promise<Ranking> {
  const vocabularies = await loadVocabularies(sql, SHELVES);
  async function attempt(reach: Reach): Promise<Ranking> {
    const clues = readClues(vocabularies, query, reach);
    if (clues.length === 0) return { people: [], notes: [] };
    return rank(clues, await holdingsOf(sql, clues), limits);
  }
  const quick = query.required.some(isShort) && (await attempt('starts'));
  const isEnough = quick && quick.people.length >= limits.people && quick.notes.length >= limits.notes;
  return isEnough ? quick : attempt('anywhere');
}

interface Rows {
  people: (PersonSummary & PersonTexts & { seq: number })[];
  notes: (OwnedNote & { seq: number })[];
  hasGatherings: 0 | 1;
  hasPlaces: 0 | 1;
}

/** All that the results show, in one trip. It runs even for no result, so that a live search learns which tables it follows. */
async function readRows(sql: Sql, { people, notes }: Ranking, words: string[]): Promise<Rows> {
  const quoted = people.flatMap(({ evidence }) => evidence.flatMap(({ note }) => note ?? []));
  const isNamed = (table: string): string =>
    words.length === 0 ? '0' : `EXISTS (SELECT 1 FROM ${table} WHERE ${holdsAll('folded', words, 3)})`;
  const answer = await sql.first<{ found: string }>(
    `SELECT json_object(
       'people', json((SELECT json_group_array(json_object('seq', seq, 'id', id, 'name', name, 'photoUri', photoUri,
           'detail', detail, 'phone', phone, 'texts', json(texts), 'filing', json(filing)))
         FROM (SELECT seq, phone, ${PERSON_SUMMARY}, ${PERSON_TEXTS} AS texts, ${PERSON_FILING} AS filing
           FROM person WHERE seq IN (SELECT value FROM json_each(?1))))),
       'notes', json((SELECT json_group_array(json_object('seq', note.seq, 'id', note.id, 'personId', personId,
           'body', body, 'createdAt', note.createdAt, 'personName', name))
         FROM note CROSS JOIN person ON person.id = personId WHERE note.seq IN (SELECT value FROM json_each(?2)))),
       'hasGatherings', ${isNamed('gathering')}, 'hasPlaces', ${isNamed('place')}) AS found`,
    JSON.stringify(people.map(({ seq }) => seq)),
    JSON.stringify([...notes.map(({ seq }) => seq), ...quoted]),
    ...words,
  );
  return JSON.parse(answer?.found ?? '') as Rows;
}

const bySeq = <Row extends { seq: number }>(rows: Row[]): Map<number, Omit<Row, 'seq'>> =>
  new Map(rows.map(({ seq, ...row }) => [seq, row]));

function describePeople(ranked: Ranked[], rows: Rows, isPartial: boolean = false): FoundPerson[] {
  const [people, notes] = [bySeq(rows.people), bySeq(rows.notes)];
  return ranked.flatMap(({ seq, evidence }) => {
    const person = people.get(seq);
    if (!person) return [];
    const { id, name, photoUri } = person;
    return {
      id,
      name,
      photoUri,
      ...describeMatch(person, evidence, (note) => notes.get(note)?.body ?? '', isPartial),
    };
  });
}

function describeNotes(ranked: Ranked[], rows: Rows): FoundNote[] {
  const notes = bySeq(rows.notes);
  return ranked.flatMap(({ seq, evidence }) => {
    const note = notes.get(seq);
    if (!note) return [];
    const words = evidence.filter(({ shelf }) => shelf === 'note').map(({ sought }) => sought);
    const isNear = evidence.some(({ fit }) => isNearFit(fit));
    return { ...note, body: snippet(note.body, words), find: words.join(' '), isNear };
  });
}

/** The best fits first. `words` are folded; with none, everyone. */
export async function findPeople(sql: Sql, limit: number, words: string[]): Promise<PersonSummary[]> {
  if (words.length === 0) return listPeople(sql, limit);
  const ranking = await findRanking(sql, pickerQuery(words), { people: limit, notes: 0 });
  return describePeople(ranking.people, await readRows(sql, ranking, []));
}

async function findPartial(sql: Sql, query: Query, limit: number): Promise<FoundPerson[]> {
  const clues = readPartialClues(await loadVocabularies(sql, SHELVES), query);
  const people = clues.length === 0 ? [] : rankPartly(clues, await holdingsOf(sql, clues), limit);
  return people.length === 0
    ? []
    : describePeople(people, await readRows(sql, { people, notes: [] }, []), true);
}

export async function search(sql: Sql, typed: string, limits: SearchLimits): Promise<SearchResults> {
  const query = searchQuery(accept(searchText, typed));
  const { required } = query;
  if (required.length === 0) return { people: [], notes: [], gatherings: [], places: [], partial: [] };
  const ranking = await findRanking(sql, query, limits);
  const rows = await readRows(sql, ranking, required);
  const found = {
    people: describePeople(ranking.people, rows),
    notes: describeNotes(ranking.notes, rows),
    gatherings: rows.hasGatherings ? await listGatherings(sql, limits.gatherings, required) : [],
    places: rows.hasPlaces ? await listPlaces(sql, limits.places, required) : [],
  };
  const isEmpty = Object.values(found).every((group) => group.length === 0);
  return { ...found, partial: isEmpty ? await findPartial(sql, query, limits.people) : [] };
}
