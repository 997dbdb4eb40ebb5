import { expect, test } from '../support/browserTest';
import { giveFile } from '../support/errands';
import { filesOf, generateNotebook, zipOf } from '../support/generated';

test('a slow opening says so, and shows no page until the notebook is open', async ({
  app,
  page,
  context,
}) => {
  let release;
  const held = new Promise((resolve) => (release = resolve));
  await context.route(/worker-.*\.js/, (route) => held.then(() => route.continue()));
  await page.goto(app.origin, { waitUntil: 'commit' });
  await expect(app.text('Opening your notebook…')).toBeVisible();
  await expect(app.heading('People')).toHaveCount(0);
  release();
  await expect(app.heading('People')).toBeVisible();
  await expect(app.text('Opening your notebook…')).toHaveCount(0);
});

test('the empty first screen restores an export, which leaves no log for launches to read', async ({
  app,
}) => {
  await app.open();
  const notebook = generateNotebook(3, 1);
  await giveFile(app, app.button('Have an export? Restore it'), zipOf(filesOf(notebook)));
  await expect(app.text('Restored 3 people')).toBeVisible();
  await expect(app.row(notebook.persons[0].name)).toBeVisible();
  const [[, pagesInLog]] = await app.sql('PRAGMA wal_checkpoint');
  expect(pagesInLog).toBe(0);
});

test('the browser’s Back returns to the first page as it was left', async ({ app, page }) => {
  await app.open();
  await app.field('Search everything').fill('bees');
  await app.tap('Settings');
  await expect(app.heading('Settings')).toBeVisible();
  await page.goBack();
  await expect(app.heading('People')).toBeVisible();
  await expect(app.field('Search everything')).toHaveValue('bees');
});
