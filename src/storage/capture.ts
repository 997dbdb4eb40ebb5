import { accept, captureForm, LIMITS } from '@/domain/limits';
import type { Draft, Named, PersonSummary, Timestamp } from '@/domain/model';
import { Refusal } from '@/domain/refusal';
import { countCodePoints, searchWords } from '@/domain/text';
import type { Sql } from './database';
import { dropDraft, keepDraft } from './drafts';
import { linkToGathering, meetAtPlace, setPlaceLink, unlinkFromGathering, type PlaceLink } from './filing';
import { holdsAll, LAST_MET_AT, mustFind, PERSON_SUMMARY } from './fragments';
import { indexPerson, markChanged } from './searchIndex';

export interface Capture {
  draft: Draft;
  /** Set for a repeat meeting. */
  metAgainId: string | null;
  gatheringId: string | null;
  /** The gathering's place. The draft's own place is linked as well. */
  gatheringPlaceId: string | null;
}

/** All that Undo needs to reverse one capture. */
export interface Receipt {
  draft: Draft;
  person: Named;
  savedAt: Timestamp;
  /** Null for a new person, whose deletion takes everything else with it. */
  repeat: {
    updatedBefore: Timestamp;
    detailId: string | null;
    newGatheringId: string | null;
    placesBefore: [placeId: string, link: PlaceLink | null][];
  } | null;
}

export interface Acquaintance extends PersonSummary {
  metAt: string | null;
}

const MET_BEFORE_LIMIT = 3;

async function createPerson(sql: Sql, name: string, detail: string): Promise<Named> {
  const id = sql.newId();
  const { seq } = await mustFind<{ seq: number }>(
    sql,
    'person',
    'INSERT INTO person (id, name, createdAt, updatedAt) VALUES (?1, ?2, ?3, ?3) RETURNING seq',
    id,
    name,
    sql.now,
  );
  await indexPerson(sql, { seq, name, texts: JSON.stringify([detail]) });
  return { id, name };
}

export async function saveCapture(sql: Sql, capture: Capture): Promise<Receipt> {
  const { draft, metAgainId, gatheringId, gatheringPlaceId } = capture;
  const { name, detail } = accept(captureForm, draft);
  const known =
    metAgainId === null
      ? null
      : await mustFind<Named & { updatedAt: Timestamp }>(
          sql,
          'person',
          'SELECT id, name, updatedAt FROM person WHERE id = ?',
          metAgainId,
        );
  const person = known ? { id: known.id, name: known.name } : await createPerson(sql, name, detail);

  const detailId = detail === '' ? null : sql.newId();
  if (detailId) {
    const insert = 'INSERT INTO detail (id, personId, text, createdAt) VALUES (?, ?, ?, ?)';
    await sql.run(insert, detailId, person.id, detail, sql.now);
  }
  const isNewGuest = gatheringId !== null && (await linkToGathering(sql, person.id, gatheringId));
  const placesBefore: [string, PlaceLink | null][] = [];
  for (const placeId of new Set([gatheringPlaceId, draft.place?.id])) {
    if (placeId) placesBefore.push([placeId, await meetAtPlace(sql, person.id, placeId)]);
  }
  if (known) await markChanged(sql, person.id);
  await dropDraft(sql, draft.id);

  const newGatheringId = isNewGuest ? gatheringId : null;
  const repeat = known && { updatedBefore: known.updatedAt, detailId, newGatheringId, placesBefore };
  return { draft, person, savedAt: sql.now, repeat };
}

/** Reverses one capture and turns its words back into a draft. */
export async function undoCapture(sql: Sql, { draft, person, savedAt, repeat }: Receipt): Promise<void> {
  const untouched = await sql.first(
    'SELECT 1 FROM person WHERE id = ? AND updatedAt = ?',
    person.id,
    savedAt,
  );
  if (!untouched) throw new Refusal(`${person.name} has changed since, so that save can’t be undone.`);

  if (!repeat) await sql.run('DELETE FROM person WHERE id = ?', person.id);
  else {
    await sql.run('DELETE FROM detail WHERE id = ?', repeat.detailId);
    if (repeat.newGatheringId) await unlinkFromGathering(sql, person.id, repeat.newGatheringId);
    for (const [placeId, link] of repeat.placesBefore) await setPlaceLink(sql, person.id, placeId, link);
    await markChanged(sql, person.id, repeat.updatedBefore);
  }
  await keepDraft(sql, draft);
}

/** People with a name that starts as typed: whole words first, then those known at the place, then the newest. */
export async function findMetBefore(
  sql: Sql,
  typed: string,
  placeId: string | null,
): Promise<Acquaintance[]> {
  const words = countCodePoints(typed) > LIMITS.name ? [] : searchWords(typed);
  if (words.length === 0) return [];
  // Chinese, Japanese, Korean and Thai names have no spaces, so any part of them may match.
  const starts = words.map((word) => (/^[\u0e00-\u0eff\u2e80-\ud7ff]/.test(word) ? word : ` ${word}`));
  return sql.all(
    `SELECT ${PERSON_SUMMARY}, ${LAST_MET_AT} AS metAt
     FROM (
       SELECT seq, instr(foldedName, ?3 || ' ') > 0 AS isWhole,
         ?1 IS NOT NULL AND EXISTS (SELECT 1 FROM person JOIN personPlace ON personId = id
           WHERE person.seq = personSearch.seq AND placeId = ?1) AS isRegular
       FROM personSearch WHERE ${holdsAll('foldedName', starts, 3)}
       ORDER BY isWhole DESC, isRegular DESC, seq DESC LIMIT ?2
     ) JOIN person USING (seq) ORDER BY isWhole DESC, isRegular DESC, seq DESC`,
    placeId,
    MET_BEFORE_LIMIT,
    ...starts,
  );
}

/** Recent names and places, for the recogniser to listen out for. */
export async function listSpeechHints(sql: Sql): Promise<string[]> {
  const rows = await sql.all<{ name: string }>(
    `SELECT * FROM (SELECT name FROM person ORDER BY seq DESC LIMIT 70)
     UNION SELECT * FROM (SELECT name FROM place ORDER BY rowid DESC LIMIT 30)`,
  );
  return rows.map(({ name }) => name);
}
