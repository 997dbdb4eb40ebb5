import { strFromU8, unzipSync } from 'fflate';
import ICAL from 'ical.js';
import QRCode from 'react-native-qrcode-svg';
import { addressBook, CACHE, deliverNotifications, filesIn, imageIn, shareSheet } from './device';
import {
  capture,
  edit,
  heading,
  launchWithOverdueFriend,
  logConnect,
  meet,
  row,
  startGathering,
} from './errands';
import { choose, field, launch, openTab, pass, press, relaunch, screen, tapReminder, type } from './harness';

const button = (name) => screen.getByRole('button', { name });

describe('12. Airplane mode: with no network', () => {
  const network = jest.fn(() => {
    throw new Error('Network request failed');
  });
  beforeAll(() => {
    for (const name of ['fetch', 'XMLHttpRequest', 'WebSocket']) {
      Object.defineProperty(globalThis, name, { configurable: true, value: network });
    }
  });
  afterEach(() => expect(network).not.toHaveBeenCalled());

  test('1. Fresh install', async () => {
    await launch();
    expect(screen.getByText('Add the first person you want to remember.')).toBeOnTheScreen();
  });

  test('2. Quick capture', async () => {
    await launch();
    await capture('Mei', 'Plays the cello');
    await capture('Ravi', 'Keeps bees');
    expect(screen.getAllByRole('button', { name: /^(Ravi|Mei)/ })[0]).toHaveTextContent(/Ravi.*Keeps bees/);
  });

  test('3. Gathering filing', async () => {
    await launch();
    await startGathering('Spring wedding');
    await capture('Ravi');
    await capture('Mei');
    await press(row('Spring wedding'));
    expect(heading('Spring wedding')).toBeOnTheScreen();
    expect(screen.getAllByRole('button', { name: /^(Ravi|Mei)/ })).toHaveLength(2);
  });

  test('4. Memory game prompt', async () => {
    await launch();
    await startGathering('Spring wedding');
    const guests = { Ravi: 'Bees', Mei: 'Cello', Pieter: 'Boats', Priya: 'Marathons' };
    for (const [name, detail] of Object.entries(guests)) await capture(name, detail);
    await press(row('Spring wedding'));
    await press('End gathering');
    expect(screen.getByText('Spring wedding has ended')).toBeOnTheScreen();
    await press('Practise names');
    for (let round = 0; round < 4; round++) {
      expect(await screen.findAllByRole('button', { name: /^(Ravi|Mei|Pieter|Priya)$/ })).toHaveLength(4);
      await press(Object.keys(guests).find((name) => screen.queryByText(guests[name])));
      await pass(2_000);
    }
    expect(screen.getByText('You met 4 people')).toBeOnTheScreen();
  });

  test('5. Weighted connects', async () => {
    await launchWithOverdueFriend('Ana');
    await openTab('Circle');
    for (const [kind, status] of [
      ['Message', /due/],
      ['Call', /recent/],
    ]) {
      await press(row('Ana'));
      await logConnect(kind);
      await press('Back');
      expect(button(row('Ana'))).toHaveTextContent(status);
    }
  });

  test('6. Due reminder', async () => {
    await launch();
    await press('Settings');
    await press(row('Reminder time'));
    await choose('15:00');
    await launchWithOverdueFriend('Ana');
    // Yesterday's.
    const earlier = deliverNotifications().length;
    jest.setSystemTime(new Date('2027-03-10T15:00:00'));
    const arrived = deliverNotifications().slice(earlier);
    expect(arrived).toMatchObject([{ content: { body: 'A few friends you might reach out to: Ana.' } }]);
    await tapReminder(arrived[0]);
    expect(heading('Circle')).toBeOnTheScreen();
  });

  test('7. Contacts without duplicates', async () => {
    await launch();
    await meet('Ana');
    await edit(() => type('Phone', '+33 6 39 98 00 01'));
    await press('Save to contacts');
    await edit(async () => {
      await type('Day', '14');
      await press(/^Birthday/);
      await choose('May');
    });
    await press('Save to contacts');
    expect(addressBook.held).toMatchObject([
      { name: 'Ana', phones: ['+33 6 39 98 00 01'], birthday: { month: 5, day: 14 } },
    ]);
  });

  test('8. Places', async () => {
    await launch();
    await openTab('Places');
    await press('Add place');
    await type('Place name', 'Gym');
    await press('Save');
    for (const name of ['Ana', 'Kai', 'Lee']) await capture(name, '', 'Gym');
    expect(button(row('Gym'))).toHaveTextContent(/3 people/);
  });

  test('9. Search', async () => {
    await launch();
    await meet('Ana');
    await press('Add note');
    await type('Note', 'Bakes sourdough on Sundays');
    await pass(2_000);
    await relaunch();
    await type('Search everything', 'Sourdough');
    await pass(500);
    await press(row('Bakes sourdough on Sundays'));
    expect(field('Note')).toHaveDisplayValue('Bakes sourdough on Sundays');
  });

  test('10. My card', async () => {
    await launch();
    await press('Settings');
    await press(row('My card'));
    expect(screen.getByText('Add your name to make a card.')).toBeOnTheScreen();
    await type('Your name', 'Lee Park');
    await pass(1_000);
    const card = new ICAL.Component(ICAL.parse(screen.UNSAFE_getByType(QRCode).props.value));
    expect(card.getFirstPropertyValue('fn')).toBe('Lee Park');
  });

  test('11. Export', async () => {
    await launch();
    for (const name of ['Ana', 'Kai']) {
      await meet(name);
      await edit(() => press('Choose photo'));
      await press('Back');
    }
    await press('Settings');
    await press(row('Export'));
    const [{ bytes, mimeType }] = shareSheet.shared;
    const { 'notebook.json': json, ...photos } = unzipSync(bytes);
    expect(mimeType).toBe('application/zip');
    expect(JSON.parse(strFromU8(json)).persons).toHaveLength(2);
    expect(Object.values(photos).map(imageIn)).toEqual(
      Array(2).fill({ width: 1024, height: 768, format: 'jpeg' }),
    );
    await relaunch();
    expect(filesIn(CACHE).filter((name) => /\.(zip|jpg)$/.test(name))).toEqual([]);
  });
});
