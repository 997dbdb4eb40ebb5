import { PNG } from 'pngjs';
import { expect, test } from '../support/browserTest';
import { restoreZip } from '../support/errands';
import { filesOf, generateNotebook, zipOf } from '../support/generated';
import { openLivedIn } from '../support/openLivedIn';

const headings = (page) => page.getByRole('heading', { level: 2 });
const discOf = (row) => row.locator('[aria-hidden=true]').first();

test('People stand newest first under when and where, with one way into search', async ({ app, page }) => {
  await openLivedIn(app);
  await expect(headings(page).first()).toHaveText('Today');
  expect((await headings(page).allTextContents()).slice(0, 5)).toEqual([
    'Today',
    'Northside Climbing · Today',
    'Yesterday',
    'Little Fern · Yesterday',
    'Spring wedding · 7 March',
  ]);
  await expect(app.field('Search everything')).toBeVisible();
  await expect(app.button('Search')).toBeHidden();
});

test('two Sams differ in colour, and each keeps theirs from list to list', async ({ app }) => {
  await openLivedIn(app, '/', ({ persons }) => persons.forEach((person) => (person.photoUri = null)));
  const colours = () =>
    app
      .row('Sam')
      .evaluateAll((rows) => rows.map((row) => row.querySelector('[aria-hidden]').style.backgroundColor));
  await app.field('Search everything').fill('Sam');
  await expect(app.row('Sam')).toHaveCount(2);
  const both = await colours();
  expect(new Set(both).size).toBe(2);
  await app.open('/place?id=gym');
  await expect(discOf(app.row('Sam'))).toBeVisible();
  expect(both).toContain((await colours())[0]);
});

test('a gathering shows faces in its row, then its place, dates and eight people by day', async ({
  app,
  page,
}) => {
  await openLivedIn(app, '/gatherings');
  await expect(app.row('Spring wedding').getByTestId('faces').locator('img')).toHaveCount(5);
  await app.row('Spring wedding').click();
  await expect(app.text('6 to 7 March')).toBeVisible();
  await expect(headings(page)).toHaveText(['16 people', 'Sunday 7 March', 'Saturday 6 March']);
  for (const detail of [
    'sourdough',
    'Ninety',
    'Architect',
    'Fiddle',
    'swimmer',
    'brunch',
    'flatmate',
    'piano',
  ]) {
    await expect(app.text(new RegExp(detail))).toBeInViewport({ ratio: 1 });
  }
  await expect(app.button('Delete gathering')).not.toBeInViewport();
  await expect(app.button('New person')).toHaveCSS('background-image', /linear-gradient/);
  await expect(app.button('Practise names')).toHaveCSS('background-image', 'none');
  await app.tap('The Old Barn');
  await expect(app.heading('The Old Barn')).toBeVisible();
});

test('a place shows when you were there and its regulars first, and can be deleted', async ({
  app,
  page,
}) => {
  await openLivedIn(app, '/place?id=gym');
  await expect(app.text('Last here today')).toBeVisible();
  await expect(headings(page)).toHaveText(['7 people', 'Regulars', 'Met once']);
  await expect(page.getByRole('button', { name: /Met here on/ })).toHaveText([/Sam.*6 days/, /Noor.*3 days/]);
  await app.tap('Delete place');
  await app.tap('Delete');
  await expect(app.row('Lucia Ferrari')).toBeVisible();
  await expect(app.heading('Northside Climbing · Today')).toBeHidden();
});

test('rows fade out before the dock, and a tap on the open tab goes to the top', async ({ app, page }) => {
  await openLivedIn(app);
  const { y } = await page.getByRole('tablist').boundingBox();
  const foot = async () =>
    PNG.sync.read(await page.screenshot({ clip: { x: 0, y, width: 390, height: 844 - y } })).data;
  const before = await foot();
  await page.mouse.move(200, 400);
  await page.mouse.wheel(0, 333);
  await expect(app.heading('People')).not.toBeInViewport();
  const after = await foot();
  expect(after.filter((value, index) => Math.abs(value - before[index]) > 3)).toHaveLength(0);

  await app.tab('Circle');
  await app.tab('People');
  await app.tab('People');
  await expect(app.heading('People')).toBeInViewport();
});

test('at the end of a long list no one is missing, and a save reads little and shows its row', async ({
  app,
  page,
}) => {
  test.slow();
  const notebook = generateNotebook(350, 5);
  await app.open('/settings');
  await restoreZip(app, zipOf(filesOf(notebook)));
  await app.open();
  const seen = new Set();
  const countUnseen = async () => {
    // Never past the last row that is drawn, so that a slow machine skips none.
    const drawn = await page.locator('[role=button]').evaluateAll((buttons) => {
      const rows = buttons.filter(({ innerText }) => innerText.split('\n').length > 2);
      rows.at(-1)?.scrollIntoView({ block: 'center' });
      return rows.map(({ innerText }) => innerText.split('\n')[1]);
    });
    for (const name of drawn) seen.add(name);
    return notebook.persons.filter(({ name }) => !seen.has(name)).length;
  };
  await expect.poll(countUnseen, { intervals: [60], timeout: 60_000 }).toBe(0);

  await app.openCapture();
  await app.field('Name').fill('Zed');
  await page.evaluate(() => {
    window.reads = 0;
    window.sqlTap.fail = (sql) => void (window.reads += Number(sql.includes('AS venue')));
  });
  await app.save();
  await expect(app.row('Zed')).toBeInViewport();
  await app.settle();
  expect([1, 2, 3]).toContain(await page.evaluate('reads'));
});

test('Log from the circle says whose connect it is', async ({ app }) => {
  await openLivedIn(app, '/circle');
  await app.row('Log').first().click();
  await expect(app.dialog('Log connect')).toContainText('With Tom Lindqvist');
});
