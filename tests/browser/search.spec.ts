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

test('a search with a word off lists who matches the others, above the offer to add', async ({ app }) => {
  await app.open();
  await app.capture('Ines Nguyen', 'Plays cello');
  await app.field('Search everything').fill('cello lady');
  await expect(app.text('Nothing found.')).toBeVisible();
  await expect(app.heading('Some of the words')).toBeVisible();
  await expect(app.row('Ines')).toContainText('Matches: cello');
  const [row, add] = [await app.row('Ines').boundingBox(), await app.button('Add cello lady').boundingBox()];
  expect(add.y).toBeGreaterThan(row.y);

  await app.field('Search everything').fill('An Nguyen');
  await expect(app.button('Add An Nguyen')).toBeVisible();
  await app.field('Search everything').fill('woman who plays cello');
  await app.row('Ines').click();
  await expect(app.heading('Ines Nguyen')).toBeVisible();
});

test('"Same person as…" starts with the same and similar names', async ({ app }) => {
  await app.open();
  await app.capture('Marcus', 'Climbs');
  await app.capture('Markus', 'Paints');
  await app.capture('Zoe', 'Sings');
  await app.capture('Marcus', 'Runs');
  await app.row('Marcus').filter({ hasText: 'Runs' }).click();
  await app.tap('Same person as…');
  const rows = app.dialog('Same person as…').getByRole('button', { name: /Marcus|Markus|Zoe/ });
  await expect(rows).toHaveText([/Marcus.*Climbs/, /Markus/, /Zoe/]);
  await app.field('Find a person').fill('zoe');
  await expect(rows).toHaveText([/Zoe/]);
});
