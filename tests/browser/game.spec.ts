import { expect, test } from '../support/browserTest';
import { picture } from '../support/errands';

const GUESTS = { Bees: 'Ravi', Cello: 'Mei', Boats: 'Pieter', Marathons: 'Priya' };
const choices = (app) => app.page.getByRole('group', { name: 'Names' }).getByRole('button');
const whoIsAsked = async (app) => GUESTS[await app.text(/^(Bees|Cello|Boats|Marathons)$/).textContent()];

async function gather(app, guests) {
  await app.open();
  await app.startGathering('Dinner');
  for (const [detail, name] of Object.entries(guests)) await app.capture(name, detail);
  await app.row('Dinner').click();
}

test('a right answer moves on by itself, and a missed name comes back once', async ({ app }) => {
  await gather(app, GUESTS);
  await app.tap('Practise names');
  await expect(app.text('1 of 4')).toBeVisible();
  const missed = await whoIsAsked(app);
  const miss = () => choices(app).filter({ hasNotText: missed }).first().click();
  await miss();
  const sizeOf = (text) => app.text(text).evaluate((node) => parseFloat(getComputedStyle(node).fontSize));
  expect(await sizeOf(missed)).toBeGreaterThan(await sizeOf(/^(Bees|Cello|Boats|Marathons)$/));
  await app.tap('Next');
  for (const position of [2, 3, 4]) {
    await expect(app.text(`${position} of 4`)).toBeVisible();
    await app.tap(await whoIsAsked(app));
  }
  await expect(app.text('Once more · 1 to go')).toBeVisible();
  expect(await whoIsAsked(app)).toBe(missed);
  await miss();
  await app.tap('Next');
  await expect(app.text('You met 4 people')).toBeVisible();
});

test('with two people the name is typed, and its first word is enough', async ({ app, page }) => {
  await gather(app, { Fiddler: 'Dr. Seán Obi', Piper: 'Sean García' });
  await app.tap('Practise names');
  for (const position of [1, 2]) {
    await expect(app.text(`${position} of 2`)).toBeVisible();
    await expect(app.field('Their name')).toBeFocused();
    await page.keyboard.type('SEAN\n');
  }
  await expect(app.text('You met 2 people')).toBeVisible();
});

test('with too few people, the game says how many it needs', async ({ app, page }) => {
  await gather(app, { Fiddler: 'Seán' });
  const [[id]] = await app.sql('SELECT id FROM gathering');
  await app.open(`/practise?id=${id}`);
  await expect(app.text('Meet one more person to practise.')).toBeVisible();
  await app.sql('DELETE FROM meeting');
  await page.reload();
  await expect(app.text('Meet two people to practise.')).toBeVisible();
});

test('a photo is the clue, and fits a small phone with its four choices', async ({ app, page }) => {
  await gather(app, GUESTS);
  await app.sql("UPDATE person SET photoUri = id || '.jpg'");
  await page.evaluate(
    async ([names, bytes]) => {
      const folder = await (
        await navigator.storage.getDirectory()
      ).getDirectoryHandle('photos', { create: true });
      for (const [name] of names) {
        const file = await folder.getFileHandle(name, { create: true });
        await new Blob([new Uint8Array(bytes)]).stream().pipeTo(await file.createWritable());
      }
    },
    [await app.sql('SELECT photoUri FROM person'), [...picture(60, 80)]],
  );
  const [[id]] = await app.sql('SELECT id FROM gathering');
  await page.setViewportSize({ width: 320, height: 568 });
  await app.open(`/practise?id=${id}`);
  await expect(page.getByRole('img', { name: /^Photo\./ })).toBeAttached();
  await expect(app.text(/^(Bees|Cello|Boats|Marathons)$/)).toBeHidden();
  await expect(choices(app).last()).toBeInViewport({ ratio: 1 });

  await app.sql("UPDATE person SET photoUri = id || '-lost.jpg'");
  await page.reload();
  await expect(app.text(/^(Bees|Cello|Boats|Marathons)$/)).toBeVisible();
});
