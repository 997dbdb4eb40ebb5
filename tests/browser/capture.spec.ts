import { expect, test } from '../support/browserTest';
import { SMALL_PHONE, TABLET } from '../support/chromium';

const people = async (app) => (await app.sql('SELECT name FROM person ORDER BY seq')).flat();

test('two taps file and link a person, and one more tap each further person', async ({ app, page }) => {
  await app.open();
  await app.startGathering('Spring wedding', 'Barn');
  await page.evaluate('window.taps = 0; addEventListener("pointerdown", () => taps++, true)');

  await app.openCapture();
  await page.keyboard.type('Ravi\nKeeps bees');
  await app.save();
  expect(await page.evaluate('taps')).toBe(2);

  await app.openCapture();
  for (const name of ['Mei Lin', 'Omar', 'Ingrid']) {
    await page.keyboard.type(name);
    await app.tap('Save and add another');
  }
  await expect(app.text('Saved Ingrid')).toBeVisible();
  expect(await page.evaluate('taps')).toBe(2 + 1 + 3);
  expect(await people(app)).toEqual(['Ravi', 'Mei Lin', 'Omar', 'Ingrid']);
  expect(await app.sql('SELECT count(*) FROM gatheringPerson JOIN personPlace USING (personId)')).toEqual([
    [4],
  ]);

  await app.save();
  await expect(app.row('Spring wedding')).toContainText('4 people');
});

test('the keyboard alone captures a person, and the focus stays in the sheet', async ({ app, page }) => {
  await app.open('/circle');
  await app.button('Add person').press('Enter');
  await expect(app.field('Name')).toBeFocused();
  for (let presses = 0; presses < 9; presses++) {
    await page.keyboard.press('Tab');
    await expect(app.dialog('Add person').locator(':focus')).toHaveCount(1);
  }
  await app.field('Name').focus();
  await page.keyboard.type('Ravi\nKeeps bees\n');
  await expect(app.heading('Circle')).toBeVisible();
  expect(await app.sql('SELECT text FROM detail')).toEqual([['Keeps bees']]);

  await app.openCapture();
  await page.keyboard.press('Escape');
  await expect(app.field('Name')).toBeHidden();
});

test('an empty or over-long field gets a message and keeps its text', async ({ app }) => {
  await app.open('/capture');
  await app.field('One detail').fill('Keeps bees');
  await app.tap('Save');
  await expect(app.field('Name')).toHaveAccessibleDescription('Enter a name.');
  await expect(app.field('Name')).toBeFocused();

  await app.field('Name').fill('R'.repeat(101));
  await app.field('One detail').fill('b'.repeat(501));
  await app.tap('Save and add another');
  await expect(app.field('Name')).toHaveAccessibleDescription(/up to 100 characters/);
  await expect(app.field('One detail')).toHaveAccessibleDescription(/up to 500 characters/);
  await expect(app.field('One detail')).toHaveValue('b'.repeat(501));
  expect(await people(app)).toEqual([]);
});

test('two quick taps save once, and the second presses nothing behind the sheet', async ({ app, page }) => {
  await app.open('/capture?name=Ravi');
  await app.button('Save and add another').dblclick();
  await expect(app.text('Saved Ravi')).toBeVisible();
  await expect(page.getByRole('alert')).toHaveCount(0);
  await app.field('Name').fill('Mei');
  await app.button('Save').dblclick({ delay: 60 });
  await expect(app.row('Mei')).toBeVisible();
  expect(await people(app)).toEqual(['Ravi', 'Mei']);
});

