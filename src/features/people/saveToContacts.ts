import { holdsPhone, matchContact, type DeviceContact } from '@/domain/contacts';
import type { Person } from '@/domain/model';
import { contacts } from '@/services/contacts';
import type { Notebook } from '@/storage/notebook';

export type ContactSearch =
  | { kind: 'denied' }
  /** A null contact is a new one. */
  | { kind: 'decided'; contact: DeviceContact | null }
  | { kind: 'doubtful'; candidates: DeviceContact[] };

/** `wantsToShareMore` is asked before a new contact is made among contacts that the app cannot all see. */
export async function findContact(
  person: Person,
  wantsToShareMore: () => Promise<boolean>,
): Promise<ContactSearch> {
  const access = await contacts.askForAccess();
  if (access === 'denied') return { kind: 'denied' };
  let match = matchContact(person, await contacts.list(), contacts.region());
  if (match.kind === 'none' && access === 'limited' && (await wantsToShareMore())) {
    await contacts.offerToShareMore();
    match = matchContact(person, await contacts.list(), contacts.region());
  }
  return match.kind === 'doubtful'
    ? match
    : { kind: 'decided', contact: match.kind === 'sure' ? match.contact : null };
}

/** Adds the phone and birthday that the contact lacks, and never changes what it has. */
export async function writeContact(
  notebook: Notebook,
  person: Person,
  contact: DeviceContact | null,
): Promise<void> {
  const { phone, birthdayMonth: month, birthdayDay: day, birthdayYear: year } = person;
  const id = contact?.id ?? (await contacts.create(person.name, phone));
  // Stored at once, so that trying again after a failure below makes no second contact.
  await notebook.setContactId(person.id, id);
  if (contact && phone && !holdsPhone(contact, phone, contacts.region())) await contacts.addPhone(id, phone);
  if (month !== null && day !== null) {
    await contacts.addBirthdayIfNone(id, { month, day, ...(year !== null && { year }) });
  }
}
