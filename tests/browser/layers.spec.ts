import { expect, STAND_INS, test } from '../support/browserTest';
import { SMALL_PHONE } from '../support/chromium';
import { eraseAll, meet } from '../support/errands';

test.use(STAND_INS);

const LONG_NAME = 'Wolfeschlegelsteinhausenbergerdorffwelchevoraltern';
const tapReminder = (page, personId) =>
  page.evaluate((id) => standIns.notifications.tap({ personId: id }), personId);

async function useLargeTextOnSmallPhone(app) {
  await app.page.setViewportSize(SMALL_PHONE);
  await app.setTextSize(200);
}

test('Escape closes the top layer only, and gives the focus back to its field', async ({ app, page }) => {
  await app.open();
  await app.openCapture();
  await app.field('One detail').fill('Keeps bees');
  await app.tap('Choose place');
  await expect(app.field('Find or add a place')).toBeFocused();
  await expect(page.getByRole('dialog')).toHaveCount(1);
  await page.keyboard.press('Escape');
  await expect(app.field('One detail')).toBeFocused();
  await expect(app.field('One detail')).toHaveValue('Keeps bees');
  await page.keyboard.press('Escape');
  await expect(app.button('Add person')).toBeFocused();
});

test('Tab and screen readers stay in a question over a sheet, and Discard frees the page', async ({
  app,
  page,
}) => {
  await app.open('/gatherings');
  await app.tap('Start gathering');
  await app.field('Gathering name').fill('Wedding');
  await page.keyboard.press('Escape');
  await expect(page.getByRole('button')).toHaveText(['Keep editing', 'Discard']);
  for (const [key, name] of [
    ['Tab', 'Keep editing'],
    ['Tab', 'Discard'],
    ['Tab', 'Keep editing'],
    ['Shift+Tab', 'Discard'],
  ]) {
    await page.keyboard.press(key);
    await expect(app.button(name)).toBeFocused();
  }
  await page.keyboard.press('Escape');
  await expect(app.field('Gathering name')).toBeFocused();
  await app.tap('Close');
  await app.tap('Discard');
  await app.tab('Places');
  await expect(app.heading('Places')).toBeVisible();
});

test('typing in the middle of a sheet’s field keeps the cursor there', async ({ app, page }) => {
  await app.open('/capture');
  await app.tap('Choose place');
  await page.keyboard.type('Cling gym');
  for (let step = 0; step < 6; step++) await page.keyboard.press('ArrowLeft');
  await page.keyboard.type('mbi');
  await expect(app.field('Find or add a place')).toHaveValue('Climbing gym');
});

test('a reminder shows its page over an open sheet, whose edits wait', async ({ app, page }) => {
  await app.open();
  await app.capture('Kai');
  await meet(app, 'Ana');
  const [[kai]] = await app.sql("SELECT id FROM person WHERE name = 'Kai'");
  await app.tap('Edit');
  await app.field('Phone').fill('0123');
  await app.tap('Close');
  for (const [personId, heading] of [
    [kai, 'Kai'],
    [null, 'Circle'],
  ]) {
    await tapReminder(page, personId);
    await expect(app.heading(heading)).toBeVisible();
    await expect(page.getByRole('dialog')).toHaveCount(0);
    await page.goBack();
    await expect(app.dialog('Discard your changes?')).toBeVisible();
  }
  await app.tap('Keep editing');
  await expect(app.field('Phone')).toHaveValue('0123');
});

test('a reminder shows its page over capture and its place picker', async ({ app, page }) => {
  await app.open();
  await app.capture('Kai');
  const [[kai]] = await app.sql('SELECT id FROM person');
  await app.openCapture();
  await app.field('Name').fill('Mei');
  await app.tap('Choose place');
  await app.field('Find or add a place').fill('Gy');
  await tapReminder(page, kai);
  await app.tap('Back');
  await expect(app.field('Find or add a place')).toHaveValue('Gy');
  await app.tap('Close');
  await expect(app.field('Name')).toHaveValue('Mei');
});

test.describe('Undo', () => {
  test('outlasts other news, and goes with Delete all', async ({ app }) => {
    await app.open();
    await meet(app, 'Ana');
    await app.tap('Save to contacts');
    await expect(app.text('Added Ana to your contacts')).toBeVisible();
    await expect(app.button('Undo')).toBeVisible();
    await app.tap('Back');
    await app.capture('Kai');
    await app.tap('Settings');
    await expect(app.button('Undo')).toBeVisible();
    await eraseAll(app);
    expect(await app.button('Undo').count()).toBe(0);
  });

  test('does not follow into the memory game', async ({ app }) => {
    await app.open();
    await app.startGathering('Wedding');
    for (const name of ['Ravi', 'Mei', 'Kai', 'Ana']) await app.capture(name);
    await app.row('Wedding').click();
    await app.tap('End gathering');
    await expect(app.button('Undo')).toBeVisible();
    await app.dialog('Wedding has ended').getByRole('button', { name: 'Practise names' }).click();
    await expect(app.text('Who is this?')).toBeVisible();
    expect(await app.button('Undo').count()).toBe(0);
  });

  test('says so when it fails', async ({ app }) => {
    await app.open();
    await app.capture('Ana');
    await app.failSql(/^DELETE/);
    await app.tap('Undo');
    await expect(app.page.getByRole('alert')).toHaveText(/^Couldn’t undo/);
  });

  test('is on screen with a long name in large text, also beside a sheet', async ({ app, page }) => {
    await useLargeTextOnSmallPhone(app);
    await app.open('/gatherings');
    await app.capture(LONG_NAME);
    await expect(app.button('Undo')).toBeInViewport({ ratio: 1 });
    await app.button('Start gathering').press('Enter');
    await expect(app.dialog('New gathering').getByRole('button', { name: 'Undo' })).toBeVisible();
    await page.getByRole('status').click({ force: true });
    for (const name of ['Undo', 'Close', 'Start']) {
      await expect(app.button(name)).toBeInViewport({ ratio: 1 });
      await app.button(name).click({ trial: true });
    }
  });
});

test('a sheet’s news is whole in large text on a small phone', async ({ app, page }) => {
  await useLargeTextOnSmallPhone(app);
  await app.open('/capture');
  await app.field('Name').fill(LONG_NAME);
  await app.tap('Save and add another');
  const news = app.dialog('Add person').getByRole('status').filter({ hasText: LONG_NAME });
  await expect(news).toBeInViewport({ ratio: 1 });
  expect(await news.evaluate((line) => line.scrollHeight - line.clientHeight)).toBe(0);
  await expect(app.button('Save')).toBeInViewport({ ratio: 1 });
});
