import { expect, test } from '../support/browserTest';

const people = async (app) => (await app.sql('SELECT name FROM person ORDER BY seq')).flat();
const guests = (app) =>
  app.sql(`SELECT person.name, gathering.name FROM gatheringPerson JOIN person ON person.id = personId
    JOIN gathering ON gathering.id = gatheringId`);

async function closeAndReopen(app) {
  await app.tap('Close');
  await app.openCapture();
}

for (const [when, interrupt] of Object.entries({
  'Close and +': closeAndReopen,
  async 'a restart'(app) {
    await app.settle();
    await app.open('/capture');
  },
  async 'Save, Undo and a mended typo'(app) {
    await app.save();
    await app.tap('Undo');
    await app.field('One detail').fill('Runs marathons');
  },
  'a trailing space': (app) => app.field('Name').fill('Priya '),
})) {
  test(`someone met again is still one person after ${when}`, async ({ app }) => {
    await app.open();
    await app.capture('Priya');
    await app.openCapture();
    await app.field('Name').fill('Pri');
    await app.row('Met again: Priya').click();
    await app.field('One detail').fill('Runs marathns');
    await interrupt(app);
    await expect(app.row('Met again: Priya')).toHaveAttribute('aria-pressed', 'true');
    await app.save();
    expect(await people(app)).toEqual(['Priya']);
  });
}

test('a draft from Friday’s party is filed there, and on Friday, during Monday’s conference', async ({
  app,
  page,
}) => {
  await page.clock.install({ time: new Date('2027-03-05T21:00') });
  await app.open();
  await app.startGathering('Party');
  await app.openCapture();
  await app.field('Name').fill('Lena');
  await app.tap('Close');
  await page.clock.setSystemTime(new Date('2027-03-08T09:00'));
  await app.tap('Start gathering');
  await app.field('Gathering name').fill('Conference');
  await app.tap('Start');
  await app.tap('End it and start');
  await app.tap('End on this day');
  await app.openCapture();
  await expect(app.button('Add Conference')).toBeVisible();
  await app.save();
  expect(await guests(app)).toEqual([['Lena', 'Party']]);
  expect(await app.sql('SELECT day FROM meeting')).toEqual([['2027-03-05']]);
});

test('a chip stays off through Close, Undo and a failed save', async ({ app }) => {
  await app.open();
  await app.startGathering('Wedding', 'Barn');
  await app.openCapture();
  await app.field('Name').fill('Driver');
  await app.tap('Remove Wedding');
  await closeAndReopen(app);
  await app.save();
  await app.tap('Undo');
  await app.failSql(/INSERT INTO person /);
  await app.tap('Save and add another');
  await expect(app.text(/Couldn’t save Driver/)).toBeVisible();
  await app.failSql(null);
  await expect(app.button('Remove Barn')).toBeVisible();
  await app.save();
  expect([await people(app), await guests(app)]).toEqual([['Driver'], []]);
});

test('"New person" at another place leaves a waiting draft untouched', async ({ app }) => {
  await app.open();
  await app.capture('Kai', '', 'Pool');
  await app.openCapture();
  await app.field('Name').fill('Ben');
  await app.pickPlace('Gym');
  await app.tap('Close');
  await app.tab('Places');
  await expect(app.row('Gym')).toBeHidden();
  await app.row('Pool').click();
  await app.tap('New person');
  await expect(app.field('Name')).toHaveValue('');
  await app.tap('Close');
  await app.tap('Back');
  await app.openCapture();
  await expect(app.button('Remove Gym')).toBeVisible();
  await expect(app.button('Remove Pool')).toBeHidden();
});

test('a save that is undone and closed leaves no person, place or draft', async ({ app }) => {
  await app.open();
  await app.capture('Wrong', '', 'Nowhere');
  await app.tap('Undo');
  await expect(app.text(/^Save undone/)).toBeVisible();
  await closeAndReopen(app);
  await expect(app.field('Name')).toHaveValue('');
  expect(
    await app.sql('SELECT id FROM person UNION SELECT id FROM place UNION SELECT id FROM draft'),
  ).toEqual([]);
});

test('unchoosing a "Met before?" card gives the typed name back', async ({ app }) => {
  await app.open();
  await app.capture('Samantha Jones');
  await app.openCapture();
  await app.field('Name').fill('Sam');
  for (const name of ['Samantha Jones', 'Sam']) {
    await app.row('Met again: Samantha').click();
    await expect(app.field('Name')).toHaveValue(name);
  }
});

test('Undo outlives the sheet after "Save and add another"', async ({ app }) => {
  await app.open('/capture?name=Ravi');
  await app.tap('Save and add another');
  await app.tap('Close');
  await app.tap('Undo');
  await expect(app.field('Name')).toHaveValue('Ravi');
  expect(await people(app)).toEqual([]);
});

