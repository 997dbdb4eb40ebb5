import { Contact, ContactField, requestPermissionsAsync } from 'expo-contacts';
import { Platform } from 'react-native';
import type { Contacts } from './contacts.types';
import { deviceRegion } from './region';

const mobile = (number: string): { label: string; number: string } => ({ label: 'mobile', number });

// The library's update() and patch() delete whatever they are not given, so neither is used.
export const contacts: Contacts = {
  isSupported: true,
  async askForAccess() {
    const { granted, accessPrivileges } = await requestPermissionsAsync();
    return !granted ? 'denied' : accessPrivileges === 'limited' ? 'limited' : 'all';
  },
  offerToShareMore: async () => void (await Contact.presentAccessPicker()),
  region: deviceRegion,
  async list() {
    const all = await Contact.getAllDetails([ContactField.FULL_NAME, ContactField.PHONES] as const);
    return all.map(({ id, fullName, phones }) => ({
      id,
      name: fullName ?? '',
      phones: (phones ?? []).flatMap(({ number }) => number ?? []),
    }));
  },
  create: async (name, phone) =>
    (await Contact.create({ givenName: name, phones: phone ? [mobile(phone)] : [] })).id,
  addPhone: async (id, phone) => void (await new Contact(id).addPhone(mobile(phone))),
  async addBirthdayIfNone(id, date) {
    const contact = new Contact(id);
    if (Platform.OS === 'ios') {
      if (!(await contact.getBirthday())) await contact.setBirthday(date);
    } else if (!(await contact.getDates()).some(({ label }) => label === 'birthday')) {
      await contact.addDate({ label: 'birthday', date });
    }
  },
};
