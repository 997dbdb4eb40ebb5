import { drive } from '../support/app';
import { expect, test } from '../support/browserTest';

test('a person survives a reload and a browser restart', async ({ launch }) => {
  let app = await launch();
  await app.open();
  await app.capture('Ravi', 'Keeps bees');
  await app.page.reload();
  await expect(app.row('Ravi')).toBeVisible();
  await app.page.context().close();
  app = await launch();
  await app.open();
  await expect(app.row('Ravi')).toContainText('Keeps bees');
});

test('the browser is asked not to evict the notebook', async ({ app, page }) => {
  await page.addInitScript('navigator.storage.persist = async () => (window.wasAsked = true)');
  await app.open();
  expect(await page.evaluate('window.wasAsked')).toBe(true);
});

test('a second tab waits for the first, and loses nothing', async ({ app, context }) => {
  await app.open();
  const second = drive(await context.newPage(), app.origin);
  await second.page.goto(`${app.origin}/capture?name=Mei`);
  await expect(second.text('Your notebook is open in another tab.')).toBeVisible();
  await app.capture('Ravi');
  await app.page.close();
  await second.save();
  await expect(second.row('Ravi')).toBeVisible();
  await expect(second.row('Mei')).toBeVisible();
});

test('a database that will not open says so, and opens whole on Retry', async ({ app, page }) => {
  await app.open();
  await app.capture('Ravi');
  await page.evaluate('sessionStorage.isBroken = true');
  await page.addInitScript('if (sessionStorage.isBroken) sqlTap.fail = () => "disk I/O error"');
  await page.reload();
  await expect(app.text(/disk I\/O error.*Nothing in it has been changed/)).toBeVisible();
  await page.evaluate('sessionStorage.clear()');
  await app.tap('Retry');
  await expect(app.row('Ravi')).toBeVisible();
});

test('a database from a newer version is never overwritten', async ({ app, page }) => {
  await app.open();
  await app.sql('PRAGMA user_version = 99');
  await page.reload();
  await app.tap('Retry');
  await expect(app.text(/saved by a newer version/)).toBeVisible();
});

test('a read that fails offers Retry', async ({ app }) => {
  await app.open();
  await app.failSql(/FROM place/);
  await app.tab('Places');
  await expect(app.text('Couldn’t read the notebook')).toBeVisible();
  await app.failSql(null);
  await app.tap('Retry');
  await expect(app.text(/Add the places where/)).toBeVisible();
});

for (const path of [
  '/person?id=gone',
  '/place?id=gone',
  '/gathering',
  '/note?id=gone',
  '/practise?id=gone',
]) {
  test(`${path} shows a way back`, async ({ app }) => {
    await app.open(path);
    await app.tap('Return to the notebook');
    await expect(app.heading('People')).toBeVisible();
  });
}
