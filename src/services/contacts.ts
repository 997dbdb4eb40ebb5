import { Contact, ContactField, requestPermissionsAsync, type ExistingDate } from 'expo-contacts';
import { Platform } from 'react-native';
import { Refusal } from '@/domain/refusal';
import type { Contacts } from './contacts.types';

const mobile = (number: string): { label: string; number: string } => ({ label: 'mobile', number });

/** Android keeps a birthday among a contact's dates, where iOS has a field for it. */
async function birthdayEntry(contact: Contact): Promise<ExistingDate | undefined> {
  return (await contact.getDates()).find(({ label }) => label === 'birthday');
}

// The library's update() and patch() delete whatever they are not given, so neither is used.
export const contacts: Contacts = {
  isSupported: true,
  async askForAccess() {
    const { granted, accessPrivileges } = await requestPermissionsAsync();
    return !granted ? 'denied' : accessPrivileges === 'limited' ? 'limited' : 'all';
  },
  offerToShareMore: async () => void (await Contact.presentAccessPicker()),
  async list() {
    const all = await Contact.getAllDetails([ContactField.FULL_NAME, ContactField.PHONES] as const);
    return all.map(({ id, fullName, phones }) => ({
      id,
      name: fullName ?? '',
      phones: (phones ?? []).flatMap(({ number }) => number ?? []),
    }));
  },
  async read(id) {
    const contact = new Contact(id);
    const date = Platform.OS === 'ios' ? await contact.getBirthday() : (await birthdayEntry(contact))?.date;
    // A missing year arrives as null, whatever the library's types say.
    const birthday = date
      ? { month: date.month, day: date.day, ...(!!date.year && { year: date.year }) }
      : null;
    return { givenName: await contact.getGivenName(), birthday };
  },
  create: async (name, phones) => (await Contact.create({ givenName: name, phones: phones.map(mobile) })).id,
  setGivenName: async (id, name) => void (await new Contact(id).setGivenName(name)),
  addPhone: async (id, phone) => void (await new Contact(id).addPhone(mobile(phone))),
  async replacePhone(id, from, to) {
    const contact = new Contact(id);
    const entry = (await contact.getPhones()).find(({ number }) => number === from);
    if (!entry) throw new Refusal('The contact has just changed. Try again.');
    await contact.updatePhone({ ...entry, number: to });
  },
  async setBirthday(id, date) {
    const contact = new Contact(id);
    if (Platform.OS === 'ios') return void (await contact.setBirthday(date));
    const entry = await birthdayEntry(contact);
    await (entry ? contact.updateDate({ ...entry, date }) : contact.addDate({ label: 'birthday', date }));
  },
};
