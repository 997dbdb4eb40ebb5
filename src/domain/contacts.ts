import type { Named, Person } from './model';
import { phoneKey, readNumbers } from './phones';
import { fold } from './text';

export interface DeviceContact extends Named {
  phones: string[];
}

export type ContactMatch =
  | { kind: 'none' }
  | { kind: 'sure'; contact: DeviceContact }
  | { kind: 'doubtful'; candidates: DeviceContact[] };

export function holdsPhone(contact: DeviceContact, phone: string | null, region: string | null): boolean {
  const keysOf = (field: string): string[] =>
    readNumbers(field, region).map((number) => phoneKey(number, region));
  const keys = keysOf(phone ?? '');
  return keys.length > 0 && contact.phones.flatMap(keysOf).some((key) => keys.includes(key));
}

/** The stored id, then the phone, then the name. Anything short of certain is left to the user. */
export function matchContact(
  person: Pick<Person, 'name' | 'phone' | 'contactId'>,
  contacts: DeviceContact[],
  region: string | null,
): ContactMatch {
  const name = fold(person.name);
  const byName = contacts.filter((contact) => fold(contact.name) === name);
  const byPhone = contacts.filter((contact) => holdsPhone(contact, person.phone, region));
  const stored = contacts.find(({ id }) => id === person.contactId);
  // Android reuses ids, so a stored one counts only while the name or the phone agrees.
  if (stored && (byName.includes(stored) || byPhone.includes(stored)))
    return { kind: 'sure', contact: stored };

  const [only] = byPhone;
  if (only && byPhone.length === 1 && byName.includes(only)) return { kind: 'sure', contact: only };
  const candidates = [...new Set([...byPhone, ...byName, ...(stored ? [stored] : [])])];
  return candidates.length === 0 ? { kind: 'none' } : { kind: 'doubtful', candidates };
}
