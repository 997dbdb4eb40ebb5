import { describeSave, findOffer } from '@/domain/contactChanges';

const ana = { name: 'Ana', phone: null, birthdayMonth: null, birthdayDay: null, birthdayYear: null };
const held = (fields) => ({ id: '1', name: 'Ana', givenName: 'Ana', phones: [], birthday: null, ...fields });
const offer = (person, fields) => findOffer(person, held(fields), 'US', '2027-03-10');

test('as many different numbers are offered as the field holds', () => {
  const phones = ['+1 415 555 0132', '+1 415 555 0132', '+1 415 555 0199', '+1 415 555 0100'];
  expect(offer(ana, { phones })).toEqual({ phone: '+1 415 555 0132, +1 415 555 0199', birthday: null });
});

test('nothing is offered that the person has, or that is no number or date', () => {
  const full = { ...ana, phone: 'ask in 2027', birthdayMonth: 1, birthdayDay: 2 };
  expect(offer(full, { phones: ['415 555 0132'], birthday: { month: 5, day: 14 } })).toBeNull();
  expect(offer(ana, { phones: ['*21#'], birthday: { month: 2, day: 31 } })).toBeNull();
});

test('a phone with no readable number is said to be left out', () => {
  expect(describeSave({ ...ana, phone: 'ask in 2027' }, null, [], 'US')).toBe(
    'Added Ana to your contacts. The phone was left out, as no number can be read in it',
  );
});
