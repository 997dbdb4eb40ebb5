import type { DeviceContact } from '@/domain/contacts';

export interface ContactBirthday {
  month: number;
  day: number;
  year?: number;
}

/** Nothing here can remove or replace what a contact holds. */
export interface Contacts {
  isSupported: boolean;
  /** With `limited`, the app sees only the contacts that the user has shared with it. */
  askForAccess(): Promise<'all' | 'limited' | 'denied'>;
  offerToShareMore(): Promise<void>;
  /** The region whose numbers need no country code. */
  region(): string | null;
  list(): Promise<DeviceContact[]>;
  create(name: string, phone: string | null): Promise<string>;
  addPhone(id: string, phone: string): Promise<void>;
  addBirthdayIfNone(id: string, birthday: ContactBirthday): Promise<void>;
}
