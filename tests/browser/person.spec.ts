import { expect, test } from '../support/browserTest';
import { TABLET } from '../support/chromium';
import {
  chooseMonth,
  choosePhoto,
  edit,
  giveFile,
  logConnect,
  meet,
  picture,
  storedPhotos,
} from '../support/errands';

const confirmDeletion = (app) =>
  app
    .dialog(/^Delete /)
    .getByRole('button', { name: 'Delete', exact: true })
    .click();

for (const [adder, field] of [
  ['Add detail', 'Detail'],
  ['Add gift idea', 'Gift idea'],
  ['Add common ground', 'Something you share'],
]) {
  test(`"${adder}" adds, edits, deletes and undoes, and markup stays text`, async ({ app }) => {
    const text = "<b>100%</b> '); --";
    await app.open();
    await meet(app, 'Ana');
    await app.tap(adder);
    await app.field(field).fill('Honey');
    await app.save();
    await app.row('Honey').click();
    await app.field(field).fill(text);
    await app.save();

    await app.tap('Search');
    await app.field('Search everything').fill(text);
    await expect(app.row('Ana')).toContainText(text);
    await app.tap('Back');
    await app.row(text).click();
    await app.tap('Delete');
    await expect(app.row(text)).toBeHidden();
    await app.tap('Undo');
    await expect(app.row(text)).toBeVisible();
  });
}

test('a gift idea is ticked off, and a mistaken connect is edited, deleted and brought back', async ({
  app,
  page,
}) => {
  await app.open();
  await meet(app, 'Ana');
  await app.tap('Add gift idea');
  await page.keyboard.type('Honey\n');
  await page.getByRole('checkbox', { name: 'Done: Honey' }).click();
  await expect(page.getByRole('checkbox', { name: 'Done: Honey' })).toBeChecked();
  await logConnect(app, 'Call', 0, 'New job');
  await app.row('New job').click();
  await app.choose('Video');
  await app.field('What stuck').fill('New flat');
  await app.save();
  await expect(app.row('New flat')).toContainText('Video');
  await app.row('New flat').click();
  await app.tap('Delete');
  await expect(app.text(/New flat/)).toHaveCount(0);
  expect(await app.sql('SELECT lastConnectAt FROM person')).toEqual([[null]]);
  await app.tap('Undo');
  await expect(app.text('“New flat”')).toBeVisible();
});

test('impossible dates and rhythms get a message', async ({ app, page }) => {
  await app.open();
  await meet(app, 'Ana');
  await app.tap('Edit');
  await app.field('Day').fill('30');
  await chooseMonth(app, 'Feb');
  await page.getByRole('checkbox', { name: 'In my circle' }).click();
  await app.choose('Custom');
  await app.field('Days between connects').fill('2');
  await app.tap('Save');
  await expect(app.field('Day')).toHaveAccessibleDescription('February has days 1 to 29.');
  await expect(app.field('Days between connects')).toHaveAccessibleDescription(/from 3 to 730/);
  await app.field('Day').fill('29');
  await app.field('Days between connects').fill('45');
  await app.field('Something you share').fill('Bees');
  await app.save();
  await expect(app.text(/^Birthday 29 February/)).toBeVisible();
  await expect(app.text(/^Keeping up every 45 days/)).toBeVisible();
  await expect(app.button('Bees')).toBeVisible();

  await app.tap('Log connect');
  await page.getByLabel('Date', { exact: true }).fill('2999-01-01');
  await app.tap('Save');
  await expect(app.text('Choose today or an earlier day.')).toBeVisible();
});

test('a photo is shrunk, kept, replaced, and deleted with its person', async ({ app, page }) => {
  await app.open();
  await meet(app, 'Ana');
  await edit(app, () => choosePhoto(app, picture(1000, 2000)));
  await page.reload();
  const photo = page.locator('img').last();
  await expect(photo).toHaveJSProperty('naturalHeight', 1024);
  await expect(photo).toHaveJSProperty('naturalWidth', 512);

  await edit(app, async () => {
    await giveFile(app, app.button('Choose photo'), Buffer.from('no picture'), 'photo.png', 'image/png');
    await expect(app.text(/couldn’t be read as a photo/)).toBeVisible();
    await choosePhoto(app, picture(60, 40));
    await expect(photo).toHaveJSProperty('naturalWidth', 60);
  });
  expect(await storedPhotos(page)).toEqual((await app.sql('SELECT photoUri FROM person')).flat());

  await app.tap('Delete person');
  await confirmDeletion(app);
  await expect(app.text('Add the first person you want to remember.')).toBeVisible();
  await expect.poll(() => storedPhotos(page)).toEqual([]);
});

