import { Contact } from 'expo-contacts';
import { Platform } from 'react-native';
import { contacts } from '@/services/contacts';

jest.mock('expo-localization', () => ({}));
// Has no update() or patch(), which would delete what a contact holds.
jest.mock('expo-contacts', () => {
  class Contact {
    static getAllDetails = jest.fn();
  }
  for (const name of ['addPhone', 'getBirthday', 'setBirthday', 'getDates', 'addDate'])
    Contact.prototype[name] = jest.fn();
  return { Contact, ContactField: {} };
});

const { getBirthday, setBirthday, getDates, addDate } = Contact.prototype;
const date = { month: 5, day: 14 };
beforeEach(() => jest.resetAllMocks());

test('iOS sets a birthday only where there is none', async () => {
  getBirthday.mockResolvedValueOnce({ month: 1, day: 2 }).mockResolvedValueOnce(null);
  await contacts.addBirthdayIfNone('1', { month: 9, day: 9 });
  await contacts.addBirthdayIfNone('2', date);
  expect(setBirthday.mock.calls).toEqual([[date]]);
});

test('Android adds a birthday date only where there is none', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  getDates.mockResolvedValueOnce([{ label: 'birthday' }]).mockResolvedValueOnce([{ label: 'anniversary' }]);
  await contacts.addBirthdayIfNone('1', { month: 9, day: 9 });
  await contacts.addBirthdayIfNone('2', date);
  expect(addDate.mock.calls).toEqual([[{ label: 'birthday', date }]]);
});

test('contacts with no name or number are listed safely', async () => {
  Contact.getAllDetails.mockResolvedValue([{ id: '1', fullName: null, phones: [{}, { number: '0123' }] }]);
  expect(await contacts.list()).toEqual([{ id: '1', name: '', phones: ['0123'] }]);
});
