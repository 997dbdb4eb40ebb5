import { expect, test } from '../support/browserTest';
import { SMALL_PHONE } from '../support/chromium';
import { meetOverdueFriend } from '../support/errands';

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
  await app.tap('End on this day');
  await expect(app.row('Still at')).toBeHidden();
  await app.tap('Undo');
  await expect(app.row('Still at Wedding?')).toBeVisible();
});

test('ten days on, the sheet asks too, and ending it takes the later people out', async ({ app, page }) => {
  await page.clock.install({ time: new Date('2027-03-10T10:00') });
  await app.open();
  await app.startGathering('DevNorth');
  for (const [name, day] of Object.entries({ Ana: 10, Kai: 12, Barber: 19 })) {
    await page.clock.setSystemTime(new Date(`2027-03-${day}T12:00`));
    await app.capture(name);
  }
  await app.openCapture();
  await app.field('Name').fill('Plumber');
  await expect(app.dialog('Add person')).toContainText('Still at DevNorth?');
  await app.tap('No, end it');
  await expect(page.getByLabel('Last day')).toHaveValue('2027-03-12');
  await expect(page.getByRole('checkbox', { name: /1 person added later.*Barber/ })).toBeChecked();
  await app.tap('End on this day');
  await expect(app.button('Remove DevNorth')).toBeHidden();
  await app.save();
  await expect(app.row('DevNorth')).toContainText(/10 .*to 12 Mar.*2 people/);
});

test('starting a gathering takes in the people added earlier that day with one tap', async ({
  app,
  page,
}) => {
  await app.open();
  for (const name of ['Ana', 'Kai']) await app.capture(name);
  await app.tab('Gatherings');
  await app.tap('Start gathering');
  await app.field('Gathering name').fill('DevNorth');
  await page.getByRole('checkbox', { name: /^Include the 2 people added today/ }).click();
  await app.tap('Start');
  await expect(app.row('DevNorth')).toContainText('2 people');
});

test('a second person at the same place takes three taps, and a chip changes the day', async ({
  app,
  page,
}) => {
  await app.open();
  await app.capture('Ana', '', 'School');
  await page.evaluate('window.taps = 0; addEventListener("pointerdown", () => taps++, true)');
  await app.openCapture();
  await app.tap('Add School');
  await page.keyboard.type('Kai');
  await app.save();
  expect(await page.evaluate('taps')).toBe(3);

  await app.openCapture();
  await app.tap('Day met: Today');
  await app.choose('Yesterday');
  for (const name of ['Lee', 'Mei']) {
    await page.keyboard.type(name);
    await app.tap('Save and add another');
  }
  await expect(app.text('Saved Mei')).toBeVisible();
  const filed = "SELECT placeId NOT NULL, day < date('now', 'localtime') FROM meeting ORDER BY seq";
  expect(await app.sql(filed)).toEqual([
    [1, 0],
    [1, 0],
    [0, 1],
    [0, 1],
  ]);
});

test('all that will be linked is in view at 320 wide', async ({ app, page }) => {
  await page.setViewportSize(SMALL_PHONE);
  await app.open();
  await app.startGathering('Anna and Tom’s wedding', 'St Mary’s Church Hall');
  await app.openCapture();
  for (const name of ['Anna and Tom’s wedding', 'St Mary’s Church Hall']) {
    await expect(app.button(`Remove ${name}`)).toBeInViewport({ ratio: 0.99 });
  }
});

test('Return in the picker takes an exact match, or else adds what was typed', async ({ app }) => {
  await app.open();
  await app.capture('Ana', '', 'Barn');
  await app.capture('Kai', '', 'Bar');
  await app.openCapture();
  await app.tap('Choose place');
  await app.page.keyboard.type('barn\n');
  await expect(app.button('Remove Barn')).toBeVisible();
  expect(await app.sql('SELECT name FROM place ORDER BY name')).toEqual([['Bar'], ['Barn']]);
});

test('a circle friend who is met again gets a visit, by a chip that is on', async ({ app }) => {
  await app.open();
  await meetOverdueFriend(app, 'Ana');
  await app.openCapture();
  await app.field('Name').fill('An');
  await app.row('Met again: Ana').click();
  await expect(app.button('Remove Counts as a visit')).toBeVisible();
  await app.save();
  await app.tab('Circle');
  await expect(app.row('Ana')).toContainText('recent');
});

test('the picker finds as search does, and adds a place without losing the form', async ({ app }) => {
  await app.open('/capture?name=Ravi');
  await app.tap('Choose place');
  await app.field('Find or add a place').fill('Seán’s café');
  await app.tap('Add Seán’s café');
  await expect(app.field('Name')).toHaveValue('Ravi');
  await app.save();
  await app.openCapture();
  await app.field('Name').fill('Mei');
  await app.tap('Choose place');
  await app.field('Find or add a place').fill('sean');
  await app.tap('Seán’s café');
  await app.save();
  await app.tab('Places');
  await expect(app.row('Seán’s café')).toContainText('2 people');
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
  await expect(page.getByRole('checkbox', { name: /Ravi.*Already in/ })).toBeChecked();
  await page.getByRole('checkbox', { name: 'Mei' }).click();
  await app.tap('Add 1 person');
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
  await app.tap('Change where you met');
  for (const name of ['Wedding', 'Gym']) {
    await app.tap(`Remove from ${name}`);
    await expect(app.row(name)).toBeHidden();
  }
  await app.tap('Undo');
  await expect(app.row('Gym')).toBeVisible();
});

test('places and gatherings are renamed and deleted, and their people stay', async ({ app }) => {
  await app.open();
  await app.startGathering('Weding', 'Bran');
  await app.capture('Ravi');
  await app.row('Weding').click();
  await app.tap('Edit');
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