for (const button of ['Save', 'Save and add another']) {
  test(`a failure at each statement of "${button}" keeps the database and the text`, async ({
    app,
    page,
  }) => {
    await app.open();
    await app.startGathering('Wedding', 'Barn');
    await app.open('/capture?name=Ravi&detail=Keeps+bees');
    await app.settle();
    const before = await app.dump();

    let failures = 0;
    for (; ; failures++) {
      await page.evaluate((statement) => {
        let seen = -1;
        window.sqlTap.fail = (sql) => {
          const isChosen = (seen >= 0 || sql.startsWith('BEGIN')) && ++seen === statement;
          if (sql === 'COMMIT') window.sqlTap.fail = null;
          return isChosen && 'I/O error';
        };
      }, failures);
      await app.tap(button);
      // The last failure's message stays until this try has its own outcome.
      await app.settle();
      await expect(app.text(/Couldn’t save|Saved Ravi/)).toBeVisible();
      if (await app.text('Saved Ravi').isVisible()) break;
      await expect(app.field('Name')).toHaveValue('Ravi');
      await expect(app.field('One detail')).toHaveValue('Keeps bees');
      expect(await app.dump()).toEqual(before);
    }
    expect(failures).toBeGreaterThan(7);
    expect(await people(app)).toEqual(['Ravi']);
  });
}

test('a save that fails while the next name is typed loses neither', async ({ app, page }) => {
  await app.open('/capture?name=Ravi');
  await page.clock.install();
  await app.settle();
  await page.clock.pauseAt(Date.now() + 5_000);
  await app.failSql(/INSERT INTO person /, 'database or disk is full');
  await app.tap('Save and add another');
  await page.keyboard.type('Mei');
  await page.clock.resume();
  await expect(app.text(/Couldn’t save Ravi: this device is out of space/)).toBeVisible();
  await expect(app.field('Name')).toHaveValue('Mei');
  await app.tap('Draft: Ravi');
  await expect(app.field('Name')).toHaveValue('Ravi');
  await expect(app.button('Draft: Mei')).toBeVisible();
});

test('a draft survives a swipe, a phone call and a restart, until it is discarded', async ({ launch }) => {
  let app = await launch();
  await app.open();
  await app.openCapture();
  await app.page.keyboard.type('Ravi\nKeeps be');
  await app.pickPlace('Gym');
  await app.setHidden(true);
  await app.setHidden(false);
  await app.heading('Add person').hover();
  await app.page.mouse.down();
  await app.page.mouse.move(100, 840, { steps: 8 });
  await app.page.mouse.up();
  await expect(app.field('Name')).toBeHidden();
  await app.page.context().close();

  app = await launch();
  await app.open();
  await app.openCapture();
  await expect(app.field('Name')).toHaveValue('Ravi');
  await expect(app.field('One detail')).toHaveValue('Keeps be');
  await expect(app.button('Remove Gym')).toBeVisible();
  await app.tap('Discard');
  await app.tap('Close');
  await app.openCapture();
  await expect(app.field('Name')).toHaveValue('');
});

test('a link fills the sheet without saving, and the older draft returns afterwards', async ({ app }) => {
  await app.open('/capture');
  await app.field('Name').fill('Mei');
  await app.settle();
  await app.open(`/capture?text=${encodeURIComponent('Ravi keeps 100% of <b>bees</b> & %41')}`);
  await expect(app.field('Name')).toHaveValue('Ravi');
  await expect(app.field('One detail')).toHaveValue('Keeps 100% of <b>bees</b> & %41');
  expect(await people(app)).toEqual([]);
  await app.save();
  await expect(app.heading('People')).toBeVisible();
  await app.openCapture();
  await expect(app.field('Name')).toHaveValue('Mei');
});

test('an over-long link is kept with a message, and one past 10,000 characters is refused', async ({
  app,
}) => {
  await app.open(`/capture?detail=${'a'.repeat(10_001)}`);
  await expect(app.text(/more than 10,000 characters/)).toBeVisible();
  await expect(app.field('One detail')).toHaveValue('');
  await app.open(`/capture?name=${'a'.repeat(150)}`);
  await expect(app.field('Name')).toHaveValue('a'.repeat(150));
  await expect(app.field('Name')).toHaveAccessibleDescription(/This has 150/);
});

