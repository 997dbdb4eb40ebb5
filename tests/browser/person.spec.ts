import { expect, test } from '../support/browserTest';
import { TABLET } from '../support/chromium';
import { choosePhoto, edit, giveFile, logConnect, meet, picture, storedPhotos } from '../support/errands';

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
  test(`"${adder}" adds, edits and deletes, and markup stays text`, async ({ app }) => {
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
  });
}

test('a gift idea is ticked off, and a mistaken connect deleted', async ({ app, page }) => {
  await app.open();
  await meet(app, 'Ana');
  await app.tap('Add gift idea');
  await page.keyboard.type('Honey\n');
  await page.getByRole('checkbox', { name: 'Done: Honey' }).click();
  await expect(page.getByRole('checkbox', { name: 'Done: Honey' })).toBeChecked();
  await logConnect(app, 'Call', 0, 'New job');
  await app.row('Delete Call on').click();
  await confirmDeletion(app);
  await expect(app.text('New job')).toBeHidden();
  expect(await app.sql('SELECT lastConnectAt FROM person')).toEqual([[null]]);
});

test('impossible dates and rhythms get a message', async ({ app, page }) => {
  await app.open();
  await meet(app, 'Ana');
  await app.tap('Edit');
  await app.field('Day').fill('30');
  await app.choose('Feb');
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
  await expect(app.text('Keeping up every 45 days')).toBeVisible();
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

test('a note saves on backgrounding and on leaving; a blank one leaves nothing', async ({ app, page }) => {
  await page.clock.install();
  await app.open();
  await meet(app, 'Ana');
  await app.tap('Add note');
  await app.tap('Back');
  await app.tap('Add note');
  await expect(app.field('Note')).toBeFocused();
  await page.clock.pauseAt(Date.now() + 60_000);
  await page.keyboard.type('Long talk');
  await app.setHidden(true);
  await expect.poll(() => app.sql('SELECT body FROM note')).toEqual([['Long talk']]);
  await app.setHidden(false);
  await page.keyboard.type(' about bees');
  await app.tap('Back');
  await expect.poll(() => app.sql('SELECT body FROM note')).toEqual([['Long talk about bees']]);

  await page.clock.resume();
  await app.row('Long talk about bees').click();
  await app.tap('Delete note');
  await confirmDeletion(app);
  await expect.poll(() => app.sql('SELECT body FROM note')).toEqual([]);
});

test('a note that cannot be saved says so and keeps its text, even after leaving', async ({ app }) => {
  await app.open();
  await meet(app, 'Ana');
  await app.tap('Add note');
  await app.field('Note').fill('a'.repeat(20_001));
  await expect(app.text(/up to 20,000 characters/)).toBeVisible();
  await app.failSql(/INSERT INTO note /);
  await app.field('Note').fill('Precious');
  await expect(app.text(/Couldn’t save/)).toBeVisible();
  await app.tap('Back');
  await expect(app.heading('Your note isn’t saved')).toBeVisible();
  await app.failSql(null);
  await app.tap('Back to the note');
  await expect(app.field('Note')).toHaveValue('Precious');
  await expect.poll(() => app.sql('SELECT body FROM note')).toEqual([['Precious']]);
});

test('search finds someone by their detail, and offers to add a name it does not find', async ({ app }) => {
  await app.open();
  await app.capture('Ravi', 'A beekeeper');
  await app.capture('Mei');
  await app.field('Search everything').fill('beekeeper');
  await expect(app.row('Mei')).toBeHidden();
  await expect(app.row('Ravi')).toBeVisible();
  await app.field('Search everything').fill('Noor');
  await app.tap('Add Noor');
  await app.save();
  await expect(app.row('Noor')).toBeVisible();
});

test('with two people the name is typed, and with one there is no game', async ({ app, page }) => {
  await app.open();
  await app.startGathering('Dinner');
  await app.capture('Seán', 'Fiddler');
  await app.row('Dinner').click();
  await app.tap('Practise names');
  await expect(app.text('Meet one more person to practise.')).toBeVisible();
  await app.tap('Back');
  await app.tap('New person');
  await app.field('Name').fill('Sean');
  await app.save();
  await app.tap('Practise names');
  for (let round = 0; round < 2; round++) {
    await expect(app.field('Their name')).toBeFocused();
    await page.keyboard.type('SEAN\n');
    await expect(app.text(/^Yes, that’s/)).toBeVisible();
    await app.tap('Next');
  }
  await expect(app.text('You met 2 people')).toBeVisible();
});

test('a status changes at midnight without a restart', async ({ app, page }) => {
  await page.clock.install({ time: new Date('2027-03-10T23:30:00') });
  await app.open();
  await meet(app, 'Ana');
  await app.tap('Add to circle');
  await logConnect(app, 'Visit', 29);
  await app.tap('Back');
  await app.tab('Circle');
  await expect(app.row('Ana')).toContainText('coming up');
  await page.clock.fastForward(31 * 60_000);
  await expect(app.row('Ana')).toContainText('due');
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
  for (const viewport of [{ width: 744, height: 1024 }, TABLET]) {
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

test('a note that is open twice shows the newer text on both pages', async ({ app }) => {
  await app.open();
  await meet(app, 'Ana');
  await app.tap('Add note');
  await app.field('Note').fill('Bees');
  await app.tap('Search');
  await app.field('Search everything').fill('bees');
  await app.row('Bees').click();
  await app.field('Note').fill('Bees and honey');
  await app.tap('Back');
  await expect(app.heading('Search')).toBeVisible();
  await app.tap('Back');
  await expect(app.field('Note')).toHaveValue('Bees and honey');
});
