import type { Contacts } from './contacts.types';

const unsupported = (): Promise<never> => Promise.reject(new Error('A browser cannot reach the contacts.'));

export const contacts: Contacts = {
  isSupported: false,
  askForAccess: unsupported,
  offerToShareMore: unsupported,

  list: unsupported,
  read: unsupported,
  create: unsupported,
  setGivenName: unsupported,
  addPhone: unsupported,
  replacePhone: unsupported,
  setBirthday: unsupported,
};
