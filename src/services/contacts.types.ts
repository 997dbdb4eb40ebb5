import type { ContactParticulars } from '@/domain/contactChanges';
import type { ContactBirthday, DeviceContact } from '@/domain/contacts';

/** Each write touches one value, and none can remove anything. */
export interface Contacts {
  isSupported: boolean;
  /** With `limited`, the app sees only the contacts that the user has shared with it. */
  askForAccess(): Promise<'all' | 'limited' | 'denied'>;
  offerToShareMore(): Promise<void>;
  list(): Promise<DeviceContact[]>;
  read(id: string): Promise<ContactParticulars>;
  create(name: string, phones: string[]): Promise<string>;
  setGivenName(id: string, name: string): Promise<void>;
  addPhone(id: string, phone: string): Promise<void>;
  replacePhone(id: string, from: string, to: string): Promise<void>;
  setBirthday(id: string, birthday: ContactBirthday): Promise<void>;
}
