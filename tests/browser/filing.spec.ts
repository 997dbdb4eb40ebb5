import { expect, test } from '../support/browserTest';

test('starting a second gathering asks to end the first', async ({ app }) => {
  await app.open();
  await app.startGathering('Wedding');
  await app.tap('Start gathering');
  await app.field('Gathering name').fill('Party');
  await app.tap('Start');
  await expect(app.heading('End Wedding first?')).toBeVisible();
  await app.tap('End it and start');
  await expect(app.row('Party')).toContainText('Happening now');
  await expect(app.row('Wedding')).not.toContainText('Happening now');
});

test('a gathering left running for three days asks "Still at …?"', async ({ app, page }) => {
  await page.clock.install();
  await app.open();
  await app.startGathering('Wedding');
  await app.tab('People');
  await page.clock.fastForward(71 * 3_600_000);
  await expect(app.row('At Wedding')).toBeVisible();
  await page.clock.fastForward(2 * 3_600_000);
  await expect(app.row('Still at Wedding?')).toBeVisible();
  await app.tap('End');
  await expect(app.row('Still at')).toBeHidden();
});

test('the picker finds as search does, and adds a place without losing the form', async ({ app }) => {
  await app.open('/capture?name=Ravi');
  await app.tap('Choose place');
  await app.field('Find or add a place').fill('Seán’s café');
  await app.tap('Add Seán’s café');
  await expect(app.field('Name')).toHaveValue('Ravi');
  await app.tap('Remove Seán’s café');
  await app.tap('Choose place');
  await app.field('Find or add a place').fill('sean');
  await app.tap('Seán’s café');
  await app.save();
  await app.tab('Places');
  await expect(app.row('Seán’s café')).toContainText('1 person');
});

test('filing can be corrected after the gathering has ended', async ({ app, page }) => {
  await app.open();
  await app.capture('Mei');
  await app.startGathering('Wedding');
  await app.row('Wedding').click();
  await app.tap('End gathering');
  await app.tap('New person');
  await expect(app.button('Remove Wedding')).toBeVisible();
  await app.field('Name').fill('Ravi');
  await app.save();
  await app.tap('Someone I know');
  await app.dialog('Choose a person').getByRole('button', { name: 'Mei' }).click();
  await expect(app.heading('2 people')).toBeVisible();

  const { x, y, width } = await app.row('Ravi').boundingBox();
  await page.mouse.move(x + width - 20, y + 20);
  await page.mouse.down();
  await page.mouse.move(x + 80, y + 20, { steps: 8 });
  await page.mouse.up();
  await page.getByText('Take out').last().click();
  await expect(app.heading('1 person')).toBeVisible();

  await app.row('Mei').click();
  await app.tap('Add place');
  await app.field('Find or add a place').fill('Gym');
  await app.tap('Add Gym');
  await expect(app.row('Gym')).toBeVisible();
  for (const name of ['Wedding', 'Gym']) {
    await app.tap(`Remove from ${name}`);
    await app.tap('Take out');
    await expect(app.row(name)).toBeHidden();
  }
});

test('places and gatherings are renamed and deleted, and their people stay', async ({ app }) => {
  await app.open();
  await app.startGathering('Weding', 'Bran');
  await app.capture('Ravi');
  await app.row('Weding').click();
  await app.tap('Rename');
  await app.field('Gathering name').fill('Wedding');
  await app.save();
  await app.tap('Bran');
  await app.tap('Edit');
  await app.field('Place name').fill('Barn');
  await app.choose('Café');
  await app.tap('Close');
  await app.tap('Keep editing');
  await app.save();
  await expect(app.text('Café')).toBeVisible();

  for (const [kind, name] of [
    ['place', 'Barn'],
    ['gathering', 'Wedding'],
  ]) {
    await app.tap(`Delete ${kind}`);
    await app.dialog(`Delete ${name}?`).getByRole('button', { name: 'Delete' }).click();
  }
  await app.tab('People');
  await expect(app.row('Ravi')).toBeVisible();
  expect(await app.sql('SELECT id FROM place UNION SELECT id FROM gathering')).toEqual([]);
});