test('a tablet shows list and detail together, and rotating keeps the selection and typed text', async ({
  app,
  page,
}) => {
  await page.setViewportSize(TABLET);
  await app.open();
  await app.startGathering('Wedding', 'Barn');
  await app.tab('People');
  await meet(app, 'Ana');
  await app.tap('Add to circle');
  for (const [tab, name] of [
    ['Gatherings', 'Wedding'],
    ['Places', 'Barn'],
    ['Circle', 'Ana'],
  ]) {
    await app.tab(tab);
    await app.row(name).click();
    await expect(app.heading(name)).toBeVisible();
    await expect(app.heading(tab)).toBeVisible();
  }
  await app.tap('Add detail');
  await page.keyboard.type('Half a tho');
  for (const viewport of [{ width: 500, height: 1024 }, TABLET]) {
    await page.setViewportSize(viewport);
    // The page under a sheet is hidden from screen readers.
    const list = page.getByRole('heading', { name: 'Circle', exact: true, includeHidden: true });
    await expect(list).toBeVisible({ visible: viewport === TABLET });
    await expect(app.field('Detail')).toHaveValue('Half a tho');
  }
});

test('Edit does not undo a write that lands just after it opens', async ({ app, page }) => {
  await app.open();
  await meet(app, 'Ana');
  await page.evaluate(() => {
    const buttons = [...document.querySelectorAll('[role=button]')];
    buttons.find(({ textContent }) => textContent.endsWith('Add to circle')).click();
    buttons.find(({ ariaLabel }) => ariaLabel === 'Edit').click();
  });
  await app.field('Phone').fill('0123');
  await expect(page.getByRole('checkbox', { name: 'In my circle' })).toBeChecked();
  await app.save();
  expect(await app.sql('SELECT inCircle, phone FROM person')).toEqual([[1, '0123']]);
});

test('"check the marked field" goes with the last marked field', async ({ app, page }) => {
  await app.open();
  await meet(app, 'Ana');
  await app.tap('Edit');
  const circle = page.getByRole('checkbox', { name: 'In my circle' });
  const reminder = app.text(/check the marked field/);
  await circle.click();
  await app.choose('Custom');
  await app.field('Days between connects').fill('2');
  await app.tap('Save');
  await expect(reminder).toBeVisible();
  await circle.click();
  await expect(reminder).toBeHidden();

  await chooseMonth(app, 'Feb');
  await app.field('Day').fill('29');
  await app.field('Year').fill('2023');
  await expect(app.field('Year')).toHaveAccessibleDescription('February 2023 has days 1 to 28.');
  await app.field('Day').fill('28');
  await expect(reminder).toBeHidden();
});

test('Edit refuses a new phone field with no number in it', async ({ app }) => {
  await app.open();
  await meet(app, 'Ana');
  await app.tap('Edit');
  await app.field('Phone').fill('ask at flat 2');
  await app.tap('Save');
  await expect(app.field('Phone')).toHaveAccessibleDescription(/^No phone number can be read/);
});

test('a tag is suggested while typing, and respelling it shows', async ({ app, page }) => {
  await app.open();
  await meet(app, 'Ana');
  await app.tap('Add common ground');
  await page.keyboard.type('café jazz\n');
  await app.tap('Back');
  await meet(app, 'Kai');
  await app.tap('Edit');
  await app.field('Something you share').fill('CAFE');
  await app.tap('Add café jazz');
  await app.save();
  await app.tap('café jazz');
  await app.field('Something you share').fill('Café Jazz');
  await app.save();
  await expect(app.button('Café Jazz')).toBeVisible();
  await app.tap('Back');
  await meet(app, 'Mei');
  await app.tap('Add common ground');
  await app.field('Something you share').fill('x');
  await expect(app.button('Add Café Jazz')).toBeHidden();
  await app.field('Something you share').fill('ja');
  await app.tap('Add Café Jazz');
  await expect(app.button('Café Jazz')).toBeVisible();
});
