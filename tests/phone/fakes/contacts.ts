// Follows expo-contacts' ContactsNextModule.swift and ContactsNextModule.kt. It leaves out update() and
// patch(), which delete what they are not given, so a call to either fails.
import { askFor, deviceState, expoModule, isAndroid, nativeError, unasked } from './nativeModule';

export const addressBook = deviceState(() => ({
  permission: unasked(),
  /** iOS only: the app sees no contact that has `isUnshared`. */
  isLimited: false,
  /**
   * Each is `{ id, name, phones, birthday }`. A name, a number and a birthday can be null. `name` is the
   * given name, which an optional `familyName` follows.
   */
  held: [],
}));

const visible = () => addressBook.held.filter(({ isUnshared }) => !(addressBook.isLimited && isUnshared));
const phonesOf = ({ phones }) => phones.map((number, index) => ({ id: `${index}`, label: 'mobile', number }));
const dated = ({ year = null, month, day }) => ({ year, month, day });

class Contact {
  constructor(id) {
    this.id = id;
  }
  get held() {
    const contact = visible().find(({ id }) => id === this.id);
    if (!contact) throw nativeError('ERR_CONTACT_NOT_FOUND', `No contact ${this.id}`);
    return contact;
  }
  static async getAllDetails() {
    return visible().map((contact) => ({
      id: contact.id,
      fullName: contact.familyName ? `${contact.name} ${contact.familyName}` : contact.name,
      phones: phonesOf(contact),
    }));
  }
  static async create({ givenName, phones = [] }) {
    const id = `contact-${addressBook.held.length + 1}`;
    addressBook.held.push({
      id,
      name: givenName,
      phones: phones.map(({ number }) => number),
      birthday: null,
    });
    return new Contact(id);
  }
  async getGivenName() {
    return this.held.name;
  }
  async setGivenName(name) {
    this.held.name = name;
    return true;
  }
  async updatePhone({ id, number = null }) {
    if (!(id in this.held.phones)) throw nativeError('ERR_FAILED_TO_GET_CONTACT_PROPERTY', `No phone ${id}`);
    this.held.phones[id] = number;
    return true;
  }
  async getPhones() {
    return phonesOf(this.held);
  }
  async addPhone({ number }) {
    return `${this.held.phones.push(number) - 1}`;
  }
}

class IosContact extends Contact {
  static async presentAccessPicker() {
    addressBook.held.forEach((contact) => delete contact.isUnshared);
    return [];
  }
  async getBirthday() {
    return this.held.birthday ?? null;
  }
  async setBirthday(date) {
    this.held.birthday = date && dated(date);
    return true;
  }
}

class AndroidContact extends Contact {
  async getDates() {
    const { birthday } = this.held;
    const anniversary = { id: 'anniversary', label: 'anniversary', date: dated({ month: 8, day: 30 }) };
    return [anniversary, ...(birthday ? [{ id: 'birthday', label: 'birthday', date: birthday }] : [])];
  }
  /** A second birthday would stand behind the first. */
  async addDate({ label, date }) {
    if (label === 'birthday') this.held.birthday ??= dated(date);
    return label;
  }
  /** The whole entry is written, so one that comes without its label stops being a birthday. */
  async updateDate({ id, label, date }) {
    if (id === 'birthday') this.held.birthday = label === 'birthday' ? dated(date) : null;
    return true;
  }
}

expoModule('ExpoContactsNext', {
  ...(isAndroid ? { Contact: AndroidContact } : { ContactNext: IosContact }),
  async requestPermissionsAsync() {
    const response = askFor(addressBook.permission);
    const accessPrivileges = !response.granted ? 'none' : addressBook.isLimited ? 'limited' : 'all';
    return isAndroid ? response : { ...response, accessPrivileges };
  },
});
