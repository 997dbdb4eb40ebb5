import { accept, tagLabel } from '@/domain/limits';
import type { Connect, Detail, GiftIdea, Named, Note, Person, PlaceChoice } from '@/domain/model';
import { personForm, typedBirthday, typedNumber, type PersonForm } from '@/domain/personForm';
import { uniqueKey } from '@/domain/text';
import { setInCircle } from './circle';
import type { Sql } from './database';
import { touchPerson } from './fragments';
import { meetAt, takeOut } from './meetings';

export interface Profile extends Person {
  details: Detail[];
  /** Each body is only the note's opening. */
  notes: Note[];
  tags: string[];
  gifts: GiftIdea[];
  connects: Connect[];
  places: Named[];
  gatherings: Named[];
}

const NOTE_OPENING = 200;

export async function getPerson(sql: Sql, id: string): Promise<Person | null> {
  const person = await sql.first<Person>(
    `SELECT id, name, phone, birthdayMonth, birthdayDay, birthdayYear, photoUri, inCircle, rhythmDays,
       addedToCircleAt, lastConnectAt, contactId, createdAt FROM person WHERE id = ?`,
    id,
  );
  return person && { ...person, inCircle: Boolean(person.inCircle) };
}

export async function getProfile(sql: Sql, id: string): Promise<Profile | null> {
  const person = await getPerson(sql, id);
  if (!person) return null;
  const theirs = <Row>(columns: string, from: string, order: string): Promise<Row[]> =>
    sql.all(`SELECT ${columns} FROM ${from} WHERE personId = ? ORDER BY ${order}`, id);
  const tags = await theirs<{ label: string }>(
    'label',
    'personTag JOIN tag ON id = tagId',
    'personTag.rowid',
  );
  const gifts = await theirs<GiftIdea>('id, text, done', 'giftIdea', 'rowid');
  return {
    ...person,
    tags: tags.map(({ label }) => label),
    gifts: gifts.map((gift) => ({ ...gift, done: Boolean(gift.done) })),
    details: await theirs('id, text', 'detail', 'rowid'),
    notes: await theirs(
      `id, personId, createdAt, substr(body, 1, ${NOTE_OPENING}) AS body`,
      'note',
      'seq DESC',
    ),
    connects: await theirs('id, type, occurredOn, stuck', 'connect', 'occurredOn DESC, rowid DESC'),
    places: await theirs(
      'id, name',
      'personPlace JOIN place ON id = placeId',
      'metCount DESC, lastMetAt DESC',
    ),
    gatherings: await theirs(
      'id, name',
      'gatheringPerson JOIN gathering ON id = gatheringId',
      'startedAt DESC',
    ),
  };
}

export async function setTags(sql: Sql, personId: string, typed: string[]): Promise<void> {
  const labels = typed.map((label) => accept(tagLabel, label));
  await sql.run('DELETE FROM personTag WHERE personId = ?', personId);
  for (const label of labels) {
    const key = uniqueKey(label);
    await sql.run(
      'INSERT INTO tag (id, label, uniqueKey) VALUES (?, ?, ?) ON CONFLICT DO NOTHING',
      sql.newId(),
      label,
      key,
    );
    const link = `INSERT INTO personTag (personId, tagId) SELECT person.id, tag.id FROM person, tag
      WHERE person.id = ? AND uniqueKey = ? ON CONFLICT DO NOTHING`;
    await sql.run(link, personId, key);
  }
  await touchPerson(sql, personId);
}

async function setPlaces(sql: Sql, personId: string, places: PlaceChoice[]): Promise<void> {
  const linked = await sql.all<{ placeId: string }>(
    'SELECT placeId FROM personPlace WHERE personId = ?',
    personId,
  );
  for (const { placeId } of linked) {
    if (!places.some(({ id }) => id === placeId))
      await takeOut(sql, personId, { kind: 'place', id: placeId });
  }
  for (const place of places) {
    if (!linked.some(({ placeId }) => placeId === place.id))
      await meetAt(sql, [personId], { kind: 'place', ...place });
  }
}

export async function editPerson(
  sql: Sql,
  id: string,
  typed: PersonForm,
  photo: string | null,
): Promise<void> {
  const form = accept(personForm(sql.today), typed);
  const { birthdayMonth, birthdayDay, birthdayYear } = typedBirthday(form);
  await setInCircle(sql, id, form.inCircle, typedNumber(form.rhythmDays));
  await sql.run(
    `UPDATE person SET name = ?, phone = ?, birthdayMonth = ?, birthdayDay = ?, birthdayYear = ?, photoUri = ?
     WHERE id = ?`,
    form.name,
    form.phone || null,
    birthdayMonth,
    birthdayDay,
    birthdayYear,
    photo,
    id,
  );

  await setPlaces(sql, id, form.places);
  await setTags(sql, id, form.newTag ? [...form.tags, form.newTag] : form.tags);
}

export async function setPhoto(sql: Sql, id: string, photo: string | null): Promise<void> {
  await sql.run('UPDATE person SET photoUri = ? WHERE id = ?', photo, id);
  await touchPerson(sql, id);
}

export async function setContactId(sql: Sql, id: string, contactId: string): Promise<void> {
  await sql.run('UPDATE person SET contactId = ? WHERE id = ?', contactId, id);
}

export async function deletePerson(sql: Sql, id: string): Promise<void> {
  await sql.run('DELETE FROM person WHERE id = ?', id);
}

export async function listPhotoNames(sql: Sql): Promise<string[]> {
  const rows = await sql.all<{ photoUri: string }>('SELECT photoUri FROM person WHERE photoUri IS NOT NULL');
  return rows.map(({ photoUri }) => photoUri);
}