test('Discard is undone in the sheet, or after closing it', async ({ app }) => {
  await app.open('/capture?name=Ravi');
  for (const closes of [false, true]) {
    await app.tap('Discard');
    await expect(app.field('Name')).toHaveValue('');
    if (closes) await app.tap('Close');
    await app.tap('Undo');
    await expect(app.field('Name')).toHaveValue('Ravi');
  }
  await expect.poll(() => app.sql("SELECT content ->> 'name' FROM draft")).toEqual([['Ravi']]);
});

test('a reload after a link brings back what was typed since, not the link', async ({ app, page }) => {
  await app.open('/capture?name=Ravi');
  await app.field('One detail').fill('Keeps bees');
  await app.settle();
  await page.reload();
  await expect(app.field('One detail')).toHaveValue('Keeps bees');
  expect(await app.sql('SELECT count(*) FROM draft')).toEqual([[1]]);
});

test('a duplicate is merged from its page, with a choice where the two differ', async ({ app, page }) => {
  await app.open();
  await app.capture('Priya', 'Runs');
  await app.capture('Pryia', 'Paints');
  await app.row('Pryia').click();
  await app.tap('Same person as…');
  await app.dialog('Same person as…').getByRole('button', { name: 'Priya' }).click();
  await page.getByRole('radio', { name: 'Priya' }).click();
  await app.tap('Merge');
  await expect(app.heading('Priya')).toBeVisible();
  for (const detail of ['Runs', 'Paints']) await expect(app.text(detail).first()).toBeVisible();
  expect(await people(app)).toEqual(['Priya']);
});

test('typing a note reads nothing again but that note, and the page behind catches up', async ({
  app,
  page,
}) => {
  await app.open();
  await app.capture('Ravi');
  await app.row('Ravi').click();
  await app.tap('Add note');
  await app.field('Note').fill('K');
  await app.settle();
  await page.evaluate('window.seen = []; sqlTap.onDone = (sql) => seen.push(sql); 0');
  await app.field('Note').fill('Keeps bees');
  await page.waitForTimeout(500);
  const reads = (await page.evaluate('seen')).filter(
    (sql) => /^SELECT/.test(sql) && !/staleText|searchWord/.test(sql),
  );
  expect(reads.length).toBeGreaterThan(0);
  expect(reads.filter((sql) => !sql.includes('FROM note JOIN person'))).toEqual([]);
  await app.tap('Back');
  await expect(app.row('Keeps bees')).toBeVisible();
});

test('keys pressed as a cold capture shows are all kept, apart from a waiting draft', async ({
  app,
  page,
}) => {
  for (const name of ['Ol', 'Kofi']) {
    await page.goto(`${app.origin}/capture`, { waitUntil: 'commit' });
    await page.waitForFunction(() => document.activeElement?.ariaLabel === 'Name');
    await page.keyboard.type(name);
    await expect(app.field('Name')).toHaveValue(name);
    await app.settle();
  }
  await expect(page.getByRole('button', { name: /Draft.*Ol/ })).toBeVisible();
  await app.tap('Close');
  await expect(app.heading('People')).toBeVisible();
  await app.openCapture();
  await page.keyboard.type(' Mensah');
  await expect(app.field('Name')).toHaveValue('Kofi Mensah');
});

async function leaveDraftAtConference(app) {
  await app.page.clock.setSystemTime('2027-07-10T12:00:00');
  await app.open();
  await app.startGathering('PyCon');
  await app.openCapture();
  await app.field('Name').fill('Nadia');
  await app.settle();
  await app.page.clock.setSystemTime('2027-07-15T12:00:00');
  await app.open('/capture');
}

test('typing over a draft from an earlier day starts a new person, however slowly', async ({ app, page }) => {
  await leaveDraftAtConference(app);
  await page.waitForTimeout(1_200);
  await page.keyboard.type('Oscar');
  await expect(app.field('Name')).toHaveValue('Oscar');
  await app.tap('Draft: Nadia');
  await page.keyboard.type('h');
  await expect(app.field('Name')).toHaveValue('Nadiah');
});

test('a draft from a gathering stays under it when the gathering is ended late', async ({ app }) => {
  await leaveDraftAtConference(app);
  await app.tap('No, end it');
  await app.tap('End on this day');
  await expect(app.button('No, end it')).toBeHidden();
  await app.save();
  expect(await guests(app)).toEqual([['Nadia', 'PyCon']]);
});

test('a detail with no name can be saved as "?"', async ({ app }) => {
  await app.open('/capture?detail=Red+scarf');
  await expect(app.field('One detail')).toHaveValue('Red scarf');
  await app.tap('Save');
  await app.tap('Didn’t catch the name');
  await app.save();
  expect(await people(app)).toEqual(['?']);
});
