import { expect, test } from '../support/browserTest';
import { edit, logConnect, meet, meetOverdueFriend, restoreZip } from '../support/errands';
import { livedInNotebook, livedInZip } from '../support/livedIn';

const GENTLE_LINE = /^A message is a good start/;

test('the circle is in groups, with what stuck and the birthdays that are near', async ({ app, page }) => {
  await page.clock.install({ time: new Date('2027-06-20T15:00:00') });
  await app.open('/settings');
  await restoreZip(app, livedInZip(livedInNotebook('2027-06-20')));
  await app.open('/circle');
  await expect(page.getByRole('heading', { level: 2 })).toHaveText([
    'Birthdays soon',
    'Due',
    'Coming up',
    'Recent',
  ]);
  await expect(app.row('Tom Lindqvist')).toContainText('Their mum is home from hospital');
  await expect(page.getByRole('button', { name: /^Sat 26 Jun/i })).toContainText(
    'Maya OkaforIdea: Japanese chisels',
  );
});

test('one message leaves a friend due and says why, and a call is logged in two taps', async ({ app }) => {
  await app.open();
  await meetOverdueFriend(app, 'Ana');
  await app.tab('Circle');
  await expect(app.text(GENTLE_LINE)).toBeHidden();
  await app.row('Ana').click();
  await logConnect(app, 'Message');
  await expect(app.text(GENTLE_LINE)).toBeVisible();
  await app.tap('Back');
  await expect(app.row('Ana')).toContainText('A message is a good start');

  await app.tap('Log a call with Ana');
  await app.save();
  await expect(app.row('Ana')).toContainText('recent');
  await expect(app.text(GENTLE_LINE)).toBeHidden();
  expect(await app.sql('SELECT type FROM connect ORDER BY rowid DESC LIMIT 1')).toEqual([['call']]);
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

test('a connect dated tomorrow counts from midnight', async ({ app, page }) => {
  await page.clock.install({ time: new Date('2027-03-10T23:30:00') });
  const notebook = livedInNotebook('2027-03-10');
  notebook.connects.push({
    id: 'early',
    personId: 'person-1',
    type: 'visit',
    occurredOn: '2027-03-11',
    stuck: '',
    weight: 1,
  });
  await app.open('/settings');
  await restoreZip(app, livedInZip(notebook));
  await app.open('/circle');
  await expect(app.row('Tom')).toContainText('due');
  await page.clock.fastForward(31 * 60_000);
  await expect(app.row('Tom')).toContainText('recent');
});

test('Undo of "Remove from circle" keeps the rhythm and the day of joining', async ({ app, page }) => {
  await page.clock.install({ time: new Date('2027-03-10T12:00:00') });
  await app.open();
  await meet(app, 'Ana');
  await app.tap('Add to circle');
  await edit(app, () => app.choose('Weekly'));
  await expect(app.text('Keeping up weekly · recent')).toBeVisible();
  await page.clock.setSystemTime(new Date('2027-05-10T12:00:00'));
  await page.reload();
  await app.tap('Remove from circle');
  await app.tap('Undo');
  await expect(app.text('Keeping up weekly · due')).toBeVisible();
});

test('closing Log connect asks about a changed date', async ({ app, page }) => {
  const date = page.getByLabel('Date', { exact: true });
  await app.open();
  await meet(app, 'Ana');
  await app.tap('Log connect');
  await date.fill('2020-05-14');
  await app.tap('Close');
  await app.tap('Keep editing');
  await expect(date).toHaveValue('2020-05-14');
});
