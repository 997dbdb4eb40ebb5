import type { Named, Person } from './model';
import { phoneKeys } from './phones';
import { fold } from './text';

export interface DeviceContact extends Named {
  phones: string[];
}

export interface ContactBirthday {
  month: number;
  day: number;
  year?: number;
}

/** What the app has put into a contact, and so may correct while it is unchanged. */
export interface Written {
  name?: string;
  phones: string[];
  birthday?: ContactBirthday;
}

export const NOTHING_WRITTEN: Written = { phones: [] };

export type ContactMatch =
  | { kind: 'none' }
  | { kind: 'sure'; contact: DeviceContact }
  | { kind: 'doubtful'; candidates: DeviceContact[] };

/** Whether any one number stands in both lists of phone fields. */
export function shareNumber(some: string[], others: string[], region: string | null): boolean {
  const keys = some.flatMap((field) => phoneKeys(field, region));
  return (
    keys.length > 0 && others.some((field) => phoneKeys(field, region).some((key) => keys.includes(key)))
  );
}

/** The stored id, then the phone, then the name. Anything short of certain is left to the user. */
export function matchContact(
  person: Pick<Person, 'name' | 'phone' | 'contactId'>,
  contacts: DeviceContact[],
  region: string | null,
  written: Written = NOTHING_WRITTEN,
): ContactMatch {
  const name = fold(person.name);
  const byName = contacts.filter((contact) => fold(contact.name) === name);
  const byPhone = contacts.filter((contact) => shareNumber([person.phone ?? ''], contact.phones, region));
  const stored = contacts.find(({ id }) => id === person.contactId);
  // Android reuses ids, so a stored one counts only while the name or the phone agrees, as it is or as it was written.
  const isKnown = (contact: DeviceContact): boolean =>
    byName.includes(contact) ||
    byPhone.includes(contact) ||
    contact.name === written.name ||
    shareNumber(written.phones, contact.phones, region);
  if (stored && isKnown(stored)) return { kind: 'sure', contact: stored };

  const [only] = byPhone;
  if (only && byPhone.length === 1 && byName.includes(only)) return { kind: 'sure', contact: only };
  const candidates = [...new Set([...byPhone, ...byName, ...(stored ? [stored] : [])])];
  return candidates.length === 0 ? { kind: 'none' } : { kind: 'doubtful', candidates };
}
