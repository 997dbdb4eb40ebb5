import { expect, test } from '../support/browserTest';

test('two clues find a person, and the row says which matched', async ({ app }) => {
  await app.open();
  await app.capture('Sarah', 'Dentist');
  await app.startGathering('DevNorth conference');
  await app.tab('People');
  await app.capture('Sarah', 'Builds robots');
  await app.field('Search everything').fill('Sarah from the conference');
  await expect(app.row('Sarah')).toHaveCount(1);
  await expect(app.row('Sarah')).toContainText(/Builds robots.*At DevNorth conference/);
});

test('a near match is marked and leaves room for someone new, and a number is never offered as a name', async ({
  app,
}) => {
  await app.open();
  await app.capture('Steven', 'Climbs');
  await app.field('Search everything').fill('Stephen');
  await expect(app.row('Steven')).toContainText('Near match: Steven');
  await expect(app.button('Add Stephen')).toBeVisible();
  await app.field('Search everything').fill('Stephen climbing');
  await expect(app.row('Steven')).toContainText('Near match: Climbs, Steven');
  await expect(app.button('Add Stephen climbing')).toBeHidden();
  await app.field('Search everything').fill('07700 900');
  await expect(app.text('Nothing found.')).toBeVisible();
  await expect(app.button('Add 07700 900')).toBeHidden();
});

test('a note that was found opens with its match, and leads to its person', async ({ app, page }) => {
  await app.open();
  await app.capture('Mei', 'Teacher');
  const [[personId]] = await app.sql('SELECT id FROM person');
  await app.open(`/person?id=${personId}`);
  await app.tap('Add note');
  await app.field('Note').fill('Tunes her own harpsichord');
  await app.settle();

  await app.open('/search');
  await app.field('Search everything').fill('mei harpsicord');
  await expect(app.row('Mei')).toContainText('Note: Tunes her own harpsichord');
  await app.row('Tunes her own harpsichord').click();
  await expect(page).toHaveURL(/\/note\?.*find=harpsichord/);
  await app.tap('Back');
  await app.tap('Open Mei');
  await expect(app.heading('Mei')).toBeVisible();
});
