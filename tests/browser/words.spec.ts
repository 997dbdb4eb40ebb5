import { expect, STAND_INS, test } from '../support/browserTest';
import { meet } from '../support/errands';
import { END, final } from '../support/speechScripts';

const notes = async (app) => (await app.sql('SELECT body FROM note')).flat();

async function newNote(app) {
  await app.open();
  await meet(app, 'Ana');
  await app.tap('Add note');
  await expect(app.field('Note')).toBeFocused();
}

for (const [opener, field] of [
  ['Log connect', 'What stuck'],
  ['Add detail', 'Detail'],
  ['Add gift idea', 'Gift idea'],
]) {
  test(`"${field}" comes back after a shutdown, until it is saved`, async ({ app, page }) => {
    await app.open();
    await meet(app, 'Ana');
    await app.tap(opener);
    await app.field(field).fill('Half a tho');
    await app.settle();
    await page.reload();
    await app.tap(opener);
    await expect(app.field(field)).toHaveValue('Half a tho');
    await app.save();
    await app.tap(opener);
    await app.settle();
    await expect(app.field(field)).toHaveValue('');
  });
}

test('closing Log connect asks about a changed type, and discarding leaves no draft', async ({ app }) => {
  await app.open();
  await meet(app, 'Ana');
  await app.tap('Log connect');
  await app.choose('Call');
  await expect.poll(() => app.sql('SELECT count(*) FROM draft')).toEqual([[1]]);
  await app.tap('Close');
  await app.tap('Discard');
  await expect.poll(() => app.sql('SELECT count(*) FROM draft')).toEqual([[0]]);
});

test('a huge paste is refused at once, and the field and its draft keep what they had', async ({
  app,
  page,
}) => {
  await app.open('/capture');
  await page.keyboard.type('Ravi');
  await page.keyboard.insertText('x'.repeat(1_000_000));
  await expect(app.field('Name')).toHaveAccessibleDescription(/1,000,004 characters, far more than fits/);
  await expect(app.field('Name')).toHaveValue('Ravi');
  await expect.poll(() => app.sql("SELECT content ->> 'name' FROM draft")).toEqual([['Ravi']]);
});

test('a note pasted over the limit keeps what it can hold, and says so', async ({ app, page }) => {
  await newNote(app);
  await page.keyboard.type('End');
  await page.keyboard.press('Home');
  await page.keyboard.insertText('x'.repeat(25_000));
  await expect(app.text(/the last 5,003 of those you added were left out/)).toBeVisible();
  await expect.poll(() => notes(app)).toEqual([`${'x'.repeat(19_997)}End`]);
});

test('an emptied note goes, and its page can still be written in', async ({ app }) => {
  await newNote(app);
  await app.field('Note').fill('Bees');
  await expect.poll(() => notes(app)).toEqual(['Bees']);
  const [[id]] = await app.sql('SELECT id FROM note');
  await app.open(`/note?id=${id}`);
  for (const body of ['', 'Boats', ' \n']) {
    await app.field('Note').fill(body);
    await expect.poll(() => notes(app)).toEqual(body.trim() ? [body] : []);
  }
});

test('a note saves on backgrounding and on leaving; a blank one leaves nothing', async ({ app, page }) => {
  await page.clock.install();
  await newNote(app);
  await app.tap('Back');
  await app.tap('Add note');
  await expect(app.field('Note')).toBeFocused();
  await page.clock.pauseAt(Date.now() + 60_000);
  await page.keyboard.type('Long talk');
  await app.setHidden(true);
  await expect.poll(() => notes(app)).toEqual(['Long talk']);
  await app.setHidden(false);
  await page.keyboard.type(' about bees');
  await app.tap('Back');
  await expect.poll(() => notes(app)).toEqual(['Long talk about bees']);

  await page.clock.resume();
  await page.getByRole('button', { name: 'Long talk about bees' }).click();
  await app.tap('Delete note');
  await app.dialog('Delete this note?').getByRole('button', { name: 'Delete' }).click();
  await expect.poll(() => notes(app)).toEqual([]);
});

test('a note that cannot be saved says so and keeps its text, even after leaving', async ({ app }) => {
  await newNote(app);
  await app.failSql(/INSERT INTO note /);
  await app.field('Note').fill('Precious');
  await expect(app.text(/Couldn’t save/)).toBeVisible();
  await app.tap('Back');
  await expect(app.heading('Your note isn’t saved')).toBeVisible();
  await app.failSql(null);
  await app.tap('Back to the note');
  await expect(app.field('Note')).toHaveValue('Precious');
  await expect.poll(() => notes(app)).toEqual(['Precious']);
});

test('a note that is open twice shows the newer text on both pages', async ({ app }) => {
  await newNote(app);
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

test('a long note opens at what was searched for', async ({ app }) => {
  await newNote(app);
  await app
    .field('Note')
    .fill(`${'A line of no interest\n'.repeat(200)}Bakes Sourdough${'\nMore'.repeat(200)}`);
  await expect.poll(() => notes(app)).toHaveLength(1);
  const [[id]] = await app.sql('SELECT id FROM note');
  await app.open(`/note?id=${id}&find=sourdough`);
  const place = () =>
    app.field('Note').evaluate((note) => ({
      selected: note.value.slice(note.selectionStart, note.selectionEnd),
      isMidway:
        note.scrollTop < note.scrollHeight / 2 && note.scrollTop + note.clientHeight >= note.scrollHeight / 2,
    }));
  await expect.poll(place).toEqual({ selected: 'Sourdough', isMidway: true });
});

test.describe('the mic', () => {
  test.use(STAND_INS);

  for (const [opener, field] of [
    ['Log connect', 'What stuck'],
    ['Add note', 'Note'],
    ['Add detail', 'Detail'],
  ]) {
    test(`adds to "${field}"`, async ({ app, page }) => {
      await app.open();
      await meet(app, 'Ana');
      await app.tap(opener);
      await app.field(field).fill('Moved');
      await app.tap('Dictate');
      await expect(app.text('Listening…')).toBeVisible();
      await page.evaluate((events) => standIns.speech.play(events), [final('to Leeds'), END]);
      await expect(app.field(field)).toHaveValue('Moved to Leeds');
    });
  }
});