test('Undo reverses a save and gives the words back, after the sheet or inside it', async ({ app }) => {
  await app.open();
  await app.capture('Ravi', 'Keeps bees', 'Gym');
  await app.tap('Undo');
  await expect(app.field('One detail')).toHaveValue('Keeps bees');
  await expect(app.button('Remove Gym')).toBeVisible();
  expect(await people(app)).toEqual([]);

  await app.tap('Save and add another');
  await app.field('Name').fill('Mei');
  await app.tap('Undo');
  await expect(app.field('Name')).toHaveValue('Ravi');
  await expect(app.button('Draft: Mei')).toBeVisible();
  expect(await people(app)).toEqual([]);
});

test('Met before? moves no button; tapping it is a repeat meeting, ignoring it a second Sam', async ({
  app,
}) => {
  await app.open();
  await app.capture('Sam', 'Plays the cello', 'Choir');
  await app.startGathering('Wedding');
  await app.openCapture();
  await app.page.waitForTimeout(500);
  const positions = () => Promise.all([app.button('Save').boundingBox(), app.field('Name').boundingBox()]);
  const before = await positions();
  await app.field('Name').fill('sa');
  await expect(app.row('Met again: Sam')).toContainText(/Choir.*Plays the cello/);
  expect(await positions()).toEqual(before);

  await app.row('Met again: Sam').click();
  await app.page.keyboard.type('Moved to Leeds');
  await app.save();
  expect(await app.sql('SELECT count(*) FROM detail JOIN gatheringPerson USING (personId)')).toEqual([[2]]);
  expect(await people(app)).toEqual(['Sam']);
  await app.capture('Sam');
  expect(await people(app)).toEqual(['Sam', 'Sam']);
});

test('a filing chip comes off for one capture only', async ({ app }) => {
  await app.open();
  await app.startGathering('Wedding', 'Barn');
  await app.openCapture();
  await app.tap('Remove Wedding');
  await app.tap('Remove Barn');
  await app.page.keyboard.type('Driver');
  await app.tap('Save and add another');
  await app.page.keyboard.type('Guest');
  await app.save();
  for (const table of ['gatheringPerson', 'personPlace']) {
    expect(await app.sql(`SELECT name FROM ${table} JOIN person ON id = personId`)).toEqual([['Guest']]);
  }
});

for (const [name, viewport, textSize] of [
  ['a small phone with its keyboard up', { ...SMALL_PHONE, height: 330 }, 100],
  ['a small phone at 200% text', SMALL_PHONE, 200],
  ['a tablet', TABLET, 100],
]) {
  test(`Name and Save are both in view on ${name}, with reduced motion`, async ({ app, page }) => {
    await page.setViewportSize(viewport);
    await app.setTextSize(textSize);
    await page.emulateMedia({ reducedMotion: 'reduce' });
    await app.open();

    await app.capture('Ravi', 'Keeps bees', 'Gym');
    await app.openCapture();
    await page.keyboard.type('Rav');
    await expect(app.row('Met again: Ravi')).toBeAttached();
    for (const part of [app.field('Name'), app.button('Save'), app.button('Save and add another')]) {
      await expect(part).toBeInViewport({ ratio: 0.99 });
    }
  });
}

test('the release build has no mic', async ({ app }) => {
  await app.open('/capture');
  await expect(app.button('Dictate')).toHaveCount(0);
  expect(await app.page.evaluate('typeof standIns')).toBe('undefined');
});

test('a typed sentence stays as typed until its offer to split is taken, and its words mend the name', async ({
  app,
  page,
}) => {
  await app.open('/capture');
  await page.keyboard.type('Ravi knows Mei');
  await expect(app.row('Split into Ravi')).toBeVisible();
  await expect(app.field('Name')).toHaveValue('Ravi knows Mei');
  await app.row('Split into Ravi').click();
  await expect(app.field('One detail')).toHaveValue('Knows Mei');
  await app.tap('Mei');
  await expect(app.field('Name')).toHaveValue('Mei');
  await expect(app.field('One detail')).toHaveValue('Ravi knows');
});
