import { expect } from '@playwright/test';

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
];
