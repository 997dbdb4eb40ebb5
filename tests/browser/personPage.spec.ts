import { expect, test } from '../support/browserTest';
import { CROWDED, crowdedNotebook } from '../support/crowded';
import { edit, giveFile, meet, picture, restoreZip } from '../support/errands';
import { livedInNotebook, livedInZip } from '../support/livedIn';

async function openIn(app, notebook, personId) {
  await app.open('/settings');
  await restoreZip(app, livedInZip(notebook));
  await app.open(`/person?id=${personId}`);
}

test('a new person’s page has the detail and the occasion, and no empty heading', async ({ app, page }) => {
  await page.clock.install({ time: new Date('2027-03-06T15:00:00') });
  await app.open();
  await app.startGathering('Spring wedding', 'The Old Barn');
  await app.tab('People');
  await meet(app, 'Ravi', 'Keeps bees');
  await expect(app.button('Keeps bees')).toBeInViewport();
  await expect(app.text('Met at Spring wedding · The Old Barn · 6 March')).toBeInViewport();
  await expect(page.getByRole('heading', { level: 2 })).toHaveText(['Where you met']);
});

test('one tap adds a photo, and another shows it whole', async ({ app, page }) => {
  await app.open();
  await meet(app, 'Ana');
  await giveFile(app, app.button('Add photo'), picture(300, 400), 'photo.png', 'image/png');
  await app.tap('Photo of Ana');
  await expect(app.dialog('Photo of Ana').locator('img')).toHaveJSProperty('naturalHeight', 400);
  await page.keyboard.press('Escape');
  await expect(app.dialog('Photo of Ana')).toBeHidden();
});

test('meetings, connects and notes are one timeline, and Edit is seen whole', async ({ app, page }) => {
  await page.clock.install({ time: new Date('2027-06-20T15:00:00') });
  await openIn(app, livedInNotebook('2027-06-20'), 'person-0');
  await expect(page.getByRole('button', { name: /(Visit|Call|Video|Note|Barn) · / })).toContainText([
    'Visit · 15 June',
    'Met at Spring wedding',
    'Call · 16 May',
    'Video · 16 April',
    'Note · 1 April',
  ]);
  await app.tap('Edit');
  for (const control of [app.button('Choose photo'), app.button('Choose place'), app.button('Save')]) {
    await expect(control).toBeInViewport({ ratio: 1 });
  }
});

test('someone with 2,000 of everything has a short page, whole lists, and loses nothing in Edit', async ({
  app,
  page,
}) => {
  test.slow();
  const countRows = () => page.getByRole('button').count();
  await openIn(app, crowdedNotebook(2000), CROWDED);
  expect(await countRows()).toBeLessThan(90);

  await app.tap('Add detail');
  await page.keyboard.type('The newest\n');
  await expect(app.button('The newest')).toBeVisible();
  await edit(app, async () => {
    await app.field('Name').fill('Thomas');
    expect(await countRows()).toBeLessThan(40);
  });
  const kept =
    'SELECT (SELECT count(*) FROM personTag WHERE personId = ?1), count(*) FROM personPlace WHERE personId = ?1';
  expect(await app.sql(kept, [CROWDED])).toEqual([[2000, 2000]]);

  await app.tap('See all: Details');
  await app.button('Detail 1999').hover();
  await expect(async () => {
    await page.mouse.wheel(0, 400);
    await expect(app.button('Detail 1900')).toBeAttached({ timeout: 200 });
  }).toPass({ intervals: [0] });
  expect(await countRows()).toBeLessThan(90);
});
