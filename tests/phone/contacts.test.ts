import { addressBook, locale } from './device';
import { edit, meet, row } from './errands';
import { choose, launch, press, relaunch, screen, type } from './harness';

const said = (message) => expect(screen.getByText(message)).toBeOnTheScreen();
const save = () => press('Save to contacts');
const MAY_14 = { year: null, month: 5, day: 14 };

async function meetRavi(phone = '415 555 0132') {
  await launch();
  await meet('Ravi');
  await edit(async () => {
    await type('Phone', phone);
    await type('Day', '14');
    await press(/^Birthday/);
    await choose('May');
  });
}

const correctAll = () =>
  edit(async () => {
    await type('Name', 'Ravi Patel');
    await type('Phone', '415 555 0199');
    await type('Day', '15');
  });

test('what the app wrote is corrected, also after a restart, and saving again changes nothing', async () => {
  await meetRavi();
  await save();
  said('Added Ravi to your contacts');
  expect(addressBook.held).toMatchObject([{ name: 'Ravi', phones: ['415 555 0132'], birthday: MAY_14 }]);
  // The address book tidies numbers, and the user adds one.
  addressBook.held[0].phones = ['+12025550143', '(415) 555-0132'];
  await relaunch();
  await press(row('Ravi'));
  await correctAll();
  await save();
  said('Updated Ravi Patel in your contacts: corrected the name, number and birthday');
  await save();
  said('Ravi Patel is already in your contacts, and nothing was changed');
  await edit(() => type('Phone', '415 555 0100, 415 555 0111'));
  await save();
  said('Updated Ravi Patel in your contacts: corrected the number, and added the number');
  expect(addressBook.held).toMatchObject([
    {
      name: 'Ravi Patel',
      phones: ['+12025550143', '415 555 0100', '415 555 0111'],
      birthday: { ...MAY_14, day: 15 },
    },
  ]);
});

test('what the user has changed in the contact is kept, and the message says so', async () => {
  await meetRavi();
  await save();
  const own = { name: 'Ravi (bees)', birthday: { year: 1990, month: 1, day: 2 } };
  Object.assign(addressBook.held[0], own, { phones: ['415 555 0177'] });
  await correctAll();
  await save();
  await press(row('Ravi \\(bees'));
  said(
    'Updated Ravi Patel in your contacts: added the number. The contact keeps its name, Ravi (bees). The contact keeps its birthday, 2 January 1990',
  );
  expect(addressBook.held).toMatchObject([{ ...own, phones: ['415 555 0177', '415 555 0199'] }]);
});

test('a name that the user has split into parts is theirs', async () => {
  await launch();
  await meet('Ravi Patl');
  await save();
  Object.assign(addressBook.held[0], { name: 'Ravi', familyName: 'Patl' });
  await edit(() => type('Name', 'Ravi Patel'));
  await save();
  expect(addressBook.held).toMatchObject([{ name: 'Ravi', familyName: 'Patl' }]);
  said(/nothing was changed. The contact keeps its name, Ravi Patl$/);
});

test('a contact that was there before is matched across formatting, and never corrected', async () => {
  locale.regionCode = 'FR';
  const own = { id: '1', name: 'Ravi', phones: ['0639980001'], birthday: MAY_14 };
  addressBook.held = [structuredClone(own)];
  await meetRavi('+33 6 39 98 00 01');
  await save();
  said('Ravi is already in your contacts, and nothing was changed');
  await correctAll();
  await save();
  await press('0639980001');
  expect(addressBook.held).toEqual([{ ...own, phones: ['0639980001', '415 555 0199'] }]);
});

test('a phone with two numbers makes two, and clearing it removes neither', async () => {
  await meetRavi('415-555-0132 415-555-0199');
  await save();
  await edit(() => type('Phone', ''));
  await save();
  expect(addressBook.held).toMatchObject([{ phones: ['415-555-0132', '415-555-0199'] }]);
});

test('a number and birthday that only the contact has are offered, and taken only on yes', async () => {
  addressBook.held = [
    { id: '1', name: 'Ana', phones: [null, '+1 415 555 0132'], birthday: { ...MAY_14, year: 1604 } },
  ];
  await launch();
  await meet('Ana');
  await save();
  await press('+1 415 555 0132');
  said('The contact has the number +1 415 555 0132 and the birthday 14 May.');
  await press('Not now');
  expect(screen.queryByRole('button', { name: 'Call' })).toBeNull();
  await save();
  await press('Add to page');
  await relaunch();
  await press(row('Ana'));
  said(/\+1 415 555 0132/);
  said(/14 May(?! 1604)/);
});
