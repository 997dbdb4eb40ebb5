import { birthdayProblem } from '@/domain/birthdays';
import { filingOf, type Draft, type Filing, type Receipt } from '@/domain/draft';
import { accept, captureForm, optionalPhone, personName } from '@/domain/limits';
import type { Named } from '@/domain/model';
import { Refusal } from '@/domain/refusal';
import { refreshDraft } from './captureDrafts';
import { deleteConnect, logVisit } from './circle';
import type { Sql } from './database';
import { dropDraft } from './drafts';
import { mustFind, touchPerson } from './fragments';
import { recordMeeting } from './meetings';
import { settlePlace } from './places';

type Facts = NonNullable<Receipt['before']>;

async function createPeople(sql: Sql, names: string[]): Promise<Named[]> {
  const people = names.map((name) => ({ id: sql.newId(), name: accept(personName, name) }));
  for (const { id, name } of people) {
    await sql.run(
      'INSERT INTO person (id, name, createdAt, updatedAt) VALUES (?1, ?2, ?3, ?3)',
      id,
      name,
      sql.now,
    );
  }
  return people;
}

async function setFacts(sql: Sql, id: string, facts: Partial<Facts>): Promise<void> {
  const { phone = null, birthdayDay = null, birthdayMonth = null, birthdayYear = null } = facts;
  await sql.run(
    'UPDATE person SET phone = ?, birthdayDay = ?, birthdayMonth = ?, birthdayYear = ? WHERE id = ?',
    phone,
    birthdayDay,
    birthdayMonth,
    birthdayYear,
    id,
  );
}

function acceptFacts(sql: Sql, { phone, birthday }: Filing): Partial<Facts> {
  const problem = birthday && birthdayProblem(birthday, sql.today);
  if (problem) throw new Refusal(problem);
  return { ...birthday, ...(phone && { phone: accept(optionalPhone, phone.phone) }) };
}

/** Writes the draft's words and its filing, and drops the draft. */
export async function saveCapture(sql: Sql, draft: Draft): Promise<Receipt> {
  const { name, detail } = accept(captureForm, draft);
  const filing = filingOf(draft);
  const known =
    draft.metAgain &&
    (await mustFind<Named & Facts>(
      sql,
      'person',
      'SELECT id, name, phone, birthdayDay, birthdayMonth, birthdayYear, updatedAt FROM person WHERE id = ?',
      draft.metAgain.id,
    ));
  const people = known
    ? [{ id: known.id, name: known.name }]
    : await createPeople(sql, filing.pair?.names ?? [name]);
  const receipt: Receipt = {
    draft,
    people,
    savedAt: sql.now,
    before: known,
    detailIds: [],
    meetings: [],
    newPlaceIds: [],
    connectId: null,
  };

  const placeIds: string[] = [];
  for (const place of filing.places) {
    const { id, isNew } = await settlePlace(sql, place);
    placeIds.push(id);
    if (isNew) receipt.newPlaceIds.push(id);
  }
  for (const [index, { id }] of people.entries()) {
    if (detail !== '') {
      const detailId = sql.newId();
      await sql.run(
        'INSERT INTO detail (id, personId, text, createdAt) VALUES (?, ?, ?, ?)',
        detailId,
        id,
        detail,
        sql.now,
      );
      receipt.detailIds.push(detailId);
    }
    receipt.meetings.push(...(await recordMeeting(sql, id, { ...filing, placeIds, isNow: true })));
    if (index === 0 && (filing.phone || filing.birthday))
      await setFacts(sql, id, { ...known, ...acceptFacts(sql, filing) });
  }
  if (known) await touchPerson(sql, known.id);
  if (known && filing.visit) receipt.connectId = await logVisit(sql, known.id, filing.day);
  await dropDraft(sql, draft.id);
  return receipt;
}

/** False once anything else has been written about its people. */
export async function canUndoCapture(sql: Sql, { people, savedAt }: Receipt): Promise<boolean> {
  const untouched = await sql.all(
    "SELECT 1 FROM person WHERE id IN (SELECT value ->> 'id' FROM json_each(?)) AND updatedAt = ?",
    JSON.stringify(people),
    savedAt,
  );
  return untouched.length === people.length;
}

/** Reverses one capture, and gives its draft back. */
export async function undoCapture(sql: Sql, receipt: Receipt): Promise<Draft> {
  const { people, before, connectId } = receipt;
  if (!(await canUndoCapture(sql, receipt))) {
    throw new Refusal(`${receipt.draft.name.trim()} has changed since, so that save can’t be undone.`);
  }
  const deleteAmong = (table: string, key: string, keys: unknown[], condition = 'true'): Promise<unknown> =>
    sql.run(
      `DELETE FROM ${table} WHERE ${key} IN (SELECT value FROM json_each(?)) AND ${condition}`,
      JSON.stringify(keys),
    );

  await deleteAmong('detail', 'id', receipt.detailIds);
  await deleteAmong('meeting', 'seq', receipt.meetings);
  for (const { id } of people) {
    if (!before) await sql.run('DELETE FROM person WHERE id = ?', id);
    else {
      if (connectId) await deleteConnect(sql, id, connectId);
      await setFacts(sql, id, before);
      await touchPerson(sql, id, before.updatedAt);
    }
  }
  const isUnused = (table: string): string => `NOT EXISTS (SELECT 1 FROM ${table} WHERE placeId = place.id)`;
  await deleteAmong(
    'place',
    'id',
    receipt.newPlaceIds,
    `${isUnused('meeting')} AND ${isUnused('gathering')}`,
  );
  return { ...(await refreshDraft(sql, receipt.draft)), isUndone: true };
}
