import { accept } from '@/domain/limits';
import type { Person, PlaceChoice } from '@/domain/model';
import { personForm, typedBirthday, typedNumber, type PersonForm } from '@/domain/personForm';
import { setInCircle } from './circle';
import type { Sql } from './database';
import { touchPerson } from './fragments';
import { meetAt, takeOut } from './meetings';
import { setTags } from './tags';

export async function getPerson(sql: Sql, id: string): Promise<Person | null> {
  const person = await sql.first<Person>(
    `SELECT id, name, phone, birthdayMonth, birthdayDay, birthdayYear, photoUri, inCircle, rhythmDays,
       addedToCircleAt, lastConnectAt, contactId, createdAt FROM person WHERE id = ?`,
    id,
  );
  return person && { ...person, inCircle: Boolean(person.inCircle) };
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

export async function deletePerson(sql: Sql, id: string): Promise<void> {
  await sql.run('DELETE FROM person WHERE id = ?', id);
}

export async function listPhotoNames(sql: Sql): Promise<string[]> {
  const rows = await sql.all<{ photoUri: string }>('SELECT photoUri FROM person WHERE photoUri IS NOT NULL');
  return rows.map(({ photoUri }) => photoUri);
}
