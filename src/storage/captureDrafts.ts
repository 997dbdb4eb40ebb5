import type { Draft, Fact, KnownPerson } from '@/domain/draft';
import type { Gathering, Named } from '@/domain/model';
import type { Sql } from './database';
import { readDrafts } from './drafts';
import { GATHERING } from './gatherings';

export async function getKnownPerson(sql: Sql, id: string): Promise<KnownPerson | null> {
  const row = await sql.first<Named & { inCircle: number; phone: string | null; birthdayDay: number | null }>(
    'SELECT name, inCircle, phone, birthdayDay FROM person WHERE id = ?',
    id,
  );
  if (!row) return null;
  return {
    id,
    name: row.name,
    inCircle: Boolean(row.inCircle),
    hasPhone: row.phone !== null,
    hasBirthday: row.birthdayDay !== null,
  };
}

/** Each fact as the notebook has it now, less those whose gathering or place is gone. */
async function refreshFacts(sql: Sql, facts: Fact[]): Promise<Fact[]> {
  const current: Fact[] = [];
  for (const fact of facts) {
    if ((fact.kind !== 'gathering' && fact.kind !== 'place') || fact.id === null) current.push(fact);
    else {
      const columns = fact.kind === 'place' ? 'name' : GATHERING;
      const row = await sql.first<object>(`SELECT ${columns} FROM ${fact.kind} WHERE id = ?`, fact.id);
      if (row) current.push({ ...fact, ...row });
    }
  }
  return current;
}

/** A draft can wait for weeks, while what it points at is renamed, ended or deleted. */
export async function refreshDraft(sql: Sql, draft: Draft): Promise<Draft> {
  const { metAgain } = draft;
  const person = metAgain && (await getKnownPerson(sql, metAgain.id));
  return {
    ...draft,
    name: person && person.name !== metAgain.name ? person.name : draft.name,
    metAgain: person && { ...metAgain, ...person },
    preset: await refreshFacts(sql, draft.preset),
    said: await refreshFacts(sql, draft.said),
    chosen: await refreshFacts(sql, draft.chosen),
  };
}

/** The last touched first. */
export async function listDrafts(sql: Sql): Promise<Draft[]> {
  const drafts: Draft[] = [];
  for (const draft of await readDrafts<Draft>(sql, 'capture')) drafts.push(await refreshDraft(sql, draft));
  return drafts;
}

/** What a new capture is filed under: the gathering asked for or else the active one, and the place asked for. */
export async function getPreset(
  sql: Sql,
  gatheringId: string | null,
  placeId: string | null,
): Promise<Fact[]> {
  const gathering = await sql.first<Gathering>(
    `SELECT ${GATHERING} FROM gathering WHERE id = ?1 OR state = 'active' ORDER BY id IS ?1 DESC LIMIT 1`,
    gatheringId,
  );
  const place = await refreshFacts(sql, placeId === null ? [] : [{ kind: 'place', id: placeId, name: '' }]);
  return gathering ? [{ kind: 'gathering', ...gathering }, ...place] : place;
}

export interface Vocabulary {
  people: string[];
  places: Named[];
  gatherings: Gathering[];
}

/** The names that a spoken sentence is likely to hold, newest first. */
export async function getVocabulary(sql: Sql): Promise<Vocabulary> {
  const people = await sql.all<Named>('SELECT name FROM person ORDER BY seq DESC LIMIT 70');
  return {
    people: people.map(({ name }) => name),
    places: await sql.all('SELECT id, name FROM place ORDER BY rowid DESC LIMIT 500'),
    gatherings: await sql.all(`SELECT ${GATHERING} FROM gathering ORDER BY rowid DESC LIMIT 500`),
  };
}
