import { expect } from '@playwright/test';
import { strFromU8, unzipSync } from 'fflate';
import {
  backToList,
  choosePhoto,
  chooseMonth,
  edit,
  exportZip,
  logConnect,
  meet,
  meetOverdueFriend,
  picture,
  scanCard,
} from './errands';

/** Each starts on the People tab of an empty notebook. */
export const CHECKS = [
  {
    title: '1. Fresh install',
    async run(app) {
      await expect(app.text('Add the first person you want to remember.')).toBeVisible();
      expect(await app.sql('SELECT * FROM person')).toEqual([]);
    },
  },
  {
    title: '2. Quick capture',
    async run(app) {
      await app.capture('Mei', 'Plays the cello');
      await app.capture('Ravi', 'Keeps bees');
      await expect(app.page.getByRole('button', { name: /^(Ravi|Mei)/ })).toHaveText([
        /Ravi.*Keeps bees/,
        /Mei/,
      ]);
    },
  },
  {
    title: '3. Gathering filing',
    async run(app) {
      await app.startGathering('Spring wedding');
      await app.capture('Ravi');
      await app.capture('Mei');
      await app.row('Spring wedding').click();
      await expect(app.row('Ravi')).toBeVisible();
      await expect(app.row('Mei')).toBeVisible();
    },
  },
  {
    title: '4. Memory game prompt',
    async run(app) {
      const guests = { Bees: 'Ravi', Cello: 'Mei', Boats: 'Pieter', Marathons: 'Priya' };
      await app.startGathering('Spring wedding');
      for (const [detail, name] of Object.entries(guests)) await app.capture(name, detail);
      await app.row('Spring wedding').click();
      await app.tap('End gathering');
      await app.dialog('Spring wedding has ended').getByRole('button', { name: 'Practise names' }).click();
      await expect(app.text('Who is this?')).toBeVisible();
      const before = await app.dump();
      for (let round = 1; round <= 4; round++) {
        await expect(app.text(`${round} of 4`)).toBeVisible();
        await expect(app.page.getByRole('group', { name: 'Names' }).getByRole('button')).toHaveCount(4);
        const name = guests[await app.text(/^(Bees|Cello|Boats|Marathons)$/).textContent()];
        await app.tap(name);
      }
      await expect(app.text('You met 4 people')).toBeVisible();
      expect(await app.dump()).toEqual(before);
    },
  },
  {
    title: '5. Weighted connects',
    async run(app) {
      await meetOverdueFriend(app, 'Ana');
      await app.tab('Circle');
      for (const [type, status] of [
        ['Message', 'due'],
        ['Call', 'recent'],
      ]) {
        await app.row('Ana').click();
        await logConnect(app, type);
        await backToList(app);
        await expect(app.row('Ana')).toContainText(status);
      }
    },
  },
  {
    title: '6. Due reminder',
    needsStandIns: true,
    async run(app) {
      const { page } = app;
      await page.clock.install({ time: new Date('2027-03-10T14:20:00') });
      await app.open();
      await meetOverdueFriend(app, 'Ana');
      await app.tap('Settings');
      await app.row('Reminder time').click();
      await app.choose('15:00');
      await expect
        .poll(() => page.evaluate(() => standIns.notifications.pending[0]?.id))
        .toBe('due-2027-03-10');
      expect(await page.evaluate(() => standIns.notifications.deliver())).toEqual([]);

      await page.clock.fastForward(45 * 60_000);
      expect(await page.evaluate(() => standIns.notifications.deliver())).toMatchObject([
        { body: 'A few friends you might reach out to: Ana.' },
      ]);
      await page.evaluate(() => standIns.notifications.tap(standIns.notifications.delivered[0]));
      await expect(app.heading('Circle')).toBeVisible();
    },
  },
  {
    title: '7. Contacts without duplicates',
    needsStandIns: true,
    async run(app) {
      await meet(app, 'Ana');
      await edit(app, () => app.field('Phone').fill('+33 6 39 98 00 01'));
      await app.tap('Save to contacts');
      await expect(app.text('Added Ana to your contacts')).toBeVisible();
      await edit(app, async () => {
        await app.field('Day').fill('14');
        await chooseMonth(app, 'May');
      });
      await app.tap('Save to contacts');
      await expect(app.text('Updated Ana in your contacts: added the birthday')).toBeVisible();
      expect(await app.page.evaluate(() => standIns.contacts.held)).toEqual([
        { id: 'new-1', name: 'Ana', phones: ['+33 6 39 98 00 01'], birthday: { month: 5, day: 14 } },
      ]);
    },
  },
  {
    title: '8. Places',
    async run(app) {
      await app.tab('Places');
      await app.tap('Add place');
      await app.field('Place name').fill('Gym');
      await app.choose('Gym');
      await app.save();
      for (const name of ['Ana', 'Kai', 'Lee']) await app.capture(name, '', 'Gym');
      await expect(app.row('Gym')).toContainText('3 people');
    },
  },
  {
    title: '9. Search',
    async run(app) {
      await meet(app, 'Ana');
      await app.tap('Add note');
      await app.field('Note').fill('Bakes sourdough on Sundays');
      await app.tap('Search');
      await app.field('Search everything').fill('Sourdough');
      await app.row('Bakes sourdough on Sundays').click();
      await expect(app.field('Note')).toHaveValue('Bakes sourdough on Sundays');
    },
  },
  {
    title: '10. My card',
    async run(app) {
      await app.tap('Settings');
      await app.row('My card').click();
      await expect(app.text('Add your name to make a card.')).toBeVisible();
      await app.field('Your name').fill('Lee Park');
      expect((await scanCard(app)).getFirstPropertyValue('fn')).toBe('Lee Park');
    },
  },
  {
    title: '11. Export',
    async run(app) {
      for (const name of ['Ana', 'Kai']) {
        await meet(app, name);
        await edit(app, () => choosePhoto(app, picture(40, 30)));
        await backToList(app);
      }
      await app.tap('Settings');
      const { 'notebook.json': json, ...photos } = unzipSync(await exportZip(app));
      const { schemaVersion, persons } = JSON.parse(strFromU8(json));
      expect([schemaVersion, persons.length]).toEqual([2, 2]);
      expect(Object.keys(photos).sort()).toEqual(persons.map(({ photoUri }) => `photos/${photoUri}`).sort());
      for (const jpeg of Object.values(photos)) expect([...jpeg.slice(0, 3)]).toEqual([0xff, 0xd8, 0xff]);
    },
  },
];
