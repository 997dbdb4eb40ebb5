import { expect, test } from '../support/browserTest';
import { scanCard } from '../support/errands';

const EMAIL = 'Email (optional)';
const stored = (app) => app.sql('SELECT name, phone, email FROM myCard');

async function scanned(app) {
  const card = await scanCard(app);
  return ['fn', 'tel', 'email'].map((field) => card.getFirstPropertyValue(field));
}

test('a card for "Zoë Müller; PhD" is kept, and scans intact', async ({ app, page }) => {
  const name = 'Zoë Müller; PhD, 王 \\';
  await app.open('/card');
  await app.field('Your name').fill(name);
  await app.field('Phone').fill('+33 6 39 98 00 01');
  await app.field('Email (optional)').fill('zoe@');
  await expect(app.field('Email (optional)')).toHaveAccessibleDescription(/Enter an address/);
  await app.field('Email (optional)').fill('zoe@example.com');
  await expect.poll(() => app.sql('SELECT email FROM myCard')).toEqual([['zoe@example.com']]);
  await page.reload();
  const card = await scanCard(app);
  expect(['version', 'fn', 'tel', 'email', 'url'].map((field) => card.getFirstPropertyValue(field))).toEqual([
    '3.0',
    name,
    '+33 6 39 98 00 01',
    'zoe@example.com',
    'https://play.google.com/store/apps/details?id=app.friendshipnotebook',
  ]);
});

test('a mistyped address is in neither the code nor the stored card', async ({ app }) => {
  await app.open('/card');
  await app.field('Your name').fill('Lee');
  await app.field(EMAIL).pressSequentially('lee@gmail. com');
  await expect(app.field(EMAIL)).toHaveAccessibleDescription(/Enter an address/);
  expect(await scanned(app)).toEqual(['Lee', null, null]);
  await app.settle();
  expect(await stored(app)).toEqual([['Lee', '', '']]);
});

test('backspacing into a good value leaves it out of the code, and it is back next time', async ({
  app,
  page,
}) => {
  const good = ['Lee', '+44 20 7946 0958', 'lee@park.com'];
  await app.open('/card');
  for (const [index, label] of ['Your name', 'Phone', EMAIL].entries())
    await app.field(label).fill(good[index]);
  for (const [label, rest] of [
    ['Phone', '+4'],
    [EMAIL, 'lee@p'],
  ]) {
    await app.field(label).press('End');
    while ((await app.field(label).inputValue()) !== rest) await page.keyboard.press('Backspace');
  }
  expect(await scanned(app)).toEqual(['Lee', null, null]);
  await expect.poll(() => stored(app)).toEqual([good]);
  await app.settle();
  await page.reload();
  expect(await scanned(app)).toEqual(good);
});

test('a stored field that is wrong is marked and left out, and holds up no other', async ({ app, page }) => {
  await app.open('/card');
  await app.sql("UPDATE myCard SET name = 'Lee', email = 'lee@gmail,com'");
  await page.reload();
  await expect(app.field(EMAIL)).toHaveAccessibleDescription(/Enter an address/);
  await app.field('Your name').fill('Lee Park');
  expect(await scanned(app)).toEqual(['Lee Park', null, null]);
  await expect.poll(() => stored(app)).toEqual([['Lee Park', '', 'lee@gmail,com']]);
});
