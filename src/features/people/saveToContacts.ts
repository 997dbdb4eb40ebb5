import type { Answer } from '@/components/Dialog';
import {
  describeSave,
  numbersOf,
  planChanges,
  withChange,
  type ContactChange,
  type HeldContact,
} from '@/domain/contactChanges';
import {
  matchContact,
  NOTHING_WRITTEN,
  type ContactMatch,
  type DeviceContact,
  type Written,
} from '@/domain/contacts';
import type { Person } from '@/domain/model';
import { contacts } from '@/services/contacts';
import { deviceRegion } from '@/services/region';
import type { Notebook } from '@/storage/notebook';

export type ContactSearch =
  | { kind: 'denied' }
  | { kind: 'cancelled' }
  /** A null contact is a new one. */
  | { kind: 'decided'; contact: DeviceContact | null }
  | { kind: 'doubtful'; candidates: DeviceContact[] };

/** `wantsToShareMore` is asked before a new contact is made among contacts that the app cannot all see. */
export async function findContact(
  notebook: Notebook,
  person: Person,
  wantsToShareMore: () => Promise<Answer>,
): Promise<ContactSearch> {
  const access = await contacts.askForAccess();
  if (access === 'denied') return { kind: 'denied' };
  const { contactId, written } = await notebook.getContactLink(person.id);
  const look = async (): Promise<ContactMatch> =>
    matchContact({ ...person, contactId }, await contacts.list(), deviceRegion(), written);
  let match = await look();
  const sharesMore = match.kind === 'none' && access === 'limited' && (await wantsToShareMore());
  if (sharesMore === null) return { kind: 'cancelled' };
  if (sharesMore) {
    await contacts.offerToShareMore();
    match = await look();
  }
  return match.kind === 'doubtful'
    ? match
    : { kind: 'decided', contact: match.kind === 'sure' ? match.contact : null };
}

function apply(id: string, change: ContactChange): Promise<void> {
  if (change.field === 'name') return contacts.setGivenName(id, change.to);
  if (change.field === 'birthday') return contacts.setBirthday(id, change.to);
  return change.from === null
    ? contacts.addPhone(id, change.to)
    : contacts.replacePhone(id, change.from, change.to);
}

async function create({ name, phone }: Person): Promise<[HeldContact, Written]> {
  const phones = numbersOf(phone, deviceRegion());
  const id = await contacts.create(name, phones);
  return [
    { id, name, phones, givenName: name, birthday: null },
    { name, phones },
  ];
}

async function open(
  notebook: Notebook,
  person: Person,
  contact: DeviceContact,
): Promise<[HeldContact, Written]> {
  const link = await notebook.getContactLink(person.id);
  return [
    { ...contact, ...(await contacts.read(contact.id)) },
    link.contactId === contact.id ? link.written : NOTHING_WRITTEN,
  ];
}

/** Saves to that contact, or to a new one. Gives the contact as it was found, and what to tell the user. */
export async function writeContact(
  notebook: Notebook,
  person: Person,
  contact: DeviceContact | null,
): Promise<{ held: HeldContact; news: string }> {
  const region = deviceRegion();
  const [held, before] = await (contact ? open(notebook, person, contact) : create(person));
  // Stored after every step, so that trying again after a failure makes no second contact and forgets no write.
  let written = before;
  await notebook.linkContact(person.id, held.id, written);
  const changes = planChanges(person, held, written, region);
  for (const change of changes) {
    await apply(held.id, change);
    written = withChange(written, change, region);
    await notebook.linkContact(person.id, held.id, written);
  }
  return { held, news: describeSave(person, contact && held, changes, region) };
}
