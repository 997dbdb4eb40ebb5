import { birthdayProblem } from '@/domain/birthdays';
import type { ContactOffer } from '@/domain/contactChanges';
import { NOTHING_WRITTEN, type Written } from '@/domain/contacts';
import { accept, optionalPhone } from '@/domain/limits';
import { Refusal } from '@/domain/refusal';
import type { Sql } from './database';
import { mustFind, touchPerson } from './fragments';

/** The device contact that a person was last saved to. It means nothing on another device. */
export interface ContactLink {
  contactId: string | null;
  written: Written;
}

export async function getContactLink(sql: Sql, personId: string): Promise<ContactLink> {
  const { contactId, contactWritten } = await mustFind<{
    contactId: string | null;
    contactWritten: string | null;
  }>(sql, 'person', 'SELECT contactId, contactWritten FROM person WHERE id = ?', personId);
  return { contactId, written: contactWritten ? (JSON.parse(contactWritten) as Written) : NOTHING_WRITTEN };
}

export async function linkContact(
  sql: Sql,
  personId: string,
  contactId: string,
  written: Written,
): Promise<void> {
  const update = 'UPDATE person SET contactId = ?, contactWritten = ? WHERE id = ?';
  await sql.run(update, contactId, JSON.stringify(written), personId);
}

/** Fills only fields that are empty. */
export async function takeFromContact(
  sql: Sql,
  personId: string,
  { phone, birthday }: ContactOffer,
): Promise<void> {
  await touchPerson(sql, personId);
  if (phone) {
    await sql.run(
      'UPDATE person SET phone = ? WHERE id = ? AND phone IS NULL',
      accept(optionalPhone, phone),
      personId,
    );
  }
  if (!birthday) return;
  const problem = birthdayProblem(birthday, sql.today);
  if (problem) throw new Refusal(problem);
  await sql.run(
    'UPDATE person SET birthdayMonth = ?, birthdayDay = ?, birthdayYear = ? WHERE id = ? AND birthdayMonth IS NULL',
    birthday.birthdayMonth,
    birthday.birthdayDay,
    birthday.birthdayYear,
    personId,
  );
}
